import { CONTEXT_IDS } from "../../src/assets/lexicon-format"
import type { KanjidicRow } from "../sources/kanjidic"
import { createRow, type LexiconRow } from "./row"

const FALLBACK_COST = 15000
// A kanji beside another kanji usually has its on reading, and a lone kanji its kun reading.
const ON_READING_NEIGHBOR_COSTS = { "<kanji": -1000, ">kanji": -1000 }

/** Returns costly rows that give a reading to a kanji outside any known word. */
export function createKanjiFallbackRows({
  kanji,
  onReadings,
  kunReadings,
}: KanjidicRow): LexiconRow[] {
  const createFallbackRow = (reading: string): LexiconRow =>
    createRow(kanji, reading, "noun", CONTEXT_IDS.noun, FALLBACK_COST)
  const kunReading = kunReadings.find(({ okurigana }) => okurigana === "") ?? kunReadings[0]
  const rows = kunReading ? [createFallbackRow(kunReading.stem)] : []
  if (onReadings[0])
    rows.push({ ...createFallbackRow(onReadings[0]), neighborCosts: ON_READING_NEIGHBOR_COSTS })
  return rows
}
