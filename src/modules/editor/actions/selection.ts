import {
  findFirstUntimedUnit,
  getStartTag,
  getTagTimeMs,
  type TagPosition,
  type TimingMode,
  type UnitPosition,
} from "@utaori/lyrics/edit"

import { usePlaybackStore } from "@/modules/playback/store"

import { seekBeforeUnit, seekPlayhead } from "../playhead"
import type { EditContext, EditorSession } from "../session"

/** Returns the context in which `position` is both selected and next. */
export function getFocusContext(position: UnitPosition): Pick<EditContext, "cursor" | "selection"> {
  const { lineIndex, wordIndex } = position
  return { cursor: { lineIndex, wordIndex }, selection: getStartTag(position) }
}

function updateContext({ store }: EditorSession, changes: Partial<EditContext>): void {
  store.setState(({ context }) => ({ context: { ...context, ...changes }, notice: null }))
}

/** Tapping continues from a selected start. While paused, the playhead moves to the tag. */
export function selectTag(session: EditorSession, tag: TagPosition): void {
  updateContext(session, tag.edge === "start" ? getFocusContext(tag) : { selection: tag })
  const { lines, context } = session.store.getState()
  const timeMs = getTagTimeMs(lines, tag, context.mode)
  if (timeMs !== null && !usePlaybackStore.getState().isPlaying) seekPlayhead(session, timeMs)
}

/** Continues at the start of the current line or, after the last line, at the first untimed unit. */
export function setMode(session: EditorSession, mode: TimingMode): void {
  const { lines, context } = session.store.getState()
  if (mode === context.mode) return
  const cursor = context.cursor
    ? { ...context.cursor, wordIndex: 0 }
    : findFirstUntimedUnit(lines, mode)
  updateContext(session, { mode, cursor, selection: cursor && getStartTag(cursor) })
}

export function playFromUnit(session: EditorSession, position: UnitPosition): void {
  updateContext(session, getFocusContext(position))
  // A harmony line starts during the line before it.
  const { lines } = session.store.getState()
  const isHarmony =
    lines[position.lineIndex]?.isBackground && lines[position.lineIndex]?.startMs === null
  seekBeforeUnit(
    session,
    isHarmony ? { lineIndex: position.lineIndex - 1, wordIndex: 0 } : position
  )
  session.player.play()
}
