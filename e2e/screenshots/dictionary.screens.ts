import {
  closeSheet,
  getDialog,
  openTab,
  pauseAt,
  pickFiles,
  playTrack,
  pressButton,
} from "../support/app"
import { longPressFirstSense, tapWord } from "../support/dictionary"
import { createTextFile } from "../support/lyric-files"
import { defineMainScreens, defineScreens } from "./capture"

const IMPORTED_LYRICS = [
  "[00:01.00]宇宙を見上げて Hello",
  "[00:05.00]v2: 忘れさせられたくなかった",
  "[00:09.00]v3: 宇宙に虹を掛ける",
].join("\n")

async function importLyrics(page, strings, text) {
  await pressButton(page, strings.nowPlaying.menu)
  await pickFiles(
    page,
    () => pressButton(page, strings.common.importLyrics),
    createTextFile("song.lrc", text)
  )
  await page.getByText("Lyrics imported").first().waitFor()
  await page.getByText("Lyrics imported").first().waitFor({ state: "detached" })
}

defineMainScreens("dictionary", async ({ page, capture, strings }) => {
  const { dictionary, common } = strings
  await openTab(page, "settings")
  await page.getByRole("switch", { name: strings.settings.advancedEnabled.label }).click()
  await playTrack(page)
  await pauseAt(page, 9000)
  await pressButton(page, new RegExp(strings.playback.speed))
  await page.getByRole("radio", { name: "0.75×" }).click()
  await closeSheet(page)
  await capture("readings")
  await tapWord(page, "帰れない", "帰")
  await capture("dictionary")
  await pressButton(page, dictionary.correction.title)
  await capture("dictionary-correction")
  await pressButton(page, common.cancel)
  await longPressFirstSense(page)
  await capture("dictionary-selection")
  await pressButton(page, dictionary.loopLine)
  await capture("readings-loop")
})

defineScreens("translate on web", async ({ page, capture, strings }) => {
  await playTrack(page)
  await pauseAt(page, 9000)
  await tapWord(page, "帰れない", "は")
  await capture("dictionary-particle")
  await page.context().setOffline(true)
  await pressButton(page, strings.dictionary.translateLine)
  await capture("translation-offline")
  await page.context().setOffline(false)
  await capture("translation-loading")
  await page.getByText(strings.dictionary.web.loading).waitFor({ state: "detached" })
  await capture("translation")
})

defineScreens(
  "generated readings",
  async ({ page, capture, strings }) => {
    await playTrack(page)
    await pauseAt(page, 6000)
    await importLyrics(page, strings, IMPORTED_LYRICS)
    await tapWord(page, "忘れさせ", "忘")
    await capture("dictionary-long-word")
    await closeSheet(page)
    await tapWord(page, "掛ける", "掛")
    await capture("dictionary-long-entry")
    await closeSheet(page)
    await tapWord(page, "Hello", "Hello")
    await capture("dictionary-no-entry")
    await closeSheet(page)
    await capture("readings-generated")
    await tapWord(page, "掛ける", "宇宙")
    await pressButton(page, strings.dictionary.correction.title)
    await getDialog(page).getByRole("textbox").fill("空")
    await pressButton(page, strings.common.save)
    await capture("dictionary-correction-error")
    await getDialog(page).getByRole("textbox").fill("sora")
    await pressButton(page, strings.common.save)
    await capture("dictionary-corrected")
  },
  ["light", "small"]
)

defineScreens("unusable assets", async ({ page, capture }) => {
  const stalledRoute = new Promise((resolve) => page.route("**/dictionary-index*", resolve))
  await page.reload()
  await playTrack(page)
  await pauseAt(page, 9000)
  await tapWord(page, "帰れない", "帰")
  await capture("dictionary-loading")
  await (await stalledRoute).fulfill({ body: "damaged" })
  await capture("dictionary-error")

  await page.route("**/lexicon*", (route) => route.abort())
  await page.reload()
  await capture("readings-error")
})

defineMainScreens("about", async ({ page, capture, strings }) => {
  const { about, common } = strings
  await openTab(page, "settings")
  await page.getByText(about.licenses.title).scrollIntoViewIfNeeded()
  await capture("about")
  await pressButton(page, about.privacy.title)
  await capture("about-privacy")
  await pressButton(page, common.back)
  await pressButton(page, about.credits.title)
  await capture("about-credits")
  await pressButton(page, about.credits.ipadicNotice)
  await capture("about-ipadic")
  await closeSheet(page)
  await pressButton(page, common.back)
  await pressButton(page, about.licenses.title)
  await capture("about-licenses")
  await page.getByPlaceholder(about.licenses.filter).fill("no such package")
  await capture("about-licenses-empty")
  await page.getByPlaceholder(about.licenses.filter).fill("zustand")
  await pressButton(page, /zustand/)
  await capture("about-license")
})
