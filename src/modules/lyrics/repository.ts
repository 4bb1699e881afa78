import { readRecord, readRecords, removeRecord, writeRecord } from "@/lib/record-storage"
import { getTrackDataKey } from "@/modules/tracks/repository"
import type { KeyValueStorage } from "@/services/key-value-storage"

import { type Lyric, lyricSchema } from "./schema"

export interface TrackLyrics {
  /** Newest first. */
  lyrics: Lyric[]
  unreadableLyricIds: string[]
}

function getLyricKey(trackId: string, lyricId: string): string {
  return getTrackDataKey(trackId, `lyric:${lyricId}`)
}

export function readLyric(
  storage: KeyValueStorage,
  trackId: string,
  lyricId: string
): Promise<Lyric | null> {
  return readRecord(storage, getLyricKey(trackId, lyricId), lyricSchema)
}

export async function readTrackLyrics(
  storage: KeyValueStorage,
  trackId: string
): Promise<TrackLyrics> {
  const keyPrefix = getLyricKey(trackId, "")
  const { records, unreadableKeys } = await readRecords(storage, keyPrefix, lyricSchema)
  return {
    lyrics: records.sort(
      (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt)
    ),
    unreadableLyricIds: unreadableKeys.map((key) => key.slice(keyPrefix.length)),
  }
}

export function writeLyric(storage: KeyValueStorage, lyric: Lyric): Promise<void> {
  return writeRecord(storage, getLyricKey(lyric.trackId, lyric.id), lyricSchema, lyric)
}

export function removeLyric(
  storage: KeyValueStorage,
  trackId: string,
  lyricId: string
): Promise<void> {
  return removeRecord(storage, getLyricKey(trackId, lyricId))
}
