import MoreHorizontalIcon from "@hugeicons/core-free-icons/MoreHorizontalIcon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useStore } from "zustand"

import { IconButton } from "@/ui/icon-button"
import { Pill } from "@/ui/pill"
import { SegmentedControl } from "@/ui/segmented-control"
import { showSheet } from "@/ui/sheet-store"

import { finishTextEdit } from "../actions/editing"
import { setMode } from "../actions/selection"
import type { SessionProps } from "../session"
import { EditorHeader } from "./editor-frame"
import { EditorMenuSheet } from "./sheets/editor-menu-sheet"

interface TimingHeaderProps extends SessionProps {
  canSave: boolean
  onSave: () => void
}

export function TimingHeader({ session, canSave, onSave }: TimingHeaderProps): ReactElement {
  const { t } = useTranslation()
  const mode = useStore(session.store, (state) => state.context.mode)

  function openMenu(): void {
    finishTextEdit(session)
    void showSheet(<EditorMenuSheet session={session} />)
  }

  return (
    <EditorHeader>
      <View className="flex-1">
        <View className="max-w-44">
          <SegmentedControl
            options={[
              { value: "line", label: t("editor.modes.line") },
              { value: "word", label: t("editor.modes.word") },
            ]}
            value={mode}
            onChange={(newMode) => setMode(session, newMode)}
          />
        </View>
      </View>
      <IconButton icon={MoreHorizontalIcon} label={t("editor.menu.open")} onPress={openMenu} />
      <Pill label={t("common.save")} isSelected={canSave} disabled={!canSave} onPress={onSave} />
    </EditorHeader>
  )
}
