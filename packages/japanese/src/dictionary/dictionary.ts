import { convertToKanjiNumeral } from "../readings/numeral-reading"
import { matchNumeral } from "../readings/numerals"
import type { Token } from "../readings/token"
import { normalizeLine } from "../text/normalize-line"
import { containsKanji } from "../text/script"
import { findCandidates, inflectReading } from "./candidates"
import { type DictionarySources, type EntryStore, openEntryStore } from "./entry-store"
import { createMatch, type DictionaryMatch } from "./match"
import { rankCandidates, type WordContext } from "./ranking"

export interface Dictionary {
  /** Returns matches best first, ranked by the token's reading and role in its line. */
  lookUpToken(token: Pick<Token, "surface" | keyof WordContext>): DictionaryMatch[]
  /** Returns matches best first for a word without a line, which may be inflected. */
  lookUpWord(word: string): DictionaryMatch[]
  /** Returns every hiragana reading of `surface`, usual first: 抱いて gives だいて and いだいて. */
  getAlternativeReadings(surface: string): string[]
}

const MAX_MATCH_COUNT = 8
// Longer than EDICT's longest headword.
const MAX_WORD_LENGTH = 60
const LENGTHENING_PATTERN = /[ーっッぁぃぅぇぉァィゥェォ]+$/

function findWholeMatches(
  store: EntryStore,
  word: string,
  context: WordContext
): DictionaryMatch[] {
  return rankCandidates(findCandidates(store, word), context)
    .slice(0, MAX_MATCH_COUNT)
    .map((candidate) => createMatch(candidate, context))
}

/** 2人 gives the entry 二人, then the counter 人. 三匹 has no entry, and gives only 匹. */
function findNumeralMatches(
  store: EntryStore,
  word: string,
  context: WordContext
): DictionaryMatch[] {
  const numeral = matchNumeral(word, 0)
  if (numeral === "") return []
  const counter = word.slice(numeral.length)
  const wholeMatches = findWholeMatches(store, convertToKanjiNumeral(numeral) + counter, context)
  const canBeCounter = (context.partOfSpeech ?? "counter") === "counter"
  const counterMatches = canBeCounter
    ? findWholeMatches(store, counter, { partOfSpeech: "counter" })
    : []
  return [
    ...wholeMatches.map((match) => ({ ...match, surface: word })),
    ...counterMatches.filter(
      (match) => wholeMatches.length === 0 || match.partsOfSpeech.includes("counter")
    ),
  ].slice(0, MAX_MATCH_COUNT)
}

/** Explains a compound that has no entry by its longest parts: 泣き疲れた by 泣き and 疲れた. */
function findPartMatches(store: EntryStore, word: string): DictionaryMatch[] {
  for (let length = word.length; containsKanji(word.slice(0, length)); length--) {
    const [bestMatch] = findWholeMatches(store, word.slice(0, length), {})
    if (bestMatch) return [bestMatch, ...findPartMatches(store, word.slice(length))]
  }
  return []
}

function findMatches(store: EntryStore, surface: string, context: WordContext): DictionaryMatch[] {
  const word = normalizeLine(surface).text
  if (word.length > MAX_WORD_LENGTH) return []
  const searches = [
    () => findNumeralMatches(store, word, context),
    () => findWholeMatches(store, word, context),
    // Sung spellings: だよー, 好きっ, ずーっと.
    () => findWholeMatches(store, word.replace(LENGTHENING_PATTERN, ""), context),
    () => findWholeMatches(store, word.replace(/([ぁ-ゖ])ー+/g, "$1"), context),
    () => findPartMatches(store, word).slice(0, MAX_MATCH_COUNT),
  ]
  for (const search of searches) {
    const matches = search()
    if (matches.length === 0) continue
    return matches.map((match) => (match.surface === word ? { ...match, surface } : match))
  }
  return []
}

function getAlternativeReadings(store: EntryStore, surface: string): string[] {
  const word = normalizeLine(surface).text
  if (word.length > MAX_WORD_LENGTH) return []
  const candidates = rankCandidates(findCandidates(store, convertToKanjiNumeral(word)), {})
  const readings = candidates.flatMap((candidate) =>
    candidate.entry.readings.flatMap((baseReading) => inflectReading(candidate, baseReading) ?? [])
  )
  return [...new Set(readings)]
}

/** Throws `JapaneseAssetError` when either asset is missing, truncated or damaged. */
export function openDictionary(sources: DictionarySources): Dictionary {
  const store = openEntryStore(sources)
  return {
    lookUpToken: (token) => findMatches(store, token.surface, token),
    lookUpWord: (word) => findMatches(store, word.trim(), {}),
    getAlternativeReadings: (surface) => getAlternativeReadings(store, surface.trim()),
  }
}
