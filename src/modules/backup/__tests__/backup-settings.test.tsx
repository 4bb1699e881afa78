import { screen } from "@testing-library/react-native"

import { runTrackBatch } from "@/modules/tracks/actions"
import { getTrack } from "@/modules/tracks/store"

import { createPhoneServices, launchApp, press } from "../../../../dev/testing/render-app"
import { readProjectFile } from "../../../../dev/testing/test-services"

const BACKUP_BYTES = readProjectFile("src/modules/backup/__tests__/fixtures/version-1.jsonl")

function launchSettings() {
  return launchApp(createPhoneServices(), "/settings")
}

async function pickBackup(services, content = BACKUP_BYTES) {
  services.filePicker.nextFiles = [{ name: "backup.jsonl", content }]
  await press(/from a backup file/)
}

it("shows what will be added, then restores it", async () => {
  await pickBackup(await launchSettings())
  expect(screen.getByTestId("lyricCount")).toHaveTextContent("Lyric versions1")
  expect(screen.getByText(/1 track is unavailable until/)).toBeOnTheScreen()

  await press("Restore")

  expect(screen.getByText("Restore finished")).toBeOnTheScreen()
  expect(getTrack("kite").lyricTiming).toBe("line")
})

it("adds nothing when the preview is cancelled", async () => {
  await pickBackup(await launchSettings())

  await press("Cancel")

  expect(screen.queryByText("Restore this backup?")).toBeNull()
  expect(getTrack("kite")).toBeUndefined()
})

it("refuses a restore while music is being added", async () => {
  const services = await launchSettings()

  await runTrackBatch(services, () => pickBackup(services))

  expect(screen.getByText("Wait until the current songs are added")).toBeOnTheScreen()
  expect(screen.queryByText("Restore this backup?")).toBeNull()
})

it("finds nothing to add in the phone's own backup", async () => {
  const services = await launchSettings()
  await press(/^Back up lyrics/)

  await pickBackup(services, services.shareSheet.sharedFiles[0].content)

  expect(screen.getByText("Nothing to add")).toBeOnTheScreen()
})

it("offers a retry after a failed write", async () => {
  const services = await launchSettings()
  await pickBackup(services)
  jest.spyOn(services.storage, "setItem").mockRejectedValueOnce(new Error("disk full"))
  await press("Restore")
  expect(screen.getByText("Restore didn’t finish")).toBeOnTheScreen()

  await press("Retry")
  await press("Restore")

  expect(screen.getByText("Restore finished")).toBeOnTheScreen()
})

it("says that another kind of file is not a backup", async () => {
  await pickBackup(await launchSettings(), "[00:01.00]red")

  expect(screen.getByText(/This isn’t a Utaori backup/)).toBeOnTheScreen()
})

it("shows a failed backup", async () => {
  const services = await launchSettings()
  services.shareSheet.shareFile = () => Promise.reject(new Error("disk full"))

  await press(/^Back up lyrics/)

  expect(screen.getByText("Backup not created")).toBeOnTheScreen()
})
