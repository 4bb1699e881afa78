import type { ByteSource } from "../assets/byte-source"
import type { TokenPartOfSpeech } from "../assets/lexicon-format"
import { normalizeLine } from "../text/normalize-line"
import { createAuthoredFurigana, favorAuthoredReadings } from "./authored-readings"
import { overlayAuthoredFurigana } from "./furigana-overlay"
import { buildLattice } from "./lattice"
import { type Lexicon, openLexicon } from "./lexicon"
import type { Morpheme } from "./morpheme"
import { convertToRomaji } from "./romaji"
import type { AuthoredReading, Token } from "./token"
import { findBestPath } from "./viterbi"
import { createWord, spellWord } from "./word"
import { groupMorphemes } from "./word-grouping"

export interface Analyzer {
  /** Returns tokens that cover all of `text` in order. Pass a whole line, never a timed unit. */
  analyzeLine(text: string, authoredReadings?: readonly AuthoredReading[]): Token[]
}

const NON_JAPANESE_PARTS_OF_SPEECH: TokenPartOfSpeech[] = ["foreign", "punctuation", "whitespace"]

/** Returns `text` with the particles は and へ spelled as they sound. */
function respellParticles(text: string, morphemes: readonly Morpheme[]): string {
  return morphemes
    .map(({ startOffset, endOffset, entry }) => {
      const surface = text.slice(startOffset, endOffset)
      return entry.hasParticleKana
        ? surface.replace(/[はハ](?!.*は)/, "わ").replace(/[へヘ]$/, "え")
        : surface
    })
    .join("")
}

function analyzeLine(
  lexicon: Lexicon,
  line: string,
  authoredReadings: readonly AuthoredReading[]
): Token[] {
  const normalizedLine = normalizeLine(line)
  const { text, offsets } = normalizedLine
  const authoredFurigana = createAuthoredFurigana(lexicon, normalizedLine, authoredReadings)
  const lattice = buildLattice(lexicon, text)
  favorAuthoredReadings(lattice, authoredFurigana)
  const morphemes = findBestPath(lexicon, lattice, text.length)
  const generatedWords = groupMorphemes(text, morphemes).map((group) =>
    createWord(lexicon, text, group)
  )
  const words = overlayAuthoredFurigana(lexicon, text, generatedWords, authoredFurigana)
  const wordTexts = words.map(({ startOffset, endOffset }) => text.slice(startOffset, endOffset))
  const respelledText = respellParticles(text, morphemes)
  const pronunciations = words.map((word) =>
    word.furigana.length === 0 && NON_JAPANESE_PARTS_OF_SPEECH.includes(word.entry.partOfSpeech)
      ? ""
      : spellWord(respelledText, word)
  )

  return words.map((word, index) => {
    const { partOfSpeech, lemma } = word.entry
    const startOffset = offsets[word.startOffset]!
    const endOffset = offsets[word.endOffset]!
    const surface = line.slice(startOffset, endOffset)
    const pronunciation = pronunciations[index]!
    return {
      surface,
      startOffset,
      endOffset,
      reading: pronunciation === "" ? surface : spellWord(text, word),
      romaji: convertToRomaji(pronunciation, pronunciations[index + 1]),
      canLookUp: !NON_JAPANESE_PARTS_OF_SPEECH.includes(partOfSpeech),
      partOfSpeech,
      lemma: lemma || surface,
      furigana: word.furigana.map((furigana) => ({
        ...furigana,
        startOffset: offsets[furigana.startOffset]!,
        endOffset: offsets[furigana.endOffset]!,
      })),
      lineContext: { words: wordTexts, wordIndex: index },
    }
  })
}

export function createAnalyzer(lexicon: Lexicon): Analyzer {
  return {
    analyzeLine: (text, authoredReadings = []) => analyzeLine(lexicon, text, authoredReadings),
  }
}

/** Opens lexicon.bin. Throws `JapaneseAssetError` when it is missing, truncated or damaged. */
export function openAnalyzer(lexiconSource: ByteSource): Analyzer {
  return createAnalyzer(openLexicon(lexiconSource))
}
