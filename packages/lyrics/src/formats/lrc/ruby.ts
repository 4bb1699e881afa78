import type { LyricLine, LyricWord } from "../../model"
import { LyricParseError } from "../result"
import { appendWord, setRubyText } from "../words"
import { splitAtTimeTags } from "./time-tags"

interface RubyRule {
  reading: string
  startMs: number
  endMs: number
}

interface RubySpan {
  length: number
  reading: string
}

/** For each index into a line's text, the span that covers it. */
type SpanByIndex = (RubySpan | undefined)[]

interface Occurrence {
  spanByIndex: SpanByIndex
  textIndex: number
  timeMs: number
}

interface RubyBase {
  length: number
  rules: RubyRule[]
  occurrences: Occurrence[]
}

/** A base is a word or a short phrase. */
const MAX_BASE_LENGTH = 64
/** Bounds the product of text length and overlapping bases. A song needs about a thousand. */
const MAX_LOOKUP_COUNT = 1_000_000

function parseRangeTime(field = ""): number | undefined {
  return splitAtTimeTags(field.includes("[") ? field : `[${field}]`).segments[0]?.startMs
}

function parseDefinitions(definitions: readonly string[]): Map<string, RubyBase> {
  const baseByText = new Map<string, RubyBase>()
  for (const definition of definitions) {
    const [text, taggedReading, start, end] = definition.split(",").map((field) => field.trim())
    if (!text || !taggedReading || text.length > MAX_BASE_LENGTH) continue
    const { leadingText, segments } = splitAtTimeTags(taggedReading)
    const base = baseByText.get(text) ?? { length: text.length, rules: [], occurrences: [] }
    base.rules.push({
      reading: leadingText + segments.map((segment) => segment.text).join(""),
      startMs: parseRangeTime(start) ?? 0,
      endMs: parseRangeTime(end) ?? Number.MAX_SAFE_INTEGER,
    })
    baseByText.set(text, base)
  }
  return baseByText
}

function getWordsOrWholeLine({ text, words }: LyricLine): LyricWord[] {
  return words.length > 0 ? words : [{ text, startMs: null, endMs: null }]
}

/** Adds each occurrence of a base in `lines` to that base, and returns each line's empty spans. */
function collectOccurrences(
  lines: readonly LyricLine[],
  baseByText: Map<string, RubyBase>
): { line: LyricLine; spanByIndex: SpanByIndex }[] {
  const lengthsByInitial = new Map<string, Set<number>>()
  for (const text of baseByText.keys()) {
    const lengths = lengthsByInitial.get(text.charAt(0)) ?? new Set()
    lengthsByInitial.set(text.charAt(0), lengths.add(text.length))
  }

  let lookupCount = 0
  return lines.map((line) => {
    const spanByIndex: SpanByIndex = []
    let textIndex = 0
    for (const word of getWordsOrWholeLine(line)) {
      const timeMs = word.startMs ?? line.startMs ?? 0
      for (const endIndex = textIndex + word.text.length; textIndex < endIndex; textIndex++) {
        for (const length of lengthsByInitial.get(line.text.charAt(textIndex)) ?? []) {
          const base = baseByText.get(line.text.slice(textIndex, textIndex + length))
          base?.occurrences.push({ spanByIndex, textIndex, timeMs })
          lookupCount++
        }
      }
    }
    if (lookupCount <= MAX_LOOKUP_COUNT) return { line, spanByIndex }
    throw new LyricParseError(
      "file_too_large",
      `file is too large: its @Ruby rows have over ${MAX_LOOKUP_COUNT} candidate matches`
    )
  })
}

/** Gives each uncovered occurrence the reading of the innermost range that contains its time. */
function assignSpans({ length, rules, occurrences }: RubyBase): void {
  rules.sort((first, second) => first.startMs - second.startMs || second.endMs - first.endMs)
  occurrences.sort((first, second) => first.timeMs - second.timeMs)
  const openRules: RubyRule[] = []
  let ruleIndex = 0
  for (const { spanByIndex, textIndex, timeMs } of occurrences) {
    for (let rule = rules[ruleIndex]; rule && rule.startMs <= timeMs; rule = rules[++ruleIndex]) {
      openRules.push(rule)
    }
    while ((openRules[openRules.length - 1]?.endMs ?? Infinity) < timeMs) openRules.pop()

    const rule = openRules[openRules.length - 1]
    if (!rule || spanByIndex.slice(textIndex, textIndex + length).some(Boolean)) continue
    const span = { length, reading: rule.reading }
    for (let index = textIndex; index < textIndex + length; index++) spanByIndex[index] = span
  }
}

/**
 * Returns words in which each span is one word. A span inside a timed word splits it into a timed
 * word and untimed continuations. A span across timed words merges them.
 */
function splitWordsAtSpans(line: LyricLine, spanByIndex: SpanByIndex): LyricWord[] {
  const words: LyricWord[] = []
  let lastTimedWord: LyricWord | undefined
  let wordStartIndex = 0
  let textIndex = 0
  for (const { text, startMs, endMs } of getWordsOrWholeLine(line)) {
    const wordEndIndex = wordStartIndex + text.length
    while (textIndex < wordEndIndex) {
      const span = spanByIndex[textIndex]
      let endIndex = textIndex + (span?.length ?? 1)
      if (!span) while (endIndex < wordEndIndex && !spanByIndex[endIndex]) endIndex++

      const word: LyricWord = {
        text: line.text.slice(textIndex, endIndex),
        startMs: textIndex === wordStartIndex ? startMs : null,
        endMs: null,
      }
      if (span) setRubyText(word, span.reading)
      if (word.startMs !== null) lastTimedWord = word
      appendWord(words, word)
      textIndex = endIndex
    }
    if (lastTimedWord) lastTimedWord.endMs = endMs
    wordStartIndex = wordEndIndex
  }
  return words
}

/** Applies `base,reading[,start,end]` definitions to `lines` in place. A longer base wins. */
export function applyRubyDefinitions(lines: LyricLine[], definitions: readonly string[]): void {
  const baseByText = parseDefinitions(definitions)
  const spannedLines = collectOccurrences(lines, baseByText)
  const bases = [...baseByText.values()].sort((first, second) => second.length - first.length)
  bases.forEach(assignSpans)
  for (const { line, spanByIndex } of spannedLines) {
    if (spanByIndex.length > 0) line.words = splitWordsAtSpans(line, spanByIndex)
  }
}
