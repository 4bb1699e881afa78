import { createId } from "@paralleldrive/cuid2"
import { getLyricTiming, type LyricDocument } from "@utaori/lyrics"
import type { LyricFileFormat } from "@utaori/lyrics/formats"

import { type TrackWriter, updateTrack } from "@/modules/tracks/actions"
import type { Track } from "@/modules/tracks/schema"
import { getTrack } from "@/modules/tracks/store"
import type { Services } from "@/services/services"

import { cacheLyricIfShown } from "./queries"
import { readTrackLyrics, removeLyric, writeLyric } from "./repository"
import type { Lyric } from "./schema"

type LyricOrigin = Pick<Lyric, "source" | "format" | "remoteId">

/** Of the two stored formats, only ALRC holds everything that TTML can. */
export function getStoredFormat(format: LyricFileFormat): Lyric["format"] {
  return format === "alrc" || format === "ttml" ? "alrc" : "lrc"
}

export function createLyric(
  trackId: string,
  { language, lines }: LyricDocument,
  origin: LyricOrigin,
  id: string = createId()
): Lyric {
  return {
    ...origin,
    id,
    trackId,
    timing: getLyricTiming(lines),
    language,
    updatedAt: new Date().toISOString(),
    lines,
  }
}

/** Returns the fields of a track whose active version is `lyric`, or that has no lyrics. */
export function getActiveLyricFields(
  lyric: Pick<Lyric, "id" | "timing"> | undefined
): Pick<Track, "activeLyricId" | "lyricTiming"> {
  return { activeLyricId: lyric?.id ?? null, lyricTiming: lyric?.timing ?? "none" }
}

interface SaveOptions {
  /** Applied in the same write as the activation. */
  trackChanges?: Partial<Track>
  /** Set by a job that saves lyrics for many tracks. */
  batch?: TrackWriter
}

/** Stores `lyric` and makes it its track's active version. Other versions are kept. */
export async function saveActiveLyric(
  services: Services,
  lyric: Lyric,
  { trackChanges, batch }: SaveOptions = {}
): Promise<void> {
  // The lyric is written first, so that activeLyricId never refers to a missing record.
  await writeLyric(services.storage, lyric)
  cacheLyricIfShown(lyric)
  const changes = { ...trackChanges, ...getActiveLyricFields(lyric) }
  if (batch) await batch.updateTrack(lyric.trackId, changes)
  else await updateTrack(services, lyric.trackId, changes)
}

export function restoreLyricVersion(services: Services, lyric: Lyric): Promise<void> {
  cacheLyricIfShown(lyric)
  return updateTrack(services, lyric.trackId, getActiveLyricFields(lyric))
}

/** If the version is active, the newest readable one of the others replaces it. */
export async function deleteLyricVersion(
  services: Services,
  trackId: string,
  lyricId: string
): Promise<void> {
  if (getTrack(trackId)?.activeLyricId === lyricId) {
    const { lyrics } = await readTrackLyrics(services.storage, trackId)
    const replacement = lyrics.find((lyric) => lyric.id !== lyricId)
    await updateTrack(services, trackId, getActiveLyricFields(replacement))
  }
  await removeLyric(services.storage, trackId, lyricId)
}
