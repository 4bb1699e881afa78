import { describe, expect, it } from "vitest"

import { convertToRomaji } from "../romaji"
import { getLineRomaji } from "./annotate-line"

describe("convertToRomaji", () => {
  it.each([
    ["しんじつ", "shinjitsu"],
    ["つづく", "tsuzuku"],
    ["きょう", "kyou"],
    ["こんや", "kon'ya"],
    ["まっちゃ", "matcha"],
    ["パーティー", "paatii"],
    ["ファンタジー", "fantajii"],
    ["ヴァイオリン", "vaiorin"],
    ["ねぇ", "nee"],
    ["すきぃ", "sukii"],
    ["ずーっと", "zuutto"],
    ["んー", "n"],
  ])("converts %s to %s", (kana, expected) => {
    expect(convertToRomaji(kana)).toBe(expected)
  })

  it("takes the consonant of a final っ from the next word", () => {
    expect(convertToRomaji("そっ", "か")).toBe("sok")
  })
})

describe("line romaji", () => {
  it.each([
    ["君は海へ", "kimi wa umi e"],
    ["君を", "kimi o"],
    ["母は部屋へ", "haha wa heya e"],
    ["僕はもう", "boku wa mou"],
    ["…っ", "…"],
    ["こんにちは", "konnichiwa"],
    ["つれてって", "tsuretette"],
    ["ギュッと", "gyutto"],
    ["真っ赤", "makka"],
    ["あっ、", "a,"],
    ["神々", "kamigami"],
    ["時々", "tokidoki"],
    ["微笑み", "hohoemi"],
    ["ｶﾞﾝﾊﾞﾚ", "ganbare"],
    ["スーパー", "suupaa"],
    ["君とDance, all night!", "kimi to Dance, all night!"],
    ["空に「好き」と（ねえ）", "sora ni ‘suki’ to (nee)"],
  ])("spells %s as %s", (text, expected) => {
    expect(getLineRomaji(text)).toBe(expected)
  })
})
