import type { LyricWord } from "../model"
import type { TextRange } from "../timeline/progress"

export interface WordRange extends TextRange {
  word: LyricWord
}

export interface ReadingRange extends TextRange {
  reading: string
}

export function hasOverlap(first: TextRange, second: TextRange): boolean {
  return first.startOffset < second.endOffset && second.startOffset < first.endOffset
}

/** Returns the range of each word in its line, without the whitespace that follows it. */
export function getWordRanges(words: readonly LyricWord[]): WordRange[] {
  let nextOffset = 0
  return words.map((word) => {
    const startOffset = nextOffset
    nextOffset += word.text.length
    return { word, startOffset, endOffset: startOffset + word.text.trimEnd().length }
  })
}

/**
 * Returns the readings that a person wrote. A word whose `reading` is empty shares the reading of
 * the word before it, so that 宇 and 宙 can be read そら together and keep a time tag each.
 */
export function getAuthoredReadings(words: readonly LyricWord[]): ReadingRange[] {
  const readings: ReadingRange[] = []
  let openReading: ReadingRange | undefined
  for (const { word, startOffset, endOffset } of getWordRanges(words)) {
    if (word.reading && !word.isReadingGenerated) {
      openReading = { startOffset, endOffset, reading: word.reading }
      readings.push(openReading)
    } else if (word.reading === "" && openReading) {
      openReading.endOffset = endOffset
    } else {
      openReading = undefined
    }
  }
  return readings
}
