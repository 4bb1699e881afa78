import { semiVoiceInitialKana, voiceInitialKana } from "../text/kana"
import type { Lexicon } from "./lexicon"

// Bounds the backtracking. Few words have a longer run of kanji.
const MAX_KANJI_COUNT = 8

/** In a compound a reading can be voiced (空 in 星空) or end in っ (学 in 学校). */
function isCompoundVariant(part: string, kanjiReading: string): boolean {
  const isGeminated = part.length > 1 && part.endsWith("っ") && /[つちくき]$/.test(kanjiReading)
  const variant = isGeminated ? `${kanjiReading.slice(0, -1)}っ` : kanjiReading
  if (part.slice(1) !== variant.slice(1)) return false
  return (
    part === variant || part === voiceInitialKana(variant) || part === semiVoiceInitialKana(variant)
  )
}

function splitReading(
  lexicon: Lexicon,
  kanjiList: readonly string[],
  reading: string
): string[] | null {
  if (kanjiList.length === 0) return reading === "" ? [] : null
  for (const kanjiReading of lexicon.getKanjiReadings(kanjiList[0]!)) {
    const part = reading.slice(0, kanjiReading.length)
    if (!isCompoundVariant(part, kanjiReading)) continue
    const parts = splitReading(lexicon, kanjiList.slice(1), reading.slice(part.length))
    if (parts) return [part, ...parts]
  }
  return null
}

/** Splits `reading` by kanji (運命 gives うん and めい). Null when it is irregular, as for 明日. */
export function splitReadingByKanji(
  lexicon: Lexicon,
  kanjiRun: string,
  reading: string
): string[] | null {
  if (kanjiRun.length > MAX_KANJI_COUNT) return null
  const kanjiList = [...kanjiRun].map((kanji, index, list) =>
    kanji === "々" ? (list[index - 1] ?? kanji) : kanji
  )
  return splitReading(lexicon, kanjiList, reading)
}
