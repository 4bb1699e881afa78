import { expect, it } from "vitest"

import { createLineSegments, isRightToLeft } from "../line-segments"

function getSegmentTexts(text) {
  return createLineSegments(text).map((segment) => segment.cells.map((cell) => cell.text).join(""))
}

it.each([
  ["between spaced words", "red paper kite", ["red", "paper", "kite"]],
  ["between Korean words", "빨간 연", ["빨간", "연"]],
  ["not before a small kana", "待って", ["待っ", "て"]],
  ["not before closing punctuation", "空、海！", ["空、", "海！"]],
  ["not after opening punctuation", "空「海」", ["空", "「海」"]],
  ["not inside a surrogate pair", "𠮷田", ["𠮷", "田"]],
  ["not inside a Latin phrase of a right-to-left line", "שלום red kite", ["שלום", "red kite"]],
])("breaks %s", (_name, text, expected) => {
  expect(getSegmentTexts(text)).toEqual(expected)
})

it("puts furigana in a cell of its own", () => {
  const furigana = { startOffset: 0, endOffset: 1, reading: "かえ", isGenerated: false }

  const [segment] = createLineSegments("帰れない", [
    { startOffset: 0, endOffset: 4, romaji: "kaerenai", furigana: [furigana] },
  ])

  expect(segment.cells).toEqual([{ text: "帰", furigana }, { text: "れない" }])
})

it.each([
  ["«مرحبا» red", true],
  ["red مرحبا", false],
  ["123", false],
])("takes the direction of %s from its first letter", (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected)
})
