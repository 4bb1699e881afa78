export { exportAlrc } from "./alrc-export"
export type { LyricParseOptions } from "./create-result"
export { parseLyricFile, parseLyricText } from "./parse"
export type {
  LyricErrorCode,
  LyricFileFormat,
  LyricParseResult,
  LyricWarning,
  LyricWarningCode,
} from "./result"
