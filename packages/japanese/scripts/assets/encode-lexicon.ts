import { encodeText } from "../../src/assets/hash-table-format"
import {
  encodeLexiconRecord,
  getConnectionCostsKey,
  getKanjiReadingsKey,
} from "../../src/assets/lexicon-format"
import type { LexiconModel } from "../lexicon/model"
import { encodeHashTable, type HashRecord } from "./encode-hash-table"

export function encodeLexicon(model: LexiconModel): Uint8Array {
  const nextCharactersByPrefix = new Map<string, string>()
  for (const surface of model.rowsBySurface.keys()) {
    const prefix = surface.slice(0, -1)
    nextCharactersByPrefix.set(
      prefix,
      (nextCharactersByPrefix.get(prefix) ?? "") + surface.slice(-1)
    )
  }

  const records: HashRecord[] = []
  for (const [surface, rows] of model.rowsBySurface) {
    const nextCharacters = nextCharactersByPrefix.get(surface) ?? ""
    records.push([surface, encodeLexiconRecord(surface, nextCharacters, rows)])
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
