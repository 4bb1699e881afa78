import { closeSheet, getDialog, openTab, pickFiles, playTrack, pressButton } from "../support/app"
import { addMusic, getFixturePath } from "../support/library"
import { createTextFile } from "../support/lyric-files"
import { defineMainScreens, defineScreens } from "./capture"

const WORD_TEXT = "[00:01.00]<00:01.00>Paper <00:02.00>kite<00:03.00>\n[00:04.00]Over the harbor"
const LINE_TEXT = "[00:01.00]Paper kite\n[00:04.00]Over the harbor"
const FAULTY_TEXT = [
  "[00:09.00]<00:09.00>Before <00:08.00>dawn",
  WORD_TEXT,
  "La la la",
  "La la",
  ...Array.from({ length: 20 }, (_, index) => `[05:${10 + index}.00]v2: I look for you\n`),
].join("\n")

const SONGS = [
  ["Paper Lanterns", "The Harbor Lights"],
  ["夕凪電車", "ミカ"],
  ["Night Bus Home (Live at the Old Harbor Theatre, Second Night, Remastered)", "Ren & the Kites"],
  ["Two Clocks", ""],
  ["雨宿り", "ソラノオト"],
  ["Kitchen Radio", "Aoi"],
  ["Kitchen Radio (Acoustic)", "Aoi"],
]

function createBackupFile({ damagedLyricCount = 0 } = {}) {
  const timestamp = "2027-01-02T09:30:00.000Z"
  const header = {
    format: "utaori-backup",
    formatVersion: 1,
    createdAt: timestamp,
    trackCount: SONGS.length,
    settings: { globalOffsetMs: 120, lyricSize: "large" },
  }
  const tracks = SONGS.map(([title, artist], index) => ({
    id: `track${index}`,
    title,
    artist,
    album: null,
    trackNumber: null,
    durationMs: 180_000 + index * 13_000,
    originalFileName: `${title}.mp3`,
    sourceHash: title,
    activeLyricId: "first",
    addedAt: timestamp,
    syncOffsetMs: index === 0 ? 80 : null,
    lyricIds: ["first"],
  }))
  const lyrics = tracks.slice(damagedLyricCount).map((track) => ({
    formatVersion: 1,
    data: {
      id: "first",
      trackId: track.id,
      format: "lrc",
      timing: "line",
      language: "en",
      source: "edited",
      updatedAt: timestamp,
      lines: [{ text: track.title, startMs: 0, endMs: null, voice: 1, words: [] }],
    },
  }))
  const lines = [header, ...tracks, ...lyrics].map((record) => JSON.stringify(record))
  return createTextFile("utaori-backup.jsonl", lines.join("\n"))
}

async function pickBackup(page, strings, file = createBackupFile()) {
  await openTab(page, "settings")
  await pickFiles(
    page,
    () => pressButton(page, new RegExp(strings.backup.restoreDescription)),
    file
  )
}

/** Lets `allowedReadCount` file reads finish and blocks the rest, so that progress stays on screen. */
function blockFileReads(page, allowedReadCount) {
  return page.evaluate((remainingCount) => {
    const { arrayBuffer } = Blob.prototype
    Blob.prototype.arrayBuffer = function () {
      return remainingCount-- > 0 ? arrayBuffer.call(this) : new Promise(() => {})
    }
  }, allowedReadCount)
}

function failStorageWrites(page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("storage is full")
    }
  })
}

async function openMatchScreen(page, strings, beforePick) {
  await page.goto("/match-lyrics")
  await page.getByText(strings.lyricMatching.emptyTitle).waitFor()
  await beforePick?.()
  await pickFiles(page, () => pressButton(page, strings.lyricMatching.chooseFiles), [
    createTextFile("Paper Lanterns.lrc", WORD_TEXT),
    createTextFile("夕凪電車.lrc", FAULTY_TEXT),
    createTextFile(`${SONGS[2][0]}.lrc`, LINE_TEXT),
    createTextFile("Two Clocks.txt", "Paper kite"),
    createTextFile("kitchen_radio_final.lrc", WORD_TEXT),
    createTextFile("lyrics (3).lrc", LINE_TEXT),
    createTextFile("booklet.pdf", "%PDF-1.7"),
    createTextFile("notes.txt", ""),
    createTextFile("雨宿り.alrc", '{"l":['),
  ])
}

defineMainScreens("lyric files", async ({ page, capture, strings }) => {
  async function chooseMenuRow(name) {
    await pressButton(page, strings.nowPlaying.menu)
    await getDialog(page).getByRole("button", { name }).click()
  }
  function importFile(name, text) {
    const openPicker = () => chooseMenuRow(strings.common.importLyrics)
    return pickFiles(page, openPicker, createTextFile(name, text))
  }

  await playTrack(page)
  await chooseMenuRow(strings.lyricExport.title)
  await capture("lyric-export")
  await closeSheet(page)
  await importFile("Paper Kite (radio edit).lrc", FAULTY_TEXT)
  await capture("lyric-import-warnings")
  await closeSheet(page)

  await page.evaluate(() => localStorage.setItem("track-data:sample:lyric:damaged", "{"))
  await chooseMenuRow(strings.lyricVersions.title)
  await capture("lyric-versions")
  await getDialog(page).getByRole("button").first().click()
  await capture("lyric-version-delete")
  await pressButton(page, strings.common.cancel)
  await getDialog(page).getByRole("radio").first().click()

  await importFile("kite.lrc", WORD_TEXT)
  await capture("lyric-import-clean")
  await importFile("booklet.pdf", "%PDF-1.7")
  await capture("lyric-import-error")
})

defineMainScreens("restore and match", async ({ page, capture, strings }) => {
  await pickBackup(page, strings, createBackupFile({ damagedLyricCount: 1 }))
  await capture("restore-preview")
  await pressButton(page, strings.backup.restore)
  await capture("restore-summary")
  await pressButton(page, strings.common.done)
  await capture("settings-backup")

  await openMatchScreen(page, strings)
  await page.getByTestId("match-row").first().waitFor()
  await capture("match-lyrics")
  await pressButton(page, /^kitchen_radio/)
  await capture("track-picker")
  await getDialog(page).getByLabel(strings.trackPicker.filter).fill("zebra")
  await capture("track-picker-empty")
  await closeSheet(page)
  await pressButton(page, strings.lyricMatching.import_other.replace("{{count}}", "3"))
  await capture("match-lyrics-imported")
})

defineScreens("restore and match states", async ({ page, capture, strings }) => {
  for (const [name, breakDevice] of [
    ["restore-progress", () => blockFileReads(page, 0)],
    ["restore-failed", () => failStorageWrites(page)],
  ]) {
    await pickBackup(page, strings)
    await page.getByText(strings.backup.dialog.preview.title).waitFor()
    await breakDevice()
    await pressButton(page, strings.backup.restore)
    await capture(name)
    await page.reload()
  }
  await pickBackup(page, strings)
  await pressButton(page, strings.backup.restore)
  await pressButton(page, strings.common.done)
  await pickBackup(page, strings)
  await capture("restore-up-to-date")

  await openMatchScreen(page, strings, async () => {
    await capture("match-lyrics-empty")
    await blockFileReads(page, 8)
  })
  await capture("match-lyrics-reading")
  await openMatchScreen(page, strings, () => failStorageWrites(page))
  await pressButton(page, "Import 4 files")
  await capture("match-lyrics-failed")
})

defineMainScreens("no lyrics", async ({ page, capture, strings }) => {
  await addMusic(page, getFixturePath("long.mp3"), strings)
  await playTrack(page, "Long Track")
  await capture("lyric-actions")
  await pressButton(page, strings.nowPlaying.menu)
  await capture("lyric-actions-menu")
})
