import { router, usePreventRemove } from "expo-router"
import { useState } from "react"

import { confirmDiscardChanges } from "@/ui/confirmation"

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
  const [isLeaving, setIsLeaving] = useState(false)

  const disablePrevention = usePreventRemove(
    hasUnsavedChanges && !isLeaving,
    async ({ repeat }) => {
      if (!(await confirmDiscardChanges())) return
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
