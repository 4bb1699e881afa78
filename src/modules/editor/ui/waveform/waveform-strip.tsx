import { range } from "es-toolkit/math"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { GestureDetector, usePanGesture } from "react-native-gesture-handler"
import Animated, {
  clamp,
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

import { formatDuration } from "@/lib/format"
import { useReactiveNumber } from "@/lib/use-reactive-number"
import { getAdjustableProps } from "@/ui/accessibility"
import { Text } from "@/ui/text"

import { readPlayheadMs, seekPlayhead } from "../../playhead"
import { useWaveformPeaks } from "../../queries"
import type { SessionProps } from "../../session"
import { POINTS_PER_MS, TILE_DURATION_MS, TILE_WIDTH } from "../../waveform"
import { TagMarkers } from "./tag-markers"
import { WaveformTile } from "./waveform-tile"

const ACCESSIBILITY_STEP_MS = 1000

export interface PlayheadProps extends SessionProps {
  playheadMs: DerivedValue<number>
}

/** The audio moves under a fixed playhead. Without peaks, the markers and scrubbing still work. */
export function WaveformStrip({ session, playheadMs }: PlayheadProps): ReactElement {
  const { t } = useTranslation()
  const { durationMs } = session.track
  const { data: peaks, isError } = useWaveformPeaks(session.track)
  const scrubStartMs = useSharedValue(0)
  const scrubbedMs = useSharedValue<number | null>(null)
  const shownMs = useDerivedValue(() => scrubbedMs.get() ?? playheadMs.get())
  const elapsedMs =
    useReactiveNumber(() => {
      "worklet"
      return Math.floor(shownMs.get() / 1000) * 1000
    }) ?? 0

  const sideTileCount = Math.ceil(useWindowDimensions().width / 2 / TILE_WIDTH)
  const centerTileIndex = Math.floor(elapsedMs / TILE_DURATION_MS)
  const startTileIndex = Math.max(0, centerTileIndex - sideTileCount)
  const endTileIndex = centerTileIndex + sideTileCount + 1

  function finishScrub(timeMs: number): void {
    seekPlayhead(session, timeMs)
    scrubbedMs.set(null)
  }

  const panGesture = usePanGesture({
    minDistance: 1,
    onActivate: () => {
      "worklet"
      scrubStartMs.set(playheadMs.get())
    },
    onUpdate: ({ translationX }) => {
      "worklet"
      scrubbedMs.set(clamp(scrubStartMs.get() - translationX / POINTS_PER_MS, 0, durationMs))
    },
    onFinalize: () => {
      "worklet"
      const timeMs = scrubbedMs.get()
      if (timeMs !== null) scheduleOnRN(finishScrub, timeMs)
    },
  })
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -shownMs.get() * POINTS_PER_MS }],
  }))

  return (
    <GestureDetector gesture={panGesture}>
      <View
        {...getAdjustableProps(t("editor.waveform"), formatDuration(elapsedMs), (direction) =>
          seekPlayhead(session, readPlayheadMs(session.player) + direction * ACCESSIBILITY_STEP_MS)
        )}
        className="h-15 overflow-hidden bg-foreground/4"
      >
        {!peaks && <View className="absolute inset-x-0 bottom-5.5 h-px bg-foreground/20" />}
        <Animated.View style={[styles.content, contentStyle]}>
          {peaks &&
            range(startTileIndex, endTileIndex).map((tileIndex) => (
              <WaveformTile key={tileIndex} peaks={peaks} tileIndex={tileIndex} />
            ))}
          <TagMarkers
            session={session}
            startMs={startTileIndex * TILE_DURATION_MS}
            endMs={endTileIndex * TILE_DURATION_MS}
          />
        </Animated.View>
        <View className="absolute inset-y-0 left-1/2 -ml-px w-0.5 rounded-full bg-foreground" />
        <View className="absolute bottom-1 left-3 rounded-full bg-background/85 px-1.5">
          <Text selectable={false} className="text-[11px] leading-4 font-medium tabular-nums">
            {formatDuration(elapsedMs)}
          </Text>
        </View>
        {isError && (
          <Text className="absolute right-4 bottom-1 text-[11px] leading-4 text-muted">
            {t("editor.noWaveform")}
          </Text>
        )}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  content: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: "50%",
    width: "50%",
    pointerEvents: "none",
  },
})
