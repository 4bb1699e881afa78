import type { ViewProps } from "react-native"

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
