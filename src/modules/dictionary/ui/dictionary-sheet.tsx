import { type ReactElement, useEffect, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import type { WordSelection } from "@/modules/lyrics/pane/pane-options"
import type { Lyric } from "@/modules/lyrics/schema"
import { VOICE_COLORS } from "@/ui/colors"
import { Sheet } from "@/ui/sheet"

import { createLineLoop } from "../line-loop"
import { lookUpRange } from "../lookup"
import { useAnalyzer, useDictionary } from "../queries"
import { useDictionaryStore } from "../store"
import { CorrectionForm } from "./correction-form"
import { EntryView } from "./entry-view"
import { LineCard } from "./line-card"
import { LookupError, LookupSkeleton } from "./lookup-states"
import { MatchChips } from "./match-chips"

interface DictionarySheetProps {
  /** The sheet keeps this lyric, and so its word, if the current track changes. */
  initialLyric: Lyric
  selection: WordSelection
}

/** For a dark screen only, since it uses the voice colors. */
export function DictionarySheet({ initialLyric, selection }: DictionarySheetProps): ReactElement {
  const { t } = useTranslation()
  const [lyric, setLyric] = useState(initialLyric)
  const [resultIndex, setResultIndex] = useState(0)
  const [isCorrecting, setIsCorrecting] = useState(false)
  const { data: analyzer, isFetching: isOpeningAnalyzer } = useAnalyzer(lyric.language)
  const { data: dictionary, isFetching: isOpeningDictionary } = useDictionary()
  const { trackId, lines } = lyric
  const { lineIndex, startOffset, endOffset } = selection
  const line = lines[lineIndex]

  const results = useMemo(
    () => analyzer && dictionary && line && lookUpRange({ analyzer, dictionary }, line, selection),
    [analyzer, dictionary, line, selection]
  )

  useEffect(() => {
    useDictionaryStore.setState({ selectedWord: { ...selection, trackId } })
    return () => useDictionaryStore.setState({ selectedWord: null })
  }, [selection, trackId])

  function showCorrectedLyric(correctedLyric: Lyric): void {
    setLyric(correctedLyric)
    setResultIndex(0)
    setIsCorrecting(false)
  }

  function renderContent(): ReactElement {
    if (line && (isOpeningAnalyzer || isOpeningDictionary))
      return <LookupSkeleton word={line.text.slice(startOffset, endOffset)} />
    const result = results?.[resultIndex]
    if (!analyzer || !line || !result) return <LookupError />

    if (isCorrecting)
      return (
        <CorrectionForm
          analyzer={analyzer}
          lyric={lyric}
          lineIndex={lineIndex}
          result={result}
          color={VOICE_COLORS[line.voice]}
          onSaved={showCorrectedLyric}
          onCancel={() => setIsCorrecting(false)}
        />
      )

    return (
      <View className="gap-3">
        <EntryView line={line} result={result} onCorrectReading={() => setIsCorrecting(true)} />
        {results.length > 1 && (
          <MatchChips results={results} selectedResult={result} onSelect={setResultIndex} />
        )}
        <LineCard
          line={line}
          wordRange={result.token}
          lineLoop={createLineLoop(trackId, lines, lineIndex)}
        />
      </View>
    )
  }

  return (
    <Sheet
      title={isCorrecting ? t("dictionary.correction.title") : undefined}
      tintColor={line && VOICE_COLORS[line.voice]}
      isDismissible={!isCorrecting}
    >
      {renderContent()}
    </Sheet>
  )
}
