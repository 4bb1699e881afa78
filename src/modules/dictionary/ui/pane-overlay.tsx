import RepeatOne01Icon from "@hugeicons/core-free-icons/RepeatOne01Icon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { cn } from "tailwind-variants"

import type { LineAppearance } from "@/modules/lyrics/pane/pane-options"
import type { Lyric } from "@/modules/lyrics/schema"
import { useSetting } from "@/modules/settings-store/use-setting"
import { Banner } from "@/ui/banner"
import { Pill } from "@/ui/pill"
import { Text } from "@/ui/text"

import { stopLineLoop } from "../line-loop"
import { isJapanese } from "../line-tokens"
import { reopenAssets, useReadingStatus } from "../queries"
import { useDictionaryStore } from "../store"
import { useLineLoopLifetime } from "../use-line-loop-lifetime"
import { GestureHint } from "./gesture-hint"

/** Notices float over the lyric pane, and the caption has a reserved row, so the lyrics never move. */
export function PaneOverlay({
  lyric,
  appearance: { showFurigana, showRomaji },
  backgroundColor,
}: {
  lyric: Lyric
  appearance: LineAppearance
  /** The color at the bottom of the pane. */
  backgroundColor: string
}): ReactElement {
  const { t } = useTranslation()
  const [hasSeenHint, setHasSeenHint] = useSetting("hasSeenDictionaryHint")
  const isLooping = useDictionaryStore((state) => state.lineLoop !== null)
  useLineLoopLifetime(lyric)
  const readingStatus = useReadingStatus(lyric)
  const shownStatus = showFurigana || showRomaji ? readingStatus : null
  // Untimed lyrics start at the top of the pane, and timed ones at its center.
  const noticeClassName = cn("absolute inset-x-6", lyric.timing === "none" ? "bottom-7" : "top-3")

  return (
    <>
      {shownStatus === "unavailable" && (
        <View className={cn(noticeClassName, "rounded-xl bg-overlay")}>
          <Banner message={t("dictionary.readingsUnavailable")}>
            <Pill label={t("common.retry")} onPress={reopenAssets} />
          </Banner>
        </View>
      )}
      {shownStatus !== "unavailable" && showRomaji && !hasSeenHint && (
        <View className={noticeClassName}>
          <GestureHint onDismiss={() => setHasSeenHint(true)} />
        </View>
      )}
      {isJapanese(lyric.language) && (
        <View className="h-5.5 justify-end px-6" style={{ backgroundColor }}>
          {shownStatus === "generated" && (
            <Text className="text-xs font-medium text-foreground/70">
              {t("dictionary.generatedReadings")}
            </Text>
          )}
        </View>
      )}
      {isLooping && (
        <Pill
          isSelected
          icon={RepeatOne01Icon}
          label={t("dictionary.stopLooping")}
          className="absolute top-1.5 self-center"
          onPress={stopLineLoop}
        />
      )}
    </>
  )
}
