import { useCallback, useRef } from "react"
import type Animated from "react-native-reanimated"
import {
  type AnimatedRef,
  cancelAnimation,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useSharedValue,
  withSpring,
} from "react-native-reanimated"

const SPRING_CONFIG = { duration: 550, dampingRatio: 0.9 }
/** A spring settles within 1.5 times its perceptual duration. */
const SETTLING_DURATION_MS = 1000
/** Rows mounted by a jump report their heights within this time. */
const LAYOUT_DURATION_MS = 250
const OFFSET_TOLERANCE = 2

interface SpringScroll {
  scrollRef: AnimatedRef<Animated.ScrollView>
  /** Jumps instead of animating when the rows on the way are not mounted. */
  scrollToOffset: (targetOffset: number) => void
  stopScrolling: () => void
  /** Its identity is stable, so it can be a prop of a memoized row. */
  isAutoScrolling: () => boolean
  /** Records a scroll event, and returns whether something other than the spring caused it. */
  isScrollingByUser: (eventOffset: number) => boolean
}

/** Drives a scroll view with a spring on the UI thread. */
export function useSpringScroll(viewportHeight: number): SpringScroll {
  const scrollRef = useAnimatedRef<Animated.ScrollView>()
  // Null while the user controls the offset.
  const springOffset = useSharedValue<number | null>(null)
  const restOffset = useRef(-Infinity)
  const startedAtMs = useRef(0)
  const jumpedAtMs = useRef(0)

  useAnimatedReaction(
    () => springOffset.get(),
    (offset, previousOffset) => {
      if (offset !== null && offset !== previousOffset) scrollTo(scrollRef, 0, offset, false)
    }
  )

  const isAutoScrolling = useCallback(
    () => Date.now() - startedAtMs.current < SETTLING_DURATION_MS,
    []
  )

  return {
    scrollRef,
    isAutoScrolling,
    scrollToOffset(targetOffset) {
      if (Math.abs(targetOffset - restOffset.current) > viewportHeight * 1.5)
        jumpedAtMs.current = Date.now()
      if (Date.now() - jumpedAtMs.current < LAYOUT_DURATION_MS) {
        springOffset.set(targetOffset)
      } else {
        if (!isAutoScrolling()) springOffset.set(restOffset.current)
        springOffset.set(withSpring(targetOffset, SPRING_CONFIG))
      }
      restOffset.current = targetOffset
      startedAtMs.current = Date.now()
    },
    stopScrolling() {
      cancelAnimation(springOffset)
      startedAtMs.current = 0
    },
    isScrollingByUser(eventOffset) {
      if (isAutoScrolling() || Math.abs(eventOffset - restOffset.current) < OFFSET_TOLERANCE)
        return false
      restOffset.current = eventOffset
      springOffset.set(null)
      return true
    },
  }
}
