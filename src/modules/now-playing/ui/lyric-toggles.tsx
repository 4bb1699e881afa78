import TranslateIcon from "@hugeicons/core-free-icons/TranslateIcon"
import type { ComponentProps, ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions } from "react-native"

import { isJapanese } from "@/modules/dictionary/line-tokens"
import type { Lyric } from "@/modules/lyrics/schema"
import { useAreLearnerToolsAllowed } from "@/modules/settings-store/use-learner-tools"
import { useSetting } from "@/modules/settings-store/use-setting"
import { Pill } from "@/ui/pill"

/** The narrowest window in which full labels fit beside the translation, speed and EQ pills. */
const MIN_FULL_LABEL_WIDTH = 375

interface SettingPillProps extends ComponentProps<typeof Pill> {
  name: "showFurigana" | "showRomaji" | "showTranslation"
}

function SettingPill({ name, ...pillProps }: SettingPillProps): ReactElement {
  const [isEnabled, setIsEnabled] = useSetting(name)
  return (
    <Pill
      role="switch"
      isSelected={isEnabled}
      onPress={() => setIsEnabled(!isEnabled)}
      {...pillProps}
    />
  )
}

function ReadingPill({ name }: { name: "showFurigana" | "showRomaji" }): ReactElement {
  const { t } = useTranslation()
  const { width, fontScale } = useWindowDimensions()
  const label = t(`settings.${name}.label`)
  const hasFullLabel = width / Math.max(1, fontScale) >= MIN_FULL_LABEL_WIDTH
  return (
    <SettingPill
      name={name}
      label={hasFullLabel ? label : t(`dictionary.shortLabels.${name}`)}
      aria-label={label}
    />
  )
}

export function LyricToggles({ lyric }: { lyric: Lyric }): ReactElement {
  const { t } = useTranslation()
  const areLearnerToolsAllowed = useAreLearnerToolsAllowed()
  const hasReadings = isJapanese(lyric.language)

  return (
    <>
      {hasReadings && <ReadingPill name="showFurigana" />}
      {hasReadings && areLearnerToolsAllowed && <ReadingPill name="showRomaji" />}
      {lyric.lines.some((line) => line.translation) && (
        <SettingPill
          name="showTranslation"
          icon={TranslateIcon}
          aria-label={t("nowPlaying.translation")}
        />
      )}
    </>
  )
}
