import type { Page } from "@playwright/test"

import { getDialog, getVisibleByTestId } from "./app"

/** Taps the word that has `text` as a run of kanji or kana, in the first line with `lineText`. */
export async function tapWord(page: Page, lineText: string, text: string) {
  const line = getVisibleByTestId(page, "lyric-line").and(page.getByLabel(lineText)).first()
  await line.getByText(text, { exact: true }).first().click()
}

/** Holds the first sense of the dictionary sheet until it is selected. */
export async function longPressFirstSense(page: Page) {
  await getDialog(page).getByRole("button", { name: /^1\. / }).hover()
  await page.mouse.down()
  await getDialog(page).getByRole("textbox").waitFor()
  await page.mouse.up()
}
