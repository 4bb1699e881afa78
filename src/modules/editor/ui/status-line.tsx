import FlashIcon from "@hugeicons/core-free-icons/FlashIcon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { cn } from "tailwind-variants"
import { useStore } from "zustand"

import { useIsPlaying } from "@/modules/playback/store"
import { useAnnouncement } from "@/ui/accessibility"
import { Pill } from "@/ui/pill"
import { Text } from "@/ui/text"

import { findReusableLine } from "../actions/tapping"
import { formatTagTime } from "../format-tag-time"
import type { EditorState, SessionProps } from "../session"

type Hint = "preview" | "finished" | "reusing" | "reusable" | "paused" | "line" | "word"

function getHint(state: EditorState, isPlaying: boolean): Hint {
  if (state.isPreviewing) return "preview"
  if (!state.context.cursor) return "finished"
  if (findReusableLine(state)) return state.isReuseEnabled ? "reusing" : "reusable"
  return isPlaying ? state.context.mode : "paused"
}

/** Says what to do next, or what the last tap caused. A toast would cover the controls. */
export function StatusLine({ session }: SessionProps): ReactElement {
  const { t } = useTranslation()
  const { store } = session
  const isPlaying = useIsPlaying()
  const hint = useStore(store, (state) => getHint(state, isPlaying))
  const notice = useStore(store, (state) => state.notice)
  const isReuseEnabled = useStore(store, (state) => state.isReuseEnabled)
  const canReuse = useStore(store, (state) => state.context.mode === "word" && !state.isPreviewing)
  const message =
    notice?.kind === "refused"
      ? t("editor.notices.refused", { time: formatTagTime(notice.previousTimeMs) })
      : t(notice ? "editor.notices.overtaken" : `editor.hints.${hint}`)
  useAnnouncement(notice ? message : undefined)

  return (
    <View className="h-12 flex-row items-center gap-2 px-4 pt-1">
      <Text
        role={notice ? "alert" : undefined}
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        className={cn("flex-1 text-xs", notice ? "font-semibold text-warning" : "text-muted")}
      >
        {message}
      </Text>
      {canReuse && (
        <Pill
          role="switch"
          icon={FlashIcon}
          label={t("editor.reuseShort")}
          aria-label={t("editor.reuse")}
          isSelected={isReuseEnabled}
          onPress={() => store.setState({ isReuseEnabled: !isReuseEnabled })}
        />
      )}
    </View>
  )
}
