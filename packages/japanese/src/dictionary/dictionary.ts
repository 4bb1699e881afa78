import { convertToKanjiNumeral } from "../readings/numeral-reading"
import type { Token } from "../readings/token"
import { normalizeText } from "../text/normalize-line"
import { findCandidates, inflectReading } from "./candidates"
import { type DictionarySources, type EntryStore, openEntryStore } from "./entry-store"
import type { DictionaryMatch } from "./match"
import { rankCandidates, type WordContext } from "./ranking"
import {
  findHonorificMatches,
  findNumeralMatches,
  findPartMatches,
  findPhraseMatches,
  findWholeMatches,
} from "./searches"

type LookupToken = Pick<Token, "surface" | "lineContext" | keyof WordContext>

export interface Dictionary {
  /**
   * Returns matches best first, ranked by the token's reading and role in its line. Phrases that
   * contain the token follow the best match.
   */
  lookUpToken(token: LookupToken): DictionaryMatch[]
  /** Returns matches best first for a word without a line, which may be inflected. */
  lookUpWord(word: string): DictionaryMatch[]
  /** Returns every hiragana reading of `surface`, usual first: 抱いて gives だいて and いだいて. */
  getAlternativeReadings(surface: string): string[]
}

const MAX_MATCH_COUNT = 8
// Longer than EDICT's longest headword.
const MAX_WORD_LENGTH = 60
const LENGTHENING_PATTERN = /[ーっッぁぃぅぇぉァィゥェォ]+$/

/** The spellings to try, in order, for a word that has no entry as it is written. */
function getRespellings(word: string, { lemma, partOfSpeech }: WordContext): string[] {
  return [
    // Sung spellings: だよー, 好きっ, ずーっと.
    word.replace(LENGTHENING_PATTERN, ""),
    word.replace(/([ぁ-ゖ])ー+/g, "$1"),
    // An inflection without a rule, such as the dialect form 言うて.
    lemma && (partOfSpeech === "verb" || partOfSpeech === "adjective") ? lemma : word,
    // IPADIC joins some words with a polite prefix or a particle: お花, 本当は, はらりと.
    word.replace(/^[おご](?=[一-鿿])/, ""),
    word.replace(/(..)[とにのはも]$/, "$1"),
  ].filter((respelling) => respelling !== word)
}

function findMatches(store: EntryStore, surface: string, context: WordContext): DictionaryMatch[] {
  const word = normalizeText(surface)
  if (word.length > MAX_WORD_LENGTH) return []
  // The ん of 行くんだ is a contraction of の, which EDICT does not list.
  const spelling = context.partOfSpeech === "particle" && word === "ん" ? "の" : word
  const searches = [
    () => findNumeralMatches(store, word, context),
    ...[spelling, ...getRespellings(word, context)].map(
      (text) => () => findWholeMatches(store, text, context).map((match) => ({ ...match, surface }))
    ),
    () => findHonorificMatches(store, word),
    () => findPartMatches(store, word),
  ]
  for (const search of searches) {
    const matches = search()
    if (matches.length > 0) return matches.slice(0, MAX_MATCH_COUNT)
  }
  return []
}

function lookUpToken(store: EntryStore, token: LookupToken): DictionaryMatch[] {
  const wordMatches = findMatches(store, token.surface, token)
  const phraseMatches = token.lineContext ? findPhraseMatches(store, token.lineContext) : []
  const matches = [...wordMatches.slice(0, 1), ...phraseMatches, ...wordMatches.slice(1)]
  return matches
    .filter(
      (match, index) => matches.findIndex(({ entryId }) => entryId === match.entryId) === index
    )
    .slice(0, MAX_MATCH_COUNT)
}

function getAlternativeReadings(store: EntryStore, surface: string): string[] {
  const word = normalizeText(surface)
  if (word.length > MAX_WORD_LENGTH) return []
  const candidates = rankCandidates(findCandidates(store, convertToKanjiNumeral(word)), {})
  const readingsByCandidate = candidates.map((candidate) =>
    candidate.entry.readings.flatMap((baseReading) => inflectReading(candidate, baseReading) ?? [])
  )
  // The usual reading of every entry comes before the rarer readings of any.
  const readings = [
    ...readingsByCandidate.flatMap((group) => group.slice(0, 1)),
    ...readingsByCandidate.flat(),
  ]
  // The 行く of 消えて行く is part of an ending, so no entry offers its other reading.
  const literaryReadings = /[てで]行[かきくけこ]/.test(word)
    ? readings.map((reading) => reading.replace(/([てで])い(?=[かきくけこ])/, "$1ゆ"))
    : []
  return [...new Set([...readings, ...literaryReadings])]
}

/** Throws `JapaneseAssetError` when either asset is missing, truncated or damaged. */
export function openDictionary(sources: DictionarySources): Dictionary {
  const store = openEntryStore(sources)
  return {
    lookUpToken: (token) => lookUpToken(store, token),
    lookUpWord: (word) => findMatches(store, word.trim(), {}),
    getAlternativeReadings: (surface) => getAlternativeReadings(store, surface.trim()),
  }
}
