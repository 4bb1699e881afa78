import { type ReactElement, useEffect, useRef } from "react"
import { useTranslation } from "react-i18next"
import { Pressable } from "react-native"
import { cn } from "tailwind-variants"

import { formatSignedNumber } from "@/lib/format"
import { Text } from "@/ui/text"

import { startNudge } from "../actions/tapping"
import { playRefusalHaptic } from "../haptics"
import type { SessionProps } from "../session"

const REPEAT_DELAY_MS = 300
const REPEAT_INTERVAL_MS = 60

interface NudgeButtonProps extends SessionProps {
  deltaMs: number
  isDisabled: boolean
}

/** Repeats while held, until the tag reaches its neighbor. */
export function NudgeButton({ session, deltaMs, isDisabled }: NudgeButtonProps): ReactElement {
  const { t } = useTranslation()
  const repeatTimer = useRef<ReturnType<typeof setInterval>>(undefined)
  useEffect(() => () => clearInterval(repeatTimer.current), [])

  function runNudge(nudgeSelection: () => boolean): void {
    if (nudgeSelection()) return
    clearInterval(repeatTimer.current)
    playRefusalHaptic()
  }

  function startRepeating(): void {
    const nudgeSelection = startNudge(session, deltaMs)
    repeatTimer.current = setInterval(() => runNudge(nudgeSelection), REPEAT_INTERVAL_MS)
    runNudge(nudgeSelection)
  }

  return (
    <Pressable
      role="button"
      aria-label={t(deltaMs < 0 ? "editor.nudgeEarlier" : "editor.nudgeLater")}
      disabled={isDisabled}
      delayLongPress={REPEAT_DELAY_MS}
      className={cn(
        "h-11 w-[28%] min-w-11 items-center justify-center rounded-full active:bg-foreground/15",
        isDisabled && "opacity-35"
      )}
      onPress={() => runNudge(startNudge(session, deltaMs))}
      onLongPress={startRepeating}
      onPressOut={() => clearInterval(repeatTimer.current)}
    >
      <Text className="text-sm font-semibold tabular-nums">{formatSignedNumber(deltaMs)}</Text>
    </Pressable>
  )
}
