import { isPartOfSpeechTag } from "../../src/dictionary/part-of-speech"
import { HIDDEN_TAGS, IRREGULAR_SPELLING_TAGS, RARE_SENSE_TAGS, TAG_NOTES } from "./edict-tags"
import { readEdrdgLines } from "./edrdg-file"

interface EdictSense {
  text: string
  posTags: string[]
}

/** One spelling of a word with one of its readings. */
export interface EdictRow {
  headword: string
  reading: string
  senses: EdictSense[]
  isCommon: boolean
  isUsuallyKana: boolean
  isIrregularSpelling: boolean
  isRare: boolean
  /** True when usual-senses.tsv names this row as what its reading usually means. */
  isUsualForReading: boolean
}

interface TaggedGlosses {
  tags: string[]
  glosses: string[]
}

const ROW_PATTERN = /^(\S+) (?:\[(\S+)\] )?\/(.*)$/
const LEADING_TAGS_PATTERN = /^\(([^() ]+)\) ?/
const SENSE_NUMBER_PATTERN = /^\d\d?$/
// The source of a loanword: (fre: avec), (wasei: home dress).
const ETYMOLOGY_PATTERN = / ?\((?!lit:|esp:|usu:|fig:)(?:[a-z]{3}|wasei):(?:[^()]|\([^()]*\))*\)/g

function isKnownTag(tag: string): boolean {
  return (
    isPartOfSpeechTag(tag) ||
    SENSE_NUMBER_PATTERN.test(tag) ||
    TAG_NOTES.has(tag) ||
    HIDDEN_TAGS.has(tag) ||
    IRREGULAR_SPELLING_TAGS.has(tag)
  )
}

/** Splits "(n) (5) (from) memory" into the tags n and 5 and the gloss "(from) memory". */
function parseField(field: string): { tags: string[]; gloss: string } {
  const match = LEADING_TAGS_PATTERN.exec(field)
  const tags = match?.[1]!.split(",")
  if (!match || !tags?.every(isKnownTag)) {
    return { tags: [], gloss: field.replace(ETYMOLOGY_PATTERN, "").trim() }
  }
  const remainder = parseField(field.slice(match[0].length))
  return { tags: [...tags, ...remainder.tags], gloss: remainder.gloss }
}

function parseSenses(body: string): TaggedGlosses[] {
  const senses: TaggedGlosses[] = []
  for (const { tags, gloss } of body.split("/").map(parseField)) {
    if (senses.length === 0 || tags.includes(String(senses.length + 1)))
      senses.push({ tags, glosses: [] })
    if (gloss !== "") senses.at(-1)!.glosses.push(gloss)
  }
  return senses.filter(({ glosses }) => glosses.length > 0)
}

function formatSense({ tags, glosses }: TaggedGlosses): EdictSense {
  const notes = tags.flatMap((tag) => TAG_NOTES.get(tag) ?? [])
  const noteText = notes.length > 0 ? ` (${notes.join(", ")})` : ""
  return { text: glosses.join("; ") + noteText, posTags: tags.filter(isPartOfSpeechTag) }
}

export function parseEdictRow(line: string): EdictRow {
  const match = ROW_PATTERN.exec(line)
  if (!match) throw new SyntaxError(`line must be an EDICT row, received ${line}`)
  const [, headword = "", reading = headword, body = ""] = match
  const senses = parseSenses(body)
  const firstTags = senses[0]?.tags ?? []
  return {
    headword,
    reading,
    senses: senses.map(formatSense),
    isCommon: body.endsWith("/(P)/"),
    isUsualForReading: false,
    isUsuallyKana: firstTags.includes("uk"),
    isIrregularSpelling: firstTags.some((tag) => IRREGULAR_SPELLING_TAGS.has(tag)),
    isRare: senses.every(({ tags }) => tags.some((tag) => RARE_SENSE_TAGS.has(tag))),
  }
}

export function readEdict(): EdictRow[] {
  return readEdrdgLines("edict.gz")
    .map(parseEdictRow)
    .filter(({ senses }) => senses.length > 0)
}
