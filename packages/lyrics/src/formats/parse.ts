import Encoding from "encoding-japanese"

import { parseAlrc } from "./alrc"
import { createParseResult, type LyricParseOptions } from "./create-result"
import { assertFileSize } from "./limit-checks"
import { parseLrc } from "./lrc/parse"
import { LyricParseError, type LyricParseResult, type ParsedLyrics } from "./result"
import { parseTtml } from "./ttml"

/* oxlint-disable no-control-regex -- these patterns exist to find control characters */
// Byte order marks also occur mid-file, where two files were concatenated.
const NON_TEXT_PATTERN = /[\x00-\x08\x0e-\x1f\ufeff]+/g
/* oxlint-enable no-control-regex */
const MAX_STRAY_RUN_COUNT = 2
const MAX_STRAY_RUN_SHARE = 0.02

const JSON_START_PATTERN = /^(?:\[\s*)?\{\s*(?:["}]|$)/
// Some LRC files start with JSON rows. An ALRC file on one row has its "l" array in that row.
const JSON_ROW_PATTERN = /^(?!.*"l"\s*:\s*\[)\{.*\}[^\S\r\n]*[\r\n]\s*[^\s",}]/
const MARKUP_START_PATTERN = /^(?:<(?:\?xml|!doctype|html|(?:\w+:)?tt)(?:\W|$)|<!--|\{\\rtf|%PDF-)/i
const TTML_ROOT_PATTERN = /<(?:\w+:)?tt(?:[\s/>]|$)/

/** Removes padding and stray control characters, and rejects data that consists of them. */
function cleanText(text: string): string {
  const textRuns = text.split(NON_TEXT_PATTERN)
  if (textRuns.length - 1 > MAX_STRAY_RUN_COUNT + text.length * MAX_STRAY_RUN_SHARE) {
    throw new LyricParseError("binary_file", "file contains binary data, not text")
  }
  return textRuns.join("")
}

function parseByContent(rawText: string): ParsedLyrics {
  assertFileSize(rawText.length)
  const text = cleanText(rawText)
  const content = text.trim()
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
    return parseByContent(Encoding.convert(bytes, { from: "AUTO", to: "UNICODE", type: "string" }))
  }, options)
}
