import { afterAll, beforeAll, expect, it, vi } from "vitest"

import { startHttpServer } from "../../../dev/api/http-server"
import { createServerEnvironment, startServerProcess } from "../../../dev/api/server-process"
import { createTemporaryDatabase } from "../../../dev/api/temporary-database"
import { createTestProviders } from "../../../dev/api/test-provider/test-providers"
import {
  buildAuthorizeUrl,
  fetchRedirectLocation,
  submitTestLogin,
} from "../../../dev/api/test-provider/test-sign-in"
import { generateToken } from "../crypto"
import { openDatabase } from "../postgres/database"
import { createClient, getSortedStatuses, runConcurrently, sendRequest } from "./support/api-client"
import { lockTable } from "./support/table-lock"

const startedServers = []
let temporaryDatabase, database, providerServer, environment, servers
let logOutput = ""

async function startServer() {
  const server = await startServerProcess(environment)
  server.child.stdout.on("data", (chunk) => (logOutput += chunk))
  startedServers.push(server)
  return server
}

function waitForLog(text) {
  return vi.waitFor(() => expect(logOutput).toContain(text), 10_000)
}

/** Sends the four requests of a sign-in to `first` and `second` in turn, as a load balancer may. */
async function signInAcrossServers(accountName, [first, second]) {
  const codeVerifier = generateToken()
  const authorizeUrl = buildAuthorizeUrl(first.url, "apple", codeVerifier)
  const callbackUrl = await submitTestLogin(authorizeUrl, accountName)
  callbackUrl.port = new URL(second.url).port
  const code = (await fetchRedirectLocation(callbackUrl)).searchParams.get("code")
  const { body: tokenBody } = await sendRequest(first.url, "POST", "/auth/token", {
    body: { code, codeVerifier },
  })
  const { body: session } = await sendRequest(second.url, "POST", "/auth/session", {
    body: { provider: "apple", ...tokenBody },
  })
  const providerValues = ["code", "state"].map((name) => callbackUrl.searchParams.get(name))
  const secrets = [...providerValues, code, codeVerifier, tokenBody.idToken, session.sessionToken]
  return { session, secrets }
}

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase()
  database = openDatabase(temporaryDatabase.url)
  providerServer = await startHttpServer("127.0.0.1", 0)
  const providers = createTestProviders(providerServer.url, providerServer.url)
  providerServer.server.on("request", providers.handleRequest)
  environment = {
    ...createServerEnvironment(temporaryDatabase.url, providerServer.url, providers.configs),
    REQUESTS_PER_MINUTE: "4",
  }
  // Both processes migrate the empty database at the same time.
  servers = await runConcurrently(2, startServer)
})

afterAll(async () => {
  await Promise.all(startedServers.map((server) => server.stop()))
  await providerServer?.stop()
  await database?.$client.end()
  await temporaryDatabase?.drop()
})

it("completes a sign-in that spans two server processes", async () => {
  const { session } = await signInAcrossServers("Aoi", servers)

  const lyric = await createClient(servers[0].url, session).publishLyric()

  expect(await createClient(servers[1].url, session).fetchAllItems("/me/lyrics")).toEqual([lyric])
})

it("shares one rate limit between two server processes", async () => {
  const { session } = await signInAcrossServers("Ben", servers)

  const responses = await runConcurrently(6, (index) =>
    createClient(servers[index % 2].url, session).sendRequest("GET", "/lyrics")
  )

  expect(getSortedStatuses(responses)).toEqual([200, 200, 200, 200, 429, 429])
})

it("logs no token, code, e-mail address or search text, even for a failed query", async () => {
  const server = await startServer()
  const { session, secrets } = await signInAcrossServers("private-subject", [server, server])
  await sendRequest(server.url, "GET", `/unknown?token=${session.sessionToken}`)
  await database.execute("alter table lyrics rename to renamed_lyrics")
  await createClient(server.url, session).sendRequest("GET", "/lyrics?q=private-query")
  await database.execute("alter table renamed_lyrics rename to lyrics")
  await server.stop()

  expect(logOutput).toContain("/auth/:provider/callback")
  expect(logOutput).toContain("does not exist")
  for (const secret of [...secrets, "private-subject", "@example.com", "private-query"]) {
    expect(logOutput).not.toContain(secret)
  }
})

it("finishes a request in flight before it exits on SIGTERM", async () => {
  const server = await startServer()
  const { session } = await signInAcrossServers("Chika", [server, server])
  const lock = await lockTable(database, "lyrics")
  const response = createClient(server.url, session).sendPublishRequest()
  await lock.waitForBlockedQuery()

  logOutput = ""
  const exitCode = server.stop()
  await waitForLog("shutting down")
  await lock.release()

  expect((await response).status).toBe(201)
  expect(await exitCode).toBe(0)
})

it("exits at start when the configuration is invalid", async () => {
  await expect(startServerProcess({ ...environment, HASH_KEY: "short" })).rejects.toThrow(
    /exited with code 1.*Invalid configuration.*HASH_KEY/s
  )
})
