import type { Analyzer, Token } from "@utaori/japanese"
import type { LyricLine } from "@utaori/lyrics"
import { getAuthoredReadings } from "@utaori/lyrics/readings"
import { chunk } from "es-toolkit/array"
import { delay } from "es-toolkit/promise"

const LINES_PER_TASK = 4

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

/** Returns the tokens of all `lines`. It yields between small batches, so that touches get through. */
export async function analyzeLines(
  analyzer: Analyzer,
  lines: readonly LyricLine[],
  signal?: AbortSignal
): Promise<Token[]> {
  const tokens: Token[] = []
  for (const batch of chunk(lines, LINES_PER_TASK)) {
    if (!batch.every((line) => tokensByLine.has(line))) await delay(0, { signal })
    tokens.push(...batch.flatMap((line) => getLineTokens(analyzer, line)))
  }
  return tokens
}
