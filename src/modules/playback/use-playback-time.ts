import { useEffect } from "react"
import {
  type DerivedValue,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from "react-native-reanimated"

import { useIsAppVisible } from "@/lib/use-is-app-visible"
import { useSettingsStore } from "@/modules/settings-store/store"
import type { Track } from "@/modules/tracks/schema"

import { type ClockAnchor, getClockPositionMs } from "./clock"
import { usePlaybackStore } from "./store"

function getStoredPositionMs(): number {
  return getClockPositionMs(usePlaybackStore.getState().clockAnchor, Date.now())
}

/**
 * Returns the audio position, which the UI thread extrapolates on every frame. It does no work
 * while paused, in the background, or while `isVisible` is false.
 */
export function usePlaybackPositionMs(isVisible: boolean): DerivedValue<number> {
  const isEnabled = useIsAppVisible() && isVisible
  const anchor = useSharedValue(usePlaybackStore.getState().clockAnchor)
  const positionMs = useSharedValue(getStoredPositionMs())
  const frameCallback = useFrameCallback(() => {
    "worklet"
    positionMs.set(getClockPositionMs(anchor.get(), Date.now()))
  }, false)

  useEffect(() => {
    if (!isEnabled) return undefined

    function applyAnchor(clockAnchor: ClockAnchor): void {
      anchor.set(clockAnchor)
      if (!clockAnchor.isAdvancing || !frameCallback.isActive) positionMs.set(getStoredPositionMs())
      if (frameCallback.isActive !== clockAnchor.isAdvancing)
        frameCallback.setActive(clockAnchor.isAdvancing)
    }

    applyAnchor(usePlaybackStore.getState().clockAnchor)
    const unsubscribe = usePlaybackStore.subscribe(({ clockAnchor }, previous) => {
      if (clockAnchor !== previous.clockAnchor) applyAnchor(clockAnchor)
    })
    return () => {
      unsubscribe()
      frameCallback.setActive(false)
    }
  }, [isEnabled, anchor, positionMs, frameCallback])

  return positionMs
}

export function useEffectiveOffsetMs(track: Track): number {
  const globalOffsetMs = useSettingsStore((settings) => settings.globalOffsetMs)
  return track.syncOffsetMs ?? globalOffsetMs
}

/** Returns the time at which lyrics are shown. The playback rate does not scale the offset. */
export function useDisplayTimeMs(
  positionMs: DerivedValue<number>,
  offsetMs: number
): DerivedValue<number> {
  return useDerivedValue(() => positionMs.get() + offsetMs)
}
