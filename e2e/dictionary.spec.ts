import * as ja from "../src/i18n/ja"
import { closeSheet, getDialog, openTab, pauseAt, playTrack, pressButton } from "./support/app"
import { waitForAudioPosition } from "./support/audio"
import { longPressFirstSense, tapWord } from "./support/dictionary"
import { getLyricLine } from "./support/lyric-pane"
import { expect, test } from "./support/test"

async function openFirstLineWord(page, text) {
  await playTrack(page)
  await pauseAt(page, 9000)
  await tapWord(page, "帰れない", text)
}

test("acceptance 7: offline, a tap on 帰れない shows 帰る with a potential negative note", async ({
  page,
  context,
}) => {
  await page.getByTestId("track-row").waitFor()
  await context.setOffline(true)

  await openFirstLineWord(page, "れない")

  await expect(getDialog(page).getByRole("heading", { name: "帰れない" })).toBeVisible()
  await expect(getDialog(page).getByLabel("Base form: 帰る")).toBeVisible()
  await expect(getDialog(page).getByText("potential negative")).toBeVisible()
})

test.describe("in Japanese", () => {
  test.use({ locale: "ja-JP" })

  test("acceptance 9: the romaji toggle appears once Advanced Settings is on", async ({ page }) => {
    const { showFurigana, showRomaji, advancedEnabled } = ja.settings
    const romajiToggle = page.getByRole("switch", { name: showRomaji.label, exact: true })
    await playTrack(page)
    await expect(page.getByRole("switch", { name: showFurigana.label })).toBeVisible()
    await expect(romajiToggle).toBeHidden()

    await openTab(page, "settings")
    await page.getByRole("switch", { name: advancedEnabled.label }).click()
    await openTab(page, "nowPlaying")

    await expect(romajiToggle).toBeChecked()
  })
})

test("copies and translates the selected part of a sense", async ({ page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"])
  await openFirstLineWord(page, "帰")
  await longPressFirstSense(page)
  await getDialog(page)
    .getByRole("textbox")
    .dblclick({ position: { x: 80, y: 22 } })

  await pressButton(page, "Copy")
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe("return")
  await pressButton(page, "Translate on web")

  await expect(page.getByRole("link")).toHaveAttribute("href", /&text=return$/)
})

test("keeps a corrected reading after a restart", async ({ page }) => {
  await openFirstLineWord(page, "今夜")
  await pressButton(page, "Correct reading")
  await getDialog(page).getByRole("textbox").fill("koyoi")
  await pressButton(page, "Save")
  await expect(getDialog(page).getByRole("heading", { name: "今夜" })).toContainText("こよい")
  await closeSheet(page)

  await page.reload()

  await expect(getLyricLine(page, 0)).toContainText("こよい")
})

test("loops a line until the loop is stopped", async ({ page }) => {
  await openFirstLineWord(page, "帰")
  await page.evaluate(() => {
    window.seekCount = 0
    window.audioElement.addEventListener("seeking", () => window.seekCount++)
  })

  await pressButton(page, "Loop line")
  await expect.poll(() => page.evaluate(() => window.seekCount)).toBeGreaterThan(1)
  await getDialog(page).waitFor({ state: "detached" })
  await pressButton(page, "Stop looping")

  await waitForAudioPosition(page, 11_500)
})
