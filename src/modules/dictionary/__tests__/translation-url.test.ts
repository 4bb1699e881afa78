import { expect, it } from "vitest"

import { createTranslationUrl } from "../translation-url"

it("keeps text that looks like URL syntax in one parameter", () => {
  const text = "100% &tl=de #帰る? a+b %41 \n/"

  const url = new URL(createTranslationUrl(text, "ja", ["en-US"]))

  expect(Object.fromEntries(url.searchParams)).toEqual({ sl: "ja", tl: "en", text })
})

it.each([
  ["en", ["en-US"], "ja"],
  ["en", ["en-GB", "fr-FR"], "fr"],
  ["ja", ["ja-JP"], "en"],
  ["ja", ["zh-Hant-TW"], "zh-TW"],
  ["ja", ["zh-Hans-HK"], "zh-CN"],
])("translates %s for the device languages %j into %s", (source, languageTags, expected) => {
  const url = new URL(createTranslationUrl("text", source, languageTags))

  expect(url.searchParams.get("tl")).toBe(expected)
})
