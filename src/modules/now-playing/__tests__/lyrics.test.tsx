import { fireEvent, screen } from "@testing-library/react-native"
import { scrollTo } from "react-native-reanimated"

import { saveSetting } from "@/modules/settings-store/actions"

import { layOutLibrary } from "../../../../dev/testing/library"
import { getWordFills } from "../../../../dev/testing/lyric-pane"
import {
  adjustSlider,
  advanceTime,
  createPhoneServices,
  launchApp,
  launchPlayer,
  layOutLyricPanes,
  press,
} from "../../../../dev/testing/render-app"
import { seedTrack } from "../../../../dev/testing/seed"

const LYRIC_TEXT =
  "[00:00.00]<00:00.00>red <00:02.00>kite<00:03.00>\n[00:04.00]blue sea\n[00:08.00]white sail"

async function createServices(lyricText = LYRIC_TEXT) {
  const services = createPhoneServices()
  for (const id of ["a", "b"]) await seedTrack(services, id, { lyricText })
  return services
}

async function doubleTap(name) {
  await fireEvent.press(screen.getByRole("button", { name }))
  await fireEvent.press(screen.getByRole("button", { name }))
}

function getLyricScrollView() {
  return screen.getByTestId("lyric-pane").queryAll(({ type }) => type === "RCTScrollView")[0]
}

async function openSyncScreen() {
  await press("Song menu")
  await press("Fine-tune sync")
}

it("acceptance 1: a fresh install has only the sample, which plays with word highlighting", async () => {
  await launchApp()
  await layOutLibrary()
  expect(screen.getAllByTestId("track-row")).toHaveLength(1)

  await fireEvent.press(screen.getByText("星空列車"))
  await advanceTime(100)
  await layOutLyricPanes()
  await advanceTime(7500)

  expect(getWordFills(/今夜はまだ帰れない/)).toEqual([1, 1, expect.closeTo(0.5, 0), 0])
})

it("acceptance 5: the global offset leads the audio, and an override of 0 cancels it for one track", async () => {
  const services = await createServices()
  await launchPlayer(services, ["a", "b"])

  async function getLeadMs() {
    services.audioEngine.playlist.pauseFromSystem()
    await advanceTime(50)
    await layOutLyricPanes()
    return getWordFills("red kite")[0] * 2000 - services.audioEngine.playlist.positionMs
  }

  await openSyncScreen()
  await adjustSlider("Sync offset", 20)
  await press("Back")
  expect(await getLeadMs()).toBeCloseTo(200)

  await openSyncScreen()
  await press("This track", "tab")
  await press("Set to 0")
  await press("Back")
  expect(await getLeadMs()).toBeCloseTo(0)

  await press("Next track")
  expect(await getLeadMs()).toBeCloseTo(200)
})

it("returns to the global offset when the override is cleared", async () => {
  const services = createPhoneServices()
  await seedTrack(services, "a", { lyricText: LYRIC_TEXT, syncOffsetMs: -400 })
  await launchPlayer(services, ["a"], 1000)

  await openSyncScreen()
  await press("Clear track offset")
  await press("Back")

  expect(getWordFills("red kite")[0]).toBeCloseTo(0.5)
})

it("acceptance 6: lyrics stay in sync at 1.5×", async () => {
  const services = await createServices()
  await launchPlayer(services, ["a"])
  await press(/Playback speed/)
  await adjustSlider("Playback speed", 10)

  services.audioEngine.playlist.play()
  await advanceTime(1000)

  expect(services.audioEngine.playlist.positionMs).toBe(1500)
  expect(getWordFills("red kite")[0]).toBeCloseTo(0.75, 1)
})

it("acceptance 8: a double tap on the third line seeks to its start", async () => {
  const services = await createServices()
  await launchPlayer(services, ["a"])

  await doubleTap("white sail")

  expect(services.audioEngine.playlist.positionMs).toBe(8000)
})

it("plays from a double-tapped line while paused", async () => {
  const services = await createServices()
  await launchPlayer(services, ["a"])

  await doubleTap("white sail")

  expect(services.audioEngine.playlist.isPlaying).toBe(true)
})

it("recognizes a double tap whose second touch ends after the timeout", async () => {
  const services = await createServices()
  await launchPlayer(services, ["a"])
  const line = screen.getByRole("button", { name: "white sail" })

  await fireEvent.press(line)
  await advanceTime(250)
  await fireEvent(line, "touchStart")
  await advanceTime(150)
  await fireEvent.press(line)

  expect(services.audioEngine.playlist.positionMs).toBe(8000)
})

describe("while the pane scrolls to the current line", () => {
  async function touchLine(name, { hasPress }) {
    const line = screen.getByRole("button", { name })
    await fireEvent(line, "touchStart")
    if (hasPress) await fireEvent.press(line)
    await fireEvent(line, "touchEnd", { preventDefault: jest.fn() })
  }

  it("recognizes taps that the scroll view captures", async () => {
    const services = await createServices()
    await launchPlayer(services, ["a"])

    await touchLine("white sail", { hasPress: false })
    await touchLine("white sail", { hasPress: false })

    expect(services.audioEngine.playlist.positionMs).toBe(8000)
  })

  it("counts a press and the end of its touch as one tap", async () => {
    const services = await createServices()
    await launchPlayer(services, ["a"])

    await touchLine("white sail", { hasPress: true })

    expect(services.audioEngine.playlist.positionMs).toBe(0)
  })

  it("does not count a drag as a tap", async () => {
    const services = await createServices()
    await launchPlayer(services, ["a"])

    await touchLine("white sail", { hasPress: false })
    await fireEvent(getLyricScrollView(), "scrollBeginDrag")
    await touchLine("white sail", { hasPress: false })

    expect(services.audioEngine.playlist.positionMs).toBe(0)
  })
})

it("highlights a double-tapped line despite a negative offset", async () => {
  const services = await createServices()
  await saveSetting(services, "globalOffsetMs", -300)
  await launchPlayer(services, ["a"])

  await doubleTap("white sail")

  await advanceTime(50)
  expect(screen.getByRole("button", { name: "white sail" })).toBeSelected()
})

it("offers to time untimed lyrics", async () => {
  await launchPlayer(await createServices("red kite\nblue sea"), ["a"])

  expect(screen.getByRole("button", { name: "Time these lyrics" })).toBeOnTheScreen()
})

it("reports an unreadable lyric record", async () => {
  const services = await createServices()
  await services.storage.setItem("track-data:a:lyric:alyric", "{")

  await launchPlayer(services, ["a"])

  expect(screen.getByText(/lyrics couldn’t be read/)).toBeOnTheScreen()
})

describe("a long song", () => {
  const lyricText = Array.from({ length: 600 }, (_, index) => `[${index}:00.00]line ${index}`).join(
    "\n"
  )

  async function dragTo(y) {
    const scrollView = getLyricScrollView()
    await fireEvent(scrollView, "scrollBeginDrag")
    await fireEvent(scrollView, "scrollEndDrag")
    await fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y } } })
  }

  beforeEach(async () => launchPlayer(await createServices(lyricText), ["a"]))

  it("mounts only the lines near the current one", () => {
    expect(screen.getAllByTestId("lyric-line").length).toBeLessThan(30)
  })

  it("mounts the lines that the user scrolls to", async () => {
    await dragTo(80 * 300)

    expect(screen.getByLabelText("line 300")).toBeOnTheScreen()
  })

  it("returns to the current line 3 s after a drag", async () => {
    await dragTo(80 * 300)
    scrollTo.mockClear()

    await advanceTime(2900)
    expect(scrollTo).not.toHaveBeenCalled()
    await advanceTime(100)
    await advanceTime(100)

    expect(scrollTo).toHaveBeenLastCalledWith(expect.anything(), 0, 40, false)
  })
})
