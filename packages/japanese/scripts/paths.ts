import { join } from "node:path"

const REPOSITORY_DIRECTORY = join(import.meta.dirname, "../../..")

export const DATA_DIRECTORY = join(REPOSITORY_DIRECTORY, "data")
export const ASSET_DIRECTORY = join(REPOSITORY_DIRECTORY, "assets/generated")
export const TRAINED_COSTS_PATH = join(DATA_DIRECTORY, "trained-costs.tsv")
export const LYRIC_READINGS_PATH = join(DATA_DIRECTORY, "lyric-readings.tsv")
export const USUAL_SENSES_PATH = join(DATA_DIRECTORY, "usual-senses.tsv")
