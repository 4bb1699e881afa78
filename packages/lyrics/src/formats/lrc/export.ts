import { hasTimedWords, type LyricDocument, type LyricLine, type LyricWord } from "../../model"
import { getLatestStartMs } from "../line-times"
import { consumeMetadata, createHeader } from "./header"
import { BACKGROUND_TAG_PATTERN, ROW_SEPARATORS } from "./parse"
import { VOICE_PREFIX_PATTERN } from "./row"
import { formatTime, roundTime, TIME_TAG_PATTERN } from "./time-tags"
import { findOriginalIndex, SUNG_LINE_TAG } from "./translations"

export interface LrcExportOptions {
  /** "line" leaves out word tags, for players that would show them as text. */
  timing: "word" | "line"
}

const ROW_SEPARATORS_PATTERN = new RegExp(`[\n${ROW_SEPARATORS.join("")}]`, "g")
const BACKGROUND_TAGS_PATTERN = new RegExp(BACKGROUND_TAG_PATTERN, "gi")
const TAG_AFTER_BRACKET_PATTERN = /(\]\s*)\[(?=\s*\w+\s*[:：])/g
const SYNTAX_CHARACTER_PATTERN = /[[<:@{]/

function toSingleRow(text: string): string {
  return text.replace(ROW_SEPARATORS_PATTERN, " ")
}

function toFullWidth(character: string): string {
  return String.fromCharCode(character.charCodeAt(0) + 0xfee0)
}

function escapeTimeTags(text: string): string {
  return text.replace(TIME_TAG_PATTERN, (tag) => tag.replace(/[[\]<>]/g, toFullWidth))
}

/**
 * LRC has no escape syntax, so a character that would start a tag or end a voice prefix gets its
 * full-width form. The length is unchanged, so that word boundaries still apply.
 */
function escapeText(text: string, isRowStart: boolean): string {
  const row = toSingleRow(text)
  if (!SYNTAX_CHARACTER_PATTERN.test(row)) return row
  const escapedRow = escapeTimeTags(row)
    .replace(BACKGROUND_TAGS_PATTERN, (tag) => tag.replace("[", toFullWidth))
    .replace(VOICE_PREFIX_PATTERN, (prefix) => prefix.replace(":", toFullWidth))
  const content = escapedRow.trim()
  const isMetadata =
    content === SUNG_LINE_TAG || consumeMetadata(content, createHeader()) !== content
  return isRowStart && isMetadata ? escapedRow.replace(/\S/, toFullWidth) : escapedRow
}

function formatMetadataRow(key: string, value = ""): string {
  const escapedValue = escapeTimeTags(toSingleRow(value)).replace(TAG_AFTER_BRACKET_PATTERN, "$1［")
  return `[${key}:${escapedValue.trim()}]`
}

/** Returns the timed words of `line`, each with its share of `text` and the untimed words after it. */
function getTimedWords(line: LyricLine, text: string): LyricWord[] {
  const timedWords: LyricWord[] = []
  let textIndex = 0
  for (const word of line.words) {
    const wordText = text.slice(textIndex, textIndex + word.text.length)
    textIndex += wordText.length
    const previousWord = timedWords[timedWords.length - 1]
    if (previousWord && (word.startMs === null || wordText.trim() === "")) {
      previousWord.text += wordText
    } else {
      timedWords.push({ text: wordText, startMs: word.startMs ?? line.startMs, endMs: word.endMs })
    }
  }
  return timedWords
}

/** Returns `line` as LRC will hold it: escaped, with line times rounded and only timed words. */
function prepareLine(line: LyricLine, { timing }: LrcExportOptions): LyricLine {
  const startMs = line.startMs === null ? null : roundTime(line.startMs)
  const isTimed = startMs !== null
  const text = escapeText(line.text, !isTimed)
  return {
    text: text.trim(),
    startMs,
    endMs: isTimed && line.endMs !== null ? roundTime(line.endMs) : null,
    voice: line.voice,
    isBackground: line.isBackground,
    translation: isTimed && line.translation ? escapeText(line.translation, false).trim() : "",
    words: isTimed && timing === "word" && hasTimedWords(line) ? getTimedWords(line, text) : [],
  }
}

function formatLineTag(timeMs: number | null): string {
  return timeMs === null ? "" : `[${formatTime(timeMs)}]`
}

function formatWord({ text, startMs, endMs }: LyricWord): string {
  const startTag = `<${formatTime(startMs ?? 0)}>`
  if (endMs === null) return startTag + text
  const sungText = text.trimEnd()
  return `${startTag}${sungText}<${formatTime(endMs)}>${text.slice(sungText.length)}`
}

function formatRow(line: LyricLine, content: string, hasVoices: boolean): string {
  const voicedContent = hasVoices ? `v${line.voice}: ${content}` : content
  return (
    formatLineTag(line.startMs) + (line.isBackground ? `[bg: ${voicedContent}]` : voicedContent)
  )
}

interface LineContext {
  hasVoices: boolean
  /** Whether all lines start at zero, which import would take for untimed lyrics. */
  hasOnlyZeroTimes: boolean
  previousStartMs: number | null
  nextStartMs: number
}

function isMistakenForTranslation(line: LyricLine, context: LineContext): boolean {
  if (line.startMs === null) return false
  if (context.hasOnlyZeroTimes || line.startMs === context.previousStartMs) return true
  return !!line.translation && findOriginalIndex([line, { text: line.translation, words: [] }]) > 0
}

/** Every player understands a timed blank row, but it ends whichever lines start last before it. */
function canEndWithBlankRow(line: LyricLine, context: LineContext): boolean {
  return (
    line.endMs !== null &&
    line.startMs !== context.previousStartMs &&
    line.endMs > roundTime(getLatestStartMs(line)) &&
    line.endMs <= context.nextStartMs
  )
}

function formatLineRows(line: LyricLine, context: LineContext): string[] {
  const content = line.words.length > 0 ? line.words.map(formatWord).join("") : line.text
  const endTag = formatLineTag(line.endMs)
  const hasBlankRow = canEndWithBlankRow(line, context)

  const rows = isMistakenForTranslation(line, context) ? [SUNG_LINE_TAG] : []
  rows.push(formatRow(line, hasBlankRow ? content : content + endTag, context.hasVoices))
  if (line.translation) rows.push(formatRow(line, line.translation, context.hasVoices))
  if (hasBlankRow) rows.push(endTag)
  return rows
}

/** Returns LRC from which `parseLyricText` restores the text, order, voices and times to 10 ms. */
export function exportLrc(document: LyricDocument, options: LrcExportOptions): string {
  const lines = document.lines
    .map((line) => prepareLine(line, options))
    .filter((line) => line.text !== "")
  const startTimesMs = lines.map((line) => line.startMs).filter((startMs) => startMs !== null)
  const hasVoices = lines.some((line) => line.voice !== 1)
  const hasOnlyZeroTimes = startTimesMs.every((startMs) => startMs === 0)

  // Both tags are written even when empty, so that no lyric can make the file look like JSON or XML.
  const rows = [formatMetadataRow("ti", document.title), formatMetadataRow("ar", document.artist)]
  if (document.album) rows.push(formatMetadataRow("al", document.album))
  let timedIndex = 0
  for (const line of lines) {
    const previousStartMs = startTimesMs[timedIndex - 1] ?? null
    const nextStartMs = startTimesMs[timedIndex + 1] ?? Infinity
    rows.push(
      ...formatLineRows(line, { hasVoices, hasOnlyZeroTimes, previousStartMs, nextStartMs })
    )
    if (line.startMs !== null) timedIndex++
  }
  return `${rows.join("\n")}\n`
}
