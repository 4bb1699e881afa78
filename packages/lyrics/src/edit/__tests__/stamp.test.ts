import { describe, expect, it } from "vitest"

import {
  applySplice,
  findNextUnit,
  findTimingSource,
  nudgeTag,
  reuseTiming,
  setWordEnd,
  shiftAllTags,
  splitUnit,
  stampLine,
  stampWord,
} from ".."
import { applyStamp, createLines, createPosition, getWordFields } from "./helpers"

const RED_KITE = "[00:01.00]<00:01.00>red <00:02.00>kite"
const BLUE_SEA = "[00:05.00]<00:05.00>blue <00:06.00>sea"

function tapWord(lines, lineIndex, wordIndex, timeMs) {
  return applyStamp(lines, stampWord(lines, { lineIndex, wordIndex }, timeMs))
}

describe("stampWord", () => {
  it("moves a line's start to its first word, even to an earlier time", () => {
    const [line] = tapWord(createLines("[00:05.00]red kite"), 0, 0, 4800)

    expect(line.startMs).toBe(4800)
    expect(getWordFields(line, "startMs")).toEqual([4800, null])
  })

  it("refuses a time before the previous word", () => {
    expect(stampWord(createLines(RED_KITE), createPosition(0, 1), 999)).toEqual({
      ok: false,
      error: "timestamp_before_previous",
      previousTimeMs: 1000,
    })
  })

  it.each([
    ["the same voice", "[00:05.00]blue", false],
    ["another voice", "[00:05.00]v2: blue", true],
    ["the background", "[00:05.00][bg: blue]", true],
  ])("decides whether a line in %s may start before the last word", (_name, row, isAccepted) => {
    const lines = createLines(`${RED_KITE}\n${row}`)

    expect(stampWord(lines, createPosition(1, 0), 1500).ok).toBe(isAccepted)
    expect(stampWord(lines, createPosition(1, 0), 999).ok).toBe(false)
  })

  it("looks past a background line for the previous word of the lead", () => {
    const lines = createLines(`${RED_KITE}\n[00:01.20][bg: oh]\n${BLUE_SEA}`)

    expect(stampWord(lines, createPosition(2, 0), 1500).ok).toBe(false)
  })

  it("clears only the tags that it overtakes", () => {
    const lines = createLines(`${RED_KITE}\n${BLUE_SEA}`)

    const result = stampWord(lines, createPosition(0, 0), 5500)

    expect(result.hasOvertakenTags).toBe(true)
    expect(applyStamp(lines, result).map((line) => getWordFields(line, "startMs"))).toEqual([
      [5500, null],
      [null, 6000],
    ])
  })

  it("keeps the next lead line when a harmony runs into it", () => {
    const lines = createLines(`${RED_KITE}\n[00:01.50][bg: oh yes]\n${BLUE_SEA}`)

    expect(tapWord(lines, 1, 1, 5500)[2]).toBe(lines[2])
  })

  it("ends the previous line no later than a start that moved earlier", () => {
    const [line] = tapWord(createLines(`${RED_KITE}<00:05.00>\n${BLUE_SEA}`), 1, 0, 4500)

    expect(getWordFields(line, "endMs")).toEqual([null, 4500])
  })

  it.each([
    ["keeps an end before a pause", 2000, 1500],
    ["removes an end right before the next tap", 1600, null],
    ["removes an end that the next tap precedes", 1400, null],
  ])("%s", (_name, timeMs, expectedEndMs) => {
    const lines = [setWordEnd(createLines(RED_KITE)[0], 0, 1500)]

    expect(tapWord(lines, 0, 1, timeMs)[0].words[0].endMs).toBe(expectedEndMs)
  })

  it("passes the end of a split word on to its last part", () => {
    const lines = [splitUnit(createLines(`${RED_KITE}<00:03.00>`)[0], 1, [2])]

    expect(getWordFields(tapWord(lines, 0, 2, 2500)[0], "endMs")).toEqual([null, null, 3000])
  })
})

describe("stampLine", () => {
  it("shifts the line's words with it", () => {
    const lines = createLines(RED_KITE)

    const [line] = applyStamp(lines, stampLine(lines, 0, 1300))

    expect(getWordFields(line, "startMs")).toEqual([1300, 2300])
  })

  it("delays an overtaken line that has word timing", () => {
    const lines = createLines(`${RED_KITE}\n${BLUE_SEA}`)

    const [, line] = applyStamp(lines, stampLine(lines, 0, 7000))

    expect(getWordFields(line, "startMs")).toEqual([8000, 9000])
  })

  it("clears an overtaken line that has none", () => {
    const lines = createLines("[00:01.00]red\n[00:02.00]blue\n[00:09.00]green")

    const newLines = applyStamp(lines, stampLine(lines, 0, 3000))

    expect(newLines.map((line) => line.startMs)).toEqual([3000, null, 9000])
  })
})

describe("nudgeTag", () => {
  const lines = createLines(`[00:01.000]<00:01.000>red <00:01.004>kite<00:04.995>\n${BLUE_SEA}`)

  it("moves a line with its first word", () => {
    const [line] = nudgeTag(lines, createPosition(0, 0), "word", -10).lines

    expect([line.startMs, ...getWordFields(line, "startMs")]).toEqual([990, 990, 1004])
  })

  it("stops at the neighboring word", () => {
    const nudgedLines = applySplice(lines, nudgeTag(lines, createPosition(0, 1), "word", -10))

    expect(nudgedLines[0].words[1].startMs).toBe(1000)
    expect(nudgeTag(nudgedLines, createPosition(0, 1), "word", -10)).toBeNull()
  })

  it("stops an end tag at the next line", () => {
    const [line] = nudgeTag(lines, createPosition(0, 1, "end"), "word", 10).lines

    expect(line.words[1].endMs).toBe(5000)
  })

  it("moves all words in line mode", () => {
    const [line] = nudgeTag(lines, createPosition(1, 0), "line", 10).lines

    expect(getWordFields(line, "startMs")).toEqual([5010, 6010])
  })
})

describe("reuseTiming", () => {
  it("times a repeated line from one start", () => {
    const lines = createLines(`${RED_KITE}<00:03.00>\n${BLUE_SEA}\nred kite`)

    const result = reuseTiming(lines, 2, findTimingSource(lines, 2), 10_000)

    expect(applyStamp(lines, result)[2].words).toEqual([
      { text: "red ", startMs: 10_000, endMs: null },
      { text: "kite", startMs: 11_000, endMs: 12_000 },
    ])
  })

  it("splits the line as its source is split", () => {
    const lines = createLines("[00:01.00]<00:01.00>lan<00:01.50>tern\nlantern")

    const [, line] = applyStamp(lines, reuseTiming(lines, 1, lines[0], 4000))

    expect(getWordFields(line, "text")).toEqual(["lan", "tern"])
  })

  it("finds no source in a partly timed line", () => {
    const lines = tapWord(createLines("red kite\nred kite"), 0, 0, 1000)

    expect(findTimingSource(lines, 1)).toBeUndefined()
  })
})

describe("findNextUnit", () => {
  const lines = createLines(`${RED_KITE}\n[bg: oh]\n${BLUE_SEA}\n[bg: ah]`)

  it("leaves background lines for a second pass in word mode", () => {
    expect(findNextUnit(lines, createPosition(0, 1), "word").lineIndex).toBe(2)
    expect(findNextUnit(lines, createPosition(2, 1), "word")).toBeNull()
  })

  it("skips finished lead lines in the second pass", () => {
    expect(findNextUnit(lines, createPosition(1, 0), "word").lineIndex).toBe(3)
  })

  it("visits every line in line mode", () => {
    expect(findNextUnit(lines, createPosition(0, 0), "line").lineIndex).toBe(1)
  })
})

it("shifts all tags no further than to zero, keeping their distances", () => {
  const [line] = shiftAllTags(createLines(RED_KITE), -5000).lines

  expect(getWordFields(line, "startMs")).toEqual([0, 1000])
})
