import {
  getDialog,
  getVisibleByTestId,
  openTab,
  pauseAt,
  playTrack,
  pressButton,
} from "./support/app"
import { trackAudioElement } from "./support/audio"
import { chooseAction, openSampleEditor, removeSampleLyrics } from "./support/editor"
import {
  answerLoginPage,
  getResultRow,
  getSearchInput,
  resetServer,
  sendAsAccount,
  signIn,
} from "./support/online"
import { expect, test } from "./support/test"

const SAMPLE_TITLE = "星空列車"

test.afterEach(resetServer)

async function applyToSample(page, resultTitle) {
  await getResultRow(page, resultTitle).getByRole("button").click()
  await pressButton(page, "Apply to track")
  await getDialog(page).getByTestId("track-picker-row").filter({ hasText: SAMPLE_TITLE }).click()
  await page.getByText(`Lyrics added to “${SAMPLE_TITLE}”`).waitFor()
}

async function addFavorite(page, resultTitle) {
  await getResultRow(page, resultTitle).getByRole("switch").click()
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => /^favorite-cache:.*:file:/.test(key))
  )
}

test("acceptance 10: Search shows the sign-in card, and local playback still works", async ({
  page,
}) => {
  await openTab(page, "search")

  await expect(page.getByRole("button", { name: "Sign in with Google" })).toBeVisible()
  await expect(page.getByRole("button", { name: "Sign in with Apple" })).toBeVisible()
  await playTrack(page)
  await expect(getVisibleByTestId(page, "lyric-pane")).toBeVisible()
})

test("a sign-in cancelled at the provider shows a message", async ({ page }) => {
  await openTab(page, "search")

  await answerLoginPage(page, "Sign in with Apple", "Cancel")

  await expect(page.getByText("Sign-in was canceled or refused.")).toBeVisible()
})

test("acceptance 11: a favorite is listed from the cache, and applies, while offline", async ({
  page,
  context,
}) => {
  await openTab(page, "search")
  await signIn(page, "Aoi")
  await getSearchInput(page).fill("harbor")
  await expect(page.getByTestId("result-row")).toHaveCount(2)
  await addFavorite(page, "Paper Lanterns")

  await context.setOffline(true)

  await expect(page.getByText("You’re offline.")).toBeVisible()
  await expect(page.getByTestId("result-row")).toHaveText([/Paper Lanterns/])
  await applyToSample(page, "Paper Lanterns")
})

test("scrolling loads the following pages", async ({ page }) => {
  await openTab(page, "search")
  await signIn(page, "Chika")
  await getSearchInput(page).waitFor()
  for (let number = 1; number <= 45; number++)
    await sendAsAccount(page, "POST", "/lyrics", {
      title: `Etude no. ${number}.`,
      artist: "Bulk",
      content: "[00:01.00]la",
    })
  await getSearchInput(page).fill("etude")
  await getResultRow(page, "Etude no. 45.").hover()

  await expect(async () => {
    await page.mouse.wheel(0, 1000)
    await expect(getResultRow(page, "Etude no. 1.")).toBeInViewport({ timeout: 500 })
  }).toPass()
})

test("one account publishes and deletes its data, and another finds, favorites and applies", async ({
  page,
  browser,
}) => {
  test.slow()
  const authorPage = await browser.newPage()
  const publishedTitle = `${SAMPLE_TITLE} 100%`

  await test.step("Aoi signs in from the editor and publishes", async () => {
    await trackAudioElement(authorPage)
    await authorPage.goto("/")
    await openSampleEditor(authorPage)
    await pressButton(authorPage, "Editor menu")
    await chooseAction(authorPage, "Publish")
    await signIn(authorPage, "Aoi")
    await getDialog(authorPage).getByRole("textbox", { name: "Title" }).fill(publishedTitle)
    await chooseAction(authorPage, "Publish")
    await expect(authorPage.getByText("Lyrics published")).toBeVisible()
    await authorPage.goto("/settings")
  })

  await test.step("Ben finds, favorites and applies the lyrics", async () => {
    await removeSampleLyrics(page)
    await playTrack(page)
    await pauseAt(page, 0)
    await pressButton(page, "Find online")
    await signIn(page, "Ben", "Sign in with Apple")
    await addFavorite(page, publishedTitle)
    await applyToSample(page, publishedTitle)
    await expect(getVisibleByTestId(page, "lyric-pane")).toContainText("今夜")
  })

  await test.step("Aoi sees Ben's favorite, and deletes her online data", async () => {
    await openTab(authorPage, "search")
    await authorPage.getByRole("radio", { name: "Mine" }).click()
    await expect(
      authorPage.getByRole("switch", { name: `${publishedTitle}, 1 favorite` })
    ).not.toBeChecked()
    await openTab(authorPage, "settings")
    await pressButton(authorPage, "Delete online data")
    await pressButton(authorPage, "Delete")
    await expect(authorPage.getByText("Your online data was deleted")).toBeVisible()
    await authorPage.close()
  })

  await test.step("Ben loses the favorite and keeps the applied lyrics", async () => {
    await page.goto("/search")
    await page.getByRole("radio", { name: "Favorites" }).click()
    await expect(page.getByText("No favorites yet")).toBeVisible()
    await playTrack(page)
    await expect(getVisibleByTestId(page, "lyric-pane")).toContainText("今夜")
  })
})
