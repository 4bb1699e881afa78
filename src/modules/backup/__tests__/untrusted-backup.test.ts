import { readFileSync } from "node:fs"
import { describe, expect, it, vi } from "vitest"

import { useSettingsStore } from "@/modules/settings-store/store"
import { deleteTracks } from "@/modules/tracks/actions"
import { getTrack, useTracksStore } from "@/modules/tracks/store"

import { readProjectFile } from "../../../../dev/testing/test-services"
import { openBackup } from "../open-backup"
import { MAX_BACKUP_BYTES } from "../schema"
import {
  addVersion,
  createBackupText,
  openBackupContent,
  readActiveText,
  readVersionTexts,
  restoreText,
  startPhone,
} from "./phones"

const VALID_TEXT = readFileSync(new URL("./fixtures/version-1.jsonl", import.meta.url), "utf8")

function createModifiedText({ header = {}, track = {}, lyric = {} }) {
  const records = VALID_TEXT.trim()
    .split("\n")
    .map((line) => JSON.parse(line))
  Object.assign(records[0], header)
  Object.assign(records[1], track)
  Object.assign(records[2].data, lyric)
  return records.map((record) => JSON.stringify(record)).join("\n")
}

describe("opening", () => {
  it.each([
    ["an empty file", "", "not_a_backup"],
    ["a lyric file", "[00:01.00]red", "not_a_backup"],
    ["other JSON", '{"formatVersion":1}', "not_a_backup"],
    ["audio", readProjectFile("assets/sample/song.mp3"), "not_a_backup"],
    ["a newer format", '{"format":"utaori-backup","formatVersion":2}', "newer_version"],
    ["an invalid header", createModifiedText({ header: { createdAt: 1 } }), "damaged"],
    ["absent tracks", createModifiedText({ header: { trackCount: 2 ** 40 } }), "damaged"],
  ])("refuses %s", async (_name, content, code) => {
    await expect(openBackupContent(await startPhone(), content)).rejects.toMatchObject({ code })
  })

  it("refuses and closes a file above the limit without reading it", async () => {
    const reader = { sizeBytes: MAX_BACKUP_BYTES + 1, readBytes: vi.fn(), close: vi.fn() }

    const backup = openBackup({ openReader: async () => reader }, "file:///large")

    await expect(backup).rejects.toMatchObject({ code: "too_large" })
    expect(reader.readBytes).not.toHaveBeenCalled()
    expect(reader.close).toHaveBeenCalledOnce()
  })

  it("accepts a byte order mark, CRLF and blank lines", async () => {
    const text = `\ufeff${VALID_TEXT.replaceAll("\n", "\r\n\r\n")}`

    const summary = await restoreText(await startPhone(), text)

    expect(summary).toMatchObject({ lyricCount: 1, damagedCount: 0 })
  })
})

describe("ids and paths", () => {
  it.each(["audio/sea.mp3", "../Library/database"])("ignores the path %s", async (path) => {
    const text = createModifiedText({ track: { fileUri: path, coverUri: path, isSample: true } })

    await restoreText(await startPhone({ sea: {} }), text)

    const expectedFields = { fileUri: "audio/kite.missing", coverUri: null, isSample: false }
    expect(getTrack("kite")).toMatchObject(expectedFields)
  })

  it.each(["../sea", "sea.mp3", "sea:lyric", "SEA", "__proto__", ""])(
    "skips a track with the id %j",
    async (id) => {
      const phone = await startPhone({ sea: {} })
      const text = createModifiedText({
        header: { settings: {} },
        track: { id },
        lyric: { trackId: id },
      })

      const summary = await restoreText(phone, text)

      expect(summary.damagedCount).toBe(1)
      expect(await phone.storage.getAllKeys()).toEqual(["track:sea"])
    }
  )

  it("adds no version to a track that the backup does not list", async () => {
    const phone = await startPhone({ sea: {} })

    await restoreText(phone, createModifiedText({ lyric: { trackId: "sea" } }))

    expect(await readVersionTexts(phone, "sea")).toEqual([])
  })

  it("gives a restored track none of the files of an unreadable track with its id", async () => {
    const phone = await startPhone()
    await phone.storage.setItem("track:kite", "{")
    await phone.fileStore.writeFile("audio/kite.mp3", new Uint8Array(1))
    await restoreText(phone, VALID_TEXT)
    const restoredIds = [...useTracksStore.getState().tracksById.keys()]

    await deleteTracks(phone, restoredIds)

    expect(restoredIds).toHaveLength(1)
    expect(phone.fileStore.hasFile("audio/kite.mp3")).toBe(true)
  })
})

describe("damage", () => {
  const LINE = { text: "凧".repeat(2000), startMs: 0, endMs: null, voice: 1, words: [] }

  it.each([
    ["lines of the wrong type", { lines: "red" }],
    ["an invalid voice", { lines: [{ ...LINE, voice: 9 }] }],
    ["a line without words", { lines: [{ ...LINE, words: null }] }],
    ["a false timing", { timing: "word" }],
    ["a size above the record limit", { lines: Array(280).fill(LINE) }],
    ["a size above the read length", { lines: Array(800).fill(LINE) }],
  ])("adds no track whose only version has %s", async (_name, lyric) => {
    const summary = await restoreText(await startPhone(), createModifiedText({ lyric }))

    expect(summary).toMatchObject({ outcome: "completed", trackCount: 0, damagedCount: 1 })
    expect(getTrack("kite")).toBeUndefined()
  })

  it("skips invalid and unknown settings", async () => {
    const settings = { globalOffsetMs: 9000, sessionToken: "x", theme: "dark" }

    const summary = await restoreText(
      await startPhone(),
      createModifiedText({ header: { settings } })
    )

    expect(summary.settingCount).toBe(1)
    expect(useSettingsStore.getState()).toMatchObject({ globalOffsetMs: 0, theme: "dark" })
  })

  it("drops a track offset that is out of range", async () => {
    await restoreText(await startPhone(), createModifiedText({ track: { syncOffsetMs: 9000 } }))

    expect(getTrack("kite").syncOffsetMs).toBeNull()
  })

  it("activates an earlier version if the file is cut off in the active one", async () => {
    const oldPhone = await startPhone({ kite: { lyricText: "red" } })
    await addVersion(oldPhone, "kite", "crimson")
    const text = (await createBackupText(oldPhone)).slice(0, -20)
    const phone = await startPhone()

    const summary = await restoreText(phone, text)

    expect(summary).toMatchObject({ lyricCount: 1, damagedCount: 1 })
    expect(await readActiveText(phone, "kite")).toBe("red")
  })

  it("restores the versions that follow one that was unreadable on the old phone", async () => {
    const oldPhone = await startPhone({ kite: { lyricText: "red" }, sea: { lyricText: "blue" } })
    await oldPhone.storage.setItem("track-data:kite:lyric:kitelyric", "{\n{")
    const text = await createBackupText(oldPhone)
    const phone = await startPhone()

    const summary = await restoreText(phone, text)

    expect(summary.damagedCount).toBe(1)
    expect(await readActiveText(phone, "sea")).toBe("blue")
  })
})
