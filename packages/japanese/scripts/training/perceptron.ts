import { buildLattice } from "../../src/readings/lattice"
import type { Lexicon } from "../../src/readings/lexicon"
import type { Morpheme } from "../../src/readings/morpheme"
import { getNeighborKeys } from "../../src/readings/neighbor-keys"
import { findBestPath } from "../../src/readings/viterbi"
import { normalizeText } from "../../src/text/normalize-line"
import { containsKanji } from "../../src/text/script"
import { findExpectedPath, getDifferingMorphemes } from "../lexicon/expected-path"
import { ANY_NEIGHBOR_KEY } from "../lexicon/model"
import { getWordKey, type TrainedCosts } from "../lexicon/trained-costs"
import type { LabelledLine } from "./labelled-lines"

interface Weight {
  cost: number
  /** The mean of `cost` over all training steps, which generalizes better than its last value. */
  meanCost: number
}

type Weights = Map<string, Map<string, Weight>>

// Chosen on a validation split of the training rows.
const EPOCH_COUNT = 5
const COST_STEP = 400
// A script such as `<hiragana` is beside most words, so it would soon outweigh the word's own cost.
const SCRIPT_COST_STEP = 200
const MARGIN_COST = 3000
const MIN_COST_CHANGE = 100

function getMorphemeKey(text: string, { startOffset, endOffset, entry }: Morpheme): string {
  return getWordKey(text.slice(startOffset, endOffset), entry)
}

function getFeatureKeys(text: string, morpheme: Morpheme): string[] {
  return [ANY_NEIGHBOR_KEY, ...getNeighborKeys(text, morpheme)]
}

function buildWeightedLattice(lexicon: Lexicon, weights: Weights, text: string): Morpheme[] {
  const lattice = buildLattice(lexicon, text)
  for (const morpheme of lattice) {
    const wordWeights =
      containsKanji(morpheme.entry.lemma) && weights.get(getMorphemeKey(text, morpheme))
    if (!wordWeights) continue
    for (const key of getFeatureKeys(text, morpheme))
      morpheme.cost += wordWeights.get(key)?.cost ?? 0
  }
  return lattice
}

/** `remainingFraction` is the share of training steps that this change still affects. */
function updateWeights(
  weights: Weights,
  text: string,
  morphemes: readonly Morpheme[],
  direction: 1 | -1,
  remainingFraction: number
): void {
  // Labels say nothing about how kana is segmented, so its costs stay IPADIC's.
  for (const morpheme of morphemes.filter(({ entry }) => containsKanji(entry.lemma))) {
    const wordKey = getMorphemeKey(text, morpheme)
    const wordWeights = weights.get(wordKey) ?? new Map<string, Weight>()
    weights.set(wordKey, wordWeights)
    for (const key of getFeatureKeys(text, morpheme)) {
      const step = direction * (/[a-z]/.test(key) ? SCRIPT_COST_STEP : COST_STEP)
      const { cost, meanCost } = wordWeights.get(key) ?? { cost: 0, meanCost: 0 }
      wordWeights.set(key, { cost: cost + step, meanCost: meanCost + step * remainingFraction })
    }
  }
}

/** Makes the expected readings costlier, so that a narrow win also counts as an error. */
function addMargin(lattice: readonly Morpheme[], expectedPath: readonly Morpheme[]): void {
  const expectedByOffset = new Map(expectedPath.map((morpheme) => [morpheme.startOffset, morpheme]))
  for (const morpheme of lattice) {
    const expected = expectedByOffset.get(morpheme.startOffset)
    const isExpected =
      expected?.endOffset === morpheme.endOffset && expected.reading === morpheme.reading
    if (isExpected && containsKanji(expected.entry.lemma)) morpheme.cost += MARGIN_COST
  }
}

function trainOnLine(
  lexicon: Lexicon,
  weights: Weights,
  line: LabelledLine,
  remainingFraction: number
): void {
  const text = normalizeText(line.text)
  const lattice = buildWeightedLattice(lexicon, weights, text)
  const expectedPath = findExpectedPath(lexicon, lattice, text, line.reading)
  if (!expectedPath) return
  addMargin(lattice, expectedPath)
  const actualPath = findBestPath(lexicon, lattice, text.length)
  updateWeights(
    weights,
    text,
    getDifferingMorphemes(expectedPath, actualPath),
    -1,
    remainingFraction
  )
  updateWeights(
    weights,
    text,
    getDifferingMorphemes(actualPath, expectedPath),
    1,
    remainingFraction
  )
}

/** An averaged structured perceptron: each wrong reading gets costlier, and the right one cheaper. */
export function trainCosts(lexicon: Lexicon, lines: readonly LabelledLine[]): TrainedCosts {
  const weights: Weights = new Map()
  const stepCount = EPOCH_COUNT * lines.length
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    trainOnLine(lexicon, weights, lines[stepIndex % lines.length]!, 1 - stepIndex / stepCount)
  }

  const trainedCosts: TrainedCosts = new Map()
  for (const [wordKey, wordWeights] of weights) {
    const costs = Array.from(
      wordWeights,
      ([key, { meanCost }]) => [key, Math.round(meanCost)] as const
    ).filter(([, cost]) => Math.abs(cost) >= MIN_COST_CHANGE)
    if (costs.length > 0) trainedCosts.set(wordKey, new Map(costs))
  }
  return trainedCosts
}
