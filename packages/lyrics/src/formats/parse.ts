import Encoding from "encoding-japanese"

import { parseAlrc } from "./alrc"
import { createParseResult, type LyricParseOptions } from "./create-result"
import { assertFileSize } from "./limit-checks"
import { parseLrc } from "./lrc/parse"
import { LyricParseError, type LyricParseResult, type ParsedLyrics } from "./result"
import { parseTtml } from "./ttml"

// oxlint-disable-next-line no-control-regex -- control characters are what separates the runs
const TEXT_RUN_PATTERN = /[^\x00-\x08\x0e-\x1f\x80-\x84\x86-\x9f]+/g
const MAX_CONTROL_COUNT = 2
const MAX_CONTROL_SHARE = 0.02
const NON_ASCII_RUN_PATTERN = /[^\n\r -~]+/
const MIN_UTF16_ASCII_SHARE = 0.03

const CODE_FENCE_PATTERN = /^```\w*$/gm
// JSON below a comment row is damaged JSON, and not plain text.
const JSON_START_PATTERN = /^(?:\/[/*].*[\r\n]\s*)?(?:\[\s*)?\{\s*(?:["'“}]|\$?\w+\s*:\s*["[{]|$)/
// Some LRC files start with JSON rows. An ALRC file on one row has its "l" array in that row.
const JSON_ROW_PATTERN = /^(?!.*"l"\s*:\s*\[)\{.*\}[^\S\r\n]*[\r\n]\s*[^\s",}]/
const MARKUP_START_PATTERN = /^(?:<(?:\?xml|!doctype|html|(?:\w+:)?tt)(?:\W|$)|<!--|\{\\rtf|%PDF-)/i
const TTML_ROOT_PATTERN = /<(?:\w+:)?tt(?:[\s/>]|$)/

function createBinaryError(): LyricParseError {
  const message = "file is binary data, not text in UTF-8, UTF-16, Shift_JIS or EUC-JP"
  return new LyricParseError("binary_file", message)
}

/** Removes byte order marks and control characters. Text with many of the latter is binary data. */
function cleanText(text: string): string {
  const textRuns = text.match(TEXT_RUN_PATTERN) ?? []
  const printableText = textRuns[0]?.length === text.length ? text : textRuns.join("")
  const controlCount = text.length - printableText.length
  if (controlCount > MAX_CONTROL_COUNT + text.length * MAX_CONTROL_SHARE) {
    throw createBinaryError()
  }
  return printableText.replaceAll("\ufeff", "")
}

function hasUtf16ByteOrderMark(bytes: Uint8Array): boolean {
  return [0xfe, 0xff].every((byte) => bytes.subarray(0, 2).includes(byte))
}

/** Some tools end a file with zero bytes, with which it would decode as UTF-16. */
function removeZeroPadding(bytes: Uint8Array): Uint8Array {
  if (bytes[bytes.length - 1] !== 0 || hasUtf16ByteOrderMark(bytes)) return bytes
  const zeroIndex = bytes.indexOf(0)
  const isPadding = zeroIndex > 0 && bytes.subarray(zeroIndex).every((byte) => byte === 0)
  return isPadding ? bytes.subarray(0, zeroIndex) : bytes
}

/** Any data with a zero byte decodes as UTF-16, but only text then has line breaks, spaces or tags. */
function isBinaryReadAsUtf16(bytes: Uint8Array, text: string): boolean {
  if (hasUtf16ByteOrderMark(bytes) || !bytes.includes(0)) return false
  return text.split(NON_ASCII_RUN_PATTERN).join("").length < text.length * MIN_UTF16_ASCII_SHARE
}

/** Text copied from a chat or a README comes inside a Markdown code fence. */
function removeCodeFence(text: string): string {
  return /^\s*```/.test(text) ? text.replace(CODE_FENCE_PATTERN, "") : text
}

function parseByContent(rawText: string): ParsedLyrics {
  assertFileSize(rawText.length)
  const text = removeCodeFence(cleanText(rawText))
  const content = text.trimStart()
  if (content === "") throw new LyricParseError("empty_file", "file is empty")
  if (JSON_START_PATTERN.test(content) && !JSON_ROW_PATTERN.test(content)) {
    return parseAlrc(content)
  }
  if (!MARKUP_START_PATTERN.test(content)) return parseLrc(text)
  if (TTML_ROOT_PATTERN.test(content)) return parseTtml(content)
  throw new LyricParseError("unsupported_format", "file is HTML, RTF, PDF or XML other than TTML")
}

/** Parses LRC, ALRC, TTML or plain text, detected by content. Invalid input never throws. */
export function parseLyricText(text: string, options: LyricParseOptions = {}): LyricParseResult {
  return createParseResult(() => parseByContent(text), options)
}

/** Decodes UTF-8, UTF-16, Shift_JIS or EUC-JP, then parses as `parseLyricText` does. */
export function parseLyricFile(
  bytes: Uint8Array,
  options: LyricParseOptions = {}
): LyricParseResult {
  return createParseResult(() => {
    assertFileSize(bytes.length)
    const textBytes = removeZeroPadding(bytes)
    const text = Encoding.convert(textBytes, { from: "AUTO", to: "UNICODE", type: "string" })
    if (isBinaryReadAsUtf16(textBytes, text)) throw createBinaryError()
    return parseByContent(text)
  }, options)
}
