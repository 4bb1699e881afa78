import {
  type DictEntry,
  encodePostings,
  getLineChecksum,
  LAST_ENTRY_KEY,
  type Posting,
} from "../../src/assets/dictionary-format"
import { convertToHiragana } from "../../src/text/kana"
import { normalizeText } from "../../src/text/normalize-line"
import { addToGroup, groupByKey } from "../group-by"
import type { EdictRow } from "../sources/edict"
import { encodeHashTable, type HashRecord } from "./encode-hash-table"
import type { GetRarity } from "./entry-rarity"

// こう is the reading of over 100 entries, and a lookup reads every posting of its key.
const MAX_POSTINGS_PER_KEY = 32

/** `rows` share a headword and senses, and differ in reading. */
function createEntry(id: number, rows: readonly EdictRow[]): DictEntry {
  const { headword, senses, isUsuallyKana } = rows[0]!
  const sensePos = senses.map(({ posTags }) => posTags)
  const pos = [...new Set(sensePos.flat())]
  return {
    id,
    headword,
    readings: rows.map(({ reading }) => reading),
    pos,
    senses: senses.map(({ text }) => text),
    sensePos: sensePos.some((tags) => tags.length < pos.length) ? sensePos : undefined,
    isUsuallyKana: isUsuallyKana || undefined,
  }
}

/** Groups the rows of one headword by their senses, with the most usual reading first. */
function groupHomographs(getRarity: GetRarity, rows: EdictRow[]): EdictRow[][] {
  if (rows.length === 1) return [rows]
  rows.sort(
    (first, second) => getRarity(first, first.headword) - getRarity(second, second.headword)
  )
  return [...groupByKey(rows, ({ senses }) => senses.map(({ text }) => text).join()).values()]
}

/** An entry is indexed under its headword and under each of its readings. */
function getRarityByKey(getRarity: GetRarity, rows: readonly EdictRow[]): Map<string, number> {
  const rarityByKey = new Map<string, number>()
  for (const row of rows) {
    for (const surface of [row.headword, row.reading]) {
      const key = convertToHiragana(normalizeText(surface))
      if (!rarityByKey.has(key)) rarityByKey.set(key, getRarity(row, surface))
    }
  }
  return rarityByKey
}

function createIndexRecord([key, postings]: [string, Posting[]]): HashRecord {
  postings.sort((first, second) => first.rarity - second.rarity)
  return [key, encodePostings(postings.slice(0, MAX_POSTINGS_PER_KEY))]
}

export function encodeDictionary(
  edictRows: readonly EdictRow[],
  getRarity: GetRarity
): { entries: string; index: Uint8Array } {
  const rowsByHeadword = groupByKey(edictRows, ({ headword }) => headword)
  const rowGroups = [...rowsByHeadword.values()].flatMap((rows) => groupHomographs(getRarity, rows))
  const postingsByKey = new Map<string, Posting[]>()
  const lines: string[] = []
  let offset = 0
  for (const rows of rowGroups) {
    const line = `${JSON.stringify(createEntry(lines.length + 1, rows))}\n`
    lines.push(line)
    const lengthBytes = Buffer.byteLength(line)
    const checksum = getLineChecksum(line)
    const rarityByKey = getRarityByKey(getRarity, rows)
    if (lines.length === rowGroups.length) rarityByKey.set(LAST_ENTRY_KEY, 0)
    for (const [key, rarity] of rarityByKey) {
      addToGroup(postingsByKey, key, { offset, lengthBytes, checksum, rarity })
    }
    offset += lengthBytes
  }
  return {
    entries: lines.join(""),
    index: encodeHashTable(Array.from(postingsByKey, createIndexRecord)),
  }
}
