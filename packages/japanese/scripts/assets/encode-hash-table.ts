import {
  CHECKSUM_UNIT_COUNT,
  encodeUint32,
  FORMAT_VERSION,
  getBucketChecksum,
  getBucketIndex,
  getFingerprint,
  HEADER_SIZE_BYTES,
  MAGIC_NUMBER,
  RECORD_HEADER_UNIT_COUNT,
} from "../../src/assets/hash-table-format"

export type HashRecord = [key: string, units: number[]]

const RECORDS_PER_BUCKET = 6

function getBucketSizeBytes(records: readonly HashRecord[]): number {
  let unitCount = CHECKSUM_UNIT_COUNT
  for (const [, value] of records) unitCount += RECORD_HEADER_UNIT_COUNT + value.length
  return Math.ceil(unitCount / 2) * Uint32Array.BYTES_PER_ELEMENT
}

function writeRecords(records: readonly HashRecord[], bucketUnits: Uint16Array): void {
  const fingerprints: number[] = []
  let index = CHECKSUM_UNIT_COUNT
  for (const [key, value] of records) {
    const fingerprint = getFingerprint(key)
    if (fingerprints.includes(fingerprint)) {
      throw new Error(`key ${key} has the fingerprint of another key in its bucket`)
    }
    fingerprints.push(fingerprint)
    for (const unit of encodeUint32(fingerprint)) bucketUnits[index++] = unit
    bucketUnits[index++] = value.length
    for (const unit of value) bucketUnits[index++] = unit
  }
}

/** Returns the bytes of a file that `openHashTable` reads. Keys must be unique. */
export function encodeHashTable(records: readonly HashRecord[]): Uint8Array {
  const bucketCount = Math.ceil(records.length / RECORDS_PER_BUCKET)
  const buckets = Array.from({ length: bucketCount }, (): HashRecord[] => [])
  for (const record of records) buckets[getBucketIndex(record[0], bucketCount)]!.push(record)

  const directory = [HEADER_SIZE_BYTES + (bucketCount + 1) * Uint32Array.BYTES_PER_ELEMENT]
  for (const bucket of buckets) directory.push(directory.at(-1)! + getBucketSizeBytes(bucket))
  const sizeBytes = directory.at(-1)!
  const buffer = new ArrayBuffer(sizeBytes)
  new Uint32Array(buffer).set([MAGIC_NUMBER, FORMAT_VERSION, sizeBytes, bucketCount, ...directory])

  for (const [bucketIndex, bucket] of buckets.entries()) {
    const offset = directory[bucketIndex]!
    writeRecords(bucket, new Uint16Array(buffer, offset))
    const wordCount = (directory[bucketIndex + 1]! - offset) / Uint32Array.BYTES_PER_ELEMENT
    const words = new Int32Array(buffer, offset, wordCount)
    words[0] = getBucketChecksum(words, bucketIndex)
  }
  return new Uint8Array(buffer)
}
