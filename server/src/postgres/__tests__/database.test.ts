import { describe, expect, it, onTestFinished } from "vitest"

import { createTemporaryDatabase } from "../../../../dev/api/temporary-database"
import { signInNewAccount } from "../../__tests__/support/api-client"
import { lockTable } from "../../__tests__/support/table-lock"
import { setUpApi } from "../../__tests__/support/test-api"
import { migrateDatabase, openDatabase } from "../database"

describe("lost connections", () => {
  const api = setUpApi("postgres", { logLevel: "silent" })

  async function terminateBlockedQuery(tableName, startRequest) {
    const lock = await lockTable(api.database, tableName)
    const response = startRequest()
    const processId = await lock.waitForBlockedQuery()
    await api.database.$client.query("select pg_terminate_backend($1)", [processId])
    return response.finally(lock.release)
  }

  it("fails a publish whose connection drops, and succeeds on retry without a duplicate", async () => {
    const client = await signInNewAccount(api.url)

    const response = await terminateBlockedQuery("lyric_files", () =>
      client.sendPublishRequest({ title: "Kite" })
    )

    expect(response).toMatchObject({ status: 500, code: "internal_error" })
    expect((await client.sendPublishRequest({ title: "Kite" })).status).toBe(201)
    expect(await client.fetchAllItems("/me/lyrics")).toHaveLength(1)
  })

  it("deletes nothing when the connection drops during an account deletion", async () => {
    const client = await signInNewAccount(api.url)
    const lyric = await client.publishLyric()
    await client.sendRequest("PUT", "/favorites/r1")

    const response = await terminateBlockedQuery("lyric_files", () =>
      client.sendRequest("DELETE", "/me/data")
    )

    expect(response.status).toBe(500)
    expect(await client.fetchAllItems("/me/lyrics")).toEqual([lyric])
    expect(await client.fetchAllItems("/me/favorites")).toMatchObject([{ favoriteCount: 4 }])
  })

  it("keeps sessions through an outage and recovers after it", async () => {
    const client = await signInNewAccount(api.url)
    const name = new URL(api.databaseUrl).pathname.slice(1)
    const otherDatabase = await createTemporaryDatabase()
    const administration = openDatabase(otherDatabase.url)
    onTestFinished(() => administration.$client.end().then(otherDatabase.drop))

    await administration.execute(`alter database ${name} allow_connections false`)
    await administration.execute(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`
    )
    const healthResponse = await client.sendRequest("GET", "/health")
    const searchResponse = await client.sendRequest("GET", "/lyrics")
    await administration.execute(`alter database ${name} allow_connections true`)

    expect(healthResponse).toMatchObject({ status: 503, code: "unavailable" })
    expect(searchResponse).toMatchObject({ status: 500, code: "internal_error" })
    expect((await client.sendRequest("GET", "/health")).status).toBe(200)
    expect(await client.searchLyrics("sample")).toHaveLength(1)
  })
})

it("refuses a database whose encoding is not UTF8", async () => {
  const database = await createTemporaryDatabase({ encoding: "LATIN1" })
  onTestFinished(database.drop)

  await expect(migrateDatabase(database.url)).rejects.toThrow("must be UTF8, received LATIN1")
})
