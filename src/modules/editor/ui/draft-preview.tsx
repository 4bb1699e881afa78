import type { ReactElement } from "react"
import { View } from "react-native"
import { useStore } from "zustand"

import { useLineAppearance } from "@/modules/dictionary/use-line-appearance"
import { LyricPane } from "@/modules/lyrics/pane/lyric-pane"
import { useBackdropColors } from "@/modules/tracks/use-backdrop-colors"

import { seekPlayhead } from "../playhead"
import type { PlayheadProps } from "./waveform/waveform-strip"

export function DraftPreview({ session, playheadMs }: PlayheadProps): ReactElement {
  const lines = useStore(session.store, (state) => state.lines)
  const appearance = useLineAppearance(useStore(session.store, (state) => state.context.language))
  const backgroundColors = useBackdropColors(session.track)
  return (
    <View className="mx-2 mb-2 flex-1 overflow-hidden rounded-3xl">
      {appearance && (
        <LyricPane
          lines={lines}
          displayTimeMs={playheadMs}
          appearance={appearance}
          backgroundColors={backgroundColors}
          onSeek={(lineStartMs) => seekPlayhead(session, lineStartMs)}
        />
      )}
    </View>
  )
}
