import type { LyricLine } from "@utaori/lyrics"
import { createTimeline, type TimeInterval } from "@utaori/lyrics/timeline"

import { type ClockAnchor, getClockPositionMs } from "@/modules/playback/clock"
import type { Player } from "@/modules/playback/player"
import { usePlaybackStore } from "@/modules/playback/store"
import { useSettingsStore } from "@/modules/settings-store/store"
import { getTrack } from "@/modules/tracks/store"

import { type LineLoop, useDictionaryStore } from "./store"

/**
 * The audio that plays between two status events at the highest speed. Android suspends timers in
 * the background, where a loop therefore restarts up to this late.
 */
const MAX_OVERRUN_MS = 450
/** A shorter loop would seek continuously. */
const MIN_LOOP_DURATION_MS = 300

let disposeLoop: (() => void) | undefined

/** Returns the audio positions at which the line is shown, or null if too little of it is played. */
function getAudioInterval({ trackId, ...interval }: LineLoop): TimeInterval | null {
  const track = getTrack(trackId)
  if (!track) return null
  const offsetMs = track.syncOffsetMs ?? useSettingsStore.getState().globalOffsetMs
  const startMs = Math.max(0, interval.startMs - offsetMs)
  // At the end of the track, the playlist would move on to the next one.
  const endMs = Math.min(interval.endMs - offsetMs, track.durationMs - MAX_OVERRUN_MS)
  return endMs - startMs >= MIN_LOOP_DURATION_MS ? { startMs, endMs } : null
}

/** Returns null if the line cannot be looped: it is untimed, too short, or after the audio ends. */
export function createLineLoop(
  trackId: string,
  lines: readonly LyricLine[],
  lineIndex: number
): LineLoop | null {
  const interval = createTimeline(lines).find(
    (row) => row.kind === "line" && row.lineIndex === lineIndex
  )?.interval
  const lineLoop = interval && { ...interval, trackId, lineIndex }
  return lineLoop && getAudioInterval(lineLoop) ? lineLoop : null
}

export function stopLineLoop(): void {
  disposeLoop?.()
  disposeLoop = undefined
  useDictionaryStore.setState({ lineLoop: null })
}

/** Plays the line repeatedly until `stopLineLoop`, a track change or a seek out of the line. */
export function startLineLoop(player: Player, lineLoop: LineLoop): void {
  stopLineLoop()
  const initialInterval = getAudioInterval(lineLoop)
  if (!initialInterval) return
  player.seekTo(initialInterval.startMs)
  player.play()

  let restartTimer: ReturnType<typeof setTimeout> | undefined

  function followClock(anchor: ClockAnchor, previousAnchor: ClockAnchor): void {
    clearTimeout(restartTimer)
    // The offset can change while the loop runs.
    const interval = getAudioInterval(lineLoop)
    if (!interval) return stopLineLoop()

    // A seek is recognized by its jump, because one from the lock screen arrives only as a status.
    const nowMs = Date.now()
    const positionMs = getClockPositionMs(anchor, nowMs)
    const jumpMs = Math.abs(positionMs - getClockPositionMs(previousAnchor, nowMs))
    const distanceMs = Math.max(interval.startMs - positionMs, positionMs - interval.endMs)
    if (jumpMs > MAX_OVERRUN_MS && distanceMs > MAX_OVERRUN_MS) return stopLineLoop()
    if (!anchor.isAdvancing) return

    const remainingMs = (interval.endMs - positionMs) / anchor.rate
    if (remainingMs <= 0) player.seekTo(interval.startMs)
    else restartTimer = setTimeout(() => player.seekTo(interval.startMs), remainingMs)
  }

  const unsubscribe = usePlaybackStore.subscribe(({ currentTrackId, clockAnchor }, previous) => {
    if (currentTrackId !== lineLoop.trackId) stopLineLoop()
    else if (clockAnchor !== previous.clockAnchor) followClock(clockAnchor, previous.clockAnchor)
  })
  disposeLoop = () => {
    unsubscribe()
    clearTimeout(restartTimer)
  }
  useDictionaryStore.setState({ lineLoop })
}
