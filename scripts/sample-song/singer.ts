/** A source-filter singing voice: additive harmonics shaped by formants, plus filtered noise. */
import {
  articulatePhrase,
  interpolateKeyframes,
  type Keyframe,
  type NoiseBurst,
} from "./articulation"
import { createBandNoise, SAMPLE_RATE_HZ, SAMPLES_PER_MS } from "./dsp"
import { getFrequencyHz } from "./notation"
import type { SungMora } from "./timeline"

export interface Singer {
  /** The inverse of the vocal tract length, relative to an adult male's. */
  formantScale: number
  /** Above this frequency the glottal source falls by a further 6 dB per octave. */
  tiltHz: number
  breathLevel: number
  vibratoHz: number
  vibratoCents: number
}

type SampleWriter = (sampleIndex: number, value: number) => void

const UPPER_FORMANTS_HZ = [3450, 4300, 5500, 6500, 7500]
const BANDWIDTHS_HZ = [55, 70, 130, 200, 280, 380, 450, 500]
const MAX_HARMONIC_HZ = 11_000

/** Returns the magnitude response of cascaded resonators at `frequencyHz`. */
function getTractGain(formantsHz: readonly number[], frequencyHz: number, f0Hz: number): number {
  // With one resonator per kHz up to Nyquist, the digital response includes a tube's higher poles.
  const radiansPerHz = Math.PI / (1000 * formantsHz.length)
  const omega = frequencyHz * radiansPerHz
  return formantsHz.reduce((gain, formantHz, index) => {
    // Widely spaced harmonics need wider formants, or a single harmonic rings as a whistle.
    const bandwidthHz = BANDWIDTHS_HZ[index]! + 0.2 * f0Hz
    const radius = Math.exp((-bandwidthHz * radiansPerHz) / 2)
    const feedback = 2 * radius * Math.cos(formantHz * radiansPerHz)
    const real = (1 + radius ** 2) * Math.cos(omega) - feedback
    const imaginary = (1 - radius ** 2) * Math.sin(omega)
    return (gain * (1 + radius ** 2 - feedback)) / Math.sqrt(real ** 2 + imaginary ** 2)
  }, 1)
}

function getHarmonicAmplitudes(frame: Keyframe, f0Hz: number, singer: Singer): number[] {
  // Singers open the jaw on high notes, so that F1 stays above the fundamental.
  const f1Hz = Math.max(frame.f1Hz, (1.12 * f0Hz) / singer.formantScale)
  const formantsHz = [f1Hz, frame.f2Hz, frame.f3Hz, ...UPPER_FORMANTS_HZ]
  const amplitudes = Array.from({ length: Math.floor(MAX_HARMONIC_HZ / f0Hz) }, (_, index) => {
    const frequencyHz = (index + 1) * f0Hz
    // A strong fundamental gives soft rather than pressed phonation.
    const sourceGain =
      (index === 0 ? 1.3 : 1) / (index + 1) / Math.hypot(1, frequencyHz / singer.tiltHz)
    const dampingGain = Math.hypot(1, frequencyHz / 450) ** (-1.2 * frame.damping)
    return (
      sourceGain * dampingGain * getTractGain(formantsHz, frequencyHz / singer.formantScale, f0Hz)
    )
  })
  // Constant power prevents a level jump when a harmonic crosses a formant.
  const gain = (Math.SQRT2 * frame.voicing) / Math.hypot(...amplitudes)
  return amplitudes.map((amplitude) => amplitude * gain)
}

/** Returns a function of time, to be called once per millisecond, that yields the fundamental in Hz. */
function createPitchContour(
  moras: readonly SungMora[],
  singer: Singer
): (timeMs: number) => number {
  // An underdamped second-order system gives the portamento and slight overshoot of a human voice.
  const radiansPerMs = 0.052
  const dampingRatio = 0.68
  const portamentoLeadMs = 50
  const initialScoopSemitones = 0.8
  let pitch = moras[0]!.pitch - initialScoopSemitones
  let velocity = 0
  return (timeMs) => {
    const mora = moras.findLast(({ startMs }) => startMs - portamentoLeadMs <= timeMs) ?? moras[0]!
    velocity +=
      radiansPerMs ** 2 * (mora.pitch - pitch) - 2 * dampingRatio * radiansPerMs * velocity
    pitch += velocity

    const radiansPerHz = (2 * Math.PI * timeMs) / 1000
    const fadeIn = (timeMs - mora.startMs - 220) / 380
    const fadeOut = (mora.endMs - portamentoLeadMs - timeMs) / 60
    const vibratoDepth = Math.max(0, Math.min(1, fadeIn, fadeOut))
    const vibratoCents =
      vibratoDepth * singer.vibratoCents * Math.sin(singer.vibratoHz * radiansPerHz)
    const flutterCents = [0.43, 1.27, 2.31, 5.9].reduce(
      (sum, ratio) => sum + 2.2 * Math.sin(ratio * singer.vibratoHz * radiansPerHz),
      0
    )
    return getFrequencyHz(pitch + (vibratoCents + flutterCents) / 100)
  }
}

function renderNoiseBurst(burst: NoiseBurst, singer: Singer, addSample: SampleWriter): void {
  const startIndex = Math.round(burst.startMs * SAMPLES_PER_MS)
  const getNoise = createBandNoise(
    startIndex + Math.round(burst.centerHz),
    burst.centerHz * singer.formantScale,
    burst.q
  )
  for (let offset = 0; offset < burst.durationMs * SAMPLES_PER_MS; offset++) {
    const elapsedMs = offset / SAMPLES_PER_MS
    const ramp = Math.min(
      elapsedMs / burst.attackMs,
      (burst.durationMs - elapsedMs) / (burst.durationMs - burst.attackMs)
    )
    addSample(startIndex + offset, burst.level * Math.sin((ramp * Math.PI) / 2) * getNoise())
  }
}

/** Passes the phrase to `addSample`, indexed from the start of the song. A vowel's RMS level is about 1. */
export function singPhrase(
  moras: readonly SungMora[],
  singer: Singer,
  addSample: SampleWriter
): void {
  const { keyframes, noiseBursts } = articulatePhrase(moras)
  const startMs = Math.ceil(keyframes[0]!.timeMs)
  const getF0Hz = createPitchContour(moras, singer)
  const getBreathNoise = createBandNoise(startMs, 4300 * singer.formantScale, 0.55)
  let phase = 0
  let previousAmplitudes: number[] = []

  for (let timeMs = startMs; timeMs < keyframes.at(-1)!.timeMs; timeMs++) {
    const frame = interpolateKeyframes(keyframes, timeMs)
    const f0Hz = getF0Hz(timeMs)
    const amplitudes = getHarmonicAmplitudes(frame, f0Hz, singer)
    const breathLevel = singer.breathLevel * frame.voicing * (1 - frame.damping)
    for (let offset = 0; offset < SAMPLES_PER_MS; offset++) {
      phase = (phase + (2 * Math.PI * f0Hz) / SAMPLE_RATE_HZ) % (2 * Math.PI)
      // Noise that pulses with the glottal cycle is heard as part of the voice, not as hiss.
      let value = breathLevel * (1 + 0.7 * Math.cos(phase)) * getBreathNoise()
      for (let index = 0; index < amplitudes.length; index++) {
        const previous = previousAmplitudes[index] ?? 0
        const amplitude = previous + ((amplitudes[index]! - previous) * offset) / SAMPLES_PER_MS
        // The quadratic phase term disperses each pulse, which lowers the crest factor.
        value += amplitude * Math.sin((index + 1) * phase + 0.04 * index * index)
      }
      addSample(timeMs * SAMPLES_PER_MS + offset, value)
    }
    previousAmplitudes = amplitudes
  }
  for (const burst of noiseBursts) renderNoiseBurst(burst, singer, addSample)
}
