import Clock04Icon from "@hugeicons/core-free-icons/Clock04Icon"
import InformationCircleIcon from "@hugeicons/core-free-icons/InformationCircleIcon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/ui/icon"
import { Text } from "@/ui/text"

import type { RestoreCounts } from "../restore-plan"

const COUNT_NAMES = ["trackCount", "lyricCount", "offsetCount", "settingCount"] as const
const NOTES = [
  { name: "newTrackCount", icon: InformationCircleIcon },
  { name: "keptTrackCount", icon: Clock04Icon },
] as const

/** What a restore will add, or has added. A count of zero is not shown. */
export function RestoreDetails({
  caption,
  counts,
}: {
  caption: string
  counts: RestoreCounts
}): ReactElement | null {
  const { t, i18n } = useTranslation()
  const countNames = COUNT_NAMES.filter((name) => counts[name] > 0)
  if (countNames.length === 0) return null

  return (
    <>
      <View className="rounded-2xl bg-default px-4 pt-3 pb-2">
        <Text className="pb-1 text-xs font-semibold text-foreground/70 uppercase">{caption}</Text>
        {countNames.map((name) => (
          <View key={name} accessible testID={name} className="flex-row gap-3 py-1">
            <Text className="flex-1">{t(`backup.counts.${name}`)}</Text>
            <Text className="font-semibold tabular-nums">
              {counts[name].toLocaleString(i18n.language)}
            </Text>
          </View>
        ))}
      </View>
      {NOTES.filter(({ name }) => counts[name] > 0).map(({ name, icon }) => (
        <View key={name} className="flex-row gap-3 px-1">
          <Icon icon={icon} size={20} color="muted" />
          <Text className="flex-1 text-sm text-muted">
            {t(`backup.notes.${name}`, { count: counts[name] })}
          </Text>
        </View>
      ))}
    </>
  )
}
