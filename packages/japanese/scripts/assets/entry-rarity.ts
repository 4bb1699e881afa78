import { agreesWithToken } from "../../src/dictionary/part-of-speech"
import { convertToHiragana } from "../../src/text/kana"
import { containsKanji } from "../../src/text/script"
import type { LexiconModel } from "../lexicon/model"
import type { EdictRow } from "../sources/edict"
import type { KanjidicRow } from "../sources/kanjidic"

/** Returns how unusual it is that `surface`, the headword or the reading of `row`, means `row`. */
export type GetRarity = (row: EdictRow, surface: string) => number

const RARITIES = {
  notUsual: 2,
  notCommon: 40,
  irregularSpelling: 15,
  rareSense: 25,
  kanaForKanjiWord: 35,
  contentWordInKana: 15,
  notLexiconChoice: 10,
  maxForRareKanji: 10,
}

/** EDICT does not order homographs, so the analyzer's costs put 空 そら before 空 から. */
function isLexiconChoice(model: LexiconModel, { headword, reading, senses }: EdictRow): boolean {
  const [bestRow] = (model.rowsBySurface.get(headword) ?? [])
    .filter(({ partOfSpeech, lemma }) => partOfSpeech !== "proper-noun" && lemma === headword)
    .sort((first, second) => first.cost - second.cost)
  return (
    bestRow?.reading === convertToHiragana(reading) &&
    agreesWithToken(senses[0]!.posTags, bestRow.partOfSpeech)
  )
}

export function createRarityEstimator(
  model: LexiconModel,
  kanjidicRows: readonly KanjidicRow[]
): GetRarity {
  const gradesByKanji = new Map(kanjidicRows.map(({ kanji, grade }) => [kanji, grade]))

  /** Of words with one reading, the one with the more basic kanji is likelier: 言う, not 云う. */
  function getKanaRarity({ headword, senses, isUsuallyKana }: EdictRow): number {
    const grade = gradesByKanji.get(headword.charAt(0)) ?? 0
    const isGrammatical = senses[0]!.posTags.some((tag) => /^(prt|suf|cop|aux)/.test(tag))
    const isWrittenInKana = isUsuallyKana || !containsKanji(headword)
    return (
      (isGrammatical ? 0 : RARITIES.contentWordInKana) +
      (isWrittenInKana ? 0 : RARITIES.kanaForKanjiWord) +
      Math.min(RARITIES.maxForRareKanji, grade)
    )
  }

  return (row, surface) => {
    const isKana = surface === row.reading
    if (isKana && row.isUsualForReading) return 0
    const rarity =
      (row.isUsualForReading ? 0 : RARITIES.notUsual) +
      (row.isCommon ? 0 : RARITIES.notCommon) +
      (row.isIrregularSpelling ? RARITIES.irregularSpelling : 0) +
      (row.isRare ? RARITIES.rareSense : 0)
    if (isKana) return rarity + getKanaRarity(row)
    return rarity + (isLexiconChoice(model, row) ? 0 : RARITIES.notLexiconChoice)
  }
}
