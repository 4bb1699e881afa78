import { getLatestStartMs, mapLineTimes, shiftLine } from "../formats/line-times"
import { hasTimedWords, type LyricLine } from "../model"
import { findSameVoiceIndex } from "./order"
import { getLine, type LineSplice, replaceLines } from "./splice"

/** Returns a replacement for `line` that has no start before `minStartMs`. */
export type LineRepair = (line: LyricLine, minStartMs: number) => LyricLine

export function clearTagsBefore(line: LyricLine, minStartMs: number): LyricLine {
  const words = line.words.map((word) =>
    (word.startMs ?? Infinity) < minStartMs ? { ...word, startMs: null, endMs: null } : word
  )
  const startMs = words.find((word) => word.startMs !== null)?.startMs ?? null
  return { ...line, words, startMs, endMs: startMs === null ? null : line.endMs }
}

/** Keeps word timing, which line mode cannot restore. */
export function delayTimedWords(line: LyricLine, minStartMs: number): LyricLine {
  if (!hasTimedWords(line)) return clearTagsBefore(line, minStartMs)
  return shiftLine(line, minStartMs - (line.startMs ?? minStartMs))
}

export interface RetimedLine {
  lineIndex: number
  line: LyricLine
  /** The latest of the starts that changed. */
  latestStartMs: number
}

/**
 * Returns the splice that stores a retimed line. It repairs each later line that was overtaken,
 * and ends the previous line of the same voice no later than the new start.
 */
export function spliceRetimedLine(
  lines: readonly LyricLine[],
  { lineIndex, line, latestStartMs }: RetimedLine,
  repairLine: LineRepair
): { splice: LineSplice; hasOvertakenTags: boolean } {
  const linesByIndex = new Map([[lineIndex, line]])
  const startMs = line.startMs ?? 0

  let minLineStartMs = startMs
  let lead = line.isBackground ? null : { voice: line.voice, latestStartMs }
  for (let index = lineIndex + 1; index < lines.length; index++) {
    const laterLine = getLine(lines, index)
    if (laterLine.startMs === null) continue
    const { voice, isBackground } = laterLine
    const sameVoiceStartMs = !isBackground && lead?.voice === voice ? lead.latestStartMs : 0
    const minStartMs = Math.max(minLineStartMs, sameVoiceStartMs)
    if (laterLine.startMs >= minStartMs) {
      if (!isBackground) break
      continue
    }
    const repairedLine = repairLine(laterLine, minStartMs)
    linesByIndex.set(index, repairedLine)
    if (repairedLine.startMs === null) continue
    minLineStartMs = repairedLine.startMs
    if (!isBackground) lead = { voice, latestStartMs: getLatestStartMs(repairedLine) }
  }
  const hasOvertakenTags = linesByIndex.size > 1

  const hasMoved = line.startMs !== getLine(lines, lineIndex).startMs
  const previousIndex = hasMoved ? findSameVoiceIndex(lines, lineIndex, -1) : -1
  const previousLine = lines[previousIndex]
  const previousUnits = previousLine ? [previousLine, ...previousLine.words] : []
  if (previousLine && previousUnits.some((unit) => (unit.endMs ?? 0) > startMs)) {
    linesByIndex.set(
      previousIndex,
      mapLineTimes(previousLine, (timeMs) => Math.min(timeMs, startMs))
    )
  }
  return { splice: replaceLines(lines, linesByIndex), hasOvertakenTags }
}
