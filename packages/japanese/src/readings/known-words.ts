import { getScript } from "../text/script"
import type { Lexicon } from "./lexicon"
import { createMorpheme, type Morpheme } from "./morpheme"
import { getNeighborKeys } from "./neighbor-keys"

/** Returns a morpheme for every lexicon entry whose surface is at `startOffset`. */
export function findKnownWords(lexicon: Lexicon, text: string, startOffset: number): Morpheme[] {
  const morphemes: Morpheme[] = []
  for (let endOffset = startOffset + 1; getScript(text, endOffset - 1) !== "other"; endOffset++) {
    const entries = lexicon.findEntries(text.slice(startOffset, endOffset))
    if (!entries) break
    let neighborKeys: string[] | undefined
    for (const entry of entries) {
      const morpheme = createMorpheme(entry, startOffset, endOffset)
      if (entry.neighborCosts) {
        neighborKeys ??= getNeighborKeys(text, morpheme)
        for (const key of neighborKeys) morpheme.cost += entry.neighborCosts[key] ?? 0
      }
      morphemes.push(morpheme)
    }
  }
  return morphemes
}
