import fc from "fast-check"
import { expect, it, vi } from "vitest"

import { lyricDocumentSchema } from "../../schema"
import { exportAlrc, exportLrc, parseLyricFile, parseLyricText, parseSyltEntries } from "../index"
import {
  createDocumentArbitrary,
  lrcTextArbitrary,
  plainTokenArbitrary,
  syntaxTokenArbitrary,
  usualRowArbitrary,
} from "./arbitraries"
import { parseDocument } from "./helpers"

vi.setConfig({ testTimeout: 60_000 })

function assertProperty(arbitrary, check) {
  fc.assert(fc.property(arbitrary, check), { seed: 20_260_109, numRuns: 500 })
}

function roundTime(timeMs) {
  return timeMs === null ? null : Math.round(timeMs / 10) * 10
}

/** NFKC folds the full-width characters with which LRC export escapes syntax. */
function selectLrcLineFields({ text, voice, isBackground, startMs, endMs }) {
  return [text.normalize("NFKC"), voice, isBackground, roundTime(startMs), roundTime(endMs)]
}

/** Returns the text index and the rounded times of each timed word. */
function getWordTags({ words }) {
  let textIndex = 0
  return words.flatMap(({ text, startMs, endMs }) => {
    const tag = {
      textIndex,
      startMs: roundTime(startMs),
      ...(endMs !== null && { endMs: roundTime(endMs) }),
    }
    textIndex += text.length
    return startMs === null ? [] : [tag]
  })
}

function expectOrdered(timesMs) {
  const knownTimesMs = timesMs.filter((timeMs) => timeMs !== null)
  expect(knownTimesMs).toEqual([...knownTimesMs].sort((first, second) => first - second))
}

function expectValidResult(result) {
  if (!result.ok) {
    expect(result.error.message).not.toBe("")
    return
  }
  const { lines } = lyricDocumentSchema.parse(result.document)
  expectOrdered(lines.map((line) => line.startMs))
  for (const line of lines) {
    expectOrdered([line, ...line.words].map((unit) => unit.startMs))
    for (const unit of [line, ...line.words]) expectOrdered([unit.startMs, unit.endMs])
  }
}

it("round-trips every field through ALRC", () => {
  const specialTextArbitrary = fc.constantFrom(
    "\ufeff",
    "\u2028",
    "}\n",
    "\ue000\ufffd\u0090".repeat(30)
  )
  const textArbitrary = fc.oneof(
    syntaxTokenArbitrary,
    specialTextArbitrary,
    fc.string({ unit: "binary" })
  )

  assertProperty(createDocumentArbitrary(textArbitrary), (document) => {
    expect(parseLyricFile(Buffer.from(exportAlrc(document))).document).toEqual(document)
  })
})

it.each(["word", "line"])(
  "round-trips text, order, voices and line times through %s LRC",
  (timing) => {
    assertProperty(createDocumentArbitrary(syntaxTokenArbitrary), (document) => {
      const { title, lines } = parseDocument(exportLrc(document, { timing }))

      expect(lines.map(selectLrcLineFields)).toEqual(document.lines.map(selectLrcLineFields))
      expect(title?.normalize("NFKC")).toBe(document.title)
    })
  }
)

it("round-trips word times to 10 ms through LRC", () => {
  assertProperty(createDocumentArbitrary(plainTokenArbitrary), (document) => {
    const { lines } = parseDocument(exportLrc(document, { timing: "word" }))

    const expectedTags = document.lines.map((line) =>
      expect.arrayContaining(getWordTags(line).map((tag) => expect.objectContaining(tag)))
    )
    expect(lines.map(getWordTags)).toEqual(expectedTags)
  })
})

it("reads a row alike whether its first tag has the usual form or not", () => {
  assertProperty(usualRowArbitrary, (row) => {
    expect(parseLyricText(`[00:01.00]${row}`)).toEqual(parseLyricText(`[0:01]${row}`))
  })
})

it("returns a valid, ordered document or an error for any text", () => {
  assertProperty(fc.oneof(lrcTextArbitrary, fc.string({ unit: "binary" }), fc.json()), (text) => {
    expectValidResult(parseLyricText(text))
  })
})

it("returns a valid, ordered document or an error for any bytes", () => {
  assertProperty(fc.uint8Array({ maxLength: 64 }), (bytes) =>
    expectValidResult(parseLyricFile(bytes))
  )
})

it("orders any times in ALRC, TTML and SYLT", () => {
  const times = { f: fc.integer({ min: -10, max: 99 }), t: fc.integer({ min: -10, max: 99 }) }
  const wordArbitrary = fc.record({ ...times, w: fc.constantFrom("red", " 凧", " ", "", "\nsea") })

  assertProperty(fc.array(fc.record({ ...times, w: fc.array(wordArbitrary) })), (entries) => {
    const paragraphs = entries.map((entry) => {
      const spans = entry.w.map(({ f, t, w }) => `<span begin="${f}" end="${t}">${w}</span>`)
      return `<p begin="${entry.f}" end="${entry.t}">${spans.join("")}</p>`
    })
    const syltEntries = entries.flatMap((entry) =>
      entry.w.map(({ f, w }) => ({ text: w, timestampMs: f }))
    )

    expectValidResult(parseLyricText(JSON.stringify({ l: entries })))
    expectValidResult(parseLyricText(`<tt><body>${paragraphs.join("")}</body></tt>`))
    expectValidResult(parseSyltEntries(syltEntries))
  })
})
