import { formatDuration } from "@/lib/format"

/** Formats as m:ss.xx, rounded as in an exported LRC file. */
export function formatTagTime(timeMs: number): string {
  const centiseconds = Math.round(Math.max(0, timeMs) / 10)
  return `${formatDuration(centiseconds * 10)}.${String(centiseconds % 100).padStart(2, "0")}`
}
