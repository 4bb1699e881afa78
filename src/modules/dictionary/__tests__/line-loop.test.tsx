import { act, screen } from "@testing-library/react-native"

import { openEditor } from "@/lib/navigation"
import { writeSetting } from "@/modules/settings-store/repository"

import { advanceTime, createPhoneServices, press } from "../../../../dev/testing/render-app"
import { useDictionaryStore } from "../store"
import { launchSong, tapWord } from "./helpers"

async function launchLoop(options) {
  const { audioEngine } = await launchSong(options)
  await tapWord("帰")
  await press("Loop line")
  return audioEngine.playlist
}

function recordSeeks(playlist) {
  const seeks = []
  const seekTo = playlist.seekTo.bind(playlist)
  playlist.seekTo = (seconds) => {
    seeks.push({ fromMs: playlist.positionMs, toMs: seconds * 1000 })
    return seekTo(seconds)
  }
  return seeks
}

it.each([
  { speed: 1, syncOffsetMs: null, fromMs: 4000, toMs: 2000 },
  { speed: 2, syncOffsetMs: 500, fromMs: 3500, toMs: 1500 },
  { speed: 0.5, syncOffsetMs: -300, fromMs: 4300, toMs: 2300 },
])(
  "repeats $toMs to $fromMs ms at speed $speed with offset $syncOffsetMs",
  async ({ speed, syncOffsetMs, fromMs, toMs }) => {
    const services = createPhoneServices()
    await writeSetting(services.storage, "speed", speed)
    const seeks = recordSeeks(await launchLoop({ services, syncOffsetMs }))

    await advanceTime(5000 / speed)

    // Within 5 ms: the clock lags by the delivery time of a status event.
    const expectedSeek = { fromMs: expect.closeTo(fromMs, -1), toMs }
    expect(seeks).toEqual([expectedSeek, expectedSeek])
  }
)

it("repeats a last line without an end before the next track starts", async () => {
  const playlist = await launchLoop({ lyricText: "[01:28.00]帰れない" })

  await advanceTime(3000)

  expect(playlist.currentIndex).toBe(0)
  expect(playlist.positionMs).toBeGreaterThan(88_000)
})

it("continues after a pause", async () => {
  const playlist = await launchLoop()
  await press("Pause")
  await advanceTime(2500)

  await press("Play")
  await advanceTime(2500)

  expect(playlist.positionMs).toBeLessThan(4000)
})

it.each([
  ["its button", () => press("Stop looping")],
  ["a double tap on the next line", () => tapWord("Hello", 2)],
  ["a seek from the lock screen", (playlist) => void playlist.seekTo(0)],
  ["a track change", (playlist) => playlist.skipTo(1)],
])("ends on %s", async (_, endLoop) => {
  const playlist = await launchLoop()

  await endLoop(playlist)
  await advanceTime(4500)

  expect(playlist.positionMs).toBeGreaterThan(4000)
  expect(screen.queryByText("Stop looping")).toBeNull()
})

it("ends when the editor opens", async () => {
  await launchLoop()

  await act(() => openEditor("song"))
  await advanceTime(100)

  expect(useDictionaryStore.getState().lineLoop).toBeNull()
})

it("is not offered for an untimed line", async () => {
  await launchSong({ lyricText: "帰れない" })

  await tapWord("帰")

  expect(screen.getByLabelText("Copy line")).toBeVisible()
  expect(screen.queryByLabelText("Loop line")).toBeNull()
})
