import { beforeEach, expect, it } from "vitest"

import { DEV_CONFIG } from "../../../dev/api/dev-config"
import { startHttpServer } from "../../../dev/api/http-server"
import { createInMemoryStore } from "../../../dev/api/in-memory/in-memory-store"
import { createTestProviders } from "../../../dev/api/test-provider/test-providers"
import {
  buildAuthorizeUrl,
  fetchRedirectLocation,
  signInTestAccount,
  TEST_RETURN_URL,
} from "../../../dev/api/test-provider/test-sign-in"
import { createApp } from "../app"

let apiUrl, failingPath

beforeEach(async () => {
  const { server, url, stop } = await startHttpServer("127.0.0.1", 0)
  const providers = createTestProviders(url, url)
  const app = await createApp(
    {
      ...DEV_CONFIG,
      logLevel: "silent",
      publicUrl: url,
      appReturnUrls: [TEST_RETURN_URL],
      providers: providers.configs,
    },
    createInMemoryStore()
  )
  await app.ready()
  server.on("request", (request, response) => {
    if (request.url === failingPath) response.writeHead(502).end()
    else if (!providers.handleRequest(request, response)) app.routing(request, response)
  })
  apiUrl = url
  return stop
})

it("returns to the app while discovery fails, and recovers afterwards", async () => {
  failingPath = "/dev/google/.well-known/openid-configuration"
  const returnUrl = await fetchRedirectLocation(buildAuthorizeUrl(apiUrl, "google", "verifier"))
  failingPath = undefined

  expect(returnUrl.searchParams.get("error")).toBe("temporarily_unavailable")
  expect(await signInTestAccount(apiUrl, "Aoi")).toHaveProperty("sessionToken")
})

it("returns 503 when the token endpoint fails", async () => {
  failingPath = "/dev/google/token"

  await expect(signInTestAccount(apiUrl, "Aoi")).rejects.toThrow("/auth/token returned 503")
})

it("returns 503, not 401, when the key set cannot be downloaded", async () => {
  failingPath = "/dev/google/jwks"

  await expect(signInTestAccount(apiUrl, "Aoi")).rejects.toThrow("/auth/session returned 503")
})
