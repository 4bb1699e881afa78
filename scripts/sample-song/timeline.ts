import { parseChord, parseNotes } from "./notation"
import { LINES, SECTIONS, TEMPO_BPM, type ScoreLine } from "./score"

export interface SungMora {
  /** The kana as pronounced, including a following small kana. */
  kana: string
  pitch: number
  /** The vowel onset. The consonant precedes it, as in human singing. */
  startMs: number
  endMs: number
}

interface SungWord {
  text: string
  reading?: string
  startMs: number
  endMs: number
  moras: SungMora[]
}

export interface SungLine extends Omit<ScoreLine, "words"> {
  startMs: number
  endMs: number
  isChorus: boolean
  words: SungWord[]
}

export const EIGHTHS_PER_BAR = 8

const PARTICLE_PRONUNCIATIONS: Record<string, string> = { は: "わ", へ: "え", を: "お" }

export const BARS = SECTIONS.flatMap((section) =>
  section.bars.map((symbols, indexInSection) => ({
    section,
    indexInSection,
    chords: symbols.split(" ").map((symbol) => parseChord(symbol, section.transposeSemitones ?? 0)),
  }))
)

function getTimeMs(positionEighths: number): number {
  return Math.round((positionEighths * 30_000) / TEMPO_BPM)
}

function splitMoras(kana: string): string[] {
  // う lengthens a preceding o vowel: ゆこう is sung ゆこお.
  const pronunciation =
    PARTICLE_PRONUNCIATIONS[kana] ?? kana.replace(/(?<=[おこそとのほもよろょごぞどぼぽ])う/g, "お")
  return pronunciation.match(/.[ゃゅょャュョ]?[っッ]?/g) ?? []
}

function resolveLine(line: ScoreLine): SungLine {
  const section = BARS[line.barIndex]?.section
  if (!section)
    throw new RangeError(`barIndex must be below ${BARS.length}, received ${line.barIndex}`)

  const startEighths = line.barIndex * EIGHTHS_PER_BAR + line.offsetEighths
  let positionEighths = startEighths
  const words = line.words.map(([text, notation, reading]) => {
    const startMs = getTimeMs(positionEighths)
    const notes = parseNotes(notation, positionEighths, section.transposeSemitones ?? 0)
    const kanaByMora = splitMoras(reading ?? text)
    if (kanaByMora.length !== notes.length) {
      throw new RangeError(`word ${text} has ${kanaByMora.length} moras and ${notes.length} notes`)
    }
    const moras = notes.map((note, index) => ({
      kana: kanaByMora[index]!,
      pitch: note.pitch,
      startMs: getTimeMs(note.startEighths),
      endMs: getTimeMs(note.startEighths + note.lengthEighths),
    }))
    positionEighths += notes.reduce((sum, note) => sum + note.lengthEighths, 0)
    return { text, reading, startMs, endMs: getTimeMs(positionEighths), moras }
  })
  return {
    ...line,
    startMs: getTimeMs(startEighths),
    endMs: getTimeMs(positionEighths),
    isChorus: section.kind === "chorus",
    words,
  }
}

/** The single source of times for both the vocals and the lyric file. */
export const SUNG_LINES: readonly SungLine[] = LINES.map(resolveLine)
