export interface Note {
  /** A MIDI note number. */
  pitch: number
  startEighths: number
  lengthEighths: number
}

export interface Chord {
  bassPitchClass: number
  /** Pitch classes, the root first. */
  pitchClasses: number[]
}

const CHORD_INTERVALS: Record<string, number[]> = {
  "": [0, 4, 7],
  "7": [0, 4, 7, 10],
  add9: [0, 2, 4, 7],
  m6: [0, 3, 7, 9],
  m7: [0, 3, 7, 10],
  maj7: [0, 4, 7, 11],
  sus4: [0, 5, 7],
}

function parsePitchClass(name: string): number {
  const accidental = Number(name.endsWith("#")) - Number(name.endsWith("b"))
  return "C.D.EF.G.A.B".indexOf(name.charAt(0)) + accidental
}

/** Parses consecutive `pitch/length` entries, such as "E4/.5 r/1 Bb4/2". A rest yields no note. */
export function parseNotes(
  notation: string,
  startEighths: number,
  transposeSemitones: number
): Note[] {
  const notes: Note[] = []
  let positionEighths = startEighths
  for (const entry of notation.split(" ")) {
    const [, name, octave, length] = /^(?:r|([A-G][#b]?)(\d))\/([\d.]+)$/.exec(entry) ?? []
    if (!length) throw new SyntaxError(`note must have the form pitch/length, received "${entry}"`)
    if (name) {
      notes.push({
        pitch: parsePitchClass(name) + 12 * (Number(octave) + 1) + transposeSemitones,
        startEighths: positionEighths,
        lengthEighths: Number(length),
      })
    }
    positionEighths += Number(length)
  }
  return notes
}

/** Parses a chord symbol, such as "Am7" or "D7/F#". */
export function parseChord(symbol: string, transposeSemitones: number): Chord {
  const [, root, quality = "", bass] = /^([A-G][#b]?)(\w*)(?:\/([A-G][#b]?))?$/.exec(symbol) ?? []
  const intervals = CHORD_INTERVALS[quality]
  if (!root || !intervals) throw new SyntaxError(`unsupported chord symbol "${symbol}"`)
  return {
    bassPitchClass: (parsePitchClass(bass ?? root) + transposeSemitones) % 12,
    pitchClasses: intervals.map(
      (interval) => (parsePitchClass(root) + interval + transposeSemitones) % 12
    ),
  }
}

export function getFrequencyHz(pitch: number): number {
  return 440 * 2 ** ((pitch - 69) / 12)
}
