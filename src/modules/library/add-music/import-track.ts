import type { ParsedLyricFile } from "@/modules/lyrics/lyric-file"
import { removeLyric, writeLyricIfValid } from "@/modules/lyrics/repository"
import type { Lyric } from "@/modules/lyrics/schema"
import { createLyric, getActiveLyricFields, getStoredFormat } from "@/modules/lyrics/versions"
import type { TrackWriter } from "@/modules/tracks/actions"
import { removeTrack } from "@/modules/tracks/repository"
import type { Track } from "@/modules/tracks/schema"
import type { Services } from "@/services/services"

import { type AudioSource, storeAudio } from "./store-audio"

export interface ImportContext {
  services: Services
  batch: TrackWriter
  signal: AbortSignal
  addedAt: string
}

/** Resolves to undefined for lyrics that cannot be stored. A storage failure rejects. */
async function writeEmbeddedLyric(
  { storage }: Services,
  trackId: string,
  { document, format }: ParsedLyricFile
): Promise<Lyric | undefined> {
  // A lyric's id need only be unique within its track, so the first one reuses the track's id.
  const origin = { source: "imported", format: getStoredFormat(format) } as const
  const lyric = createLyric(trackId, document, origin, trackId)
  return (await writeLyricIfValid(storage, lyric)) ? lyric : undefined
}

export function importNewTrack(
  { services, batch, signal, addedAt }: ImportContext,
  source: AudioSource,
  trackId: string
): Promise<void> {
  return storeAudio(services, { source, trackId, signal }, async (fileFields, info) => {
    try {
      const lyric = info.lyrics && (await writeEmbeddedLyric(services, trackId, info.lyrics))
      await batch.saveTrack({
        id: trackId,
        ...info.tags,
        ...fileFields,
        ...getActiveLyricFields(lyric),
        isSample: false,
        syncOffsetMs: null,
        addedAt,
      })
    } catch (error) {
      // On iOS, AsyncStorage keeps a value whose write failed, and stores it with the next write.
      await removeTrack(services.storage, trackId)
      await removeLyric(services.storage, trackId, trackId)
      throw error
    }
  })
}

/** Replaces the track's files. Its tags, lyrics and offset stay, as does its cover if `source` has none. */
export function relinkTrack(
  { services, batch, signal }: ImportContext,
  source: AudioSource,
  track: Track
): Promise<void> {
  return storeAudio(services, { source, trackId: track.id, signal }, async (fileFields) => {
    const coverUri = fileFields.coverUri ?? track.coverUri
    await batch.updateTrack(track.id, { ...fileFields, coverUri })
    // The record is written, so a failure must not roll back. The file then goes with its track.
    if (track.coverUri !== null && track.coverUri !== coverUri)
      await services.fileStore.deleteFile(track.coverUri).catch(() => {})
  })
}
