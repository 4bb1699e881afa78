import { existsSync, fstatSync, openSync, readSync } from "node:fs"
import { join } from "node:path"

import {
  type Analyzer,
  ASSET_FILE_NAMES,
  type ByteSource,
  type Dictionary,
  JapaneseAssetError,
  openAnalyzer,
  openDictionary,
} from "../src"
import { ASSET_DIRECTORY } from "./paths"

/** Opens a file of `assets/generated/` in Node. It stays open until the process exits. */
export function openGeneratedAsset(fileName: string): ByteSource {
  const path = join(ASSET_DIRECTORY, fileName)
  if (!existsSync(path)) {
    throw new JapaneseAssetError(fileName, `${path} does not exist. Run "npm run prepare".`)
  }
  const fileDescriptor = openSync(path, "r")
  return {
    sizeBytes: fstatSync(fileDescriptor).size,
    readBytes(offset, length) {
      const bytes = Buffer.allocUnsafe(length)
      const readCount = readSync(fileDescriptor, bytes, 0, length, offset)
      return readCount === length ? bytes : bytes.subarray(0, readCount)
    },
  }
}

export function openGeneratedAnalyzer(): Analyzer {
  return openAnalyzer(openGeneratedAsset(ASSET_FILE_NAMES.lexicon))
}

export function openGeneratedDictionary(): Dictionary {
  return openDictionary({
    entries: openGeneratedAsset(ASSET_FILE_NAMES.dictionaryEntries),
    index: openGeneratedAsset(ASSET_FILE_NAMES.dictionaryIndex),
  })
}
