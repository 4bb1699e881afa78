import { AppState } from "react-native"

import { startApp } from "@/modules/bootstrap/start-app"
import { saveSetting } from "@/modules/settings-store/actions"
import { deleteTracks, saveTrack, updateTrack } from "@/modules/tracks/actions"
import { useTracksStore } from "@/modules/tracks/store"

import { createPhoneServices } from "../../../../dev/testing/render-app"
import { createTrack, seedTrack } from "../../../../dev/testing/seed"
import { getClockPositionMs } from "../clock"
import { usePlaybackStore } from "../store"

const TRACK_DURATION_MS = 90_000
const { getState } = usePlaybackStore

let services
let app

function advanceTime(durationMs) {
  return jest.advanceTimersByTimeAsync(durationMs)
}

function getPlaylist() {
  return services.audioEngine.playlist
}

function getClockMs() {
  return getClockPositionMs(getState().clockAnchor, Date.now())
}

function emitAppState(appState) {
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(appState)
}

async function playQueue(trackIds = ["a", "b", "c"], trackId = trackIds[0]) {
  for (const id of trackIds) await seedTrack(services, id)
  app = await startApp(services)
  app.player.setQueue(trackIds, trackId)
  app.player.play()
  await advanceTime(1000)
}

async function restartApp() {
  await advanceTime(0)
  app.stop()
  app = await startApp(services)
  await advanceTime(1000)
}

beforeEach(() => {
  jest.useFakeTimers()
  AppState.addEventListener.mockClear()
  services = createPhoneServices()
})

afterEach(() => app.stop())

describe("queue", () => {
  it("advances through a queue that is longer than the native playlist", async () => {
    await playQueue(Array.from({ length: 30 }, (_, index) => `t${index}`))

    await advanceTime(25.5 * TRACK_DURATION_MS)

    expect(getState()).toMatchObject({ currentTrackId: "t25", isPlaying: true })
  })

  it("loads a bounded part of a long queue", async () => {
    await playQueue(
      Array.from({ length: 100 }, (_, index) => `t${index}`),
      "t50"
    )

    expect(getPlaylist().uris).toHaveLength(21)
  })

  it("stops at the start of the last track when the queue ends", async () => {
    await playQueue(["a"])

    await advanceTime(TRACK_DURATION_MS)

    expect(getState()).toMatchObject({
      currentTrackId: "a",
      isPlaying: false,
      clockAnchor: { positionMs: 0 },
    })
  })

  it("plays again after the queue has ended", async () => {
    await playQueue(["a"])
    await advanceTime(TRACK_DURATION_MS)

    app.player.play()
    await advanceTime(1000)

    expect(getPlaylist().positionMs).toBe(1000)
  })

  it.each([
    ["all", "a"],
    ["one", "b"],
  ])("in repeat mode %s follows the last track with %s", async (repeatMode, expectedId) => {
    await playQueue(["a", "b"], "b")
    await saveSetting(services, "repeatMode", repeatMode)

    await advanceTime(TRACK_DURATION_MS)

    expect(getState()).toMatchObject({ currentTrackId: expectedId, isPlaying: true })
  })

  it("goes to the previous track within the first 3 s", async () => {
    await playQueue(["a", "b"], "b")

    app.player.skip(-1)
    await advanceTime(500)

    expect(getState()).toMatchObject({ currentTrackId: "a", isPlaying: true })
  })

  it("restarts the track on Previous after 3 s", async () => {
    await playQueue(["a", "b"], "b")
    await advanceTime(5000)

    app.player.skip(-1)

    expect([getState().currentTrackId, getPlaylist().positionMs]).toEqual(["b", 0])
  })

  it("ends on the right track after rapid skips", async () => {
    await playQueue()

    app.player.skip(1)
    app.player.skip(1)
    await advanceTime(500)

    expect(getState()).toMatchObject({ currentTrackId: "c", isPlaying: true })
  })

  it("keeps the track when it ends with auto-advance disabled", async () => {
    await playQueue()
    app.player.setAutoAdvanceEnabled(false)

    await advanceTime(TRACK_DURATION_MS)

    expect(getState()).toMatchObject({ currentTrackId: "a", isPlaying: false })
  })
})

describe("changes during playback", () => {
  it.each([
    ["an earlier track is deleted", () => deleteTracks(services, ["a"])],
    ["a later track is deleted", () => deleteTracks(services, ["c"])],
    ["a track is added", () => saveTrack(services, createTrack("d"))],
    ["shuffle is turned on", () => saveSetting(services, "isShuffleEnabled", true)],
    ["the current track is queued again", () => app.player.setQueue(["c", "b"], "b")],
  ])("keeps playing from the same position when %s", async (_name, applyChange) => {
    await playQueue(["a", "b", "c"], "b")
    const { positionMs } = getPlaylist()

    await applyChange()
    await advanceTime(1000)

    expect([getState().currentTrackId, getPlaylist().positionMs]).toEqual(["b", positionMs + 1000])
  })

  it("skips a deleted next track", async () => {
    await playQueue()

    await deleteTracks(services, ["b"])
    await advanceTime(TRACK_DURATION_MS)

    expect(getState().currentTrackId).toBe("c")
  })

  it("continues with the next track when the current one is deleted", async () => {
    await playQueue()

    await deleteTracks(services, ["a"])
    await advanceTime(500)

    expect(getState()).toMatchObject({ currentTrackId: "b", isPlaying: true })
  })

  it("marks a queued track whose file has disappeared as unavailable", async () => {
    await playQueue()

    await services.fileStore.deleteFile("audio/b.mp3")
    app.player.skip(1)

    expect([...useTracksStore.getState().unavailableTrackIds]).toEqual(["b"])
  })
})

describe("damaged files", () => {
  function damageTracks(...trackIds) {
    for (const id of trackIds)
      services.audioEngine.damagedUris.add(services.fileStore.getUri(`audio/${id}.mp3`))
  }

  it("continues past a damaged file", async () => {
    damageTracks("b")
    await playQueue()

    await advanceTime(TRACK_DURATION_MS)

    expect(getState()).toMatchObject({ currentTrackId: "c", isPlaying: true })
  })

  it("plays other tracks after a damaged file has stopped the playlist", async () => {
    damageTracks("b")
    await playQueue(["a", "b"], "b")

    app.player.play()
    await advanceTime(1000)

    expect([getState().currentTrackId, getPlaylist().positionMs]).toEqual(["a", 1000])
  })

  it("attaches the equalizer and the lock screen to the replacement playlist", async () => {
    damageTracks("b")
    await playQueue(["a", "b"], "b")

    app.player.play()

    expect(services.equalizer.attachedPlaylist).toBe(getPlaylist())
    expect(getPlaylist().lockScreen.metadata.title).toBe("Title a")
  })

  it("stops when every file is damaged", async () => {
    damageTracks("a", "b")
    await saveSetting(services, "repeatMode", "all")

    await playQueue(["a", "b"])

    expect(getState()).toMatchObject({ currentTrackId: null, isPlaying: false })
  })
})

describe("lock screen", () => {
  it("requests background playback with exclusive audio focus", async () => {
    await playQueue()

    expect(services.audioEngine.audioMode).toEqual({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: "doNotMixPersistent",
    })
  })

  it("offers next and previous", async () => {
    await playQueue()

    expect(getPlaylist().lockScreen.options).toMatchObject({
      showNextTrack: true,
      showPreviousTrack: true,
    })
  })

  it.each([
    ["next", 1, "c"],
    ["previous", -1, "a"],
  ])(
    "shows the title, artist and cover after its %s command",
    async (_name, direction, expectedId) => {
      await playQueue(["a", "b", "c"], "b")
      await updateTrack(services, expectedId, { coverUri: "covers/x.jpg" })

      getPlaylist().skipTo(getPlaylist().currentIndex + direction)
      await advanceTime(100)

      expect(getPlaylist().lockScreen.metadata).toEqual({
        title: `Title ${expectedId}`,
        artist: `Artist ${expectedId}`,
        artworkUrl: "file:///documents/covers/x.jpg",
      })
    }
  )

  it("skips a deleted track on its previous command", async () => {
    await playQueue(["a", "b", "c"], "c")
    await deleteTracks(services, ["b"])

    getPlaylist().skipTo(1)
    await advanceTime(100)

    expect(getState()).toMatchObject({ currentTrackId: "a", isPlaying: true })
  })

  it("has the position of its seek command at once on return to the foreground", async () => {
    await playQueue()
    void getPlaylist().seekTo(40)

    emitAppState("active")

    expect(getClockMs()).toBe(40_000)
  })
})

describe("clock", () => {
  it("ignores a status that was emitted before a seek", async () => {
    await playQueue()
    const positionsMs = []
    getPlaylist().play()

    app.player.seekTo(30_000)
    const unsubscribe = usePlaybackStore.subscribe(() => positionsMs.push(getClockMs()))
    await advanceTime(500)
    unsubscribe()

    expect(Math.min(...positionsMs)).toBe(30_000)
  })

  it("subtracts the equalizer's latency", async () => {
    services.equalizer.latencyMs = 40

    await playQueue()

    expect(getClockMs()).toBeCloseTo(getPlaylist().positionMs - 40, -1)
  })
})

describe("restart", () => {
  it.each([
    ["a pause", () => app.player.pause()],
    ["going to the background", () => emitAppState("background")],
  ])("restores the track and position, paused, after %s", async (_name, interrupt) => {
    await playQueue(["a", "b"], "b")
    await advanceTime(20_000)
    interrupt()
    const { positionMs } = getPlaylist()

    await restartApp()

    expect(getState()).toMatchObject({ currentTrackId: "b", isPlaying: false })
    expect(getPlaylist().positionMs).toBeCloseTo(positionMs, -1)
  })

  it("restores the speed", async () => {
    await playQueue()
    await saveSetting(services, "speed", 0.75)

    await restartApp()

    expect(getPlaylist().playbackRate).toBe(0.75)
  })

  it("writes nothing during steady playback", async () => {
    await playQueue()
    const setItem = jest.spyOn(services.storage, "setItem")

    await advanceTime(30_000)

    expect(setItem).not.toHaveBeenCalled()
  })
})
