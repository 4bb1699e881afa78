import type { Lexicon } from "../../src/readings/lexicon"
import { containsKanji } from "../../src/text/script"
import { addToGroup } from "../group-by"
import type { KanjidicRow } from "../sources/kanjidic"
import type { LexiconRow } from "./row"

/** The contents of lexicon.bin, in a form that training and preferences can change. */
export interface LexiconModel {
  /** Every prefix of a surface is also a key, with no rows unless it is a surface itself. */
  rowsBySurface: Map<string, LexiconRow[]>
  /** The same rows, for the words with kanji. */
  rowsByLemma: Map<string, LexiconRow[]>
  connectionCosts: Int16Array[]
  readingsByKanji: Map<string, string[]>
}

/** Stands for every neighbor where a key of `getNeighborKeys` is expected. */
export const ANY_NEIGHBOR_KEY = "*"

export function addCost(row: LexiconRow, neighborKey: string, cost: number): void {
  if (neighborKey === ANY_NEIGHBOR_KEY) {
    row.cost += cost
  } else {
    row.neighborCosts = {
      ...row.neighborCosts,
      [neighborKey]: (row.neighborCosts?.[neighborKey] ?? 0) + cost,
    }
  }
}

function getOrCreateRows(rowsBySurface: Map<string, LexiconRow[]>, surface: string): LexiconRow[] {
  let rows = rowsBySurface.get(surface)
  if (!rows) {
    rows = []
    rowsBySurface.set(surface, rows)
    if (surface.length > 1) getOrCreateRows(rowsBySurface, surface.slice(0, -1))
  }
  return rows
}

/** Skips a row when the model has one with its surface, reading, lemma and context id. */
export function addRows(
  { rowsBySurface, rowsByLemma }: LexiconModel,
  rows: readonly LexiconRow[]
): void {
  for (const row of rows) {
    const surfaceRows = getOrCreateRows(rowsBySurface, row.surface)
    const isDuplicate = surfaceRows.some(
      ({ contextId, reading, lemma }) =>
        contextId === row.contextId && reading === row.reading && lemma === row.lemma
    )
    if (isDuplicate) continue
    surfaceRows.push(row)
    if (containsKanji(row.lemma)) addToGroup(rowsByLemma, row.lemma, row)
  }
}

/** Creates a model without rows. */
export function createModel(
  connectionCosts: Int16Array[],
  kanjidicRows: readonly KanjidicRow[]
): LexiconModel {
  const readingsByKanji = new Map<string, string[]>()
  for (const { kanji, onReadings, kunReadings } of kanjidicRows) {
    readingsByKanji.set(kanji, [
      ...new Set([...onReadings, ...kunReadings.map(({ stem }) => stem)]),
    ])
  }
  return { rowsBySurface: new Map(), rowsByLemma: new Map(), connectionCosts, readingsByKanji }
}

/** Lets the analyzer run on a model in memory, without an asset. */
export function createModelLexicon(model: LexiconModel): Lexicon {
  return {
    findEntries: (surface) => model.rowsBySurface.get(surface) ?? null,
    getConnectionCosts: (contextId) => model.connectionCosts[contextId]!,
    getKanjiReadings: (kanji) => model.readingsByKanji.get(kanji) ?? [],
  }
}
