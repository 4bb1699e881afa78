import { describe, expect, it, vi } from "vitest"

import { installSampleTrack } from "@/modules/library/sample-track"
import { saveSetting } from "@/modules/settings-store/actions"
import { useSettingsStore } from "@/modules/settings-store/store"
import { loadTracks, removeOrphans } from "@/modules/tracks/actions"
import { getTrack, useTracksStore } from "@/modules/tracks/store"

import { readProjectFile } from "../../../../dev/testing/test-services"
import { countAdditions, planRestore } from "../restore-plan"
import {
  addAudioFile,
  addVersion,
  createBackupText,
  openBackupContent,
  readActiveText,
  readVersionTexts,
  restoreText,
  startPhone,
} from "./phones"

/** "kite" has the versions "red" and "crimson" (active) and an offset. "sea" has "blue". */
async function createOldPhoneBackup() {
  const phone = await startPhone({
    kite: { lyricText: "[00:01.00]red", syncOffsetMs: 80 },
    sea: { lyricText: "[00:01.00]blue" },
  })
  await addVersion(phone, "kite", "[00:01.00]<00:01.00>crim<00:02.00>son")
  await saveSetting(phone, "globalOffsetMs", 120)
  await saveSetting(phone, "theme", "dark")
  return createBackupText(phone)
}

async function startPhoneWithSample() {
  const phone = await startPhone()
  await installSampleTrack(phone)
  return phone
}

describe("on a new phone", () => {
  it("restores everything that the backup holds", async () => {
    const backupText = await createOldPhoneBackup()
    const phone = await startPhone()

    await restoreText(phone, backupText)

    const getLinesAfterHeader = (text) => text.split("\n").slice(1)
    expect(getLinesAfterHeader(await createBackupText(phone))).toEqual(
      getLinesAfterHeader(backupText)
    )
    expect(useSettingsStore.getState()).toMatchObject({ globalOffsetMs: 120, theme: "dark" })
  })

  it("shows tracks without their audio as unavailable", async () => {
    const backupText = await createOldPhoneBackup()

    await restoreText(await startPhone(), backupText)

    expect(useTracksStore.getState().unavailableTrackIds).toEqual(new Set(["kite", "sea"]))
  })

  it("gives lyrics and the offset to a track with the same sourceHash", async () => {
    const backupText = await createOldPhoneBackup()
    const phone = await startPhone({ copy: { sourceHash: "hash-kite" } })

    await restoreText(phone, backupText)

    expect(getTrack("kite")).toBeUndefined()
    expect(getTrack("copy")).toMatchObject({ lyricTiming: "word", syncOffsetMs: 80 })
    expect(await readActiveText(phone, "copy")).toBe("crimson")
  })

  it("adds no track for an offset alone", async () => {
    const backupText = await createBackupText(await startPhone({ kite: { syncOffsetMs: 80 } }))

    await restoreText(await startPhone(), backupText)

    expect(getTrack("kite")).toBeUndefined()
  })

  it("activates the user's version of the sample in place of the bundled one", async () => {
    const oldPhone = await startPhoneWithSample()
    await addVersion(oldPhone, "sample", "[00:01.00]mine")
    const backupText = await createBackupText(oldPhone)
    const phone = await startPhoneWithSample()

    await restoreText(phone, backupText)

    expect(await readActiveText(phone, "sample")).toBe("mine")
    expect(await readVersionTexts(phone, "sample")).toHaveLength(2)
  })

  it("activates the user's version in place of the embedded lyrics of the same file", async () => {
    const oldPhone = await startPhone()
    await addVersion(oldPhone, await addAudioFile(oldPhone, "uslt.mp3"), "[00:01.00]mine")
    const backupText = await createBackupText(oldPhone)
    const phone = await startPhone()
    const trackId = await addAudioFile(phone, "uslt.mp3")

    await restoreText(phone, backupText)

    expect(await readActiveText(phone, trackId)).toBe("mine")
  })

  it("relinks a restored track, with its lyrics, when its audio is added", async () => {
    const oldPhone = await startPhone()
    const trackId = await addAudioFile(oldPhone, "uslt.mp3")
    await addVersion(oldPhone, trackId, "[00:01.00]mine")
    const backupText = await createBackupText(oldPhone)
    const phone = await startPhone()
    await restoreText(phone, backupText)

    await addAudioFile(phone, "uslt.mp3")

    expect(useTracksStore.getState().unavailableTrackIds.size).toBe(0)
    expect(await readActiveText(phone, trackId)).toBe("mine")
  })

  it("restores a file of format version 1", async () => {
    const phone = await startPhone()
    const bytes = readProjectFile("src/modules/backup/__tests__/fixtures/version-1.jsonl")

    const summary = await restoreText(phone, bytes)

    expect(summary).toMatchObject({ lyricCount: 1, offsetCount: 1, settingCount: 1 })
    expect(await readActiveText(phone, "kite")).toBe("赤い凧")
  })

  it("restores multi-byte text from a file that takes several reads", async () => {
    const lyricText = `${"凧".repeat(1999)}\n`.repeat(200)
    const oldPhone = await startPhone({ a: { lyricText }, b: { lyricText }, c: { lyricText } })
    const backupText = await createBackupText(oldPhone)
    const phone = await startPhone()

    const summary = await restoreText(phone, backupText)

    expect(summary).toMatchObject({ lyricCount: 3, damagedCount: 0 })
    expect((await createBackupText(phone)).includes("\ufffd")).toBe(false)
  })
})

describe("on a phone with data", () => {
  it("keeps the track as it is, and adds the backup's versions", async () => {
    const backupText = await createOldPhoneBackup()
    const phone = await startPhone({
      copy: { sourceHash: "hash-kite", lyricText: "mine", syncOffsetMs: 0 },
    })
    const trackBefore = getTrack("copy")

    const summary = await restoreText(phone, backupText)

    expect(getTrack("copy")).toEqual(trackBefore)
    expect(await readVersionTexts(phone, "copy")).toEqual(["crimson", "mine", "red"])
    expect(summary.keptTrackCount).toBe(1)
  })

  it("keeps a version whose id the backup also has", async () => {
    const backupText = await createOldPhoneBackup()
    const phone = await startPhone({ sea: { lyricText: "mine", sourceHash: "relinked" } })

    await restoreText(phone, backupText)

    expect(await readVersionTexts(phone, "sea")).toEqual(["mine"])
  })

  it("keeps a chosen setting, even one that equals the default", async () => {
    const backupText = await createOldPhoneBackup()
    const phone = await startPhone()
    await saveSetting(phone, "globalOffsetMs", 0)

    await restoreText(phone, backupText)

    expect(useSettingsStore.getState()).toMatchObject({ globalOffsetMs: 0, theme: "dark" })
  })

  it.each(["track:sea", "track-data:kite:lyric:kitelyric", "setting:theme"])(
    "keeps the unreadable record %s",
    async (key) => {
      const backupText = await createOldPhoneBackup()
      const phone = await startPhone({ kite: {} })
      await phone.storage.setItem(key, "{")

      const summary = await restoreText(phone, backupText)

      expect(summary.outcome).toBe("completed")
      expect(await phone.storage.getItem(key)).toBe("{")
    }
  )

  it("adds what the preview announced", async () => {
    const backupText = await createOldPhoneBackup()
    const phone = await startPhone({ kite: { lyricText: "mine" } })
    const plan = await planRestore(phone.storage, await openBackupContent(phone, backupText))
    const expectedCounts = {
      trackCount: 2,
      lyricCount: 2,
      offsetCount: 1,
      settingCount: 2,
      newTrackCount: 1,
      keptTrackCount: 1,
    }

    expect(countAdditions(plan.tracks, plan.settings.length)).toEqual(expectedCounts)
    expect(await restoreText(phone, backupText)).toMatchObject(expectedCounts)
  })

  it("writes nothing the second time", async () => {
    const backupText = await createOldPhoneBackup()
    const phone = await startPhone({ copy: { sourceHash: "hash-kite" } })
    await restoreText(phone, backupText)
    const setItem = vi.spyOn(phone.storage, "setItem")

    const summary = await restoreText(phone, backupText)

    expect(setItem).not.toHaveBeenCalled()
    expect(summary).toMatchObject({ outcome: "completed", trackCount: 0, settingCount: 0 })
  })
})

describe("when interrupted", () => {
  // Three lyrics, two tracks and two settings.
  const WRITE_INDEXES = [0, 1, 2, 3, 4, 5, 6]
  const LOCAL_TRACKS = { copy: { sourceHash: "hash-kite" } }

  async function restoreWithFailedWrite(backupText, failedWriteIndex) {
    const phone = await startPhone(LOCAL_TRACKS)
    const { setItem } = phone.storage
    let writeIndex = 0
    phone.storage.setItem = (key, value) =>
      writeIndex++ === failedWriteIndex
        ? Promise.reject(new Error("disk full"))
        : setItem(key, value)
    expect((await restoreText(phone, backupText)).outcome).toBe("failed")
    return phone
  }

  it.each(WRITE_INDEXES)("is consistent after write %i fails and a restart", async (writeIndex) => {
    const phone = await restoreWithFailedWrite(await createOldPhoneBackup(), writeIndex)

    expect(await loadTracks(phone)).toEqual([])
    await removeOrphans(phone)

    for (const track of useTracksStore.getState().tracksById.values()) {
      if (track.activeLyricId) expect(await readActiveText(phone, track.id)).toMatch(/crimson|blue/)
    }
  })

  it.each(WRITE_INDEXES)("adds the rest on a retry after write %i fails", async (writeIndex) => {
    const backupText = await createOldPhoneBackup()
    const referencePhone = await startPhone(LOCAL_TRACKS)
    await restoreText(referencePhone, backupText)
    const phone = await restoreWithFailedWrite(backupText, writeIndex)

    await restoreText(phone, backupText)

    expect(phone.storage.valuesByKey).toEqual(referencePhone.storage.valuesByKey)
  })

  it("stops after the current track", async () => {
    const backupText = await createOldPhoneBackup()
    const controller = new AbortController()
    const options = { signal: controller.signal, onProgress: () => controller.abort() }

    const summary = await restoreText(await startPhone(), backupText, options)

    expect(summary).toMatchObject({ outcome: "stopped", trackCount: 1, lyricCount: 2 })
    expect([...useTracksStore.getState().tracksById.keys()]).toEqual(["kite"])
  })
})
