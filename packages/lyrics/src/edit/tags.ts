import type { LyricLine } from "../model"

/** In line mode a unit is a line, and its position has a `wordIndex` of 0. */
export type TimingMode = "line" | "word"

export interface UnitPosition {
  lineIndex: number
  wordIndex: number
}

export interface TagPosition extends UnitPosition {
  edge: "start" | "end"
}

export function getStartTag({ lineIndex, wordIndex }: UnitPosition): TagPosition {
  return { lineIndex, wordIndex, edge: "start" }
}

export function getUnitText(
  lines: readonly LyricLine[],
  { lineIndex, wordIndex }: UnitPosition,
  mode: TimingMode
): string {
  const line = lines[lineIndex]
  return (mode === "line" ? line : line?.words[wordIndex])?.text.trim() ?? ""
}

export function getTagTimeMs(
  lines: readonly LyricLine[],
  { lineIndex, wordIndex, edge }: TagPosition,
  mode: TimingMode
): number | null {
  const line = lines[lineIndex]
  const unit = mode === "line" ? line : line?.words[wordIndex]
  return (edge === "start" ? unit?.startMs : unit?.endMs) ?? null
}

/** Returns the unit's start or, if it is untimed, the last start before it, or 0. */
export function findNearestStartMs(lines: readonly LyricLine[], position: UnitPosition): number {
  for (let lineIndex = position.lineIndex; lineIndex >= 0; lineIndex--) {
    const line = lines[lineIndex]
    if (!line || line.startMs === null) continue
    const wordCount = lineIndex === position.lineIndex ? position.wordIndex + 1 : undefined
    const words = line.words.slice(0, wordCount)
    return Math.max(line.startMs, ...words.map((word) => word.startMs ?? 0))
  }
  return 0
}

export function isFullyWordTimed({ words }: LyricLine): boolean {
  return words.length > 0 && words.every((word) => word.startMs !== null)
}
