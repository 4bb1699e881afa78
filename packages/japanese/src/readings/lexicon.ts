import { ASSET_FILE_NAMES, type ByteSource } from "../assets/byte-source"
import { openHashTable } from "../assets/hash-table"
import { decodeText } from "../assets/hash-table-format"
import {
  CONTEXT_IDS,
  decodeLexiconEntries,
  getConnectionCostsKey,
  getKanjiReadingsKey,
  type LexiconEntry,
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
  const lexicon: Lexicon = {
    findEntries: memoize((surface) => {
      const units = table.findValue(surface)
      return units ? decodeLexiconEntries(surface, units) : null
    }),
    getConnectionCosts: memoize(
      (contextId) => new Int16Array(table.getValue(getConnectionCostsKey(contextId)))
    ),
    getKanjiReadings: memoize((kanji) => {
      const units = table.findValue(getKanjiReadingsKey(kanji))
      return units ? decodeText(units).split(" ") : []
    }),
  }
  // Every line needs this record, so a file without it is rejected when it is opened.
  lexicon.getConnectionCosts(CONTEXT_IDS.boundary)
  return lexicon
}
