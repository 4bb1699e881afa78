import { describe, expect, it } from "vitest"

import { analyzer, annotateLine, getLineRomaji } from "./annotate-line"

function createReading(startOffset, endOffset, reading) {
  return { startOffset, endOffset, reading }
}

describe("authored readings", () => {
  it.each([
    ["a poetic reading", "宇宙へ", [0, 2, "そら"], "宇宙[そら]|へ"],
    ["a word with okurigana", "抱いて", [0, 3, "いだいて"], "抱[いだ]いて"],
    ["the kanji of an inflected word", "帰れない", [0, 1, "かえ"], "帰[かえ]れない"],
    ["one kanji of a compound", "学校", [1, 2, "こう"], "学(がっ)校[こう]"],
    ["one kanji of an irregular compound", "今日", [0, 1, "きょ"], "今[きょ]日(う)"],
    ["several words", "君は 海へ！", [0, 6, "きみはうみへ"], "君[きみ]|は| |海[うみ]|へ|！"],
    ["particles spelled by sound", "君は海へ", [0, 4, "きみわうみえ"], "君[きみ]|は|海[うみ]|へ"],
    ["adjacent words in kanji", "空見上げ", [0, 4, "そらみあげ"], "空[そら]|見上[みあ]げ"],
    [
      "an indivisible reading of two words",
      "あの場所へ",
      [0, 4, "ふるさと"],
      "あの場所[ふるさと]|へ",
    ],
    [
      "words apart from their spaces",
      "物語 君",
      [0, 4, "ものがたりきみ"],
      "物語[ものがたり]| |君[きみ]",
    ],
    ["a reading that omits foreign text", "Hey 君", [0, 5, "きみ"], "Hey| |君[きみ]"],
    ["a reading that repeats foreign text", "Hey 君", [0, 5, "Hey きみ"], "Hey| |君[きみ]"],
    ["katakana", "本気で", [0, 2, "マジ"], "本気[マジ]|で"],
    ["foreign text with its trailing space", "LOVE を", [0, 5, "あい"], "LOVE[あい]| |を"],
    ["kana that the text already has", "ソラ", [0, 2, "そら"], "ソラ"],
    ["an empty reading", "空", [0, 1, ""], "空(そら)"],
  ])("places %s", (_, text, range, expected) => {
    expect(annotateLine(text, [createReading(...range)])).toBe(expected)
  })

  it("keeps a character-timed word as one token", () => {
    expect(annotateLine("運命を", [createReading(1, 2, "め"), createReading(0, 1, "さだ")])).toBe(
      "運[さだ]命[め]|を"
    )
  })

  it("flows into the romaji", () => {
    expect(
      getLineRomaji("宇宙はLOVE", [createReading(0, 3, "そらは"), createReading(3, 7, "あい")])
    ).toBe("sora wa ai")
  })

  it("selects the word that has the reading", () => {
    expect(analyzer.analyzeLine("学校に行った", [createReading(3, 4, "おこな")])[2].lemma).toBe(
      "行う"
    )
  })

  it("applies the first of two overlapping readings", () => {
    expect(annotateLine("宇宙", [createReading(0, 2, "そら"), createReading(1, 2, "ちゅう")])).toBe(
      "宇宙[そら]"
    )
  })

  it("rejects offsets outside the line", () => {
    expect(() => analyzer.analyzeLine("空", [createReading(0, 2, "そら")])).toThrow(
      "in 0..1, received 0..2"
    )
  })
})
