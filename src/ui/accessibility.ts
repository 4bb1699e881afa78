import { useEffect } from "react"
import { AccessibilityInfo, type ViewProps } from "react-native"

/** Announces each new `message`. Phones do not announce role="alert", and iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}

/** Returns the props that let a screen reader step a value up and down. */
export function getAdjustableProps(
  label: string,
  valueText: string,
  onAdjust: (direction: 1 | -1) => void
): ViewProps {
  return {
    accessible: true,
    // On iOS, role="slider" does not set the adjustable trait.
    accessibilityRole: "adjustable",
    "aria-label": label,
    "aria-valuetext": valueText,
    accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === "increment" ? 1 : -1),
  }
}
