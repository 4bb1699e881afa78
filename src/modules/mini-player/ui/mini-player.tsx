import NextIcon from "@hugeicons/core-free-icons/NextIcon"
import { createTimeline, getFocusedRowIndex, getRowPhase } from "@utaori/lyrics/timeline"
import { router, useIsFocused } from "expo-router"
import { type ReactElement, useMemo } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import type { DerivedValue } from "react-native-reanimated"

import { usePhaseTimeMs } from "@/modules/lyrics/pane/use-phase-time"
import { useActiveLyric } from "@/modules/lyrics/queries"
import { usePlayer } from "@/modules/playback/player-context"
import { PlayButton } from "@/modules/playback/ui/play-button"
import { ProgressFill } from "@/modules/playback/ui/progress-fill"
import {
  useDisplayTimeMs,
  useEffectiveOffsetMs,
  usePlaybackPositionMs,
} from "@/modules/playback/use-playback-time"
import type { Track } from "@/modules/tracks/schema"
import { TrackArtwork } from "@/modules/tracks/ui/track-artwork"
import { IconButton } from "@/ui/icon-button"
import { MediaSummary } from "@/ui/media-summary"

/** Returns the line that the lyric pane would center, except in an interlude or after the end. */
function useCurrentLineText(track: Track, positionMs: DerivedValue<number>): string | undefined {
  const lines = useActiveLyric(track).data?.lines
  const rows = useMemo(() => createTimeline(lines ?? []), [lines])
  const timeMs =
    usePhaseTimeMs(rows, useDisplayTimeMs(positionMs, useEffectiveOffsetMs(track))) ?? -1
  const row = rows[getFocusedRowIndex(rows, timeMs)]
  return timeMs >= 0 && row?.kind === "line" && getRowPhase(row, timeMs) !== "past"
    ? row.line.text
    : undefined
}

export function MiniPlayer({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation()
  const player = usePlayer()
  const positionMs = usePlaybackPositionMs(useIsFocused())
  const lineText = useCurrentLineText(track, positionMs)

  return (
    <View testID="mini-player" className="h-17 bg-surface-secondary">
      <View className="h-0.75 overflow-hidden bg-foreground/8">
        <ProgressFill positionMs={positionMs} durationMs={track.durationMs} className="bg-accent" />
      </View>
      <View className="flex-1 flex-row items-center pr-2">
        <Pressable
          role="button"
          aria-label={t("playback.openPlayer", { title: track.title })}
          className="flex-1 flex-row self-stretch pr-2 pl-4 active:opacity-60"
          onPress={() => router.navigate("/now-playing")}
        >
          <MediaSummary
            artwork={<TrackArtwork track={track} size={44} />}
            title={track.title}
            subtitle={lineText || track.artist || t("common.unknownArtist")}
            titleClassName="text-[15px] leading-5"
            subtitleClassName="text-[13px] leading-4.5"
          />
        </Pressable>
        <PlayButton variant="plain" />
        <IconButton
          isFilled
          icon={NextIcon}
          label={t("playback.next")}
          onPress={() => player.skip(1)}
        />
      </View>
    </View>
  )
}
