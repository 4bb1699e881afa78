import { agreesWithToken } from "../../src/dictionary/part-of-speech"
import { convertToHiragana } from "../../src/text/kana"
import { containsKanji } from "../../src/text/script"
import type { LexiconModel } from "../lexicon/base-model"
import type { EdictRow } from "../sources/edict"

const RARITIES = {
  notCommon: 40,
  irregularSpelling: 15,
  rareSense: 25,
  kanaForKanjiWord: 35,
  contentWordInKana: 15,
  maxFromLexicon: 20,
}
const LEXICON_COST_PER_RARITY = 700

/** EDICT does not order homographs, so the analyzer's costs put 空 そら before 空 から. */
function getLexiconRarity(model: LexiconModel, row: EdictRow, surface: string): number {
  const reading = convertToHiragana(row.reading)
  const costs = (model.rowsBySurface.get(surface) ?? [])
    .filter(
      (lexiconRow) => lexiconRow.reading === reading && lexiconRow.partOfSpeech !== "proper-noun"
    )
    .filter(({ partOfSpeech }) => agreesWithToken(row.senses[0]!.posTags, partOfSpeech))
    .map(({ cost }) => Math.max(0, Math.round(cost / LEXICON_COST_PER_RARITY)))
  return Math.min(RARITIES.maxFromLexicon, ...costs)
}

/** Returns how unusual it is that `surface`, the headword or the reading of `row`, means `row`. */
export function getRarity(model: LexiconModel, row: EdictRow, surface: string): number {
  const isKanaForKanji = surface !== row.headword && !row.isUsuallyKana
  const isGrammatical = row.senses[0]!.posTags.some((tag) => /^(prt|suf|cop|aux)/.test(tag))
  return (
    (row.isCommon ? 0 : RARITIES.notCommon) +
    (row.isIrregularSpelling && surface === row.headword ? RARITIES.irregularSpelling : 0) +
    (row.isRare ? RARITIES.rareSense : 0) +
    (isKanaForKanji ? RARITIES.kanaForKanjiWord : 0) +
    (isGrammatical || containsKanji(surface) ? 0 : RARITIES.contentWordInKana) +
    getLexiconRarity(model, row, isKanaForKanji ? row.headword : surface)
  )
}
