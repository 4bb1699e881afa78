import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { isJapanese } from "@/modules/dictionary/line-tokens"
import { useAnalyzer } from "@/modules/dictionary/queries"
import { OptionSheet } from "@/ui/option-sheet"

import { setLanguage } from "../../actions/editing"
import { createTokenizer, type SessionProps } from "../../session"

const LANGUAGES = ["ja", "en", "zh", "ko", "und"] as const

export function LanguageSheet({ session }: SessionProps): ReactElement {
  const { t } = useTranslation()
  const { data: analyzer } = useAnalyzer("ja")
  const [primarySubtag] = session.store.getState().context.language.toLowerCase().split("-")
  const selectedLanguage = LANGUAGES.find((language) => language === primarySubtag) ?? "und"

  function changeLanguage(language: string): void {
    if (language === selectedLanguage) return
    setLanguage(session, language, createTokenizer(isJapanese(language) ? analyzer : null))
  }

  return (
    <OptionSheet
      title={t("editor.language.title")}
      options={LANGUAGES.map((value) => ({ value, label: t(`editor.language.${value}`) }))}
      value={selectedLanguage}
      onChange={changeLanguage}
    />
  )
}
