import { describe, expect, it } from "vitest"

import { deinflectWord } from "../deinflect"
import { INFLECTION_LABELS } from "../inflection"
import {
  ADJECTIVE_PARADIGMS,
  CHAINS,
  INVALID_FORMS,
  VERB_FORM_ORDER,
  VERB_PARADIGMS,
} from "./fixtures/paradigms"

function getChains(word, baseForm, conjugationClass) {
  return deinflectWord(word)
    .filter(
      (result) => result.baseForm === baseForm && result.conjugationClass === conjugationClass
    )
    .map(({ inflections }) => inflections.join(" "))
}

describe.each(VERB_PARADIGMS)("verb %s (%s)", (baseForm, conjugationClass, paradigm) => {
  const words = paradigm.split(" ")
  const cases = VERB_FORM_ORDER.map((inflection, index) => [words[index], inflection])

  it.each(cases.filter(([word]) => word !== "-"))("explains %s as %s", (word, inflection) => {
    expect(getChains(word, baseForm, conjugationClass)).toContain(inflection)
  })
})

describe.each(ADJECTIVE_PARADIGMS)("%s (%s)", (baseForm, conjugationClass, paradigm) => {
  it.each(Object.entries(paradigm))("explains %s as %s", (word, inflection) => {
    expect(getChains(word, baseForm, conjugationClass)).toContain(inflection)
  })
})

describe("deinflectWord", () => {
  it.each(CHAINS)("derives %s from %s (%s) as %s", (word, baseForm, conjugationClass, chain) => {
    expect(getChains(word, baseForm, conjugationClass)[0]).toBe(chain)
  })

  it.each(INVALID_FORMS)("does not derive %s from %s (%s)", (word, baseForm, conjugationClass) => {
    expect(getChains(word, baseForm, conjugationClass)).toEqual([])
  })

  it("returns the unchanged word first", () => {
    expect(deinflectWord("空")[0]).toEqual({
      baseForm: "空",
      conjugationClass: null,
      inflections: [],
    })
  })

  it("bounds the search for a word that repeats an ending", () => {
    expect(deinflectWord(`食べ${"させてしまい".repeat(9)}たがっていなかった`).length).toBeLessThan(
      500
    )
  })

  it("has a case for every inflection", () => {
    const testedInflections = [
      ...VERB_FORM_ORDER,
      ...ADJECTIVE_PARADIGMS.flatMap(([, , paradigm]) => Object.values(paradigm)),
    ]

    expect(new Set(testedInflections)).toEqual(new Set(Object.keys(INFLECTION_LABELS)))
  })
})
