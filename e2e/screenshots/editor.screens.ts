import { closeSheet, pauseAt, pressButton } from "../support/app"
import {
  chooseAction,
  openSampleEditor,
  openTypeLyrics,
  removeSampleLyrics,
  tapAtPositions,
} from "../support/editor"
import { defineMainScreens, defineScreens } from "./capture"

const LYRIC_TEXT = `Paper lanterns on the water
Carry every word we never said
(Oh, don’t look back)
And if the morning finds us somewhere far beyond the harbor lights, we’ll sing it again
Paper lanterns on the water
Drifting home`

defineMainScreens("editor", async ({ page, capture, strings }) => {
  await openSampleEditor(page, strings)
  await pressButton(page, /^見つけた.*0:12/)
  await capture("editor-word")
  await page.getByRole("tab", { name: strings.editor.modes.line }).click()
  await capture("editor-line")
  await page.getByTestId("editor-line").nth(1).getByRole("button").first().click()
  await capture("editor-line-sheet")
  await closeSheet(page)
  await pressButton(page, strings.editor.menu.open)
  await chooseAction(page, strings.editor.shift.title)
  await chooseAction(page, "+100 ms")
  await capture("editor-shift")
  await closeSheet(page)
  await page.getByRole("switch", { name: strings.editor.preview }).click()
  await pauseAt(page, 14_000)
  await capture("editor-preview")
})

defineMainScreens("editor from text", async ({ page, capture, strings }) => {
  await removeSampleLyrics(page)
  await openTypeLyrics(page, strings)
  await capture("editor-type-empty")
  await page.getByRole("textbox").fill(LYRIC_TEXT)
  await capture("editor-type")
  await pressButton(page, strings.editor.type.start)
  await capture("editor-untimed")
  await tapAtPositions(page, [6000, 6670, 7330, 7700, 8000, 11_000, 11_660, 12_400])
  await capture("editor-tapping")
  await tapAtPositions(page, [12_000])
  await capture("editor-refused")
})

defineScreens("editor sheets", async ({ page, capture }) => {
  await openSampleEditor(page)
  await pressButton(page, "Editor menu")
  await capture("editor-menu")
  await chooseAction(page, "Lyrics language")
  await capture("editor-language")
  await closeSheet(page)
  await pressButton(page, /^End of 帰れない/)
  await pressButton(page, "Options for 帰れない")
  await capture("editor-word-sheet")
  await chooseAction(page, "Edit reading")
  await capture("editor-reading")
  await chooseAction(page, "Cancel")
  await pressButton(page, "Options for 帰れない")
  await chooseAction(page, "Split word")
  await page.getByRole("checkbox", { name: "Split before な" }).click()
  await capture("editor-split")
  await chooseAction(page, "Split")
  await pressButton(page, "Edit text")
  await capture("editor-inline-text")
  await pressButton(page, "Done")
  await pressButton(page, "Close editor")
  await capture("editor-leave")
  page.on("dialog", (dialog) => dialog.accept())
  await page.reload()
  await page.getByRole("button", { name: "Continue draft" }).waitFor()
  await capture("editor-draft")
  await page.evaluate(() => localStorage.setItem("track-data:sample:draft", "{"))
  await page.reload()
  await page.getByRole("button", { name: "Discard draft" }).waitFor()
  await capture("editor-draft-unreadable")
  await page.goto("/editor?trackId=deleted")
  await page.getByText("Song not found").waitFor()
  await capture("editor-missing-track")
})

defineScreens("editor failures", async ({ page, capture }) => {
  await page.addInitScript(() => {
    BaseAudioContext.prototype.decodeAudioData = () => Promise.reject(new Error("decoding failed"))
  })
  await removeSampleLyrics(page)
  await openTypeLyrics(page)
  await page.getByRole("textbox").fill("la ".repeat(1000))
  await pressButton(page, "Start timing")
  await capture("editor-type-error")
  await page.getByRole("textbox").fill("Drifting home\nDrifting home")
  await pressButton(page, "Start timing")
  await page.getByRole("switch", { name: "Reuse timing" }).click()
  await tapAtPositions(page, [6000, 7000])
  await capture("editor-reuse-no-waveform")
  await tapAtPositions(page, [9000])
  await capture("editor-finished")
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("storage is full")
    }
  })
  await pressButton(page, "Save")
  await capture("editor-save-failed")
})
