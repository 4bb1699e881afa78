import { CONTEXT_IDS } from "../../src/assets/lexicon-format"
import { groupByKey } from "../group-by"
import { addRows, type LexiconModel } from "./model"
import { createRow, getOkurigana, getStemReading, isFreeWord, type LexiconRow } from "./row"

interface PreferredReading {
  /** The reading without okurigana. */
  stemReading: string
  /** Keys of `getNeighborKeys` that select this reading. */
  neighborKeys: string[]
}

interface Homograph {
  word: string
  /** The first is the usual reading. */
  readings: PreferredReading[]
}

const MAX_COMPOUND_COST = 6000
const OTHER_READING_COST = 3000
const NAME_COST = 6000
const SELECTING_NEIGHBOR_COST = -5000

function parseHomograph([word = "", ...columns]: readonly string[]): Homograph {
  const readings = columns.map((column) => {
    const [reading = "", ...neighborKeys] = column.split(" ")
    return { stemReading: getStemReading(word, reading), neighborKeys }
  })
  return { word, readings }
}

function getWordRows(model: LexiconModel, word: string): LexiconRow[] {
  const rows = model.rowsByLemma.get(word) ?? []
  return rows.filter((row) => isFreeWord(row) && row.partOfSpeech !== "proper-noun")
}

/** Gives a word that does not inflect each listed reading in each of its contexts. */
function addMissingRows(model: LexiconModel, { word, readings }: Homograph): void {
  const rows = getWordRows(model, word).filter(
    ({ partOfSpeech }) => partOfSpeech !== "verb" && partOfSpeech !== "adjective"
  )
  const isNewWord = getWordRows(model, word).length === 0
  const templates = isNewWord
    ? [createRow(word, "", "noun", CONTEXT_IDS.noun, MAX_COMPOUND_COST)]
    : rows
  for (const { stemReading } of readings) {
    const reading = stemReading + getOkurigana(word)
    addRows(
      model,
      templates.map((template) => ({ ...template, reading }))
    )
  }
}

function applyHomograph(model: LexiconModel, { word, readings }: Homograph): void {
  for (const [surface, rows] of groupByKey(getWordRows(model, word), (row) => row.surface)) {
    const isCompound = word.length > 1 && getOkurigana(word) === ""
    const minCost = Math.min(
      isCompound ? MAX_COMPOUND_COST : Infinity,
      ...rows.map(({ cost }) => cost)
    )
    for (const row of rows) {
      const index = readings.findIndex(
        ({ stemReading }) => stemReading === getStemReading(surface, row.reading)
      )
      const neighborKeys = readings[index]?.neighborKeys ?? []
      row.cost =
        index === 0 ? minCost : Math.max(index > 0 ? 0 : row.cost, minCost + OTHER_READING_COST)
      row.neighborCosts = Object.fromEntries(
        neighborKeys.map((key) => [key, SELECTING_NEIGHBOR_COST])
      )
    }
  }
}

/** IPADIC also has most short words as names, with readings of their own: 明日 as あけび. */
function demoteNames(model: LexiconModel, { word, readings }: Homograph): void {
  for (const row of model.rowsBySurface.get(word) ?? []) {
    if (row.partOfSpeech !== "proper-noun") continue
    row.neighborCosts = undefined
    if (getStemReading(word, row.reading) !== readings[0]!.stemReading) row.cost += NAME_COST
  }
}

/** Applies lyric-readings.tsv. It overrides training, in which prose prefers 抱く as いだく. */
export function applyLyricReadings(model: LexiconModel, tsvRows: readonly string[][]): void {
  for (const homograph of tsvRows.map(parseHomograph)) {
    addMissingRows(model, homograph)
    applyHomograph(model, homograph)
    demoteNames(model, homograph)
  }
}
