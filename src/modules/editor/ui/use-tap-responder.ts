import { getUnitText } from "@utaori/lyrics/edit"
import { useEffect, useRef, useState } from "react"
import type { GestureResponderEvent, ViewProps } from "react-native"

import { releaseHeldTap, type Tap, tapNextUnit } from "../actions/tapping"
import { playRefusalHaptic, playStampHaptic } from "../haptics"
import { readPlayheadMs } from "../playhead"
import type { EditorSession } from "../session"

/** In real time, at any playback rate. A shorter press is an ordinary tap. */
const MIN_HOLD_DURATION_MS = 350

type TouchEvent = GestureResponderEvent["nativeEvent"]

interface TapResponder {
  isPressed: boolean
  /** The word that a release would end, or null. */
  heldText: string | null
  responderProps: ViewProps
}

/** Uses responder events, because `Pressable` ignores a second finger while the first is down. */
export function useTapResponder(session: EditorSession): TapResponder {
  const [isPressed, setIsPressed] = useState(false)
  const [heldText, setHeldText] = useState<string | null>(null)
  const press = useRef<(Pick<TouchEvent, "identifier" | "timestamp"> & { tap: Tap }) | null>(null)
  const holdTimer = useRef<ReturnType<typeof setTimeout>>(undefined)
  useEffect(() => () => clearTimeout(holdTimer.current), [])

  function stampNextUnit(eventTimestampMs?: number): Tap | null {
    // If the audio stalled while the touch waited, the backdated time can precede the previous tag.
    const tap =
      tapNextUnit(session, readPlayheadMs(session.player, eventTimestampMs)) ??
      tapNextUnit(session, readPlayheadMs(session.player))
    if (tap) playStampHaptic()
    else playRefusalHaptic()
    return tap
  }

  function cancelHold(): void {
    press.current = null
    clearTimeout(holdTimer.current)
    setHeldText(null)
  }

  function handleTouchStart({ nativeEvent }: GestureResponderEvent): void {
    const { identifier, timestamp } = nativeEvent
    const tap = stampNextUnit(timestamp)
    cancelHold()
    setIsPressed(true)
    if (!tap?.canHold) return
    press.current = { identifier, timestamp, tap }
    const text = getUnitText(tap.lines, tap.position, "word")
    holdTimer.current = setTimeout(() => setHeldText(text), MIN_HOLD_DURATION_MS)
  }

  function handleTouchEnd({ nativeEvent }: GestureResponderEvent): void {
    if (!press.current || press.current.identifier !== nativeEvent.identifier) return
    const { tap, timestamp } = press.current
    cancelHold()
    if (nativeEvent.timestamp - timestamp < MIN_HOLD_DURATION_MS) return
    releaseHeldTap(session, tap, readPlayheadMs(session.player, nativeEvent.timestamp))
    playStampHaptic()
  }

  function handleRelease(): void {
    cancelHold()
    setIsPressed(false)
  }

  return {
    isPressed,
    heldText,
    responderProps: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderStart: handleTouchStart,
      onResponderEnd: handleTouchEnd,
      onResponderRelease: handleRelease,
      onResponderTerminate: handleRelease,
      // VoiceOver calls this, and TalkBack performs the action.
      onAccessibilityTap: () => stampNextUnit(),
      accessibilityActions: [{ name: "activate" }],
      onAccessibilityAction: () => stampNextUnit(),
    },
  }
}
