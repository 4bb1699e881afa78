import { beforeEach, expect, it } from "vitest"

import { runConcurrently, signInNewAccount } from "../support/api-client"
import { describeContract } from "../support/test-api"

describeContract("favorites", (api) => {
  let author, reader, lyric, favoritePath

  beforeEach(async () => {
    author = await signInNewAccount(api.url)
    reader = await signInNewAccount(api.url)
    lyric = await author.publishLyric()
    favoritePath = `/favorites/${lyric.remoteId}`
  })

  async function findLyric(client) {
    return (await client.searchLyrics(lyric.title))[0]
  }

  it("counts a repeated PUT once", async () => {
    await reader.sendRequest("PUT", favoritePath)

    expect((await reader.sendRequest("PUT", favoritePath)).status).toBe(204)
    expect(await findLyric(reader)).toMatchObject({ favoriteCount: 1, isFavorite: true })
  })

  it("counts a repeated DELETE once, and keeps another account's favorite", async () => {
    await author.sendRequest("PUT", favoritePath)
    await reader.sendRequest("PUT", favoritePath)
    await reader.sendRequest("DELETE", favoritePath)

    expect((await reader.sendRequest("DELETE", favoritePath)).status).toBe(204)
    expect(await findLyric(author)).toMatchObject({ favoriteCount: 1, isFavorite: true })
  })

  it("shows a favorite only to its account", async () => {
    await reader.sendRequest("PUT", favoritePath)

    expect(await findLyric(author)).toMatchObject({ favoriteCount: 1, isFavorite: false })
    expect(await author.fetchAllItems("/me/favorites")).toEqual([])
  })

  it("pages through favorites, last favorited first", async () => {
    for (const id of ["r2", "r3", "r1", "r2"]) await reader.sendRequest("PUT", `/favorites/${id}`)

    const items = await reader.fetchAllItems("/me/favorites", { limit: 2 })

    expect(items).toMatchObject(
      ["r1", "r3", "r2"].map((remoteId) => ({ remoteId, isFavorite: true }))
    )
  })

  it("returns 404 for favoriting a missing lyric", async () => {
    const response = await reader.sendRequest("PUT", "/favorites/r999999")

    expect(response).toMatchObject({ status: 404, code: "not_found" })
  })

  it("succeeds in removing the favorite of a missing lyric", async () => {
    expect((await reader.sendRequest("DELETE", "/favorites/r999999")).status).toBe(204)
  })

  it("keeps the count equal to the favorites under concurrent changes", async () => {
    const clients = await runConcurrently(8, () => signInNewAccount(api.url))
    const methods = ["PUT", "DELETE", "PUT", "PUT", "DELETE", "DELETE", "PUT"]

    const responses = await Promise.all(
      clients.flatMap((client) => methods.map((method) => client.sendRequest(method, favoritePath)))
    )

    const items = await Promise.all(clients.map(findLyric))
    const expectedCount = items.filter((item) => item.isFavorite).length
    expect(responses.filter((response) => response.status !== 204)).toEqual([])
    expect((await findLyric(author)).favoriteCount).toBe(expectedCount)
  })
})
