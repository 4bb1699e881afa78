import { expect, it } from "vitest"

import { signInTestAccount } from "../../../../dev/api/test-provider/test-sign-in"
import {
  createClient,
  getSortedStatuses,
  runConcurrently,
  signInNewAccount,
} from "../support/api-client"
import { describeContract } from "../support/test-api"

describeContract("DELETE /me/data", (api) => {
  it("ends every session of the account", async () => {
    const phone = createClient(api.url, await signInTestAccount(api.url, "Aoi"))
    const tablet = createClient(api.url, await signInTestAccount(api.url, "Aoi"))

    expect((await phone.sendRequest("DELETE", "/me/data")).status).toBe(204)

    expect((await phone.sendRequest("GET", "/lyrics")).status).toBe(401)
    expect((await tablet.sendRequest("GET", "/lyrics")).status).toBe(401)
  })

  it("makes the next sign-in a new account", async () => {
    const client = createClient(api.url, await signInTestAccount(api.url, "Ben"))
    await client.sendRequest("DELETE", "/me/data")

    expect((await signInTestAccount(api.url, "Ben")).anonId).not.toBe(client.anonId)
  })

  it("removes the account's lyrics, also from other accounts' favorites", async () => {
    const [author, reader] = await runConcurrently(2, () => signInNewAccount(api.url))
    const { remoteId, title } = await author.publishLyric()
    await reader.sendRequest("PUT", `/favorites/${remoteId}`)

    await author.sendRequest("DELETE", "/me/data")

    expect(await reader.searchLyrics(title)).toEqual([])
    expect(await reader.fetchAllItems("/me/favorites")).toEqual([])
  })

  it("subtracts the account's favorites and keeps the lyric", async () => {
    const [author, reader] = await runConcurrently(2, () => signInNewAccount(api.url))
    const { remoteId } = await author.publishLyric()
    await author.sendRequest("PUT", `/favorites/${remoteId}`)
    await reader.sendRequest("PUT", `/favorites/${remoteId}`)

    await reader.sendRequest("DELETE", "/me/data")

    expect(await author.fetchAllItems("/me/lyrics")).toMatchObject([{ favoriteCount: 1 }])
  })

  it("leaves no favorite that was added during the deletion", async () => {
    const [author, reader] = await runConcurrently(2, () => signInNewAccount(api.url))
    const lyrics = await runConcurrently(12, () => author.publishLyric())

    const responses = await runConcurrently(12, (index) =>
      index === 4
        ? reader.sendRequest("DELETE", "/me/data")
        : reader.sendRequest("PUT", `/favorites/${lyrics[index].remoteId}`)
    )

    const items = await author.fetchAllItems("/me/lyrics")
    expect(responses.filter(({ status }) => status !== 204 && status !== 401)).toEqual([])
    expect(items.map((item) => item.favoriteCount)).toEqual(Array(12).fill(0))
  })

  it("concurrently deletes accounts that favorited and reported each other's lyrics", async () => {
    const clients = await runConcurrently(6, () => signInNewAccount(api.url))
    for (const author of clients) {
      const { remoteId } = await author.publishLyric()
      for (const reader of clients) {
        await reader.sendRequest("PUT", `/favorites/${remoteId}`)
        await reader.sendRequest("POST", `/lyrics/${remoteId}/reports`, { reason: "spam" })
      }
    }

    const responses = await Promise.all(
      clients.map((client) => client.sendRequest("DELETE", "/me/data"))
    )

    expect(getSortedStatuses(responses)).toEqual(Array(6).fill(204))
  })
})
