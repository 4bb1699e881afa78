import { decodeText, encodeText } from "./hash-table-format"

export const TOKEN_PARTS_OF_SPEECH = [
  "noun",
  "proper-noun",
  "pronoun",
  "verb",
  "adjective",
  "adverb",
  "adnominal",
  "conjunction",
  "interjection",
  "particle",
  "auxiliary",
  "prefix",
  "suffix",
  "honorific",
  "counter",
  "numeral",
  "foreign",
  "punctuation",
  "whitespace",
] as const

/** A "counter" token includes its numeral (三匹). "foreign" is text in another script. */
export type TokenPartOfSpeech = (typeof TOKEN_PARTS_OF_SPEECH)[number]

/** One reading of one surface form. A lower cost is more likely. */
export interface LexiconEntry {
  /** Hiragana. */
  reading: string
  /** The dictionary form: 帰る for 帰っ. */
  lemma: string
  partOfSpeech: TokenPartOfSpeech
  /** True for a word that continues a verb or adjective, such as いる in 見ている. */
  isDependent: boolean
  /** True when は and へ in the surface are pronounced wa and e, as in こんにちは. */
  hasParticleKana: boolean
  /** IPADIC's index into the connection cost matrix. */
  contextId: number
  cost: number
  /** Costs that apply beside certain text, by the keys of `getNeighborKeys`. */
  neighborCosts: Record<string, number> | undefined
}

// A surface never contains a tab, so these keys cannot collide with one.
export function getConnectionCostsKey(contextId: number): string {
  return `connection\t${contextId}`
}

export function getKanjiReadingsKey(kanji: string): string {
  return `kanji\t${kanji}`
}

const PART_OF_SPEECH_MASK = 0xff
const IS_DEPENDENT_FLAG = 0x100
const HAS_PARTICLE_KANA_FLAG = 0x200
const COST_BIAS = 0x8000
const ENTRY_HEADER_UNIT_COUNT = 4

export interface LexiconRecord {
  /** The code of each character that continues the surface in some word. Others need no read. */
  nextCharacterCodes: Uint16Array
  entries: LexiconEntry[]
}

/**
 * A record is the count of `nextCharacters`, those characters, and the entries. An entry is its
 * context id, cost, flags and text length, then three tab-separated texts.
 */
export function encodeLexiconRecord(
  surface: string,
  nextCharacters: string,
  entries: readonly LexiconEntry[]
): number[] {
  const units = [nextCharacters.length, ...encodeText(nextCharacters)]
  for (const entry of entries) {
    const flags =
      TOKEN_PARTS_OF_SPEECH.indexOf(entry.partOfSpeech) |
      (entry.isDependent ? IS_DEPENDENT_FLAG : 0) |
      (entry.hasParticleKana ? HAS_PARTICLE_KANA_FLAG : 0)
    const fields = [
      entry.reading === surface ? "" : entry.reading,
      entry.lemma === surface ? "" : entry.lemma,
      JSON.stringify(entry.neighborCosts) ?? "",
    ]
    const text = fields.join("\t").trimEnd()
    const biasedCost = Math.min(Math.max(entry.cost + COST_BIAS, 0), 0xffff)
    units.push(entry.contextId, biasedCost, flags, text.length, ...encodeText(text))
  }
  return units
}

export function decodeLexiconRecord(surface: string, units: Uint16Array): LexiconRecord {
  const entries: LexiconEntry[] = []
  let index = 1 + units[0]!
  const nextCharacterCodes = units.subarray(1, index)
  while (index < units.length) {
    const flags = units[index + 2]!
    const textIndex = index + ENTRY_HEADER_UNIT_COUNT
    const endIndex = textIndex + units[index + 3]!
    const fields =
      endIndex === textIndex ? [] : decodeText(units.subarray(textIndex, endIndex)).split("\t")
    entries.push({
      reading: fields[0] || surface,
      lemma: fields[1] || surface,
      partOfSpeech: TOKEN_PARTS_OF_SPEECH[flags & PART_OF_SPEECH_MASK]!,
      isDependent: (flags & IS_DEPENDENT_FLAG) !== 0,
      hasParticleKana: (flags & HAS_PARTICLE_KANA_FLAG) !== 0,
      contextId: units[index]!,
      cost: units[index + 1]! - COST_BIAS,
      neighborCosts: fields[2] ? JSON.parse(fields[2]) : undefined,
    })
    index = endIndex
  }
  return { nextCharacterCodes, entries }
}

export function createLexiconEntry(
  fields: Pick<LexiconEntry, "partOfSpeech" | "contextId" | "cost"> & Partial<LexiconEntry>
): LexiconEntry {
  return {
    reading: fields.reading ?? "",
    lemma: fields.lemma ?? "",
    partOfSpeech: fields.partOfSpeech,
    isDependent: fields.isDependent ?? false,
    hasParticleKana: fields.hasParticleKana ?? false,
    contextId: fields.contextId,
    cost: fields.cost,
    neighborCosts: fields.neighborCosts,
  }
}

/** Ids from IPADIC's left-id.def. `boundary` stands for a line edge, a space or punctuation. */
export const CONTEXT_IDS = {
  boundary: 0,
  interjection: 3,
  period: 8,
  comma: 10,
  adverb: 1281,
  suruNoun: 1283,
  noun: 1285,
  naAdjective: 1287,
  familyName: 1290,
  givenName: 1291,
  numeral: 1295,
  suffix: 1298,
  counter: 1300,
  honorific: 1302,
  pronoun: 1306,
  adverbialNoun: 1314,
  adnominal: 1315,
} as const
