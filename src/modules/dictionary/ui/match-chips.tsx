import { PART_OF_SPEECH_LABELS } from "@utaori/japanese"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"

import { Pill } from "@/ui/pill"

import type { LookupResult } from "../lookup"
import { useLabelLanguage } from "../use-label-language"

function formatHeadword({ token, match }: LookupResult): string {
  if (!match) return token.surface
  return match.baseForm === match.reading ? match.baseForm : `${match.baseForm} ${match.reading}`
}

interface MatchChipsProps {
  results: LookupResult[]
  selectedResult: LookupResult
  onSelect: (resultIndex: number) => void
}

export function MatchChips({ results, selectedResult, onSelect }: MatchChipsProps): ReactElement {
  const { t } = useTranslation()
  const language = useLabelLanguage()
  const headwords = results.map(formatHeadword)

  /** Homonyms are told apart by their part of speech. */
  function formatLabel(result: LookupResult): string {
    const headword = formatHeadword(result)
    const partOfSpeech = result.match?.partsOfSpeech[0]
    const isUnique = headwords.indexOf(headword) === headwords.lastIndexOf(headword)
    if (isUnique || !partOfSpeech) return headword
    return `${headword} · ${PART_OF_SPEECH_LABELS[partOfSpeech][language]}`
  }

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
          label={formatLabel(result)}
          isSelected={result === selectedResult}
          onPress={() => onSelect(resultIndex)}
        />
      ))}
    </ScrollView>
  )
}
