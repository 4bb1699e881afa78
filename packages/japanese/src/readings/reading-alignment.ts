import { convertToHiragana } from "../text/kana"
import { splitReadingByKanji } from "./kanji-readings"
import type { Lexicon } from "./lexicon"
import type { ReadingRange } from "./token"

// Whitespace and punctuation, which a reading may keep or omit.
const SILENT_CHARACTERS = String.raw`\s!-/:-@\[-\`{-~\u2000-\u2bff、。〈-〟・！-／：-＠～`
const KANA_CHARACTERS = "ぁ-ゔァ-ヴー"
const SILENT_PATTERN = new RegExp(`[${SILENT_CHARACTERS}]`, "g")
// A run of kana (group 1), or a run that needs furigana. 1,000人 and "I love you" are one run each.
const RUN_PATTERN = new RegExp(
  `([${KANA_CHARACTERS}]+)|(?:\\w[ ,.'’-](?=\\w)|[^${KANA_CHARACTERS}${SILENT_CHARACTERS}])+`,
  "g"
)
// An author may spell kana by sound: 君は as きみわ.
const KANA_BY_SOUND: Record<string, string> = { は: "わ", へ: "え", を: "お", ぢ: "じ", づ: "ず" }
const MAX_KANA_PER_CHARACTER = 12
const BEAM_WIDTH = 24

interface Alignment {
  ranges: ReadingRange[]
  /** The length of the reading that `ranges` and the kana between them account for. */
  readingLength: number
  /** The number of `ranges` whose reading consists of readings of their kanji. */
  regularCount: number
}

function foldKana(kana: string): string {
  return convertToHiragana(kana).replace(/[はへをぢづ]/g, (character) => KANA_BY_SOUND[character]!)
}

/**
 * Distributes the reading of a range over its kanji, using the kana in the text as anchors:
 * 言い訳 read いいわけ gives い for 言 and わけ for 訳. Where the anchors allow several results
 * (物の怪 read もののけ), the kanji's own readings decide. When they allow none, the whole range
 * takes the whole reading.
 */
export function alignReading(lexicon: Lexicon, text: string, range: ReadingRange): ReadingRange[] {
  const surface = text.slice(range.startOffset, range.endOffset)
  if (surface === range.reading) return []
  const reading = range.reading.replace(SILENT_PATTERN, "")
  if (reading === "") return []
  const foldedReading = foldKana(reading)
  const runs = [...surface.matchAll(RUN_PATTERN)]
  const isAmbiguous = runs.filter((run) => !run[1]).length > 1

  function extendAlignment(alignment: Alignment, runIndex: number): Alignment[] {
    const run = runs[runIndex]!
    const startIndex = alignment.readingLength
    if (run[1]) {
      const isMatch = foldedReading.startsWith(foldKana(run[1]), startIndex)
      return isMatch ? [{ ...alignment, readingLength: startIndex + run[1].length }] : []
    }
    const startOffset = range.startOffset + run.index
    const endOffset = startOffset + run[0].length
    return getRunEndIndexes(startIndex, runIndex).map((endIndex) => {
      const runReading = reading.slice(startIndex, endIndex)
      const isRegular =
        isAmbiguous && splitReadingByKanji(lexicon, run[0], convertToHiragana(runReading))
      return {
        ranges: [...alignment.ranges, { startOffset, endOffset, reading: runReading }],
        readingLength: endIndex,
        regularCount: alignment.regularCount + (isRegular ? 1 : 0),
      }
    })
  }

  function getRunEndIndexes(startIndex: number, runIndex: number): number[] {
    const nextRun = runs[runIndex + 1]
    if (!nextRun) return startIndex < reading.length ? [reading.length] : []
    const anchor = foldKana(nextRun[1] ?? "")
    const maxLength = runs[runIndex]![0].length * MAX_KANA_PER_CHARACTER
    const maxIndex = Math.min(reading.length - 1, startIndex + maxLength)
    const endIndexes: number[] = []
    for (let index = startIndex + 1; index <= maxIndex; index++) {
      if (foldedReading.startsWith(anchor, index)) endIndexes.push(index)
    }
    return endIndexes
  }

  let alignments: Alignment[] = [{ ranges: [], readingLength: 0, regularCount: 0 }]
  for (let runIndex = 0; runIndex < runs.length; runIndex++) {
    alignments = alignments
      .flatMap((alignment) => extendAlignment(alignment, runIndex))
      .sort((first, second) => second.regularCount - first.regularCount)
      .slice(0, BEAM_WIDTH)
  }
  const bestAlignment = alignments.find(({ readingLength }) => readingLength === reading.length)
  if (bestAlignment) return bestAlignment.ranges

  const lastRun = runs.at(-1)
  const startOffset = range.startOffset + (runs[0]?.index ?? 0)
  const length = lastRun ? lastRun.index + lastRun[0].length : surface.trimEnd().length
  return length === 0 ? [] : [{ startOffset, endOffset: range.startOffset + length, reading }]
}
