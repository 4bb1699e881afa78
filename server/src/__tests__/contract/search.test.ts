import { beforeEach, expect, it } from "vitest"

import { getTitles, signInNewAccount } from "../support/api-client"
import { describeContract } from "../support/test-api"

describeContract("search", (api) => {
  let client

  beforeEach(async () => {
    client = await signInNewAccount(api.url)
    return () => client.sendRequest("DELETE", "/me/data")
  })

  async function publishFavorite(fields) {
    const { remoteId } = await client.publishLyric(fields)
    await client.sendRequest("PUT", `/favorites/${remoteId}`)
  }

  async function searchTitles(query) {
    return getTitles(await client.searchLyrics(query))
  }

  it("returns the fixed record with exactly the fields of SharedLyricRef", async () => {
    const { body } = await client.sendRequest("GET", "/lyrics?q=Sample")

    expect(body.items).toEqual([
      {
        remoteId: "r1",
        title: "Sample",
        artist: "A",
        timing: "word",
        authorHandle: "mika",
        favoriteCount: 3,
        isFavorite: false,
      },
    ])
  })

  it.each([
    ["part of the title", "の迷"],
    ["part of the artist", "uart"],
    ["terms in any order", "quartz 迷路 ガラス"],
    ["an ideographic space between terms", "迷路　quartz"],
    ["another case", "QUARTZ"],
    ["full-width letters", "Ｑｕａｒｔｚ"],
    ["half-width katakana", "ｶﾞﾗｽ"],
    ["hiragana for katakana", "がらす"],
    ["one character", "迷"],
    ["a character outside the Basic Multilingual Plane", "𠮷"],
  ])("matches %s", async (_description, query) => {
    await client.publishLyric({ title: "ガラスの迷路", artist: "Quartz 𠮷田" })

    expect(await searchTitles(query)).toEqual(["ガラスの迷路"])
  })

  it("requires every term", async () => {
    expect(await searchTitles("sample lanterns")).toEqual([])
  })

  it("does not match a title that has only the 2-grams of a term", async () => {
    await client.publishLyric({ title: "qx xj" })

    expect(await searchTitles("qxj")).toEqual([])
  })

  it.each(["%", "_", "\\", "'", '"', "{,}", "$1", "'; --", "<b>"])(
    "treats %s as text",
    async (text) => {
      await client.publishLyric({ title: `a${text}b` })

      expect(await searchTitles(text)).toEqual([`a${text}b`])
    }
  )

  it("treats NUL in a query as a space", async () => {
    expect(await searchTitles("lanterns\0paper")).toEqual(["Paper Lanterns"])
  })

  it("ranks an exact title, then word starts, then other matches, before favorites", async () => {
    await client.publishLyric({ title: "恋" })
    await client.publishLyric({ title: "恋文" })
    await publishFavorite({ title: "初恋" })

    expect(await searchTitles("恋")).toEqual(["恋", "恋文", "初恋"])
  })

  it.each(["Echo Quartz", "Quartz Echo"])("ranks the exact song first for %s", async (query) => {
    await client.publishLyric({ title: "Echo", artist: "Quartz" })
    await publishFavorite({ title: "Echo (Live)", artist: "Quartz" })

    expect(await searchTitles(query)).toEqual(["Echo", "Echo (Live)"])
  })

  it("ranks equal matches by favorites, then newest first", async () => {
    await client.publishLyric({ title: "Echo 1" })
    await publishFavorite({ title: "Echo 2" })
    await client.publishLyric({ title: "Echo 3" })

    expect(await searchTitles("echo")).toEqual(["Echo 2", "Echo 3", "Echo 1"])
  })

  it("lists every lyric by favorites for an empty query", async () => {
    const items = await client.fetchAllItems("/lyrics", { limit: 5 })

    expect(items.map((item) => item.favoriteCount)).toEqual([9, 8, 8, 7, 6, 6, 5, 4, 3, 2, 1, 0])
  })

  it.each([1, 2, 4])("pages across ranks without gaps or repeats at limit %i", async (limit) => {
    for (const title of ["Echo", "Echo 1", "Echo 2", "Reecho 1", "Reecho 2"]) {
      await client.publishLyric({ title })
    }

    const items = await client.fetchAllItems("/lyrics", { q: "echo", limit })

    expect(getTitles(items)).toEqual(["Echo", "Echo 2", "Echo 1", "Reecho 2", "Reecho 1"])
  })

  it("has no next cursor when the last page is full", async () => {
    const page = await client.fetchPage("/lyrics", { q: "harbor", limit: 2 })

    expect(page).toMatchObject({ items: { length: 2 }, nextCursor: null })
  })

  it("accepts a query of 200 characters", async () => {
    expect(await searchTitles("あ".repeat(200))).toEqual([])
  })

  it.each([
    ["a query of 201 characters", `q=${"a".repeat(201)}`],
    ["two queries", "q=a&q=b"],
    ["limit 0", "limit=0"],
    ["limit 101", "limit=101"],
    ["a malformed cursor", "cursor=abc"],
    ["a cursor out of range", "cursor=0.99999999999.1"],
  ])("rejects %s", async (_description, queryString) => {
    const response = await client.sendRequest("GET", `/lyrics?${queryString}`)

    expect(response).toMatchObject({ status: 400, code: "invalid_request" })
  })
})
