import { closeSheet, openTab, pauseAt, playTrack, pressButton } from "./support/app"
import { getAudioPositionMs, waitForAudioPosition } from "./support/audio"
import { getLyricLine, readLineFill } from "./support/lyric-pane"
import { expect, test } from "./support/test"

// 帰れない, the last word of the sample's first line.
const WORD = { startMs: 8000, durationMs: 2500 }

/** Returns how far the fill of that word is ahead of the audio. */
async function getLeadMs(page) {
  const { fills, positionMs } = await readLineFill(page, 0)
  return Math.round(WORD.startMs + fills.at(-1) * WORD.durationMs - positionMs)
}

async function openSyncScreen(page) {
  await pressButton(page, "Song menu")
  await pressButton(page, "Fine-tune sync")
}

test("acceptance 1: a fresh install has only the sample, which plays with word highlighting", async ({
  page,
}) => {
  await expect(page.getByTestId("track-row")).toHaveText([/星空列車/])

  await playTrack(page)

  await expect.poll(async () => (await readLineFill(page, 0)).fills).toEqual([0, 0, 0, 0])
  await expect.poll(async () => (await readLineFill(page, 0)).fills).toEqual([1, 1, 1, 1])
})

test("acceptance 5: the global offset leads the audio, and a track override of 0 cancels it", async ({
  page,
}) => {
  await playTrack(page)
  await openSyncScreen(page)
  await page.getByRole("button", { name: "10 ms earlier" }).click({ clickCount: 20, delay: 20 })
  await pressButton(page, "Back")
  await pauseAt(page, 9000)
  await expect.poll(() => getLeadMs(page)).toBeCloseTo(200)

  await openSyncScreen(page)
  await page.getByRole("tab", { name: "This track" }).click()
  await pressButton(page, "Set to 0")
  await pressButton(page, "Back")
  await pauseAt(page, 9000)
  await expect.poll(() => getLeadMs(page)).toBeCloseTo(0)

  await openTab(page, "settings")
  await expect(page.getByRole("button", { name: /Fine-tune sync/ })).toContainText("+200 ms")
})

test("acceptance 6: lyrics stay in sync at 1.5×", async ({ page }) => {
  await playTrack(page)
  await pauseAt(page, 3000)
  await pressButton(page, /Playback speed/)
  await page.getByRole("radio", { name: "1.5×" }).click()
  await closeSheet(page)

  await pressButton(page, "Play")
  const sungWord = await getLyricLine(page, 0).getByTestId("word-fill").last().elementHandle()
  const audio = await page.waitForFunction(({ style }) => {
    const { currentTime, playbackRate } = window.audioElement
    return (
      Number.parseFloat(style.transform.replace("translateX(", "")) > -50 && {
        positionMs: currentTime * 1000,
        playbackRate,
      }
    )
  }, sungWord)

  // When the word is half filled, the audio is inside that word.
  const { positionMs, playbackRate } = await audio.jsonValue()
  expect(playbackRate).toBe(1.5)
  expect(positionMs).toBeGreaterThan(WORD.startMs)
  expect(positionMs).toBeLessThan(WORD.startMs + WORD.durationMs)
})

test("acceptance 8: a double tap on the third line seeks to its start", async ({ page }) => {
  await playTrack(page)
  await pauseAt(page, 12_000)
  await expect(getLyricLine(page, 1)).toHaveAttribute("aria-selected", "true")

  await getLyricLine(page, 2).dblclick()

  await waitForAudioPosition(page, 17_000)
  const playedFromSeconds = await page.evaluate(() => {
    const { played } = window.audioElement
    return played.start(played.length - 1)
  })
  expect(playedFromSeconds).toBeCloseTo(16.667)
})

test("centers the current line after a seek", async ({ page }) => {
  await playTrack(page)

  await pauseAt(page, 68_000)

  async function getCenterY(locator) {
    const { y, height } = await locator.boundingBox()
    return y + height / 2
  }
  const currentLine = page.locator('[data-testid="lyric-line"][aria-selected="true"]')
  await expect
    .poll(
      async () =>
        (await getCenterY(currentLine)) - (await getCenterY(page.getByTestId("lyric-pane")))
    )
    .toBeCloseTo(0, -1)
})

test("restores a position chosen on the seek bar after a restart", async ({ page }) => {
  await playTrack(page)
  await pressButton(page, "Pause")
  await page.getByRole("slider", { name: "Song position" }).click()
  await expect.poll(() => getAudioPositionMs(page)).toBeCloseTo(41_000, -3)

  await page.reload()

  await expect(page.getByRole("slider", { name: "Song position" })).toContainText(/0:4[01]/)
})
