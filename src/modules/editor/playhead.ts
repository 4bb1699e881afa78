// The playhead is what the user hears: the playback position plus the global offset times the
// rate. A track's own offset corrects its tags, so it is never written into them.

import { findNearestStartMs, type UnitPosition } from "@utaori/lyrics/edit"

import type { Player } from "@/modules/playback/player"
import { usePlaybackStore } from "@/modules/playback/store"
import type { Settings } from "@/modules/settings-store/schema"
import { useSettingsStore } from "@/modules/settings-store/store"

import type { EditorSession } from "./session"

const PRE_ROLL_MS = 2000

export function getPlayheadOffsetMs({ globalOffsetMs, speed }: Settings): number {
  return globalOffsetMs * speed
}

/**
 * Returns the playhead now, or as it was at `eventTimestampMs`. A touch can wait for a busy
 * JavaScript thread, but the system stamps it on arrival, on the clock of `performance.now()`.
 */
export function readPlayheadMs(player: Player, eventTimestampMs?: number): number {
  const positionMs = player.readPositionMs()
  const eventAgeMs = eventTimestampMs === undefined ? 0 : performance.now() - eventTimestampMs
  const { isAdvancing, rate } = usePlaybackStore.getState().clockAnchor
  const elapsedMs = isAdvancing ? eventAgeMs * rate : 0
  const offsetMs = getPlayheadOffsetMs(useSettingsStore.getState())
  return Math.max(0, Math.round(positionMs - elapsedMs + offsetMs))
}

export function seekPlayhead({ player, track }: EditorSession, timeMs: number): void {
  if (usePlaybackStore.getState().currentTrackId !== track.id) return
  player.seekTo(timeMs - getPlayheadOffsetMs(useSettingsStore.getState()))
}

export function seekBeforeTime(session: EditorSession, timeMs: number): void {
  seekPlayhead(session, timeMs - PRE_ROLL_MS)
}

/** For an untimed unit, it seeks before the last tag that precedes it. */
export function seekBeforeUnit(session: EditorSession, position: UnitPosition): void {
  seekBeforeTime(session, findNearestStartMs(session.store.getState().lines, position))
}

export function replaySelectedLine(session: EditorSession): void {
  const lineIndex = session.store.getState().context.selection?.lineIndex ?? 0
  seekBeforeUnit(session, { lineIndex, wordIndex: 0 })
  session.player.play()
}
