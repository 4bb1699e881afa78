import { KANA_PATTERN, KANJI_PATTERN } from "../language"
import type { LyricWord } from "../model"

export const TRANSLATION_SEPARATOR = " / "

/**
 * Appends `text` to `words` and returns the new word, or undefined when `text` is blank. Leading
 * whitespace moves to the previous word, unless that word already ends with whitespace.
 */
export function appendWord(
  words: LyricWord[],
  text: string,
  startMs: number | null
): LyricWord | undefined {
  const wordText = text.trimStart()
  if (wordText !== text) {
    const previousWord = words[words.length - 1]
    if (previousWord && previousWord.text === previousWord.text.trimEnd()) {
      previousWord.text += text.slice(0, text.length - wordText.length)
    }
  }
  if (wordText === "") return undefined
  const word = { text: wordText, startMs, endMs: null }
  words.push(word)
  return word
}

/** Trims the end of the last word in place, and returns the text of the whole line. */
export function finishWords(words: readonly LyricWord[]): string {
  const lastWord = words[words.length - 1]
  if (lastWord) lastWord.text = lastWord.text.trimEnd()
  let text = ""
  for (const word of words) text += word.text
  return text
}

/** A word's `reading` must be kana, so ruby text in another script is kept as its romaji. */
export function setRubyText(word: LyricWord, rubyText: string): void {
  if (KANA_PATTERN.test(rubyText) && !KANJI_PATTERN.test(rubyText)) word.reading = rubyText
  else if (rubyText !== "") word.romaji = rubyText
}
