import { getFillProgress, type TimeInterval } from "@utaori/lyrics/timeline"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import Animated, { clamp, type DerivedValue, useAnimatedStyle } from "react-native-reanimated"

const DOT_INDICES = [0, 1, 2]

interface InterludeProps {
  interval: TimeInterval
  displayTimeMs: DerivedValue<number>
}

function FillingDot({
  interval,
  displayTimeMs,
  dotIndex,
}: InterludeProps & { dotIndex: number }): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const filledDotCount = getFillProgress(interval, displayTimeMs.get()) * DOT_INDICES.length
    const progress = clamp(filledDotCount - dotIndex, 0, 1)
    return { opacity: 0.3 + 0.7 * progress, transform: [{ scale: 1.2 + 0.5 * progress }] }
  })
  return <Animated.View style={[styles.dot, animatedStyle]} />
}

export function InterludeDots({
  isActive,
  ...props
}: InterludeProps & { isActive: boolean }): ReactElement {
  const { t } = useTranslation()
  return (
    <View
      accessible
      role="img"
      aria-label={t("lyricPane.interlude")}
      className="h-12 flex-row items-center gap-3.5 px-7"
    >
      {DOT_INDICES.map((dotIndex) =>
        isActive ? (
          <FillingDot key={dotIndex} dotIndex={dotIndex} {...props} />
        ) : (
          <View key={dotIndex} style={styles.dot} />
        )
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: "white", opacity: 0.2 },
})
