/** The audio position as one status event reported it. */
export interface ClockSample {
  positionMs: number
  /** From `Date.now()`, the one clock that the JavaScript and UI threads share. */
  receivedAtMs: number
  rate: number
  isAdvancing: boolean
}

export interface ClockAnchor extends ClockSample {
  /** The extrapolated position minus the reported one at `receivedAtMs`. It decays to zero. */
  errorMs: number
  /** When the audio last started, stopped, jumped or changed its rate. */
  continuousSinceMs: number
  hasSkippedSample: boolean
}

const MAX_SLEWED_ERROR_MS = 150
/** An error decays at this fraction of the rate, so the position never decreases. */
const SLEW_FRACTION = 0.8
const MAX_EVENT_DELAY_MS = 1000
const SETTLING_DURATION_MS = 1000

/** Returns an anchor that jumps to `sample`. */
export function createClockAnchor(sample: ClockSample): ClockAnchor {
  return { ...sample, errorMs: 0, continuousSinceMs: sample.receivedAtMs, hasSkippedSample: false }
}

export function createStoppedAnchor(positionMs: number): ClockAnchor {
  return createClockAnchor({ positionMs, receivedAtMs: 0, rate: 1, isAdvancing: false })
}

export function getClockPositionMs(anchor: ClockAnchor, nowMs: number): number {
  "worklet"
  if (!anchor.isAdvancing) return anchor.positionMs
  const advanceMs = Math.max(0, nowMs - anchor.receivedAtMs) * anchor.rate
  const remainingErrorMs = Math.max(0, Math.abs(anchor.errorMs) - advanceMs * SLEW_FRACTION)
  return anchor.positionMs + advanceMs + Math.sign(anchor.errorMs) * remainingErrorMs
}

export function applyClockSample(anchor: ClockAnchor, sample: ClockSample): ClockAnchor {
  if (!anchor.isAdvancing || !sample.isAdvancing) return createClockAnchor(sample)

  const errorMs = getClockPositionMs(anchor, sample.receivedAtMs) - sample.positionMs
  const continuousSinceMs =
    sample.rate === anchor.rate ? anchor.continuousSinceMs : sample.receivedAtMs
  const isSettled = sample.receivedAtMs - continuousSinceMs > SETTLING_DURATION_MS

  // A status has no timestamp, so one that waited for a busy JavaScript thread reports an old
  // position. In steady playback, a lagging position counts only if the next one lags too.
  if (isSettled && !anchor.hasSkippedSample && errorMs > 0 && errorMs < MAX_EVENT_DELAY_MS) {
    return { ...anchor, hasSkippedSample: true }
  }
  if (Math.abs(errorMs) > MAX_SLEWED_ERROR_MS) return createClockAnchor(sample)
  return { ...sample, errorMs, continuousSinceMs, hasSkippedSample: false }
}
