import { router } from "expo-router"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useServices } from "@/services/services"
import { ActionButton } from "@/ui/action-button"
import { ProgressBar } from "@/ui/progress-bar"
import { Text } from "@/ui/text"
import { reportFailure, showErrorToast, showToast } from "@/ui/toast"

import { importMatchedFiles } from "../actions"
import { getImportableRows } from "../match-rows"
import { type MatchJob, useLyricMatchingStore } from "../store"

function JobProgress({ job: { kind, totalCount } }: { job: MatchJob }): ReactElement {
  const { t } = useTranslation()
  const completedCount = useLyricMatchingStore((state) => state.completedCount)
  const label = t(`lyricMatching.${kind}`, { completedCount, totalCount })
  return (
    <View className="min-h-14 flex-row items-center gap-4">
      <View className="flex-1 gap-2">
        <Text className="text-sm font-medium tabular-nums">{label}</Text>
        <ProgressBar label={label} fraction={completedCount / totalCount} />
      </View>
      <ActionButton
        variant="tertiary"
        label={t("lyricMatching.stop")}
        onPress={() => useLyricMatchingStore.setState({ isStopRequested: true })}
      />
    </View>
  )
}

function ImportButton(): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  const rows = useLyricMatchingStore((state) => state.rows)
  const importableCount = getImportableRows(rows).length

  async function importFiles(): Promise<void> {
    const completedRows = await importMatchedFiles(services)
    const failedCount = completedRows.filter((row) => row.status === "failed").length
    if (failedCount > 0) showErrorToast(t("lyricMatching.failed", { count: failedCount }))
    else showToast(t("lyricMatching.imported", { count: completedRows.length }))

    // No rows are left if the user has already gone back.
    const latestRows = useLyricMatchingStore.getState().rows
    if (latestRows.length > 0 && latestRows.every((row) => row.status === "imported")) router.back()
  }

  if (importableCount === 0) {
    return (
      <ActionButton
        size="lg"
        variant="tertiary"
        label={t("common.done")}
        onPress={() => router.back()}
      />
    )
  }
  return (
    <ActionButton
      size="lg"
      label={t("lyricMatching.import", { count: importableCount })}
      onPress={() => reportFailure(importFiles())}
    />
  )
}

export function MatchFooter(): ReactElement {
  const job = useLyricMatchingStore((state) => state.job)
  return (
    <View className="border-t border-border px-4 pt-3 pb-safe-offset-3">
      {job ? <JobProgress job={job} /> : <ImportButton />}
    </View>
  )
}
