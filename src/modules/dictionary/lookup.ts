import type { Analyzer, Dictionary, DictionaryMatch, Token } from "@utaori/japanese"
import type { LyricLine } from "@utaori/lyrics"
import { hasOverlap } from "@utaori/lyrics/readings"
import type { TextRange } from "@utaori/lyrics/timeline"

import { applyAuthoredRomaji } from "./authored-romaji"
import { catchAssetError } from "./catch-asset-error"
import { getLineTokens } from "./line-tokens"

export interface JapaneseAssets {
  analyzer: Analyzer
  dictionary: Dictionary
}

export interface LookupResult {
  token: Token
  /** Null if the dictionary has no entry for `token`. */
  match: DictionaryMatch | null
  /** Every reading that the dictionary allows for the surface of `token`. */
  alternativeReadings: string[]
}

/** A tapped range has several tokens when a row must not break between them: 「好き|って|」. */
function selectTokens(analyzer: Analyzer, line: LyricLine, range: TextRange): Token[] {
  const lineTokens = getLineTokens(analyzer, line)
  const shownTokens = applyAuthoredRomaji(lineTokens, line.words)
  const tokens = lineTokens
    .filter((token) => hasOverlap(token, range))
    .map((token) => {
      const shownToken = shownTokens.find(
        ({ startOffset, endOffset }) =>
          startOffset === token.startOffset && endOffset === token.endOffset
      )
      return { ...token, romaji: (shownToken ?? token).romaji }
    })
  const words = tokens.filter((token) => token.canLookUp || token.partOfSpeech === "foreign")
  return words.length > 0 ? words : tokens.slice(0, 1)
}

function lookUpToken(dictionary: Dictionary, token: Token): LookupResult[] {
  const matches = token.canLookUp ? dictionary.lookUpToken(token) : []
  const alternativeReadings = dictionary.getAlternativeReadings(token.surface)
  if (matches.length === 0) return [{ token, match: null, alternativeReadings }]
  return matches.map((match) => ({ token, match, alternativeReadings }))
}

/** Returns the results for each word in `range`, best first. Undefined if an asset is damaged. */
export function lookUpRange(
  { analyzer, dictionary }: JapaneseAssets,
  line: LyricLine,
  range: TextRange
): LookupResult[] | undefined {
  return catchAssetError(() =>
    selectTokens(analyzer, line, range).flatMap((token) => lookUpToken(dictionary, token))
  )
}
