import { act, fireEvent, screen } from "@testing-library/react-native"
import { impactAsync } from "expo-haptics"

import { usePlaybackStore } from "@/modules/playback/store"
import { saveSetting } from "@/modules/settings-store/actions"

import {
  adjustSlider,
  advanceTime,
  createPhoneServices,
  press,
} from "../../../../dev/testing/render-app"
import {
  fireTouch,
  getAudioPositionMs,
  getWordStartsMs,
  launchEditor,
  saveLyric,
  tapAfter,
  TRACK_ID,
} from "./editor-driver"

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
}))

const TIMED_LINE = "[00:05.00]<00:05.00>red <00:05.10>kite<00:07.00>"

it("acceptance 4: a line tapped in word mode exports increasing word tags", async () => {
  const services = await launchEditor("red paper kite\nblue sea")
  await press("Play")
  for (let tapCount = 0; tapCount < 3; tapCount++) await tapAfter(services, 400)
  await press("Save")

  await press("Song menu")
  await press("Export lyrics")
  await press(/^Word timing/)

  const tags = services.shareSheet.sharedFiles[0].content.match(/<\d\d:\d\d\.\d\d>/g)
  expect(tags).toHaveLength(3)
  expect(tags).toEqual([...new Set(tags)].sort())
})

it("stamps what the user heard at touch-down, without the track's offset", async () => {
  const services = await launchEditor("red kite", { syncOffsetMs: 400 })
  await act(() => saveSetting(services, "globalOffsetMs", -200))
  await act(() => saveSetting(services, "speed", 0.5))
  await press("Play")
  await advanceTime(1000)
  const positionMs = getAudioPositionMs(services)
  impactAsync.mockClear()

  await fireTouch("responderStart", { ageMs: 80 })

  expect(impactAsync).toHaveBeenCalledTimes(1)
  expect(getWordStartsMs(await saveLyric(services))).toEqual([[positionMs - 40 - 100, null]])
})

it("ends a word only if TAP is held", async () => {
  const services = await launchEditor("red kite")
  await press("Play")

  await tapAfter(services, 200)
  const startMs = await tapAfter(services, 200, 600)

  const [{ words }] = (await saveLyric(services)).lines
  expect(words.map((word) => word.endMs)).toEqual([null, startMs + 600])
})

it("stamps a second finger while the first is down", async () => {
  await launchEditor("red paper kite")

  await fireTouch("responderStart", { identifier: 0 })
  await fireTouch("responderStart", { identifier: 1 })

  expect(screen.getByRole("button", { name: "TAP: kite" })).toBeOnTheScreen()
})

it("refuses a tap before the previous tag, and says why", async () => {
  const services = await launchEditor(TIMED_LINE)
  await press(/^kite,/)
  await adjustSlider("Waveform", -1)

  await tapAfter(services, 100)

  expect(screen.getByText("Too early. The previous tag is at 0:05.00.")).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled()
})

it("restores overtaken tags on undo, and rewinds to 2 s before the tag", async () => {
  const services = await launchEditor(TIMED_LINE)
  await adjustSlider("Waveform", 6)
  await tapAfter(services, 100)
  expect(screen.getByRole("button", { name: "kite, Not timed" })).toBeOnTheScreen()

  await press("Undo")

  expect(screen.getByRole("button", { name: "red, 0:05.00" })).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "kite, 0:05.10" })).toBeOnTheScreen()
  expect(getAudioPositionMs(services)).toBe(3000)
  await press("Redo")
  expect(screen.getByRole("button", { name: "red, 0:06.00" })).toBeOnTheScreen()
})

it("repeats a held nudge up to the neighbor, as one undo step", async () => {
  await launchEditor(TIMED_LINE)

  await fireEvent(screen.getByRole("button", { name: "10 ms later" }), "longPress")
  await advanceTime(2000)

  expect(screen.getByRole("button", { name: "red, 0:05.10" })).toBeOnTheScreen()
  await press("Undo")
  expect(screen.getByRole("button", { name: "red, 0:05.00" })).toBeOnTheScreen()
})

it("nudges and clears an end tag", async () => {
  await launchEditor(TIMED_LINE)

  await press("End of kite, 0:07.00")
  await press("10 ms earlier")
  await press("End of kite, 0:06.99")
  await press("Clear end tag")

  expect(screen.queryByText(/^End of|^end$/)).toBeNull()
})

it("replays from 2 s before the selected line", async () => {
  const services = await launchEditor(TIMED_LINE)
  await press(/^kite,/)

  await fireEvent.press(screen.getByRole("button", { name: "Replay line" }))

  expect(getAudioPositionMs(services)).toBe(3000)
  expect(services.audioEngine.playlist.isPlaying).toBe(true)
})

it("saves line timing from line mode", async () => {
  const services = await launchEditor("red kite\nblue sea")
  await press("Line", "tab")
  await press("Play")

  const startMs = await tapAfter(services, 500)

  expect(await saveLyric(services)).toMatchObject({
    timing: "line",
    lines: [{ startMs, words: [] }, { startMs: null }],
  })
})

it("times a repeated line with one tap", async () => {
  const services = await launchEditor(`${TIMED_LINE}\nred kite`)
  await press("Reuse timing", "switch")
  await adjustSlider("Waveform", 7)

  const startMs = await tapAfter(services, 100)

  expect(getWordStartsMs(await saveLyric(services))[1]).toEqual([startMs, startMs + 100])
})

it("times a harmony line in a second pass, overlapping the lead", async () => {
  const services = await launchEditor("[00:01.00]red kite\n[bg: oh]\n[00:09.00]sea")
  await press("Play")
  await tapAfter(services, 200)
  const lastLeadWordMs = await tapAfter(services, 700)
  await tapAfter(services, 200)

  await press("Time them")
  const harmonyMs = await tapAfter(services, 500)

  expect(harmonyMs).toBeLessThan(lastLeadWordMs)
  const [leadStartsMs, harmonyStartsMs] = getWordStartsMs(await saveLyric(services))
  expect([leadStartsMs[1], harmonyStartsMs[0]]).toEqual([lastLeadWordMs, harmonyMs])
})

it("never starts the next song", async () => {
  const services = await launchEditor("red kite")
  await press("Play")

  const { playlist } = services.audioEngine
  await act(async () => void playlist.seekTo(playlist.currentStatus.duration))
  await advanceTime(1000)

  expect(usePlaybackStore.getState()).toMatchObject({ currentTrackId: TRACK_ID, isPlaying: false })
})

it("works when the waveform cannot be decoded", async () => {
  const services = createPhoneServices()
  services.decodePeaks = () => Promise.reject(new Error("codec is unsupported"))
  await launchEditor("red kite", {}, services)

  await adjustSlider("Waveform", 2)
  await tapAfter(services, 100)

  expect(screen.getByText("No waveform")).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "red, 0:02.00" })).toBeOnTheScreen()
})
