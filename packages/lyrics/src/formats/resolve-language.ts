import { detectLanguage, KANA_PATTERN } from "../language"
import type { LyricLine } from "../model"

const PRIMARY_SUBTAG_PATTERN = /^[a-z]{2,3}(?=[-_]|$)/
const LANGUAGE_BY_ALIAS = new Map([
  ["jp", "ja"],
  ["jpn", "ja"],
  ["chi", "zh"],
  ["cmn", "zh"],
  ["yue", "zh"],
  ["zho", "zh"],
])

/**
 * Returns a primary language subtag. Editors often declare their interface language or that of the
 * translation, so `declaredLanguage` decides only what the text leaves open.
 */
export function resolveLanguage(lines: readonly LyricLine[], declaredLanguage = ""): string {
  const detectedLanguage = detectLanguage(lines)
  const subtag = PRIMARY_SUBTAG_PATTERN.exec(declaredLanguage.trim().toLowerCase())?.[0]
  if (subtag === undefined) return detectedLanguage

  const language = LANGUAGE_BY_ALIAS.get(subtag) ?? subtag
  const hasKana = lines.some((line) => KANA_PATTERN.test(line.text))
  if (detectedLanguage === "und") return language === "ja" && !hasKana ? "und" : language
  // A Chinese text of under 40 characters is detected as Japanese.
  return language === "zh" && !hasKana ? "zh" : detectedLanguage
}
