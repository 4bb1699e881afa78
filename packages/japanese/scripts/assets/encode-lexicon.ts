import { encodeText } from "../../src/assets/hash-table-format"
import {
  encodeLexiconEntries,
  getConnectionCostsKey,
  getKanjiReadingsKey,
} from "../../src/assets/lexicon-format"
import type { LexiconModel } from "../lexicon/base-model"
import { encodeHashTable, type HashRecord } from "./encode-hash-table"

export function encodeLexicon(model: LexiconModel): Uint8Array {
  const records: HashRecord[] = []
  for (const [surface, rows] of model.rowsBySurface) {
    records.push([surface, encodeLexiconEntries(surface, rows)])
  }
  for (const [contextId, costs] of model.connectionCosts.entries()) {
    records.push([getConnectionCostsKey(contextId), [...costs]])
  }
  for (const [kanji, readings] of model.readingsByKanji) {
    if (readings.length > 0)
      records.push([getKanjiReadingsKey(kanji), encodeText(readings.join(" "))])
  }
  return encodeHashTable(records)
}
