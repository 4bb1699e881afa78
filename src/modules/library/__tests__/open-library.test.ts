import { describe, expect, it } from "vitest"

import { readLyric } from "@/modules/lyrics/repository"
import { saveActiveLyric } from "@/modules/lyrics/versions"
import { updateTrack } from "@/modules/tracks/actions"
import { getTrackDataKey } from "@/modules/tracks/repository"
import { getTrack, useTracksStore } from "@/modules/tracks/store"

import { seedTrack } from "../../../../dev/testing/seed"
import { createTestServices } from "../../../../dev/testing/test-services"
import { openLibrary } from "../open-library"
import { resetSampleTrack } from "../sample-track"

it("excludes audio and covers from the system's backups", async () => {
  const services = createTestServices()

  await openLibrary(services)

  expect([...services.fileStore.backupExcludedDirectories]).toEqual(["audio", "covers"])
})

it("marks a track whose file is missing as unavailable", async () => {
  const services = createTestServices()
  await services.fileStore.deleteFile((await seedTrack(services, "kite")).fileUri)

  await openLibrary(services)

  expect([...useTracksStore.getState().unavailableTrackIds]).toEqual(["kite"])
})

describe.each([
  ["truncated JSON", '{"formatVersion":1,"data":{"id":'],
  ["missing fields", '{"formatVersion":1,"data":{"id":"kite"}}'],
  ["a newer format version", '{"formatVersion":2,"data":{}}'],
])("a track record with %s", (_description, value) => {
  async function createCorruptLibrary() {
    const services = createTestServices()
    await openLibrary(services)
    for (const id of ["first", "kite", "last"]) await seedTrack(services, id, { lyricText: "la" })
    await services.storage.setItem("track:kite", value)
    return services
  }

  it("is reported and hides no other track", async () => {
    const unreadableKeys = await openLibrary(await createCorruptLibrary())

    expect(unreadableKeys).toEqual(["track:kite"])
    expect([...useTracksStore.getState().tracksById.keys()]).toEqual(["sample", "first", "last"])
  })

  it("is kept with its lyrics and audio", async () => {
    const services = await createCorruptLibrary()
    const expectedValues = new Map(services.storage.valuesByKey)

    await openLibrary(services)

    expect(services.storage.valuesByKey).toEqual(expectedValues)
    expect(services.fileStore.hasFile("audio/kite.mp3")).toBe(true)
  })
})

describe("sample", () => {
  it("gets its missing audio back and keeps the user's edits", async () => {
    const services = createTestServices()
    await openLibrary(services)
    await updateTrack(services, "sample", { title: "Renamed" })
    await services.fileStore.deleteFile("audio/sample.mp3")

    await openLibrary(services)

    expect(services.fileStore.hasFile("audio/sample.mp3")).toBe(true)
    expect(getTrack("sample").title).toBe("Renamed")
  })

  it("loses its edits, versions and draft on a reset", async () => {
    const services = createTestServices()
    await seedTrack(services, "kite", { lyricText: "la" })
    await openLibrary(services)
    const originalTrack = getTrack("sample")
    const originalKeys = await services.storage.getAllKeys()
    const lyric = await readLyric(services.storage, "sample", originalTrack.activeLyricId)
    await saveActiveLyric(
      services,
      { ...lyric, id: "edited" },
      { title: "Renamed", syncOffsetMs: 80 }
    )
    await services.storage.setItem(getTrackDataKey("sample", "draft"), "{}")

    await resetSampleTrack(services)

    expect(getTrack("sample")).toEqual(originalTrack)
    expect(await services.storage.getAllKeys()).toEqual(originalKeys)
  })
})
