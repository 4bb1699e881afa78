import type { LyricLine } from "../model"
import { applySplice, invertSplice, type LineSplice } from "./splice"

/** An immutable stack, in which a push copies nothing. */
interface HistoryEntry<Context> {
  splice: LineSplice
  context: Context
  next: HistoryEntry<Context> | null
}

export interface EditHistory<Context> {
  lines: readonly LyricLine[]
  /** State that undo and redo restore together with the lines, such as the cursor. */
  context: Context
  undoStack: HistoryEntry<Context> | null
  redoStack: HistoryEntry<Context> | null
}

export function createHistory<Context>(
  lines: readonly LyricLine[],
  context: Context
): EditHistory<Context> {
  return { lines, context, undoStack: null, redoStack: null }
}

function pushInverse<Context>(
  { lines, context }: EditHistory<Context>,
  splice: LineSplice,
  next: HistoryEntry<Context> | null
): HistoryEntry<Context> {
  return { splice: invertSplice(lines, splice), context, next }
}

export function applyEdit<Context>(
  history: EditHistory<Context>,
  splice: LineSplice,
  context: Context
): EditHistory<Context> {
  const undoStack = pushInverse(history, splice, history.undoStack)
  return { ...amendEdit(history, splice, context), undoStack }
}

/** Extends the last undo step. `splice` must only replace lines that the step has inserted. */
export function amendEdit<Context>(
  { lines, undoStack }: EditHistory<Context>,
  splice: LineSplice,
  context: Context
): EditHistory<Context> {
  return { lines: applySplice(lines, splice), context, undoStack, redoStack: null }
}

export function undoEdit<Context>(history: EditHistory<Context>): EditHistory<Context> {
  if (!history.undoStack) return history
  const { splice, context, next } = history.undoStack
  const redoStack = pushInverse(history, splice, history.redoStack)
  return { lines: applySplice(history.lines, splice), context, undoStack: next, redoStack }
}

export function redoEdit<Context>(history: EditHistory<Context>): EditHistory<Context> {
  if (!history.redoStack) return history
  const { splice, context, next } = history.redoStack
  return { ...applyEdit(history, splice, context), redoStack: next }
}
