import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon"
import SearchRemoveIcon from "@hugeicons/core-free-icons/SearchRemoveIcon"
import { LegendList } from "@legendapp/list/react-native"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ActionButton } from "@/ui/action-button"
import { EmptyState } from "@/ui/empty-state"
import { Screen } from "@/ui/screen"
import { SearchInput } from "@/ui/search-input"
import { SettingsRow } from "@/ui/settings-row"
import { showSheet } from "@/ui/sheet-store"
import { SkeletonRows } from "@/ui/skeleton-rows"

import { useLicenses } from "../use-licenses"
import { LicenseSheet } from "./license-sheet"

const ESTIMATED_ROW_HEIGHT = 68

function LicenseList({ query }: { query: string }): ReactElement {
  const { t } = useTranslation()
  const { data: licenses, isPending, refetch } = useLicenses()

  if (isPending) return <SkeletonRows hasArtwork={false} />
  if (!licenses)
    return (
      <EmptyState
        icon={Alert02Icon}
        title={t("about.licenses.failedTitle")}
        message={t("about.licenses.failedMessage")}
      >
        <ActionButton label={t("common.retry")} onPress={() => refetch()} />
      </EmptyState>
    )

  return (
    <LegendList
      key={query}
      testID="license-list"
      style={{ flex: 1 }}
      data={licenses.filter(({ name }) => name.toLowerCase().includes(query))}
      keyExtractor={(license) => license.id}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      recycleItems
      keyboardDismissMode="on-drag"
      renderItem={({ item: license }) => (
        <SettingsRow
          label={license.name}
          description={[license.version, license.licenseName].filter(Boolean).join(" · ")}
          onPress={() => showSheet(<LicenseSheet license={license} />)}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon={SearchRemoveIcon}
          title={t("about.licenses.noMatchTitle")}
          message={t("about.licenses.noMatchMessage")}
        />
      }
      ListFooterComponent={<View className="pb-safe" />}
    />
  )
}

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation()
  const [query, setQuery] = useState("")
  return (
    <Screen hasBackButton title={t("about.licenses.title")}>
      <View className="px-4 pb-2">
        <SearchInput placeholder={t("about.licenses.filter")} value={query} onChange={setQuery} />
      </View>
      <LicenseList query={query.trim().toLowerCase()} />
    </Screen>
  )
}
