import { convertToHiragana, foldKanaBySound } from "../text/kana"
import { containsKanji } from "../text/script"
import { splitReadingByKanji } from "./kanji-readings"
import type { Lexicon } from "./lexicon"
import type { ReadingRange, TextRange } from "./token"

// Whitespace and punctuation, which a reading may keep or omit. % is read aloud.
const SILENT_CHARACTERS = String.raw`\s!-$&-/:-@\[-\`{-~\u2000-\u2bff、。〈-〟・！-／：-＠～`
const KANA_CHARACTERS = "ぁ-ゔァ-ヴー"
const SILENT_PATTERN = new RegExp(`[${SILENT_CHARACTERS}]`, "g")
// A run of kana (group 1), or a run that needs furigana. 1,000人 and "I love you" are one run each.
const RUN_PATTERN = new RegExp(
  `([${KANA_CHARACTERS}]+)|(?:\\w[ ,.'’-](?=\\w)|[^${KANA_CHARACTERS}${SILENT_CHARACTERS}])+`,
  "g"
)
const USUAL_KANA_PER_CHARACTER = 2
const MAX_KANA_PER_CHARACTER = 8
const IRREGULAR_READING_COST = 3
const BEAM_WIDTH = 8

interface Run extends TextRange {
  surface: string
  isKana: boolean
}

/** The readings of the first runs, as a list from the last of them backwards. */
interface Alignment {
  previous: Alignment | null
  /** The length of the reading that these runs account for. */
  readingLength: number
  cost: number
}

function removeSilentText(text: string): string {
  return text.replace(SILENT_PATTERN, "")
}

/** Zero for a reading that the lexicon knows. Otherwise an unusual length costs more. */
function getReadingCost(lexicon: Lexicon, surface: string, reading: string): number {
  const kana = convertToHiragana(reading)
  // A reading may omit or repeat the foreign words of its range.
  if (!containsKanji(surface)) return kana === "" || kana === removeSilentText(surface) ? 0 : 1
  const isKnown =
    lexicon.findEntries(surface)?.some((entry) => entry.reading === kana) ||
    splitReadingByKanji(lexicon, surface, kana)
  return isKnown
    ? 0
    : IRREGULAR_READING_COST + Math.abs(kana.length - surface.length * USUAL_KANA_PER_CHARACTER)
}

/** Returns each index of `foldedReading` at which a run that starts at `startIndex` can end. */
function getEndIndexes(
  foldedReading: string,
  startIndex: number,
  run: Run,
  nextRun?: Run
): number[] {
  if (run.isKana) {
    return foldedReading.startsWith(foldKanaBySound(run.surface), startIndex)
      ? [startIndex + run.surface.length]
      : []
  }
  const minIndex = startIndex + (containsKanji(run.surface) ? 1 : 0)
  if (!nextRun) return minIndex <= foldedReading.length ? [foldedReading.length] : []
  const anchor = nextRun.isKana ? foldKanaBySound(nextRun.surface) : ""
  const maxIndex = Math.min(
    foldedReading.length,
    startIndex + run.surface.length * MAX_KANA_PER_CHARACTER
  )
  const endIndexes: number[] = []
  for (let index = minIndex; index <= maxIndex; index++) {
    if (foldedReading.startsWith(anchor, index)) endIndexes.push(index)
  }
  return endIndexes
}

/** Returns the part of `reading` for each run, by a beam search. Null when the kana do not fit. */
function splitReadingByRun(
  lexicon: Lexicon,
  runs: readonly Run[],
  reading: string
): string[] | null {
  const foldedReading = foldKanaBySound(reading)
  const isAmbiguous = runs.filter(({ isKana }) => !isKana).length > 1
  let alignments: Alignment[] = [{ previous: null, readingLength: 0, cost: 0 }]
  runs.forEach((run, runIndex) => {
    const bestByLength = new Map<number, Alignment>()
    for (const previous of alignments) {
      for (const readingLength of getEndIndexes(
        foldedReading,
        previous.readingLength,
        run,
        runs[runIndex + 1]
      )) {
        const runReading = reading.slice(previous.readingLength, readingLength)
        const cost =
          previous.cost +
          (isAmbiguous && !run.isKana ? getReadingCost(lexicon, run.surface, runReading) : 0)
        if (cost < (bestByLength.get(readingLength)?.cost ?? Infinity)) {
          bestByLength.set(readingLength, { previous, readingLength, cost })
        }
      }
    }
    alignments = [...bestByLength.values()]
      .sort((first, second) => first.cost - second.cost)
      .slice(0, BEAM_WIDTH)
  })

  const parts: string[] = []
  let alignment = alignments.find(({ readingLength }) => readingLength === reading.length)
  if (!alignment) return null
  for (; alignment.previous; alignment = alignment.previous) {
    parts.push(reading.slice(alignment.previous.readingLength, alignment.readingLength))
  }
  return parts.reverse()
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
  const reading = removeSilentText(range.reading)
  if (reading === "") return []
  const runs = Array.from(surface.matchAll(RUN_PATTERN), (match) => ({
    surface: match[0],
    startOffset: range.startOffset + match.index,
    endOffset: range.startOffset + match.index + match[0].length,
    isKana: match[1] !== undefined,
  }))

  const parts = splitReadingByRun(lexicon, runs, reading)
  if (parts) {
    return runs.flatMap((run, runIndex) => {
      const part = parts[runIndex]!
      const hasFurigana = !run.isKana && part !== "" && part !== removeSilentText(run.surface)
      return hasFurigana
        ? { startOffset: run.startOffset, endOffset: run.endOffset, reading: part }
        : []
    })
  }
  const startOffset = runs[0]?.startOffset ?? range.startOffset
  const endOffset = runs.at(-1)?.endOffset ?? range.startOffset + surface.trimEnd().length
  return startOffset < endOffset ? [{ startOffset, endOffset, reading }] : []
}
