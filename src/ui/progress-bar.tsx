import { clamp } from "es-toolkit"
import type { ReactElement } from "react"
import { View } from "react-native"

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string
  /** The completed part, in 0..1. */
  fraction: number
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const percentage = clamp(fraction, 0, 1) * 100
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      className="h-1.5 overflow-hidden rounded-full bg-foreground/12"
    >
      <View style={{ width: `${percentage}%` }} className="h-full rounded-full bg-accent" />
    </View>
  )
}
