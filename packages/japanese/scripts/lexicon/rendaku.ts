import { CONTEXT_IDS } from "../../src/assets/lexicon-format"
import { voiceInitialKana } from "../../src/text/kana"
import { getScript } from "../../src/text/script"
import { groupByKey } from "../group-by"
import type { EdictRow } from "../sources/edict"
import { createRow, type LexiconRow } from "./row"

const MIN_VOICED_COUNT = 4
const MIN_VOICED_SHARE = 0.7
const MAX_ELEMENT_LENGTH = 3
const VOICED_SUFFIX_COST = 10500
// Rendaku needs a first element, and after hiragana a particle is likelier to end there.
const NEIGHBOR_COSTS = { "<other": 10000, "<hiragana": 2500 }

/**
 * Returns voiced suffixes for new compounds: 霞 is がすみ in 夏霞, as in 春霞. A common noun gets
 * one when EDICT voices it in most of the compounds that end with it.
 */
export function createRendakuRows(edictRows: readonly EdictRow[]): LexiconRow[] {
  const elements = edictRows
    .filter(({ isCommon, headword }) => isCommon && getScript(headword, 0) === "kanji")
    .filter(({ senses }) => senses[0]!.posTags.includes("n"))
    .map(({ headword, reading }) => ({
      headword,
      reading,
      voicedReading: voiceInitialKana(reading),
      voicedCount: 0,
      unvoicedCount: 0,
    }))
    .filter(({ reading, voicedReading }) => reading !== voicedReading)
  const elementsByHeadword = groupByKey(elements, ({ headword }) => headword)

  for (const { headword, reading } of edictRows) {
    for (
      let index = Math.max(1, headword.length - MAX_ELEMENT_LENGTH);
      index < headword.length;
      index++
    ) {
      // 天の川 and お寺 are not compounds.
      if ("のお御".includes(headword.charAt(index - 1))) continue
      for (const element of elementsByHeadword.get(headword.slice(index)) ?? []) {
        if (reading.endsWith(element.voicedReading)) element.voicedCount++
        if (reading.endsWith(element.reading)) element.unvoicedCount++
      }
    }
  }

  return elements
    .filter(
      ({ voicedCount, unvoicedCount }) =>
        voicedCount >= Math.max(MIN_VOICED_COUNT, MIN_VOICED_SHARE * (voicedCount + unvoicedCount))
    )
    .map(({ headword, voicedReading }) => ({
      ...createRow(headword, voicedReading, "suffix", CONTEXT_IDS.suffix, VOICED_SUFFIX_COST),
      neighborCosts: NEIGHBOR_COSTS,
    }))
}
