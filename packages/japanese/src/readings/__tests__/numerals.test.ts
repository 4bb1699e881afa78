import { describe, expect, it } from "vitest"

import { annotateLine, getLineRomaji } from "./annotate-line"

describe("numerals", () => {
  it.each([
    ["一匹", "ippiki"],
    ["三匹", "sanbiki"],
    ["四本", "yonhon"],
    ["六回", "rokkai"],
    ["六歳", "rokusai"],
    ["10分", "juppun"],
    ["4分", "yonpun"],
    ["三歩", "sanpo"],
    ["何杯", "nanbai"],
    ["2ヶ月", "nikagetsu"],
    ["1キロ", "ichikiro"],
    ["100%", "hyakupaasento"],
  ])("applies the sound change of %s: %s", (text, expected) => {
    expect(getLineRomaji(text)).toBe(expected)
  })

  it.each([
    ["二人", "futari"],
    ["１人", "hitori"],
    ["12人", "juuninin"],
    ["14人", "juuyonin"],
    ["3つ", "mittsu"],
    ["20日", "hatsuka"],
    ["3日間", "mikkakan"],
    ["4月", "shigatsu"],
    ["9時", "kuji"],
    ["0時", "reiji"],
    ["24時間", "nijuuyojikan"],
    ["一粒", "hitotsubu"],
  ])("reads the irregular count %s as %s", (text, expected) => {
    expect(getLineRomaji(text)).toBe(expected)
  })

  it.each([
    ["1,000人", "sennin"],
    ["365日", "sanbyakurokujuugonichi"],
    ["8600円", "hassenroppyakuen"],
    ["10000回", "ichimankai"],
    ["100万年", "hyakumannen"],
    ["何千回", "nanzenkai"],
    ["何100年", "nanbyakunen"],
    ["0.5秒", "reitengobyou"],
    ["二〇〇一年", "nisen'ichinen"],
  ])("reads the large or fractional number in %s as %s", (text, expected) => {
    expect(getLineRomaji(text)).toBe(expected)
  })

  it.each([
    ["一緒", "issho"],
    ["百合", "yuri"],
    ["一目", "hitome"],
    ["三日月", "mikazuki"],
    ["千切れる", "chigireru"],
  ])("does not read the word %s as a count", (text, expected) => {
    expect(getLineRomaji(text)).toBe(expected)
  })

  it("puts no furigana over the kana of a counter", () => {
    expect(annotateLine("3つ")).toBe("3(みっ)つ")
  })

  it("leaves digits among foreign text unread", () => {
    expect(getLineRomaji("1, 2, 3 Go!")).toBe("1, 2, 3 Go!")
  })
})
