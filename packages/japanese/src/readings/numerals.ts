import { CONTEXT_IDS, createLexiconEntry } from "../assets/lexicon-format"
import { getScript, matchAtIndex } from "../text/script"
import { type Counter, COUNTERS } from "./counters"
import { findKnownWords } from "./known-words"
import type { Lexicon } from "./lexicon"
import { createMorpheme, type Morpheme } from "./morpheme"
import { getNumeralReading } from "./numeral-reading"

const DIGITS = String.raw`(?:\d{1,3}(?:,\d{3}){1,5}|\d{1,30}|[一二三四五六七八九])`
const NUMERAL_PATTERN = new RegExp(
  String.raw`\d{1,16}\.\d{1,16}|[何数幾]10{1,3}[万億]?|[一二][〇一二三四五六七八九]{3}|(?:(?:${DIGITS}|[何数幾])?[十百千万億兆]){1,16}${DIGITS}?|${DIGITS}|[〇零何数幾]`,
  "y"
)

const NUMERAL_ENTRY = createLexiconEntry({
  partOfSpeech: "numeral",
  contextId: CONTEXT_IDS.numeral,
  cost: 3500,
})

const PERCENT_ENTRY = createLexiconEntry({
  reading: "ぱーせんと",
  partOfSpeech: "counter",
  contextId: CONTEXT_IDS.counter,
  cost: 9000,
})

// Keeps 三匹 ahead of the path 三 + 匹, which has the same parts without the sound change.
const COUNTER_BONUS = 1000

/** Returns the numeral at `startOffset`, or an empty string. 何, 数 and 幾 count as digits. */
export function matchNumeral(text: string, startOffset: number): string {
  return matchAtIndex(NUMERAL_PATTERN, text, startOffset)
}

function getCounter(text: string, { startOffset, entry }: Morpheme): Counter {
  const { lemma, reading } = entry
  // 一, 八 and 百 keep their form before a loanword: 1キロ is いちきろ.
  const isLoanword = entry === PERCENT_ENTRY || getScript(text, startOffset) === "katakana"
  const irregularEndings = isLoanword
    ? { 一: `いち${reading}`, 八: `はち${reading}`, 百: `ひゃく${reading}` }
    : undefined
  return COUNTERS[lemma] ?? { reading, irregularEndings }
}

/** Returns the numeral at `startOffset`, alone and joined with each counter that follows it. */
export function findNumerals(lexicon: Lexicon, text: string, startOffset: number): Morpheme[] {
  const numeral = matchNumeral(text, startOffset)
  if (numeral === "") return []
  const endOffset = startOffset + numeral.length
  const connectionCost = lexicon.getConnectionCosts(CONTEXT_IDS.counter)[CONTEXT_IDS.numeral]!

  const words =
    text[endOffset] === "%"
      ? [createMorpheme(PERCENT_ENTRY, endOffset, endOffset + 1)]
      : findKnownWords(lexicon, text, endOffset)
  const morphemes = words
    .filter(({ entry }) => entry.partOfSpeech === "counter")
    .map((counter) => ({
      ...counter,
      startOffset,
      reading: getNumeralReading(numeral, getCounter(text, counter)),
      leftContextId: NUMERAL_ENTRY.contextId,
      cost: NUMERAL_ENTRY.cost + connectionCost + counter.cost - COUNTER_BONUS,
    }))

  // Digits with no Japanese beside them, as in "1, 2, 3 Go!", are usually sung in English.
  const isJapanese = [startOffset - 1, endOffset - 1, endOffset].some(
    (offset) => getScript(text, offset) !== "other"
  )
  if (isJapanese && !"何数幾".includes(numeral)) {
    morphemes.push(
      createMorpheme(NUMERAL_ENTRY, startOffset, endOffset, getNumeralReading(numeral))
    )
  }
  return morphemes
}
