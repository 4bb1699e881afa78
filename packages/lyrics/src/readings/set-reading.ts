import type { LyricLine, LyricWord } from "../model"
import { getAuthoredReadings, getWordRanges, hasOverlap, type ReadingRange } from "./ranges"
import type { TextRange } from "../timeline/progress"

/** Text that is its own reading: kana, punctuation and whitespace. */
const PHONETIC_TEXT_PATTERN = /^[ぁ-ゔァ-ヴー\s、。「」『』！？!?,.…]*$/

/**
 * Extends `target` over the kana of a timed word that it partly covers (君 of 君と). ALRC cannot
 * express a split word in its standard keys, so other players would lose the line's word timing.
 */
function extendToTimedWords({ text, words }: LyricLine, target: ReadingRange): ReadingRange {
  const result = { ...target }
  for (const range of getWordRanges(words)) {
    if (range.word.startMs === null || !hasOverlap(range, target)) continue
    const prefix = text.slice(range.startOffset, target.startOffset)
    const suffix = text.slice(target.endOffset, range.endOffset)
    if (!PHONETIC_TEXT_PATTERN.test(prefix + suffix)) continue
    result.startOffset -= prefix.length
    result.endOffset += suffix.length
    result.reading = prefix + result.reading + suffix
  }
  return result
}

/** Removes the readings and romaji that overlap `target`, from every word that shares them. */
function clearReadings(words: readonly LyricWord[], target: TextRange): LyricWord[] {
  const staleRanges = getAuthoredReadings(words).filter((range) => hasOverlap(range, target))
  return getWordRanges(words).map(({ word, ...range }) =>
    [target, ...staleRanges].some((staleRange) => hasOverlap(range, staleRange))
      ? { text: word.text, startMs: word.startMs, endMs: word.endMs }
      : word
  )
}

/** The first part keeps the time tags and any whitespace at `offset`. The second is untimed. */
function splitWordAt(words: readonly LyricWord[], offset: number): LyricWord[] {
  return getWordRanges(words).flatMap(({ word, startOffset, endOffset }) => {
    if (offset <= startOffset || offset >= endOffset) return word
    const tailText = word.text.slice(offset - startOffset).trimStart()
    return [
      { ...word, text: word.text.slice(0, -tailText.length) },
      { text: tailText, startMs: null, endMs: null },
    ]
  })
}

/**
 * Returns `line` with `target.reading` as the authored reading of a range of its text. Every time
 * tag is kept. Readings and word romaji that overlap the range are removed, and an empty
 * `target.reading` only removes them.
 */
export function setReading(line: LyricLine, target: ReadingRange): LyricLine {
  const { startOffset, endOffset } = target
  if (!(startOffset >= 0 && startOffset < endOffset && endOffset <= line.text.length)) {
    throw new RangeError(
      `target must be a non-empty range in 0..${line.text.length}, received ${startOffset}..${endOffset}`
    )
  }
  if (target.reading === "") return { ...line, words: clearReadings(line.words, target) }

  const range = extendToTimedWords(line, target)
  const wholeLineWord = { text: line.text, startMs: null, endMs: null }
  const clearedWords = clearReadings(line.words.length > 0 ? line.words : [wholeLineWord], range)
  const words = splitWordAt(splitWordAt(clearedWords, range.startOffset), range.endOffset)
  const wordRanges = getWordRanges(words)
  const firstRange = wordRanges.find((wordRange) => hasOverlap(wordRange, range))
  return {
    ...line,
    words: wordRanges.map((wordRange) =>
      hasOverlap(wordRange, range)
        ? { ...wordRange.word, reading: wordRange === firstRange ? range.reading : "" }
        : wordRange.word
    ),
  }
}
