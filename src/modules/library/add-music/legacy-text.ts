import Encoding from "encoding-japanese"

const NON_LATIN1_PATTERN = /[\u0100-\uffff]/
/** Shift_JIS and UTF-8 sequences of Japanese text. Latin-1 words contain none of them. */
const JAPANESE_BYTES_PATTERN =
  /(?:[\x81-\x9f][\x40-\xfc]){3}|[\x81-\x83][\x40-\xfc]|^(?:[\x88-\x9f][\x40-\xfc] ?)+$|[\xe3-\xe9][\x80-\xbf]{2}/

/** Older Japanese taggers wrote Shift_JIS or UTF-8 bytes into fields that ID3 defines as Latin-1. */
export function decodeLegacyText(text: string): string {
  if (NON_LATIN1_PATTERN.test(text) || !JAPANESE_BYTES_PATTERN.test(text)) return text
  return Encoding.convert(text, { from: "AUTO", to: "UNICODE", type: "string" })
}
