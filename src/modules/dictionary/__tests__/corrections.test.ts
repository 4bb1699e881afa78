import { openGeneratedAnalyzer } from "@utaori/japanese/node"
import { parseLyricText } from "@utaori/lyrics/formats"
import { expect, it } from "vitest"

import { correctReadings, findOccurrences, parseReading } from "../corrections"
import { getLineTokens } from "../line-tokens"

const analyzer = openGeneratedAnalyzer()

function correctEverywhere(lines, surface, reading) {
  return correctReadings(analyzer, lines, findOccurrences(analyzer, lines, surface), reading)
}

function getAuthoredFurigana(line) {
  return getLineTokens(analyzer, line)
    .flatMap((token) => token.furigana)
    .filter(({ isGenerated }) => !isGenerated)
    .map((range) => `${line.text.slice(range.startOffset, range.endOffset)}:${range.reading}`)
}

it.each([
  ["そら", "そら"],
  ["マジ", "マジ"],
  [" Sora ", "そら"],
  ["ｿﾗ", "ソラ"],
  ["kon’ya", "こんや"],
  ["eien", "えいえん"],
  ["onna", "おんな"],
  ["空", null],
  ["sor", null],
  [" ", null],
])("parses the typed reading %j as %j", (input, expected) => {
  expect(parseReading(input)).toBe(expected)
})

it("corrects each occurrence of a word, but not a compound that contains it", () => {
  const { lines } = parseLyricText("空から空へ\n星空\n青い空").document

  const result = correctEverywhere(lines, "空", "くう")

  expect(result.map(getAuthoredFurigana)).toEqual([["空:くう", "空:くう"], [], ["空:くう"]])
})

it("puts the correction of a character-timed verb over its kanji only", () => {
  const { lines } = parseLyricText("[00:01.00]<00:01.00>抱<00:02.00>い<00:03.00>て").document

  const [line] = correctEverywhere(lines, "抱いて", "いだいて")

  expect(getAuthoredFurigana(line)).toEqual(["抱:いだ"])
})

it("keeps the rest of an authored reading that covered a whole phrase", () => {
  const { lines } = parseLyricText("[00:01.00]<00:01.00>青い海辺の駅<00:03.00>").document
  lines[0].words[0].reading = "あおいうみべのホーム"

  const [line] = correctEverywhere(lines, "海辺", "かいへん")

  expect(getAuthoredFurigana(line)).toEqual(["青:あお", "海辺:かいへん", "駅:ホーム"])
})
