import { findNextTimeIndex, getPhaseChangeTimesMs, type TimelineRow } from "@utaori/lyrics/timeline"
import { useMemo } from "react"
import type { DerivedValue } from "react-native-reanimated"

import { useReactiveNumber } from "@/lib/use-reactive-number"

/**
 * Returns the time at which a row last started or ended. Every row has the same phase then as at
 * `displayTimeMs`, so the caller re-renders only when the set of active rows changes.
 */
export function usePhaseTimeMs(
  rows: readonly TimelineRow[],
  displayTimeMs: DerivedValue<number>
): number | null {
  const changeTimesMs = useMemo(() => getPhaseChangeTimesMs(rows), [rows])
  return useReactiveNumber(() => {
    "worklet"
    return changeTimesMs[findNextTimeIndex(changeTimesMs, displayTimeMs.get()) - 1] ?? -1
  })
}
