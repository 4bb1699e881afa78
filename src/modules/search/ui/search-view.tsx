import WifiDisconnected02Icon from "@hugeicons/core-free-icons/WifiDisconnected02Icon"
import { MAX_QUERY_LENGTH } from "@utaori/api-contract"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useIsOnline } from "@/modules/account/connectivity"
import { useTrack } from "@/modules/tracks/store"
import { Banner } from "@/ui/banner"
import { Pill } from "@/ui/pill"
import { SearchInput } from "@/ui/search-input"

import { SEARCH_FILTERS, type SearchViewProps } from "../use-search-criteria"
import { FavoriteResults, PublishedResults } from "./account-results"
import { CatalogResults } from "./catalog-results"
import { TargetTrackBar } from "./target-track-bar"

const RESULTS_BY_FILTER = {
  all: CatalogResults,
  favorites: FavoriteResults,
  mine: PublishedResults,
}

export function SearchView(props: SearchViewProps): ReactElement {
  const { criteria, updateCriteria } = props
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const targetTrack = useTrack(criteria.trackId)
  const activeFilter = isOnline ? criteria.filter : "favorites"
  const Results = RESULTS_BY_FILTER[activeFilter]

  return (
    <>
      <View className="gap-2 px-4 pb-1">
        {targetTrack && (
          <TargetTrackBar track={targetTrack} onDismiss={() => updateCriteria({ trackId: null })} />
        )}
        <SearchInput
          placeholder={t("online.search.placeholder")}
          value={criteria.query}
          maxLength={MAX_QUERY_LENGTH}
          onChange={(query) => updateCriteria({ query })}
        />
        <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
          {SEARCH_FILTERS.map((filter) => (
            <Pill
              key={filter}
              role="radio"
              label={t(`online.search.filters.${filter}`)}
              isSelected={filter === activeFilter}
              disabled={!isOnline && filter !== activeFilter}
              onPress={() => updateCriteria({ filter })}
            />
          ))}
        </View>
        {!isOnline && <Banner icon={WifiDisconnected02Icon} message={t("online.search.offline")} />}
      </View>
      <Results {...props} />
    </>
  )
}
