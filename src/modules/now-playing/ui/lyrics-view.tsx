import { useKeepAwake } from "expo-keep-awake"
import { LinearGradient } from "expo-linear-gradient"
import { useIsFocused } from "expo-router"
import type { ReactElement } from "react"
import type { DerivedValue } from "react-native-reanimated"

import { useLineAppearance } from "@/modules/dictionary/use-line-appearance"
import { LyricPane } from "@/modules/lyrics/pane/lyric-pane"
import type { Lyric } from "@/modules/lyrics/schema"
import { usePlayer } from "@/modules/playback/player-context"
import { useIsPlaying } from "@/modules/playback/store"
import { useDisplayTimeMs, useEffectiveOffsetMs } from "@/modules/playback/use-playback-time"
import type { Track } from "@/modules/tracks/schema"
import type { ColorPair } from "@/ui/colors"
import { useIsSheetOpen } from "@/ui/sheet-store"

import { UntimedPrompt } from "./untimed-prompt"

interface LyricsViewProps {
  track: Track
  lyric: Lyric
  positionMs: DerivedValue<number>
  backgroundColors: ColorPair
}

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return null
}

export function LyricsView({
  track,
  lyric,
  positionMs,
  backgroundColors,
}: LyricsViewProps): ReactElement {
  const player = usePlayer()
  const isPlaying = useIsPlaying()
  const isFocused = useIsFocused()
  const isSheetOpen = useIsSheetOpen()
  const offsetMs = useEffectiveOffsetMs(track)
  const displayTimeMs = useDisplayTimeMs(positionMs, offsetMs)
  const appearance = useLineAppearance(lyric.language)
  if (!appearance) return <LinearGradient colors={backgroundColors} style={{ flex: 1 }} />

  return (
    <>
      {isPlaying && isFocused && <KeepAwake />}
      <LyricPane
        lines={lyric.lines}
        displayTimeMs={displayTimeMs}
        appearance={appearance}
        backgroundColors={backgroundColors}
        isFollowingPaused={isSheetOpen || !isFocused}
        onSeek={(lineStartMs) => player.seekTo(lineStartMs - offsetMs)}
      />
      {lyric.timing === "none" && (
        <UntimedPrompt trackId={track.id} backgroundColor={backgroundColors[1]} />
      )}
    </>
  )
}
