import { containsKanji, convertToRomaji } from "@utaori/japanese"
import type { LyricWord } from "@utaori/lyrics"
import { getWordRanges, hasOverlap, type WordRange } from "@utaori/lyrics/readings"

import type { ReadingToken } from "@/modules/lyrics/pane/line-segments"

/** Groups the tokens that share a word with authored romaji, as 君 and と share 君と. */
function groupTokens(
  tokens: readonly ReadingToken[],
  wordRanges: readonly WordRange[]
): ReadingToken[][] {
  const groups: ReadingToken[][] = []
  for (const token of tokens) {
    const isInsideWord = wordRanges.some(
      ({ word, startOffset, endOffset }) =>
        word.romaji && startOffset < token.startOffset && token.startOffset < endOffset
    )
    if (isInsideWord) groups.at(-1)?.push(token)
    else groups.push([token])
  }
  return groups
}

function mergeTokens(tokens: readonly ReadingToken[]): ReadingToken {
  return tokens.reduce((merged, { endOffset, furigana }) => ({
    ...merged,
    endOffset,
    furigana: [...merged.furigana, ...furigana],
  }))
}

/** Returns null unless the author wrote romaji, and wrote it for every kanji of `words`. */
function joinWordRomaji(words: readonly LyricWord[]): string | null {
  // Some files repeat the text of a foreign word as its romaji.
  if (!words.some(({ text, romaji }) => romaji && romaji.trim() !== text.trim())) return null
  const parts = words.map(({ text, reading = text, romaji }, wordIndex) => {
    if (romaji) return romaji.trim()
    return containsKanji(reading) ? null : convertToRomaji(reading, words[wordIndex + 1]?.text)
  })
  return parts.includes(null) ? null : parts.join("")
}

/**
 * Replaces generated romaji with that of `words`. Romaji that spans several tokens is divided at
 * its spaces if that gives one part each. Otherwise the tokens are merged above it.
 */
export function applyAuthoredRomaji(
  tokens: readonly ReadingToken[],
  words: readonly LyricWord[]
): readonly ReadingToken[] {
  if (!words.some((word) => word.romaji)) return tokens
  const wordRanges = getWordRanges(words)

  return groupTokens(tokens, wordRanges).flatMap((group) => {
    const mergedToken = mergeTokens(group)
    const romaji = joinWordRomaji(
      wordRanges.filter((range) => hasOverlap(range, mergedToken)).map(({ word }) => word)
    )
    if (!romaji) return group

    const parts = romaji.split(/\s+/)
    const spokenTokens = group.filter((token) => token.romaji !== "")
    if (parts.length !== spokenTokens.length) return { ...mergedToken, romaji }
    return group.map((token) => ({ ...token, romaji: parts[spokenTokens.indexOf(token)] ?? "" }))
  })
}
