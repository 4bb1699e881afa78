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

/** Removes byte order marks and stray control characters. Many controls mean binary data. */
function cleanText(text: string): string {
  const textRuns = text.match(TEXT_RUN_PATTERN) ?? []
  const printableText = textRuns[0]?.length === text.length ? text : textRuns.join("")
  const controlCount = text.length - printableText.length
  if (controlCount > MAX_CONTROL_COUNT + text.length * MAX_CONTROL_SHARE) {
    throw createBinaryError()
  }
  return printableText.replaceAll("\ufeff", "")
}

/** Any data with a zero byte decodes as UTF-16, but only text then has line breaks, spaces or tags. */
function isBinaryReadAsUtf16(bytes: Uint8Array, text: string): boolean {
  const hasByteOrderMark = [0xfe, 0xff].every((byte) => bytes.subarray(0, 2).includes(byte))
  if (hasByteOrderMark || !bytes.includes(0)) return false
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
    const text = Encoding.convert(bytes, { from: "AUTO", to: "UNICODE", type: "string" })
    if (isBinaryReadAsUtf16(bytes, text)) throw createBinaryError()
    return parseByContent(text)
  }, options)
}
