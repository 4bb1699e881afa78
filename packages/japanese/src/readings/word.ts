import type { LexiconEntry } from "../assets/lexicon-format"
import { convertToHiragana } from "../text/kana"
import type { Lexicon } from "./lexicon"
import type { Morpheme } from "./morpheme"
import { alignReading } from "./reading-alignment"
import type { Furigana, TextRange } from "./token"

/** A token in the making, with offsets into the normalized line. */
export interface Word extends TextRange {
  /** The entry of the first morpheme. */
  entry: LexiconEntry
  furigana: Furigana[]
}

export function createWord(lexicon: Lexicon, text: string, morphemes: readonly Morpheme[]): Word {
  const { startOffset, entry } = morphemes[0]!
  const furigana = morphemes
    .flatMap((morpheme) => alignReading(lexicon, text, morpheme))
    .map((range) => ({ ...range, isGenerated: true }))
  return { startOffset, endOffset: morphemes.at(-1)!.endOffset, entry, furigana }
}

/** Returns the word's part of `text` in hiragana, with its furigana in place of the kanji. */
export function spellWord(text: string, word: Word): string {
  let kana = ""
  let offset = word.startOffset
  for (const { startOffset, endOffset, reading } of word.furigana) {
    kana += text.slice(offset, startOffset) + reading
    offset = endOffset
  }
  return convertToHiragana(kana + text.slice(offset, word.endOffset))
}
