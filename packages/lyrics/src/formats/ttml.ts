import type { LyricLine, LyricWord, Voice } from "../model"
import { assertLineCount } from "./limit-checks"
import { setMetadataField } from "./metadata"
import { type LyricMetadata, LyricParseError, type ParsedLyrics } from "./result"
import { type InlineContent, readInlineContent, readInterval } from "./ttml-content"
import { createVoiceAllocator } from "./voices"
import { finishWords, hasRuby, TRANSLATION_SEPARATOR } from "./words"
import { findElements, getChildElements, getTextContent, parseXml, type XmlElement } from "./xml"

/** A translation or romanization of one line, from the head or from a span of the line. */
interface SideText {
  role: string | undefined
  element: XmlElement
}

const ROLE_BY_HEAD_ELEMENT = new Map([
  ["translation", "x-translation"],
  ["transliteration", "x-roman"],
])
const PARENTHESIZED_PATTERN = /^[(（]\s*[^()（）\s][^()（）]*[)）]$/

function isBackgroundSpan(element: XmlElement): boolean {
  return element.attributes.role === "x-bg"
}

/** Parentheses around a whole background span mark its role and are not sung. */
function readContent(element: XmlElement): InlineContent {
  const content = readInlineContent(element)
  const firstWord = content.words[0]
  const lastWord = content.words[content.words.length - 1]
  const isParenthesized = isBackgroundSpan(element) && PARENTHESIZED_PATTERN.test(content.text)
  if (!isParenthesized || !firstWord || !lastWord) return content

  firstWord.text = firstWord.text.slice(1).trimStart()
  lastWord.text = lastWord.text.slice(0, -1)
  const words = content.words.filter((word) => word.text !== "")
  return { text: finishWords(words), words, annotations: content.annotations }
}

function readHeadSideTexts(head: XmlElement): Map<string, SideText[]> {
  const sideTextsByKey = new Map<string, SideText[]>()
  for (const container of findElements(head, ({ name }) => ROLE_BY_HEAD_ELEMENT.has(name))) {
    for (const element of getChildElements(container)) {
      const key = element.attributes.for
      if (!key) continue
      const sideTexts = sideTextsByKey.get(key) ?? []
      sideTexts.push({ role: ROLE_BY_HEAD_ELEMENT.get(container.name), element })
      sideTextsByKey.set(key, sideTexts)
    }
  }
  return sideTextsByKey
}

function readMetadata(head: XmlElement): LyricMetadata {
  const metadata: LyricMetadata = {}
  for (const element of findElements(head, ({ name }) => name === "meta" || name === "title")) {
    const { key = element.name, value = getTextContent(element) } = element.attributes
    setMetadataField(metadata, key, value.trim())
  }
  return metadata
}

/** A timed romanization has a span for each word, with that word's start time. */
function applyWordRomaji(words: readonly LyricWord[], romajiWords: readonly LyricWord[]): void {
  const romajiByStartMs = new Map(romajiWords.map((word) => [word.startMs, word.text.trim()]))
  romajiByStartMs.delete(null)
  for (const word of words) {
    // Punctuation has no duration, and shares its start with the word after it.
    const romaji = word.endMs === word.startMs ? undefined : romajiByStartMs.get(word.startMs)
    if (romaji) word.romaji ??= romaji
  }
}

function applySideTexts(line: LyricLine, sideTexts: readonly SideText[]): void {
  const translations = new Set<string>()
  let romajiWords: LyricWord[] | undefined
  for (const { role, element } of sideTexts) {
    const { text, words } = readContent(element)
    if (text === "") continue
    if (role === "x-translation") translations.add(text)
    else {
      line.romaji ??= text
      if (words.some((word) => word.startMs !== null)) romajiWords ??= words
    }
  }
  if (romajiWords) applyWordRomaji(line.words, romajiWords)
  if (translations.size > 0) line.translation = [...translations].join(TRANSLATION_SEPARATOR)
}

function createLine(element: XmlElement, { text, words }: InlineContent, voice: Voice): LyricLine {
  const interval = readInterval(element)
  const firstWordStartMs = words.find((word) => word.startMs !== null)?.startMs ?? null
  const startMs =
    firstWordStartMs === null
      ? (interval?.startMs ?? null)
      : Math.min(interval?.startMs ?? Infinity, firstWordStartMs)
  const hasWordData = firstWordStartMs !== null || words.some(hasRuby)
  return { text, startMs, endMs: interval?.endMs ?? null, voice, words: hasWordData ? words : [] }
}

/** Returns the line of `element`, followed by those of its background spans. */
function readLines(element: XmlElement, voice: Voice, outerSideTexts: SideText[]): LyricLine[] {
  const content = readContent(element)
  const line = createLine(element, content, voice)
  if (isBackgroundSpan(element)) line.isBackground = true
  if (content.annotations.length === 0 && outerSideTexts.length === 0) return [line]

  const sideTexts = content.annotations
    .filter((span) => !isBackgroundSpan(span))
    .map((span) => ({ role: span.attributes.role, element: span }))
    .concat(outerSideTexts)
  applySideTexts(line, sideTexts)

  const backgroundSideTexts = sideTexts.flatMap(({ role, element: sideElement }) =>
    findElements(sideElement, isBackgroundSpan).map((span) => ({ role, element: span }))
  )
  const backgroundLines = content.annotations
    .filter(isBackgroundSpan)
    .flatMap((span, index) => readLines(span, voice, index === 0 ? backgroundSideTexts : []))
  for (const backgroundLine of backgroundLines) {
    if (backgroundLine.startMs !== null) continue
    backgroundLine.startMs = line.startMs
    backgroundLine.endMs = line.endMs
  }
  return [line, ...backgroundLines]
}

/** Returns the `p` elements, each with the agent that it inherits from its `div` or the `body`. */
function findParagraphs(parent: XmlElement): XmlElement[] {
  return getChildElements(parent).flatMap((child) => {
    child.attributes.agent ??= parent.attributes.agent
    return child.name === "p" ? [child] : findParagraphs(child)
  })
}

export function parseTtml(text: string): ParsedLyrics {
  const [root] = getChildElements(parseXml(text))
  if (root?.name !== "tt") {
    throw new LyricParseError("unsupported_format", "XML file is not TTML: its root is not <tt>")
  }
  const head = getChildElements(root).find(({ name }) => name === "head")
  const sideTextsByKey = head ? readHeadSideTexts(head) : undefined
  const paragraphs = findParagraphs(root)
  assertLineCount(paragraphs.length)

  const allocateVoice = createVoiceAllocator()
  const sourceLines = paragraphs.flatMap((paragraph, index) => {
    const { agent, key = "" } = paragraph.attributes
    const sideTexts = sideTextsByKey?.get(key) ?? []
    sideTextsByKey?.delete(key)
    return readLines(paragraph, agent ? allocateVoice(agent) : 1, sideTexts)
      .filter((line) => line.text !== "")
      .map((line) => ({ line, lineNumber: index + 1 }))
  })
  const metadata = head ? readMetadata(head) : {}
  return { format: "ttml", metadata, declaredLanguage: root.attributes.lang, sourceLines }
}
