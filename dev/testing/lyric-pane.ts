import { screen, within } from "@testing-library/react-native"
import { getAnimatedStyle } from "react-native-reanimated"

/** Returns the fill fraction of each word of the line with the accessible name `lineName`. */
export function getWordFills(lineName) {
  const fills = within(screen.getByLabelText(lineName)).getAllByTestId("word-fill", {
    includeHiddenElements: true,
  })
  return fills.map(
    (fill) => 1 + Number.parseFloat(getAnimatedStyle(fill).transform[0].translateX) / 100
  )
}
