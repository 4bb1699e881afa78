import type { LexiconRow } from "./row"

/** Returns a row per stem of a word with EDICT's `tag`, and none if the tag does not conjugate. */
export type ConjugateWord = (
  lemma: string,
  reading: string,
  tag: string,
  cost: number
) => LexiconRow[]

// An IPADIC word of each class, whose endings and context ids other words of the class copy.
// Each is one kanji and its ending.
const TEMPLATE_LEMMAS = {
  v1: "寝る",
  v5u: "笑う",
  v5k: "書く",
  "v5k-s": "逝く",
  v5g: "泳ぐ",
  v5s: "話す",
  v5t: "待つ",
  v5n: "死ぬ",
  v5b: "飛ぶ",
  v5m: "読む",
  v5r: "帰る",
  "vs-s": "愛する",
  "adj-i": "白い",
}

export function createConjugator(ipadicRows: readonly LexiconRow[]): ConjugateWord {
  const templatesByTag = new Map(
    Object.entries(TEMPLATE_LEMMAS).map(([tag, templateLemma]) => [
      tag,
      ipadicRows.filter(({ lemma }) => lemma === templateLemma),
    ])
  )
  return (lemma, reading, tag, cost) =>
    (templatesByTag.get(tag) ?? []).flatMap((template) => {
      const baseEnding = template.lemma.slice(1)
      if (!lemma.endsWith(baseEnding) || !reading.endsWith(baseEnding)) return []
      const replaceEnding = (text: string): string =>
        text.slice(0, -baseEnding.length) + template.surface.slice(1)
      return {
        ...template,
        surface: replaceEnding(lemma),
        reading: replaceEnding(reading),
        lemma,
        cost,
      }
    })
}
