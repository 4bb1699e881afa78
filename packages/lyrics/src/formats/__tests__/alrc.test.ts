import { describe, expect, it } from "vitest"

import { exportAlrc } from "../index"
import { createLine, createWord, parseDocument } from "./helpers"

function parseFile(file) {
  return parseDocument(JSON.stringify(file, null, 2))
}

function exportLineEntry(line) {
  return JSON.parse(exportAlrc({ language: "ja", lines: [line] })).l[0]
}

const wordEntries = [
  { w: "red", f: 1000, t: 1500 },
  { w: "kite", f: 1500, t: 2000 },
]

describe("import", () => {
  it("takes the text and start of a line from its words", () => {
    const { lines } = parseFile({ l: [{ w: wordEntries }] })

    expect(lines).toMatchObject([{ text: "redkite", startMs: 1000 }])
  })

  it("gives words the spaces and punctuation that only tx has", () => {
    const [line] = parseFile({ l: [{ tx: '"red, kite"', w: wordEntries }] }).lines

    expect(line.words.map((word) => word.text)).toEqual(['"red, ', 'kite"'])
  })

  it("keeps a tx that differs from the words as the translation", () => {
    const { lines } = parseFile({ l: [{ tx: "blue sea", w: wordEntries }] })

    expect(lines).toMatchObject([{ text: "redkite", translation: "blue sea" }])
  })

  it("reads a line with only times as a gap", () => {
    const { lines } = parseFile({ l: [{ f: 1000, tx: "red" }, null, { f: 2000, t: 9000 }] })

    expect(lines).toEqual([createLine("red", 1000, { endMs: 2000 })])
  })

  it("gives other style ids voices in order of first use", () => {
    const { lines } = parseFile({
      h: { s: [{ id: "left" }, { id: "right" }, { id: "echo", t: 1 }] },
      l: ["right", "left", "right", "echo"].map((s) => ({ s, tx: s })),
    })

    expect(lines).toMatchObject([
      { voice: 1 },
      { voice: 2 },
      { voice: 1 },
      { voice: 3, isBackground: true },
    ])
  })

  it("moves times earlier by a positive offset", () => {
    expect(parseFile({ li: { offset: 300 }, l: [{ f: 1000, tx: "red" }] }).lines[0].startMs).toBe(
      700
    )
  })

  it("reads the other names of the song's fields", () => {
    const si = [
      { Key: "musicName", Value: "Kite" },
      { Key: "artists", Value: "A" },
    ]

    expect(parseFile({ si, l: [{ tx: "red" }] })).toMatchObject({ title: "Kite", artist: "A" })
  })

  it.each([
    ["ja-JP", "紙の凧", "ja"],
    ["zh-Hans", "紙の凧", "ja"],
    ["en", "紙の凧", "ja"],
    ["zh-CN", "纸风筝", "zh"],
    ["ja", "风筝".repeat(20), "zh"],
    ["jpn", "paper kite over the sea ね", "ja"],
    ["ja", "paper kite", "und"],
    ["en-US", "paper kite", "en"],
  ])("resolves the declared language %s for %s", (lng, tx, expected) => {
    expect(parseFile({ li: { lng }, l: [{ tx }] }).language).toBe(expected)
  })
})

describe("export", () => {
  it("keeps a language that contradicts detection", () => {
    const document = { language: "und", lines: [createLine("紙の凧")] }

    expect(parseDocument(exportAlrc(document))).toEqual(document)
  })

  it("gives every word of w the end that other readers require", () => {
    const words = [createWord("red ", 1000), createWord("kite", 1500)]

    const entry = exportLineEntry(createLine("red kite", 1000, { words }))

    expect(entry.w.map((word) => word.t)).toEqual([1500, 5500])
  })

  it("writes no w for a partly timed line", () => {
    const words = [createWord("red ", 1000), createWord("kite")]

    expect(exportLineEntry(createLine("red kite", 1000, { words }))).not.toHaveProperty("w")
  })
})
