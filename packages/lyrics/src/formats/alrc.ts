import { z } from "zod"

import { type LyricLine, type LyricWord, type Voice, VOICES } from "../model"
import {
  type AlrcFile,
  alrcFileSchema,
  type AlrcLine,
  type AlrcWord,
  BACKGROUND_STYLE_TYPE,
} from "./alrc-schema"
import { assertLineCount, assertLineLength } from "./limit-checks"
import { setMetadataField } from "./metadata"
import { type LyricMetadata, LyricParseError, type ParsedLyrics, type SourceLine } from "./result"
import { createVoiceAllocator } from "./voices"
import { TRANSLATION_SEPARATOR } from "./words"

const VOICE_STYLE_PATTERN = /^v([1-4])(?:_bg)?$/
const BACKGROUND_STYLE_PATTERN = /^v[1-4]_bg$/

const rootSchema = z.object({ l: z.instanceof(Array) })

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch (error) {
    throw new LyricParseError("damaged_file", `file is damaged JSON: ${String(error)}`)
  }
}

function validateFile(json: unknown): AlrcFile {
  const root = rootSchema.safeParse(json)
  if (!root.success) {
    throw new LyricParseError("unsupported_format", 'JSON file is not ALRC: it has no "l" array')
  }
  assertLineCount(root.data.l.length)
  const file = alrcFileSchema.safeParse(json)
  if (file.success) return file.data
  const [issue] = file.error.issues
  throw new LyricParseError(
    "damaged_file",
    `ALRC file is damaged at ${issue?.path.join(".")}: ${issue?.message}`
  )
}

function readTime(timeMs: number | null | undefined): number | null {
  return typeof timeMs === "number" ? Math.max(0, Math.round(timeMs)) : null
}

function readWord(entry: AlrcWord): LyricWord {
  const word: LyricWord = {
    text: entry.w,
    startMs: readTime(entry.f),
    endMs: entry.isEndDerived ? null : readTime(entry.t),
  }
  if (typeof entry.reading === "string") word.reading = entry.reading
  if (typeof entry.l === "string") word.romaji = entry.l
  if (typeof entry.isReadingGenerated === "boolean") {
    word.isReadingGenerated = entry.isReadingGenerated
  }
  return word
}

/**
 * Extends `words` in place with the spaces and punctuation that only `lineText` has. Returns false,
 * and changes nothing, when `lineText` does not contain the words in order.
 */
function alignWords(words: LyricWord[], lineText: string): boolean {
  const startIndexes: number[] = []
  let searchIndex = 0
  for (const word of words) {
    const wordText = word.text.trim()
    const startIndex = lineText.indexOf(wordText, searchIndex)
    if (startIndex < 0) return false
    startIndexes.push(startIndexes.length === 0 ? 0 : startIndex)
    searchIndex = startIndex + wordText.length
  }
  words.forEach((word, index) => {
    word.text = lineText.slice(startIndexes[index], startIndexes[index + 1])
  })
  return true
}

function readLine(entry: AlrcLine): LyricLine {
  const words = (entry.partialWords ?? entry.w ?? []).filter((word) => word !== null).map(readWord)
  const line: LyricLine = {
    text: entry.tx ?? "",
    startMs: readTime(entry.f ?? entry.w?.[0]?.f),
    endMs: readTime(entry.t),
    voice: 1,
    words,
  }
  if (typeof entry.tr === "string") line.translation = entry.tr
  if (typeof entry.lt === "string") line.romaji = entry.lt

  const wordText = words.map((word) => word.text).join("")
  if (words.length > 0 && wordText !== line.text && !alignWords(words, line.text)) {
    // The words are what is sung. A `tx` that says something else stays visible below them.
    if (!wordText.includes(line.text.trim())) {
      line.translation = [line.text, line.translation].filter(Boolean).join(TRANSLATION_SEPARATOR)
    }
    line.text = wordText
  }
  return line
}

function getNamedVoice(styleId: string): Voice | undefined {
  return VOICES[Number(VOICE_STYLE_PATTERN.exec(styleId)?.[1]) - 1]
}

/** `v1` to `v4` name their voice. Other styles take the remaining voices in order of first use. */
function applyStyles(file: AlrcFile, styledLines: { line: LyricLine; styleId: string }[]): void {
  const backgroundStyleIds = new Set(
    file.h?.s?.filter((style) => style?.t === BACKGROUND_STYLE_TYPE).map((style) => style?.id)
  )
  const namedVoices = new Set(styledLines.map(({ styleId }) => getNamedVoice(styleId)))
  const unnamedVoices = VOICES.filter((voice) => !namedVoices.has(voice))
  const allocateVoice = createVoiceAllocator(unnamedVoices)
  const defaultStyleId = namedVoices.has(1) ? "v1" : ""
  for (const { line, styleId } of styledLines) {
    line.voice = getNamedVoice(styleId || defaultStyleId) ?? allocateVoice(styleId)
    if (backgroundStyleIds.has(styleId) || BACKGROUND_STYLE_PATTERN.test(styleId)) {
      line.isBackground = true
    }
  }
}

export function parseAlrc(text: string): ParsedLyrics {
  const file = validateFile(parseJson(text))
  const metadata: LyricMetadata = {}
  for (const { Key, Value } of file.si ?? []) setMetadataField(metadata, Key ?? "", Value ?? "")

  const sourceLines: (SourceLine & { styleId: string })[] = []
  const gapTimesMs: number[] = []
  file.l.forEach((entry, index) => {
    if (entry === null) return
    const lineNumber = index + 1
    assertLineLength(entry.tx ?? "", lineNumber)
    const line = readLine(entry)
    const hasContent = line.text.trim() || line.translation || line.romaji || entry.partialWords
    if (hasContent) sourceLines.push({ line, lineNumber, styleId: entry.s ?? "" })
    else if (line.startMs !== null) gapTimesMs.push(line.startMs)
  })
  applyStyles(file, sourceLines)

  const declaredLanguage = file.li?.lng ?? undefined
  return {
    format: "alrc",
    metadata,
    declaredLanguage,
    confirmedLanguage: file.li?.isLanguageConfirmed ? declaredLanguage : undefined,
    sourceLines,
    gapTimesMs,
    shiftMs: -Math.round(file.li?.offset ?? 0),
  }
}
