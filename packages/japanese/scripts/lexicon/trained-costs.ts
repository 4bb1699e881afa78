import type { LexiconEntry } from "../../src/assets/lexicon-format"
import { addCost, type LexiconModel } from "./model"
import { getStemReading } from "./row"

/** Cost changes by word key, and then by a key of `getNeighborKeys` or by `ANY_NEIGHBOR_KEY`. */
export type TrainedCosts = Map<string, Map<string, number>>

const FILE_HEADER =
  "# Written by `npm run train:readings`. CC BY-SA 4.0; README.md has the credits."

/** Identifies one reading of a word across its inflected forms: "抱く だ verb". */
export function getWordKey(
  surface: string,
  { lemma, reading, partOfSpeech }: LexiconEntry
): string {
  return `${lemma} ${getStemReading(surface, reading)} ${partOfSpeech}`
}

/** A row is a word key, then a tab-separated `neighborKey=cost` for each of its costs. */
export function formatTrainedCosts(trainedCosts: TrainedCosts): string {
  const rows = Array.from(trainedCosts, ([wordKey, costs]) =>
    [wordKey, ...Array.from(costs, (pair) => pair.join("=")).sort()].join("\t")
  )
  return `${FILE_HEADER}\n${rows.sort().join("\n")}\n`
}

export function parseTrainedCosts(tsvRows: readonly string[][]): TrainedCosts {
  const trainedCosts: TrainedCosts = new Map()
  for (const [wordKey = "", ...fields] of tsvRows) {
    const pairs = fields.map((field) => field.split("="))
    trainedCosts.set(wordKey, new Map(pairs.map(([key = "", cost]) => [key, Number(cost)])))
  }
  return trainedCosts
}

export function applyTrainedCosts(model: LexiconModel, trainedCosts: TrainedCosts): void {
  for (const [wordKey, costs] of trainedCosts) {
    for (const row of model.rowsByLemma.get(wordKey.split(" ")[0]!) ?? []) {
      if (getWordKey(row.surface, row) !== wordKey) continue
      for (const [neighborKey, cost] of costs) addCost(row, neighborKey, cost)
    }
  }
}
