import { convertToHiragana } from "../text/kana"
import { type NormalizedLine, normalizeLine } from "../text/normalize-line"
import type { Lexicon } from "./lexicon"
import type { Morpheme } from "./morpheme"
import { alignReading } from "./reading-alignment"
import type { AuthoredReading, Furigana } from "./token"

const AGREEMENT_BONUS = 6000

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
      reading: normalizeLine(reading).text,
    }
    for (const alignedRange of alignReading(lexicon, text, range)) {
      furigana.push({ ...alignedRange, isGenerated: false })
    }
  }
  return furigana
}

/** Lowers the cost of morphemes that agree with the author: おこな over 行った selects 行う. */
export function favorAuthoredReadings(
  lattice: readonly Morpheme[],
  authoredFurigana: readonly Furigana[]
): void {
  if (authoredFurigana.length === 0) return
  const furiganaByOffset = new Map(authoredFurigana.map((range) => [range.startOffset, range]))
  for (const morpheme of lattice) {
    for (let offset = morpheme.startOffset; offset < morpheme.endOffset; offset++) {
      const range = furiganaByOffset.get(offset)
      if (!range || range.endOffset > morpheme.endOffset) continue
      if (morpheme.reading.includes(convertToHiragana(range.reading))) {
        morpheme.cost -= AGREEMENT_BONUS
      }
    }
  }
}
