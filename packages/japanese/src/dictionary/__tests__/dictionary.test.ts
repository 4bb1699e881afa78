import { describe, expect, it } from "vitest"

import { openGeneratedAnalyzer, openGeneratedDictionary } from "../../../scripts/open-assets"

const analyzer = openGeneratedAnalyzer()
const dictionary = openGeneratedDictionary()

function lookUpInLine(line, surface) {
  return dictionary.lookUpToken(
    analyzer.analyzeLine(line).find((token) => token.surface === surface)
  )
}

describe("lookUpWord", () => {
  it("explains 帰れない as the potential negative of 帰る", () => {
    expect(dictionary.lookUpWord("帰れない")[0]).toMatchObject({
      surface: "帰れない",
      baseForm: "帰る",
      reading: "かえる",
      partsOfSpeech: ["godan-verb", "intransitive"],
      inflections: ["potential", "negative"],
      senses: [
        "to return; to come home; to go home; to go back",
        "to leave",
        "to get home; to get to home plate (baseball)",
      ],
    })
  })

  it.each([
    ["行った", "行く"],
    ["愛してる", "愛する"],
    ["した", "する"],
    ["信じて", "信じる"],
    ["揺らして", "揺らす"],
    ["食べさせる", "食べる"],
    ["来ない", "来る"],
    ["見える", "見える"],
    ["思い", "思い"],
    ["ねこ", "猫"],
    ["セカイ", "世界"],
    ["ﾊｰﾄ", "ハート"],
    ["ずーっと", "ずーっと"],
    ["好きっ", "好き"],
    ["2人", "二人"],
    ["三匹", "匹"],
    ["田中さん", "さん"],
    ["魑魅魍魎", "魑魅魍魎"],
  ])("ranks first for %s the entry %s", (word, baseForm) => {
    expect(dictionary.lookUpWord(word)[0].baseForm).toBe(baseForm)
  })

  it.each([
    ["は", "particle"],
    ["さ", "particle"],
    ["さん", "honorific"],
    ["匹", "counter"],
  ])("explains %s first as a %s", (word, partOfSpeech) => {
    expect(dictionary.lookUpWord(word)[0].partsOfSpeech).toContain(partOfSpeech)
  })

  it.each(["点", "手"])("keeps the counter among the five senses of %s", (word) => {
    const [{ senses }] = dictionary.lookUpWord(word)

    expect(senses).toHaveLength(5)
    expect(senses.join()).toMatch(/counter|move \(in go/)
  })

  it("lists an entry's other readings", () => {
    expect(dictionary.lookUpWord("寂しい")[0]).toMatchObject({
      reading: "さびしい",
      otherReadings: ["さみしい"],
    })
  })

  it("explains an unlisted compound by its parts", () => {
    expect(dictionary.lookUpWord("配り歩いた").at(-1)).toMatchObject({
      surface: "歩いた",
      baseForm: "歩く",
    })
  })

  it.each([
    "",
    " ",
    "xyzzy",
    "ぬぺぽぴゅ",
    "行いた",
    "食べらない",
    "constructor",
    "あ".repeat(2000),
  ])("finds nothing for invalid word %#", (word) => {
    expect(dictionary.lookUpWord(word)).toEqual([])
  })
})

describe("lookUpToken", () => {
  it.each([
    ["君は海へ", "は", "topic marker"],
    ["田中様へ", "様", "Mr."],
    ["7点取った", "7点", "counter for points"],
    ["点を打つ", "点", "dot"],
    ["風が吹く", "風", "wind"],
    ["こんな風に", "風", "method"],
    ["そばにいて", "そば", "near"],
    ["いつか会える", "いつか", "sometime"],
    ["意味がない", "ない", "nonexistent"],
    ["夢になる", "なる", "to become"],
    ["夢があった", "あった", "to be"],
    ["会えるはずだ", "はず", "should"],
    ["夢じゃない", "じゃない", "is not"],
  ])("in %s explains %s as %s", (line, surface, senseStart) => {
    expect(lookUpInLine(line, surface)[0].senses[0].slice(0, senseStart.length)).toBe(senseStart)
  })

  it("offers the phrase around a word after the word itself", () => {
    expect(lookUpInLine("夢を手に入れた", "手").slice(0, 2)).toMatchObject([
      { baseForm: "手" },
      { surface: "手に入れた", baseForm: "手に入れる", inflections: ["past"] },
    ])
  })

  it("finds a word whose authored reading no dictionary has", () => {
    const [token] = analyzer.analyzeLine("地球", [
      { startOffset: 0, endOffset: 2, reading: "ほし" },
    ])

    expect(dictionary.lookUpToken(token)[0]).toMatchObject({
      baseForm: "地球",
      reading: "ちきゅう",
    })
  })
})

describe("getAlternativeReadings", () => {
  it.each([
    ["抱いて", ["だいて", "いだいて"]],
    ["行った", ["いった", "おこなった"]],
    ["空", ["そら", "から"]],
    ["明日", ["あした", "あす"]],
    ["来ない", ["こない"]],
    ["来ます", ["きます"]],
    ["消えて行く", ["きえていく", "きえてゆく"]],
  ])("offers for %s first %j", (surface, expected) => {
    expect(dictionary.getAlternativeReadings(surface).slice(0, 2)).toEqual(expected)
  })
})
