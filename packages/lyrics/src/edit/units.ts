import { hasTimedWords, type LyricLine, type LyricWord } from "../model"
import { getWordRanges } from "../readings/ranges"
import { getLetters, getUnitOffsets, splitAtOffsets, type Tokenizer } from "./text-units"

export function createUntimedWord(text: string): LyricWord {
  return { text, startMs: null, endMs: null }
}

function createUnits(text: string, tokenize?: Tokenizer): LyricWord[] {
  return splitAtOffsets(text, getUnitOffsets(text, tokenize)).map(createUntimedWord)
}

function getAuthoredReading(word: LyricWord): string | undefined {
  return word.isReadingGenerated ? undefined : word.reading
}

/** The first part keeps the tags. The other parts are untimed, and share its interval and reading. */
function splitWord(word: LyricWord, offsets: readonly number[]): LyricWord[] {
  if (offsets.length === 0) return [word]
  const { startMs, endMs } = word
  const reading = getAuthoredReading(word)
  return splitAtOffsets(word.text, offsets).map((text, index) => ({
    ...(index === 0 ? { text, startMs, endMs } : createUntimedWord(text)),
    ...(reading !== undefined && { reading: index === 0 ? reading : "" }),
  }))
}

/** Splits units at the ascending `offsets` into the line's text. */
export function splitUnitsAt(line: LyricLine, offsets: readonly number[]): LyricLine {
  const words = getWordRanges(line.words).flatMap(({ word, startOffset, endOffset }) => {
    const innerOffsets = offsets.filter((offset) => offset > startOffset && offset < endOffset)
    return splitWord(
      word,
      innerOffsets.map((offset) => offset - startOffset)
    )
  })
  return { ...line, words }
}

/** Splits one unit at the ascending `offsets` into its own text. */
export function splitUnit(
  line: LyricLine,
  wordIndex: number,
  offsets: readonly number[]
): LyricLine {
  const words = line.words.flatMap((word, index) =>
    index === wordIndex ? splitWord(word, offsets) : word
  )
  return { ...line, words }
}

/** Splits kana and kanji into characters. Words in other scripts stay whole. */
export function splitIntoCharacters(line: LyricLine): LyricLine {
  return splitUnitsAt(line, getUnitOffsets(line.text))
}

function mergeWords(first: LyricWord, second: LyricWord, tokenize?: Tokenizer): LyricWord {
  function getReading(word: LyricWord): string {
    const text = word.text.trim()
    const tokens = tokenize?.(text) ?? [{ reading: text }]
    return word.reading ?? tokens.map((token) => token.reading).join("")
  }

  const word: LyricWord = {
    text: first.text + second.text,
    startMs: first.startMs ?? second.startMs,
    endMs: second.startMs === null ? first.endMs : second.endMs,
  }
  const sungWords = [first, second].filter(({ text }) => getLetters(text).length > 0)
  if (sungWords.some((sungWord) => getAuthoredReading(sungWord) !== undefined)) {
    word.reading = sungWords.map(getReading).join("")
  }
  if (sungWords.length > 0 && sungWords.every(({ romaji }) => romaji !== undefined)) {
    word.romaji = sungWords.map(({ romaji }) => romaji).join("")
  }
  return word
}

/** Merges a unit with the next. If only one has a reading, `tokenize` supplies the other's. */
export function mergeUnits(line: LyricLine, wordIndex: number, tokenize?: Tokenizer): LyricLine {
  const [first, second] = line.words.slice(wordIndex, wordIndex + 2)
  if (!first || !second) return line
  const words = [...line.words]
  const mergedWord = mergeWords(first, second, tokenize)
  words.splice(wordIndex, 2, mergedWord)

  // A shared reading is stored whole on the first word that shares it.
  let ownerIndex = wordIndex
  while (line.words[ownerIndex]?.reading === "") ownerIndex -= 1
  const owner = words[ownerIndex]
  if (ownerIndex < wordIndex && owner?.reading && mergedWord.reading) {
    words[ownerIndex] = { ...owner, reading: owner.reading + mergedWord.reading }
    words[wordIndex] = { ...mergedWord, reading: "" }
  }
  return { ...line, words }
}

/** Merges across each unit boundary for which `isBoundary` is false. */
function removeBoundaries(
  line: LyricLine,
  isBoundary: (offset: number, wordIndex: number) => boolean,
  tokenize?: Tokenizer
): LyricLine {
  return getWordRanges(line.words).reduceRight(
    (result, { startOffset }, wordIndex) =>
      wordIndex === 0 || isBoundary(startOffset, wordIndex)
        ? result
        : mergeUnits(result, wordIndex - 1, tokenize),
    line
  )
}

/** Keeps one boundary in each gap between letters: the one nearest to its opening punctuation. */
function attachPunctuation(line: LyricLine): LyricLine {
  const wordOffsets = getWordRanges(line.words).map((range) => range.startOffset)
  const keptIndexes = getLetters(line.text)
    .slice(1)
    .map(({ offset, unitOffset, gapText }) => {
      const gapOffsets = wordOffsets.filter(
        (wordOffset) => wordOffset >= offset - gapText.length && wordOffset <= offset
      )
      const keptOffset =
        gapOffsets.find((gapOffset) => gapOffset >= unitOffset) ?? gapOffsets.at(-1)
      return wordOffsets.lastIndexOf(keptOffset ?? -1)
    })
  return removeBoundaries(line, (_offset, wordIndex) => keptIndexes.includes(wordIndex))
}

/** An end that equals the next start marks no pause, and would become one when that start moves. */
function removeRedundantEnds(line: LyricLine): LyricLine {
  const words = line.words.map((word, index) =>
    word.startMs === null || word.endMs === line.words[index + 1]?.startMs
      ? { ...word, endMs: null }
      : word
  )
  return { ...line, words }
}

/** Import splits an untimed line only around its readings, so no two other words are adjacent. */
function isSplitOnlyByReadings(line: LyricLine): boolean {
  const hasReadings = line.words.map((word) => word.reading !== undefined)
  return (
    hasReadings.includes(true) &&
    line.words.every((word) => word.reading !== "") &&
    hasReadings.every((hasReading, index) => hasReading || hasReadings[index + 1] !== false)
  )
}

/** Returns `line` with at least one unit, as the edit operations require. It plays the same. */
export function prepareLine(line: LyricLine, tokenize?: Tokenizer): LyricLine {
  if (line.words.length === 0) return { ...line, words: createUnits(line.text, tokenize) }
  if (hasTimedWords(line)) return removeRedundantEnds(attachPunctuation(line))
  const offsets = getUnitOffsets(line.text, tokenize)
  const splitLine = splitUnitsAt(line, offsets)
  return isSplitOnlyByReadings(line)
    ? removeBoundaries(splitLine, (offset) => offsets.includes(offset), tokenize)
    : attachPunctuation(splitLine)
}

/** Removes units that `prepareLine` would derive again, so that saved lyrics do not hold them. */
export function removeDerivedUnits(line: LyricLine, tokenize?: Tokenizer): LyricLine {
  const hasWordData = line.words.some(
    (word) => word.startMs !== null || word.reading || word.romaji
  )
  if (hasWordData) return line
  const isDerived = createUnits(line.text, tokenize).every(
    (unit, index) => unit.text === line.words[index]?.text
  )
  return isDerived ? { ...line, words: [] } : line
}
