import fc from "fast-check"

import { VOICES } from "../../model"

function joinFragments(fragments, maxLength) {
  return fc
    .array(fc.constantFrom(...fragments), { minLength: 1, maxLength, size: "max" })
    .map((parts) => parts.join(""))
}

const TEXT_FRAGMENTS = ["red", "sora", "凧", "かぜ", "𠮟", "é", "&", '"', "\\"]
const USUAL_TAGS = [
  "[00:00.00]",
  "[00:01.00]",
  "[01:02.345]",
  "<00:00.00>",
  "<00:01.50>",
  "<02:00.00>",
]
const SYNTAX_FRAGMENTS = [
  ...USUAL_TAGS,
  ...`[ ] < > : 0:01 1 v2 v2: F: [bg: [ti: [offset: [#: @ @Ruby1= = , - [utaori:line] {"c":[ } <tt>`.split(
    " "
  ),
]

export const plainTokenArbitrary = joinFragments(TEXT_FRAGMENTS, 2)
export const syntaxTokenArbitrary = joinFragments([...TEXT_FRAGMENTS, ...SYNTAX_FRAGMENTS], 3)
export const usualRowArbitrary = joinFragments(
  [...USUAL_TAGS, "red", "凧", " ", "v2:", "]", "<"],
  8
)
export const lrcTextArbitrary = joinFragments(
  [
    ...TEXT_FRAGMENTS,
    ...SYNTAX_FRAGMENTS,
    ...USUAL_TAGS,
    " ",
    "\n",
    "\n[00:01.00]",
    "\n@Ruby1=凧,たこ\n",
    "\n@Ruby2=ぜ凧,そら\n",
  ],
  40
)

function createOptional(arbitrary) {
  return fc.option(arbitrary, { nil: undefined, freq: 2 })
}

const durationArbitrary = fc.option(fc.oneof(fc.constant(0), fc.nat(12), fc.nat(70_000)), {
  freq: 4,
})

/** Each unit has a delay after the previous start and a duration, either of which may be null. */
function assignTimes(units, originMs) {
  let latestStartMs = originMs
  return units.map(({ delayMs, durationMs, ...fields }) => {
    if (delayMs === null || originMs === null) return { ...fields, startMs: null, endMs: null }
    latestStartMs += delayMs
    const endMs = durationMs === null ? null : latestStartMs + durationMs
    return { ...fields, startMs: latestStartMs, endMs }
  })
}

function finishLine(line) {
  const words = assignTimes(line.words, line.startMs)
  if (words.length === 0) return line
  words.at(-1).text = words.at(-1).text.trimEnd()
  const wordTimesMs = words.map((word) => word.endMs ?? word.startMs)
  const endMs = line.endMs === null ? null : Math.max(line.endMs, ...wordTimesMs)
  return { ...line, endMs, text: words.map((word) => word.text).join(""), words }
}

/** Generates ordered documents that are untimed, partly timed or overlapping, with every field. */
export function createDocumentArbitrary(tokenArbitrary) {
  const timing = { delayMs: durationArbitrary, durationMs: durationArbitrary }
  const wordArbitrary = fc.record({
    ...timing,
    text: fc
      .tuple(tokenArbitrary, fc.constantFrom("", " ", "\u3000"))
      .map((parts) => parts.join("")),
    reading: createOptional(fc.constantFrom("そら", "タコ")),
    romaji: createOptional(tokenArbitrary),
    isReadingGenerated: createOptional(fc.boolean()),
  })
  const lineArbitrary = fc.record({
    ...timing,
    text: tokenArbitrary,
    voice: fc.constantFrom(1, 1, 1, ...VOICES),
    isBackground: createOptional(fc.constant(true)),
    translation: createOptional(tokenArbitrary),
    romaji: createOptional(tokenArbitrary),
    words: fc.array(wordArbitrary, { maxLength: 3 }),
  })
  const nameArbitrary = createOptional(tokenArbitrary.filter((text) => text !== ""))
  return fc.record({
    title: nameArbitrary,
    artist: nameArbitrary,
    album: nameArbitrary,
    language: fc.constantFrom("ja", "zh", "en-GB", "und"),
    lines: fc
      .array(lineArbitrary, { minLength: 1, maxLength: 5 })
      .map((lines) => assignTimes(lines, 0).map(finishLine)),
  })
}
