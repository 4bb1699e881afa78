import { describe, expect, it, vi } from "vitest"

import { deleteTracks, loadTracks, updateTrack } from "@/modules/tracks/actions"
import { useTracksStore } from "@/modules/tracks/store"

import {
  addFile,
  addFiles,
  createEmptyLibrary,
  createTaggedMp3,
  joinBytes,
  listStoredPaths,
  listTracks,
  readFixture,
  readSeekTableFixture,
  readStoredFile,
} from "./audio-files"

// The in-memory file store computes digests in JavaScript, which takes seconds for a large file.
vi.setConfig({ testTimeout: 60_000 })

const MEGABYTE = 1024 ** 2
const THREE_FILES = ["tagged.mp3", "tagged.m4a", "tagged.flac"].map(readFixture)

function createLongVariableBitrateFile() {
  const { name, content } = readSeekTableFixture("vbr-without-xing.mp3")
  const copyCount = Math.ceil((3 * MEGABYTE) / content.length)
  return { name, content: joinBytes(...Array(copyCount).fill(content)) }
}

function listPickedUris({ fileStore }) {
  return [...fileStore.bytesByUri.keys()].filter((uri) => uri.startsWith("file:///picked/"))
}

it("names each bad file and adds the others", async () => {
  const files = [
    { name: "empty.mp3", content: "" },
    ...THREE_FILES,
    { name: "notes.mp3", content: "notes" },
  ]

  const summary = await addFiles(await createEmptyLibrary(), files)

  expect(summary.failures.map((failure) => failure.fileName)).toEqual(["empty.mp3", "notes.mp3"])
  expect(listTracks()).toHaveLength(3)
})

it("updates the store far less often than once per file", async () => {
  const services = await createEmptyLibrary()
  const files = Array.from({ length: 400 }, (_, index) => createTaggedMp3({ TIT2: `\0${index}` }))
  const listener = vi.fn()
  const unsubscribe = useTracksStore.subscribe(listener)

  await addFiles(services, files)
  unsubscribe()

  expect(listTracks()).toHaveLength(400)
  expect(listener.mock.calls.length).toBeLessThan(100)
})

describe("duplicates", () => {
  it("adds content once if it is picked twice under different names", async () => {
    const [file] = THREE_FILES

    const summary = await addFiles(await createEmptyLibrary(), [
      file,
      { ...file, name: "copy.mp3" },
    ])

    expect(summary.fileCounts).toMatchObject({ added: 1, duplicate: 1 })
  })

  it("recognizes a file whose stored copy has a seek table", async () => {
    const file = readSeekTableFixture("vbr-mpeg1.mp3")
    const { services } = await addFile(file, "android")

    expect((await addFiles(services, [file])).fileCounts).toMatchObject({ added: 0, duplicate: 1 })
  })

  it("adds a file again after its track was deleted", async () => {
    const { services, track } = await addFile(THREE_FILES[0])
    await deleteTracks(services, [track.id])

    expect((await addFiles(services, [THREE_FILES[0]])).fileCounts.added).toBe(1)
  })
})

describe("limits", () => {
  it("refuses a file above 2 GB without reading it", async () => {
    const services = await createEmptyLibrary()
    vi.spyOn(services.fileStore, "getSizeBytes").mockResolvedValue(2048 * MEGABYTE + 1)
    const computeDigest = vi.spyOn(services.fileStore, "computeDigest")

    const { failures } = await addFiles(services, [THREE_FILES[0]])

    expect(failures).toEqual([{ fileName: "tagged.mp3", code: "file_too_large" }])
    expect(computeDigest).not.toHaveBeenCalled()
  })

  it("refuses a file that does not fit, and adds a smaller one", async () => {
    const services = await createEmptyLibrary("android")
    services.fileStore.freeSpaceBytes = 50 * MEGABYTE + 10_000

    const { failures } = await addFiles(services, ["long.mp3", "tagged.mp3"].map(readFixture))

    expect(failures).toEqual([{ fileName: "long.mp3", code: "no_space" }])
    expect(listTracks()).toMatchObject([{ title: "Tagged MP3" }])
  })

  it("reports a file that cannot be opened", async () => {
    const services = await createEmptyLibrary()
    vi.spyOn(services.fileStore, "computeDigest").mockRejectedValueOnce(
      new Error("provider is offline")
    )

    const { failures } = await addFiles(services, THREE_FILES)

    expect(failures).toEqual([{ fileName: "tagged.mp3", code: "read_failed" }])
  })
})

describe("cancellation", () => {
  async function cancelAtSecondFile(services) {
    const abortController = new AbortController()
    return addFiles(services, THREE_FILES, {
      signal: abortController.signal,
      onProgress: ({ fileIndex }) => fileIndex === 1 && abortController.abort(),
    })
  }

  it("keeps the tracks that are complete", async () => {
    const summary = await cancelAtSecondFile(await createEmptyLibrary())

    expect(summary).toMatchObject({ fileCounts: { added: 1, cancelled: 2 }, failures: [] })
    expect(listTracks()).toMatchObject([{ title: "Tagged MP3" }])
  })

  it("leaves none of the picker's copies on iOS", async () => {
    const services = await createEmptyLibrary("ios")

    await cancelAtSecondFile(services)

    expect(listPickedUris(services)).toEqual([])
  })

  it("leaves all of the user's files on Android", async () => {
    const services = await createEmptyLibrary("android")

    await cancelAtSecondFile(services)

    expect(listPickedUris(services)).toHaveLength(3)
  })

  it("stops a chunked copy and removes the partial file", async () => {
    const services = await createEmptyLibrary("android")
    const abortController = new AbortController()
    const appendFile = vi.spyOn(services.fileStore, "appendFile")
    appendFile.mockImplementation(async () => abortController.abort())

    await addFiles(services, [createLongVariableBitrateFile()], { signal: abortController.signal })

    expect(appendFile).toHaveBeenCalledOnce()
    expect(listStoredPaths(services)).toEqual([])
  })
})

describe("seek table", () => {
  it("precedes the unchanged bytes of a variable-bitrate MP3 on Android", async () => {
    const file = createLongVariableBitrateFile()

    const { services, track } = await addFile(file, "android")

    const storedBytes = Buffer.from(readStoredFile(services, track.fileUri))
    expect(storedBytes.toString("latin1", 10, 14)).toBe("MLLT")
    expect(storedBytes.subarray(-file.content.length).equals(file.content)).toBe(true)
  })

  it.each([
    ["vbr-mpeg1.mp3", "ios"],
    ["cbr.mp3", "android"],
  ])("is not added to %s on %s", async (fileName, platform) => {
    const file = readSeekTableFixture(fileName)

    const { services, track } = await addFile(file, platform)

    expect(readStoredFile(services, track.fileUri)).toEqual(file.content)
  })

  it("is written without reading more than 1 MB at a time", async () => {
    const services = await createEmptyLibrary("android")
    const { openReader } = services.fileStore
    let readBytes
    services.fileStore.openReader = async (uri) => {
      const reader = await openReader(uri)
      readBytes = vi.spyOn(reader, "readBytes")
      return reader
    }

    await addFiles(services, [createLongVariableBitrateFile()])

    expect(Math.max(...readBytes.mock.calls.map(([, length]) => length))).toBe(MEGABYTE)
  })
})

describe("relinking", () => {
  async function addUnavailableTrack(file, changes = {}) {
    const { services, track } = await addFile(file, "android")
    await updateTrack(services, track.id, changes)
    services.fileStore.bytesByUri.clear()
    await loadTracks(services)
    return { services, track: listTracks()[0] }
  }

  it("restores the audio and cover of an unavailable track when its file is added", async () => {
    const changes = { title: "Renamed", fileUri: "audio/missing", coverUri: null }
    const { services, track } = await addUnavailableTrack(THREE_FILES[0], changes)

    const summary = await addFiles(services, [THREE_FILES[0]])

    const [{ fileUri, coverUri }] = listTracks()
    expect(summary.fileCounts).toMatchObject({ added: 0, relinked: 1 })
    expect(listTracks()).toMatchObject([{ id: track.id, title: "Renamed" }])
    expect(listStoredPaths(services)).toEqual([fileUri, coverUri])
    expect(useTracksStore.getState().unavailableTrackIds.size).toBe(0)
  })

  it("keeps the tags, lyrics and offset when the user chooses other audio", async () => {
    const { services, track } = await addUnavailableTrack(readFixture("uslt.mp3"), {
      syncOffsetMs: 40,
    })

    await addFiles(services, [readFixture("tagged.flac")], { relinkTarget: track })

    const { id, title, activeLyricId } = track
    expect(listTracks()).toMatchObject([
      { id, title, activeLyricId, syncOffsetMs: 40, durationMs: 2000 },
    ])
  })

  it("deletes the cover that it replaces", async () => {
    const { services, track } = await addFile(THREE_FILES[0])
    await services.fileStore.deleteFile(track.fileUri)

    await addFiles(services, [THREE_FILES[1]], { relinkTarget: track })

    expect(services.fileStore.listFiles("covers")).toEqual([listTracks()[0].coverUri])
  })

  it("writes a seek table", async () => {
    const { services, track } = await addUnavailableTrack(THREE_FILES[0])

    await addFiles(services, [readSeekTableFixture("vbr-mpeg1.mp3")], { relinkTarget: track })

    expect(readStoredFile(services, listTracks()[0].fileUri).slice(10, 14)).toEqual(
      joinBytes("MLLT")
    )
  })

  it("does not bring back a track that was deleted while the picker was open", async () => {
    const { services, track } = await addUnavailableTrack(THREE_FILES[0])
    await deleteTracks(services, [track.id])

    await addFiles(services, [THREE_FILES[0]], { relinkTarget: track })

    expect(listTracks()).toEqual([])
    expect(listStoredPaths(services)).toEqual([])
  })
})
