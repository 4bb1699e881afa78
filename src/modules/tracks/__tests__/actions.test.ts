import { beforeEach, expect, it } from "vitest"

import { createTrack, seedTrack } from "../../../../dev/testing/seed"
import { createTestServices } from "../../../../dev/testing/test-services"
import { deleteTracks, loadTracks, removeOrphans, runTrackBatch, updateTrack } from "../actions"
import { getTrackDataKey, hasTrackRecord } from "../repository"
import { getTrack } from "../store"

let services

beforeEach(async () => {
  services = createTestServices()
  for (const id of ["kite", "kite2", "sample"]) await seedTrack(services, id, { lyricText: "la" })
  await loadTracks(services)
})

/** In a library of this size, a batch does not publish a single write at once. */
async function enlargeLibrary() {
  for (let index = 0; index < 100; index++) await seedTrack(services, `filler${index}`)
  await loadTracks(services)
}

it("deletes the records and files of a track, and of no other", async () => {
  await services.storage.setItem(getTrackDataKey("kite", "draft:1"), "{}")
  await services.fileStore.writeFile("covers/kite.0a1b.jpg", new Uint8Array(1))

  await deleteTracks(services, ["kite"])

  const names = [...services.storage.valuesByKey.keys(), ...services.fileStore.bytesByUri.keys()]
  expect(names.filter((name) => name.includes("kite"))).toEqual([
    "track-data:kite2:lyric:kite2lyric",
    "track:kite2",
    "file:///documents/audio/kite2.mp3",
  ])
})

it("does not delete the sample", async () => {
  await deleteTracks(services, ["sample"])

  expect(await hasTrackRecord(services.storage, "sample")).toBe(true)
})

it("deletes a track while an update of it is running", async () => {
  await Promise.all([
    updateTrack(services, "kite", { title: "New" }),
    deleteTracks(services, ["kite"]),
  ])

  expect(await hasTrackRecord(services.storage, "kite")).toBe(false)
  expect(getTrack("kite")).toBeUndefined()
})

it("rejects an update that starts during the deletion", async () => {
  const deletion = deleteTracks(services, ["kite"])

  await expect(updateTrack(services, "kite", { title: "New" })).rejects.toThrow("trackId kite")
  await deletion
  expect(await hasTrackRecord(services.storage, "kite")).toBe(false)
})

it("applies both of two concurrent updates", async () => {
  await Promise.all([
    updateTrack(services, "kite", { title: "New" }),
    updateTrack(services, "kite", { syncOffsetMs: 0 }),
  ])

  expect(getTrack("kite")).toMatchObject({ title: "New", syncOffsetMs: 0 })
})

it("keeps a file that a running batch has written before its track", async () => {
  await runTrackBatch(services, async (batch) => {
    await services.fileStore.writeFile("audio/new.mp3", new Uint8Array(1))
    await removeOrphans(services)
    await batch.saveTrack(createTrack("new"))
  })

  expect(services.fileStore.hasFile("audio/new.mp3")).toBe(true)
})

it("does not publish a batched write of a track that was since deleted", async () => {
  await enlargeLibrary()

  await runTrackBatch(services, async (batch) => {
    await batch.updateTrack("kite", { title: "Batched" })
    await deleteTracks(services, ["kite"])
  })

  expect(getTrack("kite")).toBeUndefined()
})

it("does not publish a batched write over a later update", async () => {
  await enlargeLibrary()

  await runTrackBatch(services, async (batch) => {
    await batch.updateTrack("kite", { title: "Batched", artist: "Batched" })
    await updateTrack(services, "kite", { title: "Edited" })
  })

  expect(getTrack("kite")).toMatchObject({ title: "Edited", artist: "Batched" })
})
