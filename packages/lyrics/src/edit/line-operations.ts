import { shiftLine } from "../formats/line-times"
import type { LyricLine, Voice } from "../model"
import { type LineSplice, replaceAllLines } from "./splice"
import type { Tokenizer } from "./text-units"
import { prepareLine } from "./units"

export function createLine(text: string, voice: Voice, tokenize?: Tokenizer): LyricLine {
  return prepareLine({ text, voice, startMs: null, endMs: null, words: [] }, tokenize)
}

export function clearLineTiming(line: LyricLine): LyricLine {
  const words = line.words.map((word) => ({ ...word, startMs: null, endMs: null }))
  return { ...line, startMs: null, endMs: null, words }
}

export function getFirstStartMs(lines: readonly LyricLine[]): number | null {
  return lines.find((line) => line.startMs !== null)?.startMs ?? null
}

/** Moves every tag by `shiftMs`, or by less if the first tag would become negative. */
export function shiftAllTags(lines: readonly LyricLine[], shiftMs: number): LineSplice {
  const limitedShiftMs = Math.max(shiftMs, -(getFirstStartMs(lines) ?? 0))
  return replaceAllLines(lines, (line) => shiftLine(line, limitedShiftMs))
}
