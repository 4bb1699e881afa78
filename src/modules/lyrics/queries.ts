import { useQuery, type UseQueryResult } from "@tanstack/react-query"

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
