import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Animated, { type DerivedValue, useAnimatedStyle } from "react-native-reanimated"

interface ProgressFillProps {
  positionMs: DerivedValue<number>
  durationMs: number
  className: string
}

/** Slides in from the left of a parent that clips its overflow. */
export function ProgressFill({
  positionMs,
  durationMs,
  className,
}: ProgressFillProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const progress = Math.min(1, positionMs.get() / Math.max(1, durationMs))
    return { transform: [{ translateX: `${(progress - 1) * 100}%` }] }
  })
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <View style={StyleSheet.absoluteFill} className={className} />
    </Animated.View>
  )
}
