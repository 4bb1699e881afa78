import { ZodError } from "zod"

import {
  readRecord,
  readRecords,
  RecordTooLargeError,
  removeRecord,
  writeRecord,
} from "@/lib/record-storage"
import { getTrackDataKey, readTrackKeyIndex } from "@/modules/tracks/repository"
import type { KeyValueStorage } from "@/services/key-value-storage"

import { getExternalLyricSchema, type Lyric, lyricSchema, type UnverifiedLyric } from "./schema"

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

/** Maps each track id to the ids of its versions, readable or not, without reading any. */
export async function listLyricIds(storage: KeyValueStorage): Promise<Map<string, Set<string>>> {
  const lyricIdsByTrackId = new Map<string, Set<string>>()
  for (const { key, trackId } of (await readTrackKeyIndex(storage)).dataKeys) {
    const keyPrefix = getLyricKey(trackId, "")
    if (!key.startsWith(keyPrefix)) continue
    const lyricIds = lyricIdsByTrackId.get(trackId) ?? new Set()
    lyricIdsByTrackId.set(trackId, lyricIds.add(key.slice(keyPrefix.length)))
  }
  return lyricIdsByTrackId
}

/** Reads the records that exist as they are stored, without parsing them. */
export async function readLyricRecordTexts(
  storage: KeyValueStorage,
  references: readonly { trackId: string; lyricId: string }[]
): Promise<string[]> {
  const keys = references.map(({ trackId, lyricId }) => getLyricKey(trackId, lyricId))
  return (await storage.multiGet(keys)).flatMap(([, text]) => text ?? [])
}

/** Resolves to false, and writes nothing, if `lyric` is invalid or too large. */
export async function writeLyricIfValid(
  storage: KeyValueStorage,
  lyric: UnverifiedLyric
): Promise<boolean> {
  const key = getLyricKey(lyric.trackId, lyric.id)
  try {
    await writeRecord<UnverifiedLyric>(storage, key, getExternalLyricSchema(), lyric)
    return true
  } catch (error) {
    if (error instanceof ZodError || error instanceof RecordTooLargeError) return false
    throw error
  }
}
