import { describe, expect, it } from "vitest"

import { deleteTracks, updateTrack } from "@/modules/tracks/actions"
import { useTracksStore } from "@/modules/tracks/store"

import { createTestServices } from "../../../../dev/testing/test-services"
import {
  addFiles,
  listStoredPaths,
  listTracks,
  readFixture,
  readSeekTableFixture,
  readStoredFile,
} from "../add-music/__tests__/audio-files"
import { openLibrary } from "../open-library"

/** A cover, embedded lyrics, and a file that needs a seek table. */
const FILES = [
  readFixture("tagged.mp3"),
  readFixture("uslt.mp3"),
  readSeekTableFixture("vbr-mpeg1.mp3"),
]

/** For each method that writes: the index of the argument that a failure leaves as a partial file. */
const WRITE_METHODS = {
  storage: { setItem: null, removeItem: null },
  fileStore: {
    copyFile: 1,
    writeFile: 0,
    appendFile: 0,
    moveFile: null,
    deleteFile: null,
    deleteExternalFile: null,
  },
}

/** After an "error" the app continues. After a "crash" no later write takes effect. */
function injectWriteFailure(services, failingWriteIndex, failureKind) {
  let writeCount = 0
  const failingServices = { ...services }
  for (const [serviceName, methods] of Object.entries(WRITE_METHODS)) {
    failingServices[serviceName] = { ...services[serviceName] }
    for (const [methodName, pathIndex] of Object.entries(methods)) {
      failingServices[serviceName][methodName] = async (...parameters) => {
        const writeIndex = writeCount++
        const isFailing =
          failureKind === "crash"
            ? writeIndex >= failingWriteIndex
            : writeIndex === failingWriteIndex
        if (!isFailing) return services[serviceName][methodName](...parameters)
        if (writeIndex === failingWriteIndex && pathIndex !== null)
          await services.fileStore.writeFile(parameters[pathIndex], new Uint8Array(1))
        throw new Error(`write ${writeIndex} (${methodName}) failed`)
      }
    }
  }
  return { failingServices, hasFailed: () => writeCount > failingWriteIndex }
}

/** Runs `operation` once for each of its writes, failing that write, and restarts after each run. */
async function failEachWrite({ platform, failureKind, setUp, operation, assertState }) {
  for (let writeIndex = 0; ; writeIndex++) {
    const services = createTestServices(platform)
    await setUp?.(services)
    const { failingServices, hasFailed } = injectWriteFailure(services, writeIndex, failureKind)

    const [result] = await Promise.allSettled([operation(failingServices)])

    expect(await openLibrary(services)).toEqual([])
    await assertState(services, result)
    if (!hasFailed()) return expect(writeIndex).toBeGreaterThan(4)
  }
}

/** Every track has its complete files and its lyric, and nothing else is stored. */
function assertConsistentLibrary(services) {
  const tracks = listTracks()
  const expectedPaths = tracks.flatMap(({ fileUri, coverUri }) =>
    coverUri ? [fileUri, coverUri] : fileUri
  )
  const expectedKeys = tracks.flatMap(({ id, activeLyricId }) =>
    activeLyricId ? [`track:${id}`, `track-data:${id}:lyric:${activeLyricId}`] : `track:${id}`
  )
  expect(listStoredPaths(services).sort()).toEqual(expectedPaths.sort())
  expect([...services.storage.valuesByKey.keys()].sort()).toEqual(expectedKeys.sort())
  for (const path of expectedPaths) expect(readStoredFile(services, path).length).toBeGreaterThan(1)
  for (const track of tracks.filter(({ isSample }) => !isSample)) {
    const { content } = FILES.find((file) => file.name === track.originalFileName)
    const audioBytes = readStoredFile(services, track.fileUri).slice(-content.length)
    expect(Buffer.compare(audioBytes, content)).toBe(0)
  }
}

async function openFilledLibrary(services) {
  await openLibrary(services)
  await addFiles(services, FILES)
}

describe.each([
  { platform: "ios", failureKind: "error" },
  { platform: "ios", failureKind: "crash" },
  { platform: "android", failureKind: "error" },
  { platform: "android", failureKind: "crash" },
])("$failureKind at each write on $platform", { timeout: 60_000 }, (scenario) => {
  it("keeps exactly the files that an import reported as added", async () => {
    await failEachWrite({
      ...scenario,
      setUp: openLibrary,
      operation: (services) => addFiles(services, FILES),
      assertState(services, { value: { fileCounts, failures } }) {
        assertConsistentLibrary(services)
        expect(listTracks()).toHaveLength(1 + fileCounts.added)
        expect(fileCounts.added + failures.length).toBe(FILES.length)
        if (scenario.failureKind === "error") expect(failures.length).toBeLessThanOrEqual(1)
      },
    })
  })

  it("deletes each track completely or not at all", async () => {
    await failEachWrite({
      ...scenario,
      setUp: openFilledLibrary,
      operation: (services) =>
        deleteTracks(
          services,
          listTracks().map((track) => track.id)
        ),
      assertState(services, { status }) {
        assertConsistentLibrary(services)
        expect(status).toBe(listTracks().length === 1 ? "fulfilled" : "rejected")
      },
    })
  })

  it("completes an interrupted relink when the files are added again", async () => {
    await failEachWrite({
      ...scenario,
      async setUp(services) {
        await openFilledLibrary(services)
        for (const { id } of listTracks().filter(({ isSample }) => !isSample))
          await updateTrack(services, id, { fileUri: `audio/${id}.missing`, coverUri: null })
        services.fileStore.bytesByUri.clear()
        await openLibrary(services)
      },
      operation: (services) => addFiles(services, FILES),
      async assertState(services) {
        await addFiles(services, FILES)
        assertConsistentLibrary(services)
        expect(listTracks()).toHaveLength(1 + FILES.length)
        expect(useTracksStore.getState().unavailableTrackIds.size).toBe(0)
      },
    })
  })

  it("completes the first launch at the next one", async () => {
    await failEachWrite({
      ...scenario,
      operation: openLibrary,
      assertState(services) {
        assertConsistentLibrary(services)
        expect(listTracks()).toMatchObject([{ isSample: true }])
      },
    })
  })
})
