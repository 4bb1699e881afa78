import { z } from "zod"

import {
  readRecord,
  readRecords,
  type RecordList,
  removeRecord,
  writeRecord,
} from "@/lib/record-storage"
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
  // Validation is most of the time that a large library takes to load.
  return readRecords(storage, TRACK_KEY_PREFIX, z.compile(trackSchema))
}

export function writeTrack(storage: KeyValueStorage, track: Track): Promise<void> {
  return writeRecord(storage, TRACK_KEY_PREFIX + track.id, trackSchema, track)
}

export function removeTrack(storage: KeyValueStorage, trackId: string): Promise<void> {
  return removeRecord(storage, TRACK_KEY_PREFIX + trackId)
}

interface TrackKeyIndex {
  /** Includes the tracks whose records fail validation. */
  trackIds: Set<string>
  dataKeys: { key: string; trackId: string }[]
}

/** Lists the stored tracks and their `getTrackDataKey` records without reading any value. */
export async function readTrackKeyIndex(storage: KeyValueStorage): Promise<TrackKeyIndex> {
  const index: TrackKeyIndex = { trackIds: new Set(), dataKeys: [] }
  for (const key of await storage.getAllKeys()) {
    if (key.startsWith(TRACK_KEY_PREFIX)) {
      index.trackIds.add(key.slice(TRACK_KEY_PREFIX.length))
    } else if (key.startsWith(TRACK_DATA_KEY_PREFIX)) {
      index.dataKeys.push({ key, trackId: key.split(":", 2)[1] ?? "" })
    }
  }
  return index
}
