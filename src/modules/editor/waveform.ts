import type { LyricLine } from "@utaori/lyrics"

export const PEAKS_PER_SECOND = 25
export const POINTS_PER_MS = 0.075
export const TILE_DURATION_MS = 4000
export const TILE_WIDTH = TILE_DURATION_MS * POINTS_PER_MS

const MAX_PEAK = 255
const PEAKS_PER_TILE = (TILE_DURATION_MS / 1000) * PEAKS_PER_SECOND
/** Mastered music is near full scale throughout. An exponent above 1 makes its onsets visible. */
const CONTRAST_EXPONENT = 1.5
const FULL_SCALE_TO_MEAN_RATIO = 1.6

/** Scales `peaks` by their mean, so that a few loud drum hits do not flatten the rest. */
export function normalizePeaks(peaks: Uint8Array): Uint8Array {
  const meanPeak = peaks.reduce((sum, peak) => sum + peak, 1) / peaks.length
  const fullScalePeak = Math.min(MAX_PEAK, meanPeak * FULL_SCALE_TO_MEAN_RATIO)
  return peaks.map((peak) => Math.min(1, peak / fullScalePeak) ** CONTRAST_EXPONENT * MAX_PEAK)
}

/** Returns an SVG path with one vertical stroke, at most `height` long, for each peak of a tile. */
export function createTilePath(peaks: Uint8Array, tileIndex: number, height: number): string {
  const tilePeaks = peaks.subarray(tileIndex * PEAKS_PER_TILE, (tileIndex + 1) * PEAKS_PER_TILE)
  return Array.from(tilePeaks, (peak, index) => {
    const barHeight = Math.max(1, Math.round((peak / MAX_PEAK) * height))
    return `M${((index + 0.5) * TILE_WIDTH) / PEAKS_PER_TILE} ${(height - barHeight) / 2}v${barHeight}`
  }).join("")
}

/** Returns the indexes of the lines that may have a tag between `startMs` and `endMs`. */
export function findLineIndexes(
  lines: readonly LyricLine[],
  startMs: number,
  endMs: number
): number[] {
  const lineIndexes: number[] = []
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index]
    if (!line || line.startMs === null) continue
    if (line.startMs > endMs) break
    const isInRange =
      line.startMs >= startMs ||
      line.words.some((word) => (word.endMs ?? word.startMs ?? -Infinity) >= startMs)
    if (isInRange) lineIndexes.push(index)
  }
  return lineIndexes
}
