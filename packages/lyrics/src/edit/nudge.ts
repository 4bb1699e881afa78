import { getLatestStartMs } from "../formats/line-times"
import type { LyricLine } from "../model"
import { findTimedIndex, getMaxLineStartMs, getMinStartMs, getNextWordStartMs } from "./order"
import { getLine, type LineSplice, replaceLine } from "./splice"
import { setLineStart, setWordEnd } from "./stamp"
import { getTagTimeMs, type TagPosition, type TimingMode } from "./tags"

/** Returns the times of the tag's neighbors. */
function getTagBounds(
  lines: readonly LyricLine[],
  tag: TagPosition,
  mode: TimingMode
): [minMs: number, maxMs: number] {
  const { lineIndex, wordIndex } = tag
  const line = getLine(lines, lineIndex)
  const word = line.words[wordIndex]
  if (tag.edge === "end") return [word?.startMs ?? 0, getNextWordStartMs(lines, tag)]

  const minMs = getMinStartMs(lines, tag)
  const maxLineStartMs = wordIndex === 0 ? getMaxLineStartMs(lines, lineIndex) : Infinity
  const maxMs = Math.min(maxLineStartMs, line.endMs ?? Infinity)
  if (mode === "line") {
    const nextStartMs = getNextWordStartMs(lines, { lineIndex, wordIndex: line.words.length - 1 })
    return [minMs, Math.min(maxMs, nextStartMs - getLatestStartMs(line) + (line.startMs ?? 0))]
  }
  const previousEndMs = line.words[findTimedIndex(line.words, wordIndex, -1)]?.endMs ?? 0
  return [
    Math.max(minMs, previousEndMs),
    Math.min(maxMs, word?.endMs ?? Infinity, getNextWordStartMs(lines, tag)),
  ]
}

/** A line that starts with its first word follows it. One that starts earlier keeps its lead-in. */
function moveWordStart(line: LyricLine, wordIndex: number, timeMs: number): LyricLine {
  const isLineStart = wordIndex === 0 && line.words[0]?.startMs === line.startMs
  return {
    ...line,
    startMs: isLineStart ? timeMs : Math.min(line.startMs ?? timeMs, timeMs),
    words: line.words.map((word, index) =>
      index === wordIndex ? { ...word, startMs: timeMs } : word
    ),
  }
}

/** Moves a tag by up to `deltaMs`. Returns null if it is unset or has reached its neighbor. */
export function nudgeTag(
  lines: readonly LyricLine[],
  tag: TagPosition,
  mode: TimingMode,
  deltaMs: number
): LineSplice | null {
  const oldTimeMs = getTagTimeMs(lines, tag, mode)
  if (oldTimeMs === null) return null
  const [minMs, maxMs] = getTagBounds(lines, tag, mode)
  const requestedMs = oldTimeMs + deltaMs
  const timeMs = deltaMs < 0 ? Math.max(requestedMs, minMs) : Math.min(requestedMs, maxMs)
  // An imported tag can already be past its neighbor. It then moves only back toward it.
  if ((timeMs - oldTimeMs) * deltaMs <= 0) return null

  const line = getLine(lines, tag.lineIndex)
  if (mode === "line") return replaceLine(tag.lineIndex, setLineStart(line, timeMs))
  const moveTag = tag.edge === "end" ? setWordEnd : moveWordStart
  return replaceLine(tag.lineIndex, moveTag(line, tag.wordIndex, timeMs))
}
