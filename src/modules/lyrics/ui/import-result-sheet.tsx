import ArrowDataTransferVerticalIcon from "@hugeicons/core-free-icons/ArrowDataTransferVerticalIcon"
import ClockAlertIcon from "@hugeicons/core-free-icons/ClockAlertIcon"
import HeadingIcon from "@hugeicons/core-free-icons/HeadingIcon"
import TextAlignLeftIcon from "@hugeicons/core-free-icons/TextAlignLeftIcon"
import Timer02Icon from "@hugeicons/core-free-icons/Timer02Icon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { openEditor } from "@/lib/navigation"
import { ActionButton } from "@/ui/action-button"
import { Icon } from "@/ui/icon"
import { Sheet } from "@/ui/sheet"
import { dismissSheet, dismissSheetAndRun } from "@/ui/sheet-store"
import { Text } from "@/ui/text"

import type { ParsedLyricFile } from "../lyric-file"
import { formatLineRanges, groupWarnings, type WarningGroup } from "../warning-groups"
import { LyricStats } from "./lyric-stats"

const WARNING_ICONS = {
  line_reordered: ArrowDataTransferVerticalIcon,
  word_time_clamped: Timer02Icon,
  line_untimed: TextAlignLeftIcon,
  time_past_end: ClockAlertIcon,
  heading_skipped: HeadingIcon,
}

function WarningRow({ group }: { group: WarningGroup }): ReactElement {
  const { t } = useTranslation()
  const { code, lineCount: count, omittedLineCount } = group
  const ranges = formatLineRanges(group.ranges)
  return (
    <View accessible className="flex-row gap-3">
      <View className="size-10 items-center justify-center rounded-xl bg-warning-soft">
        <Icon icon={WARNING_ICONS[code]} size={20} color="warning-soft-foreground" />
      </View>
      <View className="flex-1">
        <Text className="font-medium">{t(`lyricImport.warnings.${code}.title`, { count })}</Text>
        <Text className="text-sm text-muted">{t(`lyricImport.warnings.${code}.outcome`)}</Text>
        <Text className="mt-1 text-xs font-semibold">
          {omittedLineCount > 0
            ? t("lyricImport.lineNumbersAndMore", { ranges, omittedLineCount })
            : t("lyricImport.lineNumbers", { ranges, count })}
        </Text>
      </View>
    </View>
  )
}

interface ImportResultSheetProps {
  trackId: string
  fileName: string
  result: ParsedLyricFile
}

export function ImportResultSheet({
  trackId,
  fileName,
  result,
}: ImportResultSheetProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Sheet title={t("lyricImport.imported")}>
      <Text numberOfLines={1} ellipsizeMode="middle" className="text-sm text-muted">
        {fileName}
      </Text>
      <View className="border-b border-border pt-2 pb-4">
        <LyricStats lines={result.document.lines} />
      </View>
      <View className="gap-4 py-5">
        {groupWarnings(result.warnings).map((group) => (
          <WarningRow key={group.code} group={group} />
        ))}
      </View>
      <View className="flex-row gap-2">
        <ActionButton
          variant="tertiary"
          label={t("common.editTiming")}
          className="shrink grow"
          onPress={() => dismissSheetAndRun(() => openEditor(trackId))}
        />
        <ActionButton label={t("common.done")} className="min-w-28 grow" onPress={dismissSheet} />
      </View>
    </Sheet>
  )
}
