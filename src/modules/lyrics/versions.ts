import { createId } from "@paralleldrive/cuid2"
import { getLyricTiming, type LyricDocument } from "@utaori/lyrics"

import { queryClient } from "@/lib/query-client"
import { updateTrack } from "@/modules/tracks/actions"
import type { Services } from "@/services/services"

import { getLyricQueryKey } from "./queries"
import { writeLyric } from "./repository"
import type { Lyric } from "./schema"

type LyricOrigin = Pick<Lyric, "source" | "format" | "remoteId">

export function createLyric(
  trackId: string,
  { language, lines }: LyricDocument,
  origin: LyricOrigin
): Lyric {
  return {
    ...origin,
    id: createId(),
    trackId,
    timing: getLyricTiming(lines),
    language,
    updatedAt: new Date().toISOString(),
    lines,
  }
}

/** Stores `lyric` and makes it its track's active version. Other versions are kept. */
export async function saveActiveLyric(services: Services, lyric: Lyric): Promise<void> {
  // The lyric is written first, so that activeLyricId never refers to a missing record.
  await writeLyric(services.storage, lyric)
  queryClient.setQueryData(getLyricQueryKey(lyric.trackId, lyric.id), lyric)
  await updateTrack(services, lyric.trackId, { activeLyricId: lyric.id, lyricTiming: lyric.timing })
}
