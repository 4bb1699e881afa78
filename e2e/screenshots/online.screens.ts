import { closeSheet, getDialog, openTab, playTrack, pressButton } from "../support/app"
import { chooseAction, openSampleEditor } from "../support/editor"
import {
  answerLoginPage,
  clearFault,
  getResultRow,
  getSearchInput,
  resetServer,
  sendAsAccount,
  setFault,
  signIn,
} from "../support/online"
import { test } from "../support/test"
import { defineMainScreens, defineScreens } from "./capture"

const LONG_LYRIC = {
  title: "A Very Long Title About the Last Train That Leaves the Harbor Town Before the First Snow",
  artist: "The North Window Community Choir and the Harbor Lights Youth Orchestra",
  content:
    "[00:01.00]A line that is long enough to wrap twice on the narrow screen of a small phone\n[00:01.00]小さな画面では二度折り返すほど長い行\n[12:04.00]A short one",
}

test.afterEach(resetServer)

function selectFilter(page, label) {
  return page.getByRole("radio", { name: label, exact: true }).click()
}

defineMainScreens("search", async ({ page, capture, strings }) => {
  const { online } = strings
  await openTab(page, "search")
  await capture("search-signed-out")
  await signIn(page, "Aoi", online.signIn.apple)
  await getResultRow(page, "夕凪電車").getByRole("switch").click()
  await capture("search")

  await getSearchInput(page, strings).fill("雨")
  await getResultRow(page, "夕凪電車").waitFor({ state: "hidden" })
  await getResultRow(page, "雨宿り").getByRole("button").click()
  await capture("shared-preview")
  await pressButton(page, online.preview.menu)
  await capture("shared-preview-menu")
  await pressButton(page, online.report.title)
  await getDialog(page).getByRole("radio").first().click()
  await capture("shared-report")
  await closeSheet(page)
  await pressButton(page, online.preview.menu)
  await getDialog(page).getByRole("button", { name: "@mika" }).click()

  await getSearchInput(page, strings).fill("")
  await page.context().setOffline(true)
  await capture("search-offline")
  await page.context().setOffline(false)

  await openTab(page, "settings")
  await capture("account")
  await pressButton(page, new RegExp(online.hiddenAuthors.title))
  await capture("account-hidden-authors")
  await closeSheet(page)
  await pressButton(page, online.account.deleteData)
  await capture("account-delete")
})

defineScreens("search states", async ({ page, capture, strings }) => {
  const { online, common } = strings
  await playTrack(page)
  await pressButton(page, strings.nowPlaying.menu)
  await pressButton(page, common.findOnline)
  await answerLoginPage(page, online.signIn.google, "Cancel")
  await capture("search-sign-in-cancelled")
  await setFault({ kind: "timeout", pathPrefix: "/lyrics" })
  await signIn(page, "Aoi")
  await capture("search-loading")
  await page.getByText(online.errors.timeout).waitFor()
  await capture("search-timeout")
  await clearFault()
  await pressButton(page, common.retry)
  await capture("search-no-results")

  await pressButton(page, online.search.stopFinding)
  await getSearchInput(page).fill("")
  await selectFilter(page, online.search.filters.mine)
  await capture("search-mine-empty")
  await selectFilter(page, online.search.filters.favorites)
  await capture("search-favorites-empty")

  await sendAsAccount(page, "POST", "/lyrics", LONG_LYRIC)
  await selectFilter(page, online.search.filters.mine)
  const row = getResultRow(page, LONG_LYRIC.title)
  await row.waitFor()
  await setFault({ kind: "internal_error" })
  await row.getByRole("button").click()
  await capture("shared-preview-error")
  await clearFault()
  await pressButton(page, common.retry)
  await capture("shared-preview-long")
  await pressButton(page, online.preview.menu)
  await pressButton(page, online.unpublish.action)
  await capture("shared-unpublish")
  await pressButton(page, common.cancel)
  await pressButton(page, common.back)

  await Promise.all([page.waitForResponse(/\/favorites\/r/), row.getByRole("switch").click()])
  await setFault({ kind: "internal_error" })
  await getSearchInput(page).fill("train")
  await selectFilter(page, online.search.filters.all)
  await page.getByText(online.search.savedFavorites).waitFor()
  await row.getByRole("switch").click()
  await capture("search-error-with-favorites")
})

defineScreens(
  "publish",
  async ({ page, capture, strings }) => {
    const { online, editor } = strings
    await openSampleEditor(page, strings)
    await pressButton(page, editor.menu.open)
    await chooseAction(page, editor.menu.publish)
    await getDialog(page).getByText(online.publish.signInFirst).waitFor()
    await capture("publish-signed-out")
    await signIn(page, "Aoi", online.signIn.google)
    const artistInput = getDialog(page).getByRole("textbox", { name: online.publish.fields.artist })
    await artistInput.waitFor()
    await capture("publish")

    await setFault({ kind: "unavailable" })
    await chooseAction(page, online.publish.action)
    await getDialog(page).getByText(online.errors.server).waitFor()
    await artistInput.fill("")
    await capture("publish-errors")
  },
  ["light", "japanese", "small"]
)
