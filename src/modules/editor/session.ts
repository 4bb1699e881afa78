import type { Analyzer } from "@utaori/japanese"
import type { LyricDocument, LyricLine } from "@utaori/lyrics"
import {
  createHistory,
  type EditHistory,
  findFirstUntimedUnit,
  getStartTag,
  prepareLine,
  removeDerivedUnits,
  type TagPosition,
  type Tokenizer,
  type UnitPosition,
} from "@utaori/lyrics/edit"
import { createStore, type StoreApi } from "zustand"

import { catchAssetError } from "@/modules/dictionary/catch-asset-error"
import type { Player } from "@/modules/playback/player"
import type { Track } from "@/modules/tracks/schema"

import type { DraftWriter } from "./draft/draft-writer"
import type { DraftProgress } from "./draft/schema"

/** What undo and redo restore besides the lines. `cursor` is the unit that the next tap stamps. */
export interface EditContext extends DraftProgress {
  tokenize: Tokenizer | undefined
  /** The tag that a nudge moves: the last one that was tapped or selected. */
  selection: TagPosition | null
  /** If the last edit was a tap, the time that undoing it replays. */
  replayTimeMs: number | null
}

export type Notice = { kind: "refused"; previousTimeMs: number } | { kind: "overtaken" }

export interface TextEdit {
  lineIndex: number
  /** "before" and "after" add a line next to the one at `lineIndex`. */
  placement: "replace" | "before" | "after"
  text: string
}

export interface EditorState extends EditHistory<EditContext> {
  /** True if the lines at the start of the history were typed, or come from a draft. */
  hasUnsavedBase: boolean
  isReuseEnabled: boolean
  isPreviewing: boolean
  notice: Notice | null
  textEdit: TextEdit | null
}

/** One visit to the editor. Actions take it as their first parameter. */
export interface EditorSession {
  store: StoreApi<EditorState>
  track: Track
  player: Player
  draftWriter: DraftWriter
}

export interface SessionProps {
  session: EditorSession
}

export interface EditorSource {
  origin: "saved" | "typed" | "draft"
  language: string
  lines: readonly LyricLine[]
  progress?: DraftProgress
}

/** A line that reaches a damaged range of the lexicon stays one unit, which the user can split. */
export function createTokenizer(analyzer: Analyzer | null | undefined): Tokenizer | undefined {
  if (!analyzer) return undefined
  return (text) =>
    catchAssetError(() => analyzer.analyzeLine(text)) ?? [{ startOffset: 0, reading: text }]
}

/** Returns the first untimed word or, in a finished song, the line that is sung at `playheadMs`. */
function getInitialCursor(lines: readonly LyricLine[], playheadMs: number): UnitPosition {
  const startedLineCount = lines.filter((line) => (line.startMs ?? 0) <= playheadMs).length
  const lineIndex = Math.max(0, startedLineCount - 1)
  return findFirstUntimedUnit(lines, "word") ?? { lineIndex, wordIndex: 0 }
}

export function createEditorStore(
  { origin, language, lines: sourceLines, progress }: EditorSource,
  tokenize: Tokenizer | undefined,
  playheadMs: number
): StoreApi<EditorState> {
  const lines =
    origin === "draft" ? sourceLines : sourceLines.map((line) => prepareLine(line, tokenize))
  const cursor = progress ? progress.cursor : getInitialCursor(lines, playheadMs)
  const context: EditContext = {
    language,
    tokenize,
    mode: progress?.mode ?? "word",
    cursor,
    selection: cursor && getStartTag(cursor),
    replayTimeMs: null,
  }
  return createStore<EditorState>(() => ({
    ...createHistory(lines, context),
    hasUnsavedBase: origin !== "saved",
    isReuseEnabled: false,
    isPreviewing: false,
    notice: null,
    textEdit: null,
  }))
}

export function hasTypedText({ textEdit, lines }: EditorState): boolean {
  if (!textEdit) return false
  const originalText = textEdit.placement === "replace" ? lines[textEdit.lineIndex]?.text : ""
  return textEdit.text !== originalText
}

export function hasUnsavedChanges(state: EditorState): boolean {
  return state.hasUnsavedBase || state.undoStack !== null || hasTypedText(state)
}

/** Returns the lyrics as they are saved, exported and published. */
export function getDocument({ store, track }: EditorSession): LyricDocument {
  const { lines, context } = store.getState()
  return {
    title: track.title,
    artist: track.artist,
    album: track.album ?? undefined,
    language: context.language,
    lines: lines.map((line) => removeDerivedUnits(line, context.tokenize)),
  }
}
