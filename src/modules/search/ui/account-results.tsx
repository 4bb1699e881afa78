import CloudUploadIcon from "@hugeicons/core-free-icons/CloudUploadIcon"
import FavouriteIcon from "@hugeicons/core-free-icons/FavouriteIcon"
import Search01Icon from "@hugeicons/core-free-icons/Search01Icon"
import { useQuery } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { useIsOnline } from "@/modules/account/connectivity"
import { getQueryFailure } from "@/modules/account/ui/request-failure"
import { getFavoritesRefreshOptions, usePublishedLyrics } from "@/modules/shared-lyrics/queries"
import { useSharedLyricsStore } from "@/modules/shared-lyrics/store"
import { useServices } from "@/services/services"
import { ActionButton } from "@/ui/action-button"
import { EmptyState } from "@/ui/empty-state"

import { filterLyrics } from "../search-query"
import type { SearchViewProps } from "../use-search-criteria"
import { useVisibleFavorites } from "../use-visible-lyrics"
import { ResultList } from "./result-list"

const EMPTY_LIST_ICONS = { favorites: FavouriteIcon, mine: CloudUploadIcon }

interface EmptyListStateProps extends SearchViewProps {
  listName: keyof typeof EMPTY_LIST_ICONS
  /** The length of the list before the query is applied. */
  totalCount: number
}

function EmptyListState({
  listName,
  totalCount,
  updateCriteria,
}: EmptyListStateProps): ReactElement {
  const { t } = useTranslation()
  if (totalCount === 0)
    return (
      <EmptyState
        icon={EMPTY_LIST_ICONS[listName]}
        title={t(`online.search.empty.${listName}.title`)}
        message={t(`online.search.empty.${listName}.message`)}
      />
    )
  return (
    <EmptyState
      icon={Search01Icon}
      title={t("online.search.noMatches.title")}
      message={t("online.search.noMatches.message")}
    >
      <ActionButton
        variant="tertiary"
        label={t("online.search.clearSearch")}
        onPress={() => updateCriteria({ query: "" })}
      />
    </EmptyState>
  )
}

export function FavoriteResults(props: SearchViewProps): ReactElement {
  const isOnline = useIsOnline()
  const refresh = useQuery({
    ...getFavoritesRefreshOptions(useServices(), props.session),
    enabled: isOnline,
  })
  const hasCachedList = useSharedLyricsStore((state) => state.cachedFavorites !== null)
  const favorites = useVisibleFavorites()

  return (
    <ResultList
      {...props}
      lyrics={filterLyrics(favorites, props.criteria.query)}
      isLoading={!hasCachedList && refresh.isFetching}
      failure={isOnline ? getQueryFailure(refresh) : null}
      emptyState={<EmptyListState {...props} listName="favorites" totalCount={favorites.length} />}
      onRefresh={refresh.refetch}
    />
  )
}

export function PublishedResults(props: SearchViewProps): ReactElement {
  const query = usePublishedLyrics(props.session)
  const lyrics = query.data ?? []

  return (
    <ResultList
      {...props}
      lyrics={filterLyrics(lyrics, props.criteria.query)}
      isLoading={query.isPending}
      failure={getQueryFailure(query)}
      emptyState={<EmptyListState {...props} listName="mine" totalCount={lyrics.length} />}
      onRefresh={query.refetch}
    />
  )
}
