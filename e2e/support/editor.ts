import type { Page } from "@playwright/test"

import * as en from "../../src/i18n/en"
import { getDialog, pauseAt, playTrack, pressButton } from "./app"

/** Opens the editor on the sample song from Now Playing. */
export async function openSampleEditor(page: Page, strings = en) {
  await playTrack(page)
  await pressButton(page, strings.nowPlaying.menu)
  await pressButton(page, strings.common.editTiming)
  await page.getByTestId("tap-button").waitFor()
}

/** Restarts the app with the sample song as a track that has no lyrics. */
export async function removeSampleLyrics(page: Page) {
  await page.getByTestId("track-row").waitFor()
  await page.evaluate(() => {
    const record = JSON.parse(localStorage.getItem("track:sample") ?? "")
    Object.assign(record.data, { activeLyricId: null, lyricTiming: "none" })
    localStorage.setItem("track:sample", JSON.stringify(record))
  })
  await page.reload()
}

/** Opens Type lyrics for the first track, which must have no lyrics. */
export async function openTypeLyrics(page: Page, strings = en) {
  await playTrack(page)
  await pressButton(page, strings.common.typeLyrics)
}

export async function submitLyricText(page: Page, text: string) {
  await page.getByRole("textbox", { name: "Lyrics" }).fill(text)
  await pressButton(page, "Start timing")
  await page.getByTestId("tap-button").waitFor()
}

/** Presses a button of the open sheet or dialog. */
export async function chooseAction(page: Page, name: string | RegExp) {
  await getDialog(page).getByRole("button", { name, exact: true }).click()
}

/** Taps with the audio paused at each position, so that the tags do not depend on machine load. */
export async function tapAtPositions(page: Page, positionsMs: number[]) {
  for (const positionMs of positionsMs) {
    await pauseAt(page, positionMs)
    await page.getByTestId("tap-button").tap()
  }
}
