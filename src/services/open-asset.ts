import type { ByteSource } from "@utaori/japanese"
import { File, FileMode } from "expo-file-system"

import { type BundledAssetName, getAssetUri } from "./bundled-assets"

export async function openAsset(name: BundledAssetName): Promise<ByteSource> {
  const file = new File(await getAssetUri(name))
  const handle = file.open(FileMode.ReadOnly)
  return {
    sizeBytes: file.size,
    readBytes(offset, length) {
      handle.offset = offset
      return handle.readBytesSync(length)
    },
  }
}
