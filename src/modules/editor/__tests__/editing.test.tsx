import { fireEvent, screen } from "@testing-library/react-native"

import { usePlaybackStore } from "@/modules/playback/store"

import { advanceTime, createPhoneServices, press } from "../../../../dev/testing/render-app"
import { seedTrack } from "../../../../dev/testing/seed"
import {
  getWordStartsMs,
  launchEditor,
  layOutLines,
  relaunchEditor,
  saveLyric,
  TRACK_ID,
} from "./editor-driver"

const TIMED_LINES = "[00:05.00]<00:05.00>red <00:06.00>kite\n[00:08.00]<00:08.00>sea"

function getUntimedUnits() {
  return screen
    .getAllByRole("button", { name: /, Not timed$/ })
    .map(({ props }) => props.accessibilityLabel.split(",")[0])
}

it("splits typed Japanese into learner words, and then into characters", async () => {
  await launchEditor(undefined)
  await fireEvent.changeText(screen.getByLabelText("Lyrics"), "今夜は、帰れない")
  await press("Start timing")
  await layOutLines()
  expect(getUntimedUnits()).toEqual(["今夜", "は、", "帰れない"])

  await press("Editor menu")
  await press("Split into characters")

  expect(getUntimedUnits()).toEqual(["今", "夜", "は、", "帰", "れ", "な", "い"])
})

it("splits untimed lines again when the language changes", async () => {
  const services = await launchEditor("a very long English sentence 今夜")
  await press("Editor menu")
  await press("Lyrics language")
  await advanceTime(100)

  await press("Japanese", "radio")

  expect(getUntimedUnits().at(-1)).toBe("今夜")
  expect((await saveLyric(services)).language).toBe("ja")
})

it("splits and merges units", async () => {
  await launchEditor("into it")

  await press("Options for into")
  await press("Split word")
  await press("Split before t", "checkbox")
  await press("Split")
  await press("to, Not timed")
  await press("Options for to")
  await press("Merge with “it”")

  expect(getUntimedUnits()).toEqual(["in", "to it"])
})

it("saves text that is still being edited, with the tags of unchanged words", async () => {
  const services = await launchEditor(TIMED_LINES)

  await press("Edit text")
  await fireEvent.changeText(screen.getByLabelText("Line text"), "red paper kite")

  expect(getWordStartsMs(await saveLyric(services))[0]).toEqual([5000, null, 6000])
})

it("adds and deletes lines", async () => {
  const services = await launchEditor(TIMED_LINES)

  await press(/^Line 1 options/)
  await press("Add line below")
  await fireEvent.changeText(screen.getByLabelText("Line text"), "over\nthe blue")
  await press("Done")
  await press(/^Line 1 options/)
  await press("Delete line")

  const { lines } = await saveLyric(services)
  expect(lines.map((line) => line.text)).toEqual(["over", "the blue", "sea"])
})

it("sets a line's voice, background and translation", async () => {
  const services = await launchEditor(TIMED_LINES)

  await press(/^Line 2 options/)
  await press("Voice 3", "radio")
  await press("Background", "switch")
  await press("Edit translation")
  await fireEvent.changeText(screen.getByLabelText("Translation"), "mer")
  await press("Done")

  const { lines } = await saveLyric(services)
  expect(lines[1]).toMatchObject({ voice: 3, isBackground: true, translation: "mer" })
})

it("sets a word's reading", async () => {
  const services = await launchEditor("宇宙へ")

  await press("Options for 宇宙")
  await press("Edit reading")
  await fireEvent.changeText(screen.getByLabelText("Reading"), "そら")
  await press("Done")

  const { lines } = await saveLyric(services)
  expect(lines[0].words[0]).toMatchObject({ text: "宇宙", reading: "そら" })
})

it("shifts all tags", async () => {
  const services = await launchEditor(TIMED_LINES)

  await press("Editor menu")
  await press("Shift all tags")
  await press("−100 ms")
  await press("Shift")

  expect(getWordStartsMs(await saveLyric(services))).toEqual([[4900, 5900], [7900]])
})

it("loads a track that is not the current one", async () => {
  const services = createPhoneServices()
  await seedTrack(services, TRACK_ID, { lyricText: TIMED_LINES })
  await seedTrack(services, "other")

  await relaunchEditor(services, "other")

  expect(usePlaybackStore.getState().currentTrackId).toBe(TRACK_ID)
})

it("offers no TAP when the audio file is missing", async () => {
  const services = createPhoneServices()
  const track = await seedTrack(services, TRACK_ID, { lyricText: TIMED_LINES })
  await seedTrack(services, "other")
  await services.fileStore.deleteFile(track.fileUri)

  await relaunchEditor(services, "other")

  expect(screen.getByText(/audio can’t be played/)).toBeOnTheScreen()
  expect(screen.queryByTestId("tap-button")).toBeNull()
})
