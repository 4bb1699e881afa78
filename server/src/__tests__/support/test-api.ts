import { afterAll, beforeAll, describe, onTestFinished, vi } from "vitest"

import { startDevApi } from "../../../../dev/api/start-dev-api"
import { createTemporaryDatabase } from "../../../../dev/api/temporary-database"
import { openDatabase } from "../../postgres/database"

/** Runs a seeded API during the enclosing suite. The returned object is filled in `beforeAll`. */
export function setUpApi(kind, configOverrides) {
  const api = {}
  let temporaryDatabase

  beforeAll(async () => {
    temporaryDatabase = kind === "postgres" ? await createTemporaryDatabase() : undefined
    const databaseUrl = temporaryDatabase?.url
    const options = { host: "127.0.0.1", port: 0, appReturnUrls: [], databaseUrl, configOverrides }
    Object.assign(api, await startDevApi(options), {
      databaseUrl,
      database: databaseUrl && openDatabase(databaseUrl),
    })
  })

  afterAll(async () => {
    await api.stop?.()
    await api.database?.$client.end()
    await temporaryDatabase?.drop()
  })

  return api
}

/** Defines the same tests for the PostgreSQL server and for the in-memory server. */
export function describeContract(name, defineTests, configOverrides) {
  describe.each(["postgres", "in-memory"])(`${name} (%s)`, (kind) => {
    defineTests(setUpApi(kind, configOverrides))
  })
}

/** Moves `Date` forward until the end of the current test. */
export function advanceClock(durationMs) {
  vi.setSystemTime(Date.now() + durationMs)
  onTestFinished(() => {
    vi.useRealTimers()
  })
}
