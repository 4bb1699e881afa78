import { VERB_CONJUGATIONS } from "../../src/deinflection/conjugations"
import { containsKanji } from "../../src/text/script"
import { groupByKey } from "../group-by"
import type { EdictRow } from "../sources/edict"
import type { KanjidicRow } from "../sources/kanjidic"
import type { ConjugateWord } from "./conjugate-word"
import type { LexiconRow } from "./row"

const POTENTIAL_COST = 8000
const LITERARY_FORM_COST = 9000
const KANJIDIC_WORD_COST = 11000

/** IPADIC treats a potential form as a verb of its own, and lacks many: 変われる, 終われる. */
function createPotentialRows(
  { headword, reading, senses }: EdictRow,
  conjugateWord: ConjugateWord
): LexiconRow[] {
  const conjugation = VERB_CONJUGATIONS.find(
    ({ conjugationClass }) =>
      conjugationClass.startsWith("v5") && senses[0]!.posTags.includes(conjugationClass)
  )
  if (!conjugation) return []
  const ending = `${conjugation.stems.potential[0]}る`
  return conjugateWord(
    headword.slice(0, -1) + ending,
    reading.slice(0, -1) + ending,
    "v1",
    POTENTIAL_COST
  )
}

/** Songs keep classical attributives: 流るる for 流れる, and 燃ゆる for 燃える. */
function createLiteraryRows(
  { headword, reading }: EdictRow,
  conjugateWord: ConjugateWord
): LexiconRow[] {
  const replaceEnding = (text: string): string =>
    text.replace(/れる$/, "るる").replace(/える$/, "ゆる")
  if (replaceEnding(headword) === headword) return []
  return conjugateWord(headword, reading, "v1", LITERARY_FORM_COST)
    .filter(({ surface }) => surface === headword)
    .map((row) => ({ ...row, surface: replaceEnding(headword), reading: replaceEnding(reading) }))
}

/** KANJIDIC has poetic spellings that EDICT lacks. They conjugate as their common homophone. */
function createKanjidicWordRows(
  kanjidicRows: readonly KanjidicRow[],
  commonRows: readonly EdictRow[],
  conjugateWord: ConjugateWord
): LexiconRow[] {
  const rowsByReading = groupByKey(commonRows, ({ reading }) => reading)
  return kanjidicRows.flatMap(({ kanji, kunReadings }) =>
    kunReadings.flatMap(({ stem, okurigana }) => {
      const homophones = rowsByReading.get(stem + okurigana) ?? []
      const homophone = homophones.find(({ headword }) => headword.slice(1) === okurigana)
      return (homophone?.senses[0]!.posTags ?? []).flatMap((tag) =>
        conjugateWord(kanji + okurigana, stem + okurigana, tag, KANJIDIC_WORD_COST)
      )
    })
  )
}

/** Returns rows for verbs and adjectives that neither IPADIC nor EDICT lists. */
export function createDerivedVerbRows(
  edictRows: readonly EdictRow[],
  kanjidicRows: readonly KanjidicRow[],
  conjugateWord: ConjugateWord
): LexiconRow[] {
  const commonRows = edictRows.filter(
    ({ isCommon, headword, senses }) =>
      isCommon && containsKanji(headword) && !senses[0]!.posTags.includes("exp")
  )
  return [
    ...commonRows.flatMap((row) => createPotentialRows(row, conjugateWord)),
    ...commonRows.flatMap((row) => createLiteraryRows(row, conjugateWord)),
    ...createKanjidicWordRows(kanjidicRows, commonRows, conjugateWord),
  ]
}
