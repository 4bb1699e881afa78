import TranslateIcon from "@hugeicons/core-free-icons/TranslateIcon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import type { Lyric } from "@/modules/lyrics/schema"
import { useSetting } from "@/modules/settings-store/use-setting"
import { Pill } from "@/ui/pill"

export function LyricToggles({ lyric }: { lyric: Lyric }): ReactElement | null {
  const { t } = useTranslation()
  const [showTranslation, setShowTranslation] = useSetting("showTranslation")
  if (!lyric.lines.some((line) => line.translation)) return null

  return (
    <Pill
      role="switch"
      icon={TranslateIcon}
      aria-label={t("nowPlaying.translation")}
      isSelected={showTranslation}
      onPress={() => setShowTranslation(!showTranslation)}
    />
  )
}
