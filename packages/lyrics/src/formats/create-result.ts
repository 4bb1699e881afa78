import type { LyricLine } from "../model"
import { assertLineCount, assertLineLength } from "./limit-checks"
import {
  applyGapTimes,
  clampLineTimes,
  getLatestStartMs,
  shiftLine,
  sortSourceLines,
} from "./line-times"
import { resolveLanguage } from "./resolve-language"
import {
  LyricParseError,
  type LyricParseResult,
  type LyricWarning,
  type ParsedLyrics,
  type SourceLine,
} from "./result"

export interface LyricParseOptions {
  /** The track's duration. A later tag gets a `time_past_end` warning. 0 means unknown. */
  durationMs?: number
}

function findOrderWarnings(sourceLines: readonly SourceLine[]): LyricWarning[] {
  const warnings: LyricWarning[] = []
  let previousStartMs = 0
  for (const { line, lineNumber, isRepeated } of sourceLines) {
    // A background line is written after its lead line, whenever it starts.
    if (line.startMs === null || line.isBackground || isRepeated) continue
    if (line.startMs < previousStartMs) warnings.push({ code: "line_reordered", lineNumber })
    previousStartMs = line.startMs
  }
  return warnings
}

/** The occurrences of a repeated row have the same warnings. */
function sortDistinctWarnings(warnings: readonly LyricWarning[]): LyricWarning[] {
  const warningByKey = new Map(
    warnings.map((warning) => [warning.code + warning.lineNumber, warning])
  )
  return [...warningByKey.values()].sort((first, second) => first.lineNumber - second.lineNumber)
}

function hasTimeAfter(line: LyricLine, timeMs: number): boolean {
  return (
    getLatestStartMs(line) > timeMs ||
    (line.endMs ?? 0) > timeMs ||
    line.words.some((word) => (word.endMs ?? 0) > timeMs)
  )
}

function normalizeLyrics(
  lyrics: ParsedLyrics,
  { durationMs }: LyricParseOptions
): LyricParseResult {
  const { format, metadata, sourceLines, gapTimesMs = [], shiftMs = 0 } = lyrics
  if (sourceLines.length === 0) throw new LyricParseError("no_lyrics", "file has no lyric text")
  assertLineCount(sourceLines.length)

  const warnings = findOrderWarnings(sourceLines).concat(lyrics.warnings ?? [])
  const sortedLines = sortSourceLines(sourceLines)
  applyGapTimes(sortedLines, gapTimesMs)

  const hasTimedLine = sourceLines.some(({ line }) => line.startMs !== null)
  const lines = sortedLines.map(({ line: unshiftedLine, lineNumber }) => {
    assertLineLength(unshiftedLine.text, lineNumber)
    const line = shiftLine(unshiftedLine, shiftMs)
    if (clampLineTimes(line)) warnings.push({ code: "word_time_clamped", lineNumber })
    if (hasTimedLine && line.startMs === null) warnings.push({ code: "line_untimed", lineNumber })
    if (durationMs && hasTimeAfter(line, durationMs)) {
      warnings.push({ code: "time_past_end", lineNumber })
    }
    return line
  })

  const language = lyrics.confirmedLanguage ?? resolveLanguage(lines, lyrics.declaredLanguage)
  const document = { ...metadata, language, lines }
  return { ok: true, format, document, warnings: sortDistinctWarnings(warnings) }
}

/** Runs `parse`, then applies the limits, ordering and warnings that every format shares. */
export function createParseResult(
  parse: () => ParsedLyrics,
  options: LyricParseOptions
): LyricParseResult {
  try {
    return normalizeLyrics(parse(), options)
  } catch (error) {
    if (!(error instanceof LyricParseError)) throw error
    return { ok: false, error: { code: error.code, message: error.message } }
  }
}
