import { buildLattice } from "../../src/readings/lattice"
import type { Morpheme } from "../../src/readings/morpheme"
import { getNeighborKeys } from "../../src/readings/neighbor-keys"
import { findBestPath } from "../../src/readings/viterbi"
import { convertToHiragana } from "../../src/text/kana"
import { containsKanji } from "../../src/text/script"
import { groupByKey } from "../group-by"
import type { EdictRow } from "../sources/edict"
import { findExpectedPath, getDifferingMorphemes, getPathReading } from "./expected-path"
import { createModelLexicon, type LexiconModel } from "./model"

const IDIOM_COST = -6000

/** Favors the morpheme beside the words that it has in `idiom`. A particle alone is too general. */
function favorInIdiom(idiom: string, morpheme: Morpheme): void {
  const { entry } = morpheme
  if (!containsKanji(entry.lemma)) return
  for (const key of getNeighborKeys(idiom, morpheme)) {
    if (key.length > 2 && containsKanji(key))
      entry.neighborCosts = { ...entry.neighborCosts, [key]: IDIOM_COST }
  }
}

/**
 * EDICT's expressions are several words, so they are not in the lexicon, but they decide
 * homographs: 現 is うつつ in 現を抜かす. Where the model misreads one, its words get neighbor costs.
 */
export function applyIdiomReadings(model: LexiconModel, edictRows: readonly EdictRow[]): void {
  const lexicon = createModelLexicon(model)
  const idiomRows = edictRows.filter(
    ({ headword, senses, isRare }) =>
      senses[0]!.posTags.includes("exp") && !isRare && containsKanji(headword)
  )
  for (const [idiom, rows] of groupByKey(idiomRows, ({ headword }) => headword)) {
    const readings = rows.map(({ reading }) => convertToHiragana(reading))
    const lattice = buildLattice(lexicon, idiom)
    const actualPath = findBestPath(lexicon, lattice, idiom.length)
    if (readings.includes(getPathReading(actualPath))) continue
    const expectedPath = findExpectedPath(lexicon, lattice, idiom, readings[0]!) ?? []
    for (const morpheme of getDifferingMorphemes(expectedPath, actualPath)) {
      favorInIdiom(idiom, morpheme)
    }
  }
}
