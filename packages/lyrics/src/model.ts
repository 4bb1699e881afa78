export const VOICES = [1, 2, 3, 4] as const

export type Voice = (typeof VOICES)[number]

export type LyricTiming = "none" | "line" | "word"

export interface LyricWord {
  /** Includes the whitespace that follows the word. */
  text: string
  /** Null while the word is untimed, as is a word that exists only to carry a reading. */
  startMs: number | null
  /** Null unless the source states it. The timeline derives missing end times. */
  endMs: number | null
  /** Kana for the whole of `text`. Empty when the previous word's reading covers this word too. */
  reading?: string
  romaji?: string
  isReadingGenerated?: boolean
}

export interface LyricLine {
  text: string
  /** Null while the line is untimed. */
  startMs: number | null
  /** Null unless the source states it. The timeline derives missing end times. */
  endMs: number | null
  voice: Voice
  isBackground?: boolean
  translation?: string
  romaji?: string
  /** Either empty, or words whose `text` values concatenate to the line's `text`. */
  words: LyricWord[]
}

export interface LyricDocument {
  title?: string
  artist?: string
  album?: string
  /** A BCP 47 tag, or "und" when the language is undetermined. */
  language: string
  lines: LyricLine[]
}

export function hasTimedWords(line: LyricLine): boolean {
  return line.words.some((word) => word.startMs !== null)
}

/** Returns the finest timing that any of `lines` has. */
export function getLyricTiming(lines: readonly LyricLine[]): LyricTiming {
  if (lines.some(hasTimedWords)) return "word"
  return lines.some((line) => line.startMs !== null) ? "line" : "none"
}
