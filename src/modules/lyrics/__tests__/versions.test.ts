import { parseLyricText } from "@utaori/lyrics/formats"
import { expect, it } from "vitest"

import { loadTracks } from "@/modules/tracks/actions"
import { getTrack } from "@/modules/tracks/store"

import { seedTrack } from "../../../../dev/testing/seed"
import { createTestServices } from "../../../../dev/testing/test-services"
import { readLyric, readTrackLyrics } from "../repository"
import { createLyric, deleteLyricVersion, restoreLyricVersion, saveActiveLyric } from "../versions"

/** Saves the versions v1, v2, ... of the track "kite", a day apart. */
async function createVersions(...lyricTexts) {
  const services = createTestServices()
  await seedTrack(services, "kite")
  await loadTracks(services)
  for (const [index, text] of lyricTexts.entries()) {
    const origin = { source: "edited", format: "lrc" }
    const lyric = createLyric("kite", parseLyricText(text).document, origin, `v${index + 1}`)
    await saveActiveLyric(services, { ...lyric, updatedAt: `2027-01-0${index + 1}T00:00:00Z` })
  }
  return services
}

async function readVersionIds(services) {
  return (await readTrackLyrics(services.storage, "kite")).lyrics.map((lyric) => lyric.id)
}

it("lists the newest version first", async () => {
  expect(await readVersionIds(await createVersions("a", "b", "c"))).toEqual(["v3", "v2", "v1"])
})

it("lists an unreadable version apart from the others", async () => {
  const services = await createVersions("a", "b")
  await services.storage.setItem("track-data:kite:lyric:v1", "{")

  const { lyrics, unreadableLyricIds } = await readTrackLyrics(services.storage, "kite")

  expect(lyrics).toHaveLength(1)
  expect(unreadableLyricIds).toEqual(["v1"])
})

it("restores a version with its timing, and keeps the later one", async () => {
  const services = await createVersions("[00:01.00]a", "b")

  await restoreLyricVersion(services, await readLyric(services.storage, "kite", "v1"))

  expect(getTrack("kite")).toMatchObject({ activeLyricId: "v1", lyricTiming: "line" })
  expect(await readVersionIds(services)).toEqual(["v2", "v1"])
})

it("keeps the active version when another is deleted", async () => {
  const services = await createVersions("a", "b")

  await deleteLyricVersion(services, "kite", "v1")

  expect(getTrack("kite").activeLyricId).toBe("v2")
  expect(await readVersionIds(services)).toEqual(["v2"])
})

it("activates the newest readable version when the active one is deleted", async () => {
  const services = await createVersions("a", "[00:01.00]b", "c", "d")
  await services.storage.setItem("track-data:kite:lyric:v3", "{")

  await deleteLyricVersion(services, "kite", "v4")

  expect(getTrack("kite")).toMatchObject({ activeLyricId: "v2", lyricTiming: "line" })
})

it("leaves the track without lyrics when its only version is deleted", async () => {
  const services = await createVersions("[00:01.00]a")

  await deleteLyricVersion(services, "kite", "v1")

  expect(getTrack("kite")).toMatchObject({ activeLyricId: null, lyricTiming: "none" })
})

it("keeps the active version if the track cannot be updated", async () => {
  const services = await createVersions("a", "b")
  services.storage.setItem = () => Promise.reject(new Error("disk full"))

  await expect(deleteLyricVersion(services, "kite", "v2")).rejects.toThrow("disk full")

  expect(await readVersionIds(services)).toEqual(["v2", "v1"])
})
