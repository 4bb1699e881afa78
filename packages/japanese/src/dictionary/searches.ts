import { convertToKanjiNumeral } from "../readings/numeral-reading"
import { matchNumeral } from "../readings/numerals"
import type { LineContext } from "../readings/token"
import { containsKanji } from "../text/script"
import { type Candidate, findCandidates } from "./candidates"
import type { EntryStore } from "./entry-store"
import { createMatch, type DictionaryMatch } from "./match"
import { rankCandidates, type WordContext } from "./ranking"

const MAX_PHRASE_WORD_COUNT = 5
// Shorter kana would match some word by accident.
const WORD_PART_PATTERN = /[一-鿿]|[ァ-ヺー]{3}/
const HONORIFIC_PATTERN = /(?:さん|ちゃん|くん|君|さま|様|殿)$/

/** Returns the entries that explain all of `word`, best first. */
export function findWholeMatches(
  store: EntryStore,
  word: string,
  context: WordContext
): DictionaryMatch[] {
  return rankCandidates(findCandidates(store, word), context).map((candidate) =>
    createMatch(candidate, context)
  )
}

/** 2人 gives the entry 二人, then the counter 人. 三匹 has no entry, and gives only 匹. */
export function findNumeralMatches(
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
  ]
}

/**
 * Explains a compound that has no entry by its longest parts: 呼び続ける by 呼び and 続ける.
 * Empty unless the parts cover the word, so that a misspelling gets no match.
 */
export function findPartMatches(store: EntryStore, word: string): DictionaryMatch[] {
  for (let length = word.length; WORD_PART_PATTERN.test(word.slice(0, length)); length--) {
    const part = word.slice(0, length)
    // Part of a loanword is another loanword, never the reading of a word in kanji.
    const bestMatch = findWholeMatches(store, part, {}).find(
      ({ baseForm }) => containsKanji(part) || baseForm === part
    )
    if (!bestMatch) continue
    const remainingMatches = findPartMatches(store, word.slice(length))
    return length === word.length || remainingMatches.length > 0
      ? [bestMatch, ...remainingMatches]
      : []
  }
  return []
}

/** EDICT has no names, so 田中さん gives only さん. */
export function findHonorificMatches(store: EntryStore, word: string): DictionaryMatch[] {
  const honorific = HONORIFIC_PATTERN.exec(word)?.[0]
  return honorific
    ? findWholeMatches(store, honorific, { partOfSpeech: "honorific" }).slice(0, 1)
    : []
}

/** Kana across a word boundary spells many words by accident: に and は spell 二波. */
function isPhrase({ baseForm, entry }: Candidate): boolean {
  if (containsKanji(baseForm)) return true
  const isWrittenInKana = entry.isUsuallyKana || entry.headword === baseForm
  return isWrittenInKana && entry.pos.some((tag) => /^(exp|prt|adv|conj|int|pn)$/.test(tag))
}

/** Returns the phrases around a word, longest first: 手に入れる for any of 手, に and 入れた. */
export function findPhraseMatches(
  store: EntryStore,
  { words, wordIndex }: LineContext
): DictionaryMatch[] {
  const matches: DictionaryMatch[] = []
  for (let wordCount = MAX_PHRASE_WORD_COUNT; wordCount > 1; wordCount--) {
    const lastStartIndex = Math.min(wordIndex, words.length - wordCount)
    for (
      let startIndex = Math.max(0, wordIndex - wordCount + 1);
      startIndex <= lastStartIndex;
      startIndex++
    ) {
      const phrase = words.slice(startIndex, startIndex + wordCount).join("")
      const [bestCandidate] = rankCandidates(findCandidates(store, phrase).filter(isPhrase), {})
      if (bestCandidate) matches.push(createMatch(bestCandidate, {}))
    }
  }
  return matches
}
