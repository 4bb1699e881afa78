import { getLatestStartMs } from "../formats/line-times"
import type { LyricLine, LyricWord } from "../model"
import { getWordRanges } from "../readings/ranges"
import { clearTagsBefore, spliceRetimedLine } from "./overtaken-tags"
import { getLine } from "./splice"
import { setLineStart, type StampResult, validateStamp } from "./stamp"
import { isFullyWordTimed } from "./tags"
import { splitUnitsAt } from "./units"

/**
 * Returns the nearest earlier line that has the same text and full word timing. A line that still
 * has untimed words may also take its timing from a later one.
 */
export function findTimingSource(
  lines: readonly LyricLine[],
  lineIndex: number
): LyricLine | undefined {
  const target = getLine(lines, lineIndex)

  function isSource(line: LyricLine): boolean {
    return line.text === target.text && line.words.length > 1 && isFullyWordTimed(line)
  }

  for (let index = lineIndex - 1; index >= 0; index--) {
    const line = getLine(lines, index)
    if (isSource(line)) return line
  }
  return isFullyWordTimed(target) ? undefined : lines.find(isSource)
}

function copyWordTimes(source: LyricLine, target: LyricLine): LyricWord[] {
  const sourceWordsByOffset = new Map(
    getWordRanges(source.words).map(({ startOffset, word }) => [startOffset, word])
  )
  const { words } = splitUnitsAt(target, [...sourceWordsByOffset.keys()])
  return getWordRanges(words).map(({ startOffset, word }) => {
    const { startMs = null, endMs = null } = sourceWordsByOffset.get(startOffset) ?? {}
    return { ...word, startMs, endMs }
  })
}

/** Gives a line the word timing of `source`, with its first word at `timeMs`. Readings are kept. */
export function reuseTiming(
  lines: readonly LyricLine[],
  lineIndex: number,
  source: LyricLine,
  timeMs: number
): StampResult {
  return validateStamp(lines, { lineIndex, wordIndex: 0 }, timeMs, () => {
    const target = getLine(lines, lineIndex)
    const movedSource = setLineStart({ ...source, startMs: source.words[0]?.startMs ?? 0 }, timeMs)
    const words = copyWordTimes(movedSource, target)
    const line = { ...target, startMs: timeMs, endMs: movedSource.endMs, words }
    const retimedLine = { lineIndex, line, latestStartMs: getLatestStartMs(line) }
    return spliceRetimedLine(lines, retimedLine, clearTagsBefore)
  })
}
