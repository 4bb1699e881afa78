import { type LyricDocument, type LyricLine, type LyricWord, type Voice, VOICES } from "../model"
import { MAX_LAST_WORD_DURATION_MS } from "../timeline"
import {
  type AlrcFile,
  type AlrcLine,
  type AlrcStyle,
  type AlrcWord,
  BACKGROUND_STYLE_TYPE,
} from "./alrc-schema"

const SCHEMA_URL = "https://github.com/kengwang/ALRC/blob/main/schemas/v1.json"
/** What `JSON.stringify` leaves unescaped, and import would remove or take for a line break. */
const INVISIBLE_CHARACTER_PATTERN = /[\x80-\x9f\u2028\u2029\ufeff]/g

/** 1 is left, 2 is center and 3 is right. */
const POSITION_BY_VOICE: Record<Voice, number> = { 1: 1, 2: 3, 3: 2, 4: 2 }

const STYLES: AlrcStyle[] = VOICES.flatMap((voice) => [
  { id: `v${voice}`, p: POSITION_BY_VOICE[voice], t: 0 },
  { id: `v${voice}_bg`, p: POSITION_BY_VOICE[voice], t: BACKGROUND_STYLE_TYPE },
])

function createWordEntry(word: LyricWord): AlrcWord {
  return {
    f: word.startMs ?? undefined,
    t: word.endMs ?? undefined,
    w: word.text,
    l: word.romaji,
    reading: word.reading,
    isReadingGenerated: word.isReadingGenerated,
  }
}

function createTimedWordEntries(line: LyricLine, nextLine: LyricLine | undefined): AlrcWord[] {
  return line.words.map((word, index) => {
    const entry = createWordEntry(word)
    if (word.endMs !== null) return entry
    const startMs = word.startMs ?? 0
    const endMs =
      line.words[index + 1]?.startMs ??
      line.endMs ??
      Math.min(nextLine?.startMs ?? Infinity, startMs + MAX_LAST_WORD_DURATION_MS)
    entry.t = Math.max(startMs, endMs)
    entry.isEndDerived = true
    return entry
  })
}

function createLineEntries(lines: readonly LyricLine[]): AlrcLine[] {
  let leadLineId: string | undefined
  return lines.map((line, index) => {
    const id = String(index + 1)
    if (!line.isBackground) leadLineId = id
    const entry: AlrcLine = {
      id,
      p: line.isBackground ? leadLineId : undefined,
      f: line.startMs ?? undefined,
      t: line.endMs ?? undefined,
      s: line.isBackground ? `v${line.voice}_bg` : `v${line.voice}`,
      tx: line.text,
      lt: line.romaji,
      tr: line.translation,
    }
    // Without `partialWords`, a blank line would be imported as a gap.
    const isBlank = line.text.trim() === ""
    if (line.words.length === 0 && !isBlank) return entry

    const isFullyTimed = line.startMs !== null && line.words.every((word) => word.startMs !== null)
    if (isFullyTimed && !isBlank) entry.w = createTimedWordEntries(line, lines[index + 1])
    else entry.partialWords = line.words.map(createWordEntry)
    return entry
  })
}

/** Returns ALRC v1 JSON from which `parseLyricText` restores every field of `document`. */
export function exportAlrc(document: LyricDocument): string {
  const file: AlrcFile = {
    $schema: SCHEMA_URL,
    li: { lng: document.language, isLanguageConfirmed: true },
    si: [
      { Key: "Name", Value: document.title },
      { Key: "Artists", Value: document.artist },
      { Key: "Album", Value: document.album },
    ].filter(({ Value }) => Value),
    h: { s: STYLES },
    l: createLineEntries(document.lines),
  }
  const json = JSON.stringify(file).replace(
    INVISIBLE_CHARACTER_PATTERN,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`
  )
  return `${json}\n`
}
