import { CONTEXT_IDS, createLexiconEntry } from "../../src/assets/lexicon-format"
import type { LexiconRow } from "../sources/ipadic"
import type { KanjidicRow } from "../sources/kanjidic"

const FALLBACK_COST = 15000
// A kanji beside another kanji usually has its on reading, and a lone kanji its kun reading.
const ON_READING_NEIGHBOR_COSTS = { "<kanji": -1000, ">kanji": -1000 }

/** Returns costly rows that give a reading to a kanji outside any known word. */
export function createKanjiFallbackRows({
  kanji,
  onReadings,
  kunReadings,
}: KanjidicRow): LexiconRow[] {
  function createRow(reading: string, neighborCosts?: Record<string, number>): LexiconRow {
    const fields = {
      reading,
      lemma: kanji,
      contextId: CONTEXT_IDS.noun,
      cost: FALLBACK_COST,
      neighborCosts,
    }
    return { surface: kanji, ...createLexiconEntry({ ...fields, partOfSpeech: "noun" }) }
  }

  const kunReading = kunReadings.find(({ okurigana }) => okurigana === "") ?? kunReadings[0]
  return [
    ...(kunReading ? [createRow(kunReading.stem)] : []),
    ...(onReadings[0] ? [createRow(onReadings[0], { ...ON_READING_NEIGHBOR_COSTS })] : []),
  ]
}
