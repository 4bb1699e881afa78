import { writeMidi, type MidiEvent } from "midi-file"
import { createRandom } from "../artwork/random"
import type { MidiNote } from "./arrangement"
import { METADATA, TEMPO_BPM } from "./score"

const TICKS_PER_EIGHTH = 240
const PERCUSSION_CHANNEL = 9

/** A note ends when its key is struck again, since one note-off releases every voice of that key. */
function getEndEighths(note: MidiNote, notes: readonly MidiNote[]): number {
  const laterStarts = notes
    .filter((other) => other.pitch === note.pitch && other.startEighths > note.startEighths)
    .map((other) => other.startEighths)
  return Math.min(note.startEighths + note.lengthEighths, ...laterStarts)
}

export function encodeMidi(program: number | null, notes: readonly MidiNote[]): Uint8Array {
  const channel = program === null ? PERCUSSION_CHANNEL : 0
  const random = createRandom(12_007)
  const noteEvents = [
    ...notes.map((note) => ({
      type: "noteOff" as const,
      note,
      eighths: getEndEighths(note, notes),
    })),
    ...notes.map((note) => ({ type: "noteOn" as const, note, eighths: note.startEighths })),
  ].toSorted((a, b) => a.eighths - b.eighths)

  const track: MidiEvent[] = [
    { type: "setTempo", deltaTime: 0, microsecondsPerBeat: Math.round(60e6 / TEMPO_BPM) },
    { type: "programChange", deltaTime: 0, channel, programNumber: program ?? 0 },
  ]
  let previousTick = 0
  for (const { type, note, eighths } of noteEvents) {
    const tick = Math.round(eighths * TICKS_PER_EIGHTH)
    const velocity = Math.round(note.velocity + 8 * (random() - 0.5))
    track.push({ type, deltaTime: tick - previousTick, channel, noteNumber: note.pitch, velocity })
    previousTick = tick
  }
  const ticksPerBeat = 2 * TICKS_PER_EIGHTH
  const endTick = Math.ceil((METADATA.durationMs / 60_000) * TEMPO_BPM * ticksPerBeat)
  track.push({ type: "endOfTrack", deltaTime: endTick - previousTick })
  return Uint8Array.from(
    writeMidi({ header: { format: 0, numTracks: 1, ticksPerBeat }, tracks: [track] })
  )
}
