import type { LyricLine } from "../model"
import type { SourceLine } from "./result"

/** Returns a copy of `line` with `convertTime` applied to each of its times. */
export function mapLineTimes(line: LyricLine, convertTime: (timeMs: number) => number): LyricLine {
  function convertInterval<Unit extends Pick<LyricLine, "startMs" | "endMs">>(unit: Unit): Unit {
    const copy = { ...unit }
    if (copy.startMs !== null) copy.startMs = convertTime(copy.startMs)
    if (copy.endMs !== null) copy.endMs = convertTime(copy.endMs)
    return copy
  }
  return { ...convertInterval(line), words: line.words.map(convertInterval) }
}

export function shiftLine(line: LyricLine, shiftMs: number): LyricLine {
  return shiftMs === 0 ? line : mapLineTimes(line, (timeMs) => Math.max(0, timeMs + shiftMs))
}

/** Returns the latest start of the line and its words, or 0 when it is untimed. */
export function getLatestStartMs({ startMs, words }: LyricLine): number {
  return words.reduce((latestMs, word) => Math.max(latestMs, word.startMs ?? 0), startMs ?? 0)
}

/** Raises, in place, each time that precedes an earlier start. Returns whether any changed. */
export function clampLineTimes(line: LyricLine): boolean {
  let isClamped = false
  let latestStartMs = line.startMs ?? 0
  for (const word of line.words) {
    if (word.startMs === null) continue
    if (word.startMs < latestStartMs) {
      word.startMs = latestStartMs
      isClamped = true
    }
    latestStartMs = word.startMs
    if (word.endMs !== null && word.endMs < latestStartMs) {
      word.endMs = latestStartMs
      isClamped = true
    }
  }
  if (line.startMs !== null && line.endMs !== null && line.endMs < line.startMs) {
    // A line of zero duration would never be highlighted, so the timeline derives its end instead.
    line.endMs = null
    isClamped = true
  }
  return isClamped
}

/** Whether each timed line starts later than the one before it. */
export function hasIncreasingStartTimes(sourceLines: readonly SourceLine[]): boolean {
  let previousStartMs = -1
  for (const { line } of sourceLines) {
    if (line.startMs === null) continue
    if (line.startMs <= previousStartMs) return false
    previousStartMs = line.startMs
  }
  return true
}

/** Sorts stably by start time. An untimed line stays behind the line that precedes it. */
export function sortSourceLines(sourceLines: SourceLine[]): SourceLine[] {
  if (hasIncreasingStartTimes(sourceLines)) return sourceLines
  let keyMs = 0
  const keyedLines = sourceLines.map((sourceLine) => {
    keyMs = sourceLine.line.startMs ?? keyMs
    return { sourceLine, keyMs }
  })
  return keyedLines
    .sort((first, second) => first.keyMs - second.keyMs)
    .map(({ sourceLine }) => sourceLine)
}

/** Sets, in place, each gap time as the end of the lines that start last before it. */
export function applyGapTimes(sortedLines: readonly SourceLine[], gapTimesMs: number[]): void {
  let nextIndex = 0
  for (const gapMs of [...gapTimesMs].sort((first, second) => first - second)) {
    let precedingLines: LyricLine[] = []
    for (; nextIndex < sortedLines.length; nextIndex++) {
      const line = sortedLines[nextIndex]?.line
      if (!line || line.startMs === null) continue
      if (line.startMs >= gapMs) break
      if (line.startMs !== precedingLines[0]?.startMs) precedingLines = []
      precedingLines.push(line)
    }
    for (const line of precedingLines) {
      if (gapMs >= getLatestStartMs(line)) line.endMs ??= gapMs
    }
  }
}
