import { act, screen } from "@testing-library/react-native"
import { AppState } from "react-native"

import {
  adjustSlider,
  advanceTime,
  createPhoneServices,
  launchApp,
  launchPlayer,
  mountScreens,
  press,
} from "../../../../dev/testing/render-app"
import { seedTrack } from "../../../../dev/testing/seed"

let services

beforeEach(async () => {
  AppState.addEventListener.mockClear()
  services = createPhoneServices()
  await seedTrack(services, "a")
})

it("acceptance 12: the lock-screen controls pause and resume playback", async () => {
  await launchPlayer(services, ["a"])
  await press("Play")
  await act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("background"))
  )
  const { playlist } = services.audioEngine
  expect(playlist).toMatchObject({
    isPlaying: true,
    lockScreen: { metadata: { title: "Title a" } },
  })

  playlist.pauseFromSystem()
  await advanceTime(1000)
  expect(playlist.isPlaying).toBe(false)
  expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen()

  playlist.play()
  await advanceTime(1000)
  expect(playlist.isPlaying).toBe(true)
  expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen()
})

it("keeps playing when the screens are unmounted and mounted again", async () => {
  await launchPlayer(services, ["a"])
  await press("Play")

  await screen.unmount()
  await mountScreens(services)

  expect(services.audioEngine.playlist.isPlaying).toBe(true)
})

it("seeks by 10 s for each screen-reader step", async () => {
  await launchPlayer(services, ["a"], 5000)

  await adjustSlider("Song position", 1)

  expect(services.audioEngine.playlist.positionMs).toBe(15_000)
})

describe("equalizer", () => {
  async function openEqualizer() {
    await launchPlayer(services, ["a"])
    await press("Equalizer")
  }

  it("applies a preset", async () => {
    await openEqualizer()

    await press("Bass", "radio")

    expect(services.equalizer.gainsDb).toEqual([6, 6, 4, 2, 0, 0, 0, 0, 0, 0])
  })

  it("shows Custom after a slider moves", async () => {
    await openEqualizer()

    await adjustSlider("1000 Hz", 1)

    expect(screen.getByRole("radio", { name: "Custom" })).toBeChecked()
  })

  it("limits a band to −12 dB", async () => {
    await openEqualizer()

    await adjustSlider("31 Hz", -13)

    expect(services.equalizer.gainsDb[0]).toBe(-12)
  })

  it("applies the stored gains at launch", async () => {
    await openEqualizer()
    await adjustSlider("31 Hz", 2)
    services.equalizer.gainsDb = []

    await launchApp(services)

    expect(services.equalizer.gainsDb[0]).toBe(2)
  })

  it("reports an effect that cannot attach", async () => {
    services.equalizer.canAttach = false

    await openEqualizer()

    expect(screen.getByText(/equalizer couldn’t start/)).toBeOnTheScreen()
  })

  it("reports an effect that fails after attaching", async () => {
    await openEqualizer()

    await act(() => services.equalizer.emitFailure())

    expect(screen.getByText(/equalizer couldn’t start/)).toBeOnTheScreen()
  })
})
