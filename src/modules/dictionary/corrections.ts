import type { Analyzer, Token } from "@utaori/japanese"
import type { LyricLine } from "@utaori/lyrics"
import {
  getAuthoredReadings,
  hasOverlap,
  type ReadingRange,
  setReading,
} from "@utaori/lyrics/readings"
import { toKana } from "wanakana"

import type { WordSelection } from "@/modules/lyrics/pane/pane-options"
import type { Lyric } from "@/modules/lyrics/schema"
import { createLyric, saveActiveLyric } from "@/modules/lyrics/versions"
import type { Services } from "@/services/services"

import { catchAssetError } from "./catch-asset-error"
import { getLineTokens } from "./line-tokens"

const KANA_PATTERN = /^[ぁ-ゖァ-ヺー]+$/

/** True for kanji, numerals and foreign words. Kana is its own reading. */
export function canHaveReading({ surface, partOfSpeech }: Token): boolean {
  return partOfSpeech !== "punctuation" && !KANA_PATTERN.test(surface.normalize("NFKC"))
}

/** Returns the kana of `input`, which may be kana or romaji, or null if it is anything else. */
export function parseReading(input: string): string | null {
  // An iOS keyboard types the apostrophe of "kon'ya" as U+2019.
  const text = input.normalize("NFKC").toLowerCase().replaceAll("’", "'")
  const kana = toKana(text).replace(/\s/g, "")
  return KANA_PATTERN.test(kana) ? kana : null
}

/** Finds `surface` as a whole word, so 空 does not occur in 星空. */
export function findOccurrences(
  analyzer: Analyzer,
  lines: readonly LyricLine[],
  surface: string
): WordSelection[] {
  return lines.flatMap((line, lineIndex) => {
    if (!line.text.includes(surface)) return []
    return (catchAssetError(() => getLineTokens(analyzer, line)) ?? [])
      .filter((token) => token.surface === surface)
      .map(({ startOffset, endOffset }) => ({ lineIndex, startOffset, endOffset }))
  })
}

/** A reading that covered more than `target`, as うみべのえき covers 海辺, keeps its other parts. */
function correctLine(analyzer: Analyzer, line: LyricLine, target: ReadingRange): LyricLine {
  const correctedLine = setReading(line, target)
  const keptReadings = getAuthoredReadings(correctedLine.words)
  return getLineTokens(analyzer, line)
    .flatMap((token) => token.furigana)
    .filter((range) => !range.isGenerated && !keptReadings.some((kept) => hasOverlap(kept, range)))
    .reduce(setReading, correctedLine)
}

/** Returns `lines` with `reading` as the authored reading of each of `targets`. */
export function correctReadings(
  analyzer: Analyzer,
  lines: readonly LyricLine[],
  targets: readonly WordSelection[],
  reading: string
): LyricLine[] {
  const correctedLines = [...lines]
  for (const { lineIndex, ...range } of targets) {
    const line = correctedLines[lineIndex]
    if (line) correctedLines[lineIndex] = correctLine(analyzer, line, { ...range, reading })
  }
  return correctedLines
}

/**
 * The first correction of an imported, downloaded or sample version adds an edited one, so that the
 * original can be restored. Later corrections update that version.
 */
export async function saveCorrectedLines(
  services: Services,
  lyric: Lyric,
  lines: LyricLine[]
): Promise<Lyric> {
  const correctedLyric = createLyric(
    lyric.trackId,
    { language: lyric.language, lines },
    { source: "edited", format: "alrc" },
    lyric.source === "edited" ? lyric.id : undefined
  )
  await saveActiveLyric(services, correctedLyric)
  return correctedLyric
}
