import { useKeepAwake } from "expo-keep-awake"
import { useIsFocused } from "expo-router"
import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Pill } from "@/ui/pill"
import { ProgressBar } from "@/ui/progress-bar"
import { showSheet, useIsSheetOpen } from "@/ui/sheet-store"
import { Text } from "@/ui/text"

import { cancelImport } from "../add-music/actions"
import type { ImportProgress } from "../add-music/import-files"
import { useImportStore } from "../add-music/store"
import { ImportSummarySheet } from "./import-summary-sheet"

/** Outlasts the closing of the picker, and the gap in which one sheet replaces another. */
const SUMMARY_DELAY_MS = 400

function ProgressCard({ fileIndex, fileCount, fileName }: ImportProgress): ReactElement {
  const { t } = useTranslation()
  const isCancelling = useImportStore((state) => state.isCancelling)
  // iOS suspends the app, and with it the import, when the screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })

  return (
    <View className="mx-4 mb-2 gap-2.5 rounded-3xl bg-default px-4 pt-3 pb-4">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text numberOfLines={1} className="font-semibold tabular-nums">
            {isCancelling
              ? t("addMusic.cancelling")
              : t("addMusic.progress", { fileNumber: fileIndex + 1, fileCount })}
          </Text>
          <Text numberOfLines={1} ellipsizeMode="middle" className="text-xs text-muted">
            {fileName}
          </Text>
        </View>
        <Pill label={t("common.cancel")} disabled={isCancelling} onPress={cancelImport} />
      </View>
      <ProgressBar label={t("addMusic.title")} fraction={(fileIndex + 0.5) / fileCount} />
    </View>
  )
}

/** Shows the progress of a running import, and afterwards its summary if any file failed. */
export function ImportStatus(): ReactElement | null {
  const progress = useImportStore((state) => state.progress)
  const unseenSummary = useImportStore((state) => state.unseenSummary)
  const isFocused = useIsFocused()
  const isSheetOpen = useIsSheetOpen()

  useEffect(() => {
    if (!unseenSummary || !isFocused || isSheetOpen) return
    const timeoutId = setTimeout(() => {
      useImportStore.setState({ unseenSummary: null })
      void showSheet(<ImportSummarySheet summary={unseenSummary} />)
    }, SUMMARY_DELAY_MS)
    return () => clearTimeout(timeoutId)
  }, [unseenSummary, isFocused, isSheetOpen])

  return progress && <ProgressCard {...progress} />
}
