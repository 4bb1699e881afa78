import Encoding from "encoding-japanese"
import { readFileSync } from "node:fs"

import { parseLyricText } from "../index"

export function readFixture(name) {
  return readFileSync(new URL(`./fixtures/${name}`, import.meta.url), "utf8")
}

function encodeJapanese(text, to) {
  return Uint8Array.from(Encoding.convert(text, { from: "UNICODE", to, type: "array" }))
}

export const ENCODERS = {
  "utf-8": (text) => Buffer.from(text),
  "utf-8-bom": (text) => Buffer.from(`\ufeff${text}`),
  "utf-16": (text) => Buffer.from(`\ufeff${text}`, "utf16le"),
  "utf-16be": (text) => Buffer.from(`\ufeff${text}`, "utf16le").swap16(),
  "utf-16le without BOM": (text) => Buffer.from(text, "utf16le"),
  shift_jis: (text) => encodeJapanese(text, "SJIS"),
  "euc-jp": (text) => encodeJapanese(text, "EUCJP"),
}

export function unwrapResult(result) {
  if (!result.ok) throw new Error(`${result.error.code}: ${result.error.message}`)
  return result
}

export function parseDocument(text) {
  return unwrapResult(parseLyricText(text)).document
}

export function parseLines(...rows) {
  return parseDocument(rows.join("\n")).lines
}

export function createWord(text, startMs = null, endMs = null, fields = {}) {
  return { text, startMs, endMs, ...fields }
}

export function createLine(text, startMs = null, fields = {}) {
  return { text, startMs, endMs: null, voice: 1, words: [], ...fields }
}
