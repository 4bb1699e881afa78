import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon"
import Timer02Icon from "@hugeicons/core-free-icons/Timer02Icon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"

import { ActionButton } from "@/ui/action-button"
import { requestConfirmation } from "@/ui/confirmation"
import { EmptyState } from "@/ui/empty-state"

import type { Draft } from "../draft/repository"
import { EditorHeader } from "./editor-frame"

interface DraftPromptProps {
  /** Null if the stored draft is unreadable. */
  draft: Draft | null
  onContinue: (draft: Draft) => void
  onDiscard: () => void
}

export function DraftPrompt({ draft, onContinue, onDiscard }: DraftPromptProps): ReactElement {
  const { t } = useTranslation()

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("editor.draft.discardTitle"),
      message: t("common.discardChanges.message"),
      confirmLabel: t("common.discardChanges.discard"),
      isDestructive: true,
    })
    if (isConfirmed) onDiscard()
  }

  return (
    <>
      <EditorHeader title={t("common.editTiming")} />
      <ScrollView contentContainerClassName="grow pb-safe-offset-8" alwaysBounceVertical={false}>
        <EmptyState
          icon={draft ? Timer02Icon : Alert02Icon}
          title={t(draft ? "editor.draft.title" : "editor.draft.unreadableTitle")}
          message={t(draft ? "editor.draft.message" : "editor.draft.unreadableMessage")}
        >
          {draft && (
            <ActionButton label={t("editor.draft.continue")} onPress={() => onContinue(draft)} />
          )}
          <ActionButton
            variant={draft ? "ghost" : "danger"}
            label={t("editor.draft.discard")}
            onPress={() => void confirmDiscard()}
          />
        </EmptyState>
      </ScrollView>
    </>
  )
}
