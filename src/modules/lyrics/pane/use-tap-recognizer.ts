import { useEffect, useRef } from "react"
import type { PressableProps } from "react-native"

/** From the release of the first tap to the start of the second, as on both platforms. */
const DOUBLE_TAP_TIMEOUT_MS = 300

interface TapRecognizer {
  /** For the view that contains every tap target. */
  handleTouchStart: () => void
  /** For each tap target. A tap runs its `onSingleTap` only if no second tap follows it. */
  getTapProps: (onSingleTap?: () => void) => Pick<PressableProps, "onPress" | "onTouchEnd">
}

export function useTapRecognizer(
  onDoubleTap: () => void,
  isAutoScrolling: () => boolean
): TapRecognizer {
  const singleTapTimer = useRef<ReturnType<typeof setTimeout>>(undefined)
  /** The current touch, until it has been handled as a tap. */
  const pendingTouch = useRef<{ isSecondTap: boolean } | null>(null)
  useEffect(() => () => clearTimeout(singleTapTimer.current), [])

  /** Returns whether a single tap was waiting for its timeout. */
  function cancelSingleTap(): boolean {
    const wasWaiting = singleTapTimer.current !== undefined
    clearTimeout(singleTapTimer.current)
    singleTapTimer.current = undefined
    return wasWaiting
  }

  function handleTap(onSingleTap?: () => void): void {
    const isSecondTap = cancelSingleTap() || pendingTouch.current?.isSecondTap
    pendingTouch.current = null
    if (isSecondTap) return onDoubleTap()
    singleTapTimer.current = setTimeout(() => {
      singleTapTimer.current = undefined
      onSingleTap?.()
    }, DOUBLE_TAP_TIMEOUT_MS)
  }

  return {
    handleTouchStart: () => {
      pendingTouch.current = { isSecondTap: cancelSingleTap() }
    },
    getTapProps: (onSingleTap) => ({
      onPress: () => handleTap(onSingleTap),
      // iOS reports each frame of a programmatic scroll as the end of a fling. ScrollView then
      // captures any new touch, so that onPress, which precedes this event, is never called.
      onTouchEnd: (event) => {
        if (!pendingTouch.current || !isAutoScrolling()) return
        event.preventDefault()
        handleTap(onSingleTap)
      },
    }),
  }
}
