import { useMutation } from "@tanstack/react-query"
import { type Analyzer, convertToRomaji } from "@utaori/japanese"
import { uniq } from "es-toolkit/array"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import type { Lyric } from "@/modules/lyrics/schema"
import { useServices } from "@/services/services"
import { FormButtons } from "@/ui/form-buttons"
import { Banner } from "@/ui/banner"
import { Pill } from "@/ui/pill"
import { SwitchRow } from "@/ui/settings-row"
import { Text } from "@/ui/text"
import { TextField } from "@/ui/text-field"

import { correctReadings, findOccurrences, parseReading, saveCorrectedLines } from "../corrections"
import type { LookupResult } from "../lookup"

const MAX_INPUT_LENGTH = 100

interface CorrectionFormProps {
  analyzer: Analyzer
  lyric: Lyric
  lineIndex: number
  result: LookupResult
  color: string
  onSaved: (lyric: Lyric) => void
  onCancel: () => void
}

export function CorrectionForm({
  analyzer,
  lyric,
  lineIndex,
  result: { token, alternativeReadings },
  color,
  onSaved,
  onCancel,
}: CorrectionFormProps): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  const [input, setInput] = useState(token.reading)
  const [isForAllOccurrences, setIsForAllOccurrences] = useState(false)
  // Half-typed romaji is invalid too, so the error waits for Save.
  const [rejectedInput, setRejectedInput] = useState<string | null>(null)
  const reading = parseReading(input)
  const suggestions = uniq([token.reading, ...alternativeReadings]).filter(parseReading)
  const occurrences = findOccurrences(analyzer, lyric.lines, token.surface)

  const saveMutation = useMutation({
    mutationFn: (newReading: string) => {
      const { startOffset, endOffset } = token
      const targets = isForAllOccurrences ? occurrences : [{ lineIndex, startOffset, endOffset }]
      const lines = correctReadings(analyzer, lyric.lines, targets, newReading)
      return saveCorrectedLines(services, lyric, lines)
    },
    onSuccess: onSaved,
  })

  function submitReading(): void {
    if (reading === null) setRejectedInput(input)
    else if (!saveMutation.isPending) saveMutation.mutate(reading)
  }

  return (
    <View className="gap-3">
      <View accessible className="items-center rounded-xl bg-foreground/6 p-3">
        <Text className="text-center text-sm font-semibold" style={{ color }}>
          {reading ?? "…"}
        </Text>
        <Text className="text-center text-[32px] leading-10.5 font-bold">{token.surface}</Text>
        <Text className="text-center text-sm font-medium text-muted">
          {reading === null ? "…" : convertToRomaji(reading)}
        </Text>
      </View>
      <View>
        <TextField
          label={t("dictionary.correction.inputLabel")}
          value={input}
          errorMessage={rejectedInput === input ? t("dictionary.correction.invalid") : undefined}
          maxLength={MAX_INPUT_LENGTH}
          selectTextOnFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={setInput}
          onSubmitEditing={occurrences.length > 1 ? undefined : submitReading}
        />
        {suggestions.length > 1 && (
          <View
            role="radiogroup"
            aria-label={t("dictionary.correction.suggestions")}
            className="mt-1 flex-row flex-wrap gap-x-1.5"
          >
            {suggestions.map((suggestion) => (
              <Pill
                key={suggestion}
                role="radio"
                label={suggestion}
                isSelected={suggestion === reading}
                onPress={() => setInput(suggestion)}
              />
            ))}
          </View>
        )}
      </View>
      {occurrences.length > 1 && (
        <View className="-mx-4 -my-2">
          <SwitchRow
            label={t("dictionary.correction.everyOccurrence")}
            description={t("dictionary.correction.occurrenceCount", { total: occurrences.length })}
            isChecked={isForAllOccurrences}
            onChange={setIsForAllOccurrences}
          />
        </View>
      )}
      {saveMutation.isError && <Banner message={t("common.saveFailed")} />}
      <FormButtons
        className="mt-1"
        submitLabel={t("common.save")}
        isPending={saveMutation.isPending}
        onSubmit={submitReading}
        onCancel={onCancel}
      />
    </View>
  )
}
