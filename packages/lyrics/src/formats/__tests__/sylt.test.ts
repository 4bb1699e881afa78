import { expect, it } from "vitest"

import { parseSyltEntries } from "../index"
import { createLine, createWord, unwrapResult } from "./helpers"

/** Parses entries that are one second apart, starting at one second. */
function parseTexts(texts) {
  const entries = texts.map((text, index) => ({ text, timestampMs: (index + 1) * 1000 }))
  return unwrapResult(parseSyltEntries(entries)).document.lines
}

it.each([
  ["no newline", ["red kite", "sea"]],
  ["a newline before each", ["\nred kite", "\nsea"]],
])("reads entries with %s as line-timed", (_name, texts) => {
  expect(parseTexts(texts)).toEqual([createLine("red kite", 1000), createLine("sea", 2000)])
})

it.each([
  ["leading", ["red", " kite", "\nsea"]],
  ["trailing", ["red ", "kite\r\n", "sea"]],
])("starts a line at a %s newline", (_name, texts) => {
  expect(parseTexts(texts).map((line) => line.words)).toEqual([
    [createWord("red ", 1000), createWord("kite", 2000)],
    [createWord("sea", 3000)],
  ])
})

it("ends a line at an empty entry", () => {
  expect(parseTexts(["red", "", "kite"])[0].endMs).toBe(2000)
})

it("refuses a frame without text", () => {
  expect(parseSyltEntries([])).toMatchObject({ ok: false, error: { code: "no_lyrics" } })
})
