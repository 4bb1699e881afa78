import { getLyricTiming, type LyricLine } from "@utaori/lyrics"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Badge } from "@/ui/badge"
import { TimingChip } from "@/ui/timing-chip"

export function LyricStats({ lines }: { lines: readonly LyricLine[] }): ReactElement {
  const { t } = useTranslation()
  const voiceCount = new Set(lines.map((line) => line.voice)).size
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <TimingChip timing={getLyricTiming(lines)} />
      <Badge label={t("lyricImport.lineCount", { count: lines.length })} />
      <Badge label={t("lyricImport.voiceCount", { count: voiceCount })} />
    </View>
  )
}
