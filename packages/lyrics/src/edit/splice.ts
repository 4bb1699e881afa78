import type { LyricLine } from "../model"

/**
 * The result of an edit operation. It holds only the lines that changed, so that the cost of
 * undoing and storing an edit does not depend on the length of the song.
 */
export interface LineSplice {
  startIndex: number
  deleteCount: number
  lines: LyricLine[]
}

export function getLine(lines: readonly LyricLine[], lineIndex: number): LyricLine {
  const line = lines[lineIndex]
  if (line) return line
  throw new RangeError(`lineIndex must be in 0..${lines.length - 1}, received ${lineIndex}`)
}

export function replaceLine(lineIndex: number, line: LyricLine): LineSplice {
  return { startIndex: lineIndex, deleteCount: 1, lines: [line] }
}

export function replaceAllLines(
  lines: readonly LyricLine[],
  convertLine: (line: LyricLine) => LyricLine
): LineSplice {
  return { startIndex: 0, deleteCount: lines.length, lines: lines.map(convertLine) }
}

/** Returns the shortest splice that replaces each line in the non-empty `linesByIndex`. */
export function replaceLines(
  lines: readonly LyricLine[],
  linesByIndex: ReadonlyMap<number, LyricLine>
): LineSplice {
  const startIndex = Math.min(...linesByIndex.keys())
  const newLines = lines
    .slice(startIndex, Math.max(...linesByIndex.keys()) + 1)
    .map((line, offset) => linesByIndex.get(startIndex + offset) ?? line)
  return { startIndex, deleteCount: newLines.length, lines: newLines }
}

export function applySplice(lines: readonly LyricLine[], splice: LineSplice): LyricLine[] {
  const result = lines.slice()
  result.splice(splice.startIndex, splice.deleteCount, ...splice.lines)
  return result
}

/** Returns the splice that restores `lines` after `splice` has been applied to them. */
export function invertSplice(lines: readonly LyricLine[], splice: LineSplice): LineSplice {
  const { startIndex, deleteCount } = splice
  return {
    startIndex,
    deleteCount: splice.lines.length,
    lines: lines.slice(startIndex, startIndex + deleteCount),
  }
}

/** Returns both splices as one, or null if `second` changes a line that `first` did not insert. */
export function mergeSplices(first: LineSplice, second: LineSplice): LineSplice | null {
  const startIndex = second.startIndex - first.startIndex
  if (startIndex < 0 || startIndex + second.deleteCount > first.lines.length) return null
  return { ...first, lines: applySplice(first.lines, { ...second, startIndex }) }
}
