import type { LyricDocument, LyricLine } from "../model"

export type LyricFileFormat = "lrc" | "alrc" | "ttml" | "plain"

export type LyricWarningCode =
  | "line_reordered"
  | "word_time_clamped"
  | "line_untimed"
  | "time_past_end"
  | "heading_skipped"

export interface LyricWarning {
  code: LyricWarningCode
  /** One-based: the row of an LRC file, or the ordinal of the lyric line in other formats. */
  lineNumber: number
}

export type LyricErrorCode =
  | "empty_file"
  | "no_lyrics"
  | "binary_file"
  | "damaged_file"
  | "unsupported_format"
  | "file_too_large"
  | "too_many_lines"
  | "line_too_long"

export type LyricParseResult =
  | { ok: true; format: LyricFileFormat; document: LyricDocument; warnings: LyricWarning[] }
  | { ok: false; error: { code: LyricErrorCode; message: string } }

export type LyricMetadata = Pick<LyricDocument, "title" | "artist" | "album">

export interface SourceLine {
  line: LyricLine
  lineNumber: number
  /** True for each occurrence of a row with several start times, which has no order in the file. */
  isRepeated?: boolean
}

/** The output of a format's parser, before the rules that all formats share are applied. */
export interface ParsedLyrics {
  format: LyricFileFormat
  metadata: LyricMetadata
  /** The language that the file declares, which may be wrong. */
  declaredLanguage?: string
  /** The language that Utaori exported, which is restored without detection. */
  confirmedLanguage?: string
  sourceLines: SourceLine[]
  /** Times at which the preceding line ends, unless it states an end of its own. */
  gapTimesMs?: number[]
  /** Added to every time. */
  shiftMs?: number
  warnings?: LyricWarning[]
}

/** Thrown inside the parsers. The public functions return it as a failed `LyricParseResult`. */
export class LyricParseError extends Error {
  readonly code: LyricErrorCode

  constructor(code: LyricErrorCode, message: string) {
    super(message)
    this.code = code
  }
}
