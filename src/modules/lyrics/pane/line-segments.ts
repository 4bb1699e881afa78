import type { TextRange } from "@utaori/lyrics/timeline"

export interface Furigana extends TextRange {
  reading: string
  isGenerated: boolean
}

/** A word of a line, with its readings. The tokens of a line cover its whole text. */
export interface ReadingToken extends TextRange {
  romaji: string
  furigana: readonly Furigana[]
}

/** A run of text that has one furigana, or none. */
export interface RubyCell {
  text: string
  furigana?: Furigana
}

/** A unit that never wraps. Its range excludes the whitespace after it. */
export interface LineSegment extends TextRange {
  cells: RubyCell[]
  romaji: string
  hasTrailingSpace: boolean
}

const CJK = "\\u2e80-\\u9fff\\uf900-\\ufaff\\uff00-\\uffef"
const WORD_PATTERN = new RegExp(`\\s+|[${CJK}]|[^\\s${CJK}]+`, "g")
const CJK_PATTERN = new RegExp(`[${CJK}]`)
// Kinsoku shori: a row starts with neither closing punctuation nor a small kana, as in 待っ|て.
const NO_BREAK_BEFORE_PATTERN =
  /[\s、。，．・：；？！…‥〜～ー々）」』】〉》〕｝］’”ぁぃぅぇぉっゃゅょゎァィゥェォッャュョヮｧ-ｰﾞﾟ\p{M},.:;?!)\]}]/u
const NO_BREAK_AFTER_PATTERN = /[（「『【〈《〔｛［‘“([{]/
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/
const LETTER_PATTERN = /\p{L}/u

/** The first letter decides, as in the Unicode bidirectional algorithm. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(LETTER_PATTERN.exec(text)?.[0] ?? "")
}

/** Splits at whitespace and around each CJK character. */
function splitIntoPlainTokens(text: string): ReadingToken[] {
  return [...text.matchAll(WORD_PATTERN)].map((match) => ({
    startOffset: match.index,
    endOffset: match.index + match[0].length,
    romaji: "",
    furigana: [],
  }))
}

function getRangeText(text: string, range: TextRange): string {
  return text.slice(range.startOffset, range.endOffset)
}

function canBreakBetween(text: string, previous: TextRange, next: TextRange): boolean {
  const before = text.charAt(next.startOffset - 1)
  const after = text.charAt(next.startOffset)
  if (NO_BREAK_BEFORE_PATTERN.test(after) || NO_BREAK_AFTER_PATTERN.test(before)) return false

  // Segments are laid out in the line's direction, which would reverse a phrase in the other one.
  const isAgainstLineDirection = [previous, next].every(
    (range) => isRightToLeft(getRangeText(text, range)) !== isRightToLeft(text)
  )
  return !isAgainstLineDirection && (/\s/.test(before) || CJK_PATTERN.test(before + after))
}

function createSegment(text: string, token: ReadingToken): LineSegment {
  const endOffset = token.startOffset + getRangeText(text, token).trimEnd().length
  const cells: RubyCell[] = []
  let offset = token.startOffset
  for (const furigana of token.furigana) {
    if (furigana.startOffset > offset)
      cells.push({ text: text.slice(offset, furigana.startOffset) })
    cells.push({ text: getRangeText(text, furigana), furigana })
    offset = furigana.endOffset
  }
  if (endOffset > offset) cells.push({ text: text.slice(offset, endOffset) })

  const { startOffset, romaji } = token
  return { startOffset, endOffset, cells, romaji, hasTrailingSpace: endOffset < token.endOffset }
}

/** Joins `tokens` wherever a row must not break between them. */
export function createLineSegments(
  text: string,
  tokens: readonly ReadingToken[] = splitIntoPlainTokens(text)
): LineSegment[] {
  const groups: ReadingToken[] = []
  for (const token of tokens) {
    const group = groups.at(-1)
    if (!group || canBreakBetween(text, group, token)) {
      groups.push({ ...token })
    } else {
      group.endOffset = token.endOffset
      group.romaji = `${group.romaji} ${token.romaji}`.trim()
      group.furigana = [...group.furigana, ...token.furigana]
    }
  }
  return groups.map((group) => createSegment(text, group))
}
