import { useLocales } from "expo-localization"
import { useLayoutEffect } from "react"
import { Uniwind } from "uniwind"

import { i18n } from "@/i18n/i18n"
import { useSetting } from "@/modules/settings-store/use-setting"

/** Applies the language and theme settings. */
export function useAppearanceSettings(): void {
  const [uiLanguage] = useSetting("uiLanguage")
  const [theme] = useSetting("theme")
  const systemLanguage = useLocales()
    .map((locale) => locale.languageCode)
    .find((code) => code === "en" || code === "ja")
  const language = uiLanguage === "system" ? (systemLanguage ?? "en") : uiLanguage

  useLayoutEffect(() => void i18n.changeLanguage(language), [language])
  useLayoutEffect(() => Uniwind.setTheme(theme), [theme])
}
