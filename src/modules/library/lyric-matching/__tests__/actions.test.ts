import { beforeEach, expect, it } from "vitest"

import { loadTracks } from "@/modules/tracks/actions"
import { getTrack } from "@/modules/tracks/store"

import { seedTrack } from "../../../../../dev/testing/seed"
import { createTestServices } from "../../../../../dev/testing/test-services"
import { assignTrack, importMatchedFiles, loadLyricFiles } from "../actions"
import { resetLyricMatching, useLyricMatchingStore } from "../store"

const LINE_TEXT = "[00:01.00]red"
const WORD_TEXT = "[00:01.00]<00:01.00>red <00:02.00>kite"

beforeEach(resetLyricMatching)

/** Loads the files on a phone with the tracks "kite" and "sea". */
async function loadFiles(contentByName) {
  const services = createTestServices()
  await seedTrack(services, "kite")
  await seedTrack(services, "sea")
  await loadTracks(services)
  services.filePicker.nextFiles = Object.entries(contentByName).map(([name, content]) => ({
    name,
    content,
  }))
  await loadLyricFiles(services, await services.filePicker.pickFiles({}))
  return services
}

function getRows() {
  return useLyricMatchingStore.getState().rows
}

it("matches by file name or by tags, and lists unmatched files first", async () => {
  await loadFiles({
    "kite.lrc": LINE_TEXT,
    "empty.lrc": "",
    "download.lrc": `[ti:Title sea]\n[ar:Artist sea]\n${LINE_TEXT}`,
    "other.lrc": LINE_TEXT,
  })

  expect(getRows()).toMatchObject([
    { fileName: "other.lrc", status: "unmatched" },
    { fileName: "kite.lrc", trackId: "kite" },
    { fileName: "download.lrc", trackId: "sea" },
    { fileName: "empty.lrc", errorCode: "empty_file" },
  ])
})

it("does not match an unreadable file that is named after a track", async () => {
  await loadFiles({ "kite.lrc": "" })

  expect(getRows()).toMatchObject([{ status: "invalid", trackId: null }])
})

it("imports a file to the track that the user chose", async () => {
  const services = await loadFiles({ "kite.lrc": LINE_TEXT })

  assignTrack(getRows()[0].uri, "sea")
  await importMatchedFiles(services)

  expect([getTrack("kite").lyricTiming, getTrack("sea").lyricTiming]).toEqual(["none", "line"])
})

it("leaves out a skipped file", async () => {
  const services = await loadFiles({ "kite.lrc": LINE_TEXT })

  assignTrack(getRows()[0].uri, null)

  expect(await importMatchedFiles(services)).toEqual([])
})

it("activates the finest timing of several files for one track", async () => {
  const services = await loadFiles({ "kite.lrc": WORD_TEXT, "kite.txt": "red" })

  expect(await importMatchedFiles(services)).toHaveLength(2)
  expect(getTrack("kite").lyricTiming).toBe("word")
})

it("marks a file that was imported with warnings", async () => {
  const services = await loadFiles({ "kite.lrc": "[09:00.00]red" })

  await importMatchedFiles(services)

  expect(getRows()[0].status).toBe("importedWithWarnings")
})

it("continues after a failed write, and retries only that file", async () => {
  const services = await loadFiles({ "kite.lrc": LINE_TEXT, "sea.lrc": LINE_TEXT })
  const { setItem } = services.storage
  services.storage.setItem = (key, value) =>
    key.includes("kite") ? Promise.reject(new Error("disk full")) : setItem(key, value)
  await importMatchedFiles(services)
  expect(getRows()).toMatchObject([{ errorCode: "write_failed" }, { status: "imported" }])

  services.storage.setItem = setItem
  const retriedRows = await importMatchedFiles(services)

  expect(retriedRows).toMatchObject([{ fileName: "kite.lrc", status: "imported" }])
})

it("keeps the remaining files matched when the user stops", async () => {
  const services = await loadFiles({ "kite.lrc": LINE_TEXT, "sea.lrc": LINE_TEXT })

  const importing = importMatchedFiles(services)
  useLyricMatchingStore.setState({ isStopRequested: true })
  await importing

  expect(getRows().map((row) => row.status)).toEqual(["matched", "imported"])
})

it("stops, and publishes no rows, once the screen is left", async () => {
  const services = await loadFiles({ "kite.lrc": LINE_TEXT, "sea.lrc": LINE_TEXT })

  const importing = importMatchedFiles(services)
  resetLyricMatching()

  expect(await importing).toHaveLength(1)
  expect(getRows()).toEqual([])
})
