import type { ConjugationClass } from "./conjugations"
import type { Inflection } from "./inflection"
import { createDeinflectionRules, type DeinflectionRule } from "./rules"

/** A hypothesis that holds if the dictionary has `baseForm` in `conjugationClass`. */
export interface Deinflection {
  baseForm: string
  /** Null for the unchanged word, which may be any part of speech. */
  conjugationClass: ConjugationClass | null
  /** From the base form outwards: 帰れない is potential, then negative. */
  inflections: Inflection[]
}

const MAX_INFLECTION_COUNT = 7
const VOICE_INFLECTIONS: Inflection[] = [
  "potential",
  "passive",
  "potential-or-passive",
  "causative",
]

// The classes alone would allow these pairs, as the first form conjugates like any ichidan verb.
const INVALID_SUCCESSORS: Partial<Record<Inflection, Inflection[]>> = {
  potential: [...VOICE_INFLECTIONS, "imperative"],
  passive: VOICE_INFLECTIONS,
  "potential-or-passive": VOICE_INFLECTIONS,
  causative: ["causative"],
  progressive: ["progressive"],
}

let rulesByEnding: Map<string, DeinflectionRule[]> | undefined

function getRulesByEnding(): Map<string, DeinflectionRule[]> {
  if (rulesByEnding) return rulesByEnding
  rulesByEnding = new Map()
  for (const rule of createDeinflectionRules()) {
    const rules = rulesByEnding.get(rule.inflectedEnding)
    if (rules) rules.push(rule)
    else rulesByEnding.set(rule.inflectedEnding, [rule])
  }
  return rulesByEnding
}

function canApplyRule(
  rule: DeinflectionRule,
  { conjugationClass, inflections }: Deinflection
): boolean {
  if (conjugationClass === null) return true
  if (conjugationClass !== rule.resultClass) return false
  const successor = inflections[0]
  return !rule.inflections.some(
    (inflection) => successor && INVALID_SUCCESSORS[inflection]?.includes(successor)
  )
}

/** Returns `word` itself, then every base form that could inflect to it, shortest chain first. */
export function deinflectWord(word: string): Deinflection[] {
  const deinflections: Deinflection[] = [
    { baseForm: word, conjugationClass: null, inflections: [] },
  ]
  // A breadth-first search: the loop also visits the elements that it appends.
  for (const deinflection of deinflections) {
    const { baseForm, inflections } = deinflection
    if (inflections.length >= MAX_INFLECTION_COUNT) continue
    for (let stemLength = 0; stemLength <= baseForm.length; stemLength++) {
      for (const rule of getRulesByEnding().get(baseForm.slice(stemLength)) ?? []) {
        if (!canApplyRule(rule, deinflection)) continue
        deinflections.push({
          baseForm: baseForm.slice(0, stemLength) + rule.baseEnding,
          conjugationClass: rule.baseClass,
          inflections: [...rule.inflections, ...inflections],
        })
      }
    }
  }
  return deinflections
}
