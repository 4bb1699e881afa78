import { convertToHiragana } from "../text/kana"
import { splitReadingByKanji } from "./kanji-readings"
import type { Lexicon } from "./lexicon"
import type { Furigana, TextRange } from "./token"
import type { Word } from "./word"

function hasOverlap(first: TextRange, second: TextRange): boolean {
  return first.startOffset < second.endOffset && second.startOffset < first.endOffset
}

/** Removes `part` from the start or the end of `whole`. Null unless their readings agree there. */
function subtractFurigana(whole: Furigana, part: Furigana): Furigana | null {
  const remainingLength = whole.reading.length - part.reading.length
  if (remainingLength <= 0) return null
  const wholeKana = convertToHiragana(whole.reading)
  const partKana = convertToHiragana(part.reading)
  const isAtStart = part.startOffset === whole.startOffset && part.endOffset < whole.endOffset
  if (isAtStart && wholeKana.startsWith(partKana)) {
    return { ...whole, startOffset: part.endOffset, reading: whole.reading.slice(-remainingLength) }
  }
  const isAtEnd = part.endOffset === whole.endOffset && part.startOffset > whole.startOffset
  if (isAtEnd && wholeKana.endsWith(partKana)) {
    return {
      ...whole,
      endOffset: part.startOffset,
      reading: whole.reading.slice(0, remainingLength),
    }
  }
  return null
}

/** Splits authored furigana between two words, if the generated reading of either shows where. */
function splitBetweenWords(authored: Furigana, word: Word, nextWord: Word): Furigana[] | null {
  const lastGenerated = word.furigana.find(({ endOffset }) => endOffset === word.endOffset)
  const tail = lastGenerated && subtractFurigana(authored, lastGenerated)
  if (tail) return [subtractFurigana(authored, tail)!, tail]
  const nextGenerated = nextWord.furigana.find(({ startOffset }) => startOffset === word.endOffset)
  const head = nextGenerated && subtractFurigana(authored, nextGenerated)
  return head ? [head, subtractFurigana(authored, head)!] : null
}

/** Returns furigana for the kanji of `generated` that no authored furigana covers. */
function getUncoveredFurigana(
  lexicon: Lexicon,
  text: string,
  generated: Furigana,
  authoredFurigana: readonly Furigana[]
): Furigana[] {
  const overlaps = authoredFurigana.filter((authored) => hasOverlap(authored, generated))
  if (overlaps.length === 0) return [generated]
  const kanjiRun = text.slice(generated.startOffset, generated.endOffset)
  const readings = splitReadingByKanji(lexicon, kanjiRun, generated.reading)
  const remainder = !readings && overlaps.length === 1 && subtractFurigana(generated, overlaps[0]!)
  if (remainder) return [remainder]

  let endOffset = generated.startOffset
  return Array.from(kanjiRun, (kanji, index) => {
    endOffset += kanji.length
    const reading = readings?.[index] ?? lexicon.getKanjiReadings(kanji)[0] ?? ""
    return { startOffset: endOffset - kanji.length, endOffset, reading, isGenerated: true }
  }).filter((part) => part.reading && !overlaps.some((authored) => hasOverlap(authored, part)))
}

/**
 * Replaces generated furigana with authored furigana. Words that share an indivisible authored
 * reading become one word.
 */
export function overlayAuthoredFurigana(
  lexicon: Lexicon,
  text: string,
  words: Word[],
  authoredFurigana: readonly Furigana[]
): Word[] {
  if (authoredFurigana.length === 0) return words
  const wordQueue = [...words]
  const authoredQueue = [...authoredFurigana]
  const results: Word[] = []

  while (wordQueue.length > 0) {
    let word = wordQueue.shift()!
    const ownFurigana: Furigana[] = []
    while (authoredQueue[0] && authoredQueue[0].startOffset < word.endOffset) {
      if (authoredQueue[0].endOffset <= word.endOffset) {
        ownFurigana.push(authoredQueue.shift()!)
        continue
      }
      const parts = splitBetweenWords(authoredQueue[0], word, wordQueue[0]!)
      if (parts) {
        authoredQueue.splice(0, 1, ...parts)
      } else {
        const { endOffset, furigana } = wordQueue.shift()!
        word = { ...word, endOffset, furigana: [...word.furigana, ...furigana] }
      }
    }
    const furigana = word.furigana
      .flatMap((generated) => getUncoveredFurigana(lexicon, text, generated, ownFurigana))
      .concat(ownFurigana)
      .sort((first, second) => first.startOffset - second.startOffset)
    results.push({ ...word, furigana })
  }
  return results
}
