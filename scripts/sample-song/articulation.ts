import { getConsonantFormants, getPhonemes, type Formants, type Frication } from "./phonemes"
import type { SungMora } from "./timeline"

export interface Keyframe extends Formants {
  timeMs: number
  voicing: number
  damping: number
}

export interface NoiseBurst extends Required<Omit<Frication, "leadMs">> {
  startMs: number
}

interface Articulation {
  keyframes: Keyframe[]
  noiseBursts: NoiseBurst[]
}

const VOWEL_TRANSITION_MS = 40
const CLOSURE_MS = 28
const RELEASE_MS = 130
const GEMINATE_SILENCE_MS = 70

function articulateMora(mora: SungMora, previousMora: SungMora | undefined): Articulation {
  const { consonant, vowel, isNasal } = getPhonemes(mora.kana)
  const nucleus = { ...vowel, voicing: isNasal ? 0.7 : 1, damping: isNasal ? 0.6 : 0 }
  if (!consonant) {
    const timeMs = mora.startMs + (previousMora ? VOWEL_TRANSITION_MS : CLOSURE_MS / 2)
    return { keyframes: [{ ...nucleus, timeMs }], noiseBursts: [] }
  }

  // A consonant takes its time from the previous note, which must keep most of its vowel.
  const availableMs = previousMora ? 0.38 * (mora.startMs - previousMora.startMs) : Infinity
  const timeScale = Math.min(1, availableMs / consonant.durationMs)
  const silenceMs =
    previousMora && getPhonemes(previousMora.kana).isGeminate ? GEMINATE_SILENCE_MS : 0
  const { voicing = 0, damping = 0.3, frication, aspirationMs } = consonant
  const constriction = { ...getConsonantFormants(consonant, vowel), voicing, damping }
  const keyframes = [
    { ...constriction, timeMs: mora.startMs - consonant.durationMs * timeScale - silenceMs },
    { ...constriction, timeMs: mora.startMs - 8 },
    {
      ...constriction,
      f1Hz: (constriction.f1Hz + vowel.f1Hz) / 2,
      voicing: 0.85,
      damping: 0,
      timeMs: mora.startMs + 8,
    },
    { ...nucleus, timeMs: mora.startMs + 8 + consonant.transitionMs },
  ]

  const noiseBursts: NoiseBurst[] = []
  if (frication) {
    noiseBursts.push({
      centerHz: constriction.f2Hz,
      ...frication,
      startMs: mora.startMs - frication.leadMs * timeScale,
      durationMs: frication.durationMs * timeScale,
      attackMs: frication.attackMs * timeScale,
    })
  }
  if (aspirationMs) {
    const leadMs = aspirationMs * timeScale
    const timing = {
      startMs: mora.startMs - leadMs,
      durationMs: leadMs + 20,
      attackMs: leadMs * 0.7,
    }
    for (const centerHz of [vowel.f1Hz, vowel.f2Hz, vowel.f3Hz]) {
      noiseBursts.push({ ...timing, centerHz, q: 3, level: 0.09 })
    }
  }
  return { keyframes, noiseBursts }
}

/** Converts a legato phrase to vocal tract keyframes in time order, and consonant noise. */
export function articulatePhrase(moras: readonly SungMora[]): Articulation {
  const articulations = moras.map((mora, index) => articulateMora(mora, moras[index - 1]))
  const keyframes: Keyframe[] = []
  for (const articulation of articulations) {
    const first = articulation.keyframes[0]!
    const sustained = keyframes.at(-1) ?? { ...first, voicing: 0 }
    const isVowelSequence = keyframes.length > 0 && articulation.keyframes.length === 1
    const timeMs = first.timeMs - (isVowelSequence ? 2 * VOWEL_TRANSITION_MS : CLOSURE_MS)
    keyframes.push(
      { ...sustained, voicing: sustained.voicing * 0.86, timeMs },
      ...articulation.keyframes
    )
  }

  const lastVowel = keyframes.at(-1)!
  const { endMs } = moras.at(-1)!
  keyframes.push(
    { ...lastVowel, voicing: 0.75, timeMs: endMs - RELEASE_MS },
    { ...lastVowel, voicing: 0, damping: 0.3, timeMs: endMs + CLOSURE_MS }
  )
  return { keyframes, noiseBursts: articulations.flatMap(({ noiseBursts }) => noiseBursts) }
}

/** `timeMs` must be at least the first keyframe's time and below the last keyframe's. */
export function interpolateKeyframes(keyframes: readonly Keyframe[], timeMs: number): Keyframe {
  const nextIndex = keyframes.findIndex((keyframe) => keyframe.timeMs > timeMs)
  const previous = keyframes[nextIndex - 1]!
  const next = keyframes[nextIndex]!
  const progress = (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs)
  const frame = { ...previous, timeMs }
  for (const key of ["f1Hz", "f2Hz", "f3Hz", "voicing", "damping"] as const) {
    frame[key] += progress * (next[key] - previous[key])
  }
  return frame
}
