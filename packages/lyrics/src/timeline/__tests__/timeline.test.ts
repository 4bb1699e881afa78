import { describe, expect, it } from "vitest"

import {
  createTimeline,
  findNextTimeIndex,
  getFillProgress,
  getFocusedRowIndex,
  getPhaseChangeTimesMs,
  getRowPhase,
  getSungOffset,
} from ".."
import { parseLyricText } from "../../formats"

function createRows(...lrcLines) {
  return createTimeline(parseLyricText(lrcLines.join("\n")).document.lines)
}

describe("end times", () => {
  it("ends a word at the next word's start", () => {
    const [row] = createRows("[00:01.00]<00:01.00>red <00:01.50>kite<00:02.00>")

    expect(row.spans).toEqual([
      { startOffset: 0, endOffset: 3, startMs: 1000, endMs: 1500 },
      { startOffset: 4, endOffset: 8, startMs: 1500, endMs: 2000 },
    ])
  })

  it("ends an open last word at the next line's start", () => {
    const [row] = createRows("[00:01.00]<00:01.00>red <00:01.50>kite", "[00:03.00]sea")

    expect(row.interval.endMs).toBe(3000)
  })

  it("limits an open last word to 4 s", () => {
    const [row] = createRows("[00:01.00]<00:01.00>red <00:01.50>kite", "[00:30.00]sea")

    expect(row.interval.endMs).toBe(5500)
  })

  it("ends an open last word at the first line that starts after it", () => {
    const [row] = createRows(
      "[00:01.00]v1: <00:01.00>red <00:03.00>kite",
      "[00:02.00]v2: oh",
      "[00:04.00]v1: sea"
    )

    expect(row.interval.endMs).toBe(4000)
  })

  it("does not end a line at a background line's start", () => {
    const [row] = createRows("[00:01.00]red", "[bg: <00:02.00>oh<00:02.50>]", "[00:04.00]sea")

    expect(row.interval.endMs).toBe(4000)
  })

  it("extends a timed word's span over the untimed words after it", () => {
    const words = [
      { text: "港", startMs: 1000, endMs: null },
      { text: "へ", startMs: null, endMs: null },
    ]

    const [row] = createTimeline([{ text: "港へ", startMs: 1000, endMs: 2000, voice: 1, words }])

    expect(row.spans).toEqual([{ startOffset: 0, endOffset: 2, startMs: 1000, endMs: 2000 }])
  })
})

describe("interludes", () => {
  it.each([
    ["a gap of 5 s", ["[00:01.00]red[00:02.00]", "[00:07.00]sea"], ["line", "interlude", "line"]],
    ["a shorter gap", ["[00:01.00]red[00:02.00]", "[00:06.99]sea"], ["line", "line"]],
    ["a long introduction", ["[00:05.00]red"], ["interlude", "line"]],
    [
      "an untimed line in a gap",
      ["[00:01.00]red[00:02.00]", "kite", "[00:20.00]sea"],
      ["line", "line", "line"],
    ],
  ])("creates the expected rows for %s", (_name, lrcLines, expectedKinds) => {
    expect(createRows(...lrcLines).map((row) => row.kind)).toEqual(expectedKinds)
  })
})

describe("phases and focus", () => {
  const rows = createRows(
    "[00:01.00]v1: red[00:04.00]",
    "[00:03.00]v2: kite[00:06.00]",
    "[bg: <00:05.00>oh<00:07.00>]",
    "[00:09.00]v1: sea[00:10.00]"
  )

  it("makes overlapping lines active together", () => {
    expect(rows.map((row) => getRowPhase(row, 3500))).toEqual([
      "active",
      "active",
      "upcoming",
      "upcoming",
    ])
  })

  it.each([
    ["the first line before the start", 0, 0],
    ["the later of two active lines", 3500, 1],
    ["the lead while a background line overlaps it", 5500, 1],
    ["a background line that outlasts its lead", 6500, 2],
    ["the next line in a short gap", 8000, 3],
    ["the last line after the end", 20_000, 3],
  ])("focuses %s", (_name, timeMs, expectedIndex) => {
    expect(getFocusedRowIndex(rows, timeMs)).toBe(expectedIndex)
  })

  it("focuses no row of untimed lyrics", () => {
    expect(getFocusedRowIndex(createRows("red", "kite"), 1000)).toBe(-1)
  })

  it("lists the phase changes in order", () => {
    expect(getPhaseChangeTimesMs(rows)).toEqual([1000, 3000, 4000, 5000, 6000, 7000, 9000, 10_000])
  })

  it.each([
    [999, 0],
    [1000, 1],
    [3000, 2],
  ])("finds the time after %i ms at index %i", (timeMs, expectedIndex) => {
    expect(findNextTimeIndex([1000, 2000], timeMs)).toBe(expectedIndex)
  })
})

describe("fill", () => {
  it.each([
    [500, 0],
    [1250, 0.25],
    [3000, 1],
  ])("clamps the progress at %i ms to %d", (timeMs, expected) => {
    expect(getFillProgress({ startMs: 1000, endMs: 2000 }, timeMs)).toBe(expected)
  })

  it("completes a word of zero duration at its start", () => {
    expect(getFillProgress({ startMs: 1000, endMs: 1000 }, 1000)).toBe(1)
  })

  it.each([
    ["before the line", 0, 0],
    ["in a gap between words", 1700, 3],
    ["inside a word", 2500, 6],
  ])("returns the sung offset %s", (_name, timeMs, expectedOffset) => {
    const [row] = createRows("[00:01.00]<00:01.00>red<00:01.50> <00:02.00>kite<00:03.00>")

    expect(getSungOffset(row.spans, timeMs)).toBe(expectedOffset)
  })
})
