import { describe, expect, it } from "vitest"

import { createLine, createWord, parseDocument, parseLines } from "./helpers"

describe("time tags", () => {
  it.each([
    ["00.01.50", 1500],
    ["00:01:50", 1500],
    ["00：01.50", 1500],
    ["0:1,5", 1500],
    ["00:01.23456", 1235],
    ["00:75.00", 75_000],
    ["1:02:03.5", 3_723_500],
    ["00:01.50-1", 1500],
  ])("reads %s in both kinds of bracket", (time, expectedMs) => {
    expect(parseLines(`[${time}]red`)[0].startMs).toBe(expectedMs)
    expect(parseLines(`[00:00.10]<${time}>red`)[0].words[0].startMs).toBe(expectedMs)
  })

  it.each(["[2020.01.02]", "<1.5>", "[1000,2000]", "[Chorus: Mika]", "@home", "{Intro}", "v5: x"])(
    "keeps %s as text",
    (text) => {
      expect(parseLines(text)).toEqual([createLine(text)])
    }
  )

  it("reads a range as a start and an end", () => {
    expect(parseLines("[00:01.00-00:03.00]red")).toEqual([createLine("red", 1000, { endMs: 3000 })])
  })

  it.each(["[00:01][00:09]", "[00:09][00:01]"])(
    "shifts word tags with the repetition %s",
    (tags) => {
      expect(parseLines(`${tags}<00:01>red <00:02>kite<00:03>`)[1].words).toEqual([
        createWord("red ", 9000),
        createWord("kite", 10_000, 11_000),
      ])
    }
  )

  it("does not repeat a line whose first word has a square tag", () => {
    expect(parseLines("[00:01.00][00:01.20]赤[00:01.50]い")).toEqual([
      createLine("赤い", 1000, { words: [createWord("赤", 1200), createWord("い", 1500)] }),
    ])
  })

  it("keeps one space where a word tag has one on each side", () => {
    expect(parseLines("[00:01.00] <00:01.00> red <00:02.00> kite")[0].text).toBe("red kite")
  })

  it("ends the line that precedes a timed blank row in time", () => {
    const lines = parseLines("[00:01][00:09]red", "[00:05]kite", "[00:12]")

    expect(lines.map((line) => line.endMs)).toEqual([null, null, 12_000])
  })

  it("moves an untimed row with the line above it", () => {
    const lines = parseLines("intro", "[00:05]kite", "note", "[00:01]red")

    expect(lines.map((line) => line.text)).toEqual(["intro", "red", "kite", "note"])
  })
})

describe("metadata", () => {
  it("reads several tags on one row, and brackets in a value", () => {
    expect(parseDocument("[ti:Kite [Live]][ar:A][al:B][00:01]red")).toMatchObject({
      title: "Kite [Live]",
      artist: "A",
      album: "B",
      lines: [{ text: "red", startMs: 1000 }],
    })
  })

  it.each([
    "[by:A]",
    "[length: 03:20]",
    "[ncmMusicId:1]",
    "[offset:]",
    "[#: note]",
    "@TimeRatio=1",
  ])("does not take %s for a lyric", (row) => {
    expect(parseLines(row, "[00:01]red")).toEqual([createLine("red", 1000)])
  })

  it("keeps lines apart that the offset clamps to zero", () => {
    expect(parseLines("[00:01]red", "[00:02]kite", "[offset:5000]")).toEqual([
      createLine("red", 0),
      createLine("kite", 0),
    ])
  })
})

describe("voices", () => {
  it("applies a numbered prefix to its own row only", () => {
    expect(parseLines("[00:01]v2: red", "[00:02]kite").map((line) => line.voice)).toEqual([2, 1])
  })

  it("reads a background tag at the end of its lead line's row", () => {
    expect(parseLines("[00:01]v2:<00:01>red [bg:<00:02>oh]")).toMatchObject([
      { text: "red", voice: 2 },
      { text: "oh", voice: 2, startMs: 2000, isBackground: true },
    ])
  })

  it("gives a background line the lead's voice across a translation row", () => {
    expect(parseLines("[00:01]v2: 紙の凧", "[00:01]paper kite", "[bg: <00:02>oh]")).toMatchObject([
      { voice: 2, translation: "paper kite" },
      { voice: 2, isBackground: true },
    ])
  })
})

describe("lines with one start time", () => {
  it("finds the original after its translation", () => {
    expect(parseLines("[00:01]纸风筝", "[00:01]紙の凧")).toEqual([
      createLine("紙の凧", 1000, { translation: "纸风筝" }),
    ])
  })

  it("joins further lines into the translation", () => {
    expect(parseLines("[00:01]wind", "[00:01]Brise", "[00:01]风")).toEqual([
      createLine("wind", 1000, { translation: "Brise / 风" }),
    ])
  })

  it("follows the file's usual order where a group has no kana", () => {
    const lines = parseLines("[00:01]paper kite", "[00:02]harbor", "[00:01]紙の凧", "[00:02]港")

    expect(lines.map((line) => line.text)).toEqual(["紙の凧", "港"])
  })

  it("keeps an English line that looks like romaji as the original", () => {
    const originals = ["[00:01]paper", "[00:02]I see", "[00:03]wind"]

    const lines = parseLines(...originals, "[00:01]纸", "[00:02]我明白", "[00:03]风")

    expect(lines[1]).toEqual(createLine("I see", 2000, { translation: "我明白" }))
  })

  it("keeps a translation that looks like romaji in a file without romaji", () => {
    const originals = ["[00:01]来て", "[00:02]風", "[00:03]港", "[00:04]そうか"]

    const lines = parseLines(
      ...originals,
      "[00:01]come",
      "[00:02]wind",
      "[00:03]port",
      "[00:04]I see"
    )

    expect(lines[3].translation).toBe("I see")
  })

  it("recognizes romaji that repeats the original's English words", () => {
    const [line] = parseLines("[00:01]君と starlight", "[00:01]kimi to starlight")

    expect(line.romaji).toBe("kimi to starlight")
  })
})

describe("@Ruby", () => {
  it("makes untimed words in a line-timed line", () => {
    expect(parseLines("[00:01]あの港 へ", "@Ruby1=港,みなと")[0].words).toEqual([
      createWord("あの"),
      createWord("港 ", null, null, { reading: "みなと" }),
      createWord("へ"),
    ])
  })

  it("keeps the interval of a split word on its first part", () => {
    expect(parseLines("[00:01]<00:01>帰る<00:02>", "@Ruby1=帰,かえ")[0].words).toEqual([
      createWord("帰", 1000, 2000, { reading: "かえ" }),
      createWord("る"),
    ])
  })

  it("merges the timed words that one base spans", () => {
    expect(parseLines("[00:01]宇[00:02]宙へ[00:03]", "@Ruby1=宇宙,そら")[0].words).toEqual([
      createWord("宇宙", 1000, 3000, { reading: "そら" }),
      createWord("へ"),
    ])
  })

  it("prefers the longer base", () => {
    const [line] = parseLines("[00:01]今日と日", "@Ruby1=日,ひ", "@Ruby2=今日,きょう")

    expect(line.words.map((word) => word.reading)).toEqual(["きょう", undefined, "ひ"])
  })

  it("takes each reading from the range that contains it", () => {
    const lines = parseLines(
      "[00:01][00:05][00:09]上",
      "@Ruby1=上,かみ,,[00:02:00]",
      "@Ruby2=上,じょう,[00:08:00]",
      "@Ruby3=上,うえ"
    )

    expect(lines.map((line) => line.words[0].reading)).toEqual(["かみ", "うえ", "じょう"])
  })
})
