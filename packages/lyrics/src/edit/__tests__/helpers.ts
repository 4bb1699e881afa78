import { applySplice, prepareLine } from ".."
import { parseLyricText } from "../../formats"

const READINGS = { 今夜: "こんや", 帰れない: "かえれない", 君: "きみ", 星空: "ほしぞら" }

/** Knows a few words, and makes every other character a token. */
export function tokenize(text) {
  return [...text.matchAll(/今夜|帰れない|まだ|星空|./gu)].map((match) => ({
    startOffset: match.index,
    reading: READINGS[match[0]] ?? match[0],
  }))
}

export function createLines(lyricText) {
  return parseLyricText(lyricText).document.lines.map((line) => prepareLine(line, tokenize))
}

export function applyStamp(lines, result) {
  if (!result.ok) throw new Error(`stamp was refused: ${result.error}`)
  return applySplice(lines, result.splice)
}

export function createPosition(lineIndex, wordIndex, edge = "start") {
  return { lineIndex, wordIndex, edge }
}

export function getWordFields(line, fieldName) {
  return line.words.map((word) => word[fieldName])
}
