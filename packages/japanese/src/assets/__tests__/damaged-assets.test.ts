import { describe, expect, it } from "vitest"

import { openGeneratedAsset } from "../../../scripts/open-assets"
import { ASSET_FILE_NAMES, JapaneseAssetError, openAnalyzer, openDictionary } from "../.."

const lexicon = openGeneratedAsset(ASSET_FILE_NAMES.lexicon)
const entries = openGeneratedAsset(ASSET_FILE_NAMES.dictionaryEntries)
const index = openGeneratedAsset(ASSET_FILE_NAMES.dictionaryIndex)

function flipMiddleBit(bytes) {
  return bytes.map((byte, byteIndex) => (byteIndex === bytes.length >> 1 ? byte ^ 1 : byte))
}

describe.each([
  {
    fileName: ASSET_FILE_NAMES.lexicon,
    source: lexicon,
    otherSource: index,
    openAsset: (source) => openAnalyzer(source).analyzeLine,
  },
  {
    fileName: ASSET_FILE_NAMES.dictionaryEntries,
    source: entries,
    otherSource: lexicon,
    openAsset: (source) => openDictionary({ entries: source, index }).lookUpWord,
  },
  {
    fileName: ASSET_FILE_NAMES.dictionaryIndex,
    source: index,
    otherSource: lexicon,
    openAsset: (source) => openDictionary({ entries, index: source }).lookUpWord,
  },
])("$fileName", ({ fileName, source, otherSource, openAsset }) => {
  const expectedMessage = `Asset ${fileName} is unusable`

  it("is rejected when it is empty", () => {
    expect(() => openAsset({ sizeBytes: 0, readBytes: () => new Uint8Array() })).toThrow(
      expectedMessage
    )
  })

  it("is rejected when it cannot be read", () => {
    const readBytes = () => {
      throw new Error("ENOENT")
    }

    expect(() => openAsset({ ...source, readBytes })).toThrow(expectedMessage)
  })

  it("is rejected when it is truncated", () => {
    expect(() => openAsset({ ...source, sizeBytes: source.sizeBytes - 1 })).toThrow(expectedMessage)
  })

  it("is rejected when it is filled with zeros", () => {
    expect(() =>
      openAsset({ ...source, readBytes: (_, length) => new Uint8Array(length) })
    ).toThrow(expectedMessage)
  })

  it("is rejected when it is another asset", () => {
    expect(() => openAsset(otherSource)).toThrow(expectedMessage)
  })

  it("throws instead of giving a wrong result when a later read has a flipped bit", () => {
    const unstableSource = { ...source }
    const runQuery = openAsset(unstableSource)

    unstableSource.readBytes = (offset, length) => flipMiddleBit(source.readBytes(offset, length))

    expect(() => runQuery("帰れない")).toThrow(JapaneseAssetError)
  })

  it("is read only in small part for one word", () => {
    let readByteCount = 0
    const readBytes = (offset, length) => {
      readByteCount += length
      return source.readBytes(offset, length)
    }

    openAsset({ ...source, readBytes })("帰れない")

    expect(readByteCount).toBeLessThan(source.sizeBytes / 10)
  })
})
