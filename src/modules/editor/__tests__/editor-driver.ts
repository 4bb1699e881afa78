import { act, fireEvent, screen } from "@testing-library/react-native"

import { openEditor } from "@/lib/navigation"
import { readLyric } from "@/modules/lyrics/repository"
import { getTrack } from "@/modules/tracks/store"

import {
  advanceTime,
  createPhoneServices,
  fireLayout,
  launchPlayer,
  press,
} from "../../../../dev/testing/render-app"
import { seedTrack } from "../../../../dev/testing/seed"

export const TRACK_ID = "kite"

/** Legend List ignores touches until it and its rows have a size. */
export async function layOutLines() {
  await advanceTime(100)
  for (const list of screen.queryAllByTestId("editor-lines")) await fireLayout(list)
  await advanceTime(50)
  for (const row of screen.queryAllByTestId("editor-line")) await fireLayout(row, { height: 60 })
  await advanceTime(100)
}

/** Launches the app with `currentTrackId` in the player, and opens the editor for `TRACK_ID`. */
export async function relaunchEditor(services, currentTrackId = TRACK_ID) {
  await launchPlayer(services, [currentTrackId, "sample"])
  await act(() => openEditor(TRACK_ID))
  await advanceTime(100)
  await layOutLines()
}

export async function launchEditor(lyricText, trackFields = {}, services = createPhoneServices()) {
  await seedTrack(services, TRACK_ID, { lyricText, ...trackFields })
  await relaunchEditor(services)
  return services
}

export function getAudioPositionMs(services) {
  return services.audioEngine.playlist.positionMs
}

export async function fireTouch(eventName, { identifier = 0, ageMs = 0 } = {}) {
  const nativeEvent = { identifier, timestamp: performance.now() - ageMs }
  await fireEvent(screen.getByTestId("tap-button"), eventName, { nativeEvent })
}

/** Waits for `delayMs`, presses TAP, and resolves to the audio position at touch-down. */
export async function tapAfter(services, delayMs, pressDurationMs = 60) {
  await advanceTime(delayMs)
  const positionMs = getAudioPositionMs(services)
  await fireTouch("responderStart")
  await advanceTime(pressDurationMs)
  await fireTouch("responderEnd")
  await fireTouch("responderRelease")
  return positionMs
}

/** Saves, and resolves to the track's new version. */
export async function saveLyric(services) {
  await press("Save")
  return readLyric(services.storage, TRACK_ID, getTrack(TRACK_ID).activeLyricId)
}

export function getWordStartsMs({ lines }) {
  return lines.map(({ words }) => words.map((word) => word.startMs))
}
