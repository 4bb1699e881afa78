import type { TokenPartOfSpeech } from "../assets/lexicon-format"

/** UTF-16 offsets into a line. `endOffset` is exclusive. */
export interface TextRange {
  startOffset: number
  endOffset: number
}

export interface ReadingRange extends TextRange {
  reading: string
}

/** Kana for a whole range: a character of a word, a word with its okurigana, or several words. */
export type AuthoredReading = ReadingRange

/** Kana above a run of kanji or digits, or above other text that has an authored reading. */
export interface Furigana extends ReadingRange {
  isGenerated: boolean
}

export interface LineContext {
  /** The normalized surface of each token of the line. */
  words: readonly string[]
  wordIndex: number
}

export interface Token extends TextRange {
  surface: string
  /** Hiragana. Whitespace, punctuation and foreign text keep their surface. */
  reading: string
  /** Hepburn. Empty for whitespace, punctuation and foreign text without an authored reading. */
  romaji: string
  /** True for a Japanese word, which the dictionary may have. */
  canLookUp: boolean
  partOfSpeech: TokenPartOfSpeech
  /** The analyzer's dictionary form, which ranks matches. Show a match's `baseForm` instead. */
  lemma: string
  /** In order and inside the token, with offsets into the line. */
  furigana: Furigana[]
  /** Lets the dictionary find the phrases that contain the token. */
  lineContext?: LineContext
}
