import { findKnownWords } from "./known-words"
import type { Lexicon } from "./lexicon"
import type { Morpheme } from "./morpheme"

const KATAKANA_SPELLING_COST = 2500
// The katakana must start within this many characters of the word.
const MAX_PREFIX_LENGTH = 3

/**
 * Finds the words whose hiragana a lyricist wrote as katakana for effect: 消エテ, 赤キ, 君ノ声.
 * `hiraganaText` is `text` with its katakana converted.
 */
export function findKatakanaSpellings(
  lexicon: Lexicon,
  text: string,
  hiraganaText: string,
  startOffset: number
): Morpheme[] {
  const prefix = hiraganaText.slice(startOffset, startOffset + MAX_PREFIX_LENGTH)
  if (text.startsWith(prefix, startOffset)) return []
  return findKnownWords(lexicon, hiraganaText, startOffset)
    .filter(
      ({ endOffset }) => !text.startsWith(hiraganaText.slice(startOffset, endOffset), startOffset)
    )
    .map((morpheme) => ({ ...morpheme, cost: morpheme.cost + KATAKANA_SPELLING_COST }))
}
