import { act, fireEvent, screen } from "@testing-library/react-native"
import { router } from "expo-router"

import { readLyric } from "@/modules/lyrics/repository"
import { getTrackDataKey } from "@/modules/tracks/repository"

import { advanceTime, createPhoneServices, press } from "../../../../dev/testing/render-app"
import { seedTrack } from "../../../../dev/testing/seed"
import { readDraft, writeDraftBase } from "../draft/repository"
import {
  getWordStartsMs,
  launchEditor,
  layOutLines,
  relaunchEditor,
  saveLyric,
  tapAfter,
  TRACK_ID,
} from "./editor-driver"

async function launchWithOneTap() {
  const services = await launchEditor("red kite")
  await press("Play")
  return { services, startMs: await tapAfter(services, 500) }
}

it("saves a new version, keeps the old one, and removes the draft", async () => {
  const { services } = await launchWithOneTap()

  expect(await saveLyric(services)).toMatchObject({ source: "edited", timing: "word" })

  expect(await readLyric(services.storage, TRACK_ID, "kitelyric")).toMatchObject({ timing: "none" })
  expect(await readDraft(services.storage, TRACK_ID)).toBeNull()
  expect(screen.queryByTestId("tap-button")).toBeNull()
})

it("closes without asking when nothing changed, and lets the queue advance again", async () => {
  const services = await launchEditor("red kite")

  await press("Close editor")

  expect(screen.queryByTestId("tap-button")).toBeNull()
  expect(services.audioEngine.playlist.uris).toHaveLength(2)
})

it("asks before back navigation discards changes", async () => {
  await launchWithOneTap()

  await act(() => router.back())
  await press("Keep editing")

  expect(screen.getByRole("button", { name: "TAP: kite" })).toBeOnTheScreen()
})

it("removes the draft when the user discards the changes", async () => {
  const { services } = await launchWithOneTap()

  await press("Close editor")
  await press("Discard")

  expect(screen.queryByTestId("tap-button")).toBeNull()
  expect(await readDraft(services.storage, TRACK_ID)).toBeNull()
})

it("offers the draft after the app is killed, and continues at the next unit", async () => {
  const { services, startMs } = await launchWithOneTap()

  await relaunchEditor(services)
  await press("Continue draft")

  expect(screen.getByRole("button", { name: "TAP: kite" })).toBeOnTheScreen()
  expect(getWordStartsMs(await saveLyric(services))).toEqual([[startMs, null]])
})

it("restores typed text after the app is killed", async () => {
  const services = await launchEditor(undefined)
  await fireEvent.changeText(screen.getByLabelText("Lyrics"), "red kite")
  await advanceTime(0)

  await relaunchEditor(services)

  expect(screen.getByLabelText("Lyrics")).toHaveDisplayValue("red kite")
})

describe("text that was typed before the track had lyrics", () => {
  beforeEach(async () => {
    const services = createPhoneServices()
    await seedTrack(services, TRACK_ID, { lyricText: "red kite" })
    await writeDraftBase(services.storage, TRACK_ID, { kind: "text", text: "blue sea" })
    await relaunchEditor(services)
  })

  it("can be continued", async () => {
    await press("Continue draft")

    expect(screen.getByLabelText("Lyrics")).toHaveDisplayValue("blue sea")
  })

  it("can be discarded to edit the track's lyrics", async () => {
    await press("Discard draft")
    await press("Discard")
    await layOutLines()

    expect(screen.getByRole("button", { name: "TAP: red" })).toBeOnTheScreen()
  })
})

it("keeps the draft after a failed save, and saves on retry", async () => {
  const { services, startMs } = await launchWithOneTap()
  jest.spyOn(services.storage, "setItem").mockRejectedValueOnce(new Error("disk is full"))

  await press("Save")

  expect(screen.getByText(/^Couldn’t save\. Your work is still here/)).toBeOnTheScreen()
  expect(await readDraft(services.storage, TRACK_ID)).not.toBeNull()
  expect(getWordStartsMs(await saveLyric(services))).toEqual([[startMs, null]])
})

it("keeps an unreadable draft until the user discards it", async () => {
  const services = createPhoneServices()
  const draftKey = getTrackDataKey(TRACK_ID, "draft")
  await services.storage.setItem(draftKey, "{")
  await launchEditor("red kite", {}, services)
  expect(await services.storage.getItem(draftKey)).toBe("{")

  await press("Discard draft")
  await press("Discard")
  await layOutLines()

  expect(screen.getByRole("button", { name: "TAP: red" })).toBeOnTheScreen()
})
