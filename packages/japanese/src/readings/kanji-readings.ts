import { semiVoiceInitialKana, voiceInitialKana } from "../text/kana"
import type { Lexicon } from "./lexicon"

// Bounds the backtracking. No lexicon word has a longer run of kanji.
const MAX_KANJI_COUNT = 12

/** In a compound a reading can be voiced (空 in 星空) or end in っ (学 in 学校). */
function getCompoundVariants(reading: string): string[] {
  const variants = [reading, voiceInitialKana(reading), semiVoiceInitialKana(reading)]
  return variants.flatMap((variant) => [variant, variant.replace(/(.)[つちくき]$/, "$1っ")])
}

/** Splits `reading` by kanji (運命 gives うん and めい). Null when it is irregular, as for 明日. */
export function splitReadingByKanji(
  lexicon: Lexicon,
  kanjiRun: string,
  reading: string
): string[] | null {
  const [kanji, ...remainingKanji] = kanjiRun.replace(/(.)々/gu, "$1$1")
  if (kanji === undefined) return reading === "" ? [] : null
  if (remainingKanji.length >= MAX_KANJI_COUNT) return null
  for (const variant of new Set(lexicon.getKanjiReadings(kanji).flatMap(getCompoundVariants))) {
    if (!reading.startsWith(variant)) continue
    const parts = splitReadingByKanji(
      lexicon,
      remainingKanji.join(""),
      reading.slice(variant.length)
    )
    if (parts) return [variant, ...parts]
  }
  return null
}
