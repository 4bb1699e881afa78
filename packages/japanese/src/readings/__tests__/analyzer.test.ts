import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { analyzer, annotateLine, getLineReading } from "./annotate-line"

describe("words and furigana", () => {
  it.each([
    ["もう帰れない", "もう|帰(かえ)れない"],
    ["忘れられなかった", "忘(わす)れられなかった"],
    ["君を待っている", "君(きみ)|を|待(ま)っている"],
    ["消えてしまった", "消(き)えてしまった"],
    ["読んだんだ", "読(よ)んだ|ん|だ"],
    ["寂しくない", "寂(さび)しくない"],
    ["優しさに", "優(やさ)しさ|に"],
    ["夢じゃない", "夢(ゆめ)|じゃない"],
    ["言い訳", "言(い)い訳(わけ)"],
    ["物の怪", "物(もの)の怪(け)"],
    ["「空」 Sky", "「|空(そら)|」| |Sky"],
  ])("annotates %s as %s", (text, expected) => {
    expect(annotateLine(text)).toBe(expected)
  })

  it("describes a word for the dictionary", () => {
    expect(analyzer.analyzeLine("今帰った")[1]).toMatchObject({
      surface: "帰った",
      startOffset: 1,
      endOffset: 4,
      reading: "かえった",
      romaji: "kaetta",
      canLookUp: true,
      partOfSpeech: "verb",
      lemma: "帰る",
      furigana: [{ startOffset: 1, endOffset: 2, reading: "かえ", isGenerated: true }],
    })
  })

  it.each([" ", "、", "ーー", "don't", "123", "사랑", "👩‍🎤", "🇯🇵"])(
    "leaves %s as one plain token",
    (text) => {
      expect(analyzer.analyzeLine(text)).toMatchObject([
        { surface: text, romaji: "", canLookUp: false, furigana: [] },
      ])
    }
  )

  it("returns no tokens for an empty line", () => {
    expect(analyzer.analyzeLine("")).toEqual([])
  })
})

describe("readings", () => {
  it.each([
    ["君を抱いて", "きみをだいて"],
    ["時を止めて", "ときをとめて"],
    ["何が", "なにが"],
    ["何のため", "なんのため"],
    ["風が吹く", "かぜがふく"],
    ["こんな風に", "こんなふうに"],
    ["息を吐く", "いきをはく"],
    ["嘘を吐く", "うそをつく"],
    ["現を抜かす", "うつつをぬかす"],
    ["山田君は", "やまだくんは"],
    ["日本の夏", "にほんのなつ"],
  ])("chooses the homograph in %s", (text, expected) => {
    expect(getLineReading(text)).toBe(expected)
  })

  it.each([
    ["空見上げ", "そらみあげ"],
    ["星降る夜", "ほしふるよる"],
    ["全部君のもの", "ぜんぶきみのもの"],
    ["何言ってるの", "なにいってるの"],
  ])("allows the dropped particle in %s", (text, expected) => {
    expect(getLineReading(text)).toBe(expected)
  })

  it.each([
    ["想い出", "おもいで"],
    ["泪", "なみだ"],
    ["逢いたい", "あいたい"],
    ["流るる", "ながるる"],
    ["燃ゆる", "もゆる"],
    ["終われない", "おわれない"],
    ["零レた", "こぼれた"],
    ["月華", "げっか"],
    ["夏霞", "なつがすみ"],
  ])("reads the poetic spelling or coinage %s", (text, expected) => {
    expect(getLineReading(text)).toBe(expected)
  })

  it.each([
    ["a separate voicing mark", "泳く\u3099", "およぐ"],
    ["a kana iteration mark", "あゝ", "ああ"],
    ["a variation selector", "辻\u{e0100}", "つじ"],
    ["a radical in place of a kanji", "⼤⼈", "おとな"],
    ["a kanji outside JIS X 0208", "噓つき", "うそつき"],
  ])("reads text with %s", (_, text, expected) => {
    expect(getLineReading(text)).toBe(expected)
  })
})

describe("any input", () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom(
      ..."君明日一人々〇何千帰れないっーゃはヶスｶﾞ1,0.% 　a'、😀𠮷",
      "\u3099",
      "\ud800",
      "\t"
    ),
    maxLength: 16,
  })
  const readingArbitrary = fc.record({
    offsets: fc.tuple(fc.nat(), fc.nat()),
    reading: fc.string({ unit: fc.constantFrom(..."きみあしたれないソ 、"), maxLength: 5 }),
  })

  it("is covered in order by tokens that contain their furigana", () => {
    fc.assert(
      fc.property(textArbitrary, fc.array(readingArbitrary, { maxLength: 3 }), (text, readings) => {
        const authoredReadings = readings.map(({ offsets, reading }) => {
          const bounds = offsets.map((offset) => offset % (text.length + 1))
          return { startOffset: Math.min(...bounds), endOffset: Math.max(...bounds), reading }
        })

        const tokens = analyzer.analyzeLine(text, authoredReadings)

        const offsets = tokens.flatMap(({ startOffset, furigana, endOffset }) => [
          startOffset,
          ...furigana.flatMap((range) => [range.startOffset, range.endOffset]),
          endOffset,
        ])
        expect(tokens.map(({ surface }) => surface).join("")).toBe(text)
        expect(offsets).toEqual(offsets.toSorted((first, second) => first - second))
      }),
      { numRuns: 1000 }
    )
  })
})
