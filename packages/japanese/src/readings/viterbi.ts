import { CONTEXT_IDS } from "../assets/lexicon-format"
import type { Lexicon } from "./lexicon"
import type { Morpheme } from "./morpheme"

interface Path {
  cost: number
  contextId: number
  morpheme: Morpheme | null
  previous: Path | null
}

/** Extends whichever of `paths` is cheapest with `morpheme`, or with the line end for null. */
function extendBestPath(lexicon: Lexicon, paths: readonly Path[], morpheme: Morpheme | null): Path {
  const connectionCosts = lexicon.getConnectionCosts(
    morpheme?.leftContextId ?? CONTEXT_IDS.boundary
  )
  let previous: Path | null = null
  let minCost = Infinity
  // The hottest loop of the analysis. An index is faster than an iterator without a JIT.
  for (let index = 0; index < paths.length; index++) {
    const path = paths[index]!
    const cost = path.cost + connectionCosts[path.contextId]!
    if (cost < minCost) {
      minCost = cost
      previous = path
    }
  }
  return {
    cost: minCost + (morpheme?.cost ?? 0),
    contextId: morpheme?.entry.contextId ?? CONTEXT_IDS.boundary,
    morpheme,
    previous,
  }
}

/** Returns the morphemes that cover the line with the lowest sum of word and connection costs. */
export function findBestPath(
  lexicon: Lexicon,
  lattice: readonly Morpheme[],
  textLength: number
): Morpheme[] {
  const pathsByEndOffset = Array.from({ length: textLength + 1 }, (): Path[] => [])
  pathsByEndOffset[0] = [
    { cost: 0, contextId: CONTEXT_IDS.boundary, morpheme: null, previous: null },
  ]
  for (const morpheme of lattice) {
    const path = extendBestPath(lexicon, pathsByEndOffset[morpheme.startOffset]!, morpheme)
    pathsByEndOffset[morpheme.endOffset]!.push(path)
  }

  const morphemes: Morpheme[] = []
  let path = extendBestPath(lexicon, pathsByEndOffset[textLength]!, null).previous
  for (; path?.morpheme; path = path.previous) morphemes.push(path.morpheme)
  return morphemes.reverse()
}
