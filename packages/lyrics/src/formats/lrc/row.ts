import type { LyricLine, Voice } from "../../model"
import { appendWord, finishWords } from "../words"
import { type Segment, splitAtTimeTags, type TaggedRow } from "./time-tags"

export const VOICE_PREFIX_PATTERN = /^\s*(v[1-4]|[mfd])\s*:/i

const USUAL_TAG_PATTERN = /[[<](\d\d):(\d\d\.\d\d\d?)[\]>]/
const SYNTAX_CHARACTER_PATTERN = /[:<[]/

interface VoiceMarker {
  voice: Voice
  /** Whether the voice also applies to the following rows that have no marker. */
  isPersistent: boolean
}

const MARKER_BY_PREFIX: Record<string, VoiceMarker> = {
  v1: { voice: 1, isPersistent: false },
  v2: { voice: 2, isPersistent: false },
  v3: { voice: 3, isPersistent: false },
  v4: { voice: 4, isPersistent: false },
  m: { voice: 1, isPersistent: true },
  f: { voice: 2, isPersistent: true },
  d: { voice: 3, isPersistent: true },
}

export interface LyricRow {
  line: LyricLine
  /** The distinct times of the row's line tags, latest first, when it has several. */
  repeatTimesMs: number[] | undefined
  marker: VoiceMarker | undefined
}

function hasText({ text }: Segment): boolean {
  return text !== "" && text.trim() !== ""
}

function findVoicePrefix(
  text: string
): { marker?: VoiceMarker; remainingText: string } | undefined {
  const match = text.includes(":") ? VOICE_PREFIX_PATTERN.exec(text) : null
  if (!match?.[1]) return undefined
  const remainingText = text.slice(match[0].length).trimStart()
  return { marker: MARKER_BY_PREFIX[match[1].toLowerCase()], remainingText }
}

/** Removes the voice prefix from the row's first text, on whichever side of the tags it is. */
function takeVoiceMarker(row: TaggedRow): VoiceMarker | undefined {
  const segment = row.leadingText ? undefined : row.segments.find(hasText)
  const prefix = findVoicePrefix(segment ? segment.text : row.leadingText)
  if (!prefix) return undefined
  if (segment) segment.text = prefix.remainingText
  else row.leadingText = prefix.remainingText
  return prefix.marker
}

/** Some converters put `[00:00.000]` after each space, since a space has no time of its own. */
function removeMidLineZeroTags(row: TaggedRow): void {
  const { segments, brackets } = row
  const firstTextIndex = segments.findIndex(hasText)
  if (firstTextIndex < 0) return
  row.segments = []
  row.brackets = ""
  segments.forEach((segment, index) => {
    const previousSegment = row.segments[row.segments.length - 1]
    const isZeroTag = index > firstTextIndex && segment.startMs === 0 && brackets[index] === "["
    if (isZeroTag && previousSegment && previousSegment.startMs > 0) {
      previousSegment.text += segment.text
    } else {
      row.segments.push(segment)
      row.brackets += brackets[index]
    }
  })
}

/** In `[00:01.00][00:01.20]赤[00:01.50]い`, the second tag starts a word and not a repetition. */
function isSecondTagFirstWord({ segments: [first, second, third], brackets }: TaggedRow): boolean {
  if (!first || !second || !third?.text || brackets[2] !== "[") return false
  return first.startMs <= second.startMs && second.startMs <= third.startMs
}

function countLineTags(row: TaggedRow): number {
  if (row.leadingText !== "") return 0
  let count = 0
  while (row.brackets[count] === "[") {
    const segment = row.segments[count++]
    if (segment && hasText(segment)) break
  }
  return count === 2 && isSecondTagFirstWord(row) ? 1 : count
}

/** Returns the occurrence of a repeated line for which its word tags were written. */
function findWrittenStartMs(
  descendingTimesMs: number[],
  firstWord: Segment | undefined
): number | null {
  const firstWordStartMs = firstWord?.startMs ?? 0
  const earliestTimeMs = descendingTimesMs[descendingTimesMs.length - 1] ?? null
  return descendingTimesMs.find((timeMs) => timeMs <= firstWordStartMs) ?? earliestTimeMs
}

function parseAnyRow(source: string): LyricRow {
  const row = splitAtTimeTags(source)
  const marker = takeVoiceMarker(row)
  if (row.brackets.includes("[", 1)) removeMidLineZeroTags(row)

  const { leadingText, segments } = row
  const lineTagCount = countLineTags(row)
  const lineSegment = lineTagCount > 0 ? segments[lineTagCount - 1] : undefined
  const line: LyricLine = {
    text: lineSegment?.text ?? leadingText,
    startMs: segments[0]?.startMs ?? null,
    endMs: lineSegment?.endMs ?? null,
    voice: 1,
    words: [],
  }

  let repeatTimesMs: number[] | undefined
  if (lineTagCount > 1) {
    const timesMs = new Set(segments.slice(0, lineTagCount).map((segment) => segment.startMs))
    repeatTimesMs = [...timesMs].sort((first, second) => second - first)
    line.startMs = findWrittenStartMs(repeatTimesMs, segments[lineTagCount] ?? lineSegment)
  }

  const wordTagCount = segments.length - lineTagCount
  const lastSegment = wordTagCount > 0 ? segments[segments.length - 1] : undefined
  const hasTrailingTag = lastSegment?.text === "" && row.brackets[segments.length - 1] === "["
  // The only tag of a row is its start, even after the text.
  if (hasTrailingTag && segments.length > 1) line.endMs = lastSegment.startMs
  if (wordTagCount === (hasTrailingTag ? 1 : 0)) {
    line.text = line.text.trim()
    return { line, repeatTimesMs, marker }
  }

  if (line.text !== "")
    appendWord(line.words, { text: line.text, startMs: line.startMs, endMs: null })
  for (const segment of segments.slice(lineTagCount)) appendWord(line.words, segment)
  line.text = finishWords(line.words)
  return { line, repeatTimesMs, marker }
}

/**
 * Parses a row with one line tag and only `mm:ss.xx` or `mm:ss.xxx` times, as nearly all rows are,
 * with the result of `parseAnyRow` but fewer allocations. Returns undefined for any other row.
 */
function parseUsualRow(source: string): LyricRow | undefined {
  // After the leading text, each tag has three parts: minutes, seconds and the text after it.
  const parts = source.split(USUAL_TAG_PATTERN)
  if (parts[0] !== "" || source[0] !== "[") return undefined
  const prefix = findVoicePrefix(parts[3] ?? "")
  if (prefix) parts[3] = prefix.remainingText
  const hasSquareWordTags = source.includes("[", 1)
  if (hasSquareWordTags && !parts[3]?.trim()) return undefined

  const line: LyricLine = { text: "", startMs: null, endMs: null, voice: 1, words: [] }
  let minutesMs = 0
  let timeMs = 0
  for (let index = 1; index < parts.length; index += 3) {
    // Converting text to a number is slow on Hermes, and the minutes rarely change within a row.
    if (index === 1 || parts[index] !== parts[index - 3]) minutesMs = +(parts[index] ?? 0) * 60_000
    timeMs = minutesMs + Math.round(+(parts[index + 1] ?? 0) * 1000)
    if (hasSquareWordTags && timeMs === 0) return undefined
    line.startMs ??= timeMs
    appendWord(line.words, { text: parts[index + 2] ?? "", startMs: timeMs, endMs: null })
  }
  line.text = finishWords(line.words)
  // What remains may be a voice prefix, or a tag in another form.
  if (SYNTAX_CHARACTER_PATTERN.test(line.text)) return undefined

  const wordTagCount = (parts.length - 4) / 3
  const hasTrailingTag = hasSquareWordTags && !parts[parts.length - 1] && source.endsWith("]")
  if (hasTrailingTag) line.endMs = timeMs
  if (wordTagCount === (hasTrailingTag ? 1 : 0)) line.words = []
  return { line, repeatTimesMs: undefined, marker: prefix?.marker }
}

/** Parses a trimmed row that is not metadata. The line's text is empty when the row has only tags. */
export function parseLyricRow(source: string): LyricRow {
  return parseUsualRow(source) ?? parseAnyRow(source)
}
