import type { Inflection } from "../deinflection/inflection"
import { containsKanji } from "../text/script"
import type { Candidate } from "./candidates"
import { agreesWithToken, findPartOfSpeech, type PartOfSpeech } from "./part-of-speech"
import { findReading, type WordContext } from "./ranking"

export interface DictionaryMatch {
  entryId: number
  /** The text that the entry explains: the whole word, or a part such as 匹 of 三匹. */
  surface: string
  baseForm: string
  /** The reading of `baseForm`. */
  reading: string
  otherReadings: string[]
  /** The parts of speech of the first sense. */
  partsOfSpeech: PartOfSpeech[]
  /** From the base form outwards: 帰れない is potential, then negative. */
  inflections: Inflection[]
  /** At most five, with those that fit the word's role in the line first. */
  senses: string[]
}

interface Sense {
  text: string
  tags: string[]
}

const MAX_SENSE_COUNT = 5
const GRAMMATICAL_ROLES = ["particle", "auxiliary"] as const

function selectSenses({ entry, conjugationClass }: Candidate, context: WordContext): Sense[] {
  const senses = entry.senses.map((text, index) => ({
    text,
    tags: entry.sensePos?.[index] ?? entry.pos,
  }))
  const roles = context.partOfSpeech ? [context.partOfSpeech] : GRAMMATICAL_ROLES
  const isPreferred = ({ tags }: Sense): boolean =>
    conjugationClass
      ? tags.includes(conjugationClass)
      : roles.some((role) => agreesWithToken(tags, role))
  const sortedSenses = [
    ...senses.filter(isPreferred),
    ...senses.filter((sense) => !isPreferred(sense)),
  ]

  // Without a line, 点 may be the counter, which is its eighth sense.
  const counterIndex = sortedSenses.findIndex(({ tags }) => agreesWithToken(tags, "counter"))
  if (!context.partOfSpeech && counterIndex >= MAX_SENSE_COUNT) {
    sortedSenses[MAX_SENSE_COUNT - 1] = sortedSenses[counterIndex]!
  }
  return sortedSenses.slice(0, MAX_SENSE_COUNT)
}

export function createMatch(candidate: Candidate, context: WordContext): DictionaryMatch {
  const { entry, surface, inflections } = candidate
  const reading =
    findReading(candidate, context) ?? findReading(candidate, {}) ?? entry.readings[0]!
  const senses = selectSenses(candidate, context)
  return {
    entryId: entry.id,
    surface,
    // A learner who taps した needs する, not its rare spelling 為る.
    baseForm: entry.isUsuallyKana && !containsKanji(candidate.baseForm) ? reading : entry.headword,
    reading,
    otherReadings: entry.readings.filter((otherReading) => otherReading !== reading),
    partsOfSpeech: [...new Set(senses[0]!.tags.flatMap((tag) => findPartOfSpeech(tag) ?? []))],
    inflections,
    senses: senses.map(({ text }) => text),
  }
}
