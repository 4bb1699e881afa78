import Timer02Icon from "@hugeicons/core-free-icons/Timer02Icon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { openEditor } from "@/lib/navigation"
import { Pill } from "@/ui/pill"

export function UntimedPrompt({
  trackId,
  backgroundColor,
}: {
  trackId: string
  backgroundColor: string
}): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={{ backgroundColor }} className="items-center">
      <Pill
        isSelected
        icon={Timer02Icon}
        label={t("nowPlaying.timeLyrics")}
        onPress={() => openEditor(trackId)}
      />
    </View>
  )
}
