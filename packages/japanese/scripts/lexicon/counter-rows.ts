import { CONTEXT_IDS } from "../../src/assets/lexicon-format"
import { COUNTERS } from "../../src/readings/counters"
import { addCost, type LexiconModel } from "./model"
import { createRow, type LexiconRow } from "./row"

const COUNTER_COST = 9500
const COUNTER_INSIDE_WORD_COST = 6000
const NUMERAL_CHARACTERS = "一二三四五六七八九十百千万何幾数"
// IPADIC's cost for a counter that it rarely saw, such as 言.
const MIN_RARE_COUNTER_COST = 10800

export function createCounterRows(): LexiconRow[] {
  return Object.entries(COUNTERS).map(([surface, { reading }]) =>
    createRow(surface, reading, "counter", CONTEXT_IDS.counter, COUNTER_COST)
  )
}

/** Keeps IPADIC's other counters out of words (百合, 一目), and its rare ones from 何 (何言ってる). */
export function restrictCounters({ rowsBySurface, rowsByLemma }: LexiconModel): void {
  for (const [lemma, rows] of rowsByLemma) {
    for (const row of rows) {
      if (row.partOfSpeech !== "counter" || lemma in COUNTERS) continue
      for (const numeral of NUMERAL_CHARACTERS) {
        const isWord = rowsBySurface
          .get(numeral + lemma)
          ?.some(({ partOfSpeech }) => partOfSpeech !== "proper-noun")
        const isRareQuestion = numeral === "何" && row.cost >= MIN_RARE_COUNTER_COST
        if (isWord || isRareQuestion) addCost(row, `<${numeral}`, COUNTER_INSIDE_WORD_COST)
      }
    }
  }
}
