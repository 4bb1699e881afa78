import { Asset } from "expo-asset"

import { getAssetUri } from "../bundled-assets"

// Only Metro loads these extensions.
jest.mock("../../../assets/generated/dictionary-index.bin", () => 1)
jest.mock("../../../assets/generated/dictionary.jsonl", () => 1)
jest.mock("../../../assets/generated/lexicon.bin", () => 1)
jest.mock("../../../assets/generated/licenses.jsonl", () => 1)
jest.mock("../../../assets/sample/lyrics.alrc", () => 1)

it("copies an image that is an Android drawable resource to a file", async () => {
  const uri = "assets_sample_cover"
  const drawable = new Asset({ name: "cover", type: "jpg", hash: "0f", uri })
  Object.assign(drawable, { localUri: uri, downloaded: true })
  jest.spyOn(Asset, "fromModule").mockReturnValue(drawable)
  jest.spyOn(Asset.prototype, "downloadAsync").mockImplementation(async function () {
    if (!this.downloaded) this.localUri = `file:///cache/${this.hash}.${this.type}`
    return this
  })

  expect(await getAssetUri("sample/cover.jpg")).toBe("file:///cache/0f.jpg")
})
