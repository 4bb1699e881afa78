import type { LyricLine } from "@utaori/lyrics"
import {
  findNextUnit,
  findTimingSource,
  getLine,
  getStartTag,
  getTagTimeMs,
  nudgeTag,
  replaceLine,
  reuseTiming,
  setWordEnd,
  stampLine,
  type StampResult,
  stampWord,
  type UnitPosition,
} from "@utaori/lyrics/edit"

import type { EditorSession, EditorState } from "../session"
import { commitEdit } from "./history"

export interface Tap {
  position: UnitPosition
  /** False if the tap timed a whole line. */
  canHold: boolean
  /** The lines right after the tap. */
  lines: readonly LyricLine[]
}

/** Returns the line whose timing the next tap can reuse, whether or not reuse is enabled. */
export function findReusableLine({ lines, context }: EditorState): LyricLine | undefined {
  const { mode, cursor } = context
  if (mode === "line" || cursor?.wordIndex !== 0) return undefined
  return findTimingSource(lines, cursor.lineIndex)
}

function stampUnit(
  { lines, context }: EditorState,
  cursor: UnitPosition,
  timeMs: number
): StampResult {
  return context.mode === "line"
    ? stampLine(lines, cursor.lineIndex, timeMs)
    : stampWord(lines, cursor, timeMs)
}

/** Stamps the next unit and advances. Returns null if the tap is refused. */
export function tapNextUnit(session: EditorSession, timeMs: number): Tap | null {
  const state = session.store.getState()
  const { lines } = state
  const { mode, cursor } = state.context
  if (!cursor) return null

  const { lineIndex } = cursor
  const source = state.isReuseEnabled ? findReusableLine(state) : undefined
  const result = source
    ? reuseTiming(lines, lineIndex, source, timeMs)
    : stampUnit(state, cursor, timeMs)
  if (!result.ok) {
    session.store.setState({ notice: { kind: "refused", previousTimeMs: result.previousTimeMs } })
    return null
  }

  const selection = getStartTag(cursor)
  const wordIndex = source ? getLine(lines, lineIndex).words.length - 1 : cursor.wordIndex
  commitEdit(session, result.splice, {
    context: {
      cursor: findNextUnit(lines, { lineIndex, wordIndex }, mode),
      selection,
      // After a tap that came too late, the word is sung at the time that undo restores.
      replayTimeMs: Math.min(timeMs, getTagTimeMs(lines, selection, mode) ?? Infinity),
    },
    notice: result.hasOvertakenTags ? { kind: "overtaken" } : undefined,
  })
  const canHold = mode === "word" && !source
  return { position: cursor, canHold, lines: session.store.getState().lines }
}

/** Ends the word that `tap` started, in the same undo step. Any edit since `tap` cancels it. */
export function releaseHeldTap(session: EditorSession, tap: Tap, timeMs: number): void {
  const { lines, context } = session.store.getState()
  if (!tap.canHold || lines !== tap.lines) return
  const { lineIndex, wordIndex } = tap.position
  const line = getLine(lines, lineIndex)
  if (timeMs <= (line.words[wordIndex]?.startMs ?? Infinity)) return
  const splice = replaceLine(lineIndex, setWordEnd(line, wordIndex, timeMs))
  commitEdit(session, splice, { context, isContinuation: true })
}

/**
 * Returns a function that moves the selected tag by `deltaMs`, and reports whether it moved. All
 * of its calls form one undo step, and it stops working after any other edit.
 */
export function startNudge(session: EditorSession, deltaMs: number): () => boolean {
  const { selection, mode } = session.store.getState().context
  let nudgedLines: readonly LyricLine[] | null = null
  return () => {
    const { lines } = session.store.getState()
    if (nudgedLines && nudgedLines !== lines) return false
    const splice = selection && nudgeTag(lines, selection, mode, deltaMs)
    if (!splice) return false
    commitEdit(session, splice, { isContinuation: nudgedLines !== null })
    nudgedLines = session.store.getState().lines
    return true
  }
}
