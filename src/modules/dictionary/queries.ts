import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { type Analyzer, ASSET_FILE_NAMES, openAnalyzer } from "@utaori/japanese"

import { useServices } from "@/services/services"

import { isJapanese } from "./line-tokens"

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
    queryKey: ["analyzer", hasAnalyzer],
    queryFn: async () =>
      hasAnalyzer ? openAnalyzer(await openAsset(`generated/${ASSET_FILE_NAMES.lexicon}`)) : null,
    initialData: hasAnalyzer ? undefined : null,
  })
}
