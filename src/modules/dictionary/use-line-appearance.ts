import type { Analyzer } from "@utaori/japanese"
import { useMemo } from "react"
import { useWindowDimensions } from "react-native"

import { type LineAppearance, LYRIC_FONT_SIZES } from "@/modules/lyrics/pane/pane-options"
import { useAreLearnerToolsAllowed } from "@/modules/settings-store/use-learner-tools"
import { useSetting } from "@/modules/settings-store/use-setting"

import { applyAuthoredRomaji } from "./authored-romaji"
import { catchAssetError } from "./catch-asset-error"
import { getLineTokens, isJapanese } from "./line-tokens"
import { useAnalyzer } from "./queries"

const MIN_REGULAR_WINDOW_WIDTH = 360
const NARROW_WINDOW_FONT_SCALE = 0.86

function createTokenGetter(analyzer: Analyzer): LineAppearance["getTokens"] {
  return (line) =>
    catchAssetError(() => applyAuthoredRomaji(getLineTokens(analyzer, line), line.words))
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
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH
  const fontSize = LYRIC_FONT_SIZES[lyricSize] * (isNarrow ? NARROW_WINDOW_FONT_SCALE : 1)
  const showRomaji = isRomajiEnabled && areLearnerToolsAllowed && isJapanese(language)

  const getTokens = useMemo(() => (analyzer ? createTokenGetter(analyzer) : undefined), [analyzer])
  return useMemo(
    () => (isPending ? null : { fontSize, getTokens, showFurigana, showRomaji, showTranslation }),
    [isPending, fontSize, getTokens, showFurigana, showRomaji, showTranslation]
  )
}
