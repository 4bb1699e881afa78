import { readRecord, readRecords, type RecordList, writeRecord } from "@/lib/record-storage"
import type { KeyValueStorage } from "@/services/key-value-storage"

import { type Track, trackSchema } from "./schema"

const TRACK_KEY_PREFIX = "track:"
const TRACK_DATA_KEY_PREFIX = "track-data:"

/** Returns the key of a record, such as a lyric or a draft, that is deleted with its track. */
export function getTrackDataKey(trackId: string, name: string): string {
  return `${TRACK_DATA_KEY_PREFIX}${trackId}:${name}`
}

/** Also true for a record that fails validation. */
export async function hasTrackRecord(storage: KeyValueStorage, trackId: string): Promise<boolean> {
  return (await storage.getItem(TRACK_KEY_PREFIX + trackId)) !== null
}

export function readTrack(storage: KeyValueStorage, trackId: string): Promise<Track | null> {
  return readRecord(storage, TRACK_KEY_PREFIX + trackId, trackSchema)
}

export function readTracks(storage: KeyValueStorage): Promise<RecordList<Track>> {
  return readRecords(storage, TRACK_KEY_PREFIX, trackSchema)
}

export function writeTrack(storage: KeyValueStorage, track: Track): Promise<void> {
  return writeRecord(storage, TRACK_KEY_PREFIX + track.id, trackSchema, track)
}
