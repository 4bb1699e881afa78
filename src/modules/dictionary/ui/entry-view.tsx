import PencilEdit02Icon from "@hugeicons/core-free-icons/PencilEdit02Icon"
import SearchRemoveIcon from "@hugeicons/core-free-icons/SearchRemoveIcon"
import { type DictionaryMatch, type Inflection, INFLECTION_LABELS } from "@utaori/japanese"
import type { LyricLine } from "@utaori/lyrics"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { PlayButton } from "@/modules/playback/ui/play-button"
import { setAlpha, VOICE_COLORS } from "@/ui/colors"
import { Icon } from "@/ui/icon"
import { IconButton } from "@/ui/icon-button"
import { Text } from "@/ui/text"

import { canHaveReading } from "../corrections"
import type { LookupResult } from "../lookup"
import { useLabelLanguage } from "../use-label-language"
import { EntryCards } from "./entry-cards"
import { SenseRow } from "./sense-row"
import { WordHeading } from "./word-heading"

function InflectionChips({
  inflections,
  color,
}: {
  inflections: Inflection[]
  color: string
}): ReactElement[] {
  const { t } = useTranslation()
  const language = useLabelLanguage()
  const labels = inflections.map((inflection) => INFLECTION_LABELS[inflection][language])
  // "potential negative" reads as one phrase. Labels of several words would run together.
  const isPhrase = labels.every((label) => !label.includes(" "))
  const notes = isPhrase ? [labels.join(t("dictionary.inflectionSeparator"))] : labels

  return notes.map((note, noteIndex) => (
    <View
      key={noteIndex}
      className="max-w-full rounded-xl px-2.5 py-0.5"
      style={{ backgroundColor: setAlpha(color, 0.16) }}
    >
      <Text className="text-[13px] leading-5 font-semibold" style={{ color }}>
        {note}
      </Text>
    </View>
  ))
}

function MatchDetails({ match, color }: { match: DictionaryMatch; color: string }): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null)
  return (
    <>
      <Pressable accessible={false} tabIndex={-1} onPress={() => setSelectedIndex(null)}>
        <EntryCards match={match} />
      </Pressable>
      <View>
        {match.senses.map((sense, senseIndex) => (
          <SenseRow
            key={senseIndex}
            sense={sense}
            senseNumber={senseIndex + 1}
            color={color}
            isSelected={senseIndex === selectedIndex}
            onSelectedChange={(isSelected) => setSelectedIndex(isSelected ? senseIndex : null)}
          />
        ))}
      </View>
    </>
  )
}

function NoEntry(): ReactElement {
  const { t } = useTranslation()
  return (
    <View accessible className="items-center gap-1 py-5">
      <Icon icon={SearchRemoveIcon} size={32} color="muted" />
      <Text className="mt-2 text-lg font-semibold">{t("dictionary.noEntry")}</Text>
      <Text className="max-w-70 text-center text-sm text-muted">
        {t("dictionary.noEntryMessage")}
      </Text>
    </View>
  )
}

interface EntryViewProps {
  line: LyricLine
  result: LookupResult
  onCorrectReading: () => void
}

export function EntryView({ line, result, onCorrectReading }: EntryViewProps): ReactElement {
  const { t } = useTranslation()
  const { token, match } = result
  const color = VOICE_COLORS[line.voice]

  return (
    <>
      <View className="pb-1">
        <View className="flex-row items-end gap-2">
          <WordHeading line={line} token={token} />
          {canHaveReading(token) && (
            <IconButton
              icon={PencilEdit02Icon}
              size={20}
              label={t("dictionary.correction.title")}
              className="size-12 bg-foreground/8"
              onPress={onCorrectReading}
            />
          )}
          <PlayButton variant="smallDisc" />
        </View>
        <View className="mt-1.5 flex-row flex-wrap items-center gap-1">
          {token.romaji !== "" && (
            <Text className="mr-1.5 max-w-full font-medium text-muted">{token.romaji}</Text>
          )}
          {match && match.inflections.length > 0 && (
            <InflectionChips inflections={match.inflections} color={color} />
          )}
        </View>
      </View>
      {match ? <MatchDetails key={match.entryId} match={match} color={color} /> : <NoEntry />}
    </>
  )
}
