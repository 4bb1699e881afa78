import { Asset } from "expo-asset"

/** Keyed by path under assets/. */
const ASSET_MODULES = {
  "sample/cover.jpg": require("../../assets/sample/cover.jpg"),
  "sample/lyrics.alrc": require("../../assets/sample/lyrics.alrc"),
  "sample/song.mp3": require("../../assets/sample/song.mp3"),
}

export type BundledAssetName = keyof typeof ASSET_MODULES

export async function getAssetUri(name: BundledAssetName): Promise<string> {
  const asset = await Asset.fromModule(ASSET_MODULES[name]).downloadAsync()
  return asset.localUri ?? asset.uri
}
