import { MAX_LYRIC_FILE_BYTES, MAX_LYRIC_LINE_COUNT, MAX_LYRIC_LINE_LENGTH } from "../limits"
import { LyricParseError } from "./result"

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_LYRIC_FILE_BYTES) return
  throw new LyricParseError(
    "file_too_large",
    `file is too large: the limit is ${MAX_LYRIC_FILE_BYTES} bytes, received at least ${sizeBytes}`
  )
}

export function assertLineCount(lineCount: number): void {
  if (lineCount <= MAX_LYRIC_LINE_COUNT) return
  throw new LyricParseError(
    "too_many_lines",
    `file has too many lines: the limit is ${MAX_LYRIC_LINE_COUNT}`
  )
}

export function assertLineLength(text: string, lineNumber: number): void {
  if (text.length <= MAX_LYRIC_LINE_LENGTH) return
  throw new LyricParseError(
    "line_too_long",
    `line ${lineNumber} is too long: the limit is ${MAX_LYRIC_LINE_LENGTH} characters, received ${text.length}`
  )
}
