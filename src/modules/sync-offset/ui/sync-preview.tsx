import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ScopedTheme } from "uniwind"

import { LyricPane } from "@/modules/lyrics/pane/lyric-pane"
import { LYRIC_FONT_SIZES } from "@/modules/lyrics/pane/pane-options"
import { useActiveLyric } from "@/modules/lyrics/queries"
import { usePlayer } from "@/modules/playback/player-context"
import { PlayButton } from "@/modules/playback/ui/play-button"
import { useDisplayTimeMs, usePlaybackPositionMs } from "@/modules/playback/use-playback-time"
import { SAMPLE_TRACK_ID, type Track } from "@/modules/tracks/schema"
import { TrackArtwork } from "@/modules/tracks/ui/track-artwork"
import { ActionButton } from "@/ui/action-button"
import { MediaSummary } from "@/ui/media-summary"
import { Text } from "@/ui/text"

const CARD_COLORS = ["#18181b", "#18181b"] as const
const APPEARANCE = { fontSize: LYRIC_FONT_SIZES.small }

/** Plays the track's lyrics with `offsetMs`, whichever offset is in effect elsewhere. */
export function SyncPreview({ track, offsetMs }: { track: Track; offsetMs: number }): ReactElement {
  const { t } = useTranslation()
  const player = usePlayer()
  const { data: lyric } = useActiveLyric(track)
  const displayTimeMs = useDisplayTimeMs(usePlaybackPositionMs(true), offsetMs)

  return (
    <ScopedTheme theme="dark">
      <View className="min-h-52 flex-1 overflow-hidden rounded-3xl bg-surface">
        <View className="flex-row items-center gap-2 px-6 pt-5">
          <MediaSummary
            artwork={<TrackArtwork track={track} size={44} />}
            title={track.title}
            subtitle={track.artist || t("common.unknownArtist")}
          />
          <PlayButton variant="smallDisc" />
        </View>
        {track.lyricTiming === "none" ? (
          <View className="flex-1 items-center justify-center gap-3 p-4">
            <Text className="text-center text-sm text-muted">{t("syncOffset.noTimedLyrics")}</Text>
            <ActionButton
              variant="tertiary"
              label={t("syncOffset.useSample")}
              onPress={() => player.setQueue([SAMPLE_TRACK_ID], SAMPLE_TRACK_ID)}
            />
          </View>
        ) : (
          <View className="flex-1">
            <View className="absolute inset-0">
              <LyricPane
                lines={lyric?.lines ?? []}
                displayTimeMs={displayTimeMs}
                appearance={APPEARANCE}
                backgroundColors={CARD_COLORS}
                onSeek={(lineStartMs) => player.seekTo(lineStartMs - offsetMs)}
              />
            </View>
          </View>
        )}
      </View>
    </ScopedTheme>
  )
}
