import { createId } from "@paralleldrive/cuid2"

import { listLyricIds } from "@/modules/lyrics/repository"
import { SAMPLE_LYRIC_ID } from "@/modules/lyrics/schema"
import { readSettings } from "@/modules/settings-store/repository"
import { type Settings, settingsSchema } from "@/modules/settings-store/schema"
import { hasTrackRecord } from "@/modules/tracks/repository"
import type { Track } from "@/modules/tracks/schema"
import { useTracksStore } from "@/modules/tracks/store"
import type { KeyValueStorage } from "@/services/key-value-storage"

import type { Backup } from "./open-backup"
import type { BackupTrack } from "./schema"

/** What restoring one track adds to this phone. */
export interface TrackAdditions {
  lyricCount: number
  isNewTrack: boolean
  setsOffset: boolean
  setsActiveLyric: boolean
}

export interface TrackPlan extends TrackAdditions {
  source: BackupTrack
  /** The id on this phone, which can differ from `source.id`. */
  trackId: string
  /** The versions that this phone lacks. */
  lyricIds: string[]
}

export interface RestorePlan {
  tracks: TrackPlan[]
  settings: { name: keyof Settings; value: Settings[keyof Settings] }[]
}

export interface RestoreCounts {
  trackCount: number
  lyricCount: number
  offsetCount: number
  settingCount: number
  /** Tracks that stay unavailable until their audio is added. */
  newTrackCount: number
  /** Tracks that gain versions and keep the active one. */
  keptTrackCount: number
}

/**
 * True if the active version came with the audio instead of from the user: the sample's bundled
 * lyrics, or the embedded lyrics (stored under the track's id) of a file that was added anew.
 */
function hasDefaultLyric(track: Track, source: BackupTrack): boolean {
  if (track.isSample) return track.activeLyricId === SAMPLE_LYRIC_ID
  return track.activeLyricId === track.id && track.id !== source.id
}

export function canSetActiveLyric(track: Track | null, source: BackupTrack): boolean {
  if (source.lyricIds.length === 0) return false
  if (!track) return true
  if (source.activeLyricId === null || source.activeLyricId === track.activeLyricId) return false
  return track.activeLyricId === null || hasDefaultLyric(track, source)
}

export function canSetOffset(track: Track | null, source: BackupTrack): boolean {
  return source.syncOffsetMs !== null && (track?.syncOffsetMs ?? null) === null
}

function hasAdditions({ lyricCount, setsOffset, setsActiveLyric }: TrackAdditions): boolean {
  return lyricCount > 0 || setsOffset || setsActiveLyric
}

export function countAdditions(
  tracks: readonly TrackAdditions[],
  settingCount: number
): RestoreCounts {
  return {
    trackCount: tracks.filter(hasAdditions).length,
    lyricCount: tracks.reduce((total, track) => total + track.lyricCount, 0),
    offsetCount: tracks.filter((track) => track.setsOffset).length,
    settingCount,
    newTrackCount: tracks.filter((track) => track.isNewTrack).length,
    keptTrackCount: tracks.filter((track) => track.lyricCount > 0 && !track.setsActiveLyric).length,
  }
}

async function planTracks(
  storage: KeyValueStorage,
  sources: readonly BackupTrack[]
): Promise<TrackPlan[]> {
  const lyricIdsByTrackId = await listLyricIds(storage)
  const { tracksById } = useTracksStore.getState()
  const tracksByHash = new Map([...tracksById.values()].map((track) => [track.sourceHash, track]))

  const plans: TrackPlan[] = []
  for (const source of sources) {
    const track = tracksById.get(source.id) ?? tracksByHash.get(source.sourceHash) ?? null
    if (!track && source.lyricIds.length === 0) continue
    // An unreadable record keeps its id, and with it its files and lyrics.
    const trackId =
      track?.id ?? ((await hasTrackRecord(storage, source.id)) ? createId() : source.id)

    const knownLyricIds = lyricIdsByTrackId.get(trackId) ?? new Set()
    const lyricIds = [...new Set(source.lyricIds)].filter((id) => !knownLyricIds.has(id))
    // Two tracks of a backup can match one on this phone: one by id, and one by sourceHash.
    lyricIdsByTrackId.set(trackId, knownLyricIds)
    for (const lyricId of lyricIds) knownLyricIds.add(lyricId)

    plans.push({
      source,
      trackId,
      lyricIds,
      lyricCount: lyricIds.length,
      isNewTrack: !track,
      setsOffset: canSetOffset(track, source),
      setsActiveLyric: canSetActiveLyric(track, source),
    })
  }
  return plans.filter(hasAdditions)
}

async function planSettings(
  storage: KeyValueStorage,
  values: Record<string, unknown>
): Promise<RestorePlan["settings"]> {
  const { settings, unreadableKeys } = await readSettings(storage)
  return settingsSchema.keyof().options.flatMap((name) => {
    const isStored = name in settings || unreadableKeys.some((key) => key.endsWith(`:${name}`))
    const result = settingsSchema.shape[name].safeParse(values[name])
    return result.success && !isStored ? [{ name, value: result.data }] : []
  })
}

/** Lists what `backup` has and this phone lacks. It writes nothing and reads no lyrics. */
export async function planRestore(storage: KeyValueStorage, backup: Backup): Promise<RestorePlan> {
  return {
    tracks: await planTracks(storage, backup.tracks),
    settings: await planSettings(storage, backup.header.settings),
  }
}
