import { hasJapaneseScript } from "../language"
import type { LyricWord } from "../model"
import { appendWord, finishWords, hasRuby, setRubyText } from "./words"
import { findElements, getTextContent, type XmlElement } from "./xml"

type Interval = Pick<LyricWord, "startMs" | "endMs">

/** The content of a `p`, of a background `span`, or of a `text` in the head. */
export interface InlineContent {
  text: string
  words: LyricWord[]
  /** The spans with a role in `ANNOTATION_ROLES`, whose text is not part of `text`. */
  annotations: XmlElement[]
}

interface ReaderState extends Omit<InlineContent, "text"> {
  /** The interval of the enclosing timed span, until its first text is read. */
  pendingInterval: Interval | undefined
}

const ANNOTATION_ROLES = ["x-bg", "x-translation", "x-roman"]
const XML_WHITESPACE_PATTERN = /[ \t\r\n]+/g
const CLOCK_TIME_PATTERN = /^\s*(?:(?:(\d{1,2}):)?(\d{1,4}):)?(\d{1,8}(?:\.\d*)?)(h|ms|m|s|)\s*$/
const MS_BY_UNIT: Record<string, number> = { h: 3_600_000, m: 60_000, ms: 1 }

function parseTime(text: string | undefined): number | null {
  const match = text === undefined ? null : CLOCK_TIME_PATTERN.exec(text)
  if (!match) return null
  const minutes = Number(match[1] ?? 0) * 60 + Number(match[2] ?? 0)
  return minutes * 60_000 + Math.round(Number(match[3]) * (MS_BY_UNIT[match[4] ?? ""] ?? 1000))
}

/** Editors write a begin and an end of zero for text that is not timed yet. */
export function readInterval({ attributes }: XmlElement): Interval | undefined {
  const startMs = parseTime(attributes.begin)
  if (startMs === null) return undefined
  const durationMs = parseTime(attributes.dur)
  const endMs = parseTime(attributes.end) ?? (durationMs === null ? null : startMs + durationMs)
  return startMs === 0 && endMs === 0 ? undefined : { startMs, endMs }
}

/** A run that contains a line break stays a line break, for `replaceLineBreaks`. */
function collapseWhitespace(text: string): string {
  return text.replace(XML_WHITESPACE_PATTERN, (run) => (run.includes("\n") ? "\n" : " "))
}

/** As in CSS, a line break between two Japanese characters is indentation and not a space. */
function replaceLineBreaks(words: readonly LyricWord[]): void {
  words.forEach((word, wordIndex) => {
    if (!word.text.includes("\n")) return
    const context = word.text + (words[wordIndex + 1]?.text.charAt(0) ?? "")
    word.text = word.text.replace(/\n/g, (_lineBreak, index: number) =>
      [context.charAt(index - 1), context.charAt(index + 1)].every(hasJapaneseScript) ? "" : " "
    )
  })
}

function startWord(state: ReaderState, text: string): LyricWord | undefined {
  const { startMs = null, endMs = null } = state.pendingInterval ?? {}
  const word = { text: collapseWhitespace(text), startMs, endMs }
  if (!appendWord(state.words, word)) return undefined
  state.pendingInterval = undefined
  return word
}

/** Text outside a timed span, such as punctuation, joins the previous word unless either has a ruby. */
function mergeUntimedWords(words: readonly LyricWord[]): LyricWord[] {
  const mergedWords: LyricWord[] = []
  for (const word of words) {
    const previousWord = word.startMs === null ? mergedWords[mergedWords.length - 1] : undefined
    if (previousWord && !hasRuby(previousWord) && !hasRuby(word)) previousWord.text += word.text
    else mergedWords.push(word)
  }
  return mergedWords
}

/** The times of a ruby are on its base, on an enclosing span, or on each syllable of its text. */
function readRubyBase(state: ReaderState, base: XmlElement, syllables: XmlElement[]): void {
  const intervals = syllables.flatMap((syllable) => readInterval(syllable) ?? [])
  const syllableInterval = intervals[0] && {
    startMs: intervals[0].startMs,
    endMs: intervals[intervals.length - 1]?.endMs ?? null,
  }
  state.pendingInterval = readInterval(base) ?? state.pendingInterval ?? syllableInterval
  const word = startWord(state, getTextContent(base))
  if (word) setRubyText(word, syllables.map((syllable) => getTextContent(syllable).trim()).join(""))
}

function readChildren(state: ReaderState, parent: XmlElement): void {
  const rubySyllables =
    parent.attributes.ruby === "container"
      ? findElements(parent, ({ attributes }) => attributes.ruby === "text")
      : []
  for (const child of parent.children) {
    if (typeof child === "string") {
      startWord(state, child)
      continue
    }
    const { role, ruby } = child.attributes
    if (role && ANNOTATION_ROLES.includes(role)) state.annotations.push(child)
    else if (child.name === "br") startWord(state, " ")
    else if (ruby === "base" || ruby === "baseContainer") {
      readRubyBase(state, child, rubySyllables.splice(0))
    } else if (parent.attributes.ruby !== "container" || !ruby) readSpan(state, child)
  }
}

function readSpan(state: ReaderState, span: XmlElement): void {
  const interval = readInterval(span)
  if (interval) state.pendingInterval = interval
  readChildren(state, span)
  if (interval) state.pendingInterval = undefined
}

export function readInlineContent(element: XmlElement): InlineContent {
  const state: ReaderState = { words: [], annotations: [], pendingInterval: undefined }
  readChildren(state, element)
  replaceLineBreaks(state.words)
  const words = mergeUntimedWords(state.words)
  return { text: finishWords(words), words, annotations: state.annotations }
}
