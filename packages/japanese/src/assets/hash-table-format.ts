/**
 * Layout of the `.bin` assets: a read-only hash table from a string to 16-bit units, little-endian.
 *
 *   header     uint32 magic number, format version, file size in bytes, bucket count
 *   directory  uint32 byte offset of each bucket, then the file size
 *   bucket     int32 checksum, then records padded with zeros to a multiple of 4 bytes
 *   record     uint32 key fingerprint, uint16 unit count, units
 *
 * Keys are not stored. The fingerprint is independent of the bucket index, so about one lookup of
 * an absent key in 700 million finds a record.
 */
export const MAGIC_NUMBER = 0x4f415455
export const FORMAT_VERSION = 2
export const HEADER_SIZE_BYTES = 16
export const CHECKSUM_UNIT_COUNT = 2
export const RECORD_HEADER_UNIT_COUNT = 3

const FNV_OFFSET_BASIS = 0x811c9dc5
const FNV_PRIME = 0x01000193
const FINGERPRINT_MULTIPLIER = 0x5bd1e995

function hashText(text: string, multiplier: number): number {
  let hash = FNV_OFFSET_BASIS
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), multiplier)
    hash ^= hash >>> 15
  }
  return hash >>> 0
}

export function getBucketIndex(key: string, bucketCount: number): number {
  return hashText(key, FNV_PRIME) % bucketCount
}

export function getFingerprint(text: string): number {
  return hashText(text, FINGERPRINT_MULTIPLIER)
}

/** Covers every word after the stored checksum. `bucketIndex` also exposes a damaged directory. */
export function getBucketChecksum(bucketWords: Int32Array, bucketIndex: number): number {
  // Without a JIT, `reduce` and 32-bit operations are faster than an index and a multiplication.
  return bucketWords
    .subarray(1)
    .reduce((checksum, word) => ((checksum << 5) | (checksum >>> 27)) ^ word, ~bucketIndex)
}

export function encodeUint32(value: number): [number, number] {
  return [value & 0xffff, value >>> 16]
}

export function decodeUint32(units: Uint16Array, index: number): number {
  return units[index]! + units[index + 1]! * 0x10000
}

export function encodeText(text: string): number[] {
  const units: number[] = []
  for (let index = 0; index < text.length; index++) units.push(text.charCodeAt(index))
  return units
}

export function decodeText(units: Uint16Array): string {
  return Reflect.apply(String.fromCharCode, undefined, units)
}
