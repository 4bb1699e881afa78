import { ASSET_FILE_NAMES, type ByteSource } from "../assets/byte-source"
import { openHashTable } from "../assets/hash-table"
import { decodeText } from "../assets/hash-table-format"
import {
  CONTEXT_IDS,
  decodeLexiconRecord,
  getConnectionCostsKey,
  getKanjiReadingsKey,
  type LexiconEntry,
  type LexiconRecord,
} from "../assets/lexicon-format"

export interface Lexicon {
  /** Empty when `surface` only starts longer surfaces, and null when it starts none. */
  findEntries(surface: string): readonly LexiconEntry[] | null
  /** The cost of `contextId` after each other context id. */
  getConnectionCosts(contextId: number): Int16Array
  /** Hiragana readings of one kanji, without okurigana. */
  getKanjiReadings(kanji: string): readonly string[]
}

// About five songs' worth of lookups.
const MAX_CACHE_SIZE = 8000
// Longer than any surface. It bounds the recursion over prefixes.
const MAX_SURFACE_LENGTH = 60

function memoize<Key, Value>(loadValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>()
  return (key) => {
    let value = cache.get(key)
    if (value === undefined) {
      if (cache.size >= MAX_CACHE_SIZE) cache.clear()
      value = loadValue(key)
      cache.set(key, value)
    }
    return value
  }
}

export function openLexicon(source: ByteSource): Lexicon {
  const table = openHashTable({ fileName: ASSET_FILE_NAMES.lexicon, source })
  const findRecord = memoize((surface: string): LexiconRecord | null => {
    const lastIndex = surface.length - 1
    const hasRecord =
      lastIndex <= 0 ||
      findRecord(surface.slice(0, lastIndex))?.nextCharacterCodes.includes(
        surface.charCodeAt(lastIndex)
      )
    const units = hasRecord ? table.findValue(surface) : undefined
    return units ? decodeLexiconRecord(surface, units) : null
  })
  const lexicon: Lexicon = {
    findEntries: (surface) =>
      surface.length > MAX_SURFACE_LENGTH ? null : (findRecord(surface)?.entries ?? null),
    getConnectionCosts: memoize((contextId) => {
      const { buffer, byteOffset, length } = table.getValue(getConnectionCostsKey(contextId))
      return new Int16Array(buffer, byteOffset, length)
    }),
    getKanjiReadings: memoize((kanji) => {
      const units = table.findValue(getKanjiReadingsKey(kanji))
      return units ? decodeText(units).split(" ") : []
    }),
  }
  // Every line needs this record, so a file without it is rejected when it is opened.
  lexicon.getConnectionCosts(CONTEXT_IDS.boundary)
  return lexicon
}
