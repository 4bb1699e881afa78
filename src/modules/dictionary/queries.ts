import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query"
import {
  type Analyzer,
  ASSET_FILE_NAMES,
  type Dictionary,
  openAnalyzer,
  openDictionary,
} from "@utaori/japanese"

import { queryClient } from "@/lib/query-client"
import type { Lyric } from "@/modules/lyrics/schema"
import { useServices } from "@/services/services"

import { analyzeLines, isJapanese } from "./line-tokens"

const ASSET_QUERY_KEY = "japaneseAsset"

/** An open asset lasts for the whole launch, and a failed one is opened again only on request. */
const ASSET_QUERY_OPTIONS = {
  staleTime: Infinity,
  gcTime: Infinity,
  retryOnMount: false,
  refetchOnWindowFocus: false,
}

/** `data` is null unless `language` is Japanese. The query fails if the lexicon is unusable. */
export function useAnalyzer(language: string): UseQueryResult<Analyzer | null> {
  const { openAsset } = useServices()
  const hasAnalyzer = isJapanese(language)
  return useQuery({
    ...ASSET_QUERY_OPTIONS,
    queryKey: [ASSET_QUERY_KEY, "analyzer", hasAnalyzer],
    queryFn: async () =>
      hasAnalyzer ? openAnalyzer(await openAsset(`generated/${ASSET_FILE_NAMES.lexicon}`)) : null,
    initialData: hasAnalyzer ? undefined : null,
  })
}

/** Opens the dictionary once `isEnabled` is true. The query fails if an asset is unusable. */
export function useDictionary(isEnabled = true): UseQueryResult<Dictionary> {
  const { openAsset } = useServices()
  return useQuery({
    ...ASSET_QUERY_OPTIONS,
    queryKey: [ASSET_QUERY_KEY, "dictionary"],
    queryFn: async () => {
      const [entries, index] = await Promise.all([
        openAsset(`generated/${ASSET_FILE_NAMES.dictionaryEntries}`),
        openAsset(`generated/${ASSET_FILE_NAMES.dictionaryIndex}`),
      ])
      return openDictionary({ entries, index })
    },
    enabled: isEnabled,
  })
}

export function reopenAssets(): void {
  void queryClient.invalidateQueries({ queryKey: [ASSET_QUERY_KEY] })
}

/** "unavailable" means that the lexicon is missing, or that a line reached a damaged part of it. */
export type ReadingStatus = "authored" | "generated" | "unavailable"

/** Analyzes the whole of `lyric` in the background. Null until then, and for other languages. */
export function useReadingStatus(lyric: Lyric): ReadingStatus | null {
  const { data: analyzer, dataUpdatedAt, isError } = useAnalyzer(lyric.language)
  const analysis = useQuery({
    queryKey: ["readingStatus", lyric.trackId, lyric.id, lyric.updatedAt, dataUpdatedAt],
    queryFn: async ({ signal }): Promise<ReadingStatus | null> => {
      if (!analyzer) return null
      const tokens = await analyzeLines(analyzer, lyric.lines, signal)
      const furigana = tokens.flatMap((token) => token.furigana)
      return furigana.some(({ isGenerated }) => isGenerated) ? "generated" : "authored"
    },
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  })
  return isError || analysis.isError ? "unavailable" : (analysis.data ?? null)
}
