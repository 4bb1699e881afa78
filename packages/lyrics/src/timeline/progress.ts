// These functions run on the UI thread on every frame.

export interface TimeInterval {
  startMs: number
  endMs: number
}

/** A range of UTF-16 offsets in a line's text. */
export interface TextRange {
  startOffset: number
  endOffset: number
}

export interface TimedSpan extends TimeInterval, TextRange {}

/** Returns the elapsed fraction of the interval at `timeMs`, clamped to 0..1. */
export function getFillProgress({ startMs, endMs }: TimeInterval, timeMs: number): number {
  "worklet"
  if (timeMs >= endMs) return 1
  return Math.max(0, (timeMs - startMs) / (endMs - startMs))
}

/** Returns the fractional text offset up to which a line has been sung at `timeMs`. */
export function getSungOffset(spans: readonly TimedSpan[], timeMs: number): number {
  "worklet"
  let sungOffset = 0
  for (const span of spans) {
    if (span.startMs > timeMs) break
    sungOffset =
      span.startOffset + (span.endOffset - span.startOffset) * getFillProgress(span, timeMs)
  }
  return sungOffset
}

/** Returns the index of the first of the ascending `timesMs` that is after `timeMs`. */
export function findNextTimeIndex(timesMs: readonly number[], timeMs: number): number {
  "worklet"
  let lowIndex = 0
  let highIndex = timesMs.length
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2)
    if ((timesMs[middleIndex] ?? Infinity) <= timeMs) lowIndex = middleIndex + 1
    else highIndex = middleIndex
  }
  return lowIndex
}
