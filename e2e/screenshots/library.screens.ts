import { readFileSync } from "node:fs"
import NodeID3 from "node-id3"

import { closeSheet, getDialog, openTab, playTrack, pressButton } from "../support/app"
import {
  addMusic,
  getFixturePath,
  getTrackRow,
  removeAudioFile,
  swipeRowLeft,
} from "../support/library"
import { defineMainScreens } from "./capture"

const LONG_TITLE = "A Very Long Title That Does Not Fit on One Line (Extended Anniversary Remaster)"
const WORD_LYRICS = "[00:01.00]<00:01.00>Red <00:02.00>kite<00:03.00>"
const LINE_LYRICS = "[00:01.00]Red kite"
const SONGS = [
  ["Night Bus Home", "The Lamplighters", WORD_LYRICS],
  ["夕凪電車", "青井ソラ", LINE_LYRICS],
  ["Paper Lanterns", "Mika Arden", WORD_LYRICS],
  [LONG_TITLE, "The International Philharmonic Orchestra and Their Guests"],
  ["voice memo 12", ""],
  ["レモンソーダの午後", "ハルカゼ", WORD_LYRICS],
  ["Two Clocks", "Mika Arden", LINE_LYRICS],
]

function createFile(name, buffer) {
  return { name, mimeType: "audio/mpeg", buffer }
}

/** long.mp3 has 1,000 bytes per second. */
function createSongFiles() {
  const audio = Buffer.concat(Array(5).fill(readFileSync(getFixturePath("long.mp3"))))
  return SONGS.map(([title, artist, text], index) => {
    const lyricTags = text && { unsynchronisedLyrics: { language: "eng", text } }
    const tag = NodeID3.create({
      title,
      artist,
      album: "Mix",
      trackNumber: `${index + 1}`,
      ...lyricTags,
    })
    const sizeBytes = (170 + ((index * 53) % 110)) * 1000
    return createFile(
      `0${index + 1} ${title}.mp3`,
      Buffer.concat([tag, audio.subarray(1000, sizeBytes)])
    )
  })
}

function openTrackMenu(page, strings, title) {
  return pressButton(page, strings.library.trackMenu.replace("{{title}}", title))
}

defineMainScreens("library import", async ({ page, capture, strings }) => {
  await page.getByTestId("track-row").waitFor()
  await capture("library-empty")
  await pressButton(page, strings.library.add)
  await capture("library-add")
  await closeSheet(page)
  await openTrackMenu(page, strings, "星空列車")
  await pressButton(page, strings.library.reset.action)
  await capture("library-reset")
  await pressButton(page, strings.common.cancel)

  await page.evaluate(() => {
    const digest = crypto.subtle.digest.bind(crypto.subtle)
    let callCount = 0
    crypto.subtle.digest = async (...parameters) => {
      if (++callCount === 4)
        await new Promise((resolve) => window.addEventListener("resume", resolve))
      return digest(...parameters)
    }
  })
  const songFiles = createSongFiles()
  const badFiles = [
    createFile("Booklet.mp3", Buffer.from("Liner notes")),
    createFile(`${LONG_TITLE}.m4a`, readFileSync(getFixturePath("tagged.m4a")).subarray(0, 1500)),
    createFile("新しい録音.wav", Buffer.alloc(0)),
  ]
  await addMusic(page, [...songFiles, songFiles[0], ...badFiles], strings)
  await page.getByText(songFiles[3].name).waitFor()
  await capture("library-importing")
  await page.evaluate(() => window.dispatchEvent(new Event("resume")))
  await getDialog(page).waitFor()
  await capture("library-import-summary")
})

defineMainScreens("library", async ({ page, capture, strings }) => {
  await addMusic(page, createSongFiles(), strings)
  await page.getByText(strings.addMusic.outcomes.added_other.replace(/{{.*}}/, "7")).waitFor()
  await removeAudioFile(page, "Paper Lanterns")
  await playTrack(page, "Night Bus Home")
  await openTab(page, "library")
  await capture("library")

  await openTrackMenu(page, strings, "夕凪電車")
  await capture("library-track-menu")
  await pressButton(page, strings.library.edit.heading)
  await page.getByRole("textbox", { name: strings.library.edit.title, exact: true }).fill("")
  await capture("library-edit")
  await pressButton(page, strings.common.cancel)
  await getDialog(page).waitFor({ state: "detached" })
  await getTrackRow(page, "Paper Lanterns").click()
  await capture("library-unavailable")
  await closeSheet(page)

  await swipeRowLeft(page, "Night Bus Home")
  await capture("library-delete")
  await pressButton(page, strings.common.cancel)
  await getTrackRow(page, "夕凪電車").click({ delay: 1500 })
  await getTrackRow(page, "Paper Lanterns").click()
  await capture("library-selection")
  await pressButton(page, strings.library.endSelection)

  await pressButton(page, new RegExp(strings.library.filterByLyrics))
  await capture("library-filter")
  await getDialog(page).getByRole("radio", { name: strings.library.timings.word }).click()
  await getDialog(page).waitFor({ state: "detached" })
  await page.getByPlaceholder(strings.library.filterPlaceholder).fill("zebra")
  await capture("library-no-matches")
})
