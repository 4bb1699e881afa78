import { parseLyricText } from "@utaori/lyrics/formats"
import { expect, it, onTestFinished } from "vitest"

import {
  createClient,
  sendRequest,
  signInNewAccount,
} from "../../../server/src/__tests__/support/api-client"
import { setUpApi } from "../../../server/src/__tests__/support/test-api"
import { startDevApi } from "../start-dev-api"

const api = setUpApi("postgres")

it("keeps data and sessions, and adds no seed twice, on a second start", async () => {
  const client = await signInNewAccount(api.url)
  const expectedItems = await client.searchLyrics("")

  const secondApi = await startDevApi({
    host: "127.0.0.1",
    port: 0,
    appReturnUrls: [],
    databaseUrl: api.databaseUrl,
  })
  onTestFinished(secondApi.stop)

  expect(secondApi.kind).toBe("postgres")
  expect(await createClient(secondApi.url, client).searchLyrics("")).toEqual(expectedItems)
})

it("seeds twelve files that parse without warnings", async () => {
  const client = await signInNewAccount(api.url)

  const items = await client.searchLyrics("")

  expect(items).toHaveLength(12)
  for (const { remoteId, title } of items) {
    const { body } = await client.sendRequest("GET", `/lyrics/${remoteId}/file`)
    expect(parseLyricText(body)).toMatchObject({ document: { title }, warnings: [] })
  }
})

it.each([
  ["OPTIONS", 204],
  ["PUT", 401],
])("allows another origin to read the response to %s", async (method, expectedStatus) => {
  const { status, headers } = await sendRequest(api.url, method, "/favorites/r1")

  expect(status).toBe(expectedStatus)
  expect(headers.get("access-control-allow-origin")).toBe("*")
})
