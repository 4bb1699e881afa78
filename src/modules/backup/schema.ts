/**
 * A backup is UTF-8 JSON Lines: a header, `trackCount` tracks, and then each lyric record as it is
 * stored. It is written and read in parts, so the lyrics are never all in memory.
 */
import { z } from "zod"

import { syncOffsetSchema } from "@/modules/settings-store/schema"
import { idSchema, trackSchema } from "@/modules/tracks/schema"

export const BACKUP_FORMAT = "utaori-backup"
export const BACKUP_FORMAT_VERSION = 1
/** The capacity of the app's database on Android. */
export const MAX_BACKUP_BYTES = 1024 * 1024 * 1024

export const backupSignatureSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.int().positive(),
})

export const backupHeaderSchema = backupSignatureSchema.extend({
  createdAt: z.iso.datetime(),
  trackCount: z.int().nonnegative(),
  /** Each value is validated on its own, so that an invalid one hides no other. */
  settings: z.record(z.string(), z.unknown()),
})

/** It has no file path and no `isSample`, so a backup cannot set either. */
export const backupTrackSchema = trackSchema
  .pick({
    id: true,
    title: true,
    artist: true,
    album: true,
    discNumber: true,
    trackNumber: true,
    durationMs: true,
    originalFileName: true,
    sourceHash: true,
    activeLyricId: true,
    addedAt: true,
  })
  .extend({ syncOffsetMs: syncOffsetSchema.nullable().catch(null), lyricIds: z.array(idSchema) })

export type BackupHeader = z.infer<typeof backupHeaderSchema>
export type BackupTrack = z.infer<typeof backupTrackSchema>

export class BackupError extends Error {
  readonly code: "not_a_backup" | "newer_version" | "too_large" | "damaged"

  constructor(code: BackupError["code"], message: string) {
    super(message)
    this.code = code
  }
}

export function assertBackupSize(sizeBytes: number, maxSizeBytes = MAX_BACKUP_BYTES): void {
  if (sizeBytes <= maxSizeBytes) return
  const message = `sizeBytes must be at most ${maxSizeBytes}, received ${sizeBytes}`
  throw new BackupError("too_large", message)
}
