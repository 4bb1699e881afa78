import type { LyricLine, LyricWord, Voice } from "../../model"
import { appendWord, finishWords } from "../words"
import { splitAtTimeTags, type TaggedRow, type TimeTag } from "./time-tags"

export const VOICE_PREFIX_PATTERN = /^\s*(v[1-4]|[mfd])\s*:/i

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
  /** The distinct times of the row's line tags. More than one makes it a repeated line. */
  startTimesMs: number[]
  marker: VoiceMarker | undefined
}

/** Removes the voice prefix from the row's first text, on whichever side of the tags it is. */
function takeVoiceMarker(row: TaggedRow): VoiceMarker | undefined {
  const tag = row.leadingText ? undefined : row.tags.find(({ text }) => text.trim() !== "")
  const text = tag ? tag.text : row.leadingText
  const match = text.includes(":") ? VOICE_PREFIX_PATTERN.exec(text) : null
  if (!match?.[1]) return undefined
  const remainingText = text.slice(match[0].length).trimStart()
  if (tag) tag.text = remainingText
  else row.leadingText = remainingText
  return MARKER_BY_PREFIX[match[1].toLowerCase()]
}

function countLineTags({ leadingText, tags }: TaggedRow): number {
  if (leadingText !== "") return 0
  let count = 0
  for (const tag of tags) {
    if (!tag.isSquare) break
    count++
    if (tag.text.trim() !== "") break
  }
  return count === 2 && isSecondTagFirstWord(tags) ? 1 : count
}

/** In `[00:01.00][00:01.20]赤[00:01.50]い`, the second tag starts a word and not a repetition. */
function isSecondTagFirstWord([first, second, third]: TimeTag[]): boolean {
  if (!first || !second || !third?.isSquare || third.text === "") return false
  return first.timeMs <= second.timeMs && second.timeMs <= third.timeMs
}

/** Returns the occurrence of a repeated line for which its word tags were written. */
function findWrittenStartMs(startTimesMs: number[], firstWordTag: TimeTag | undefined): number {
  const wordTimeMs = firstWordTag?.timeMs ?? 0
  const precedingTimesMs = startTimesMs.filter((timeMs) => timeMs <= wordTimeMs)
  return precedingTimesMs.length > 0
    ? precedingTimesMs.reduce((first, second) => Math.max(first, second))
    : startTimesMs.reduce((first, second) => Math.min(first, second))
}

function readWords(firstText: string, startMs: number | null, wordTags: TimeTag[]): LyricWord[] {
  const words: LyricWord[] = []
  let lastWord = appendWord(words, firstText, startMs)
  for (const { text, timeMs, endMs } of wordTags) {
    const word = appendWord(words, text, timeMs)
    if (word) {
      word.endMs = endMs
      lastWord = word
    } else if (lastWord && lastWord.startMs !== null) {
      lastWord.endMs ??= timeMs
    }
  }
  return words
}

/** Some converters put `[00:00.000]` after each space, since a space has no time of its own. */
function removeMidLineZeroTags(tags: TimeTag[]): TimeTag[] {
  const keptTags: TimeTag[] = []
  let hasText = false
  for (const tag of tags) {
    const previousTag = keptTags[keptTags.length - 1]
    if (previousTag && hasText && tag.isSquare && tag.timeMs === 0) previousTag.text += tag.text
    else keptTags.push(tag)
    hasText ||= tag.text.trim() !== ""
  }
  return keptTags
}

/** Parses a trimmed row that is not metadata. The line's text is empty when the row has only tags. */
export function parseLyricRow(source: string): LyricRow {
  const row = splitAtTimeTags(source)
  const marker = takeVoiceMarker(row)
  if (source.includes("[", 1)) row.tags = removeMidLineZeroTags(row.tags)

  const lineTags = row.tags.slice(0, countLineTags(row))
  const wordTags = row.tags.slice(lineTags.length)
  const firstText = lineTags[lineTags.length - 1]?.text ?? row.leadingText
  const line: LyricLine = {
    text: "",
    startMs: row.tags[0]?.timeMs ?? null,
    endMs: lineTags[0]?.endMs ?? null,
    voice: 1,
    words: [],
  }

  let startTimesMs = line.startMs === null ? [] : [line.startMs]
  if (lineTags.length > 1) {
    startTimesMs = [...new Set(lineTags.map((tag) => tag.timeMs))]
    if (wordTags.length > 0) line.startMs = findWrittenStartMs(startTimesMs, wordTags[0])
  }

  const lastTag = wordTags[wordTags.length - 1]
  const hasTrailingSquareTag = lastTag !== undefined && lastTag.isSquare && lastTag.text === ""
  // In `red kite[00:03.00]` the only tag is the start, as some tools write it after the text.
  if (hasTrailingSquareTag && row.tags.length > 1) line.endMs = lastTag.timeMs
  if (wordTags.length > (hasTrailingSquareTag ? 1 : 0)) {
    line.words = readWords(firstText, line.startMs, wordTags)
    line.text = finishWords(line.words)
  } else {
    line.text = firstText.trim()
  }
  return { line, startTimesMs, marker }
}
