import { readFile } from "node:fs/promises"

import { nowPlaying } from "../src/i18n/en"
import { pauseAt, pressButton } from "./support/app"
import { getAudioPositionMs, waitForAudioPosition } from "./support/audio"
import {
  chooseAction,
  openSampleEditor,
  openTypeLyrics,
  removeSampleLyrics,
  submitLyricText,
  tapAtPositions,
} from "./support/editor"
import { readLineFill } from "./support/lyric-pane"
import { expect, test } from "./support/test"

async function startTiming(page, text) {
  await removeSampleLyrics(page)
  await openTypeLyrics(page)
  await submitLyricText(page, text)
}

test("acceptance 4: a line tapped in word mode exports increasing word tags", async ({ page }) => {
  await startTiming(page, "red paper kite\nblue sea")
  await pressButton(page, "Play")
  for (const word of ["red", "paper", "kite"]) {
    await waitForAudioPosition(page, (await getAudioPositionMs(page)) + 400)
    await page.getByRole("button", { name: `TAP: ${word}` }).tap()
  }
  await pressButton(page, "Save")

  await pressButton(page, nowPlaying.menu)
  await chooseAction(page, "Export lyrics")
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    chooseAction(page, /^Word timing/),
  ])

  const lrc = await readFile(await download.path(), "utf8")
  const tags = lrc.match(/<\d\d:\d\d\.\d\d>(?=red|paper|kite)/g)
  expect(tags).toHaveLength(3)
  expect(tags).toEqual([...new Set(tags)].sort())
})

test("pasted text is timed, previewed, saved and played with word fill", async ({ page }) => {
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"])
  await removeSampleLyrics(page)
  await openTypeLyrics(page)
  await page.evaluate(() => navigator.clipboard.writeText("red paper kite\r\n\r\nblue sea\r\n"))
  await pressButton(page, "Paste")
  await expect(page.getByText("2 lines")).toBeVisible()
  await pressButton(page, "Start timing")
  await tapAtPositions(page, [1000, 2000, 3000, 5000, 6000])

  await pressButton(page, "Preview")
  await pauseAt(page, 2500)
  const expectedFills = [1, expect.closeTo(0.5, 1), 0]
  await expect.poll(async () => (await readLineFill(page, 0)).fills).toEqual(expectedFills)
  await pressButton(page, "Save")

  await expect(page.getByRole("button", { name: "Close editor" })).toBeHidden()
  await expect.poll(async () => (await readLineFill(page, 0)).fills).toEqual(expectedFills)
  await pressButton(page, "Play")
  await expect.poll(async () => (await readLineFill(page, 1)).fills[0]).toBe(1)
})

test("holding TAP stamps the word's end", async ({ page }) => {
  await startTiming(page, "red kite")
  await pressButton(page, "Play")

  await page.getByTestId("tap-button").hover()
  await page.mouse.down()
  await expect(page.getByText("RELEASE WHEN IT ENDS")).toBeVisible()
  await waitForAudioPosition(page, (await getAudioPositionMs(page)) + 200)
  await page.mouse.up()

  await expect(page.getByRole("button", { name: /^End of red/ })).toBeVisible()
})

test("dragging the waveform scrubs", async ({ page }) => {
  await openSampleEditor(page)
  await pauseAt(page, 10_000)
  await expect(page.getByTestId("waveform-tile").first()).toBeAttached()
  const { y } = await page.getByRole("slider", { name: "Waveform" }).boundingBox()

  await page.mouse.move(350, y + 30)
  await page.mouse.down()
  await page.mouse.move(50, y + 30, { steps: 30 })
  await page.mouse.up()

  await expect.poll(() => getAudioPositionMs(page)).toBeCloseTo(14_000, -3)
})

test("the next unit stays in view on a small phone, also in a long line", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  const words = Array.from({ length: 22 }, (_, index) => `syllable${index}`)
  await startTiming(page, [words.slice(0, 14).join(" "), ...words.slice(14)].join("\n"))

  for (const word of words) {
    const chip = page.getByRole("button", { name: `${word}, Not timed` })
    await expect(chip).toBeInViewport({ ratio: 0.99 })
    await page.getByTestId("tap-button").tap()
  }
})
