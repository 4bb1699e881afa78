import { assertAssetSize, type Asset, JapaneseAssetError, readByteRange } from "./byte-source"
import {
  CHECKSUM_UNIT_COUNT,
  decodeUint32,
  FORMAT_VERSION,
  getBucketChecksum,
  getBucketIndex,
  getFingerprint,
  HEADER_SIZE_BYTES,
  MAGIC_NUMBER,
  RECORD_HEADER_UNIT_COUNT,
} from "./hash-table-format"

export interface HashTable {
  findValue(key: string): Uint16Array | undefined
  /** Throws when `key` is absent, which means that the file is another asset. */
  getValue(key: string): Uint16Array
}

function readWords(asset: Asset, offset: number, lengthBytes: number): Uint32Array {
  return new Uint32Array(readByteRange(asset, offset, lengthBytes).buffer, 0, lengthBytes >>> 2)
}

function readDirectory(asset: Asset): Uint32Array {
  const [magicNumber, version, sizeBytes, bucketCount] = readWords(asset, 0, HEADER_SIZE_BYTES)
  if (magicNumber !== MAGIC_NUMBER || version !== FORMAT_VERSION) {
    throw new JapaneseAssetError(asset.fileName, `no header of format version ${FORMAT_VERSION}`)
  }
  assertAssetSize(asset, sizeBytes!)
  return readWords(asset, HEADER_SIZE_BYTES, (bucketCount! + 1) * Uint32Array.BYTES_PER_ELEMENT)
}

/** Keeps only the directory in memory. A lookup is one read, verified by its checksum. */
export function openHashTable(asset: Asset): HashTable {
  const directory = readDirectory(asset)

  function readBucket(bucketIndex: number): Uint16Array {
    const offset = directory[bucketIndex]!
    const words = readWords(asset, offset, directory[bucketIndex + 1]! - offset)
    if (words[0] !== getBucketChecksum(words, bucketIndex)) {
      throw new JapaneseAssetError(asset.fileName, `checksum mismatch at offset ${offset}`)
    }
    return new Uint16Array(words.buffer, 0, words.length * 2)
  }

  function findValue(key: string): Uint16Array | undefined {
    const units = readBucket(getBucketIndex(key, directory.length - 1))
    const fingerprint = getFingerprint(key)
    let index = CHECKSUM_UNIT_COUNT
    while (index + RECORD_HEADER_UNIT_COUNT <= units.length) {
      const startIndex = index + RECORD_HEADER_UNIT_COUNT
      const endIndex = startIndex + units[startIndex - 1]!
      if (decodeUint32(units, index) === fingerprint) return units.subarray(startIndex, endIndex)
      index = endIndex
    }
    return undefined
  }

  function getValue(key: string): Uint16Array {
    const value = findValue(key)
    if (!value) throw new JapaneseAssetError(asset.fileName, `no record ${JSON.stringify(key)}`)
    return value
  }

  return { findValue, getValue }
}
