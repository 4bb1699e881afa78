import { expect, it } from "vitest"

import { exportAlrc, parseLyricFile } from "../index"
import {
  createLine,
  createWord,
  ENCODERS,
  parseDocument,
  readFixture,
  unwrapResult,
} from "./helpers"

const song = readFixture("song.lrc")
const expectedDocument = {
  title: "紙の凧",
  artist: "港",
  language: "ja",
  lines: [
    createLine("紙の凧が とぶ", 1000, {
      translation: "the paper kite flies",
      words: [
        createWord("紙の", 1000),
        createWord("凧", 1500, null, { reading: "たこ" }),
        createWord("が "),
        createWord("とぶ", 2000, 2500),
      ],
    }),
    createLine("ララ", 2000, { isBackground: true, words: [createWord("ララ", 2000, 2800)] }),
    createLine("港へ帰る", 3000, { voice: 2, endMs: 5000 }),
    createLine("over the sea", 6000, { voice: 3 }),
    createLine("港へ帰る", 9000, { voice: 2 }),
  ],
}

const KEYWORD_PATTERN = /[a-z]+\d?[:=]/gi

it.each([
  ["no change", song],
  ["CRLF", song.replaceAll("\n", "\r\n")],
  ["CR", song.replaceAll("\n", "\r")],
  ["Unicode line separators", song.replaceAll("\n", "\u2028")],
  ["no final line end", song.trimEnd()],
  ["blank rows", `\n\n${song.replaceAll("\n", "\n\n")}`],
  ["upper-case keywords", song.replace(KEYWORD_PATTERN, (keyword) => keyword.toUpperCase())],
  ["lower-case keywords", song.replace(KEYWORD_PATTERN, (keyword) => keyword.toLowerCase())],
  ["indentation and trailing spaces", song.replaceAll("\n", " \u3000\n\t")],
  ["spaces after line tags", song.replaceAll("]", "] ")],
  ["spaces inside tags", song.replace(/[[<:]/g, "$& ").replace(/[\]>:]/g, " $&")],
  ["three-digit fractions", song.replace(/\.\d\d/g, "$&0")],
  ["a title row", `紙の凧 (lyrics)\n\n${song}`],
  ["a Markdown code fence", ["```lrc", song, "```"].join("\n")],
  ["a DOS end-of-file mark", `${song}\x1a`],
])("reads the same song with %s", (_name, text) => {
  expect(parseDocument(text)).toEqual(expectedDocument)
})

it.each(Object.keys(ENCODERS))("reads the same LRC and ALRC in %s", (encoding) => {
  for (const text of [song, exportAlrc(expectedDocument)]) {
    expect(unwrapResult(parseLyricFile(ENCODERS[encoding](text))).document).toEqual(
      expectedDocument
    )
  }
})

it.each([1, 512])("reads the same UTF-8 song with %i trailing zero bytes", (zeroCount) => {
  const bytes = new TextEncoder().encode(song + "\0".repeat(zeroCount))

  expect(unwrapResult(parseLyricFile(bytes)).document).toEqual(expectedDocument)
})
