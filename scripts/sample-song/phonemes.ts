import { toRomaji } from "wanakana"

/** Formant frequencies of an adult male vocal tract. A singer's `formantScale` multiplies them. */
export interface Formants {
  f1Hz: number
  f2Hz: number
  f3Hz: number
}

interface Locus extends Formants {
  /** The fraction by which the following vowel shifts F2 and F3 toward its own. */
  coarticulation: number
}

export interface Frication {
  /** Time from the start of the noise to the vowel onset. */
  leadMs: number
  durationMs: number
  attackMs: number
  /** Defaults to the consonant's F2, since a velar burst varies with the vowel. */
  centerHz?: number
  q: number
  level: number
}

export interface Consonant {
  durationMs: number
  /** Time from the vowel onset until the formants reach the vowel's values. */
  transitionMs: number
  locus: Locus
  voicing?: number
  /** Attenuation of the upper harmonics by a closed mouth, in 0..1. */
  damping?: number
  frication?: Frication
  aspirationMs?: number
}

const VOWELS: Record<string, Formants> = {
  a: { f1Hz: 750, f2Hz: 1230, f3Hz: 2650 },
  i: { f1Hz: 290, f2Hz: 2280, f3Hz: 2950 },
  u: { f1Hz: 340, f2Hz: 1200, f3Hz: 2350 },
  e: { f1Hz: 490, f2Hz: 1950, f3Hz: 2600 },
  o: { f1Hz: 480, f2Hz: 820, f3Hz: 2650 },
  n: { f1Hz: 260, f2Hz: 1250, f3Hz: 2450 },
}

const LABIAL = { f1Hz: 260, f2Hz: 750, f3Hz: 2150, coarticulation: 0.5 }
const ALVEOLAR = { f1Hz: 270, f2Hz: 1750, f3Hz: 2700, coarticulation: 0.35 }
const PALATAL = { f1Hz: 270, f2Hz: 2200, f3Hz: 2900, coarticulation: 0.15 }
const VELAR = { f1Hz: 270, f2Hz: 2600, f3Hz: 1900, coarticulation: 0.78 }
const LABIOVELAR = { f1Hz: 330, f2Hz: 720, f3Hz: 2300, coarticulation: 0.1 }
const GLOTTAL = { f1Hz: 550, f2Hz: 1500, f3Hz: 2500, coarticulation: 1 }

const LABIAL_BURST = { leadMs: 14, durationMs: 14, attackMs: 1, centerHz: 900, q: 0.6, level: 0.3 }
const ALVEOLAR_BURST = {
  leadMs: 22,
  durationMs: 24,
  attackMs: 1,
  centerHz: 4000,
  q: 0.9,
  level: 0.34,
}
const VELAR_BURST = { leadMs: 38, durationMs: 36, attackMs: 2, q: 2.5, level: 0.42 }
const ALVEOLAR_SIBILANT = {
  leadMs: 100,
  durationMs: 108,
  attackMs: 55,
  centerHz: 6300,
  q: 1.6,
  level: 0.24,
}
const PALATAL_SIBILANT = { ...ALVEOLAR_SIBILANT, centerHz: 3900, q: 1.4, level: 0.28 }
const AFFRICATE_TIMING = { leadMs: 62, durationMs: 68, attackMs: 12 }

const VOICELESS_STOP = { durationMs: 80, transitionMs: 35 }
const VOICED_STOP = { durationMs: 55, transitionMs: 45, voicing: 0.2, damping: 1 }
const FRICATIVE = { durationMs: 100, transitionMs: 45 }
const NASAL = { durationMs: 75, transitionMs: 40, voicing: 0.55, damping: 0.6 }
const GLIDE = { durationMs: 70, transitionMs: 85, voicing: 0.6, damping: 0.1 }

const CONSONANTS: Record<string, Consonant> = {
  p: { ...VOICELESS_STOP, locus: LABIAL, frication: LABIAL_BURST, aspirationMs: 14 },
  t: { ...VOICELESS_STOP, locus: ALVEOLAR, frication: ALVEOLAR_BURST, aspirationMs: 18 },
  k: { ...VOICELESS_STOP, durationMs: 90, locus: VELAR, frication: VELAR_BURST, aspirationMs: 28 },
  b: { ...VOICED_STOP, locus: LABIAL, frication: { ...LABIAL_BURST, leadMs: 7, level: 0.18 } },
  d: { ...VOICED_STOP, locus: ALVEOLAR, frication: { ...ALVEOLAR_BURST, leadMs: 9, level: 0.17 } },
  g: { ...VOICED_STOP, locus: VELAR, frication: { ...VELAR_BURST, leadMs: 14, level: 0.22 } },
  s: { ...FRICATIVE, locus: ALVEOLAR, frication: ALVEOLAR_SIBILANT },
  sh: { ...FRICATIVE, locus: PALATAL, frication: PALATAL_SIBILANT },
  ts: { ...FRICATIVE, locus: ALVEOLAR, frication: { ...ALVEOLAR_SIBILANT, ...AFFRICATE_TIMING } },
  ch: { ...FRICATIVE, locus: PALATAL, frication: { ...PALATAL_SIBILANT, ...AFFRICATE_TIMING } },
  z: {
    ...VOICED_STOP,
    durationMs: 75,
    locus: ALVEOLAR,
    frication: { ...ALVEOLAR_SIBILANT, ...AFFRICATE_TIMING, level: 0.15 },
  },
  h: { ...FRICATIVE, durationMs: 80, locus: GLOTTAL, aspirationMs: 80 },
  f: { ...FRICATIVE, durationMs: 80, locus: LABIAL, aspirationMs: 80 },
  m: { ...NASAL, locus: LABIAL },
  n: { ...NASAL, locus: ALVEOLAR },
  r: { durationMs: 28, transitionMs: 35, voicing: 0.35, damping: 0.4, locus: ALVEOLAR },
  y: { ...GLIDE, locus: PALATAL },
  w: { ...GLIDE, locus: LABIOVELAR },
}

interface MoraPhonemes {
  consonant?: Consonant
  vowel: Formants
  /** True for ん. */
  isNasal: boolean
  /** True when っ follows, which silences the end of the note. */
  isGeminate: boolean
}

export function getPhonemes(kana: string): MoraPhonemes {
  const syllable = kana.replace(/[っッ]$/, "")
  const romaji = toRomaji(syllable)
  const vowel = VOWELS[romaji.slice(-1)]
  const consonant = CONSONANTS[romaji.slice(0, -1)]
  if (!vowel || (romaji.length > 1 && !consonant)) {
    throw new RangeError(`no phonemes are defined for kana ${kana} (${romaji})`)
  }
  return { consonant, vowel, isNasal: romaji === "n", isGeminate: syllable !== kana }
}

export function getConsonantFormants({ locus }: Consonant, vowel: Formants): Formants {
  return {
    f1Hz: locus.f1Hz,
    f2Hz: locus.f2Hz + locus.coarticulation * (vowel.f2Hz - locus.f2Hz),
    f3Hz: locus.f3Hz + locus.coarticulation * (vowel.f3Hz - locus.f3Hz),
  }
}
