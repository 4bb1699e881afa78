import type { LyricLine, Voice } from "../../model"
import { assertFileSize, assertLineCount, assertLineLength } from "../limit-checks"
import { shiftLine } from "../line-times"
import type { LyricWarning, ParsedLyrics } from "../result"
import { consumeMetadata, createHeader } from "./header"
import { type LyricRow, parseLyricRow } from "./row"
import { applyRubyDefinitions } from "./ruby"
import { type LrcSourceLine, mergeTranslations, SUNG_LINE_TAG } from "./translations"

export const ROW_SEPARATORS = ["\r\n", "\r", "\v", "\f", "\u0085", "\u2028", "\u2029"]
export const BACKGROUND_TAG_PATTERN = /\[\s*bg\s*:/i

/** An original, its romaji and two translations. */
const MAX_ROWS_PER_LINE = 4
const MAX_HEADING_ROW_COUNT = 2
const WORD_TAG_SIZE_BYTES = "<00:00.00>".length

interface ParserState {
  sourceLines: LrcSourceLine[]
  gapTimesMs: number[]
  lineNumber: number
  persistentVoice: Voice
  /** The voice that a background line inherits. */
  leadVoice: Voice
  leadStartMs: number | null
  isNextLineSung: boolean
  /** The size of the repeated lines, had each occurrence been written out. */
  repeatedSizeBytes: number
}

/** Splits with strings, which Hermes searches ten times as fast as a regular expression. */
function splitRows(text: string): string[] {
  return ROW_SEPARATORS.filter((separator) => text.includes(separator))
    .reduce((rows, separator) => rows.replaceAll(separator, "\n"), text)
    .split("\n")
}

function assignVoice(state: ParserState, { line, marker }: LyricRow): void {
  if (line.isBackground) {
    line.voice = marker?.voice ?? state.leadVoice
    return
  }
  if (marker) state.persistentVoice = marker.isPersistent ? marker.voice : 1
  line.voice = marker?.voice ?? state.persistentVoice

  const isTranslation = !marker && line.startMs !== null && line.startMs === state.leadStartMs
  if (line.text === "" || isTranslation) return
  state.leadVoice = line.voice
  state.leadStartMs = line.startMs
}

function addRow(state: ParserState, row: LyricRow): void {
  const { line, repeatTimesMs } = row
  const { lineNumber, sourceLines } = state
  assignVoice(state, row)
  if (line.text === "") {
    if (line.startMs === null) return
    for (const timeMs of repeatTimesMs ?? [line.startMs]) state.gapTimesMs.push(timeMs)
    return
  }

  // Limits are checked before repeated lines are expanded, which multiplies their size.
  assertLineLength(line.text, lineNumber)
  assertLineCount((sourceLines.length + (repeatTimesMs?.length ?? 1)) / MAX_ROWS_PER_LINE)
  const hasVoiceMarker = row.marker !== undefined
  const sourceLine = { line, lineNumber, hasVoiceMarker, isSung: state.isNextLineSung }
  state.isNextLineSung = false
  if (!repeatTimesMs) {
    sourceLines.push(sourceLine)
    return
  }

  const occurrenceSizeBytes = line.text.length + line.words.length * WORD_TAG_SIZE_BYTES
  state.repeatedSizeBytes += occurrenceSizeBytes * repeatTimesMs.length
  assertFileSize(state.repeatedSizeBytes)
  // The earliest occurrence comes last, so that an untimed row below is sorted behind it.
  for (const startMs of repeatTimesMs) {
    const occurrence = shiftLine(line, startMs - (line.startMs ?? 0))
    sourceLines.push({ ...sourceLine, line: occurrence, isRepeated: repeatTimesMs.length > 1 })
  }
}

/** `[bg: ...]` stands on a row of its own, after a line tag, or after its lead line. */
function readLyricRow(state: ParserState, source: string): void {
  const match = source[source.length - 1] === "]" ? BACKGROUND_TAG_PATTERN.exec(source) : null
  if (!match) {
    addRow(state, parseLyricRow(source))
    return
  }
  const leadSource = source.slice(0, match.index).trim()
  const leadRow = parseLyricRow(leadSource)
  const hasLeadLine = leadRow.line.text !== ""
  if (hasLeadLine) addRow(state, leadRow)

  const content = source.slice(match.index + match[0].length, -1).trim()
  const backgroundRow = parseLyricRow(hasLeadLine ? content : leadSource + content)
  backgroundRow.line.isBackground = true
  backgroundRow.line.startMs ??= leadRow.line.startMs
  addRow(state, backgroundRow)
}

function hasOnlyZeroTimes({ startMs, endMs, words }: LyricLine): boolean {
  return !startMs && !endMs && words.every((word) => !word.startMs && !word.endMs)
}

/** Some tools save untimed lyrics with `[00:00.00]` on every row. */
function clearPlaceholderTimes(sourceLines: readonly LrcSourceLine[]): void {
  if (!sourceLines.every(({ line, isSung }) => hasOnlyZeroTimes(line) && !isSung)) return
  if (sourceLines.filter(({ line }) => line.startMs === 0).length < 2) return
  for (const { line } of sourceLines) Object.assign(line, { startMs: null, endMs: null, words: [] })
}

/** Removes and returns the untimed rows above the metadata tags that open a timed file. */
function takeHeading(
  sourceLines: LrcSourceLine[],
  firstMetadataLineNumber: number
): LrcSourceLine[] {
  const rowCount = sourceLines.findIndex(({ lineNumber }) => lineNumber >= firstMetadataLineNumber)
  const firstTimedIndex = sourceLines.findIndex(({ line }) => line.startMs !== null)
  const isHeading = rowCount > 0 && rowCount <= Math.min(firstTimedIndex, MAX_HEADING_ROW_COUNT)
  return isHeading ? sourceLines.splice(0, rowCount) : []
}

/** Parses LRC. Plain text is the case in which no row has a time tag. */
export function parseLrc(text: string): ParsedLyrics {
  const header = createHeader()
  const state: ParserState = {
    sourceLines: [],
    gapTimesMs: [],
    lineNumber: 0,
    persistentVoice: 1,
    leadVoice: 1,
    leadStartMs: null,
    isNextLineSung: false,
    repeatedSizeBytes: 0,
  }
  let firstMetadataLineNumber = 0
  for (const untrimmedRow of splitRows(text)) {
    state.lineNumber++
    const row = untrimmedRow.trim()
    const lyricSource = row && consumeMetadata(row, header)
    if (lyricSource !== row) firstMetadataLineNumber ||= state.lineNumber
    if (lyricSource === SUNG_LINE_TAG) state.isNextLineSung = true
    else if (lyricSource !== "") readLyricRow(state, lyricSource)
  }

  const hasTimeTags = state.sourceLines.some(({ line }) => line.startMs !== null)
  const warnings: LyricWarning[] = []
  for (const { line, lineNumber } of takeHeading(state.sourceLines, firstMetadataLineNumber)) {
    header.metadata.title ??= line.text
    warnings.push({ code: "heading_skipped", lineNumber })
  }
  clearPlaceholderTimes(state.sourceLines)
  const sourceLines = mergeTranslations(state.sourceLines)
  if (header.rubyDefinitions.length > 0) {
    const lines = sourceLines.map(({ line }) => line)
    applyRubyDefinitions(lines, header.rubyDefinitions)
  }

  return {
    format: hasTimeTags ? "lrc" : "plain",
    metadata: header.metadata,
    declaredLanguage: header.declaredLanguage,
    shiftMs: header.shiftMs,
    gapTimesMs: state.gapTimesMs,
    sourceLines,
    warnings,
  }
}
