export type Script = "kanji" | "hiragana" | "katakana" | "other"

const SUPPLEMENTARY_KANJI_START = 0x20000
const SUPPLEMENTARY_KANJI_END = 0x3ffff

/** Classifies the character that contains UTF-16 unit `index`. Outside `text` it is "other". */
export function getScript(text: string, index: number): Script {
  const code = text.charCodeAt(index)
  if (code >= 0x3041 && code <= 0x3096) return "hiragana"
  if (code >= 0x3400 && code <= 0x9fff) return "kanji"
  // ァ to ヺ, and ー.
  if ((code >= 0x30a1 && code <= 0x30fa) || code === 0x30fc) return "katakana"
  // 々, 〆 and 〇, and the compatibility ideographs.
  if ((code >= 0x3005 && code <= 0x3007) || (code >= 0xf900 && code <= 0xfaff)) return "kanji"
  const isLowSurrogate = code >= 0xdc00 && code <= 0xdfff
  const codePoint = text.codePointAt(isLowSurrogate ? index - 1 : index) ?? 0
  return codePoint >= SUPPLEMENTARY_KANJI_START && codePoint <= SUPPLEMENTARY_KANJI_END
    ? "kanji"
    : "other"
}

export function containsKanji(text: string): boolean {
  for (let index = 0; index < text.length; index++) {
    if (getScript(text, index) === "kanji") return true
  }
  return false
}

/** Returns the match of the sticky `pattern` at `index`, or an empty string. */
export function matchAtIndex(pattern: RegExp, text: string, index: number): string {
  pattern.lastIndex = index
  return pattern.exec(text)?.[0] ?? ""
}
