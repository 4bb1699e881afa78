import { convertToHiragana } from "../text/kana"
import { type NormalizedLine, normalizeText } from "../text/normalize-line"
import type { Lexicon } from "./lexicon"
import type { Morpheme } from "./morpheme"
import { alignReading } from "./reading-alignment"
import type { AuthoredReading, Furigana, TextRange } from "./token"

const AGREEMENT_BONUS_PER_CHARACTER = 9000

/**
 * Converts authored readings to furigana over the normalized line, in order. Of two that overlap,
 * the one that starts first applies.
 */
export function createAuthoredFurigana(
  lexicon: Lexicon,
  { text, offsets }: NormalizedLine,
  authoredReadings: readonly AuthoredReading[]
): Furigana[] {
  const lineLength = offsets.at(-1)!
  const furigana: Furigana[] = []
  const sortedReadings = [...authoredReadings].sort(
    (first, second) => first.startOffset - second.startOffset
  )
  let index = 0
  let previousEndOffset = 0
  for (const { startOffset, endOffset, reading } of sortedReadings) {
    if (!(startOffset >= 0 && startOffset <= endOffset && endOffset <= lineLength)) {
      throw new RangeError(
        `authored reading offsets must be ordered and in 0..${lineLength}, received ${startOffset}..${endOffset}`
      )
    }
    if (startOffset < previousEndOffset) continue
    previousEndOffset = endOffset
    while (offsets[index]! < startOffset) index++
    const startIndex = index
    while (offsets[index]! < endOffset) index++
    const range = {
      startOffset: startIndex,
      endOffset: index,
      reading: normalizeText(reading),
    }
    for (const alignedRange of alignReading(lexicon, text, range)) {
      furigana.push({ ...alignedRange, isGenerated: false })
    }
  }
  return furigana
}

function getSharedLength(first: TextRange, second: TextRange): number {
  return (
    Math.min(first.endOffset, second.endOffset) - Math.max(first.startOffset, second.startOffset)
  )
}

function agreesWithAuthor(morpheme: Morpheme, authored: Furigana): boolean {
  const { startOffset, endOffset, reading } = morpheme
  const kana = convertToHiragana(authored.reading)
  if (startOffset <= authored.startOffset && endOffset >= authored.endOffset) {
    return reading.includes(kana)
  }
  // Where they overlap in part, each shared kanji has at least one kana.
  const sharedLength = getSharedLength(morpheme, authored)
  if (startOffset < authored.startOffset) return kana.includes(reading.slice(-sharedLength))
  return kana.includes(endOffset > authored.endOffset ? reading.slice(0, sharedLength) : reading)
}

/** Returns those of `morphemes` that lie on a chain across all of `range`. */
function selectSpanningMorphemes(morphemes: readonly Morpheme[], range: TextRange): Morpheme[] {
  const reachedOffsets = new Set<number>()
  const chainedMorphemes = morphemes.filter(({ startOffset, endOffset }) => {
    const isChained = startOffset <= range.startOffset || reachedOffsets.has(startOffset)
    if (isChained) reachedOffsets.add(endOffset)
    return isChained
  })
  return chainedMorphemes.some(({ endOffset }) => endOffset >= range.endOffset)
    ? chainedMorphemes
    : []
}

/**
 * Lowers the cost of morphemes that agree with the author: おこな over 行った selects 行う. A poetic
 * reading, which no chain of morphemes spells, changes nothing.
 */
export function favorAuthoredReadings(
  lattice: readonly Morpheme[],
  authoredFurigana: readonly Furigana[]
): void {
  let firstIndex = 0
  for (const authored of authoredFurigana) {
    while (lattice[firstIndex]!.endOffset <= authored.startOffset) firstIndex++
    const morphemes: Morpheme[] = []
    for (
      let index = firstIndex;
      (lattice[index]?.startOffset ?? Infinity) < authored.endOffset;
      index++
    ) {
      const morpheme = lattice[index]!
      if (morpheme.endOffset > authored.startOffset && agreesWithAuthor(morpheme, authored)) {
        morphemes.push(morpheme)
      }
    }
    for (const morpheme of selectSpanningMorphemes(morphemes, authored)) {
      morpheme.cost -= getSharedLength(morpheme, authored) * AGREEMENT_BONUS_PER_CHARACTER
    }
  }
}
