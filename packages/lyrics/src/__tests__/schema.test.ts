import { expect, it } from "vitest"

import { MAX_LYRIC_LINE_LENGTH } from "../limits"
import { lyricLineSchema } from "../schema"

const line = {
  text: "港へ",
  startMs: 1000,
  endMs: null,
  voice: 2,
  isBackground: true,
  translation: "to the harbor",
  words: [
    { text: "港", startMs: 1000, endMs: 2000, reading: "みなと", isReadingGenerated: true },
    { text: "へ", startMs: null, endMs: null, romaji: "e" },
  ],
}

it("keeps every field of a valid line", () => {
  expect(lyricLineSchema.parse(line)).toEqual(line)
})

it.each([
  ["words that differ from the text", { text: "海へ" }],
  ["a fifth voice", { voice: 5 }],
  ["a negative time", { startMs: -1 }],
  ["a fractional time", { startMs: 0.5 }],
  ["text over the length limit", { text: "a".repeat(MAX_LYRIC_LINE_LENGTH + 1), words: [] }],
])("rejects %s", (_name, fields) => {
  expect(lyricLineSchema.safeParse({ ...line, ...fields }).success).toBe(false)
})
