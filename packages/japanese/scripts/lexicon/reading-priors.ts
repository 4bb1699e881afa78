import { convertToHiragana } from "../../src/text/kana"
import { groupByKey } from "../group-by"
import type { EdictRow } from "../sources/edict"
import type { LexiconModel } from "./model"
import { getOkurigana, getStemReading, isFreeWord, type LexiconRow } from "./row"

const COST_PER_RANK = 700
const COMPOUND_PATTERN = /[一-鿿].*[一-鿿々]/
const COMPOUND_COST = -1500
// Newspapers spell some compounds partly in kana (目と for 目途), which a song means as two words.
const MIXED_SPELLING_PATTERN = /^[一-鿿][とにでがはものかやし]$/
const MIXED_SPELLING_COST = 6000

/** Ranks a reading by what EDICT says of it, from 0 (common) to 3 (not listed). */
function getReadingRank(row: LexiconRow, edictRowsByHeadword: Map<string, EdictRow[]>): number {
  const reading = getStemReading(row.surface, row.reading) + getOkurigana(row.lemma)
  const ranks = (edictRowsByHeadword.get(row.lemma) ?? [])
    .filter((edictRow) => convertToHiragana(edictRow.reading) === reading)
    .map(({ isCommon, isRare, isIrregularSpelling }) =>
      isCommon ? 0 : isRare || isIrregularSpelling ? 2 : 1
    )
  return Math.min(3, ...ranks)
}

/**
 * IPADIC often costs the readings of a homograph alike, or prefers an odd one (何処 as いずこ).
 * This orders the readings that compete in one context as EDICT ranks them.
 */
export function applyReadingPriors(model: LexiconModel, edictRows: readonly EdictRow[]): void {
  const edictRowsByHeadword = groupByKey(edictRows, ({ headword }) => headword)
  for (const [surface, rows] of model.rowsBySurface) {
    if (MIXED_SPELLING_PATTERN.test(surface) && !edictRowsByHeadword.has(surface)) {
      for (const row of rows) if (row.partOfSpeech === "noun") row.cost += MIXED_SPELLING_COST
    }
    if (rows.every(({ reading }) => reading === rows[0]!.reading)) continue
    const rivalGroups = groupByKey(rows.filter(isFreeWord), ({ contextId }) => contextId)
    for (const rivals of rivalGroups.values()) {
      const minCost = Math.min(...rivals.map(({ cost }) => cost))
      const ranks = rivals.map((row) => getReadingRank(row, edictRowsByHeadword))
      const bestRank = Math.min(...ranks)
      const minBestCost = Math.min(
        ...rivals.filter((_, index) => ranks[index] === bestRank).map(({ cost }) => cost)
      )
      rivals.forEach((row, index) => {
        const extraCost = (ranks[index]! - bestRank) * COST_PER_RANK
        row.cost =
          extraCost === 0
            ? row.cost - minBestCost + minCost
            : Math.max(row.cost, minCost + extraCost)
      })
    }
  }
}

/** IPADIC's suffixes are cheap enough to split known compounds: 雨音 into あめ and おん. */
export function favorCompounds(model: LexiconModel): void {
  for (const [lemma, rows] of model.rowsByLemma) {
    if (!COMPOUND_PATTERN.test(lemma)) continue
    for (const row of rows) row.cost += COMPOUND_COST
  }
}
