import {
  amendEdit,
  applyEdit,
  type EditHistory,
  type LineSplice,
  redoEdit,
  undoEdit,
} from "@utaori/lyrics/edit"

import { seekBeforeTime } from "../playhead"
import type { EditContext, EditorSession, Notice } from "../session"

interface CommitOptions {
  context?: Partial<EditContext>
  /** Joins the previous undo step, whose lines must include those of this edit. */
  isContinuation?: boolean
  notice?: Notice
}

function setHistory(
  { store, draftWriter }: EditorSession,
  history: EditHistory<EditContext>,
  splice: LineSplice,
  notice: Notice | null = null
): void {
  store.setState({ ...history, notice })
  draftWriter.appendEdit(splice, history.context)
}

/** Applies an edit as an undo step, and stores it in the draft. */
export function commitEdit(
  session: EditorSession,
  splice: LineSplice,
  { context, isContinuation, notice }: CommitOptions = {}
): void {
  const state = session.store.getState()
  const newContext = { ...state.context, replayTimeMs: null, ...context }
  const history = (isContinuation ? amendEdit : applyEdit)(state, splice, newContext)
  setHistory(session, history, splice, notice)
}

/** Undoing a tap also rewinds, so that the user can tap it again at once. */
export function undoLastEdit(session: EditorSession): void {
  const state = session.store.getState()
  if (!state.undoStack) return
  setHistory(session, undoEdit(state), state.undoStack.splice)
  if (state.context.replayTimeMs !== null) seekBeforeTime(session, state.context.replayTimeMs)
}

export function redoLastEdit(session: EditorSession): void {
  const state = session.store.getState()
  if (state.redoStack) setHistory(session, redoEdit(state), state.redoStack.splice)
}
