import { chunk } from "es-toolkit/array"

import { runTrackBatch } from "@/modules/tracks/actions"
import { useTracksStore } from "@/modules/tracks/store"
import type { PickedFile } from "@/services/file-picker"
import type { Services } from "@/services/services"

import {
  assignRowTrack,
  getImportableRows,
  importRow,
  type MatchRow,
  matchRowsToTracks,
  readMatchRow,
  sortRowsByStatus,
} from "./match-rows"
import { type MatchJob, useLyricMatchingStore } from "./store"

/** Imports run one at a time, because their order decides which version ends up active. */
const CONCURRENCY: Record<MatchJob["kind"], number> = { reading: 8, importing: 1 }

/**
 * Runs `createRow` for each item, and resolves to the rows that it completed. Unless the store was
 * reset meanwhile, `getAllRows` turns those into the rows of the list.
 */
async function runJob<Item>(
  kind: MatchJob["kind"],
  items: readonly Item[],
  createRow: (item: Item) => Promise<MatchRow>,
  getAllRows: (completedRows: MatchRow[]) => MatchRow[]
): Promise<MatchRow[]> {
  const { getState, setState } = useLyricMatchingStore
  const job = { kind, totalCount: items.length }
  setState({ job, completedCount: 0, isStopRequested: false })

  const completedRows: MatchRow[] = []
  for (const itemGroup of chunk(items, CONCURRENCY[kind])) {
    completedRows.push(...(await Promise.all(itemGroup.map(createRow))))
    if (getState().job !== job) return completedRows
    if (getState().isStopRequested) break
    setState({ completedCount: completedRows.length })
  }
  setState({ job: null, rows: sortRowsByStatus(getAllRows(completedRows)) })
  return completedRows
}

/** Replaces the list with `files`, each matched to a track where possible. */
export async function loadLyricFiles(
  services: Services,
  files: readonly PickedFile[]
): Promise<void> {
  useLyricMatchingStore.setState({ rows: [] })
  await runJob(
    "reading",
    files,
    (file) => readMatchRow(services, file),
    (rows) => matchRowsToTracks(rows, [...useTracksStore.getState().tracksById.values()])
  )
}

/** A null `trackId` leaves the file out of the import. */
export function assignTrack(uri: string, trackId: string | null): void {
  useLyricMatchingStore.setState(({ rows }) => ({
    rows: rows.map((row) => (row.uri === uri ? assignRowTrack(row, trackId) : row)),
  }))
}

/** Resolves to the rows that it tried, each with its outcome. A failure does not stop the rest. */
export function importMatchedFiles(services: Services): Promise<MatchRow[]> {
  const { rows } = useLyricMatchingStore.getState()

  function mergeRows(completedRows: MatchRow[]): MatchRow[] {
    const completedRowsByUri = new Map(completedRows.map((row) => [row.uri, row]))
    return rows.map((row) => completedRowsByUri.get(row.uri) ?? row)
  }

  return runTrackBatch(services, (batch) =>
    runJob(
      "importing",
      getImportableRows(rows),
      (row) => importRow(services, batch, row),
      mergeRows
    )
  )
}
