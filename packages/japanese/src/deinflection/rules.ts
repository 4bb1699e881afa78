import { voiceInitialKana } from "../text/kana"
import {
  type ConjugationClass,
  VERB_CONJUGATIONS,
  type VerbConjugation,
  type VerbStems,
} from "./conjugations"
import {
  COPULA_FORMS,
  type Form,
  I_ADJECTIVE_FORMS,
  NA_ADJECTIVE_FORMS,
  POLITE_FORMS,
  VERB_FORMS,
} from "./forms"
import type { Inflection } from "./inflection"

/** A word of `baseClass` that ends in `baseEnding` inflects to end in `inflectedEnding`. */
export interface DeinflectionRule {
  baseClass: ConjugationClass
  baseEnding: string
  inflectedEnding: string
  inflections: Inflection[]
  /** Undefined when the inflected form conjugates no further. */
  resultClass: ConjugationClass | undefined
}

// These classes voice the suffix after their euphonic stem: 泳いだ, 死んで, 飛んじゃう.
const VOICING_CLASSES: ConjugationClass[] = ["v5g", "v5n", "v5b", "v5m"]

function createRule(
  baseClass: ConjugationClass,
  baseEnding: string,
  inflectedEnding: string,
  inflections: Inflection[],
  resultClass?: ConjugationClass
): DeinflectionRule {
  return { baseClass, baseEnding, inflectedEnding, inflections, resultClass }
}

function createFormRules(
  baseClass: ConjugationClass,
  baseEnding: string,
  forms: readonly Form[],
  getInflectedEnding: (suffix: string) => string = (suffix) => suffix
): DeinflectionRule[] {
  return forms.flatMap(([inflection, suffixes, resultClass]) =>
    suffixes.map((suffix) =>
      createRule(baseClass, baseEnding, getInflectedEnding(suffix), [inflection], resultClass)
    )
  )
}

function createVerbRules({ conjugationClass, ending, stems }: VerbConjugation): DeinflectionRule[] {
  return (Object.keys(VERB_FORMS) as (keyof VerbStems)[]).flatMap((stemName) => {
    const isVoiced = stemName === "euphonic" && VOICING_CLASSES.includes(conjugationClass)
    return stems[stemName].flatMap((stem) =>
      createFormRules(
        conjugationClass,
        ending,
        VERB_FORMS[stemName],
        (suffix) => stem + (isVoiced ? voiceInitialKana(suffix).replace("ぢ", "じ") : suffix)
      )
    )
  })
}

const IRREGULAR_RULES = [
  createRule("masu", "ます", "ません", ["negative"]),
  createRule("masu", "ます", "ませんでした", ["negative", "past"]),
  createRule("masu", "ます", "ましょう", ["volitional"]),
  createRule("masu", "ます", "ましょ", ["volitional"]),
  createRule("masu", "ます", "ませ", ["imperative"]),
  createRule("masu", "です", "でしょう", ["conjectural"]),
  createRule("masu", "です", "でしょ", ["conjectural"]),
  createRule("adj-i", "い", "くありません", ["polite", "negative"]),
  createRule("adj-i", "い", "かったです", ["polite", "past"]),
  createRule("adj-i", "ない", "なきゃ", ["ba-conditional"]),
  createRule("adj-i", "ない", "ないでいる", ["progressive"], "v1"),
  // Speech turns いられない into いらんない.
  createRule("v1", "れる", "んない", ["negative"], "adj-i"),
  // 流るる and 燃ゆる are the classical forms of 流れる and 燃える.
  createRule("v1", "れる", "るる", ["literary-attributive"]),
  createRule("v1", "える", "ゆる", ["literary-attributive"]),
  createRule("vs-i", "する", "せし", ["literary-past"]),
  createRule("vs-s", "する", "せし", ["literary-past"]),
  // ない and よい insert さ before そう.
  createRule("adj-i", "ない", "なさそう", ["sou"], "adj-na"),
  createRule("adj-i", "無い", "無さそう", ["sou"], "adj-na"),
  createRule("adj-i", "よい", "よさそう", ["sou"], "adj-na"),
  createRule("adj-i", "良い", "良さそう", ["sou"], "adj-na"),
  // いい conjugates as よい: かっこよかった.
  createRule("adj-ix", "いい", "よい", [], "adj-i"),
  createRule("adj-ix", "良い", "良い", [], "adj-i"),
  createRule("adj-ix", "いい", "いいです", ["polite"]),
  createRule("adj-na", "", "だ", []),
  // EDICT lists 勉強する under the noun 勉強.
  createRule("vs", "", "する", [], "vs-i"),
  createRule("vs", "", "できる", ["potential"], "v1"),
]

export function createDeinflectionRules(): DeinflectionRule[] {
  return VERB_CONJUGATIONS.flatMap(createVerbRules).concat(
    createFormRules("adj-i", "い", I_ADJECTIVE_FORMS),
    createFormRules("adj-na", "", NA_ADJECTIVE_FORMS),
    createFormRules("cop", "だ", COPULA_FORMS),
    createFormRules("masu", "す", POLITE_FORMS),
    IRREGULAR_RULES
  )
}
