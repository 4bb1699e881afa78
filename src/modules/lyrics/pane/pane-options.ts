import type { LyricLine } from "@utaori/lyrics"
import type { TextRange } from "@utaori/lyrics/timeline"

import type { ReadingToken } from "./line-segments"

export const LYRIC_FONT_SIZES = { small: 23, medium: 28, large: 34 }

export interface WordSelection extends TextRange {
  lineIndex: number
}

/** Everything that affects the height of a line. */
export interface LineAppearance {
  fontSize: number
  /** Splits a line into words. Without it, a line has no readings and wraps at spaces. */
  getTokens?: (line: LyricLine) => readonly ReadingToken[] | undefined
  showFurigana?: boolean
  showRomaji?: boolean
  showTranslation?: boolean
}

export interface LineHandlers {
  /** Called after a single tap, once it can no longer become a double tap. */
  onWordPress?: (selection: WordSelection) => void
  /** Called after a double tap on a timed line. */
  onSeek?: (lineStartMs: number) => void
}
