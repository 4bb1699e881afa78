import { getLyricTiming, type LyricTiming } from "@utaori/lyrics"
import { matchLyricFilesToTracks, parseLyricFile } from "@utaori/lyrics/formats"
import { sortBy } from "es-toolkit/array"

import { type ImportErrorCode, importLyricFile, readLyricFile } from "@/modules/lyrics/lyric-file"
import { TIMING_RANKS } from "@/modules/lyrics/schema"
import type { TrackWriter } from "@/modules/tracks/actions"
import type { Track } from "@/modules/tracks/schema"
import type { PickedFile } from "@/services/file-picker"
import type { Services } from "@/services/services"

/** In list order: the rows that need the user come first. */
export const MATCH_STATUSES = [
  "failed",
  "importedWithWarnings",
  "unmatched",
  "matched",
  "invalid",
  "imported",
] as const

export type MatchStatus = (typeof MATCH_STATUSES)[number]

export interface MatchRow {
  uri: string
  fileName: string
  status: MatchStatus
  trackId: string | null
  /** Set when `status` is "invalid" or "failed". */
  errorCode?: ImportErrorCode
  /** Null when `status` is "invalid". A parsed document would take several times the memory. */
  content: { bytes: Uint8Array; timing: LyricTiming; title?: string; artist?: string } | null
}

export async function readMatchRow(services: Services, file: PickedFile): Promise<MatchRow> {
  const row = { uri: file.uri, fileName: file.name, trackId: null, content: null }
  const readResult = await readLyricFile(services, file.uri)
  if (!readResult.ok) return { ...row, status: "invalid", errorCode: readResult.error.code }
  const parseResult = parseLyricFile(readResult.bytes)
  if (!parseResult.ok) return { ...row, status: "invalid", errorCode: parseResult.error.code }

  const { title, artist, lines } = parseResult.document
  const content = { bytes: readResult.bytes, timing: getLyricTiming(lines), title, artist }
  return { ...row, status: "unmatched", content }
}

export function assignRowTrack(row: MatchRow, trackId: string | null): MatchRow {
  if (!row.content) return row
  const status = trackId === null ? "unmatched" : "matched"
  return { ...row, status, trackId, errorCode: undefined }
}

export function matchRowsToTracks(rows: readonly MatchRow[], tracks: readonly Track[]): MatchRow[] {
  const files = rows.map(({ fileName, content }) => ({ fileName, ...content }))
  const matchedTracks = matchLyricFilesToTracks(files, tracks)
  return rows.map((row, rowIndex) => assignRowTrack(row, matchedTracks[rowIndex]?.id ?? null))
}

export function sortRowsByStatus(rows: readonly MatchRow[]): MatchRow[] {
  return MATCH_STATUSES.flatMap((status) => rows.filter((row) => row.status === status))
}

/** Returns them in import order: of several files for one track, the finest timing ends up active. */
export function getImportableRows(rows: readonly MatchRow[]): MatchRow[] {
  const importableRows = rows.filter(({ status }) => status === "matched" || status === "failed")
  return sortBy(importableRows, [({ content }) => TIMING_RANKS[content?.timing ?? "none"]])
}

/** Resolves to the row with the outcome as its status. */
export async function importRow(
  services: Services,
  batch: TrackWriter,
  row: MatchRow
): Promise<MatchRow> {
  if (!row.content || row.trackId === null) return row
  const result = await importLyricFile(services, row.trackId, row.content.bytes, batch)
  if (!result.ok) return { ...row, status: "failed", errorCode: result.error.code }
  const status = result.warnings.length > 0 ? "importedWithWarnings" : "imported"
  return { ...row, status, errorCode: undefined }
}
