import { LinearGradient } from "expo-linear-gradient"
import { useIsFocused } from "expo-router"
import { type ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"

import { EqualizerButton } from "@/modules/equalizer/ui/equalizer-sheet"
import { useActiveLyric } from "@/modules/lyrics/queries"
import { SeekBar } from "@/modules/playback/ui/seek-bar"
import { SpeedButton } from "@/modules/playback/ui/speed-sheet"
import { TransportControls } from "@/modules/playback/ui/transport-controls"
import { usePlaybackPositionMs } from "@/modules/playback/use-playback-time"
import type { Track } from "@/modules/tracks/schema"
import { useBackdropColors } from "@/modules/tracks/use-backdrop-colors"
import { setAlpha } from "@/ui/colors"

import { ArtworkView } from "./artwork-view"
import { LyricToggles } from "./lyric-toggles"
import { LyricsView } from "./lyrics-view"
import { NoLyricsActions } from "./no-lyrics-actions"
import { PlayerHeader } from "./player-header"

export function PlayerView({ track }: { track: Track }): ReactElement {
  const positionMs = usePlaybackPositionMs(useIsFocused())
  const backdropColors = useBackdropColors(track)
  const [topColor, bottomColor] = backdropColors
  const { data: lyric, isPending, isError } = useActiveLyric(track)
  const [prefersArtwork, setPrefersArtwork] = useState(false)
  const shownLyric = prefersArtwork ? null : lyric

  return (
    <>
      <View style={{ backgroundColor: topColor }} className="pt-safe">
        <PlayerHeader
          track={track}
          isArtworkShown={!shownLyric}
          onToggleArtwork={lyric ? () => setPrefersArtwork(!prefersArtwork) : undefined}
        />
      </View>

      {shownLyric ? (
        <LyricsView
          key={track.id}
          track={track}
          lyric={shownLyric}
          positionMs={positionMs}
          backgroundColors={backdropColors}
        />
      ) : (
        <View className="flex-1">
          <LinearGradient colors={backdropColors} style={StyleSheet.absoluteFill} />
          {!isPending && <ArtworkView track={track} />}
          {!isPending && !lyric && <NoLyricsActions track={track} isUnreadable={isError} />}
        </View>
      )}

      <View className="px-6 pb-3">
        <LinearGradient
          colors={[
            bottomColor,
            setAlpha(bottomColor, 0.85),
            setAlpha(bottomColor, 0.5),
            setAlpha(bottomColor, 0.18),
            setAlpha(bottomColor, 0),
          ]}
          style={StyleSheet.absoluteFill}
        />
        <View className="flex-row gap-1.5">
          <View className="flex-1 flex-row gap-1.5">
            {shownLyric && <LyricToggles lyric={shownLyric} />}
          </View>
          <SpeedButton />
          <EqualizerButton />
        </View>
        <SeekBar positionMs={positionMs} durationMs={track.durationMs} />
        <TransportControls />
      </View>
    </>
  )
}
