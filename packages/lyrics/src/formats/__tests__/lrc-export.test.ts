import { expect, it } from "vitest"

import { exportLrc } from "../index"
import { createLine, createWord, parseDocument } from "./helpers"

function exportLines(lines, timing = "word") {
  return exportLrc({ title: "Kite", artist: "A", language: "und", lines }, { timing })
}

const wordTimedLine = createLine("red kite", 1000, {
  endMs: 2500,
  words: [createWord("red ", 1000, 1200), createWord("kite", 1500, 2000)],
})

it("writes word tags, with a closing tag where an end is known", () => {
  expect(exportLines([wordTimedLine])).toBe(
    "[ti:Kite]\n[ar:A]\n[00:01.00]<00:01.00>red<00:01.20> <00:01.50>kite<00:02.00>\n[00:02.50]\n"
  )
})

it("leaves out word tags for line timing", () => {
  expect(exportLines([wordTimedLine], "line")).toContain("\n[00:01.00]red kite\n")
})

it("carries rounding into the minutes", () => {
  expect(exportLines([createLine("red", 59_996)])).toContain("[01:00.00]red")
})

it("writes every voice prefix once any voice is not 1", () => {
  expect(exportLines([createLine("red", 1000), createLine("kite", 2000, { voice: 3 })])).toContain(
    "[00:01.00]v1: red\n[00:02.00]v3: kite\n"
  )
})

it.each([
  ["meet at [12:30]", "meet at ［12:30］"],
  ["<00:05.00> red", "＜00:05.00＞ red"],
  ["v2: red", "v2： red"],
  ["M: red", "M： red"],
  ["[bg: oh]", "［bg: oh]"],
  ["[offset:500]", "［offset:500]"],
  ["@Title=x", "＠Title=x"],
  ["I <3 you [twice]: yes", "I <3 you [twice]: yes"],
])("brings the lyric %s back as text", (text, expectedText) => {
  expect(parseDocument(exportLines([createLine(text)])).lines).toEqual([createLine(expectedText)])
})

it("brings a title that contains tags back as text", () => {
  const lines = [createLine("red", 1000)]
  const title = "a][offset:900]\n[00:05.00]b"

  const document = parseDocument(exportLrc({ title, language: "und", lines }, { timing: "word" }))

  expect(document).toMatchObject({ title: "a]［offset:900] ［00:05.00］b", lines })
})

it.each([
  ["two lines of one voice at one time", [createLine("red", 1000), createLine("あか", 1000)]],
  ["a Japanese translation", [createLine("paper kite", 1000, { translation: "紙の凧" })]],
  ["lines that all start at zero", [createLine("red", 0), createLine("kite", 0, { voice: 2 })]],
  ["an untimed first line", [createLine("Kite"), createLine("red", 1000)]],
])("round-trips %s", (_name, lines) => {
  expect(parseDocument(exportLines(lines)).lines).toEqual(lines)
})
