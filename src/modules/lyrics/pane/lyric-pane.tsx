import type { LyricLine } from "@utaori/lyrics"
import { createTimeline, getFocusedRowIndex, getRowPhase } from "@utaori/lyrics/timeline"
import { LinearGradient } from "expo-linear-gradient"
import { type ReactElement, useDeferredValue, useMemo, useState } from "react"
import { type LayoutChangeEvent, StyleSheet, View } from "react-native"
import type { DerivedValue } from "react-native-reanimated"

import { type ColorPair, setAlpha } from "@/ui/colors"

import { FollowingScrollView } from "./following-scroll-view"
import { InterludeDots } from "./interlude-dots"
import { LyricLineView } from "./lyric-line-view"
import type { LineAppearance, LineHandlers, WordSelection } from "./pane-options"
import { usePhaseTimeMs } from "./use-phase-time"

const MAX_FADE_HEIGHT = 64

interface LyricPaneProps extends LineHandlers {
  lines: readonly LyricLine[]
  displayTimeMs: DerivedValue<number>
  appearance: LineAppearance
  /** The dark colors at the top and the bottom of the pane. The text fades into them. */
  backgroundColors: ColorPair
  selectedWord?: WordSelection | null
  isFollowingPaused?: boolean
}

/** Shows synced lyrics. React renders only when a row starts or ends; the rest is UI-thread work. */
export function LyricPane({
  lines,
  displayTimeMs,
  appearance,
  backgroundColors,
  selectedWord,
  isFollowingPaused = false,
  onWordPress,
  onSeek,
}: LyricPaneProps): ReactElement {
  const rows = useMemo(() => createTimeline(lines), [lines])
  const phaseTimeMs = usePhaseTimeMs(rows, displayTimeMs)
  const focusedIndex = getFocusedRowIndex(rows, phaseTimeMs ?? 0)
  const selectedIndex = rows.findIndex(
    (row) => row.kind === "line" && row.lineIndex === selectedWord?.lineIndex
  )
  const [viewportHeight, setViewportHeight] = useState(0)
  const isReady = viewportHeight > 0 && phaseTimeMs !== null
  const hasOpened = useDeferredValue(isReady)
  const [topColor, bottomColor] = backgroundColors
  const fadeHeight = Math.min(MAX_FADE_HEIGHT, viewportHeight / 6)

  function renderRow(rowIndex: number, isAutoScrolling: () => boolean): ReactElement | null {
    const row = rows[rowIndex]
    if (!row || phaseTimeMs === null) return null
    const phase = getRowPhase(row, phaseTimeMs)
    if (row.kind === "interlude")
      return (
        <InterludeDots
          interval={row.interval}
          isActive={phase === "active"}
          displayTimeMs={displayTimeMs}
        />
      )

    return (
      <LyricLineView
        row={row}
        phase={phase}
        // The fill of the next lines is mounted early, so that it starts on the exact frame.
        hasFill={
          phase === "active" ||
          (hasOpened && rowIndex >= focusedIndex - 1 && rowIndex <= focusedIndex + 2)
        }
        displayTimeMs={displayTimeMs}
        appearance={appearance}
        selectedRange={rowIndex === selectedIndex ? selectedWord : null}
        isAutoScrolling={isAutoScrolling}
        onWordPress={onWordPress}
        onSeek={onSeek}
      />
    )
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.height > 0) setViewportHeight(nativeEvent.layout.height)
  }

  return (
    <View testID="lyric-pane" className="flex-1 overflow-hidden" onLayout={handleLayout}>
      <LinearGradient colors={backgroundColors} style={StyleSheet.absoluteFill} />
      {isReady && (
        <FollowingScrollView
          key={`${rows.length}:${focusedIndex < 0 ? "untimed" : "timed"}`}
          rowCount={rows.length}
          focusedIndex={focusedIndex}
          pinnedIndex={selectedIndex}
          viewportHeight={viewportHeight}
          isFollowingPaused={isFollowingPaused}
          renderRow={renderRow}
        />
      )}
      <LinearGradient
        colors={[topColor, setAlpha(topColor, 0)]}
        style={[styles.fade, { top: 0, height: fadeHeight }]}
      />
      <LinearGradient
        colors={[setAlpha(bottomColor, 0), bottomColor]}
        style={[styles.fade, { bottom: 0, height: fadeHeight }]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  fade: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
})
