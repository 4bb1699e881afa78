import { CONTEXT_IDS } from "../../src/assets/lexicon-format"
import type { KanjidicRow } from "../sources/kanjidic"
import { addCost, addRows, type LexiconModel } from "./model"
import { getOkurigana, isFreeWord } from "./row"

const NOUN_TO_PREDICATE_COST = -1000
const COLLOQUIAL_READING_COST = -1000
const ORDINARY_NAME_COST = 1500
const CONJUNCTION_COST = 3500
const SINO_SUFFIX_AFTER_KANA_COST = 4000
const TOPIC_LOOKALIKE_PATTERN = /^は(?:も|ね|せ|いら)$/
const TOPIC_LOOKALIKE_COST = 3000
const BOUND_READING_COST = 3000

// Nouns that a song uses as words of their own, even directly beside another noun. 全部君のもの has
// the pronoun きみ, not the honorific くん.
const FREE_NOUNS =
  "君 僕 私 手 心 雨 道 街 色 風 声 星 花 光 空 海 夜 朝 今 皆 我 頭 胸 紙 影 涙 夢 恋 歌".split(
    " "
  )

/** Lyrics drop the particle between a noun and its predicate: 空見上げ, 星降る, 風強く. */
function allowDroppedParticles(model: LexiconModel): void {
  const predicateIds = new Set<number>()
  for (const rows of model.rowsByLemma.values()) {
    for (const { partOfSpeech, isDependent, contextId } of rows) {
      if (!isDependent && (partOfSpeech === "verb" || partOfSpeech === "adjective"))
        predicateIds.add(contextId)
    }
  }
  for (const predicateId of predicateIds) {
    for (const nounId of [CONTEXT_IDS.noun, CONTEXT_IDS.pronoun]) {
      model.connectionCosts[predicateId]![nounId]! += NOUN_TO_PREDICATE_COST
    }
  }
}

/** 良い is いい after a condition or a permission (会えたら良い), but 良かった stays よかった. */
function preferColloquialGood(model: LexiconModel): void {
  const rows = model.rowsBySurface.get("良い")!
  const colloquialRows = rows.map((row) => ({
    ...row,
    reading: "いい",
    lemma: "いい",
    cost: row.cost + 1,
  }))
  for (const row of colloquialRows) {
    for (const kana of "てでらばとも") addCost(row, `<${kana}`, COLLOQUIAL_READING_COST)
  }
  addRows(model, colloquialRows)
}

/** 愛, 光 and さくら are names too, and ただ and また are conjunctions too. */
function preferEverydayWords(model: LexiconModel): void {
  for (const [surface, rows] of model.rowsBySurface) {
    for (const row of rows) {
      const isOrdinaryName =
        row.partOfSpeech === "proper-noun" && (surface.length === 1 || getOkurigana(surface) !== "")
      const isAlsoAdverb =
        row.partOfSpeech === "conjunction" &&
        rows.some(({ partOfSpeech }) => partOfSpeech === "adverb")
      if (isOrdinaryName) row.cost += ORDINARY_NAME_COST
      if (isAlsoAdverb) row.cost += CONJUNCTION_COST
    }
  }
}

/** With particles optional, 僕はもう could be 僕 and the verb はもう, which is romanized "hamou". */
function preferTopicParticle(model: LexiconModel): void {
  for (const [surface, rows] of model.rowsBySurface) {
    if (!TOPIC_LOOKALIKE_PATTERN.test(surface)) continue
    for (const row of rows) {
      row.cost += TOPIC_LOOKALIKE_COST
      addCost(row, "<other", -TOPIC_LOOKALIKE_COST)
    }
  }
}

function preferFreeNouns(model: LexiconModel, kanjidicRows: readonly KanjidicRow[]): void {
  for (const { kanji, onReadings } of kanjidicRows) {
    for (const row of model.rowsBySurface.get(kanji) ?? []) {
      if (isFreeWord(row) || row.partOfSpeech === "counter") continue
      if (FREE_NOUNS.includes(kanji)) {
        row.cost += BOUND_READING_COST
        // After katakana the suffix is still likely: ジョン君, フランス風.
        addCost(row, "<katakana", -BOUND_READING_COST)
      }
      // 人 is じん in 日本人, but ひと after a word in kana: つまり人は.
      if (row.partOfSpeech !== "prefix" && onReadings.includes(row.reading)) {
        addCost(row, "<hiragana", SINO_SUFFIX_AFTER_KANA_COST)
      }
    }
  }
  // 君 after a name is still くん: 山田君.
  for (const nameId of [CONTEXT_IDS.familyName, CONTEXT_IDS.givenName]) {
    model.connectionCosts[CONTEXT_IDS.honorific]![nameId]! -= BOUND_READING_COST / 2
  }
}

/** Adapts IPADIC's costs, which come from newspapers, to the grammar of songs. */
export function applyLyricGrammar(model: LexiconModel, kanjidicRows: readonly KanjidicRow[]): void {
  allowDroppedParticles(model)
  preferColloquialGood(model)
  preferEverydayWords(model)
  preferTopicParticle(model)
  preferFreeNouns(model, kanjidicRows)
}
