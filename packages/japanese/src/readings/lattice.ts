import { convertToHiragana } from "../text/kana"
import { findKanjiPairs } from "./kanji-pairs"
import { findKatakanaSpellings } from "./katakana-spellings"
import { findKnownWords } from "./known-words"
import type { Lexicon } from "./lexicon"
import type { Morpheme } from "./morpheme"
import { findNumerals } from "./numerals"
import { findUnknownWords } from "./unknown-words"

/** Returns every morpheme that a path from the start of `text` can reach, ordered by start. */
export function buildLattice(lexicon: Lexicon, text: string): Morpheme[] {
  const hiraganaText = convertToHiragana(text)
  const lattice: Morpheme[] = []
  const isReachable = new Uint8Array(text.length + 1)
  isReachable[0] = 1

  function addMorpheme(morpheme: Morpheme): void {
    lattice.push(morpheme)
    isReachable[morpheme.endOffset] = 1
  }

  for (let offset = 0; offset < text.length; offset++) {
    if (!isReachable[offset]) continue
    findKnownWords(lexicon, text, offset).forEach(addMorpheme)
    findKatakanaSpellings(lexicon, text, hiraganaText, offset).forEach(addMorpheme)
    findNumerals(lexicon, text, offset).forEach(addMorpheme)
    findKanjiPairs(lexicon, text, offset).forEach(addMorpheme)
    findUnknownWords(text, offset).forEach(addMorpheme)
  }
  return lattice
}
