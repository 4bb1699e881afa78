import type { Analyzer, Token } from "@utaori/japanese"
import type { LyricLine } from "@utaori/lyrics"
import { getAuthoredReadings } from "@utaori/lyrics/readings"

// Lines are immutable, and every analyzer reads the same lexicon.
const tokensByLine = new WeakMap<LyricLine, readonly Token[]>()

/** `language` is a BCP 47 tag. */
export function isJapanese(language: string): boolean {
  return /^ja(-|$)/i.test(language)
}

/** Analyzes `line` once, with its authored readings. Throws if the lexicon is damaged. */
export function getLineTokens(analyzer: Analyzer, line: LyricLine): readonly Token[] {
  let tokens = tokensByLine.get(line)
  if (!tokens) {
    tokens = analyzer.analyzeLine(line.text, getAuthoredReadings(line.words))
    tokensByLine.set(line, tokens)
  }
  return tokens
}
