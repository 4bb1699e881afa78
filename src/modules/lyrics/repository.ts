import { readRecord, writeRecord } from "@/lib/record-storage"
import { getTrackDataKey } from "@/modules/tracks/repository"
import type { KeyValueStorage } from "@/services/key-value-storage"

import { type Lyric, lyricSchema } from "./schema"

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

export function writeLyric(storage: KeyValueStorage, lyric: Lyric): Promise<void> {
  return writeRecord(storage, getLyricKey(lyric.trackId, lyric.id), lyricSchema, lyric)
}
