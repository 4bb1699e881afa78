import { expect, it } from "vitest"

import { fetchTestIdToken } from "../../../../dev/api/test-provider/test-sign-in"
import { sendRequest, signInNewAccount } from "../../__tests__/support/api-client"
import { advanceClock, setUpApi } from "../../__tests__/support/test-api"
import { computeHash } from "../../crypto"
import { createAccountStore } from "../account-store"
import { deleteExpiredRecords } from "../expiring-record-store"
import * as tables from "../schema"

const HOUR_MS = 60 * 60_000

const api = setUpApi("postgres")

async function dumpTables() {
  const queries = Object.values(tables).map((table) => api.database.select().from(table))
  return JSON.stringify(await Promise.all(queries))
}

it("stores no subject, e-mail address, client address or token", async () => {
  const idToken = await fetchTestIdToken(api.url, "private-subject", "google")
  const dumpBeforeSession = await dumpTables()
  const { body: session } = await sendRequest(api.url, "POST", "/auth/session", {
    body: { provider: "google", idToken },
  })

  const dump = dumpBeforeSession + (await dumpTables())

  const unkeyedHash = computeHash("google:private-subject")
  const identifiers = ["private-subject", unkeyedHash, "@example.com", "127.0.0.1"]
  expect(dump).toContain(session.handle)
  for (const value of [...identifiers, idToken, session.sessionToken]) {
    expect(dump).not.toContain(value)
  }
})

it("keeps no row that refers to a deleted account", async () => {
  const client = await signInNewAccount(api.url)
  const fileCount = await api.database.$count(tables.lyricFiles)
  const { title } = await client.publishLyric()
  await client.sendRequest("PUT", "/favorites/r1")
  await client.sendRequest("POST", "/lyrics/r1/reports", { reason: "other", comment: "my comment" })
  const values = [client.anonId, client.handle, title, "my comment"]
  const dumpBefore = await dumpTables()

  await client.sendRequest("DELETE", "/me/data")

  const dumpAfter = await dumpTables()
  expect(values.filter((value) => dumpBefore.includes(value))).toEqual(values)
  expect(values.filter((value) => dumpAfter.includes(value))).toEqual([])
  expect(await api.database.$count(tables.lyricFiles)).toBe(fileCount)
})

it("creates no account with a handle that is in use", async () => {
  expect(await createAccountStore(api.database).findOrCreateAccount("new", "mika")).toBeUndefined()
})

it("deletes expired sign-in attempts and counters, and keeps valid sessions", async () => {
  const client = await signInNewAccount(api.url)
  await fetchTestIdToken(api.url, "Aoi", "google")
  advanceClock(2 * HOUR_MS)

  await deleteExpiredRecords(api.database)

  expect(await api.database.$count(tables.signInAttempts)).toBe(0)
  expect(await api.database.$count(tables.rateLimitCounters)).toBe(0)
  expect((await client.sendRequest("GET", "/lyrics")).status).toBe(200)
})

it("deletes expired sessions", async () => {
  await signInNewAccount(api.url)
  advanceClock(91 * 24 * HOUR_MS)

  await deleteExpiredRecords(api.database)

  expect(await api.database.$count(tables.sessions)).toBe(0)
})
