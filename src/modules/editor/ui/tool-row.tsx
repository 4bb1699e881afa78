import Redo02Icon from "@hugeicons/core-free-icons/Redo02Icon"
import ReplayIcon from "@hugeicons/core-free-icons/ReplayIcon"
import Undo02Icon from "@hugeicons/core-free-icons/Undo02Icon"
import { getTagTimeMs, getUnitText } from "@utaori/lyrics/edit"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { useStore } from "zustand"

import { IconButton } from "@/ui/icon-button"
import { showSheet } from "@/ui/sheet-store"
import { Text } from "@/ui/text"

import { redoLastEdit, undoLastEdit } from "../actions/history"
import { formatTagTime } from "../format-tag-time"
import { replaySelectedLine } from "../playhead"
import type { EditorState, SessionProps } from "../session"
import { useHasAudio } from "../use-editor-playback"
import { NudgeButton } from "./nudge-button"
import { SelectionSheet } from "./sheets/selection-sheet"

const NUDGE_STEP_MS = 10

function getSelectedTimeMs({ lines, context }: EditorState): number | null {
  return context.selection && getTagTimeMs(lines, context.selection, context.mode)
}

function SelectionButton({ session }: SessionProps): ReactElement {
  const { t } = useTranslation()
  const selection = useStore(session.store, (state) => state.context.selection)
  const timeMs = useStore(session.store, getSelectedTimeMs)
  const text = useStore(session.store, ({ lines, context }) =>
    context.selection ? getUnitText(lines, context.selection, context.mode) : ""
  )
  if (!selection) return <View className="flex-1" />

  return (
    <Pressable
      role="button"
      aria-label={t("editor.unit.options", { text })}
      className="min-h-11 flex-1 justify-center active:opacity-60"
      onPress={() => showSheet(<SelectionSheet session={session} tag={selection} />)}
    >
      <Text numberOfLines={1} className="text-center text-[11px] leading-4 text-muted">
        {selection.edge === "end" ? t("editor.unit.endOf", { text }) : text}
      </Text>
      <Text
        numberOfLines={1}
        adjustsFontSizeToFit
        className="text-center text-sm leading-4.5 font-semibold tabular-nums"
      >
        {timeMs === null ? "–" : formatTagTime(timeMs)}
      </Text>
    </Pressable>
  )
}

export function ToolRow({ session }: SessionProps): ReactElement {
  const { t } = useTranslation()
  const canUndo = useStore(session.store, (state) => state.undoStack !== null)
  const canRedo = useStore(session.store, (state) => state.redoStack !== null)
  const canNudge = useStore(session.store, (state) => getSelectedTimeMs(state) !== null)
  const hasAudio = useHasAudio(session.track.id)

  return (
    <View className="flex-row items-center">
      <IconButton
        icon={Undo02Icon}
        size={22}
        label={t("editor.undo")}
        disabled={!canUndo}
        onPress={() => undoLastEdit(session)}
      />
      <IconButton
        icon={Redo02Icon}
        size={22}
        label={t("editor.redo")}
        disabled={!canRedo}
        onPress={() => redoLastEdit(session)}
      />
      <View className="mx-1 flex-1 flex-row items-center rounded-full bg-foreground/8">
        <NudgeButton session={session} deltaMs={-NUDGE_STEP_MS} isDisabled={!canNudge} />
        <SelectionButton session={session} />
        <NudgeButton session={session} deltaMs={NUDGE_STEP_MS} isDisabled={!canNudge} />
      </View>
      <IconButton
        icon={ReplayIcon}
        size={22}
        label={t("editor.replay")}
        disabled={!hasAudio}
        onPress={() => replaySelectedLine(session)}
      />
    </View>
  )
}
