import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { GestureDetector, usePanGesture } from "react-native-gesture-handler"
import Animated, {
  clamp,
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

import { formatDuration } from "@/lib/format"
import { useReactiveNumber } from "@/lib/use-reactive-number"
import { getAdjustableProps } from "@/ui/accessibility"
import { Text } from "@/ui/text"

import { usePlayer } from "../player-context"
import { ProgressFill } from "./progress-fill"

const ACCESSIBILITY_STEP_MS = 10_000

interface SeekBarProps {
  positionMs: DerivedValue<number>
  durationMs: number
}

export function SeekBar({ positionMs, durationMs }: SeekBarProps): ReactElement {
  const { t } = useTranslation()
  const player = usePlayer()
  const barWidth = useSharedValue(1)
  const touchedMs = useSharedValue<number | null>(null)
  const shownMs = useDerivedValue(() => clamp(touchedMs.get() ?? positionMs.get(), 0, durationMs))
  const elapsedMs =
    useReactiveNumber(() => {
      "worklet"
      return Math.floor(shownMs.get() / 1000) * 1000
    }) ?? 0

  function updateTouch({ x }: { x: number }): void {
    "worklet"
    touchedMs.set((x / barWidth.get()) * durationMs)
  }

  function finishTouch(targetMs: number): void {
    player.seekTo(targetMs)
    touchedMs.set(null)
  }

  const panGesture = usePanGesture({
    minDistance: 0,
    onBegin: updateTouch,
    onUpdate: updateTouch,
    onFinalize: () => {
      "worklet"
      const targetMs = touchedMs.get()
      if (targetMs !== null) scheduleOnRN(finishTouch, targetMs)
    },
  })
  const isTouched = useDerivedValue(() => touchedMs.get() !== null)
  const trackStyle = useAnimatedStyle(() => ({
    height: withTiming(isTouched.get() ? 12 : 4, { duration: 150 }),
  }))

  return (
    <GestureDetector gesture={panGesture}>
      <View
        {...getAdjustableProps(t("playback.position"), formatDuration(elapsedMs), (direction) =>
          player.seekTo(elapsedMs + direction * ACCESSIBILITY_STEP_MS)
        )}
        className="min-h-11"
        onLayout={({ nativeEvent }) => barWidth.set(nativeEvent.layout.width)}
      >
        <View className="h-6 justify-center">
          <Animated.View style={[styles.track, trackStyle]}>
            <ProgressFill positionMs={shownMs} durationMs={durationMs} className="bg-foreground" />
          </Animated.View>
        </View>
        <View className="flex-row justify-between">
          <Text className="text-xs text-foreground/65 tabular-nums">
            {formatDuration(elapsedMs)}
          </Text>
          <Text className="text-xs text-foreground/65 tabular-nums">
            {formatDuration(durationMs)}
          </Text>
        </View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  track: { overflow: "hidden", borderRadius: 6, backgroundColor: "#ffffff33" },
})
