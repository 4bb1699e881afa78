import { router, usePreventRemove } from "expo-router"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"

import { requestConfirmation } from "@/ui/confirmation"

import type { DraftWriter } from "./draft/draft-writer"

export function closeEditor(): void {
  if (router.canGoBack()) router.back()
  else router.replace("/now-playing")
}

/**
 * Asks before any navigation discards unsaved changes, including Android's back button and iOS's
 * swipe. Returns a function that closes the editor without asking.
 */
export function useLeaveGuard(hasUnsavedChanges: boolean, draftWriter: DraftWriter): () => void {
  const { t } = useTranslation()
  const [isLeaving, setIsLeaving] = useState(false)

  const disablePrevention = usePreventRemove(
    hasUnsavedChanges && !isLeaving,
    async ({ repeat }) => {
      Keyboard.dismiss()
      const isConfirmed = await requestConfirmation({
        title: t("editor.leave.title"),
        message: t("editor.leave.message"),
        confirmLabel: t("editor.leave.discard"),
        cancelLabel: t("editor.leave.keepEditing"),
        isDestructive: true,
      })
      if (!isConfirmed) return
      await draftWriter.discardDraft()
      setIsLeaving(true)
      repeat()
    }
  )

  return () => {
    setIsLeaving(true)
    disablePrevention()
    closeEditor()
  }
}
