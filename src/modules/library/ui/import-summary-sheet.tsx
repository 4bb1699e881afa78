import FileRemoveIcon from "@hugeicons/core-free-icons/FileRemoveIcon"
import { type ReactElement, useRef } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, useWindowDimensions, View } from "react-native"

import { ActionButton } from "@/ui/action-button"
import { Badge } from "@/ui/badge"
import { Icon } from "@/ui/icon"
import { Sheet } from "@/ui/sheet"
import { dismissSheet } from "@/ui/sheet-store"
import { Text } from "@/ui/text"

import { describeFileCounts } from "../add-music/actions"
import type { ImportFailure, ImportSummary } from "../add-music/import-files"

const MAX_LIST_HEIGHT_FRACTION = 0.55

function FailureRow({ fileName, code }: ImportFailure): ReactElement {
  const { t } = useTranslation()
  return (
    <View accessible className="flex-row gap-3 py-2">
      <View className="mt-0.5 size-10 items-center justify-center rounded-xl bg-warning-soft">
        <Icon icon={FileRemoveIcon} size={20} color="warning-soft-foreground" />
      </View>
      <View className="flex-1">
        <Text numberOfLines={2} className="font-medium">
          {fileName}
        </Text>
        <Text className="text-sm text-muted">{t(`addMusic.errors.${code}`)}</Text>
      </View>
    </View>
  )
}

function FileCounts({ summary }: { summary: ImportSummary }): ReactElement | null {
  const labels = describeFileCounts(summary)
  if (labels.length === 0) return null
  return (
    <View className="mb-2 flex-row flex-wrap gap-2 border-b border-border pb-4">
      {labels.map((label, index) => {
        const isAddedCount = index === 0 && summary.fileCounts.added > 0
        return <Badge key={label} label={label} color={isAddedCount ? "success" : "default"} />
      })}
    </View>
  )
}

export function ImportSummarySheet({ summary }: { summary: ImportSummary }): ReactElement {
  const { t } = useTranslation()
  const listRef = useRef<FlatList<ImportFailure>>(null)
  const maxHeight = useWindowDimensions().height * MAX_LIST_HEIGHT_FRACTION
  return (
    <Sheet title={t("addMusic.failed", { count: summary.failures.length })} listRef={listRef}>
      <FlatList
        ref={listRef}
        data={summary.failures}
        renderItem={({ item }) => <FailureRow {...item} />}
        ListHeaderComponent={<FileCounts summary={summary} />}
        alwaysBounceVertical={false}
        style={{ maxHeight }}
        contentContainerClassName="px-5"
      />
      <ActionButton label={t("common.done")} className="mx-5 mt-3" onPress={dismissSheet} />
    </Sheet>
  )
}
