import { decodeUint32, encodeUint32, getFingerprint } from "./hash-table-format"

/** One line of dictionary.jsonl. */
export interface DictEntry {
  id: number
  headword: string
  /** The most usual reading is first. */
  readings: string[]
  /** EDICT's part-of-speech tags, over all senses. */
  pos: string[]
  senses: string[]
  /** The tags of each sense. Absent when every sense has all of `pos`. */
  sensePos?: string[][]
  /** Present when the headword has kanji that writers usually omit, such as 為る for する. */
  isUsuallyKana?: true
}

/** Locates an entry that has an index key as its headword or as a reading. */
export interface Posting {
  offset: number
  lengthBytes: number
  checksum: number
  /** How unusual the key is as a spelling of this entry, from 0 (usual) to about 200. */
  rarity: number
}

/** The index key whose only posting is the last line, which gives the size of the entry file. */
export const LAST_ENTRY_KEY = "entry\tlast"

const POSTING_UNIT_COUNT = 5

export function getLineChecksum(line: string): number {
  return getFingerprint(line) & 0xffff
}

export function encodePostings(postings: readonly Posting[]): number[] {
  const units: number[] = []
  for (const { offset, lengthBytes, checksum, rarity } of postings) {
    units.push(...encodeUint32(offset), lengthBytes, checksum, rarity)
  }
  return units
}

export function decodePostings(units: Uint16Array): Posting[] {
  const postings: Posting[] = []
  for (let index = 0; index < units.length; index += POSTING_UNIT_COUNT) {
    postings.push({
      offset: decodeUint32(units, index),
      lengthBytes: units[index + 2]!,
      checksum: units[index + 3]!,
      rarity: units[index + 4]!,
    })
  }
  return postings
}
