import { useKeepAwake } from "expo-keep-awake"
import { LinearGradient } from "expo-linear-gradient"
import { useIsFocused } from "expo-router"
import type { ReactElement } from "react"
import { View } from "react-native"
import type { DerivedValue } from "react-native-reanimated"

import { stopLineLoop } from "@/modules/dictionary/line-loop"
import { useDictionary } from "@/modules/dictionary/queries"
import { useDictionaryStore, useSelectedWord } from "@/modules/dictionary/store"
import { DictionarySheet } from "@/modules/dictionary/ui/dictionary-sheet"
import { PaneOverlay } from "@/modules/dictionary/ui/pane-overlay"
import { useLineAppearance } from "@/modules/dictionary/use-line-appearance"
import { LyricPane } from "@/modules/lyrics/pane/lyric-pane"
import type { WordSelection } from "@/modules/lyrics/pane/pane-options"
import type { Lyric } from "@/modules/lyrics/schema"
import { usePlayer } from "@/modules/playback/player-context"
import { useIsPlaying } from "@/modules/playback/store"
import { useDisplayTimeMs, useEffectiveOffsetMs } from "@/modules/playback/use-playback-time"
import { useSetting } from "@/modules/settings-store/use-setting"
import type { Track } from "@/modules/tracks/schema"
import type { ColorPair } from "@/ui/colors"
import { showSheet, useIsSheetOpen } from "@/ui/sheet-store"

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
  const selectedWord = useSelectedWord(track.id)
  const loopStartMs = useDictionaryStore((state) => state.lineLoop?.startMs)
  const [hasSeenHint, setHasSeenHint] = useSetting("hasSeenDictionaryHint")
  const canLookUp = !!appearance?.showRomaji
  // Android copies an asset out of the APK on first use, so the dictionary opens before a tap.
  useDictionary(canLookUp)

  if (!appearance) return <LinearGradient colors={backgroundColors} style={{ flex: 1 }} />

  function openDictionarySheet(selection: WordSelection): void {
    if (!hasSeenHint) setHasSeenHint(true)
    void showSheet(<DictionarySheet initialLyric={lyric} selection={selection} />)
  }

  function playFromLine(lineStartMs: number): void {
    if (loopStartMs !== lineStartMs) stopLineLoop()
    player.seekTo(lineStartMs - offsetMs)
    player.play()
  }

  return (
    <>
      {isPlaying && isFocused && <KeepAwake />}
      <View className="flex-1">
        <LyricPane
          lines={lyric.lines}
          displayTimeMs={displayTimeMs}
          appearance={appearance}
          backgroundColors={backgroundColors}
          selectedWord={selectedWord}
          isFollowingPaused={isSheetOpen || !isFocused}
          onWordPress={canLookUp ? openDictionarySheet : undefined}
          onSeek={playFromLine}
        />
        <PaneOverlay lyric={lyric} appearance={appearance} backgroundColor={backgroundColors[1]} />
      </View>
      {lyric.timing === "none" && (
        <UntimedPrompt trackId={track.id} backgroundColor={backgroundColors[1]} />
      )}
    </>
  )
}
