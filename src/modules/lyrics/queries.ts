import { useQuery, type UseQueryResult } from "@tanstack/react-query"

import { queryClient } from "@/lib/query-client"
import type { Track } from "@/modules/tracks/schema"
import { useServices } from "@/services/services"

import { readLyric } from "./repository"
import type { Lyric } from "./schema"

export function getLyricQueryKey(trackId: string, lyricId: string | null): readonly unknown[] {
  return ["lyric", trackId, lyricId]
}

/** `data` is null if the track has no lyrics. The query fails if the record is unreadable. */
export function useActiveLyric({ id, activeLyricId }: Track): UseQueryResult<Lyric | null> {
  const { storage } = useServices()
  return useQuery({
    queryKey: getLyricQueryKey(id, activeLyricId),
    queryFn: () => (activeLyricId === null ? null : readLyric(storage, id, activeLyricId)),
    staleTime: Infinity,
  })
}

/**
 * Lets a screen that shows the track's lyrics switch to `lyric` without a loading state. Other
 * tracks are not cached, so that an import of many files does not keep them all in memory.
 */
export function cacheLyricIfShown(lyric: Lyric): void {
  const isShown = queryClient.getQueriesData({ queryKey: ["lyric", lyric.trackId] }).length > 0
  if (isShown) queryClient.setQueryData(getLyricQueryKey(lyric.trackId, lyric.id), lyric)
}
