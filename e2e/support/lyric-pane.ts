import type { Page } from "@playwright/test"

import { getVisibleByTestId } from "./app"

export function getLyricLine(page: Page, lineIndex: number) {
  return getVisibleByTestId(page, "lyric-line").nth(lineIndex)
}

/** Returns the fill fraction of each word of a line, with the audio position at that instant. */
export function readLineFill(page: Page, lineIndex: number) {
  return getLyricLine(page, lineIndex)
    .getByTestId("word-fill")
    .evaluateAll((elements) => ({
      fills: elements.map(
        ({ style }) => 1 + Number.parseFloat(style.transform.replace("translateX(", "")) / 100
      ),
      positionMs: window.audioElement.currentTime * 1000,
    }))
}
