const KATAKANA_PATTERN = /[ァ-ヶ]/g
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60

/** Folds letter case, character width and kana type, so that ｿﾗ, ソラ and そら compare equal. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(KATAKANA_PATTERN, (katakana) =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET)
    )
}

/** Splits `query` at whitespace into normalized terms. A match must contain every term. */
export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).match(/\S+/g) ?? []
}
