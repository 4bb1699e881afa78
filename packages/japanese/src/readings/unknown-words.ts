import { CONTEXT_IDS, createLexiconEntry, type LexiconEntry } from "../assets/lexicon-format"
import { convertToHiragana } from "../text/kana"
import { getScript, matchAtIndex, type Script } from "../text/script"
import { createMorpheme, type Morpheme } from "./morpheme"

interface UnknownWordRule {
  pattern: RegExp
  entry: LexiconEntry
}

function createRule(
  pattern: RegExp,
  partOfSpeech: LexiconEntry["partOfSpeech"],
  contextId: number,
  cost: number
): UnknownWordRule {
  return { pattern, entry: createLexiconEntry({ partOfSpeech, contextId, cost }) }
}

const JAPANESE_RULES: Record<Exclude<Script, "other">, UnknownWordRule[]> = {
  kanji: [createRule(/./uy, "noun", CONTEXT_IDS.noun, 25000)],
  hiragana: [
    createRule(/./y, "noun", CONTEXT_IDS.noun, 13000),
    // Mimetic adverbs are coined freely: ぎゅっと, ふわっと.
    createRule(/[ぁ-ゖ]{2}ー?っと/y, "adverb", CONTEXT_IDS.adverb, 10000),
  ],
  katakana: [
    // After a word this joins it as a long vowel. Elsewhere it is a dash.
    createRule(/ー+/y, "punctuation", CONTEXT_IDS.boundary, 7000),
    createRule(/[ァ-ヺー]{1,30}/y, "noun", CONTEXT_IDS.noun, 9500),
    createRule(/[ァ-ヺー]{1,6}[ッっ]と/y, "adverb", CONTEXT_IDS.adverb, 4000),
  ],
}

// The first match applies. The last rule matches any character, so every line has a path.
const OTHER_SCRIPT_RULES = [
  createRule(/\s+/y, "whitespace", CONTEXT_IDS.boundary, 0),
  createRule(
    /(?:[0-9A-Za-zÀ-ÖØ-öø-\u1fff\uac00-\ud7af]|['’](?=[A-Za-z]))+/y,
    "foreign",
    CONTEXT_IDS.noun,
    9000
  ),
  // An emoji sequence stays one token: a flag, a skin tone or parts with zero-width joiners.
  createRule(
    /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:[\u{1f3fb}-\u{1f3ff}]|\u200d[\u2600-\u27bf\u{1f300}-\u{1faff}])*/uy,
    "punctuation",
    CONTEXT_IDS.boundary,
    0
  ),
]

/** Returns candidates at `startOffset` that depend only on the script, and always at least one. */
export function findUnknownWords(text: string, startOffset: number): Morpheme[] {
  const script = getScript(text, startOffset)
  const isKana = script === "hiragana" || script === "katakana"
  const morphemes: Morpheme[] = []
  for (const rule of script === "other" ? OTHER_SCRIPT_RULES : JAPANESE_RULES[script]) {
    const surface = matchAtIndex(rule.pattern, text, startOffset)
    if (surface === "") continue
    const reading = isKana ? convertToHiragana(surface) : ""
    morphemes.push(createMorpheme(rule.entry, startOffset, startOffset + surface.length, reading))
    if (script === "other") break
  }
  return morphemes
}
