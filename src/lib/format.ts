/** Formats as m:ss, or as h:mm:ss from one hour. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(Math.max(0, durationMs) / 1000)
  const hours = Math.floor(totalSeconds / 3600)
  const minutes = String(Math.floor(totalSeconds / 60) % 60)
  const seconds = String(totalSeconds % 60).padStart(2, "0")
  return hours > 0 ? `${hours}:${minutes.padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`
}

/** Formats as +3, 0 or −3, with a typographic minus sign. */
export function formatSignedNumber(value: number): string {
  if (value === 0) return "0"
  return value > 0 ? `+${value}` : `−${-value}`
}
