import { diffArrays } from "diff"

import type { LyricLine, LyricWord } from "../model"
import { getAuthoredReadings, getWordRanges, hasOverlap } from "../readings/ranges"
import type { TextRange } from "../timeline/progress"
import { getLetters, getUnitOffsets, splitAtOffsets, type Tokenizer } from "./text-units"
import { createUntimedWord } from "./units"

/** Returns the letters of each spaced word and of each kana or kanji, ignoring case. */
function getDiffTerms(text: string): string[][] {
  return splitAtOffsets(text, getUnitOffsets(text)).map((part) =>
    getLetters(part).map((letter) => letter.text.toLowerCase())
  )
}

/** Returns the index in `newText` of each letter of `oldText`, or -1 for one that changed. */
function mapLetterIndexes(oldText: string, newText: string): number[] {
  const changes = diffArrays(getDiffTerms(oldText), getDiffTerms(newText), {
    comparator: (first, second) => first.join("") === second.join(""),
  })
  let nextIndex = 0
  return changes.flatMap(({ value, added, removed }) => {
    const indexes = value.flat().map(() => (removed ? -1 : nextIndex++))
    return added ? [] : indexes
  })
}

/** Returns a function that finds a range of `oldText` in `newText`, if its letters are unchanged. */
function createRangeMapper(
  oldText: string,
  newText: string
): (range: TextRange) => TextRange | undefined {
  const oldLetters = getLetters(oldText)
  const newLetters = getLetters(newText)
  const newIndexes = mapLetterIndexes(oldText, newText)
  return ({ startOffset, endOffset }) => {
    const indexes = oldLetters.flatMap(({ offset }, oldIndex) =>
      offset >= startOffset && offset < endOffset ? (newIndexes[oldIndex] ?? -1) : []
    )
    const [firstIndex = -1] = indexes
    const firstLetter = newLetters[firstIndex]
    if (!firstLetter || indexes.some((index, offset) => index !== firstIndex + offset)) {
      return undefined
    }
    return {
      startOffset: firstLetter.unitOffset,
      endOffset: newLetters[firstIndex + indexes.length]?.unitOffset ?? newText.length,
    }
  }
}

/**
 * Returns `line` with a new text. An unchanged word keeps its tags and reading, and a word that
 * replaces another takes its tags, so that correcting a spelling needs no new tap.
 */
export function replaceLineText(line: LyricLine, text: string, tokenize?: Tokenizer): LyricLine {
  if (text === line.text) return line
  const mapRange = createRangeMapper(line.text, text)
  const oldRanges = getWordRanges(line.words)
  const newRanges = oldRanges.map(mapRange)
  const keptRanges = newRanges.filter((range) => range !== undefined)
  const staleReadings = getAuthoredReadings(line.words).filter((range) => !mapRange(range))

  const newOffsets = getUnitOffsets(text, tokenize).filter((offset) =>
    keptRanges.every((range) => offset < range.startOffset || offset > range.endOffset)
  )
  const keptOffsets = keptRanges.flatMap((range) => [range.startOffset, range.endOffset])
  const offsets = [...new Set([...newOffsets, ...keptOffsets])]
    .filter((offset) => offset > 0 && offset < text.length)
    .sort((first, second) => first - second)

  let nextOldIndex = 0
  const words = splitAtOffsets(text, offsets).map((wordText, index): LyricWord => {
    const startOffset = offsets[index - 1] ?? 0
    const keptIndex = newRanges.findIndex((range) => range?.startOffset === startOffset)
    const oldIndex = keptIndex === -1 && !newRanges[nextOldIndex] ? nextOldIndex : keptIndex
    const oldRange = oldRanges[oldIndex]
    if (!oldRange) return createUntimedWord(wordText)

    nextOldIndex = oldIndex + 1
    const isUnchanged =
      keptIndex >= 0 && !staleReadings.some((range) => hasOverlap(range, oldRange))
    const { startMs, endMs } = oldRange.word
    return isUnchanged ? { ...oldRange.word, text: wordText } : { text: wordText, startMs, endMs }
  })

  const editedLine = { ...line, text, words }
  if (keptRanges.length !== words.length || words.length !== oldRanges.length) {
    delete editedLine.romaji
  }
  return editedLine
}
