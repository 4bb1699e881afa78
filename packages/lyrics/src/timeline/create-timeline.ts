import { hasTimedWords, type LyricLine } from "../model"
import { findNextTimeIndex, type TimedSpan, type TimeInterval } from "./progress"

/** The longest fill of a line's last word that has no end tag. */
export const MAX_LAST_WORD_DURATION_MS = 4000
const MIN_INTERLUDE_DURATION_MS = 5000

export interface LineRow {
  kind: "line"
  lineIndex: number
  line: LyricLine
  /** Null for an untimed line. `endMs` is Infinity for a last line that has no end. */
  interval: TimeInterval | null
  /** Empty unless the line has word timing. */
  spans: TimedSpan[]
}

export interface InterludeRow {
  kind: "interlude"
  interval: TimeInterval
}

export type TimelineRow = LineRow | InterludeRow

function findNextStartMs(leadStartsMs: readonly number[], timeMs: number): number {
  return leadStartsMs[findNextTimeIndex(leadStartsMs, timeMs)] ?? Infinity
}

/** An untimed word extends the span of the timed word before it. */
function createSpans(
  line: LyricLine,
  lineStartMs: number,
  leadStartsMs: readonly number[]
): TimedSpan[] {
  const openSpans: (Omit<TimedSpan, "endMs"> & { endMs: number | null })[] = []
  let startOffset = 0
  for (const word of line.words) {
    const endOffset = startOffset + word.text.trimEnd().length
    const previousSpan = openSpans.at(-1)
    if (word.startMs === null && previousSpan) {
      previousSpan.endOffset = endOffset
      previousSpan.endMs = word.endMs ?? previousSpan.endMs
    } else {
      openSpans.push({
        startOffset,
        endOffset,
        startMs: word.startMs ?? lineStartMs,
        endMs: word.endMs,
      })
    }
    startOffset += word.text.length
  }

  return openSpans.map((span, index) => {
    const limitMs = findNextStartMs(leadStartsMs, span.startMs)
    const lastWordEndMs = line.endMs ?? Math.min(limitMs, span.startMs + MAX_LAST_WORD_DURATION_MS)
    return { ...span, endMs: span.endMs ?? openSpans[index + 1]?.startMs ?? lastWordEndMs }
  })
}

function createLineRow(
  line: LyricLine,
  lineIndex: number,
  leadStartsMs: readonly number[]
): LineRow {
  const row: LineRow = { kind: "line", lineIndex, line, interval: null, spans: [] }
  const { startMs } = line
  if (startMs === null) return row
  if (!hasTimedWords(line))
    return {
      ...row,
      interval: { startMs, endMs: line.endMs ?? findNextStartMs(leadStartsMs, startMs) },
    }

  const spans = createSpans(line, startMs, leadStartsMs)
  const endMs = Math.max(line.endMs ?? startMs, ...spans.map((span) => span.endMs))
  return { ...row, spans, interval: { startMs, endMs } }
}

/** Neither a background line nor a line with the same start ends the line before it. */
function createLineRows(lines: readonly LyricLine[]): LineRow[] {
  const leadStartsMs = lines.flatMap((line) => (line.isBackground ? [] : (line.startMs ?? [])))
  return lines.map((line, lineIndex) => createLineRow(line, lineIndex, leadStartsMs))
}

/** Derives the missing end times of `lines`, and adds a row for each long gap between them. */
export function createTimeline(lines: readonly LyricLine[]): TimelineRow[] {
  const rows: TimelineRow[] = []
  // Null after an untimed line, which may be sung during the gap.
  let gapStartMs: number | null = 0
  for (const row of createLineRows(lines)) {
    if (
      row.interval &&
      gapStartMs !== null &&
      row.interval.startMs - gapStartMs >= MIN_INTERLUDE_DURATION_MS
    ) {
      rows.push({
        kind: "interlude",
        interval: { startMs: gapStartMs, endMs: row.interval.startMs },
      })
    }
    rows.push(row)
    gapStartMs = row.interval ? Math.max(gapStartMs ?? 0, row.interval.endMs) : null
  }
  return rows
}

export type RowPhase = "untimed" | "upcoming" | "active" | "past"

export function getRowPhase({ interval }: TimelineRow, timeMs: number): RowPhase {
  if (!interval) return "untimed"
  if (timeMs < interval.startMs) return "upcoming"
  return timeMs < interval.endMs ? "active" : "past"
}

/**
 * Returns the index of the row to center: the latest active lead row, else an active background
 * line, else the next row, else the last timed one. Returns -1 if no row is timed.
 */
export function getFocusedRowIndex(rows: readonly TimelineRow[], timeMs: number): number {
  let leadIndex: number | undefined
  let backgroundIndex: number | undefined
  let inactiveIndex = -1
  for (const [index, row] of rows.entries()) {
    const phase = getRowPhase(row, timeMs)
    if (phase === "active" && row.kind === "line" && row.line.isBackground) backgroundIndex = index
    else if (phase === "active") leadIndex = index
    else if (phase !== "untimed") inactiveIndex = index
    if (phase === "upcoming") break
  }
  return leadIndex ?? backgroundIndex ?? inactiveIndex
}

/** Returns the ascending times at which the phase of a row changes. */
export function getPhaseChangeTimesMs(rows: readonly TimelineRow[]): number[] {
  const timesMs = rows.flatMap(({ interval }) =>
    interval ? [interval.startMs, interval.endMs] : []
  )
  return [...new Set(timesMs)].sort((first, second) => first - second)
}
