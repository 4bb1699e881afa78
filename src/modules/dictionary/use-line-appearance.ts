import { type Analyzer, JapaneseAssetError } from "@utaori/japanese"
import type { LyricLine } from "@utaori/lyrics"
import { useMemo } from "react"

import type { ReadingToken } from "@/modules/lyrics/pane/line-segments"
import { type LineAppearance, LYRIC_FONT_SIZES } from "@/modules/lyrics/pane/pane-options"
import { useAreLearnerToolsAllowed } from "@/modules/settings-store/use-learner-tools"
import { useSetting } from "@/modules/settings-store/use-setting"

import { applyAuthoredRomaji } from "./authored-romaji"
import { getLineTokens, isJapanese } from "./line-tokens"
import { useAnalyzer } from "./queries"

/** Runs during render, so a line that reaches a damaged byte range gets no tokens, not an error. */
function findReadingTokens(
  analyzer: Analyzer,
  line: LyricLine
): readonly ReadingToken[] | undefined {
  try {
    return applyAuthoredRomaji(getLineTokens(analyzer, line), line.words)
  } catch (error) {
    if (error instanceof JapaneseAssetError) return undefined
    throw error
  }
}

/**
 * Returns how lyrics in `language` are drawn. It is null while the analyzer opens, because readings
 * that arrive after the text would move it. If the analyzer fails, lines have no readings.
 */
export function useLineAppearance(language: string): LineAppearance | null {
  const { data: analyzer, isPending } = useAnalyzer(language)
  const areLearnerToolsAllowed = useAreLearnerToolsAllowed()
  const [lyricSize] = useSetting("lyricSize")
  const [showFurigana] = useSetting("showFurigana")
  const [isRomajiEnabled] = useSetting("showRomaji")
  const [showTranslation] = useSetting("showTranslation")
  const fontSize = LYRIC_FONT_SIZES[lyricSize]
  const showRomaji = isRomajiEnabled && areLearnerToolsAllowed && isJapanese(language)

  const getTokens = useMemo(
    () => (analyzer ? (line: LyricLine) => findReadingTokens(analyzer, line) : undefined),
    [analyzer]
  )
  return useMemo(
    () => (isPending ? null : { fontSize, getTokens, showFurigana, showRomaji, showTranslation }),
    [isPending, fontSize, getTokens, showFurigana, showRomaji, showTranslation]
  )
}
