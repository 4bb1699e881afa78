import { KANA_PATTERN, KANJI_PATTERN } from "../language"
import type { LyricWord } from "../model"

export const TRANSLATION_SEPARATOR = " / "

/**
 * Appends `word` and returns true, unless its text is blank: then its start is the end of the
 * previous word. Leading whitespace moves to the previous word, unless that already ends with some.
 */
export function appendWord(words: LyricWord[], word: LyricWord): boolean {
  const previousWord = words.length > 0 ? words[words.length - 1] : undefined
  const text = word.text.trimStart()
  if (previousWord && text !== word.text && previousWord.text.slice(-1).trim() !== "") {
    previousWord.text += word.text.slice(0, word.text.length - text.length)
  }
  word.text = text
  if (text !== "") words.push(word)
  else if (previousWord) previousWord.endMs ??= word.startMs
  return text !== ""
}

/** Trims the end of the last word in place, and returns the text of the whole line. */
export function finishWords(words: readonly LyricWord[]): string {
  const lastWord = words[words.length - 1]
  if (lastWord) lastWord.text = lastWord.text.trimEnd()
  let text = ""
  for (const word of words) text += word.text
  return text
}

export function hasRuby({ reading, romaji }: LyricWord): boolean {
  return reading !== undefined || romaji !== undefined
}

/** A word's `reading` must be kana, so ruby text in another script is kept as its romaji. */
export function setRubyText(word: LyricWord, rubyText: string): void {
  if (KANA_PATTERN.test(rubyText) && !KANJI_PATTERN.test(rubyText)) word.reading = rubyText
  else if (rubyText !== "") word.romaji = rubyText
}
