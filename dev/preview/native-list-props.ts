// Legend List's web build passes React Native props to a div. They have no effect there, but in
// development React logs an error for each, and Expo shows it over the tab bar.

const UNKNOWN_PROP_MESSAGE = "React does not recognize the `%s` prop on a DOM element."
const NATIVE_PROP_NAMES = new Set<unknown>([
  "automaticallyAdjustKeyboardInsets",
  "keyboardDismissMode",
  "keyboardShouldPersistTaps",
  "testID",
])

export function ignoreNativeListPropErrors(): void {
  const logError = console.error
  console.error = (...values: unknown[]) => {
    const [message, propName] = values
    const isIgnored =
      NATIVE_PROP_NAMES.has(propName) && String(message).startsWith(UNKNOWN_PROP_MESSAGE)
    if (!isIgnored) logError(...values)
  }
}
