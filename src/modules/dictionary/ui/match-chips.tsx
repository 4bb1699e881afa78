import { PART_OF_SPEECH_LABELS } from "@utaori/japanese"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"

import { Pill } from "@/ui/pill"

import type { LookupResult } from "../lookup"
import { useLabelLanguage } from "../use-label-language"

/** Matches with one spelling are told apart by their reading, or else by their part of speech. */
function formatLabel(
  { token, match }: LookupResult,
  results: readonly LookupResult[],
  language: "en" | "ja"
): string {
  if (!match) return token.surface
  const { baseForm, reading, partsOfSpeech } = match
  const homographs = results.filter((other) => other.match?.baseForm === baseForm)
  if (homographs.length === 1) return baseForm

  const hasOwnReading = homographs.filter((other) => other.match?.reading === reading).length === 1
  if (hasOwnReading || !partsOfSpeech[0]) return `${baseForm} · ${reading}`
  return `${baseForm} · ${PART_OF_SPEECH_LABELS[partsOfSpeech[0]][language]}`
}

interface MatchChipsProps {
  results: LookupResult[]
  selectedResult: LookupResult
  onSelect: (resultIndex: number) => void
}

export function MatchChips({ results, selectedResult, onSelect }: MatchChipsProps): ReactElement {
  const { t } = useTranslation()
  const language = useLabelLanguage()

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t("dictionary.matches")}
      showsHorizontalScrollIndicator={false}
      className="-mx-5 -my-1.5"
      contentContainerClassName="gap-1.5 px-5"
    >
      {results.map((result, resultIndex) => (
        <Pill
          key={resultIndex}
          role="radio"
          label={formatLabel(result, results, language)}
          isSelected={result === selectedResult}
          onPress={() => onSelect(resultIndex)}
        />
      ))}
    </ScrollView>
  )
}
