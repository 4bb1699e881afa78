import { useEffect, useRef } from "react"

const DOUBLE_TAP_TIMEOUT_MS = 300

/** Returns a tap handler. A tap runs its `onSingleTap` only if no second tap follows it. */
export function useDoubleTap(onDoubleTap: () => void): (onSingleTap?: () => void) => void {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined)
  useEffect(() => () => clearTimeout(timer.current), [])

  return (onSingleTap) => {
    if (timer.current !== undefined) {
      clearTimeout(timer.current)
      timer.current = undefined
      return onDoubleTap()
    }
    timer.current = setTimeout(() => {
      timer.current = undefined
      onSingleTap?.()
    }, DOUBLE_TAP_TIMEOUT_MS)
  }
}
