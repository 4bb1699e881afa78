import type { LexiconEntry, TokenPartOfSpeech } from "../../src/assets/lexicon-format"
import { getScript } from "../../src/text/script"

export interface LexiconRow extends LexiconEntry {
  surface: string
}

/** Creates the row of a word that does not inflect. */
export function createRow(
  surface: string,
  reading: string,
  partOfSpeech: TokenPartOfSpeech,
  contextId: number,
  cost: number
): LexiconRow {
  return {
    surface,
    reading,
    lemma: surface,
    partOfSpeech,
    isDependent: false,
    hasParticleKana: false,
    contextId,
    cost,
    neighborCosts: undefined,
  }
}

export function getOkurigana(surface: string): string {
  let index = surface.length
  while (getScript(surface, index - 1) === "hiragana") index--
  return surface.slice(index)
}

/** Returns the reading without the okurigana of `surface`: だ for 抱い, and いだ for its homograph. */
export function getStemReading(surface: string, reading: string): string {
  return reading.slice(0, reading.length - getOkurigana(surface).length)
}

/** False for an affix or a counter, whose reading depends on the word that it attaches to. */
export function isFreeWord({ partOfSpeech }: LexiconEntry): boolean {
  return !["prefix", "suffix", "honorific", "counter"].includes(partOfSpeech)
}
