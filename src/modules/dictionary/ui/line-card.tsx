import RepeatOne01Icon from "@hugeicons/core-free-icons/RepeatOne01Icon"
import TranslateIcon from "@hugeicons/core-free-icons/TranslateIcon"
import type { LyricLine } from "@utaori/lyrics"
import type { TextRange } from "@utaori/lyrics/timeline"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { usePlayer } from "@/modules/playback/player-context"
import { usePlaybackStore } from "@/modules/playback/store"
import { VOICE_COLORS } from "@/ui/colors"
import { Pill } from "@/ui/pill"
import { dismissSheet } from "@/ui/sheet-store"
import { Text } from "@/ui/text"

import { startLineLoop, stopLineLoop } from "../line-loop"
import { openTranslation } from "../open-translation"
import { type LineLoop, useDictionaryStore } from "../store"
import { CopyPill } from "./copy-pill"

function LoopPill({ lineLoop }: { lineLoop: LineLoop }): ReactElement {
  const { t } = useTranslation()
  const player = usePlayer()
  const isCurrentTrack = usePlaybackStore((state) => state.currentTrackId === lineLoop.trackId)
  const isLooping = useDictionaryStore((state) => state.lineLoop?.lineIndex === lineLoop.lineIndex)

  function startLoop(): void {
    startLineLoop(player, lineLoop)
    void dismissSheet()
  }

  return (
    <Pill
      icon={RepeatOne01Icon}
      label={t("dictionary.loop")}
      aria-label={t(isLooping ? "dictionary.stopLooping" : "dictionary.loopLine")}
      isSelected={isLooping}
      disabled={!isCurrentTrack}
      onPress={isLooping ? stopLineLoop : startLoop}
    />
  )
}

interface LineCardProps {
  line: LyricLine
  wordRange: TextRange
  /** Null if the line cannot be looped. */
  lineLoop: LineLoop | null
}

/** The word in its line, which the sheet may cover, and the actions on the whole line. */
export function LineCard({ line, wordRange, lineLoop }: LineCardProps): ReactElement {
  const { t } = useTranslation()
  const { text, translation, voice } = line

  return (
    <View className="rounded-xl bg-foreground/6 px-3 pt-3 pb-1.5">
      <Text accessibilityLanguage="ja" numberOfLines={3} className="font-semibold">
        {text.slice(0, wordRange.startOffset)}
        <Text className="font-semibold" style={{ color: VOICE_COLORS[voice] }}>
          {text.slice(wordRange.startOffset, wordRange.endOffset)}
        </Text>
        {text.slice(wordRange.endOffset)}
      </Text>
      {!!translation && (
        <Text numberOfLines={3} className="text-sm text-muted">
          {translation}
        </Text>
      )}
      <View className="mt-1 flex-row flex-wrap gap-x-1.5">
        {lineLoop && <LoopPill lineLoop={lineLoop} />}
        <Pill
          icon={TranslateIcon}
          label={t("dictionary.translate")}
          aria-label={t("dictionary.translateLine")}
          onPress={() => openTranslation(text, "ja")}
        />
        <CopyPill isIconOnly text={text} label={t("dictionary.copyLine")} />
      </View>
    </View>
  )
}
