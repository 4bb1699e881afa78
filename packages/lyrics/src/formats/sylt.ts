import type { LyricLine, LyricWord } from "../model"
import { createParseResult, type LyricParseOptions } from "./create-result"
import type { LyricParseResult, ParsedLyrics } from "./result"
import { appendWord, finishWords } from "./words"

export interface SyltEntry {
  text: string
  timestampMs: number
}

const NEWLINE_PATTERN = /[\r\n]+/

function groupIntoLines(entries: readonly SyltEntry[]): SyltEntry[][] {
  if (!entries.some(({ text }) => NEWLINE_PATTERN.test(text)))
    return entries.map((entry) => [entry])
  const groups: SyltEntry[][] = [[]]
  for (const { text, timestampMs } of entries) {
    const parts = text.split(NEWLINE_PATTERN)
    parts.forEach((part, index) => {
      if (index > 0) groups.push([])
      // An entry without text marks an end. The empty side of a newline in other entries does not.
      const isEndMark = index === 0 && text.trim() === ""
      if (part.trim() || isEndMark) groups[groups.length - 1]?.push({ text: part, timestampMs })
    })
  }
  return groups.filter((group) => group.length > 0)
}

function createSegment({ text, timestampMs }: SyltEntry): LyricWord {
  const startMs = Number.isFinite(timestampMs) ? Math.max(0, Math.round(timestampMs)) : null
  return { text, startMs, endMs: null }
}

function createLine(entries: readonly SyltEntry[]): LyricLine {
  const segments = entries.map(createSegment)
  const words: LyricWord[] = []
  for (const segment of segments) appendWord(words, segment)
  const startMs = (words[0] ?? segments[0])?.startMs ?? null
  return { text: finishWords(words), startMs, endMs: null, voice: 1, words }
}

function parseSylt(entries: readonly SyltEntry[]): ParsedLyrics {
  const lines = groupIntoLines(entries).map(createLine)
  if (lines.every(({ words }) => words.length <= 1)) {
    for (const line of lines) line.endMs = line.words.pop()?.endMs ?? null
  }
  return {
    format: "lrc",
    metadata: {},
    sourceLines: lines
      .filter((line) => line.text !== "")
      .map((line, index) => ({ line, lineNumber: index + 1 })),
    gapTimesMs: lines.flatMap((line) => (line.text === "" ? (line.startMs ?? []) : [])),
  }
}

/**
 * Converts the entries of an ID3 SYLT frame. A newline starts a line, and each entry is a word.
 * With no newline in any entry, each entry is a line. The format is "lrc", which holds the same data.
 */
export function parseSyltEntries(
  entries: readonly SyltEntry[],
  options: LyricParseOptions = {}
): LyricParseResult {
  return createParseResult(() => parseSylt(entries), options)
}
