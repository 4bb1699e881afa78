// Word starts never decrease within a line, and line starts never decrease between lines. A line
// may start before the previous line's last word only in another voice or as background.

import { getLatestStartMs } from "../formats/line-times"
import type { LyricLine } from "../model"
import { getLine } from "./splice"
import { findNearestStartMs, type UnitPosition } from "./tags"

type Direction = 1 | -1

function findAdjacentIndex<Item>(
  items: readonly Item[],
  originIndex: number,
  direction: Direction,
  isMatch: (item: Item) => boolean
): number {
  for (let index = originIndex + direction; ; index += direction) {
    const item = items[index]
    if (item === undefined) return -1
    if (isMatch(item)) return index
  }
}

/** Returns the index of the nearest timed line or word in `direction`, or -1. */
export function findTimedIndex(
  units: readonly { startMs: number | null }[],
  originIndex: number,
  direction: Direction
): number {
  return findAdjacentIndex(units, originIndex, direction, (unit) => unit.startMs !== null)
}

/** Returns the index of the adjacent timed line that this line must not overlap, or -1. */
export function findSameVoiceIndex(
  lines: readonly LyricLine[],
  lineIndex: number,
  direction: Direction
): number {
  const { voice, isBackground } = getLine(lines, lineIndex)
  if (isBackground) return -1
  const index = findAdjacentIndex(
    lines,
    lineIndex,
    direction,
    (line) => line.startMs !== null && !line.isBackground
  )
  return lines[index]?.voice === voice ? index : -1
}

/** Returns the time of the previous tag, before which the unit cannot start. */
export function getMinStartMs(
  lines: readonly LyricLine[],
  { lineIndex, wordIndex }: UnitPosition
): number {
  if (wordIndex > 0 && getLine(lines, lineIndex).startMs !== null) {
    return findNearestStartMs(lines, { lineIndex, wordIndex: wordIndex - 1 })
  }
  const sameVoiceLine = lines[findSameVoiceIndex(lines, lineIndex, -1)]
  return Math.max(
    lines[findTimedIndex(lines, lineIndex, -1)]?.startMs ?? 0,
    sameVoiceLine ? getLatestStartMs(sameVoiceLine) : 0
  )
}

export function getMaxLineStartMs(lines: readonly LyricLine[], lineIndex: number): number {
  return lines[findTimedIndex(lines, lineIndex, 1)]?.startMs ?? Infinity
}

/** Returns the start of the next timed word in the same voice, or Infinity. */
export function getNextWordStartMs(
  lines: readonly LyricLine[],
  { lineIndex, wordIndex }: UnitPosition
): number {
  const { words } = getLine(lines, lineIndex)
  const nextUnit =
    words[findTimedIndex(words, wordIndex, 1)] ?? lines[findSameVoiceIndex(lines, lineIndex, 1)]
  return nextUnit?.startMs ?? Infinity
}
