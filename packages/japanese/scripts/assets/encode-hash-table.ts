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

const RECORDS_PER_BUCKET = 12

function encodeBucket(records: readonly HashRecord[], bucketIndex: number): Uint32Array {
  const unitCount = records.reduce(
    (sum, [, value]) => sum + RECORD_HEADER_UNIT_COUNT + value.length,
    CHECKSUM_UNIT_COUNT
  )
  const words = new Uint32Array(Math.ceil(unitCount / 2))
  const units = new Uint16Array(words.buffer)
  const fingerprints: number[] = []
  let index = CHECKSUM_UNIT_COUNT
  for (const [key, value] of records) {
    const fingerprint = getFingerprint(key)
    if (fingerprints.includes(fingerprint)) {
      throw new Error(`key ${key} has the fingerprint of another key in bucket ${bucketIndex}`)
    }
    fingerprints.push(fingerprint)
    units.set([...encodeUint32(fingerprint), value.length], index)
    units.set(value, index + RECORD_HEADER_UNIT_COUNT)
    index += RECORD_HEADER_UNIT_COUNT + value.length
  }
  words[0] = getBucketChecksum(words, bucketIndex)
  return words
}

/** Returns the bytes of a file that `openHashTable` reads. Keys must be unique. */
export function encodeHashTable(records: readonly HashRecord[]): Uint8Array {
  const bucketCount = Math.ceil(records.length / RECORDS_PER_BUCKET)
  const recordsByBucket = Array.from({ length: bucketCount }, (): HashRecord[] => [])
  for (const record of records)
    recordsByBucket[getBucketIndex(record[0], bucketCount)]!.push(record)
  const buckets = recordsByBucket.map(encodeBucket)

  const directory = new Uint32Array(bucketCount + 1)
  directory[0] = HEADER_SIZE_BYTES + directory.byteLength
  buckets.forEach((bucket, bucketIndex) => {
    directory[bucketIndex + 1] = directory[bucketIndex]! + bucket.byteLength
  })
  const header = Uint32Array.of(MAGIC_NUMBER, FORMAT_VERSION, directory[bucketCount]!, bucketCount)
  return Buffer.concat([header, directory, ...buckets].map(({ buffer }) => new Uint8Array(buffer)))
}
