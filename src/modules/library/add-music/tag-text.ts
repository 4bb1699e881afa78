import Encoding from "encoding-japanese"

export const MAX_TAG_LENGTH = 300

const NON_LATIN1_PATTERN = /[\u0100-\uffff]/
/** Shift_JIS and UTF-8 sequences of Japanese text. Latin-1 words contain none of them. */
const JAPANESE_BYTES_PATTERN =
  /(?:[\x81-\x9f][\x40-\xfc]){3}|[\x81-\x83][\x40-\xfc]|^(?:[\x88-\x9f][\x40-\xfc] ?)+$|[\xe3-\xe9][\x80-\xbf]{2}/
// oxlint-disable-next-line no-control-regex -- tags can contain NUL separators and line breaks
const CONTROL_RUN_PATTERN = /[\x00-\x1f\x7f-\x9f]+/g
const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/

/** Older Japanese taggers wrote Shift_JIS or UTF-8 bytes into fields that ID3 defines as Latin-1. */
export function decodeLegacyText(text: string): string {
  if (NON_LATIN1_PATTERN.test(text) || !JAPANESE_BYTES_PATTERN.test(text)) return text
  return Encoding.convert(text, { from: "AUTO", to: "UNICODE", type: "string" })
}

/** Returns one trimmed line in NFC, of at most `MAX_TAG_LENGTH` characters. */
export function normalizeTagText(text: string = ""): string {
  return decodeLegacyText(text)
    .slice(0, MAX_TAG_LENGTH)
    .replace(TRAILING_HIGH_SURROGATE_PATTERN, "")
    .replace(CONTROL_RUN_PATTERN, " ")
    .normalize()
    .trim()
}
