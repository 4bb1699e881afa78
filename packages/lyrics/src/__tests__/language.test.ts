import { expect, it } from "vitest"

import { detectLanguage } from "../language"

it.each([
  ["exactly 20% kana", "あ abcd", "ja"],
  ["just under 20% kana", "あ abcde", "und"],
  ["half-width katakana", "ｶﾞﾝﾊﾞﾚ", "ja"],
  ["a supplementary kanji, which counts once", "𠮟abcd", "ja"],
  ["39 kanji", "空".repeat(39), "ja"],
  ["40 kanji", "空".repeat(40), "zh"],
  ["kanji with under 10% kana", "空".repeat(46) + "の".repeat(5), "zh"],
  ["kanji with exactly 10% kana", "空".repeat(45) + "の".repeat(5), "ja"],
  ["Hangul", "종이 연", "und"],
  ["no text", "", "und"],
])("detects the language of %s", (_name, text, expected) => {
  expect(detectLanguage([{ text }])).toBe(expected)
})

it("counts over the whole song and not per line", () => {
  expect(detectLanguage([{ text: "paper kite" }, { text: "紙の凧" }])).toBe("ja")
})
