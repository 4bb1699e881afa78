import { useTranslation } from "react-i18next"

/** Returns the key of the UI language in the grammar labels of @utaori/japanese. */
export function useLabelLanguage(): "en" | "ja" {
  const { i18n } = useTranslation()
  return i18n.language === "ja" ? "ja" : "en"
}
