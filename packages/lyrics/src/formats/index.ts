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
export { getExportFileName } from "./file-name"
export { exportLrc, type LrcExportOptions } from "./lrc/export"
export {
  type MatchableLyricFile,
  type MatchableTrack,
  matchLyricFilesToTracks,
} from "./match-tracks"
export { parseSyltEntries, type SyltEntry } from "./sylt"
