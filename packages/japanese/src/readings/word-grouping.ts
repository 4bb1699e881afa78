import type { LexiconEntry } from "../assets/lexicon-format"
import { getScript } from "../text/script"
import type { Morpheme } from "./morpheme"

// These sets mirror the deinflection rules, so that the dictionary can explain a whole word.
const INFLECTING_AUXILIARIES = createWordSet("ない たい た ます う ぬ ん まい へん ねえ ねぇ")
const INFLECTING_PARTICLES = createWordSet("て で ば たり だり ながら つつ ちゃ じゃ たって")
const VERBS_AFTER_STEM = createWordSet(
  "れる られる せる させる す さす がる すぎる 過ぎる なさる",
  "てる でる てく でく とく どく ちゃう じゃう ちまう じまう"
)
const VERBS_AFTER_TE_FORM = createWordSet("いる る いく ゆく く 行く いける くる みる しまう おく")
const NON_INITIAL_CHARACTERS = "ーぁぃぅぇぉゃゅょァィゥェォャュョ々"

function createWordSet(...wordLists: string[]): Set<string> {
  return new Set(wordLists.flatMap((wordList) => wordList.split(" ")))
}

function isConjugating({ partOfSpeech }: LexiconEntry): boolean {
  return partOfSpeech === "verb" || partOfSpeech === "adjective" || partOfSpeech === "auxiliary"
}

function isAdjectiveStem({ entry, startOffset, endOffset }: Morpheme): boolean {
  return entry.lemma.endsWith("い") && endOffset - startOffset === entry.lemma.length - 1
}

function continuesInflection(previous: Morpheme, { entry, reading }: Morpheme): boolean {
  if (previous.entry.partOfSpeech === "particle") {
    if (previous.reading === "じゃ") return entry.lemma === "ない" && !previous.entry.isDependent
    const isTeForm = previous.entry.isDependent && /^[てで]$/.test(previous.reading)
    return isTeForm && entry.partOfSpeech === "verb" && VERBS_AFTER_TE_FORM.has(entry.lemma)
  }
  if (!isConjugating(previous.entry)) return false
  switch (entry.partOfSpeech) {
    case "auxiliary":
      // The lexicon gives the past だ of 読んだ the lemma た, so the copula だ stays a word.
      return INFLECTING_AUXILIARIES.has(entry.lemma)
    case "particle":
      // After a complete verb, で and じゃ are the copula: 愛してるじゃ足りない.
      return (
        entry.isDependent && INFLECTING_PARTICLES.has(reading) && !previous.reading.endsWith("る")
      )
    case "verb":
      return entry.isDependent && VERBS_AFTER_STEM.has(entry.lemma)
    case "adjective":
      // The negative of an adjective: 高くない.
      return (
        entry.lemma === "ない" &&
        previous.entry.partOfSpeech !== "verb" &&
        previous.reading.endsWith("く")
      )
    case "suffix":
      // 優しさ and 泣きそう, but not the final particle of 泣くさ or 強くさ.
      return entry.lemma === "そう" || (entry.lemma === "さ" && isAdjectiveStem(previous))
    default:
      return false
  }
}

/** A long vowel mark, a small kana or a lone っ cannot start a word: ねぇ, だよー, あっ. */
function continuesSyllable(text: string, previous: Morpheme, morpheme: Morpheme): boolean {
  if (previous.reading === "") return false
  // A mimetic adverb includes its と: ギュッと.
  if (morpheme.reading === "と") return previous.reading.endsWith("っ")
  return (
    morpheme.reading === "っ" || NON_INITIAL_CHARACTERS.includes(text.charAt(morpheme.startOffset))
  )
}

/** Short katakana words match by accident inside others: ガンバレ is not ガン and バレ. */
function continuesKatakana(text: string, previous: Morpheme, morpheme: Morpheme): boolean {
  const offsets = [previous.startOffset, previous.endOffset - 1, morpheme.startOffset]
  return (
    Math.min(previous.reading.length, morpheme.reading.length) <= 2 &&
    offsets.every((offset) => getScript(text, offset) === "katakana")
  )
}

/** Groups morphemes into the words that a learner looks up: 帰れ and ない become 帰れない. */
export function groupMorphemes(text: string, morphemes: readonly Morpheme[]): Morpheme[][] {
  const groups: Morpheme[][] = []
  morphemes.forEach((morpheme, index) => {
    const previous = morphemes[index - 1]
    const isContinuation =
      previous &&
      (continuesInflection(previous, morpheme) ||
        continuesSyllable(text, previous, morpheme) ||
        continuesKatakana(text, previous, morpheme))
    if (isContinuation) groups.at(-1)!.push(morpheme)
    else groups.push([morpheme])
  })
  return groups
}
