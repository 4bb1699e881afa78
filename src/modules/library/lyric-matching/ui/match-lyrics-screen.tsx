import FileImportIcon from "@hugeicons/core-free-icons/FileImportIcon"
import { LegendList } from "@legendapp/list/react-native"
import { countBy } from "es-toolkit/array"
import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"

import { useServices } from "@/services/services"
import { ActionButton } from "@/ui/action-button"
import { EmptyState } from "@/ui/empty-state"
import { Pill } from "@/ui/pill"
import { Screen } from "@/ui/screen"
import { SkeletonRows } from "@/ui/skeleton-rows"
import { Text } from "@/ui/text"

import { MATCH_STATUSES, type MatchRow, type MatchStatus } from "../match-rows"
import { pickLyricFilesToMatch } from "../pick-lyric-files"
import { resetLyricMatching, useLyricMatchingStore } from "../store"
import { MatchFooter } from "./match-footer"
import { MATCH_ROW_HEIGHT, MatchRowView } from "./match-row-view"

function MatchList({ rows }: { rows: readonly MatchRow[] }): ReactElement {
  const { t } = useTranslation()
  const [chosenFilter, setChosenFilter] = useState<MatchStatus | "all">("all")
  const rowCounts = { all: rows.length, ...countBy(rows, (row) => row.status) }
  const filters = (["all", ...MATCH_STATUSES] as const).filter((name) => name in rowCounts)
  const filter = filters.includes(chosenFilter) ? chosenFilter : "all"

  return (
    <View className="flex-1">
      <View>
        <ScrollView
          horizontal
          role="radiogroup"
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-4"
        >
          {filters.map((name) => (
            <Pill
              key={name}
              role="radio"
              label={t(`lyricMatching.filters.${name}`, { fileCount: rowCounts[name] })}
              isSelected={name === filter}
              onPress={() => setChosenFilter(name)}
            />
          ))}
        </ScrollView>
      </View>
      <LegendList
        key={filter}
        testID="match-list"
        style={{ flex: 1 }}
        data={rows.filter((row) => filter === "all" || row.status === filter)}
        keyExtractor={(row) => row.uri}
        getFixedItemSize={() => MATCH_ROW_HEIGHT}
        recycleItems
        renderItem={({ item }) => <MatchRowView row={item} />}
        ListFooterComponent={
          <View className="px-6 py-4">
            <Text className="text-center text-xs text-muted">{t("lyricMatching.hint")}</Text>
          </View>
        }
      />
    </View>
  )
}

export function MatchLyricsScreen(): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  const rows = useLyricMatchingStore((state) => state.rows)
  const isReading = useLyricMatchingStore((state) => state.job?.kind === "reading")
  useEffect(() => resetLyricMatching, [])

  return (
    <Screen title={t("lyricMatching.title")} hasBackButton>
      {isReading || rows.length > 0 ? (
        <>
          {isReading ? (
            <SkeletonRows rowCount={8} className="flex-1 overflow-hidden" />
          ) : (
            <MatchList rows={rows} />
          )}
          <MatchFooter />
        </>
      ) : (
        <EmptyState
          icon={FileImportIcon}
          title={t("lyricMatching.emptyTitle")}
          message={t("lyricMatching.emptyMessage")}
        >
          <ActionButton
            label={t("lyricMatching.chooseFiles")}
            onPress={() => pickLyricFilesToMatch(services)}
          />
        </EmptyState>
      )}
    </Screen>
  )
}
