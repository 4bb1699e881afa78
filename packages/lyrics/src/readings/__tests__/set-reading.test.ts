import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { exportAlrc, exportLrc, parseLyricText } from "../../formats"
import { lyricLineSchema } from "../../schema"
import { createTimeline } from "../../timeline"
import { getAuthoredReadings, setReading } from ".."

const LINES = {
  untimed: "青い宇宙へ 行こう",
  "line-timed": "[00:01.00]青い宇宙へ 行こう",
  "phrase-timed": "[00:01.00]<00:01.00>青い宇宙へ <00:03.00>行こう<00:04.00>",
  "word-timed": "[00:01.00]<00:01.00>青い<00:02.00>宇宙<00:02.50>へ <00:03.00>行こう<00:04.00>",
  "character-timed":
    "[00:01.00]<00:01.00>青<00:01.50>い<00:02.00>宇<00:02.20>宙<00:02.50>へ <00:03.00>行<00:03.30>こ<00:03.60>う<00:04.00>",
}
const SORA = { startOffset: 2, endOffset: 4, reading: "そら" }

function parseLine(text) {
  return parseLyricText(text).document.lines[0]
}

function createDocument(line) {
  return { language: "ja", lines: [line] }
}

describe.each(Object.entries(LINES))("in a %s line", (_, text) => {
  const line = parseLine(text)

  it("authors the reading of the range only", () => {
    expect(getAuthoredReadings(setReading(line, SORA).words)).toEqual([SORA])
  })

  it("replaces an earlier reading of the range", () => {
    const target = { ...SORA, reading: "うちゅう" }

    const result = setReading(setReading(line, SORA), target)

    expect(getAuthoredReadings(result.words)).toEqual([target])
  })

  it("survives an ALRC export", () => {
    const result = setReading(line, SORA)

    expect(parseLine(exportAlrc(createDocument(result)))).toEqual(result)
  })

  it("keeps the text and every time tag through any sequence of ranges", () => {
    const offset = fc.integer({ min: 0, max: line.text.length })
    const target = fc.uniqueArray(offset, { minLength: 2, maxLength: 2 }).map((offsets) => ({
      startOffset: Math.min(...offsets),
      endOffset: Math.max(...offsets),
      reading: "あ",
    }))

    fc.assert(
      fc.property(fc.array(target, { maxLength: 4 }), (targets) => {
        const result = lyricLineSchema.parse(targets.reduce(setReading, line))

        expect(exportLrc(createDocument(result), { timing: "word" })).toBe(
          exportLrc(createDocument(line), { timing: "word" })
        )
        expect(createTimeline([result])[0].spans).toEqual(createTimeline([line])[0].spans)
      })
    )
  })
})

it("keeps a timed word whole when the rest of it is kana", () => {
  const line = parseLine("[00:01.00]<00:01.00>あの宇宙へ<00:02.00>")

  expect(setReading(line, SORA).words).toEqual([
    { text: "あの宇宙へ", startMs: 1000, endMs: 2000, reading: "あのそらへ" },
  ])
})

it("removes the romaji and the generated mark of the corrected word only", () => {
  const line = parseLine(LINES["word-timed"])
  Object.assign(line.words[0], { romaji: "aoi" })
  Object.assign(line.words[1], { reading: "うちゅう", romaji: "uchuu", isReadingGenerated: true })

  const { words } = setReading(line, SORA)

  expect(words[0].romaji).toBe("aoi")
  expect(words[1]).toEqual({ text: "宇宙", startMs: 2000, endMs: null, reading: "そら" })
})

it("removes a shared reading when a part of it is corrected", () => {
  const line = setReading(parseLine(LINES["character-timed"]), SORA)
  const target = { startOffset: 3, endOffset: 4, reading: "ちゅう" }

  expect(getAuthoredReadings(setReading(line, target).words)).toEqual([target])
})

it("removes the reading when given an empty one", () => {
  const line = parseLine(LINES["character-timed"])

  expect(setReading(setReading(line, SORA), { ...SORA, reading: "" })).toEqual(line)
})

it("does not count a generated reading as authored", () => {
  const word = { text: "空", startMs: 0, endMs: null, reading: "そら", isReadingGenerated: true }

  expect(getAuthoredReadings([word])).toEqual([])
})

it("rejects a range outside the line", () => {
  expect(() => setReading(parseLine("空"), SORA)).toThrow(RangeError)
})
