import { type DictionaryMatch, PART_OF_SPEECH_LABELS } from "@utaori/japanese"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { cn } from "tailwind-variants"

import { Text } from "@/ui/text"

import { useLabelLanguage } from "../use-label-language"

interface EntryCardProps {
  label: string
  value: string
  className?: string
  valueClassName?: string
}

function EntryCard({ label, value, className, valueClassName }: EntryCardProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      className={cn("max-w-full grow gap-0.5 rounded-xl bg-foreground/6 px-3 py-2.5", className)}
    >
      <Text className="text-xs text-muted">{label}</Text>
      <View className="grow justify-center">
        <Text className={cn("text-lg leading-6 font-semibold", valueClassName)}>{value}</Text>
      </View>
    </View>
  )
}

export function EntryCards({ match }: { match: DictionaryMatch }): ReactElement {
  const { t } = useTranslation()
  const language = useLabelLanguage()
  const partsOfSpeech = match.partsOfSpeech.map((name) => PART_OF_SPEECH_LABELS[name][language])

  return (
    <View className="flex-row flex-wrap gap-2">
      <EntryCard label={t("dictionary.baseForm")} value={match.baseForm} />
      <EntryCard label={t("dictionary.reading")} value={match.reading} />
      {partsOfSpeech.length > 0 && (
        <EntryCard
          label={t("dictionary.partOfSpeech")}
          value={partsOfSpeech.join(t("dictionary.listSeparator"))}
          className="grow-3 basis-29"
          valueClassName="text-sm leading-4.5"
        />
      )}
    </View>
  )
}
