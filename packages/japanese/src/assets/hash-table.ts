import { assertAssetSize, type Asset, JapaneseAssetError, readByteRange } from "./byte-source"
import {
  CHECKSUM_UNIT_COUNT,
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

function readWords(asset: Asset, offset: number, lengthBytes: number): Int32Array {
  const bytes = readByteRange(asset, offset, lengthBytes)
  // A view of 32-bit words must start at a multiple of 4 bytes.
  const { buffer, byteOffset } = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes)
  return new Int32Array(buffer, byteOffset, lengthBytes >>> 2)
}

function readDirectory(asset: Asset): Int32Array {
  const [magicNumber, version, sizeBytes, bucketCount] = readWords(asset, 0, HEADER_SIZE_BYTES)
  if (magicNumber !== MAGIC_NUMBER || version !== FORMAT_VERSION) {
    throw new JapaneseAssetError(asset.fileName, `no header of format version ${FORMAT_VERSION}`)
  }
  assertAssetSize(asset, sizeBytes!)
  return readWords(asset, HEADER_SIZE_BYTES, (bucketCount! + 1) * Int32Array.BYTES_PER_ELEMENT)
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
    return new Uint16Array(words.buffer, words.byteOffset, words.length * 2)
  }

  function findValue(key: string): Uint16Array | undefined {
    const units = readBucket(getBucketIndex(key, directory.length - 1))
    const fingerprint = getFingerprint(key)
    const lowUnit = fingerprint & 0xffff
    const highUnit = fingerprint >>> 16
    const lastIndex = units.length - RECORD_HEADER_UNIT_COUNT
    let index = CHECKSUM_UNIT_COUNT
    while (index <= lastIndex) {
      const startIndex = index + RECORD_HEADER_UNIT_COUNT
      const endIndex = startIndex + units[startIndex - 1]!
      if (units[index] === lowUnit && units[index + 1] === highUnit) {
        return units.subarray(startIndex, endIndex)
      }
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
