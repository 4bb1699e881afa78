import { deinflectWord } from "../../src/deinflection/deinflect"
import type { EdictRow } from "../sources/edict"
import { getOkurigana, type LexiconRow } from "./row"

// A longer word rarely matches by accident.
const MAX_LEMMA_LENGTH = 3

/**
 * IPADIC has a hiragana spelling of almost every verb and adjective, and their short stems match
 * everywhere. This keeps the words that EDICT calls common or spells in kana, and their potentials.
 */
export function removeRareKanaSpellings(
  rows: readonly LexiconRow[],
  edictRows: readonly EdictRow[]
): LexiconRow[] {
  const usualSpellings = new Set(
    edictRows
      .filter((row) => row.isCommon || row.isUsuallyKana || row.headword === row.reading)
      .filter(({ senses }) =>
        senses.some(({ posTags }) => posTags.some((tag) => /^(v[^ts]|vs-|adj-i)/.test(tag)))
      )
      .map(({ reading }) => reading)
  )
  const isKanaPredicate = ({ partOfSpeech, isDependent, lemma }: LexiconRow): boolean =>
    (partOfSpeech === "verb" || partOfSpeech === "adjective") &&
    !isDependent &&
    lemma.length <= MAX_LEMMA_LENGTH &&
    getOkurigana(lemma) === lemma
  const isUsualLemma = (lemma: string): boolean =>
    deinflectWord(lemma).some(
      ({ baseForm, inflections }) =>
        usualSpellings.has(baseForm) &&
        inflections.every((inflection) => inflection === "potential")
    )

  const lemmas = new Set(rows.filter(isKanaPredicate).map(({ lemma }) => lemma))
  const usualLemmas = new Set([...lemmas].filter(isUsualLemma))
  return rows.filter((row) => !isKanaPredicate(row) || usualLemmas.has(row.lemma))
}
