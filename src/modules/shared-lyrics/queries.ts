import {
  type FetchQueryOptions,
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import type { LyricPage, SharedLyricRef } from "@utaori/api-contract"
import { uniqBy } from "es-toolkit/array"

import type { Session } from "@/modules/account/schema"
import { type Services, useServices } from "@/services/services"

import { createLyricApi } from "./api"
import { loadLyricFile } from "./favorite-files"
import { refreshFavorites } from "./favorites"
import { parseSharedFile, type SharedFile } from "./shared-file"
import { sharedLyricKeys } from "./query-keys"

const SEARCH_STALE_TIME_MS = 30_000

interface SearchResults {
  query: string
  lyrics: SharedLyricRef[]
}

function mergePages({ pages }: InfiniteData<LyricPage & { query: string }>): SearchResults {
  const lyrics = pages.flatMap((page) => page.items)
  // A lyric can move across a page boundary between two requests, and so occur twice.
  return { query: pages[0]?.query ?? "", lyrics: uniqBy(lyrics, (lyric) => lyric.remoteId) }
}

/** While a new `query` loads, `data` holds the results of the previous one. */
export function useLyricSearch(
  session: Session,
  query: string
): UseInfiniteQueryResult<SearchResults> {
  const api = createLyricApi(useServices(), session)
  return useInfiniteQuery({
    queryKey: sharedLyricKeys.search(session, query),
    queryFn: async ({ pageParam }) => ({ ...(await api.searchLyrics(query, pageParam)), query }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    placeholderData: keepPreviousData,
    staleTime: SEARCH_STALE_TIME_MS,
  })
}

export function usePublishedLyrics(session: Session): UseQueryResult<SharedLyricRef[]> {
  const api = createLyricApi(useServices(), session)
  return useQuery({
    queryKey: sharedLyricKeys.published(session),
    queryFn: api.listPublishedLyrics,
  })
}

/** This query only tracks the status of the refresh. The list itself is in the store. */
export function getFavoritesRefreshOptions(
  services: Services,
  session: Session
): FetchQueryOptions<null> {
  return {
    queryKey: sharedLyricKeys.favorites(session),
    queryFn: () => refreshFavorites(services, session).then(() => null),
  }
}

export function useSharedFile(session: Session, remoteId: string): UseQueryResult<SharedFile> {
  const services = useServices()
  return useQuery({
    queryKey: sharedLyricKeys.file(session, remoteId),
    queryFn: () => loadLyricFile(services, session, remoteId),
    select: parseSharedFile,
    staleTime: Infinity,
    refetchOnReconnect: true,
  })
}
