export type SourceLanguage = "en" | "ja"

const TRADITIONAL_CHINESE_PATTERN = /^zh-(Hant|TW|HK|MO)/

/** Google Translate takes a primary language subtag, except for the two scripts of Chinese. */
function getServiceLanguage(languageTag: string): string {
  if (TRADITIONAL_CHINESE_PATTERN.test(languageTag)) return "zh-TW"
  const primarySubtag = languageTag.replace(/-.*/, "")
  return primarySubtag === "zh" ? "zh-CN" : primarySubtag
}

/** Translates into the first of `preferredLanguageTags` that `text` is not already in. */
export function createTranslationUrl(
  text: string,
  sourceLanguage: SourceLanguage,
  preferredLanguageTags: readonly string[]
): string {
  const targetLanguage =
    preferredLanguageTags.map(getServiceLanguage).find((language) => language !== sourceLanguage) ??
    (sourceLanguage === "en" ? "ja" : "en")
  const query = new URLSearchParams({ sl: sourceLanguage, tl: targetLanguage, text })
  return `https://translate.google.com/?${query}`
}
