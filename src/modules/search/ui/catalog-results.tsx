import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { FailureBanner, getQueryFailure } from "@/modules/account/ui/request-failure"
import { useLyricSearch } from "@/modules/shared-lyrics/queries"
import { SkeletonRows } from "@/ui/skeleton-rows"

import { filterLyrics } from "../search-query"
import { useDebouncedValue } from "../use-debounced-value"
import type { SearchViewProps } from "../use-search-criteria"
import { useVisibleFavorites, useVisibleLyrics } from "../use-visible-lyrics"
import { NoResultsState } from "./no-results-state"
import { ResultList } from "./result-list"

const DEBOUNCE_DELAY_MS = 250

/** Searches all shared lyrics. If the search fails, the matching cached favorites are listed. */
export function CatalogResults(props: SearchViewProps): ReactElement {
  const { t } = useTranslation()
  const typedQuery = props.criteria.query.trim()
  const query = useDebouncedValue(typedQuery, DEBOUNCE_DELAY_MS)
  const search = useLyricSearch(props.session, query)
  const { data, error, hasNextPage, isFetching, fetchNextPage } = search
  const results = useVisibleLyrics(data?.lyrics)
  const favorites = useVisibleFavorites()
  const [reachedId, setReachedId] = useState<string>()

  // Paging continues until the last row changes, since a page can hold only hidden authors.
  const lastId = results.at(-1)?.remoteId
  const isAtEnd = lastId === undefined || lastId === reachedId
  const shouldFetchNextPage = isAtEnd && hasNextPage && !isFetching && !error
  useEffect(() => {
    if (shouldFetchNextPage && data) void fetchNextPage()
  }, [shouldFetchNextPage, data, fetchNextPage])

  const isFallback = error !== null && !data
  const hasFooterFailure = search.isFetchNextPageError && results.length > 0

  function getCaption(): string | undefined {
    if (isFallback) return t("online.search.savedFavorites")
    return data?.query === "" ? t("online.search.popular") : undefined
  }

  function renderFooter(): ReactElement | null {
    if (!error) return hasNextPage ? <SkeletonRows rowCount={2} /> : null
    return hasFooterFailure ? (
      <View className="p-4">
        <FailureBanner error={error} isRetrying={isFetching} onRetry={() => fetchNextPage()} />
      </View>
    ) : null
  }

  return (
    <ResultList
      // The results of another query start at the top.
      key={data?.query}
      {...props}
      lyrics={isFallback ? filterLyrics(favorites, query) : results}
      caption={getCaption()}
      isLoading={data?.query !== typedQuery || hasNextPage}
      isOutdated={search.isPlaceholderData}
      failure={hasFooterFailure ? null : getQueryFailure(search)}
      emptyState={<NoResultsState {...props} />}
      footer={renderFooter()}
      onRefresh={search.refetch}
      onEndReached={() => setReachedId(lastId)}
    />
  )
}
