import type { LyricWarning, LyricWarningCode } from "@utaori/lyrics/formats"

interface LineRange {
  first: number
  last: number
}

export interface WarningGroup {
  code: LyricWarningCode
  lineCount: number
  /** The first runs of consecutive line numbers. */
  ranges: LineRange[]
  /** The number of lines that `ranges` does not cover. */
  omittedLineCount: number
}

const MAX_RANGE_COUNT = 8

/** Groups `warnings`, which are sorted by line number, by code in order of first occurrence. */
export function groupWarnings(warnings: readonly LyricWarning[]): WarningGroup[] {
  const groupsByCode = new Map<LyricWarningCode, WarningGroup>()
  for (const { code, lineNumber } of warnings) {
    const group = groupsByCode.get(code) ?? { code, lineCount: 0, ranges: [], omittedLineCount: 0 }
    groupsByCode.set(code, group)
    group.lineCount += 1

    const lastRange = group.ranges.at(-1)
    if (lastRange?.last === lineNumber - 1) lastRange.last = lineNumber
    else if (group.ranges.length === MAX_RANGE_COUNT) group.omittedLineCount += 1
    else group.ranges.push({ first: lineNumber, last: lineNumber })
  }
  return [...groupsByCode.values()]
}

/** Formats as "3, 7–9". */
export function formatLineRanges(ranges: readonly LineRange[]): string {
  return ranges.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join(", ")
}
