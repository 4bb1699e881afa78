import { type AudioPlaylistOptions, createAudioPlaylist } from "expo-audio"

import {
  type AudioEngine,
  expoAudioEngine,
  type Playlist,
  type PlaylistStatus,
} from "@/services/audio-engine"

const POLL_INTERVAL_MS = 10
/** After a start or a seek, a media element takes this long to advance steadily. */
const SETTLING_DURATION_MS = 600

/**
 * Wraps expo-audio's web playlist so that its statuses match a phone's. By itself it stays
 * "buffering" after a track change, loses the rate there, and reports no unplayable file.
 */
function createBrowserPlaylist(options: AudioPlaylistOptions): Playlist {
  const playlist = createAudioPlaylist(options)
  let isPlayRequested = false
  let startPosition = 0
  let settlesAtMs = 0

  function markDiscontinuity(): void {
    startPosition = playlist.currentTime
    settlesAtMs = Date.now() + SETTLING_DURATION_MS
  }

  function getStatus(): PlaylistStatus {
    const status = playlist.currentStatus
    const isLoaded = status.duration > 0
    const hasFailed = isPlayRequested && !status.playing && !isLoaded
    return {
      ...status,
      isLoaded,
      isBuffering: status.playing && Math.abs(status.currentTime - startPosition) < 0.001,
      error: hasFailed ? { message: "the media element could not load its source" } : undefined,
    }
  }

  function addListener(
    _eventName: string,
    listener: (status: PlaylistStatus) => void
  ): { remove(): void } {
    let lastStatus = getStatus()
    let lastEmittedAtMs = 0
    const timer = setInterval(() => {
      const status = getStatus()
      const hasJumped = status.playing
        ? status.currentTime < lastStatus.currentTime
        : status.currentTime !== lastStatus.currentTime
      if (hasJumped || status.playing !== lastStatus.playing) markDiscontinuity()
      const isDue = Date.now() - lastEmittedAtMs >= (options.updateInterval ?? 500)
      const hasNews =
        (status.playing && isDue) ||
        status.isLoaded !== lastStatus.isLoaded ||
        Date.now() < settlesAtMs
      lastStatus = status
      if (!hasNews) return
      lastEmittedAtMs = Date.now()
      listener(status)
      // The sync benchmark takes its baseline from this event.
      window.dispatchEvent(new CustomEvent("playliststatus", { detail: status }))
    }, POLL_INTERVAL_MS)
    const subscription = playlist.addListener("playlistStatusUpdate", (status) => {
      if (status.didJustFinish) listener(status)
    })
    return {
      remove() {
        clearInterval(timer)
        subscription.remove()
      },
    }
  }

  playlist.addListener("trackChanged", () => {
    const { playbackRate } = playlist
    playlist.playbackRate = playbackRate
    markDiscontinuity()
  })

  return {
    get currentIndex() {
      return playlist.currentIndex
    },
    get currentStatus() {
      return getStatus()
    },
    get currentTime() {
      return playlist.currentTime
    },
    get loop() {
      return playlist.loop
    },
    set loop(mode) {
      playlist.loop = mode
    },
    get playbackRate() {
      return playlist.playbackRate
    },
    set playbackRate(rate) {
      playlist.playbackRate = rate
      markDiscontinuity()
    },
    play() {
      isPlayRequested = true
      playlist.play()
    },
    pause() {
      isPlayRequested = false
      playlist.pause()
    },
    clear() {
      isPlayRequested = false
      playlist.clear()
      markDiscontinuity()
    },
    async seekTo(seconds) {
      await playlist.seekTo(seconds)
      markDiscontinuity()
    },
    skipTo: (index) => playlist.skipTo(index),
    add: (source) => playlist.add(source),
    remove: (index) => playlist.remove(index),
    setActiveForLockScreen: (...parameters) => playlist.setActiveForLockScreen(...parameters),
    updateLockScreenMetadata: (metadata) => playlist.updateLockScreenMetadata(metadata),
    destroy: () => playlist.destroy(),
    release: () => playlist.release(),
    addListener,
  }
}

export const browserAudioEngine: AudioEngine = {
  ...expoAudioEngine,
  createPlaylist: createBrowserPlaylist,
}
