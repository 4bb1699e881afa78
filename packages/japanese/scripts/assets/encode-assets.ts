import { ASSET_FILE_NAMES } from "../../src/assets/byte-source"
import { buildBaseModel } from "../lexicon/base-model"
import { readEdict } from "../sources/edict"
import { encodeDictionary } from "./encode-dictionary"
import { encodeLexicon } from "./encode-lexicon"

/** Returns the contents of each asset by its file name. */
export function encodeAssets(): Record<string, string | Uint8Array> {
  const edictRows = readEdict()
  const model = buildBaseModel(edictRows)
  const dictionary = encodeDictionary(edictRows, model)
  return {
    [ASSET_FILE_NAMES.lexicon]: encodeLexicon(model),
    [ASSET_FILE_NAMES.dictionaryEntries]: dictionary.entries,
    [ASSET_FILE_NAMES.dictionaryIndex]: dictionary.index,
  }
}
