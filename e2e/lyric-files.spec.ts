import { getDialog, openTab, pauseAt, pickFiles, playTrack, pressButton } from "./support/app"
import { addMusic, getFixturePath, getTrackRow } from "./support/library"
import { createTextFile, receiveSharedFile } from "./support/lyric-files"
import { getLyricLine, readLineFill } from "./support/lyric-pane"
import { expect, test } from "./support/test"

const WORD_LINE = "[00:00.20]<00:00.20>red <00:00.50>paper <00:01.30>kite<00:01.80>"
const TITLE = "Long Track"

/** Leaves the app paused on Now Playing. */
async function addTrackWithLyrics(page) {
  await addMusic(page, getFixturePath("long.mp3"))
  await expect(getTrackRow(page, TITLE)).toContainText("none")
  await playTrack(page, TITLE)
  await pauseAt(page, 0)
  const file = createTextFile("kite.lrc", WORD_LINE)
  await pickFiles(page, () => pressButton(page, "Import lyrics"), file)
  await expect(page.getByText("Lyrics imported")).toBeVisible()
}

test("acceptance 3: a word-tagged .lrc sets the word badge, and words fill in time", async ({
  page,
}) => {
  await addTrackWithLyrics(page)

  await pauseAt(page, 900)

  await expect
    .poll(async () => (await readLineFill(page, 0)).fills)
    .toEqual([1, expect.closeTo(0.5, 1), 0])
  await openTab(page, "library")
  await expect(getTrackRow(page, TITLE)).toContainText("word")
})

test("exports an .lrc with the track's tags and the imported word tags", async ({ page }) => {
  await addTrackWithLyrics(page)
  await pressButton(page, "Song menu")
  await pressButton(page, "Export lyrics")

  const file = await receiveSharedFile(page, () => pressButton(page, /^Word timing/))

  expect(file).toEqual({
    name: "Fixture Artist - Long Track.lrc",
    text: `[ti:Long Track]\n[ar:Fixture Artist]\n[al:Fixture Album]\n${WORD_LINE}\n`,
  })
})

test("restores a backup on a new phone, where adding the audio relinks it", async ({ page }) => {
  await addTrackWithLyrics(page)
  await openTab(page, "settings")
  const { name, text } = await receiveSharedFile(page, () => pressButton(page, /^Back up lyrics/))
  await page.evaluate(() => localStorage.clear())
  await page.reload()

  await pickFiles(page, () => pressButton(page, /^Restore/), createTextFile(name, text))
  await expect(getDialog(page)).toContainText("1 track is unavailable")
  await pressButton(page, "Restore")
  await expect(getDialog(page)).toContainText("Restore finished")
  await pressButton(page, "Done")

  await openTab(page, "library")
  await expect(getTrackRow(page, TITLE)).toContainText("unavailable")
  await addMusic(page, getFixturePath("long.mp3"))
  await expect(getTrackRow(page, TITLE)).toContainText("word")
  await playTrack(page, TITLE)
  await expect(getLyricLine(page, 0)).toHaveAccessibleName("red paper kite")
})

test("matches lyric files to tracks, and lets the user assign the rest", async ({ page }) => {
  await addMusic(page, getFixturePath("long.mp3"))
  await expect(getTrackRow(page, TITLE)).toBeVisible()
  await pressButton(page, "Add to Library")
  await pickFiles(page, () => pressButton(page, /^Import lyrics/), [
    createTextFile("long.lrc", WORD_LINE),
    createTextFile("download.lrc", "[00:01.00]blue sea"),
  ])

  await pressButton(page, /Choose track/)
  await getDialog(page).getByLabel("Filter by title or artist").fill("星空")
  await getDialog(page)
    .getByRole("button", { name: /星空列車/ })
    .click()
  await pressButton(page, "Import 2 files")

  await expect(getTrackRow(page, TITLE).getByText("word")).toBeVisible()
  await expect(getTrackRow(page, "星空列車").getByText("line")).toBeVisible()
})
