export interface NormalizedLine {
  text: string
  /** For each index of `text`, and for its length, the offset in the original line. */
  offsets: number[]
}

// A character with a separate voicing mark or a variation selector, or a compatibility character:
// a radical that PDF text uses for a kanji (⼈), a compatibility ideograph, or a width variant.
const VARIANT_PATTERN =
  /\S(?:\u3099|\u309a|ﾞ|ﾟ|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}])+|[\u2e80-\u2fdf\uf900-\ufaff\uff01-\uff9d]/gu

/** Folds spelling variants (ｶﾞ becomes ガ, ２ becomes 2) and records where each character was. */
export function normalizeLine(line: string): NormalizedLine {
  const offsets: number[] = []
  let nextOffset = 0
  const text = line.replace(VARIANT_PATTERN, (variant, offset: number) => {
    const character = String.fromCodePoint(variant.normalize("NFKC").codePointAt(0)!)
    // A few compatibility ideographs decompose to a surrogate pair, which has no offset of its own.
    if (character.length > variant.length) return variant
    while (nextOffset < offset + character.length) offsets.push(nextOffset++)
    nextOffset = offset + variant.length
    return character
  })
  while (nextOffset <= line.length) offsets.push(nextOffset++)
  return { text, offsets }
}
