import { screen } from "@testing-library/react-native"

import { advanceTime, fireLayout } from "./render-app"

/** Gives the Library's list a size, without which it shows no rows. */
export async function layOutLibrary() {
  await fireLayout(screen.getByTestId("track-list"))
  await advanceTime(100)
}
