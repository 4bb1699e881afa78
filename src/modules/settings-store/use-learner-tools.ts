import { useTranslation } from "react-i18next"

import { useSettingsStore } from "./store"

/** Romaji and the dictionary are hidden in the Japanese UI unless Advanced Settings is on. */
export function useAreLearnerToolsAllowed(): boolean {
  const { i18n } = useTranslation()
  const advancedEnabled = useSettingsStore((settings) => settings.advancedEnabled)
  return advancedEnabled || i18n.language !== "ja"
}
