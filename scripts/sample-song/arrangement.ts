/** Derives each instrument's notes from the chords and section kinds of the score. */
import { parseNotes, type Chord, type Note } from "./notation"
import type { SectionKind } from "./score"
import { BARS, EIGHTHS_PER_BAR } from "./timeline"

export interface MidiNote extends Note {
  velocity: number
}

interface ChordSpan {
  chord: Chord
  kind: SectionKind
  barIndex: number
  startEighths: number
}

const EIGHTHS_PER_CHORD = EIGHTHS_PER_BAR / 2
const FINAL_CHORD_EIGHTHS = 10
/** Bass, drums and guitar enter with the second lead voice. */
const RHYTHM_START_BAR_INDEX = 6

const VELOCITIES: Record<SectionKind, number> = {
  intro: 76,
  verse: 72,
  preChorus: 73,
  chorus: 80,
  interlude: 80,
  outro: 76,
}

const DRUM_KEYS = {
  kick: 36,
  rim: 37,
  snare: 38,
  hiHat: 42,
  lowTom: 43,
  midTom: 47,
  crash: 49,
  tambourine: 54,
}

// The final chord is struck once and sustained, so the last half bar has no span.
const CHORD_SPANS: ChordSpan[] = BARS.flatMap(({ chords, section }, barIndex) =>
  chords.map((chord, index) => ({
    chord,
    kind: section.kind,
    barIndex,
    startEighths: barIndex * EIGHTHS_PER_BAR + index * EIGHTHS_PER_CHORD,
  }))
).slice(0, -1)

function getPitchAbove(pitchClass: number, lowestPitch: number): number {
  return lowestPitch + ((pitchClass + 120 - lowestPitch) % 12)
}

function voiceChord(chord: Chord, lowestPitch: number): number[] {
  // The bass has the root of a seventh chord; omitting it avoids a semitone against a major seventh.
  return chord.pitchClasses
    .slice(-3)
    .map((pitchClass) => getPitchAbove(pitchClass, lowestPitch))
    .toSorted((a, b) => a - b)
}

/** Returns a note that is sustained from `offsetEighths` to the end of `span`. */
function holdNote(span: ChordSpan, pitch: number, offsetEighths: number, accent = 0): MidiNote {
  return {
    pitch,
    startEighths: span.startEighths + offsetEighths,
    lengthEighths:
      (span.kind === "outro" ? FINAL_CHORD_EIGHTHS : EIGHTHS_PER_CHORD) - offsetEighths,
    velocity: VELOCITIES[span.kind] + accent,
  }
}

function isFullBand(kind: SectionKind): boolean {
  return kind === "chorus" || kind === "interlude"
}

function arrangePiano(span: ChordSpan): MidiNote[] {
  const bass = holdNote(span, getPitchAbove(span.chord.bassPitchClass, 40), 0, 2)
  const pitches = voiceChord(span.chord, 55)
  if (isFullBand(span.kind) || span.kind === "preChorus") {
    const offsets = span.kind === "preChorus" ? [0, 2] : [0, 1.5, 3]
    return [
      bass,
      ...offsets.flatMap((offset) =>
        pitches.map((pitch) => holdNote(span, pitch, offset, -6 - 3 * offset))
      ),
    ]
  }
  return [
    bass,
    holdNote(span, pitches[1]! + 12, 0, -8),
    ...[0, 2, 1].map((pitchIndex, step) =>
      holdNote(span, pitches[pitchIndex]!, step + 1, -2 * step)
    ),
  ]
}

function arrangeGuitar(span: ChordSpan): MidiNote[] {
  if (span.barIndex < RHYTHM_START_BAR_INDEX) return []
  const triad = voiceChord(span.chord, 52)
  const pitches = [...triad, triad[0]! + 12, triad[1]! + 12]
  return (isFullBand(span.kind) ? [0, 1, 2, 3, 3.5] : [0]).flatMap((offset) => {
    const strumOrder = Number.isInteger(offset) ? pitches : pitches.toReversed()
    return strumOrder.map((pitch, index) =>
      holdNote(span, pitch, offset + index * 0.03, offset % 2 === 0 ? 0 : -16)
    )
  })
}

function arrangeStrings(span: ChordSpan): MidiNote[] {
  if (span.kind === "verse") return []
  const [low, middle, high] = voiceChord(span.chord, isFullBand(span.kind) ? 64 : 55)
  return [low!, high!, middle! + 12].map((pitch) => holdNote(span, pitch, 0))
}

function arrangeBass(span: ChordSpan): MidiNote[] {
  if (span.barIndex < RHYTHM_START_BAR_INDEX) return []
  const pitch = getPitchAbove(span.chord.bassPitchClass, 29)
  const offsets = span.kind === "outro" ? [0] : [0, 3]
  return offsets.map((offset) => holdNote(span, pitch, offset, 12 - 4 * offset))
}

function arrangeDrums(span: ChordSpan): MidiNote[] {
  function strike(drum: keyof typeof DRUM_KEYS, offsets: number[], accent: number): MidiNote[] {
    return offsets.map((offset) => holdNote(span, DRUM_KEYS[drum], offset, accent))
  }

  if (span.barIndex < RHYTHM_START_BAR_INDEX) return []
  if (span.kind === "outro") return [...strike("kick", [0], 10), ...strike("crash", [0], 0)]

  const isFirstHalf = span.startEighths % EIGHTHS_PER_BAR === 0
  const nextBar = BARS[span.barIndex + 1]!
  const notes = strike("kick", isFirstHalf ? [0, 3] : [0], 14)
  if (!isFirstHalf && nextBar.indexInSection === 0 && isFullBand(nextBar.section.kind)) {
    return [
      ...notes,
      ...strike("snare", [1, 1.5, 2], 6),
      ...strike("midTom", [2.5, 3], 4),
      ...strike("lowTom", [3.5], 10),
    ]
  }

  notes.push(...strike("hiHat", [0, 2], -4), ...strike("hiHat", [1, 3], -18))
  if (!isFullBand(span.kind)) return [...notes, ...strike("rim", [2], 8)]

  const isSectionStart = isFirstHalf && BARS[span.barIndex]!.indexInSection === 0
  if (isSectionStart) notes.push(...strike("crash", [0], 8))
  return [
    ...notes,
    ...strike("snare", [2], 14),
    ...strike("tambourine", [0.5, 1.5, 2, 2.5, 3.5], -34),
  ]
}

function arrangeMelody(kinds: readonly SectionKind[], transposeSemitones: number): MidiNote[] {
  return BARS.flatMap(({ section, indexInSection }, barIndex) => {
    if (!section.melody || indexInSection > 0 || !kinds.includes(section.kind)) return []
    return parseNotes(
      section.melody,
      barIndex * EIGHTHS_PER_BAR,
      transposeSemitones + (section.transposeSemitones ?? 0)
    )
  }).map((note) => ({ ...note, velocity: 84 }))
}

/** `program` is a zero-based General MIDI program, or null for the percussion channel. */
export const INSTRUMENT_PARTS = {
  piano: { program: 0, notes: CHORD_SPANS.flatMap(arrangePiano) },
  guitar: { program: 25, notes: CHORD_SPANS.flatMap(arrangeGuitar) },
  strings: { program: 48, notes: CHORD_SPANS.flatMap(arrangeStrings) },
  bass: { program: 33, notes: CHORD_SPANS.flatMap(arrangeBass) },
  drums: { program: null, notes: CHORD_SPANS.flatMap(arrangeDrums) },
  celesta: { program: 8, notes: arrangeMelody(["intro", "interlude", "outro"], 0) },
  flute: { program: 73, notes: arrangeMelody(["interlude"], -12) },
}
