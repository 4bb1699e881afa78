import { convertToHiragana } from "./text/kana"

/** Folds letter case, character width and kana type, so that ｿﾗ, ソラ and そら compare equal. */
export function normalizeSearchText(text: string): string {
  return convertToHiragana(text.normalize("NFKC").toLowerCase())
}

/** Splits `query` at whitespace into normalized terms. A match must contain every term. */
export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).match(/\S+/g) ?? []
}
