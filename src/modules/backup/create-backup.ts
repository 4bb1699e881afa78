import { chunk } from "es-toolkit/array"

import { listLyricIds, readLyricRecordTexts } from "@/modules/lyrics/repository"
import { readSettings } from "@/modules/settings-store/repository"
import { readTracks } from "@/modules/tracks/repository"
import type { KeyValueStorage } from "@/services/key-value-storage"
import type { Services } from "@/services/services"

import {
  assertBackupSize,
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  type BackupHeader,
  type BackupTrack,
  backupTrackSchema,
} from "./schema"

const LYRICS_PER_CHUNK = 25

interface BackupOptions {
  /** Receives the completed part, in 0..1. */
  onProgress?: (fraction: number) => void
  maxSizeBytes?: number
}

function getBackupFileName(date: Date): string {
  const localDate = new Date(date.getTime() - date.getTimezoneOffset() * 60_000)
  return `utaori-backup-${localDate.toISOString().slice(0, 10)}.jsonl`
}

async function* generateChunks(
  storage: KeyValueStorage,
  header: BackupHeader,
  tracks: readonly BackupTrack[],
  { onProgress, maxSizeBytes }: BackupOptions
): AsyncGenerator<Uint8Array> {
  let sizeBytes = 0

  function encodeLines(lines: readonly string[]): Uint8Array {
    const bytes = new TextEncoder().encode([...lines, ""].join("\n"))
    sizeBytes += bytes.length
    assertBackupSize(sizeBytes, maxSizeBytes)
    return bytes
  }

  yield encodeLines([header, ...tracks].map((record) => JSON.stringify(record)))

  const references = tracks.flatMap(({ id, lyricIds }) =>
    lyricIds.map((lyricId) => ({ trackId: id, lyricId }))
  )
  const batches = chunk(references, LYRICS_PER_CHUNK)
  for (const [batchIndex, batch] of batches.entries()) {
    const recordTexts = await readLyricRecordTexts(storage, batch)
    // Only a damaged record has a line break.
    yield encodeLines(recordTexts.map((text) => text.replaceAll("\n", " ")))
    onProgress?.((batchIndex + 1) / batches.length)
  }
}

/**
 * Opens the share sheet with every lyric version, every track offset and the chosen settings.
 * Rejects with a `BackupError` instead of sharing a file that is too large to restore.
 */
export async function shareBackup(
  { storage, shareSheet }: Pick<Services, "storage" | "shareSheet">,
  options: BackupOptions = {}
): Promise<{ unreadableTrackCount: number }> {
  // Lyrics are listed after tracks are read, so that each track's active lyric is in the list.
  const { records, unreadableKeys } = await readTracks(storage)
  const lyricIdsByTrackId = await listLyricIds(storage)
  const tracks = records
    .filter((track) => lyricIdsByTrackId.has(track.id) || track.syncOffsetMs !== null)
    .map((track) =>
      backupTrackSchema.parse({ ...track, lyricIds: [...(lyricIdsByTrackId.get(track.id) ?? [])] })
    )

  const now = new Date()
  const header: BackupHeader = {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt: now.toISOString(),
    trackCount: tracks.length,
    settings: (await readSettings(storage)).settings,
  }
  await shareSheet.shareFile(
    getBackupFileName(now),
    generateChunks(storage, header, tracks, options)
  )
  return { unreadableTrackCount: unreadableKeys.length }
}
