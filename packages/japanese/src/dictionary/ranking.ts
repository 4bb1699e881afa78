import type { Token } from "../readings/token"
import { convertToHiragana } from "../text/kana"
import { getScript } from "../text/script"
import { type Candidate, inflectReading } from "./candidates"
import { agreesWithToken } from "./part-of-speech"

/** What the analysis of the line knows about a word. A bare word has none of it. */
export type WordContext = Partial<Pick<Token, "reading" | "partOfSpeech" | "lemma">>

// On the scale of an entry's rarity, where a word without EDICT's common mark is 40 higher.
const PENALTIES = {
  perInflection: 12,
  otherReading: 100,
  otherPartOfSpeech: 70,
  otherLemma: 25,
  otherKanaScript: 50,
  shortCausative: 45,
  literaryClass: 15,
}

/** Returns the entry's reading that the surface has, in the line if `context` gives one. */
export function findReading(candidate: Candidate, context: WordContext): string | undefined {
  return candidate.entry.readings.find((baseReading) => {
    const reading = inflectReading(candidate, baseReading)
    return reading !== null && reading === (context.reading ?? reading)
  })
}

function getContextPenalty(
  { entry, baseForm }: Candidate,
  { partOfSpeech, lemma }: WordContext
): number {
  const isOtherPartOfSpeech = partOfSpeech && !agreesWithToken(entry.pos, partOfSpeech)
  const isOtherLemma = lemma && convertToHiragana(lemma) !== baseForm
  return (
    (isOtherPartOfSpeech ? PENALTIES.otherPartOfSpeech : 0) +
    (isOtherLemma ? PENALTIES.otherLemma : 0)
  )
}

function getPenalty(candidate: Candidate, context: WordContext): number {
  const { entry, surface, inflections, rarity } = candidate
  let penalty = rarity + inflections.length * PENALTIES.perInflection
  if (!findReading(candidate, context)) penalty += PENALTIES.otherReading
  // A short causative with an entry of its own is that word: 揺らす, not a form of 揺る.
  const isShortCausative =
    inflections[0] === "causative" && inflections[1] !== "passive" && !surface.includes("せ")
  if (isShortCausative) penalty += PENALTIES.shortCausative
  // 信じて is 信じる before it is the literary 信ずる.
  if (candidate.conjugationClass === "vz") penalty += PENALTIES.literaryClass
  // An expression can play any role, and the analyzer sees only its first word: いけない, でしょう.
  if (!entry.pos.includes("exp")) penalty += getContextPenalty(candidate, context)
  // The index folds kana, but ハート is a heart before it is any word spelled はーと.
  if ((getScript(surface, 0) === "katakana") !== (getScript(entry.headword, 0) === "katakana")) {
    penalty += PENALTIES.otherKanaScript
  }
  return penalty
}

/** Sorts best first, and keeps one of the spellings that share their senses (成る and 為る). */
export function rankCandidates(
  candidates: readonly Candidate[],
  context: WordContext
): Candidate[] {
  const candidatesBySenses = new Map<string, Candidate>()
  const scoredCandidates = candidates
    .map((candidate) => ({ candidate, penalty: getPenalty(candidate, context) }))
    .sort((first, second) => first.penalty - second.penalty)
  for (const { candidate } of scoredCandidates) {
    const key = candidate.entry.senses.join()
    if (!candidatesBySenses.has(key)) candidatesBySenses.set(key, candidate)
  }
  return [...candidatesBySenses.values()]
}
