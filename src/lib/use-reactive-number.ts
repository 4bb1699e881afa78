import { useState } from "react"
import { useAnimatedReaction } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

/** Evaluates the worklet `getNumber` on the UI thread, and re-renders when its result changes. */
export function useReactiveNumber(getNumber: () => number): number | null {
  const [number, setNumber] = useState<number | null>(null)
  useAnimatedReaction(getNumber, (current, previous) => {
    if (current !== previous) scheduleOnRN(setNumber, current)
  })
  return number
}
