import { LYRIC_READINGS_PATH, TRAINED_COSTS_PATH } from "../paths"
import type { EdictRow } from "../sources/edict"
import type { KanjidicRow } from "../sources/kanjidic"
import { readTsvRows } from "../sources/tsv-file"
import { buildBaseModel } from "./base-model"
import { applyIdiomReadings } from "./idiom-readings"
import { applyLyricGrammar } from "./lyric-grammar"
import { applyLyricReadings } from "./lyric-readings"
import type { LexiconModel } from "./model"
import { favorCompounds } from "./reading-priors"
import { applyTrainedCosts, parseTrainedCosts } from "./trained-costs"

/** Builds the model that ships. Each step overrides the more general steps before it. */
export function buildModel(
  edictRows: readonly EdictRow[],
  kanjidicRows: readonly KanjidicRow[]
): LexiconModel {
  const model = buildBaseModel(edictRows, kanjidicRows)
  applyTrainedCosts(model, parseTrainedCosts(readTsvRows(TRAINED_COSTS_PATH)))
  favorCompounds(model)
  applyLyricGrammar(model, kanjidicRows)
  applyLyricReadings(model, readTsvRows(LYRIC_READINGS_PATH))
  applyIdiomReadings(model, edictRows)
  return model
}
