/** Splits Japanese text into learner words that cover it in order. */
export type Tokenizer = (text: string) => readonly { startOffset: number; reading: string }[]

/** A sung character. "&" is sung as "and". */
const LETTER_PATTERN = /[\p{L}\p{N}&]\p{M}*/gu
/** Small kana, the prolonged sound mark and half-width voicing marks have no onset of their own. */
const DEPENDENT_KANA_PATTERN = /^[ぁぃぅぇぉっゃゅょゎァィゥェォッャュョヮーｧ-ｰﾞﾟ]/
const UNSPACED_SCRIPT_PATTERN = /[々〆ぁ-ヿ\u3400-\u9fff\uf900-\ufaffｦ-ﾟ\ud840-\ud888]/
const WORD_SEPARATOR_PATTERN = /[\s—…、。，！？]/
/** The part of a gap between letters that belongs to the next letter. */
const LEADING_PUNCTUATION_PATTERN = /\s(\S*)$|([([{“‘«¿¡（［「『【〈《〔]\S*)$/

export interface Letter {
  text: string
  offset: number
  /** Where a unit that begins with this letter starts: before its opening punctuation. */
  unitOffset: number
  /** The punctuation and whitespace since the previous letter. */
  gapText: string
}

export function getLetters(text: string): Letter[] {
  let gapOffset = 0
  return [...text.matchAll(LETTER_PATTERN)].map(({ 0: letterText, index: offset }, index) => {
    const gapText = text.slice(gapOffset, offset)
    gapOffset = offset + letterText.length
    const match = gapText === "" ? null : LEADING_PUNCTUATION_PATTERN.exec(gapText)
    const unitOffset = index === 0 ? 0 : offset - (match?.[1] ?? match?.[2] ?? "").length
    return { text: letterText, offset, unitOffset, gapText }
  })
}

function hasOnset({ text, gapText }: Letter): boolean {
  return gapText !== "" || !DEPENDENT_KANA_PATTERN.test(text)
}

/** Returns the offsets at which `text` can be split so that every part has a sung character. */
export function getCharacterOffsets(text: string): number[] {
  return getLetters(text)
    .slice(1)
    .filter(hasOnset)
    .map((letter) => letter.unitOffset)
}

/**
 * Returns the offsets between the units of `text`. Spaced text splits into words. Kana and kanji
 * split into the words of `tokenize`, or into characters without it.
 */
export function getUnitOffsets(text: string, tokenize?: Tokenizer): number[] {
  const tokenOffsets = tokenize && new Set(tokenize(text).map((token) => token.startOffset))
  return getLetters(text)
    .filter((letter, index, letters) => {
      const previousLetter = letters[index - 1]
      if (!previousLetter) return false
      if (WORD_SEPARATOR_PATTERN.test(letter.gapText)) return true
      if (!UNSPACED_SCRIPT_PATTERN.test(previousLetter.text + letter.text)) return false
      return hasOnset(letter) && (tokenOffsets?.has(letter.offset) ?? true)
    })
    .map((letter) => letter.unitOffset)
}

/** `offsets` must be ascending and inside `text`. */
export function splitAtOffsets(text: string, offsets: readonly number[]): string[] {
  return [0, ...offsets].map((offset, index) => text.slice(offset, offsets[index]))
}
