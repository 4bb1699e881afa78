import { describe, expect, it } from "vitest"

import {
  createLine,
  mergeUnits,
  prepareLine,
  removeDerivedUnits,
  replaceLineText,
  splitIntoCharacters,
  splitUnit,
} from ".."
import { getAuthoredReadings, setReading } from "../../readings"
import { createLines, getWordFields, tokenize } from "./helpers"

function createJapaneseLine() {
  const [line] = createLines("[00:01.00]<00:01.00>今夜<00:02.00>君<00:03.00>と")
  return setReading(line, { startOffset: 0, endOffset: 2, reading: "こよい" })
}

describe("prepareLine", () => {
  it.each([
    "Don’t |stop, |well-known |friend!",
    "- Oh ... |“really” — |(yes)",
    "rock |& |roll",
    "wait—|what",
    "¿Qué |pasa?",
    "사랑해 |너를",
    "「今夜|は、|まだ|『帰れない』」",
    "君|と |don't |stop|だ",
    "♪ ♪",
    "",
  ])("splits into %s", (expectedUnits) => {
    const line = createLine(expectedUnits.replaceAll("|", ""), 1, tokenize)

    expect(getWordFields(line, "text").join("|")).toBe(expectedUnits)
  })

  it("attaches punctuation that a file timed on its own", () => {
    const [line] = createLines(
      "[00:01.00]<00:01.00>oh<00:01.50>, <00:02.00>(<00:02.10>yes<00:03.00>)"
    )

    expect(line.words).toEqual([
      { text: "oh, ", startMs: 1000, endMs: null },
      { text: "(yes)", startMs: 2000, endMs: null },
    ])
  })

  it("splits a line that is divided only by its readings into words", () => {
    const [line] = createLines("[00:01.00]今夜はまだ帰れない\n@Ruby1=帰,かえ")

    expect(getWordFields(line, "text")).toEqual(["今夜", "は", "まだ", "帰れない"])
    expect(line.words[3].reading).toBe("かえれない")
  })

  it("restores an untimed line that was saved split into characters", () => {
    const line = splitIntoCharacters(createLine("今夜はまだ", 1, tokenize))

    expect(prepareLine(removeDerivedUnits(line, tokenize), tokenize)).toEqual(line)
  })

  it("saves no units that it can derive", () => {
    expect(removeDerivedUnits(createLine("red kite", 1)).words).toEqual([])
  })
})

describe("splitting and merging", () => {
  it("keeps small kana, long vowels and Latin words whole when splitting into characters", () => {
    const line = splitIntoCharacters(
      createLines("[00:01.00]<00:01.00>ぎゅっとスター、love 𠮟る")[0]
    )

    expect(getWordFields(line, "text").join("|")).toBe("ぎゅっ|と|ス|ター、|love |𠮟|る")
  })

  it("keeps a reading across a split", () => {
    const line = createJapaneseLine()

    expect(getAuthoredReadings(splitIntoCharacters(line).words)).toEqual(
      getAuthoredReadings(line.words)
    )
  })

  it("restores a split unit by merging it", () => {
    const line = createJapaneseLine()

    expect(mergeUnits(splitUnit(line, 0, [1]), 0, tokenize)).toEqual(line)
  })

  it("completes the reading of merged units", () => {
    expect(mergeUnits(createJapaneseLine(), 0, tokenize).words[0].reading).toBe("こよいきみ")
  })

  it("extends a shared reading over a merged unit", () => {
    const line = mergeUnits(splitIntoCharacters(createJapaneseLine()), 1, tokenize)

    expect(getWordFields(line, "reading")).toEqual(["こよいきみ", "", undefined])
  })
})

describe("replaceLineText", () => {
  const [line] = createLines("[00:01.00]<00:01.00>red <00:02.00>pa<00:03.00>per <00:04.00>kite")

  it.each([
    ["an insertion", "red old paper kite", [1000, null, 2000, 3000, 4000]],
    ["a deletion", "red kite", [1000, 4000]],
    ["new punctuation and case", "“Red, paper kite!”", [1000, 2000, 3000, 4000]],
    ["a corrected spelling", "red paper kites", [1000, 2000, 3000, 4000]],
    ["a change at both ends", "my red paper", [null, 1000, 2000, 3000]],
  ])("keeps tags after %s", (_name, text, expectedTimesMs) => {
    expect(getWordFields(replaceLineText(line, text), "startMs")).toEqual(expectedTimesMs)
  })

  it("keeps the reading of an unchanged word", () => {
    const { words } = replaceLineText(createJapaneseLine(), "まだ今夜は君と", tokenize)

    expect(words[1]).toEqual({ text: "今夜", startMs: 1000, endMs: null, reading: "こよい" })
  })

  it("removes a shared reading when one of its characters changes", () => {
    const { words } = replaceLineText(splitIntoCharacters(createJapaneseLine()), "今日君と")

    expect(getAuthoredReadings(words)).toEqual([])
  })
})
