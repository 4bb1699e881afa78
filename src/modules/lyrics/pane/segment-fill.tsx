import { getSungOffset, type TimedSpan } from "@utaori/lyrics/timeline"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Animated, {
  clamp,
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  withTiming,
} from "react-native-reanimated"

import { SegmentText, type SegmentTextProps } from "./segment-text"

/** Stacked, these copies cover 25%, 50%, 75% and 100%. Each ends a step behind the previous one. */
const EDGE_LAYER_OPACITIES = [1 / 4, 1 / 3, 1 / 2, 1]
const EDGE_WIDTH_RATIO = 0.5
const RISE_DISTANCE = 2
const MIN_GLOW_DURATION_MS = 1000

interface SegmentFillProps extends SegmentTextProps {
  fillColor: string
  /** The spans of the whole line. */
  spans: readonly TimedSpan[]
  displayTimeMs: DerivedValue<number>
  isFaded: boolean
}

/**
 * A segment that fills as it is sung. A clipping view slides over the text while its content
 * slides the opposite way, so the fill animates only transforms and needs no measurement.
 */
export function SegmentFill({
  segment,
  typography,
  color,
  fillColor,
  spans,
  displayTimeMs,
  isFaded,
}: SegmentFillProps): ReactElement {
  const { startOffset, endOffset } = segment
  const direction = typography.isRightToLeft ? -1 : 1
  const edgeStep = Math.round(
    (typography.fontSize * EDGE_WIDTH_RATIO) / (EDGE_LAYER_OPACITIES.length - 1)
  )
  const edgeWidth = edgeStep * (EDGE_LAYER_OPACITIES.length - 1)
  const riseDistance = useReducedMotion() ? 0 : RISE_DISTANCE
  const hasHeldNote = spans.some(
    (span) =>
      span.startOffset >= startOffset &&
      span.endOffset <= endOffset &&
      span.endMs - span.startMs > MIN_GLOW_DURATION_MS
  )

  const progress = useDerivedValue(() => {
    const sungLength = getSungOffset(spans, displayTimeMs.get()) - startOffset
    return clamp(sungLength / Math.max(1, endOffset - startOffset), 0, 1)
  })
  const intensity = useDerivedValue(() => withTiming(isFaded ? 0 : 1, { duration: 400 }))
  const riseStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -riseDistance * progress.get() * intensity.get() }],
  }))
  const glowStyle = useAnimatedStyle(() => ({
    opacity: 0.7 * progress.get() ** 2 * intensity.get(),
  }))
  const clipStyle = useAnimatedStyle(() => ({
    opacity: progress.get() > 0 ? intensity.get() : 0,
    transform: [{ translateX: `${direction * (progress.get() - 1) * 100}%` }],
  }))
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${direction * (1 - progress.get()) * 100}%` }],
  }))

  const edgeInset = typography.isRightToLeft ? { left: -edgeWidth } : { right: -edgeWidth }
  const edgePadding = typography.isRightToLeft
    ? { paddingLeft: edgeWidth }
    : { paddingRight: edgeWidth }

  return (
    <Animated.View style={riseStyle}>
      <SegmentText segment={segment} typography={typography} color={color} />
      {hasHeldNote && (
        <Animated.View aria-hidden style={[styles.overlay, glowStyle]}>
          <SegmentText
            isOverlay
            hasGlow
            segment={segment}
            typography={typography}
            color={fillColor}
          />
        </Animated.View>
      )}
      <Animated.View aria-hidden testID="word-fill" style={[styles.overlay, edgeInset, clipStyle]}>
        {EDGE_LAYER_OPACITIES.map((opacity, layerIndex) => (
          <View
            key={layerIndex}
            style={[styles.layer, { opacity, left: -direction * layerIndex * edgeStep }]}
          >
            <Animated.View
              style={[edgePadding, { left: direction * layerIndex * edgeStep }, contentStyle]}
            >
              <SegmentText isOverlay segment={segment} typography={typography} color={fillColor} />
            </Animated.View>
          </View>
        ))}
      </Animated.View>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", top: 0, bottom: 0, left: 0, right: 0, pointerEvents: "none" },
  layer: { position: "absolute", width: "100%", height: "100%", overflow: "hidden" },
})
