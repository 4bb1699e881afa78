import { CONTEXT_IDS, type TokenPartOfSpeech } from "../../src/assets/lexicon-format"
import { convertToHiragana } from "../../src/text/kana"
import { containsKanji } from "../../src/text/script"
import type { EdictRow } from "../sources/edict"
import type { ConjugateWord } from "./conjugate-word"
import type { LexiconModel } from "./model"
import { createRow, isFreeWord, type LexiconRow } from "./row"

const UNINFLECTED_CONTEXTS: Record<string, [TokenPartOfSpeech, number]> = {
  n: ["noun", CONTEXT_IDS.noun],
  "adj-no": ["noun", CONTEXT_IDS.noun],
  vs: ["noun", CONTEXT_IDS.suruNoun],
  "adj-na": ["noun", CONTEXT_IDS.naAdjective],
  "n-adv": ["noun", CONTEXT_IDS.adverbialNoun],
  "n-t": ["noun", CONTEXT_IDS.adverbialNoun],
  pn: ["pronoun", CONTEXT_IDS.pronoun],
  adv: ["adverb", CONTEXT_IDS.adverb],
  "adv-to": ["adverb", CONTEXT_IDS.adverb],
  "adj-pn": ["adnominal", CONTEXT_IDS.adnominal],
  int: ["interjection", CONTEXT_IDS.interjection],
}

// On IPADIC's scale, where an ordinary noun costs about 5,600 and a verb about 7,200.
const COSTS = {
  noun: 6000,
  verb: 7500,
  notCommon: 1800,
  irregular: 1200,
  rare: 2500,
  singleKanji: 3000,
  kana: 1500,
}

function getExtraCost(row: EdictRow, surface: string): number {
  return (
    (row.isCommon ? 0 : COSTS.notCommon) +
    (row.isIrregularSpelling ? COSTS.irregular : 0) +
    (row.isRare ? COSTS.rare : 0) +
    (surface.length === 1 ? COSTS.singleKanji : 0) +
    (containsKanji(surface) ? 0 : COSTS.kana)
  )
}

/** Short or rare words in hiragana would match inside other words, and need no reading. */
function getSurfaces(row: EdictRow): string[] {
  if (!containsKanji(row.headword)) {
    const isMimetic = /^(..)\1$|^...?っと$/.test(row.headword)
    return (row.isCommon || isMimetic) && row.headword.length >= 3 ? [row.headword] : []
  }
  // 男達 is a plural, not the rare おとこだて.
  if (!row.isCommon && row.headword.endsWith("達")) return []
  const isCommonInKana = row.isCommon && row.isUsuallyKana && row.reading.length >= 4
  return isCommonInKana ? [row.headword, row.reading] : [row.headword]
}

function createRows(row: EdictRow, surface: string, conjugateWord: ConjugateWord): LexiconRow[] {
  const reading = convertToHiragana(row.reading)
  const extraCost = getExtraCost(row, surface)
  return [...new Set(row.senses.flatMap(({ posTags }) => posTags))].flatMap((tag) => {
    const context = UNINFLECTED_CONTEXTS[tag]
    if (!context) return conjugateWord(surface, reading, tag, COSTS.verb + extraCost)
    const [partOfSpeech, contextId] = context
    const hasParticleKana =
      partOfSpeech !== "noun" && surface.endsWith("は") && !surface.endsWith("はは")
    const cost = COSTS.noun + extraCost
    return { ...createRow(surface, reading, partOfSpeech, contextId, cost), hasParticleKana }
  })
}

/** Returns rows for the words and spellings that only EDICT has, such as 想い出 and 泪. */
export function createEdictWordRows(
  edictRows: readonly EdictRow[],
  model: LexiconModel,
  conjugateWord: ConjugateWord
): LexiconRow[] {
  const isKnownWord = (surface: string, reading: string): boolean =>
    (model.rowsBySurface.get(surface) ?? []).some(
      (row) =>
        row.reading === reading &&
        row.lemma === surface &&
        row.partOfSpeech !== "proper-noun" &&
        isFreeWord(row)
    )
  return edictRows
    .filter(({ senses }) => !senses[0]!.posTags.includes("exp"))
    .flatMap((row) =>
      getSurfaces(row)
        .filter((surface) => !isKnownWord(surface, convertToHiragana(row.reading)))
        .flatMap((surface) => createRows(row, surface, conjugateWord))
    )
}
