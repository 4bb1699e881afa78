import { useIsFocused } from "expo-router"
import { type ReactElement, useEffect } from "react"
import { View } from "react-native"
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from "react-native-reanimated"

import { useIsAppVisible } from "@/lib/use-is-app-visible"
import { useIsPlaying } from "@/modules/playback/store"
import type { Track } from "@/modules/tracks/schema"
import { darkenForBackdrop, getPlaceholderColors } from "@/ui/colors"

const BARS = [
  { restingScale: 0.45, durationMs: 420 },
  { restingScale: 0.85, durationMs: 300 },
  { restingScale: 0.6, durationMs: 520 },
]
const BAR_STYLE = {
  width: 4,
  height: 22,
  borderRadius: 2,
  backgroundColor: "white",
  transformOrigin: "bottom",
}

type BarProps = (typeof BARS)[number] & { isAnimating: boolean }

function Bar({ restingScale, durationMs, isAnimating }: BarProps): ReactElement {
  const scale = useSharedValue(restingScale)

  useEffect(() => {
    const timing = { duration: durationMs }
    scale.set(
      isAnimating
        ? withRepeat(withSequence(withTiming(1, timing), withTiming(0.25, timing)), -1)
        : withTiming(restingScale)
    )
    return () => cancelAnimation(scale)
  }, [scale, restingScale, durationMs, isAnimating])

  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }))
  return <Animated.View style={[BAR_STYLE, animatedStyle]} />
}

/** Covers the artwork of the current track. The bars move only while they are seen and it plays. */
export function PlayingBars({ track }: { track: Track }): ReactElement {
  const isPlaying = useIsPlaying()
  const isFocused = useIsFocused()
  const isAppVisible = useIsAppVisible()
  const isMotionReduced = useReducedMotion()
  const isAnimating = isPlaying && isFocused && isAppVisible && !isMotionReduced
  const placeholderColor = darkenForBackdrop(getPlaceholderColors(track.title)[0])
  return (
    <View
      testID="playing-bars"
      // An opaque fill hides the placeholder's note glyph, which would show between the bars.
      style={track.coverUri === null && { backgroundColor: placeholderColor }}
      className="absolute inset-0 flex-row items-center justify-center gap-0.75 rounded-lg bg-black/50"
    >
      {BARS.map((bar) => (
        <Bar key={bar.durationMs} {...bar} isAnimating={isAnimating} />
      ))}
    </View>
  )
}
