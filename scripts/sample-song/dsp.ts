import { createRandom } from "../artwork/random"

export const SAMPLE_RATE_HZ = 48_000
export const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000

/** Returns a generator of white noise whose RMS level is 1. */
function createNoise(seed: number): () => number {
  const random = createRandom(seed)
  return () => (random() - 0.5) * Math.sqrt(12)
}

function createBandPassFilter(centerHz: number, q: number): (input: number) => number {
  const omega = (2 * Math.PI * centerHz) / SAMPLE_RATE_HZ
  const alpha = Math.sin(omega) / (2 * q)
  let state1 = 0
  let state2 = 0
  return (input) => {
    const state = (input + 2 * Math.cos(omega) * state1 - (1 - alpha) * state2) / (1 + alpha)
    const output = alpha * (state - state2)
    state2 = state1
    state1 = state
    return output
  }
}

/** Returns a generator of fourth-order band-pass noise whose RMS level is about 1. */
export function createBandNoise(seed: number, centerHz: number, q: number): () => number {
  const getNoise = createNoise(seed)
  const filterFirst = createBandPassFilter(centerHz, q)
  const filterSecond = createBandPassFilter(centerHz, q)
  const noiseBandwidthHz = (Math.PI / 4) * (centerHz / q)
  const gain = Math.sqrt(SAMPLE_RATE_HZ / 2 / noiseBandwidthHz)
  return () => gain * filterSecond(filterFirst(getNoise()))
}

/** Returns an interleaved stereo impulse response: the dry signal, one echo per channel and a hall tail. */
export function createReverbResponse(wetLevel: number, echoDelayMs: number): Float32Array {
  const decayMs = 2000
  const preDelayMs = 30
  const frameCount = decayMs * SAMPLES_PER_MS
  const decayPerFrame = Math.log(1000) / frameCount
  const response = new Float32Array(2 * frameCount)
  for (const channel of [0, 1]) {
    const getNoise = createNoise(10_007 + channel * 7919)
    let lowPassed = 0
    for (let index = preDelayMs * SAMPLES_PER_MS; index < frameCount; index++) {
      // The cutoff falls over time, since air absorbs high frequencies first.
      lowPassed += (0.55 - (0.45 * index) / frameCount) * (getNoise() - lowPassed)
      response[2 * index + channel] =
        wetLevel * lowPassed * Math.sqrt(2 * decayPerFrame) * Math.exp(-decayPerFrame * index)
    }
    response[channel] = 1
    response[2 * Math.round((channel + 1) * echoDelayMs * SAMPLES_PER_MS) + channel] = wetLevel / 4
  }
  return response
}
