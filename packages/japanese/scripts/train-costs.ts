/** Trains reading costs on a labelled TSV file, without its test rows, and writes them to `data/`. */
import { writeFileSync } from "node:fs"

import { buildBaseModel } from "./lexicon/base-model"
import { createModelLexicon } from "./lexicon/model"
import { formatTrainedCosts } from "./lexicon/trained-costs"
import { TRAINED_COSTS_PATH } from "./paths"
import { readEdict } from "./sources/edict"
import { readKanjidic } from "./sources/kanjidic"
import { readLabelledLines, TEST_ROW_COUNT } from "./training/labelled-lines"
import { trainCosts } from "./training/perceptron"

const lines = readLabelledLines(process.argv[2]).slice(TEST_ROW_COUNT)
if (lines.length === 0) throw new RangeError(`the TSV file must have over ${TEST_ROW_COUNT} rows`)

const trainedCosts = trainCosts(
  createModelLexicon(buildBaseModel(readEdict(), readKanjidic())),
  lines
)
writeFileSync(TRAINED_COSTS_PATH, formatTrainedCosts(trainedCosts))
console.log(`Trained the costs of ${trainedCosts.size} words on ${lines.length} rows`)
