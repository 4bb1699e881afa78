import { MAX_PUBLISH_SIZE_BYTES } from "@utaori/api-contract"
import { beforeEach, expect, it } from "vitest"

import {
  getSortedStatuses,
  getTitles,
  LINE_TIMED_LRC,
  runConcurrently,
  signInNewAccount,
} from "../support/api-client"
import { describeContract } from "../support/test-api"

const WORD_TIMED_ALRC = JSON.stringify({
  $schema: "https://github.com/kengwang/ALRC/blob/main/schemas/v1.json",
  l: [{ f: 1000, t: 2000, w: [{ w: "kite", f: 1000, t: 2000 }] }],
})

/** Its lines have fewer characters than UTF-8 bytes, and more bytes as JSON than as a file. */
function createLrcOfSize(sizeBytes) {
  const createLine = (minute) => `[${String(minute).padStart(3, "0")}:00.00]${'空"'.repeat(250)}\n`
  const lineCount = Math.floor(sizeBytes / Buffer.byteLength(createLine(0)))
  const content = Array.from({ length: lineCount }, (_, index) => createLine(index)).join("")
  return content + " ".repeat(sizeBytes - Buffer.byteLength(content))
}

describeContract("publishing", (api) => {
  let author

  beforeEach(async () => {
    author = await signInNewAccount(api.url)
  })

  it("returns the new item with the author's handle", async () => {
    const response = await author.sendPublishRequest({ title: " Kite ", artist: "Gull" })

    expect(response.status).toBe(201)
    expect(response.body).toEqual({
      remoteId: expect.any(String),
      title: "Kite",
      artist: "Gull",
      timing: "line",
      authorHandle: author.handle,
      favoriteCount: 0,
      isFavorite: false,
    })
  })

  it.each([
    ["LRC", "[00:01.00]<00:01.00>red <00:01.50>kite"],
    ["ALRC", WORD_TIMED_ALRC],
  ])("derives word timing from %s, whatever the request claims", async (_format, content) => {
    expect((await author.publishLyric({ content, timing: "line" })).timing).toBe("word")
  })

  it("serves the file unchanged, as plain text", async () => {
    const content = `[00:01.00]<b>100%_ 'a' "b" \\ 𠮷\0\r\n[00:02.00]空\r\n`
    const { remoteId } = await author.publishLyric({ content })

    const { body, headers } = await author.sendRequest("GET", `/lyrics/${remoteId}/file`)

    expect(body).toBe(content)
    expect(headers.get("content-type")).toBe("text/plain; charset=utf-8")
    expect(headers.get("x-content-type-options")).toBe("nosniff")
  })

  it("replaces NUL and unpaired surrogates in title and artist with spaces", async () => {
    const lyric = await author.publishLyric({ title: "Red\ud800Kite\0", artist: "Gull\0Tern" })

    expect(lyric).toMatchObject({ title: "Red Kite", artist: "Gull Tern" })
  })

  it("accepts a title and an artist of 200 characters that expand when normalized", async () => {
    const text = "㍿ﷺ".repeat(100)

    expect((await author.sendPublishRequest({ title: text, artist: text })).status).toBe(201)
  })

  it.each([
    ["plain text", { content: "red kite\nwhite gull" }, 422, "untimed_lyrics"],
    ["an empty file", { content: "" }, 422, "invalid_lyric_file"],
    ["damaged ALRC", { content: '{"l": [' }, 422, "invalid_lyric_file"],
    ["binary data", { content: "ID3\x04\0a\x01".repeat(100) }, 422, "invalid_lyric_file"],
    ["a blank title", { title: " \0" }, 400, "invalid_request"],
    ["an artist of 201 characters", { artist: "a".repeat(201) }, 400, "invalid_request"],
    ["a missing file", { content: undefined }, 400, "invalid_request"],
  ])("refuses %s", async (_description, fields, status, code) => {
    expect(await author.sendPublishRequest(fields)).toMatchObject({ status, code })
    expect(await author.fetchAllItems("/me/lyrics")).toEqual([])
  })

  it("accepts a file of exactly 512 KB", async () => {
    const content = createLrcOfSize(MAX_PUBLISH_SIZE_BYTES)

    expect((await author.sendPublishRequest({ content })).status).toBe(201)
  })

  it("returns 413 for a file one byte above 512 KB", async () => {
    const content = createLrcOfSize(MAX_PUBLISH_SIZE_BYTES + 1)

    const response = await author.sendPublishRequest({ content })

    expect(response).toMatchObject({ status: 413, code: "payload_too_large" })
  })

  it("creates one lyric for concurrent retries", async () => {
    const responses = await runConcurrently(4, () => author.sendPublishRequest({ title: "Kite" }))

    expect(getSortedStatuses(responses)).toEqual([200, 200, 200, 201])
    expect(new Set(responses.map(({ body }) => body.remoteId)).size).toBe(1)
    expect(await author.fetchAllItems("/me/lyrics")).toHaveLength(1)
  })

  it("publishes an edited file as a new lyric", async () => {
    await author.publishLyric({ title: "Kite" })
    await author.publishLyric({ title: "Kite", content: `${LINE_TIMED_LRC}[00:05.00]tern` })

    expect(await author.fetchAllItems("/me/lyrics")).toHaveLength(2)
  })

  it("does not treat another account's identical upload as a retry", async () => {
    const otherAuthor = await signInNewAccount(api.url)
    await author.publishLyric({ title: "Kite" })

    const lyric = await otherAuthor.publishLyric({ title: "Kite" })

    expect(lyric.authorHandle).toBe(otherAuthor.handle)
  })

  it("pages through the account's own lyrics, newest first", async () => {
    for (const title of ["1", "2", "3"]) await author.publishLyric({ title })

    const items = await author.fetchAllItems("/me/lyrics", { limit: 2 })

    expect(getTitles(items)).toEqual(["3", "2", "1"])
  })

  it("removes an unpublished lyric from search, files and other accounts' favorites", async () => {
    const reader = await signInNewAccount(api.url)
    const { remoteId, title } = await author.publishLyric()
    await reader.sendRequest("PUT", `/favorites/${remoteId}`)

    const response = await author.sendRequest("DELETE", `/lyrics/${remoteId}`)

    expect(response.status).toBe(204)
    expect(await reader.searchLyrics(title)).toEqual([])
    expect(await reader.fetchAllItems("/me/favorites")).toEqual([])
    expect((await reader.sendRequest("GET", `/lyrics/${remoteId}/file`)).status).toBe(404)
  })

  it("forbids unpublishing another account's lyric", async () => {
    const otherAccount = await signInNewAccount(api.url)
    const lyric = await author.publishLyric()

    const response = await otherAccount.sendRequest("DELETE", `/lyrics/${lyric.remoteId}`)

    expect(response).toMatchObject({ status: 403, code: "forbidden" })
    expect(await author.fetchAllItems("/me/lyrics")).toEqual([lyric])
  })

  it.each([
    ["r1", { reason: "spam", comment: "100%_'\0" }, 204],
    ["r1", { reason: "unknown" }, 400],
    ["r999999", { reason: "spam" }, 404],
  ])("answers a report of %s with %j by %i", async (remoteId, report, expectedStatus) => {
    const response = await author.sendRequest("POST", `/lyrics/${remoteId}/reports`, report)

    expect(response.status).toBe(expectedStatus)
  })
})
