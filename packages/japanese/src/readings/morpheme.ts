import type { LexiconEntry } from "../assets/lexicon-format"
import type { ReadingRange } from "./token"

/** One candidate for a range of a line, and a node of its lattice. */
export interface Morpheme extends ReadingRange {
  entry: LexiconEntry
  /** Differs from `entry.contextId` for 三匹, which starts as a numeral and ends as a counter. */
  leftContextId: number
  cost: number
}

export function createMorpheme(
  entry: LexiconEntry,
  startOffset: number,
  endOffset: number,
  reading: string = entry.reading
): Morpheme {
  return {
    startOffset,
    endOffset,
    reading,
    entry,
    leftContextId: entry.contextId,
    cost: entry.cost,
  }
}
