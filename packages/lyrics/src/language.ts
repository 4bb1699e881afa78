const KANA_RANGES = "ぁ-ゟァ-ヺー-ヿㇰ-ㇿｦ-ﾟ"
// A kanji outside the Basic Multilingual Plane, such as 𠮟, is counted by its high surrogate.
const KANJI_RANGES = "々〆\\u3400-\\u4dbf\\u4e00-\\u9fff\\uf900-\\ufaff\\ud840-\\ud888"

export const KANA_PATTERN = new RegExp(`[${KANA_RANGES}]`)
export const KANJI_PATTERN = new RegExp(`[${KANJI_RANGES}]`)

const KANA_RUN_PATTERN = new RegExp(`[${KANA_RANGES}]+`, "g")
const KANJI_RUN_PATTERN = new RegExp(`[${KANJI_RANGES}]+`, "g")
const WHITESPACE_OR_LOW_SURROGATE_PATTERN = /[\s\udc00-\udfff]+/g

const MIN_JAPANESE_SHARE = 0.2
const MIN_CHINESE_KANJI_COUNT = 40
const MAX_CHINESE_KANA_SHARE = 0.1

export function hasJapaneseScript(text: string): boolean {
  return KANA_PATTERN.test(text) || KANJI_PATTERN.test(text)
}

/**
 * Returns "ja" when at least 20% of the characters, whitespace aside, are kana or kanji. Text with
 * 40 or more kanji, in which kana are under 10% of the kana and kanji, is "zh". Other text is "und".
 */
export function detectLanguage(lines: readonly { text: string }[]): string {
  const characters = lines
    .map((line) => line.text)
    .join("")
    .replace(WHITESPACE_OR_LOW_SURROGATE_PATTERN, "")
  const withoutKana = characters.replace(KANA_RUN_PATTERN, "")
  const kanaCount = characters.length - withoutKana.length
  const kanjiCount = withoutKana.length - withoutKana.replace(KANJI_RUN_PATTERN, "").length
  const japaneseCount = kanaCount + kanjiCount

  if (japaneseCount === 0 || japaneseCount / characters.length < MIN_JAPANESE_SHARE) return "und"
  const isChinese =
    kanjiCount >= MIN_CHINESE_KANJI_COUNT && kanaCount / japaneseCount < MAX_CHINESE_KANA_SHARE
  return isChinese ? "zh" : "ja"
}
