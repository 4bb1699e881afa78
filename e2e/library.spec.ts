import { getDialog, openTab, pickFiles, playTrack, pressButton } from "./support/app"
import { getAudioPositionMs, waitForAudioPosition } from "./support/audio"
import {
  addMusic,
  getFixturePath,
  getTrackRow,
  removeAudioFile,
  swipeRowLeft,
} from "./support/library"
import { expect, test } from "./support/test"

const TAGGED_FILE_PATHS = ["mp3", "m4a", "flac", "ogg", "wav"].map((extension) =>
  getFixturePath(`tagged.${extension}`)
)

/** The list recycles its rows, so their order in the DOM is not their order on the screen. */
function readRowTitles(page) {
  return page.getByTestId("track-row").evaluateAll((rows) =>
    rows
      .map((row) => ({ top: row.getBoundingClientRect().top, title: row.innerText.split("\n")[0] }))
      .filter(({ top }) => top > 0)
      .sort((first, second) => first.top - second.top)
      .map(({ title }) => title)
  )
}

test('acceptance 2: a picked MP3 appears with "none" lyrics and plays', async ({ page }) => {
  await addMusic(page, getFixturePath("long.mp3"))

  await expect(getTrackRow(page, "Long Track")).toHaveText("Long TrackFixture Artist·1:00none")
  await playTrack(page, "Long Track")
  await waitForAudioPosition(page, 500)
  await expect(page.getByText("This song has no lyrics yet")).toBeVisible()
})

test("an MP3 that was given a seek table plays after a restart", async ({ page }) => {
  await addMusic(page, "src/modules/tracks/seek-table/__tests__/fixtures/vbr-without-xing.mp3")
  await expect(page.getByText("1 song added")).toBeVisible()

  await page.reload()
  await playTrack(page, "0:04")

  expect(await getAudioPositionMs(page)).toBeGreaterThan(0)
})

test("the filtered list is the queue", async ({ page }) => {
  await addMusic(page, [
    ...TAGGED_FILE_PATHS,
    getFixturePath("long.mp3"),
    getFixturePath("white-cover.mp3"),
  ])
  await expect(page.getByText("8 songs")).toBeVisible()

  await page.getByPlaceholder("Title, artist or album").pressSequentially("LONG")
  await pressButton(page, "Sort by: Date added")
  await getDialog(page).getByRole("radio", { name: "Artist" }).click()
  await expect
    .poll(() => readRowTitles(page))
    .toEqual(["Long Track", expect.stringContaining("A Very Long")])
  await playTrack(page, "Long Track")
  await pressButton(page, "Next track")
  await openTab(page, "library")

  await expect(getTrackRow(page, "A Very Long").getByTestId("playing-bars")).toBeVisible()
})

test("a swipe deletes a track after confirmation", async ({ page }) => {
  await addMusic(page, TAGGED_FILE_PATHS.slice(0, 3))
  await expect(page.getByText("3 songs added")).toBeVisible()

  await swipeRowLeft(page, "Tagged M4A")
  await pressButton(page, "Delete")

  const expectedTitles = ["Tagged MP3", "Tagged FLAC", "星空列車"]
  await expect.poll(() => readRowTitles(page)).toEqual(expectedTitles)
  await page.reload()
  await expect.poll(() => readRowTitles(page)).toEqual(expectedTitles)
})

test("a track whose file is missing is relinked with its lyrics", async ({ page }) => {
  await addMusic(page, getFixturePath("uslt.mp3"))
  await expect(page.getByText("1 song added")).toBeVisible()
  await removeAudioFile(page, "USLT Lyrics")
  const row = getTrackRow(page, "USLT Lyrics")
  await expect(row).toContainText("unavailable")

  await row.click()
  await pickFiles(page, () => pressButton(page, "Relink audio file"), getFixturePath("long.mp3"))

  await expect(row).toContainText("1:00word")
  await playTrack(page, "USLT Lyrics")
})
