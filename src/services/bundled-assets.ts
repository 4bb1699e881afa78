import { Asset } from "expo-asset"

/** Keyed by path under assets/. */
const ASSET_MODULES = {
  "generated/dictionary-index.bin": require("../../assets/generated/dictionary-index.bin"),
  "generated/dictionary.jsonl": require("../../assets/generated/dictionary.jsonl"),
  "generated/lexicon.bin": require("../../assets/generated/lexicon.bin"),
  "generated/licenses.jsonl": require("../../assets/generated/licenses.jsonl"),
  "sample/cover.jpg": require("../../assets/sample/cover.jpg"),
  "sample/lyrics.alrc": require("../../assets/sample/lyrics.alrc"),
  "sample/song.mp3": require("../../assets/sample/song.mp3"),
}

export type BundledAssetName = keyof typeof ASSET_MODULES

export async function getAssetUri(name: BundledAssetName): Promise<string> {
  const asset = await Asset.fromModule(ASSET_MODULES[name]).downloadAsync()
  return asset.localUri ?? asset.uri
}
