import { router } from "expo-router"

import { dismissSheetAndRun } from "@/ui/sheet-store"

import { useDictionaryStore } from "./store"
import type { SourceLanguage } from "./translation-url"

/**
 * Closes the sheet and opens Translate on web. `text` is not a route parameter, so that a deep link
 * cannot make the app send a request.
 */
export function openTranslation(text: string, language: SourceLanguage): Promise<void> {
  return dismissSheetAndRun(() => {
    useDictionaryStore.setState({ translationSource: { text, language } })
    router.push("/translate")
  })
}
