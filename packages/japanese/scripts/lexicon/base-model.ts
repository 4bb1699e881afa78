import { CONTEXT_IDS } from "../../src/assets/lexicon-format"
import { COUNTERS } from "../../src/readings/counters"
import { matchNumeral } from "../../src/readings/numerals"
import type { EdictRow } from "../sources/edict"
import { readConnectionCosts, readIpadic } from "../sources/ipadic"
import type { KanjidicRow } from "../sources/kanjidic"
import { createConjugator } from "./conjugate-word"
import { createCounterRows, restrictCounters } from "./counter-rows"
import { createDerivedVerbRows } from "./derived-verbs"
import { createEdictWordRows } from "./edict-words"
import { removeRareKanaSpellings } from "./kana-spellings"
import { createKanjiFallbackRows } from "./kanji-fallbacks"
import { addRows, createModel, type LexiconModel } from "./model"
import { applyReadingPriors } from "./reading-priors"
import { createRendakuRows } from "./rendaku"
import type { LexiconRow } from "./row"

const MAX_PROPER_NOUN_LENGTH = 5

function isUsefulRow({ surface, reading, partOfSpeech }: LexiconRow): boolean {
  if (partOfSpeech === "punctuation" || !/^[ぁ-ゖー]+$/.test(reading)) return false
  if (partOfSpeech === "proper-noun" && surface.length > MAX_PROPER_NOUN_LENGTH) return false
  // The analyzer builds these from its own tables.
  if (partOfSpeech === "numeral" && matchNumeral(surface, 0) === surface) return false
  if (partOfSpeech === "counter" && surface in COUNTERS) return false
  return /^[ぁ-ゖァ-ヺー々〆〇一-鿿]+$/.test(surface)
}

/** A lyric line or phrase may end a sentence or only a clause, so a boundary is the cheaper one. */
function mergeBoundaryContexts(connectionCosts: Int16Array[]): Int16Array[] {
  const { boundary, comma, period } = CONTEXT_IDS
  const ids = [boundary, comma, period]
  connectionCosts.forEach((costs, contextId) => {
    costs[boundary] = Math.min(...ids.map((id) => costs[id]!))
    connectionCosts[boundary]![contextId] = Math.min(
      ...ids.map((id) => connectionCosts[id]![contextId]!)
    )
  })
  return connectionCosts
}

/** Combines IPADIC, EDICT and KANJIDIC, before trained costs and lyric preferences. */
export function buildBaseModel(
  edictRows: readonly EdictRow[],
  kanjidicRows: readonly KanjidicRow[]
): LexiconModel {
  const ipadicRows = readIpadic()
  const conjugateWord = createConjugator(ipadicRows)
  const model = createModel(mergeBoundaryContexts(readConnectionCosts()), kanjidicRows)
  addRows(model, removeRareKanaSpellings(ipadicRows, edictRows).filter(isUsefulRow))
  addRows(model, createEdictWordRows(edictRows, model, conjugateWord).filter(isUsefulRow))
  addRows(model, createDerivedVerbRows(edictRows, kanjidicRows, conjugateWord))
  addRows(model, createRendakuRows(edictRows))
  addRows(model, createCounterRows())
  addRows(model, kanjidicRows.flatMap(createKanjiFallbackRows))
  applyReadingPriors(model, edictRows)
  restrictCounters(model)
  return model
}
