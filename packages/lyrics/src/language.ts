const KANA_RANGES = "ぁ-ゟァ-ヺー-ヿㇰ-ㇿｦ-ﾟ"
// A kanji outside the Basic Multilingual Plane, such as 𠮟, is counted by its high surrogate.
const KANJI_RANGES = "々〆\\u3400-\\u4dbf\\u4e00-\\u9fff\\uf900-\\ufaff\\ud840-\\ud888"

export const KANA_PATTERN = new RegExp(`[${KANA_RANGES}]`)
export const KANJI_PATTERN = new RegExp(`[${KANJI_RANGES}]`)

const KANA_RUN_PATTERN = new RegExp(`[${KANA_RANGES}]+`, "g")
const OTHER_RUN_PATTERN = new RegExp(`[^${KANA_RANGES}${KANJI_RANGES}]+`, "g")
/** Whitespace, and the second half of each surrogate pair. */
const UNCOUNTED_RUN_PATTERN = /[\s\udc00-\udfff]+/g

const MIN_JAPANESE_SHARE = 0.2
const MIN_CHINESE_KANJI_COUNT = 40
const MAX_CHINESE_KANA_SHARE = 0.1

export function hasJapaneseScript(text: string): boolean {
  return KANA_PATTERN.test(text) || KANJI_PATTERN.test(text)
}

/** On Hermes, this is faster than `replace`, which builds a match object for each match. */
function removeMatches(text: string, pattern: RegExp): string {
  return text.split(pattern).join("")
}

/**
 * Returns "ja" when at least 20% of the characters, whitespace aside, are kana or kanji. Text with
 * 40 or more kanji, in which kana are under 10% of the kana and kanji, is "zh". Other text is "und".
 */
export function detectLanguage(lines: readonly { text: string }[]): string {
  const text = lines.map((line) => line.text).join("")
  const japaneseText = removeMatches(text, OTHER_RUN_PATTERN)
  if (japaneseText === "") return "und"
  // Whitespace is removed only when it can change the outcome.
  const hasJapaneseShare =
    japaneseText.length / text.length >= MIN_JAPANESE_SHARE ||
    japaneseText.length / removeMatches(text, UNCOUNTED_RUN_PATTERN).length >= MIN_JAPANESE_SHARE
  if (!hasJapaneseShare) return "und"

  const kanjiCount = removeMatches(japaneseText, KANA_RUN_PATTERN).length
  const kanaShare = (japaneseText.length - kanjiCount) / japaneseText.length
  return kanjiCount >= MIN_CHINESE_KANJI_COUNT && kanaShare < MAX_CHINESE_KANA_SHARE ? "zh" : "ja"
}
