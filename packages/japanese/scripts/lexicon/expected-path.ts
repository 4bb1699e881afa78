import type { Lexicon } from "../../src/readings/lexicon"
import type { Morpheme } from "../../src/readings/morpheme"
import { findBestPath } from "../../src/readings/viterbi"
import { foldKanaBySound } from "../../src/text/kana"

/**
 * Returns the cheapest path whose readings spell the label, or null if the lattice has none. A
 * label has no word boundaries, so the search runs over pairs of a text and a reading offset.
 */
export function findExpectedPath(
  lexicon: Lexicon,
  lattice: readonly Morpheme[],
  text: string,
  reading: string
): Morpheme[] | null {
  const expectedKana = foldKanaBySound(reading)
  const getState = (textOffset: number, readingOffset: number): number =>
    textOffset * (reading.length + 1) + readingOffset
  const readingOffsets = Array.from({ length: text.length + 1 }, () => new Set<number>())
  readingOffsets[0]!.add(0)

  const morphemesByEdge = new Map<Morpheme, Morpheme>()
  for (const morpheme of lattice) {
    const kana = foldKanaBySound(morpheme.reading)
    for (const readingOffset of readingOffsets[morpheme.startOffset]!) {
      if (!expectedKana.startsWith(kana, readingOffset)) continue
      readingOffsets[morpheme.endOffset]!.add(readingOffset + kana.length)
      const startOffset = getState(morpheme.startOffset, readingOffset)
      const endOffset = getState(morpheme.endOffset, readingOffset + kana.length)
      morphemesByEdge.set({ ...morpheme, startOffset, endOffset }, morpheme)
    }
  }

  if (!readingOffsets[text.length]!.has(reading.length)) return null
  const edges = findBestPath(
    lexicon,
    [...morphemesByEdge.keys()],
    getState(text.length, reading.length)
  )
  return edges.map((edge) => morphemesByEdge.get(edge)!)
}

export function getPathReading(path: readonly Morpheme[]): string {
  return path.map(({ reading }) => reading).join("")
}

/** Returns the morphemes of `path` in the ranges where `otherPath` has another reading. */
export function getDifferingMorphemes(
  path: readonly Morpheme[],
  otherPath: readonly Morpheme[]
): Morpheme[] {
  const differingMorphemes: Morpheme[] = []
  let startOffset = 0
  for (const { endOffset } of path) {
    if (!otherPath.some((morpheme) => morpheme.endOffset === endOffset)) continue
    const isInRange = (morpheme: Morpheme): boolean =>
      morpheme.startOffset >= startOffset && morpheme.endOffset <= endOffset
    const morphemes = path.filter(isInRange)
    if (getPathReading(morphemes) !== getPathReading(otherPath.filter(isInRange))) {
      differingMorphemes.push(...morphemes)
    }
    startOffset = endOffset
  }
  return differingMorphemes
}
