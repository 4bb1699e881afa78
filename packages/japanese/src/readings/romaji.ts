import { toRomaji } from "wanakana"

import { convertToHiragana } from "../text/kana"
import { containsKanji } from "../text/script"
import type { Token } from "./token"

// wanakana spells loanword syllables kana by kana (ふぁ as "fua") and を as "wo".
const SYLLABLE_OVERRIDES = {
  ふぁ: "fa",
  ふぃ: "fi",
  ふぇ: "fe",
  ふぉ: "fo",
  ゔぁ: "va",
  ゔぃ: "vi",
  ゔぇ: "ve",
  ゔぉ: "vo",
  てぃ: "ti",
  でぃ: "di",
  とぅ: "tu",
  どぅ: "du",
  てゅ: "tyu",
  でゅ: "dyu",
  すぃ: "si",
  ずぃ: "zi",
  うぃ: "wi",
  うぇ: "we",
  うぉ: "wo",
  つぁ: "tsa",
  つぃ: "tsi",
  つぇ: "tse",
  つぉ: "tso",
  いぇ: "ye",
  くぁ: "kwa",
  くぃ: "kwi",
  くぇ: "kwe",
  くぉ: "kwo",
  ぐぁ: "gwa",
  を: "o",
}
// A small ぃ after an i syllable only lengthens it: きぃ is "kii".
const SYLLABLE_PATTERN = /[きしちにひみりぎじびぴ](?=ぃ)|[ぁ-ぢつ-ゖ][ぁぃぅぇぉゃゅょ]?/g
const OPENING_PUNCTUATION_PATTERN = /[([{‘“〈《【]$/

// wanakana prepares its options on every call, so each syllable is converted once.
const romajiBySyllable = new Map(Object.entries(SYLLABLE_OVERRIDES))

function getSyllableRomaji(syllable: string): string {
  let romaji = romajiBySyllable.get(syllable)
  if (romaji === undefined) {
    romaji = toRomaji(syllable)
    romajiBySyllable.set(syllable, romaji)
  }
  return romaji
}

/** っ doubles the next consonant, with "tch" for ch. Before anything else it has no letter. */
function getGeminateLetter(nextLetter: string): string {
  if (nextLetter === "c") return "t"
  return /[bdfghjkmprstvwz]/.test(nextLetter) ? nextLetter : ""
}

/**
 * Converts kana to Hepburn with long vowels spelled out (スーパー is "suupaa"). A final っ takes
 * its consonant from `followingKana`.
 */
export function convertToRomaji(kana: string, followingKana: string = ""): string {
  const romaji = convertToHiragana(kana)
    .replace(/ん(?=[あいうえおやゆよ])/g, "n'")
    .replace(SYLLABLE_PATTERN, getSyllableRomaji)
  if (!/[^ -~]/.test(romaji)) return romaji
  return romaji
    .replace(/([aiueo])(ー+)/g, (match, vowel: string) => vowel.repeat(match.length))
    .replace(/っ+(?=(.?))/g, (_, nextLetter: string) =>
      getGeminateLetter(nextLetter || convertToRomaji(followingKana).charAt(0))
    )
    .replace(/[^ -~]/g, "")
}

/** Joins the romaji of a line's tokens with spaces, and keeps its foreign text and punctuation. */
export function formatLineRomaji(tokens: readonly Token[]): string {
  let line = ""
  let isAfterRomaji = false
  for (const { surface, romaji, partOfSpeech, canLookUp } of tokens) {
    // A lone っ has no letter.
    if (canLookUp && romaji === "" && !containsKanji(surface)) continue
    const isPunctuation = romaji === "" && partOfSpeech === "punctuation"
    const part = romaji || (isPunctuation ? toRomaji(surface) : surface)
    const startsWord = !isPunctuation || OPENING_PUNCTUATION_PATTERN.test(part)
    const needsSpace = startsWord && (romaji !== "" || isAfterRomaji)
    line += needsSpace && !OPENING_PUNCTUATION_PATTERN.test(line.slice(-1)) ? ` ${part}` : part
    if (!isPunctuation) isAfterRomaji = romaji !== ""
  }
  return line.replace(/\s+/g, " ").trim()
}
