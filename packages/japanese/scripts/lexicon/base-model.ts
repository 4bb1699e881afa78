import { CONTEXT_IDS, createLexiconEntry } from "../../src/assets/lexicon-format"
import { COUNTERS } from "../../src/readings/counters"
import { matchNumeral } from "../../src/readings/numerals"
import { getScript } from "../../src/text/script"
import { groupByKey } from "../group-by"
import type { EdictRow } from "../sources/edict"
import { type LexiconRow, readConnectionCosts, readIpadic } from "../sources/ipadic"
import { readKanjidic } from "../sources/kanjidic"
import { createConjugator } from "./conjugate-word"
import { createEdictWordRows } from "./edict-words"
import { createKanjiFallbackRows } from "./kanji-fallbacks"

/** The contents of lexicon.bin, in a form that training and preferences can change. */
export interface LexiconModel {
  /** Every prefix of a surface is also a key, with no rows unless it is a surface itself. */
  rowsBySurface: Map<string, LexiconRow[]>
  connectionCosts: Int16Array[]
  readingsByKanji: Map<string, string[]>
}

const MAX_PROPER_NOUN_LENGTH = 4
const COUNTER_COST = 9500

function isUsefulRow({ surface, reading, partOfSpeech }: LexiconRow): boolean {
  if (partOfSpeech === "punctuation" || !/^[ぁ-ゖー]+$/.test(reading)) return false
  if (partOfSpeech === "proper-noun" && surface.length > MAX_PROPER_NOUN_LENGTH) return false
  // The analyzer builds these from its own tables.
  if (partOfSpeech === "numeral" && matchNumeral(surface, 0) === surface) return false
  if (partOfSpeech === "counter" && surface in COUNTERS) return false
  return surface.split("").every((_, index) => getScript(surface, index) !== "other")
}

function createCounterRows(): LexiconRow[] {
  return Object.entries(COUNTERS).map(([surface, { reading }]) => ({
    surface,
    ...createLexiconEntry({
      reading,
      lemma: surface,
      partOfSpeech: "counter",
      contextId: CONTEXT_IDS.counter,
      cost: COUNTER_COST,
    }),
  }))
}

/** Of rows with one reading and context id, only the cheapest can be on a best path. */
function removeDominatedRows(rows: readonly LexiconRow[]): LexiconRow[] {
  const sortedRows = rows.toSorted((first, second) => first.cost - second.cost)
  const groups = groupByKey(sortedRows, ({ reading, contextId }) => reading + contextId)
  return Array.from(groups.values(), (group) => group[0]!)
}

function indexRows(rows: readonly LexiconRow[]): Map<string, LexiconRow[]> {
  const rowsBySurface = new Map<string, LexiconRow[]>()
  for (const [surface, surfaceRows] of groupByKey(rows, (row) => row.surface)) {
    rowsBySurface.set(surface, removeDominatedRows(surfaceRows))
    for (let length = 1; length < surface.length; length++) {
      const prefix = surface.slice(0, length)
      if (!rowsBySurface.has(prefix)) rowsBySurface.set(prefix, [])
    }
  }
  return rowsBySurface
}

/** A lyric line or phrase may end a sentence or only a clause, so a boundary is the cheaper one. */
function mergeBoundaryContexts(connectionCosts: Int16Array[]): Int16Array[] {
  const { boundary, comma, period } = CONTEXT_IDS
  const ids = [boundary, comma, period]
  connectionCosts.forEach((costs, contextId) => {
    costs[boundary] = Math.min(...ids.map((id) => costs[id]!))
    connectionCosts[boundary]![contextId] = Math.min(
      ...ids.map((id) => connectionCosts[id]![contextId]!)
    )
  })
  return connectionCosts
}

/** Combines IPADIC, EDICT and KANJIDIC, before trained costs and lyric preferences. */
export function buildBaseModel(edictRows: readonly EdictRow[]): LexiconModel {
  const ipadicRows = readIpadic()
  const kanjidicRows = readKanjidic()
  const conjugateWord = createConjugator(ipadicRows)
  const rows = ipadicRows
    .concat(createEdictWordRows(edictRows, ipadicRows, conjugateWord))
    .concat(kanjidicRows.flatMap(createKanjiFallbackRows))
    .filter(isUsefulRow)
    .concat(createCounterRows())
  return {
    rowsBySurface: indexRows(rows),
    connectionCosts: mergeBoundaryContexts(readConnectionCosts()),
    readingsByKanji: new Map(
      kanjidicRows.map(({ kanji, onReadings, kunReadings }) => [
        kanji,
        [...new Set([...onReadings, ...kunReadings.map(({ stem }) => stem)])],
      ])
    ),
  }
}
