import { isMetadataFieldKey, setMetadataField } from "../metadata"
import type { LyricMetadata } from "../result"

/** What the metadata rows of an LRC file state, wherever in the file they are. */
export interface LrcHeader {
  metadata: LyricMetadata
  declaredLanguage?: string
  shiftMs: number
  /** The values of the `@RubyN=` rows. */
  rubyDefinitions: string[]
}

const LANGUAGE_KEYS = new Set(["la", "lang", "language"])

// Keys are listed because `[Chorus: Mika]` has the shape of metadata and must stay text.
const IGNORED_KEYS = new Set(
  `au author by comment composer encoding hash id isrc kana kuwo length lr lyricist ml qq re sign source
   tool total ve ver version`.split(/\s+/)
)
const IDENTIFIER_KEY_PATTERN = /^[a-z]+[A-Z_]/

// A value may contain brackets, so it ends only at the end of the row or before another tag.
const BRACKET_TAG_PATTERN = /\[\s*([a-z]\w*)\s*[:：](.*?)\]\s*(?=$|\[\s*\w+\s*[:：])/iy
/** On Hermes, each match costs time in proportion to the rest of the row. */
const MAX_TAGS_PER_ROW = 32
const AT_TAG_PATTERN = /^@\s*([a-z]\w*)\s*=(.*)$/i
const RUBY_KEY_PATTERN = /^ruby\d*$/
const OFFSET_PATTERN = /^([+-]?)\s*(?:(\d{1,9}(?:\.\d+)?)\s*(?:ms)?)?$/i
const CREDIT_PATTERN = /^\{\s*(?:"t"\s*:\s*-?\d+\s*,\s*)?"c"\s*:\s*\[.*\}$/i
const COMMENT_PATTERN = /^\[#[:\s].*\]$/

/** Returns false when the value is invalid for the key. */
function applyTag(header: LrcHeader, key: string, value: string, offsetSign: 1 | -1): boolean {
  if (key === "offset") {
    const match = OFFSET_PATTERN.exec(value)
    if (!match) return false
    header.shiftMs =
      offsetSign * Math.round(Number(`${match[1]}${match[2] ?? 0}`)) || header.shiftMs
  } else if (LANGUAGE_KEYS.has(key)) header.declaredLanguage = value
  else if (RUBY_KEY_PATTERN.test(key)) header.rubyDefinitions.push(value)
  else setMetadataField(header.metadata, key, value)
  return true
}

function isBracketKey(key: string): boolean {
  const lowerCaseKey = key.toLowerCase()
  return (
    lowerCaseKey === "offset" ||
    isMetadataFieldKey(key) ||
    LANGUAGE_KEYS.has(lowerCaseKey) ||
    IGNORED_KEYS.has(lowerCaseKey) ||
    IDENTIFIER_KEY_PATTERN.test(key)
  )
}

export function createHeader(): LrcHeader {
  return { metadata: {}, shiftMs: 0, rubyDefinitions: [] }
}

/** Records the metadata at the start of a trimmed row in `header`, and returns the rest of it. */
export function consumeMetadata(row: string, header: LrcHeader): string {
  const secondCharacter = row[1] ?? ""
  if (secondCharacter >= "0" && secondCharacter <= "9") return row
  if (row[0] === "{") return CREDIT_PATTERN.test(row) ? "" : row
  if (row[1] === "#") return COMMENT_PATTERN.test(row) ? "" : row
  if (row[0] === "@") {
    const [, key, value = ""] = AT_TAG_PATTERN.exec(row) ?? []
    // A positive `@Offset` delays the lyrics, while a positive `[offset:]` advances them.
    return key && applyTag(header, key.toLowerCase(), value.trim(), 1) ? "" : row
  }

  let restIndex = 0
  BRACKET_TAG_PATTERN.lastIndex = 0
  for (let tagCount = 0; tagCount < MAX_TAGS_PER_ROW; tagCount++) {
    const match = BRACKET_TAG_PATTERN.exec(row)
    if (!match) break
    const [source, key = "", value = ""] = match
    if (!isBracketKey(key) || !applyTag(header, key.toLowerCase(), value.trim(), -1)) break
    restIndex += source.length
  }
  return restIndex === 0 ? row : row.slice(restIndex)
}
