import { readTrackLyrics } from "@/modules/lyrics/repository"
import type { Lyric } from "@/modules/lyrics/schema"
import { getActiveLyricFields } from "@/modules/lyrics/versions"
import type { TrackWriter } from "@/modules/tracks/actions"
import { readTrack } from "@/modules/tracks/repository"
import { AUDIO_DIRECTORY } from "@/modules/tracks/resources"
import type { Track } from "@/modules/tracks/schema"
import type { KeyValueStorage } from "@/services/key-value-storage"

import {
  canSetActiveLyric,
  canSetOffset,
  type TrackAdditions,
  type TrackPlan,
} from "./restore-plan"

export type WrittenLyric = Pick<Lyric, "id" | "timing">

/** Prefers the backup's active version. If that one is damaged, the newest replaces it. */
async function findLyricToActivate(
  storage: KeyValueStorage,
  { source, trackId }: TrackPlan,
  writtenLyrics: readonly WrittenLyric[]
): Promise<WrittenLyric | undefined> {
  const writtenLyric = writtenLyrics.find(({ id }) => id === source.activeLyricId)
  if (writtenLyric) return writtenLyric
  const { lyrics } = await readTrackLyrics(storage, trackId)
  return lyrics.find(({ id }) => id === source.activeLyricId) ?? lyrics[0]
}

function createUnavailableTrack({ source, trackId }: TrackPlan, lyric: WrittenLyric): Track {
  const { lyricIds: _lyricIds, ...fields } = source
  return {
    ...fields,
    ...getActiveLyricFields(lyric),
    id: trackId,
    // No file has this extension, so the path refers to nothing until the track is relinked.
    fileUri: `${AUDIO_DIRECTORY}/${trackId}.missing`,
    coverUri: null,
    isSample: false,
  }
}

/** Creates the track, or fills in the fields that it lacks. Its lyrics must be written first. */
export async function restoreTrack(
  storage: KeyValueStorage,
  batch: TrackWriter,
  plan: TrackPlan,
  writtenLyrics: readonly WrittenLyric[]
): Promise<TrackAdditions | null> {
  const { source, trackId } = plan
  const track = await readTrack(storage, trackId)
  const setsOffset = canSetOffset(track, source)
  const lyric = canSetActiveLyric(track, source)
    ? await findLyricToActivate(storage, plan, writtenLyrics)
    : undefined

  if (!track) {
    if (!lyric) return null
    await batch.saveTrack(createUnavailableTrack(plan, lyric))
  } else if (lyric || setsOffset) {
    await batch.updateTrack(trackId, {
      ...(lyric && getActiveLyricFields(lyric)),
      ...(setsOffset && { syncOffsetMs: source.syncOffsetMs }),
    })
  }
  const lyricCount = writtenLyrics.length
  return { lyricCount, isNewTrack: !track, setsOffset, setsActiveLyric: lyric !== undefined }
}
