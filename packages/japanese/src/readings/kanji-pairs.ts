import { CONTEXT_IDS, createLexiconEntry } from "../assets/lexicon-format"
import { semiVoiceInitialKana } from "../text/kana"
import { getScript } from "../text/script"
import type { Lexicon } from "./lexicon"
import { createMorpheme, type Morpheme } from "./morpheme"

// Costlier than two everyday nouns (空 and 星), and cheaper than two kanji that are hardly words.
const KANJI_PAIR_ENTRY = createLexiconEntry({
  partOfSpeech: "noun",
  contextId: CONTEXT_IDS.noun,
  cost: 14000,
})

/** つ becomes っ before k, s, t and h (げつ and か give げっか), and く before k. */
function joinOnReadings(first: string, second: string): string {
  const isGeminated = /^(?:つ[かきくけこさしすせそたちつてとはひふへほ]|く[かきくけこ])/.test(
    first.slice(-1) + second
  )
  return isGeminated && first.length > 1
    ? `${first.slice(0, -1)}っ${semiVoiceInitialKana(second)}`
    : first + second
}

/** Reads two kanji as a coined compound, by their first on readings: 月華 is げっか. */
export function findKanjiPairs(lexicon: Lexicon, text: string, startOffset: number): Morpheme[] {
  if (getScript(text, startOffset) !== "kanji" || getScript(text, startOffset + 1) !== "kanji")
    return []
  const secondKanji = text.charAt(startOffset + 1)
  const first = lexicon.getKanjiReadings(text.charAt(startOffset))[0]
  const second = secondKanji === "々" ? first : lexicon.getKanjiReadings(secondKanji)[0]
  if (!first || !second) return []
  return [
    createMorpheme(KANJI_PAIR_ENTRY, startOffset, startOffset + 2, joinOnReadings(first, second)),
  ]
}
