import type { LyricLine } from "../model"
import { getLine } from "./splice"
import { isFullyWordTimed, type TimingMode, type UnitPosition } from "./tags"

/**
 * Returns the unit to tap after `position`, or null at the end. A background line overlaps the
 * lead, so word mode leaves it for a second pass, which in turn skips the finished lead lines.
 */
export function findNextUnit(
  lines: readonly LyricLine[],
  position: UnitPosition,
  mode: TimingMode
): UnitPosition | null {
  const { words, isBackground } = getLine(lines, position.lineIndex)
  if (mode === "word" && position.wordIndex + 1 < words.length) {
    return { lineIndex: position.lineIndex, wordIndex: position.wordIndex + 1 }
  }
  for (let lineIndex = position.lineIndex + 1; lineIndex < lines.length; lineIndex++) {
    const line = getLine(lines, lineIndex)
    const isInPass = isBackground
      ? line.isBackground || !isFullyWordTimed(line)
      : !line.isBackground
    if (mode === "line" || isInPass) return { lineIndex, wordIndex: 0 }
  }
  return null
}

export function findFirstUntimedUnit(
  lines: readonly LyricLine[],
  mode: TimingMode
): UnitPosition | null {
  for (const [lineIndex, line] of lines.entries()) {
    const units = mode === "line" ? [line] : line.words
    const wordIndex = units.findIndex((unit) => unit.startMs === null)
    if (wordIndex >= 0) return { lineIndex, wordIndex }
  }
  return null
}

/** Returns the unit of the non-empty `lines` that is nearest to `position`. */
export function clampPosition(
  lines: readonly LyricLine[],
  position: UnitPosition,
  mode: TimingMode
): UnitPosition {
  const lineIndex = Math.min(position.lineIndex, lines.length - 1)
  const maxWordIndex = mode === "line" ? 0 : getLine(lines, lineIndex).words.length - 1
  return { lineIndex, wordIndex: Math.min(position.wordIndex, maxWordIndex) }
}
