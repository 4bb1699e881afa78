import { ASSET_FILE_NAMES } from "../../src/assets/byte-source"
import { buildModel } from "../lexicon/build-model"
import { USUAL_SENSES_PATH } from "../paths"
import { readEdict } from "../sources/edict"
import { readKanjidic } from "../sources/kanjidic"
import { readTsvRows } from "../sources/tsv-file"
import { encodeDictionary } from "./encode-dictionary"
import { encodeLexicon } from "./encode-lexicon"
import { createRarityEstimator } from "./entry-rarity"
import { applyUsualSenses } from "./usual-senses"

/** Returns the contents of each asset by its file name. */
export function encodeAssets(): Record<string, string | Uint8Array> {
  const edictRows = readEdict()
  const kanjidicRows = readKanjidic()
  const model = buildModel(edictRows, kanjidicRows)
  applyUsualSenses(edictRows, readTsvRows(USUAL_SENSES_PATH))
  const dictionary = encodeDictionary(edictRows, createRarityEstimator(model, kanjidicRows))
  return {
    [ASSET_FILE_NAMES.lexicon]: encodeLexicon(model),
    [ASSET_FILE_NAMES.dictionaryEntries]: dictionary.entries,
    [ASSET_FILE_NAMES.dictionaryIndex]: dictionary.index,
  }
}
