import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { MAX_LYRIC_FILE_BYTES, MAX_LYRIC_LINE_COUNT, MAX_LYRIC_LINE_LENGTH } from "../../limits"
import { parseLyricFile, parseLyricText } from "../index"
import { parseLines } from "./helpers"

it.each([
  ["lrc", '{"t":0,"c":[]}\n[00:01]red'],
  ["alrc", '\n {"l":[{"tx":"red"}\n]}'],
  ["ttml", "\n<!-- note --><tt><body><p>red</p></body></tt>"],
  ["plain", "<3 red"],
])("detects %s by content", (format, text) => {
  expect(parseLyricText(text)).toMatchObject({ ok: true, format })
})

describe("warnings", () => {
  it("names the row of each, in row order", () => {
    const text = "Kite\n[ar:A]\n[00:05]a\n[00:01]b\n\nc\n[00:07]<00:06>d\n[00:08]<00:08>e<00:11>"

    expect(parseLyricText(text, { durationMs: 10_000 }).warnings).toEqual([
      { code: "heading_skipped", lineNumber: 1 },
      { code: "line_reordered", lineNumber: 4 },
      { code: "line_untimed", lineNumber: 6 },
      { code: "word_time_clamped", lineNumber: 7 },
      { code: "time_past_end", lineNumber: 8 },
    ])
  })

  it("reports a repeated row once", () => {
    expect(parseLyricText("[00:20][00:30]red", { durationMs: 10_000 }).warnings).toHaveLength(1)
  })

  it.each([
    ["plain text", "red\nkite"],
    ["a translation block", "[00:01]あか\n[00:02]たこ\n[00:01]red\n[00:02]flyer"],
  ])("has none for %s", (_name, text) => {
    expect(parseLyricText(text).warnings).toEqual([])
  })
})

describe("errors", () => {
  it.each([
    ["no bytes", "", "empty_file"],
    ["only whitespace", "\ufeff \r\n", "empty_file"],
    ["only tags", "[ti:Kite]\n[00:01.00]", "no_lyrics"],
    ["truncated JSON", '{"l":[{"tx":"red"}', "damaged_file"],
    ["JSON truncated after a row", '{"l":[{"tx":"red"}\n{"tx"', "damaged_file"],
    ["JSON without quoted keys", '{l:[{tx:"red"}]}', "damaged_file"],
    ["a time that is not a number", '{"l":[{"f":"soon","tx":"red"}]}', "damaged_file"],
    ["JSON below a comment", '// note\n{"l":[{"tx":"red"}]}', "damaged_file"],
    ["truncated XML", "<tt><body><p>red</p>", "damaged_file"],
    ["deeply nested XML", `<tt>${"<span>".repeat(50_000)}`, "damaged_file"],
    ["other JSON", '{"name":"kite"}', "unsupported_format"],
    ["a web page", "<!DOCTYPE html><html><p>red</html>", "unsupported_format"],
    ["rich text", "{\\rtf1 red}", "unsupported_format"],
    ["a byte over the size limit", "a".repeat(MAX_LYRIC_FILE_BYTES + 1), "file_too_large"],
    ["a line over the count limit", "a\n".repeat(MAX_LYRIC_LINE_COUNT + 1), "too_many_lines"],
    ["a character over the length limit", "[".repeat(MAX_LYRIC_LINE_LENGTH + 1), "line_too_long"],
  ])("names the cause for %s", (_name, text, code) => {
    expect(parseLyricFile(Buffer.from(text))).toMatchObject({ ok: false, error: { code } })
  })

  it.each([
    ["a PNG header", "89504e470d0a1a0a0000000d49484452"],
    ["an ID3 header", "49443304000000000023545353450000000f0000034c617666"],
    ["a ZIP header", "504b0304140000000800"],
    ["zeros", "00".repeat(64)],
  ])("refuses %s as binary", (_name, hex) => {
    expect(parseLyricFile(Buffer.from(hex, "hex")).error?.code).toBe("binary_file")
  })

  it("refuses random bytes as binary", () => {
    const bytesArbitrary = fc.noBias(fc.uint8Array({ minLength: 512, maxLength: 4096 }))

    const results = fc
      .sample(bytesArbitrary, { seed: 3, numRuns: 200 })
      .map((bytes) => parseLyricFile(bytes))

    expect(new Set(results.map((result) => result.error?.code))).toEqual(new Set(["binary_file"]))
  })

  it("refuses repeated lines that expand past the size limit", () => {
    const tags = Array.from({ length: 5000 }, (_tag, minutes) => `[${minutes}:00]`).join("")

    expect(parseLyricText(tags + "<0:01>a".repeat(2000)).error.code).toBe("file_too_large")
  })
})

describe("limits", () => {
  it("accepts exactly the line count limit", () => {
    expect(parseLines("a\n".repeat(MAX_LYRIC_LINE_COUNT))).toHaveLength(MAX_LYRIC_LINE_COUNT)
  })

  it("does not count tags toward the line length", () => {
    const [line] = parseLines("<00:01.00>a".repeat(MAX_LYRIC_LINE_LENGTH))

    expect(line.text).toHaveLength(MAX_LYRIC_LINE_LENGTH)
  })
})
