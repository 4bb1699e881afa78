import { describe, expect, it } from "vitest"

import { CONTEXT_IDS } from "../../src/assets/lexicon-format"
import { createAnalyzer } from "../../src/readings/analyzer"
import { addRows, createModel, createModelLexicon } from "../lexicon/model"
import { createRow } from "../lexicon/row"
import { applyTrainedCosts } from "../lexicon/trained-costs"
import { getKanaErrorPercent } from "../training/kana-error"
import { trainCosts } from "../training/perceptron"

describe("getKanaErrorPercent", () => {
  it("ignores punctuation and spellings that sound alike", () => {
    expect(
      getKanaErrorPercent([{ actual: "きょうは、エイガへ", expected: "きょーわええがえ" }])
    ).toBe(0)
  })

  it("divides the edits of all lines by their expected kana", () => {
    const readings = [
      { actual: "あす", expected: "あした" },
      { actual: "そら", expected: "そら" },
    ]

    expect(getKanaErrorPercent(readings)).toBe(40)
  })
})

describe("trainCosts", () => {
  it("learns which neighbor selects a reading", () => {
    const contextCount = Math.max(...Object.values(CONTEXT_IDS)) + 1
    const model = createModel(
      Array.from({ length: contextCount }, () => new Int16Array(contextCount)),
      []
    )
    addRows(model, [
      createRow("空", "そら", "noun", CONTEXT_IDS.noun, 5000),
      createRow("空", "から", "noun", CONTEXT_IDS.noun, 6000),
    ])
    const lexicon = createModelLexicon(model)
    const lines = [
      { text: "空のびん", reading: "からのびん" },
      { text: "空をとぶ", reading: "そらをとぶ" },
    ]

    applyTrainedCosts(model, trainCosts(lexicon, lines))

    const readings = ["空のはこ", "空をみる"].map(
      (text) => createAnalyzer(lexicon).analyzeLine(text)[0].reading
    )
    expect(readings).toEqual(["から", "そら"])
  })
})
