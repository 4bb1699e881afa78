import { hasJapaneseScript, KANA_PATTERN, KANJI_PATTERN } from "../../language"
import type { LyricLine } from "../../model"
import { hasIncreasingStartTimes } from "../line-times"
import type { SourceLine } from "../result"
import { TRANSLATION_SEPARATOR } from "../words"

export interface LrcSourceLine extends SourceLine {
  hasVoiceMarker: boolean
  /** Set by `SUNG_LINE_TAG`: the line is neither a translation nor romaji. */
  isSung: boolean
}

/** Exported on the row above a line that would otherwise be imported as a translation. */
export const SUNG_LINE_TAG = "[utaori:line]"

type LineGroup = [LrcSourceLine, ...LrcSourceLine[]]

const LATIN_WORD_PATTERN = /[a-zÀ-ɏ]+/g
const ROMAJI_SYLLABLE_PATTERN =
  /(?:t?ch|cch|s?sh|t?ts|dz|([bdfgjkprstz])\1?y?|[hmnv]y?|[wy])?[aiueoāīūēōâîûêô]|n|m(?=[bmp])/g
const MIN_ROMAJI_LETTER_SHARE = 0.8
const MIN_LAYOUT_VOTE_SHARE = 1 / 3

/** Returns the first text that is Japanese syllables in Latin letters, apart from `original`'s words. */
function findRomaji(lines: readonly { text: string }[], original: string): string | undefined {
  if (!hasJapaneseScript(original)) return undefined
  const sharedWords = new Set(original.toLowerCase().match(LATIN_WORD_PATTERN))
  return lines.find(({ text }) => {
    if (hasJapaneseScript(text)) return false
    const words = text.toLowerCase().match(LATIN_WORD_PATTERN) ?? []
    const ownWords = words.filter((word) => !sharedWords.has(word))
    const romajiWords = ownWords.filter((word) => word.replace(ROMAJI_SYLLABLE_PATTERN, "") === "")
    return romajiWords.join("").length / ownWords.join("").length >= MIN_ROMAJI_LETTER_SHARE
  })?.text
}

function getLines(group: LineGroup): LyricLine[] {
  return group.map(({ line }) => line)
}

/** Returns the index of the original among lines with one start time, or -1 without evidence. */
export function findOriginalIndex(lines: readonly Pick<LyricLine, "text" | "words">[]): number {
  const wordTimedLines = lines.filter((line) => line.words.length > 0)
  const kanaLine = lines.find((line) => KANA_PATTERN.test(line.text))
  const onlyWordTimedLine = wordTimedLines.length === 1 ? wordTimedLines[0] : undefined
  const original = onlyWordTimedLine ?? kanaLine
  if (original) return lines.indexOf(original)

  const kanjiLine = lines.find((line) => KANJI_PATTERN.test(line.text))
  const hasRomaji = kanjiLine && findRomaji(lines, kanjiLine.text)
  return hasRomaji ? lines.indexOf(kanjiLine) : -1
}

/** A line without a voice marker joins the latest group at its time, whatever that group's voice. */
function groupByStartTime(sourceLines: readonly LrcSourceLine[]): LineGroup[] {
  const groups: LineGroup[] = []
  const groupByKey = new Map<string, LineGroup>()
  for (const sourceLine of sourceLines) {
    const { startMs, voice, isBackground } = sourceLine.line
    const timeKey = `${startMs} ${isBackground}`
    const voiceKey = `${timeKey} ${voice}`
    const group = groupByKey.get(sourceLine.hasVoiceMarker || isBackground ? voiceKey : timeKey)
    if (group && startMs !== null && !sourceLine.isSung) {
      group.push(sourceLine)
    } else {
      const newGroup: LineGroup = [sourceLine]
      groups.push(newGroup)
      groupByKey.set(timeKey, newGroup).set(voiceKey, newGroup)
    }
  }
  return groups
}

/** Returns the index at which the file usually has its originals, for groups without kana. */
function findUsualOriginalIndex(groups: readonly LineGroup[]): number {
  const votes = groups
    .filter((group) => group.length > 1)
    .map((group) => (group[0].isSung ? 0 : findOriginalIndex(getLines(group))))
  const voteCounts = [0, 1, 2].map((index) => votes.filter((vote) => vote === index).length)
  const maxVoteCount = Math.max(...voteCounts)
  return maxVoteCount > votes.length * MIN_LAYOUT_VOTE_SHARE ? voteCounts.indexOf(maxVoteCount) : 0
}

/** In a file without romaji, a short translation such as "I see" can still look like it. */
function hasRomajiRows(groups: readonly LineGroup[]): boolean {
  const votes = groups.flatMap((group) => {
    const original = group.length > 1 && group.find(({ line }) => hasJapaneseScript(line.text))
    return original ? [findRomaji(getLines(group), original.line.text)] : []
  })
  return votes.filter(Boolean).length >= votes.length * MIN_LAYOUT_VOTE_SHARE
}

function selectOriginal(group: LineGroup, usualIndex: number): LrcSourceLine {
  if (group[0].isSung) return group[0]
  const candidate = group[findOriginalIndex(getLines(group))]
  // Kanji beside romaji is weak evidence: "I see" beside its Chinese translation looks the same.
  const isCertain = candidate && (candidate.line.words[0] || KANA_PATTERN.test(candidate.line.text))
  return (isCertain ? candidate : group[usualIndex]) ?? group[0]
}

function mergeGroup(group: LineGroup, usualIndex: number, hasRomaji: boolean): SourceLine {
  const original = selectOriginal(group, usualIndex)
  const { line } = original
  const otherTexts = new Set(group.map((member) => member.line.text))
  otherTexts.delete(line.text)

  const romaji = hasRomaji && findRomaji(getLines(group), line.text)
  if (romaji) {
    line.romaji = romaji
    otherTexts.delete(romaji)
  }
  if (otherTexts.size > 0) line.translation = [...otherTexts].join(TRANSLATION_SEPARATOR)
  line.voice = group[0].line.voice
  return original
}

/** Merges the lines of one voice and start time into an original with romaji and a translation. */
export function mergeTranslations(sourceLines: LrcSourceLine[]): SourceLine[] {
  if (hasIncreasingStartTimes(sourceLines)) return sourceLines
  const groups = groupByStartTime(sourceLines)
  const usualIndex = findUsualOriginalIndex(groups)
  const hasRomaji = hasRomajiRows(groups)
  return groups.map((group) =>
    group.length === 1 ? group[0] : mergeGroup(group, usualIndex, hasRomaji)
  )
}
