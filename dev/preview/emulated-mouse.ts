// A browser follows each tap with emulated mouse events. React Native Web ignores one set after a
// touch, so when quick taps queue up, it takes the next set for another press.
addEventListener(
  "mousedown",
  (event: MouseEvent & { sourceCapabilities?: { firesTouchEvents: boolean } | null }) => {
    if (event.sourceCapabilities?.firesTouchEvents) event.stopPropagation()
  },
  { capture: true }
)
