import type { Voice } from "@utaori/lyrics"

/**
 * `notes` has one `pitch/length` entry per mora, with the length in eighth notes. A small っ shares
 * the note of the mora before it. `reading` is required when `text` contains kanji.
 */
type ScoreWord = readonly [text: string, notes: string, reading?: string]

export interface ScoreLine {
  barIndex: number
  /** Eighth notes from the start of the bar to the first note. A pickup is negative. */
  offsetEighths: number
  voice: Voice
  isBackground?: boolean
  translation: string
  words: readonly ScoreWord[]
}

export type SectionKind = "intro" | "verse" | "preChorus" | "chorus" | "interlude" | "outro"

interface Section {
  kind: SectionKind
  /** Two chord symbols per bar. */
  bars: readonly string[]
  /** Applies to the chords, the melody and the lines of the section. */
  transposeSemitones?: number
  /** An instrumental melody in the notation of `ScoreWord`. The pitch `r` is a rest. */
  melody?: string
}

export const METADATA = {
  title: "星空列車",
  artist: "Utaori Ensemble",
  album: "夜を織る",
  durationMs: 82_000,
}

export const TEMPO_BPM = 90

export const SECTIONS: readonly Section[] = [
  {
    kind: "intro",
    bars: ["Fmaj7 Em7", "Dm7 Gsus4"],
    melody: "C6/1.5 C6/1.5 D6/2 B5/1 G5/1 E6/2 C6/1 A5/1 C6/1 D6/4",
  },
  { kind: "verse", bars: ["Cadd9 G/B", "Am7 Em7/G", "Fadd9 C/E", "Dm7 G"] },
  { kind: "verse", bars: ["Cadd9 G/B", "Am7 Em7/G", "Fadd9 G", "Cadd9 C"] },
  { kind: "preChorus", bars: ["Dm7 Dm7", "Em7 Am7", "F D7/F#", "Gsus4 G"] },
  { kind: "chorus", bars: ["Fmaj7 G", "Em7 Am7", "Dm7 G", "C C7"] },
  { kind: "chorus", bars: ["Fmaj7 G", "E7 Am7", "Dm7 G", "Cadd9 C"] },
  {
    kind: "interlude",
    bars: ["Fmaj7 G", "Em7 Am7", "G Ab"],
    melody: "A5/1.5 C6/1.5 E6/1 D6/2 C6/1 B5/1 G5/1.5 B5/1.5 D6/1 C6/2 B5/1 A5/1 B5/2 D6/2 Eb6/3",
  },
  { kind: "chorus", bars: ["Fmaj7 G", "Em7 Am7", "Dm7 G", "Fmaj7 Fm6"], transposeSemitones: 1 },
  {
    kind: "outro",
    bars: ["Cadd9 Cadd9"],
    transposeSemitones: 1,
    melody: "r/2 G5/1 C6/1 D6/1 G6/1 E6/4",
  },
]

const HOOK: Omit<ScoreLine, "barIndex"> = {
  offsetEighths: -1,
  voice: 1,
  translation: "Let's go beyond the starry sky",
  words: [
    ["星空", "G4/.5 A4/.5 C5/1.5 C5/1.5", "ほしぞら"],
    ["を", "D5/2"],
    ["越えて", "D5/1 C5/1 B4/2", "こえて"],
    ["ゆこう", "G4/1 E5/2 C5/3"],
  ],
}

export const LINES: readonly ScoreLine[] = [
  {
    barIndex: 2,
    offsetEighths: 2,
    voice: 1,
    translation: "I can't go home just yet tonight",
    words: [
      ["今夜", "E4/.5 F4/.5 G4/1", "こんや"],
      ["は", "G4/2"],
      ["まだ", "D4/1 G4/1"],
      ["帰れない", "A4/1 C5/1 B4/1 G4/3 E4/1.5", "かえれない"],
    ],
  },
  {
    barIndex: 4,
    offsetEighths: 1,
    voice: 1,
    translation: "A seaside station that I found with you",
    words: [
      ["君", "F4/.5 G4/.5", "きみ"],
      ["と", "A4/2"],
      ["見つけた", "G4/1 E4/1 D4/1 C4/1", "みつけた"],
      ["海辺", "D4/1 E4/1 F4/1", "うみべ"],
      ["の", "A4/1"],
      ["駅", "G4/1 D4/2.5", "えき"],
    ],
  },
  {
    barIndex: 6,
    offsetEighths: 2,
    voice: 2,
    translation: "Two tickets in my pocket",
    words: [
      ["ポケット", "E3/.5 F3/1 G3/.5"],
      ["に", "G3/2"],
      ["切符", "G3/1 B3/1", "きっぷ"],
      ["が", "C4/2"],
      ["二枚", "B3/1 G3/3 E3/1.5", "にまい"],
    ],
  },
  {
    barIndex: 8,
    offsetEighths: 1,
    voice: 2,
    translation: "The conductor waved to us",
    words: [
      ["車掌", "F3/1 A3/1 A3/1", "しゃしょう"],
      ["さん", "B3/1 A3/1"],
      ["が", "G3/2"],
      ["手", "G3/1", "て"],
      ["を", "E3/1"],
      ["振った", "D3/1 C3/3.5", "ふった"],
    ],
  },
  {
    barIndex: 10,
    offsetEighths: 1,
    voice: 3,
    translation: "The town glitters beyond the window",
    words: [
      ["窓", "D4/1 E4/1", "まど"],
      ["の", "F4/1"],
      ["向こう", "A4/1 A4/1 G4/1", "むこう"],
      ["に", "F4/1"],
      ["光る", "E4/1 G4/1 B4/1", "ひかる"],
      ["街", "B4/1 A4/3", "まち"],
    ],
  },
  {
    barIndex: 12,
    offsetEighths: 1,
    voice: 4,
    translation: "Even the moon is smiling",
    words: [
      ["お月様", "F3/1 G3/1 A3/1 C4/1 C4/1", "おつきさま"],
      ["も", "A3/2"],
      ["笑ってる", "G3/1 C4/1 C4/1 D4/3.5", "わらってる"],
    ],
  },
  { ...HOOK, barIndex: 14 },
  {
    barIndex: 16,
    offsetEighths: -1,
    voice: 2,
    translation: "Carrying the song that we share",
    words: [
      ["二人", "E3/.5 G3/.5 A3/1.5", "ふたり"],
      ["の", "C4/2.5"],
      ["歌", "B3/1 C4/1", "うた"],
      ["を", "D4/1"],
      ["乗せて", "E4/2 D4/1 C4/5", "のせて"],
    ],
  },
  {
    barIndex: 17,
    offsetEighths: 2,
    voice: 3,
    isBackground: true,
    translation: "On and on",
    words: [["どこまでも", "E4/.5 F4/.5 G4/1 Bb4/1 G4/2"]],
  },
  {
    barIndex: 18,
    offsetEighths: -1,
    voice: 1,
    translation: "So that it won't fade when morning comes",
    words: [
      ["朝", "G4/.5 A4/.5", "あさ"],
      ["が", "C5/3"],
      ["来て", "D5/2 C5/1", "きて"],
      ["も", "B4/2"],
      ["消えない", "G#4/1 B4/1 E5/1 D5/1", "きえない"],
      ["ように", "C5/1 B4/.5 A4/1.5"],
    ],
  },
  {
    barIndex: 20,
    offsetEighths: -1,
    voice: 2,
    translation: "Don't let go of my hand",
    words: [
      ["この", "E3/.5 G3/.5"],
      ["手", "A3/1.5", "て"],
      ["を", "C4/2.5"],
      ["離さないで", "B3/1 C4/1 D4/1 E4/2 D4/1 C4/5", "はなさないで"],
    ],
  },
  { ...HOOK, barIndex: 25 },
  {
    barIndex: 27,
    offsetEighths: -1,
    voice: 2,
    translation: "Let's go home to tomorrow, you and I",
    words: [
      ["君", "E3/.5 G3/.5", "きみ"],
      ["と", "A3/3"],
      ["明日", "A3/1 B3/1 C4/1", "あした"],
      ["へ", "D4/2"],
      ["帰ろう", "E4/1 D4/1 C4/2 C4/7", "かえろう"],
    ],
  },
  {
    barIndex: 28,
    offsetEighths: 3,
    voice: 1,
    isBackground: true,
    translation: "Forever",
    words: [["いつまでも", "A4/1 Ab4/1 G4/1 F4/2 E4/4"]],
  },
]
