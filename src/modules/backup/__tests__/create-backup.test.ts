import { expect, it } from "vitest"

import { saveSetting } from "@/modules/settings-store/actions"
import { getTrackDataKey } from "@/modules/tracks/repository"

import { shareBackup } from "../create-backup"
import { createBackupText, openBackupContent, startPhone } from "./phones"

it("names the file after the date", async () => {
  const phone = await startPhone()

  await shareBackup(phone)

  expect(phone.shareSheet.sharedFiles[0].name).toMatch(/^utaori-backup-\d{4}-\d\d-\d\d\.jsonl$/)
})

it("holds only the settings that the user chose", async () => {
  const phone = await startPhone()
  await saveSetting(phone, "globalOffsetMs", 120)

  const { header } = await openBackupContent(phone, await createBackupText(phone))

  expect(header.settings).toEqual({ globalOffsetMs: 120 })
})

it("holds only the tracks that have lyrics or an offset", async () => {
  const phone = await startPhone({ kite: { lyricText: "red" }, sea: { syncOffsetMs: 0 }, sun: {} })

  const { tracks } = await openBackupContent(phone, await createBackupText(phone))

  expect(tracks.map((track) => track.id)).toEqual(["kite", "sea"])
})

it("holds no file path, draft or account data", async () => {
  const phone = await startPhone({ kite: { lyricText: "red", coverUri: "covers/kite.jpg" } })
  await phone.storage.setItem(getTrackDataKey("kite", "draft"), "private")
  await phone.storage.setItem("account", "private")

  expect(await createBackupText(phone)).not.toMatch(/private|audio\/|covers\//)
})

it("reports the tracks that it cannot read", async () => {
  const phone = await startPhone({ kite: { lyricText: "red" } })
  await phone.storage.setItem("track:sea", "{")

  expect(await shareBackup(phone)).toEqual({ unreadableTrackCount: 1 })
})

it("shares nothing if the file would be one byte above the limit", async () => {
  const phone = await startPhone({ kite: { lyricText: "赤い凧" } })
  const sizeBytes = Buffer.byteLength(await createBackupText(phone))

  await shareBackup(phone, { maxSizeBytes: sizeBytes })
  const oversizedBackup = shareBackup(phone, { maxSizeBytes: sizeBytes - 1 })

  await expect(oversizedBackup).rejects.toMatchObject({ code: "too_large" })
  expect(phone.shareSheet.sharedFiles).toHaveLength(2)
})
