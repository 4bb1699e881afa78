import type { LyricLine } from "@utaori/lyrics"
import {
  applySplice,
  clampPosition,
  clearLineTiming,
  createLine,
  getLine,
  getStartTag,
  type LineSplice,
  prepareLine,
  removeDerivedUnits,
  replaceAllLines,
  replaceLine,
  replaceLineText,
  splitIntoCharacters,
  type Tokenizer,
  type UnitPosition,
} from "@utaori/lyrics/edit"

import { createLyric, saveActiveLyric } from "@/modules/lyrics/versions"
import type { Services } from "@/services/services"

import { seekPlayhead } from "../playhead"
import {
  type EditContext,
  type EditorSession,
  getDocument,
  hasTypedText,
  type TextEdit,
} from "../session"
import { commitEdit } from "./history"
import { getFocusContext } from "./selection"

/** Commits an edit that adds or removes units, and continues at `position`. */
function commitStructureEdit(
  session: EditorSession,
  splice: LineSplice,
  position: UnitPosition,
  changes?: Partial<EditContext>
): void {
  const { lines, context } = session.store.getState()
  const focus = getFocusContext(clampPosition(applySplice(lines, splice), position, context.mode))
  commitEdit(session, splice, { context: { ...focus, ...changes } })
}

/** `convertLine` must keep the number of units. */
export function updateLine(
  session: EditorSession,
  lineIndex: number,
  convertLine: (line: LyricLine) => LyricLine
): void {
  const line = convertLine(getLine(session.store.getState().lines, lineIndex))
  // The edit may have removed a selected end tag.
  const { selection } = session.store.getState().context
  const context = { selection: selection && getStartTag(selection) }
  commitEdit(session, replaceLine(lineIndex, line), { context })
}

/** Changes the units of a line, and continues at `position`. */
export function updateUnits(
  session: EditorSession,
  position: UnitPosition,
  convertLine: (line: LyricLine) => LyricLine
): void {
  const line = convertLine(getLine(session.store.getState().lines, position.lineIndex))
  commitStructureEdit(session, replaceLine(position.lineIndex, line), position)
}

function updateAllUnits(
  session: EditorSession,
  convertLine: (line: LyricLine) => LyricLine,
  changes?: Partial<EditContext>
): void {
  const { lines, context } = session.store.getState()
  const position = { lineIndex: context.cursor?.lineIndex ?? 0, wordIndex: 0 }
  commitStructureEdit(session, replaceAllLines(lines, convertLine), position, changes)
}

export function splitSongIntoCharacters(session: EditorSession): void {
  updateAllUnits(session, splitIntoCharacters)
}

/** Lines whose units have no tags, readings or edits are split again for `language`. */
export function setLanguage(
  session: EditorSession,
  language: string,
  tokenize: Tokenizer | undefined
): void {
  const { context } = session.store.getState()
  if (language === context.language) return
  updateAllUnits(
    session,
    (line) => prepareLine(removeDerivedUnits(line, context.tokenize), tokenize),
    { language, tokenize }
  )
}

export function clearAllTiming(session: EditorSession): void {
  const splice = replaceAllLines(session.store.getState().lines, clearLineTiming)
  commitStructureEdit(session, splice, { lineIndex: 0, wordIndex: 0 })
  seekPlayhead(session, 0)
}

/** The only line of a song is kept. */
export function deleteLine(session: EditorSession, lineIndex: number): void {
  if (session.store.getState().lines.length === 1) return
  const splice = { startIndex: lineIndex, deleteCount: 1, lines: [] }
  commitStructureEdit(session, splice, { lineIndex, wordIndex: 0 })
}

/** Each row of the text becomes a line, and a line whose text was erased is deleted. */
export function finishTextEdit(session: EditorSession): void {
  const state = session.store.getState()
  if (!state.textEdit) return
  session.store.setState({ textEdit: null })
  if (!hasTypedText(state)) return

  const { lineIndex, placement, text } = state.textEdit
  const { tokenize } = state.context
  const line = getLine(state.lines, lineIndex)
  const isReplacing = placement === "replace"
  const lines = text
    .split(/[\r\n]/)
    .map((row) => row.trim())
    .filter((row) => row !== "")
    .map((row, index) =>
      isReplacing && index === 0
        ? replaceLineText(line, row, tokenize)
        : createLine(row, line.voice, tokenize)
    )
  const [firstLine] = lines
  if (!firstLine) return isReplacing ? deleteLine(session, lineIndex) : undefined

  const startIndex = placement === "after" ? lineIndex + 1 : lineIndex
  const untimedIndex = firstLine.words.findIndex((word) => word.startMs === null)
  commitStructureEdit(
    session,
    { startIndex, deleteCount: isReplacing ? 1 : 0, lines },
    { lineIndex: startIndex, wordIndex: Math.max(0, untimedIndex) }
  )
}

export function startTextEdit(
  { store, player }: EditorSession,
  lineIndex: number,
  placement: TextEdit["placement"]
): void {
  const text = placement === "replace" ? getLine(store.getState().lines, lineIndex).text : ""
  player.pause()
  store.setState({ textEdit: { lineIndex, placement, text }, isPreviewing: false })
}

/** Adds a lyric version. The draft is removed only after that has succeeded. */
export async function saveVersion(services: Services, session: EditorSession): Promise<void> {
  finishTextEdit(session)
  const origin = { source: "edited", format: "alrc" } as const
  await saveActiveLyric(services, createLyric(session.track.id, getDocument(session), origin))
  await session.draftWriter.discardDraft()
}
