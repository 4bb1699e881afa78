import { describe, expect, it } from "vitest"

import { createTagQuery, filterLyrics } from "../search-query"

describe("createTagQuery", () => {
  it.each([
    ["Two Clocks", "June & Alder", "Two Clocks June & Alder"],
    ["Two Clocks", "", "Two Clocks"],
    ["Two Clocks (Remastered 2011) [Live]", "June feat. Alder", "Two Clocks June"],
    ["【MV】夕凪電車（TVサイズ）", "ミナトラジオ", "夕凪電車 ミナトラジオ"],
    ["(Untitled)", "[Band]", "(Untitled) [Band]"],
  ])("turns %j and %j into %j", (title, artist, expectedQuery) => {
    expect(createTagQuery(title, artist)).toBe(expectedQuery)
  })

  it("stays within the server's length limit", () => {
    expect(createTagQuery("a".repeat(150), "b".repeat(150))).toHaveLength(200)
  })
})

describe("filterLyrics", () => {
  const lyrics = [
    { title: "星屑ポスト", artist: "ミナトラジオ" },
    { title: "Paper Lanterns", artist: "The Harbor Lights" },
  ]

  it.each([
    ["harbor PAPER", "Paper Lanterns"],
    ["ｐａｐｅｒ", "Paper Lanterns"],
    ["ぽすと　ﾐﾅﾄ", "星屑ポスト"],
  ])("matches %j regardless of order, case, width and kana type", (query, expectedTitle) => {
    expect(filterLyrics(lyrics, query).map((lyric) => lyric.title)).toEqual([expectedTitle])
  })

  it("requires every term", () => {
    expect(filterLyrics(lyrics, "paper 星屑")).toEqual([])
  })
})
