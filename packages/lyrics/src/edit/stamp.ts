import { getLatestStartMs, shiftLine } from "../formats/line-times"
import { hasTimedWords, type LyricLine } from "../model"
import { findTimedIndex, getMinStartMs } from "./order"
import { clearTagsBefore, delayTimedWords, spliceRetimedLine } from "./overtaken-tags"
import { getLine, type LineSplice } from "./splice"
import type { UnitPosition } from "./tags"

/** A shorter gap after a held word is the time that the thumb needs to tap again, not a pause. */
const MIN_PAUSE_DURATION_MS = 150

export type StampResult =
  | { ok: true; splice: LineSplice; hasOvertakenTags: boolean }
  | { ok: false; error: "timestamp_before_previous"; previousTimeMs: number }

/** Calls `createStamp` unless `timeMs` is earlier than the tag before `position`. */
export function validateStamp(
  lines: readonly LyricLine[],
  position: UnitPosition,
  timeMs: number,
  createStamp: () => { splice: LineSplice; hasOvertakenTags: boolean }
): StampResult {
  const previousTimeMs = getMinStartMs(lines, position)
  if (timeMs >= previousTimeMs) return { ok: true, ...createStamp() }
  return { ok: false, error: "timestamp_before_previous", previousTimeMs }
}

function keepIfLater(endMs: number | null, timeMs: number): number | null {
  return endMs !== null && endMs > timeMs ? endMs : null
}

/** Sets or clears the end of a timed word. The end of a line's last word is also the line's end. */
export function setWordEnd(line: LyricLine, wordIndex: number, timeMs: number | null): LyricLine {
  const startMs = line.words[wordIndex]?.startMs ?? null
  if (startMs === null) return line
  const nextStartMs = line.words[findTimedIndex(line.words, wordIndex, 1)]?.startMs ?? Infinity
  const endMs = timeMs === null ? null : Math.min(Math.max(timeMs, startMs), nextStartMs)
  const isLastWord = wordIndex === line.words.length - 1
  return {
    ...line,
    endMs: isLastWord ? endMs : keepIfLater(line.endMs, endMs ?? startMs),
    words: line.words.map((word, index) => (index === wordIndex ? { ...word, endMs } : word)),
  }
}

function setWordStart(line: LyricLine, wordIndex: number, timeMs: number): LyricLine {
  const previousIndex = findTimedIndex(line.words, wordIndex, -1)
  const previousEndMs = line.words[previousIndex]?.endMs ?? null
  const hasPause = previousEndMs !== null && timeMs - previousEndMs >= MIN_PAUSE_DURATION_MS
  const words = line.words.map((word, index) => {
    if (index === previousIndex && !hasPause) return { ...word, endMs: null }
    if (index === wordIndex) {
      // An untimed word shared the interval of the word before it, and so inherits its end.
      const endMs = word.startMs === null ? keepIfLater(previousEndMs, timeMs) : null
      return { ...word, startMs: timeMs, endMs }
    }
    const isOvertaken = index > wordIndex && (word.startMs ?? Infinity) < timeMs
    return isOvertaken ? { ...word, startMs: null, endMs: null } : word
  })
  const startMs = wordIndex === 0 ? timeMs : (line.startMs ?? timeMs)
  return { ...line, startMs, endMs: keepIfLater(line.endMs, timeMs), words }
}

/** Starts a word at `timeMs`, and clears the tags that it overtakes. A first word moves its line. */
export function stampWord(
  lines: readonly LyricLine[],
  position: UnitPosition,
  timeMs: number
): StampResult {
  return validateStamp(lines, position, timeMs, () => {
    const { lineIndex, wordIndex } = position
    const oldLine = getLine(lines, lineIndex)
    const line = setWordStart(oldLine, wordIndex, timeMs)
    const retimedLine = { lineIndex, line, latestStartMs: timeMs }
    const { splice, hasOvertakenTags } = spliceRetimedLine(lines, retimedLine, clearTagsBefore)
    const nextWord = oldLine.words[findTimedIndex(oldLine.words, wordIndex, 1)]
    const hasOvertakenWord = (nextWord?.startMs ?? Infinity) < timeMs
    return { splice, hasOvertakenTags: hasOvertakenTags || hasOvertakenWord }
  })
}

/** Moves the line's words with it. The end of a line without timed words stays where it is. */
export function setLineStart(line: LyricLine, timeMs: number): LyricLine {
  if (line.startMs !== null && hasTimedWords(line)) return shiftLine(line, timeMs - line.startMs)
  return { ...line, startMs: timeMs, endMs: keepIfLater(line.endMs, timeMs) }
}

/** Starts a line at `timeMs`. An overtaken line is delayed if it has timed words, else cleared. */
export function stampLine(
  lines: readonly LyricLine[],
  lineIndex: number,
  timeMs: number
): StampResult {
  return validateStamp(lines, { lineIndex, wordIndex: 0 }, timeMs, () => {
    const line = setLineStart(getLine(lines, lineIndex), timeMs)
    const retimedLine = { lineIndex, line, latestStartMs: getLatestStartMs(line) }
    return spliceRetimedLine(lines, retimedLine, delayTimedWords)
  })
}
