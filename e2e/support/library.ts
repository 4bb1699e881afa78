import type { Page } from "@playwright/test"

import * as en from "../../src/i18n/en"
import { pickFiles, pressButton } from "./app"

export function getFixturePath(fileName: string) {
  return `dev/testing/fixtures/audio/${fileName}`
}

export function getTrackRow(page: Page, title: string) {
  return page.getByTestId("track-row").filter({ hasText: title })
}

/** Starts an import from the Library tab. */
export async function addMusic(page: Page, files: Parameters<typeof pickFiles>[2], strings = en) {
  await pickFiles(page, () => pressButton(page, strings.addMusic.title), files)
}

export async function swipeRowLeft(page: Page, title: string) {
  const { x, y, width, height } = await getTrackRow(page, title).boundingBox()
  const session = await page.context().newCDPSession(page)
  for (let distance = 0; distance <= 150; distance += 15) {
    await session.send("Input.dispatchTouchEvent", {
      type: distance === 0 ? "touchStart" : "touchMove",
      touchPoints: [{ x: x + width - 90 - distance, y: y + height / 2 }],
    })
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] })
}

/** Deletes a track's audio file from the preview's file store, and restarts the app. */
export async function removeAudioFile(page: Page, title: string) {
  await page.evaluate(async (expectedTitle) => {
    const { fileUri } = Object.entries(localStorage)
      .filter(([key]) => key.startsWith("track:"))
      .map(([, json]) => JSON.parse(json).data)
      .find((track) => track.title === expectedTitle)
    const request = indexedDB.open("utaori")
    await new Promise((resolve) => request.addEventListener("success", resolve))
    const transaction = request.result.transaction("files", "readwrite")
    transaction.objectStore("files").delete(fileUri)
    await new Promise((resolve) => transaction.addEventListener("complete", resolve))
  }, title)
  await page.reload()
}
