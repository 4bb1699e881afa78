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
  // In an Android release build, fromModule marks an image as downloaded, with a drawable resource
  // name as its localUri. A new Asset is copied to a file instead.
  const { type, hash, uri } = Asset.fromModule(ASSET_MODULES[name])
  const asset = await new Asset({ name, type, hash, uri }).downloadAsync()
  return asset.localUri ?? asset.uri
}
