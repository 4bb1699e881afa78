import {
  type DictEntry,
  encodePostings,
  getLineChecksum,
  LAST_ENTRY_KEY,
  type Posting,
} from "../../src/assets/dictionary-format"
import { convertToHiragana } from "../../src/text/kana"
import { normalizeLine } from "../../src/text/normalize-line"
import { groupByKey } from "../group-by"
import type { LexiconModel } from "../lexicon/base-model"
import type { EdictRow } from "../sources/edict"
import { encodeHashTable, type HashRecord } from "./encode-hash-table"
import { getRarity } from "./entry-rarity"

interface KeyedPosting extends Posting {
  key: string
}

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

function createIndexRecord([key, postings]: [string, KeyedPosting[]]): HashRecord {
  const sortedPostings = postings.toSorted((first, second) => first.rarity - second.rarity)
  const postingsByEntry = groupByKey(sortedPostings, ({ offset }) => offset)
  const uniquePostings = Array.from(postingsByEntry.values(), (group) => group[0]!)
  return [key, encodePostings(uniquePostings.slice(0, MAX_POSTINGS_PER_KEY))]
}

export function encodeDictionary(
  edictRows: readonly EdictRow[],
  model: LexiconModel
): { entries: string; index: Uint8Array } {
  const lines: string[] = []
  const postings: KeyedPosting[] = []
  const rowGroups = groupByKey(
    edictRows,
    (row) => `${row.headword} ${row.senses.map(({ text }) => text).join()}`
  )
  let offset = 0
  for (const rows of rowGroups.values()) {
    rows.sort(
      (first, second) =>
        getRarity(model, first, first.headword) - getRarity(model, second, second.headword)
    )
    const line = `${JSON.stringify(createEntry(lines.length + 1, rows))}\n`
    const lengthBytes = Buffer.byteLength(line)
    const checksum = getLineChecksum(line)
    for (const row of rows) {
      for (const surface of new Set([row.headword, row.reading])) {
        const key = convertToHiragana(normalizeLine(surface).text)
        postings.push({
          key,
          offset,
          lengthBytes,
          checksum,
          rarity: getRarity(model, row, surface),
        })
      }
    }
    lines.push(line)
    offset += lengthBytes
  }

  const records = Array.from(
    groupByKey(postings, ({ key }) => key),
    createIndexRecord
  )
  records.push([LAST_ENTRY_KEY, encodePostings(postings.slice(-1))])
  return { entries: lines.join(""), index: encodeHashTable(records) }
}
