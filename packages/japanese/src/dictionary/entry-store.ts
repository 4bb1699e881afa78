import {
  assertAssetSize,
  ASSET_FILE_NAMES,
  type ByteSource,
  JapaneseAssetError,
  readByteRange,
} from "../assets/byte-source"
import {
  decodePostings,
  type DictEntry,
  getLineChecksum,
  LAST_ENTRY_KEY,
  type Posting,
} from "../assets/dictionary-format"
import { openHashTable } from "../assets/hash-table"

export interface DictionarySources {
  /** dictionary.jsonl */
  entries: ByteSource
  /** dictionary-index.bin */
  index: ByteSource
}

export interface IndexedEntry extends Pick<Posting, "rarity"> {
  entry: DictEntry
}

export interface EntryStore {
  /** Finds the entries with `key` as headword or reading. The kana of `key` must be hiragana. */
  findEntries(key: string): IndexedEntry[]
}

export function openEntryStore(sources: DictionarySources): EntryStore {
  const index = openHashTable({ fileName: ASSET_FILE_NAMES.dictionaryIndex, source: sources.index })
  const asset = { fileName: ASSET_FILE_NAMES.dictionaryEntries, source: sources.entries }
  const decoder = new TextDecoder()

  function readEntry({ offset, lengthBytes, checksum }: Posting): DictEntry {
    const line = decoder.decode(readByteRange(asset, offset, lengthBytes))
    if (getLineChecksum(line) !== checksum) {
      throw new JapaneseAssetError(asset.fileName, `checksum mismatch at offset ${offset}`)
    }
    return JSON.parse(line)
  }

  function findEntries(key: string): IndexedEntry[] {
    const units = index.findValue(key)
    if (!units) return []
    return decodePostings(units).map((posting) => ({
      entry: readEntry(posting),
      rarity: posting.rarity,
    }))
  }

  // Proves that the two files belong together, and that the entry file is complete.
  const lastPosting = decodePostings(index.getValue(LAST_ENTRY_KEY))[0]!
  assertAssetSize(asset, lastPosting.offset + lastPosting.lengthBytes)
  readEntry(lastPosting)

  return { findEntries }
}
