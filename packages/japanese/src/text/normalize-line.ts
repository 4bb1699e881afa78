import { voiceInitialKana } from "./kana"
import { KANJI_BY_VARIANT } from "./kanji-variants"

export interface NormalizedLine {
  text: string
  /** For each index of `text`, and for its length, the offset in the original line. */
  offsets: number[]
}

const VARIANT_PATTERN = new RegExp(
  [
    // A character with a separate voicing mark or a variation selector.
    String.raw`\S(?:\u3099|\u309a|ﾞ|ﾟ|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}])+`,
    // A radical that stands for a kanji (⼈), a compatibility ideograph, or a width variant.
    String.raw`[\u2e80-\u2fdf\uf900-\ufaff\uff01-\uff9d]`,
    // A kana with an iteration mark.
    "[ぁ-ゖァ-ヶ][ゝゞヽヾ]",
    `[${[...KANJI_BY_VARIANT.keys()].join("")}]`,
  ].join("|"),
  "gu"
)

function replaceVariant(variant: string): string {
  const kana = variant.charAt(0)
  if (/[ゝヽ]$/.test(variant)) return kana + kana
  if (/[ゞヾ]$/.test(variant)) return kana + voiceInitialKana(kana)
  const character = String.fromCodePoint(variant.normalize("NFKC").codePointAt(0)!)
  // A few compatibility ideographs decompose to a surrogate pair, which has no offset of its own.
  return character.length > variant.length
    ? variant
    : (KANJI_BY_VARIANT.get(character) ?? character)
}

/** Folds spelling variants: ｶﾞ becomes ガ, ２ becomes 2 and 噓 becomes 嘘. */
export function normalizeText(text: string): string {
  return text.search(VARIANT_PATTERN) < 0 ? text : text.replace(VARIANT_PATTERN, replaceVariant)
}

/** Applies `normalizeText`, and records where each character was. */
export function normalizeLine(line: string): NormalizedLine {
  const offsets: number[] = []
  let nextOffset = 0
  for (const { 0: variant, index } of line.matchAll(VARIANT_PATTERN)) {
    const endOffset = index + replaceVariant(variant).length
    while (nextOffset < endOffset) offsets.push(nextOffset++)
    nextOffset = index + variant.length
  }
  while (nextOffset <= line.length) offsets.push(nextOffset++)
  return { text: normalizeText(line), offsets }
}
