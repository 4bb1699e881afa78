import { openGeneratedAnalyzer, openGeneratedDictionary } from "@utaori/japanese/node"
import { describe, expect, it } from "vitest"

import { applyAuthoredRomaji } from "../authored-romaji"
import { getLineTokens, isJapanese } from "../line-tokens"
import { lookUpRange } from "../lookup"

const assets = { analyzer: openGeneratedAnalyzer(), dictionary: openGeneratedDictionary() }

function createLine(...words) {
  return {
    text: words.map((word) => word.text).join(""),
    startMs: 0,
    endMs: null,
    voice: 1,
    words: words.map((word, index) => ({ startMs: index * 100, endMs: null, ...word })),
  }
}

function getFurigana(line) {
  return getLineTokens(assets.analyzer, line).flatMap((token) => token.furigana)
}

function getRomaji(line) {
  const tokens = applyAuthoredRomaji(getLineTokens(assets.analyzer, line), line.words)
  return tokens.map((token) => token.romaji).filter(Boolean)
}

it.each([
  ["ja", true],
  ["ja-JP", true],
  ["jav", false],
  ["zh", false],
])("isJapanese(%s) is %s", (language, expected) => {
  expect(isJapanese(language)).toBe(expected)
})

describe("furigana", () => {
  it("reads character-timed text as whole words", () => {
    const line = createLine(...Array.from("今日は帰れない", (text) => ({ text })))

    expect(getFurigana(line).map(({ reading }) => reading)).toEqual(["きょう", "かえ"])
  })

  it("prefers an authored reading and marks the others as generated", () => {
    const line = createLine({ text: "宇宙", reading: "そら" }, { text: "の星" })

    expect(getFurigana(line)).toMatchObject([
      { reading: "そら", isGenerated: false },
      { reading: "ほし", isGenerated: true },
    ])
  })
})

describe("authored romaji", () => {
  it("replaces the romaji of its word only", () => {
    const line = createLine({ text: "東京", romaji: "Tōkyō" }, { text: "へ" })

    expect(getRomaji(line)).toEqual(["Tōkyō", "e"])
  })

  it("is joined over the timed characters of a word", () => {
    const line = createLine({ text: "宇", romaji: "so" }, { text: "宙", romaji: "ra " })

    expect(getRomaji(line)).toEqual(["sora"])
  })

  it("is completed by the kana of its word", () => {
    const line = createLine({ text: "抱", romaji: "ida" }, { text: "いて" })

    expect(getRomaji(line)).toEqual(["idaite"])
  })

  it("keeps a double consonant across timed characters", () => {
    const line = createLine({ text: "待", romaji: "ma" }, { text: "っ" }, { text: "て" })

    expect(getRomaji(line)).toEqual(["matte"])
  })

  it("is divided between the words of a timed phrase", () => {
    expect(getRomaji(createLine({ text: "君を", romaji: "kimi wo" }))).toEqual(["kimi", "wo"])
  })

  it("stays whole when its spaces do not match the words", () => {
    expect(getRomaji(createLine({ text: "君を", romaji: "kimiwo" }))).toEqual(["kimiwo"])
  })

  it("is not repeated under a foreign word", () => {
    const line = createLine({ text: "Hello ", romaji: "Hello" }, { text: "空" })

    expect(getRomaji(line)).toEqual(["sora"])
  })
})

describe("lookUpRange", () => {
  it("finds the whole inflected word from one of its characters", () => {
    const line = createLine(...Array.from("まだ帰れない", (text) => ({ text })))

    expect(lookUpRange(assets, line, { startOffset: 4, endOffset: 5 })[0]).toMatchObject({
      token: { surface: "帰れない" },
      match: { baseForm: "帰る", inflections: ["potential", "negative"] },
    })
  })

  it("covers every word of the range and none of its punctuation", () => {
    const line = createLine({ text: "「空って」" })

    const results = lookUpRange(assets, line, { startOffset: 0, endOffset: 5 })

    expect(new Set(results.map(({ token }) => token.surface))).toEqual(new Set(["空", "って"]))
  })
})
