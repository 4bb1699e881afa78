import type { Voice } from "@utaori/lyrics"
import { SAMPLES_PER_MS } from "./dsp"
import { METADATA } from "./score"
import { singPhrase, type Singer } from "./singer"
import { SUNG_LINES, type SungLine, type SungMora } from "./timeline"

interface Phrase {
  moras: SungMora[]
  singer: Singer
  /** From -1 (left) to 1 (right). */
  pan: number
}

const SINGERS: Record<Voice, Singer> = {
  1: { formantScale: 1.2, tiltHz: 4200, breathLevel: 0.03, vibratoHz: 5.7, vibratoCents: 34 },
  2: { formantScale: 1.02, tiltHz: 3000, breathLevel: 0.022, vibratoHz: 5.3, vibratoCents: 30 },
  3: { formantScale: 1.14, tiltHz: 2600, breathLevel: 0.04, vibratoHz: 5.5, vibratoCents: 26 },
  4: { formantScale: 0.96, tiltHz: 3600, breathLevel: 0.018, vibratoHz: 5.1, vibratoCents: 38 },
}

function createPhrase(line: SungLine, stereoWidth: number, transposeSemitones = 0): Phrase {
  return {
    moras: line.words
      .flatMap((word) => word.moras)
      .map((mora) => ({ ...mora, pitch: mora.pitch + transposeSemitones })),
    singer: SINGERS[line.voice],
    // Even voices are on the right, as in the lyric pane.
    pan: line.voice % 2 === 0 ? stereoWidth : -stereoWidth,
  }
}

const LEAD_LINES = SUNG_LINES.filter((line) => !line.isBackground)

export const VOCAL_PARTS = {
  lead: LEAD_LINES.map((line) => createPhrase(line, 0.1)),
  harmony: SUNG_LINES.filter((line) => line.isBackground).map((line) => createPhrase(line, 0.45)),
  // In a chorus the other lead doubles the melody in their own octave.
  double: LEAD_LINES.filter((line) => line.isChorus).map((line) =>
    line.voice === 1
      ? createPhrase({ ...line, voice: 2 }, 0.4, -12)
      : createPhrase({ ...line, voice: 1 }, 0.4, 12)
  ),
}

/** Returns interleaved stereo samples for the whole song. */
export function renderVocals(phrases: readonly Phrase[]): Float32Array {
  const samples = new Float32Array(2 * METADATA.durationMs * SAMPLES_PER_MS)
  const level = 0.15
  for (const { moras, singer, pan } of phrases) {
    const panAngle = ((pan + 1) * Math.PI) / 4
    singPhrase(moras, singer, (sampleIndex, value) => {
      samples[2 * sampleIndex]! += value * level * Math.cos(panAngle)
      samples[2 * sampleIndex + 1]! += value * level * Math.sin(panAngle)
    })
  }
  return samples
}
