import { MAX_LYRIC_FILE_BYTES } from "@utaori/lyrics"
import { describe, expect, it, vi } from "vitest"

import { loadTracks, runTrackBatch } from "@/modules/tracks/actions"
import { getTrack } from "@/modules/tracks/store"

import { seedTrack } from "../../../../dev/testing/seed"
import { createTestServices } from "../../../../dev/testing/test-services"
import { importLyricFile, readLyricFile } from "../lyric-file"
import { readTrackLyrics } from "../repository"

const TAGGED_TEXT = "[ti:Red Kite]\n[ar:Mika]\n[al:Sky]\n[00:01.00]red"

async function createLibrary(trackOptions) {
  const services = createTestServices()
  await seedTrack(services, "kite", trackOptions)
  await loadTracks(services)
  return services
}

function importText(services, text, trackId = "kite") {
  return importLyricFile(services, trackId, new TextEncoder().encode(text))
}

it("adds an active version and keeps the earlier one", async () => {
  const services = await createLibrary({ lyricText: "old" })

  await importText(services, "[00:01.00]<00:01.00>red <00:02.00>kite")

  expect(getTrack("kite").lyricTiming).toBe("word")
  expect((await readTrackLyrics(services.storage, "kite")).lyrics).toHaveLength(2)
})

it("warns of a tag past the end of the track", async () => {
  const result = await importText(await createLibrary({ durationMs: 5000 }), "[00:06.00]red")

  expect(result.warnings).toEqual([{ code: "time_past_end", lineNumber: 1 }])
})

describe("title and artist tags", () => {
  it("fill in a track that had no tags", async () => {
    const track = { title: "01. track", artist: "", originalFileName: "01. track.mp3" }

    await importText(await createLibrary(track), TAGGED_TEXT)

    expect(getTrack("kite")).toMatchObject({ title: "Red Kite", artist: "Mika", album: "Sky" })
  })

  it("fill in a track whose file name has a dot but no extension", async () => {
    const track = { title: "Vol. 2", artist: "", originalFileName: "Vol. 2" }

    await importText(await createLibrary(track), TAGGED_TEXT)

    expect(getTrack("kite").title).toBe("Red Kite")
  })

  it("are stored without line breaks", async () => {
    const file = { si: [{ Key: "Artists", Value: "Mika\nRen" }], l: [{ tx: "red" }] }

    await importText(await createLibrary({ artist: "" }), JSON.stringify(file))

    expect(getTrack("kite").artist).toBe("Mika Ren")
  })

  it("add only the artist to a track that has a title", async () => {
    await importText(await createLibrary({ title: "My title", artist: "" }), TAGGED_TEXT)

    expect(getTrack("kite")).toMatchObject({ title: "My title", artist: "Mika" })
  })

  it("leave a tagged track whose file is named after its title", async () => {
    await importText(await createLibrary({ title: "kite", artist: "Ren" }), TAGGED_TEXT)

    expect(getTrack("kite")).toMatchObject({ title: "kite", artist: "Ren", album: null })
  })

  it("are kept when a later file of the same batch has none", async () => {
    const services = await createLibrary({ title: "kite", artist: "" })
    // In a larger library, a batch defers its store updates.
    for (let index = 0; index < 40; index++) await seedTrack(services, `other${index}`)
    await loadTracks(services)

    await runTrackBatch(services, async (batch) => {
      for (const text of [TAGGED_TEXT, "[00:01.00]red"])
        await importLyricFile(services, "kite", new TextEncoder().encode(text), batch)
    })

    expect(getTrack("kite")).toMatchObject({ title: "Red Kite", artist: "Mika", album: "Sky" })
  })

  it.each([0, 301])("are ignored at a length of %i", async (length) => {
    const tag = "a".repeat(length)
    const services = await createLibrary({ title: "kite", artist: "" })

    await importText(services, `[ti:${tag}]\n[ar:${tag}]\n[00:01]red`)

    expect(getTrack("kite")).toMatchObject({ title: "kite", artist: "" })
  })
})

describe("a failure", () => {
  it.each([
    ["empty_file", " \n"],
    ["no_lyrics", "[ti:Red Kite]"],
    ["damaged_file", '{"l":[{"tx":"red"'],
    ["unsupported_format", "<html><body>red</body></html>"],
    ["too_many_lines", "a\n".repeat(10_001)],
    ["line_too_long", "a".repeat(2001)],
    ["record_too_large", `${"a".repeat(200)}\n`.repeat(9000)],
  ])("with %s keeps the current lyrics", async (code, text) => {
    const services = await createLibrary({ lyricText: "old" })
    const storedValues = new Map(services.storage.valuesByKey)

    expect(await importText(services, text)).toMatchObject({ ok: false, error: { code } })
    expect(services.storage.valuesByKey).toEqual(storedValues)
  })

  it.each(["track-data:", "track:"])("to write a %s key keeps the track", async (keyPrefix) => {
    const services = await createLibrary({ lyricText: "old", title: "kite", artist: "" })
    const trackBefore = getTrack("kite")
    const { setItem } = services.storage
    services.storage.setItem = (key, value) =>
      key.startsWith(keyPrefix) ? Promise.reject(new Error("disk full")) : setItem(key, value)

    expect((await importText(services, TAGGED_TEXT)).error.code).toBe("write_failed")
    expect(getTrack("kite")).toEqual(trackBefore)
  })

  it("names a track that was deleted meanwhile", async () => {
    const result = await importText(await createLibrary(), "red", "deleted")

    expect(result.error.code).toBe("track_missing")
  })

  it("names a file that cannot be opened", async () => {
    const result = await readLyricFile(createTestServices(), "file:///absent")

    expect(result.error.code).toBe("read_failed")
  })

  it("names a file above the size limit without reading it", async () => {
    const reader = { sizeBytes: MAX_LYRIC_FILE_BYTES + 1, readBytes: vi.fn(), close() {} }

    const result = await readLyricFile({ fileStore: { openReader: async () => reader } }, "large")

    expect(result.error.code).toBe("file_too_large")
    expect(reader.readBytes).not.toHaveBeenCalled()
  })
})
