import { expect, it } from "vitest"

import { sendRequest, signInNewAccount } from "../support/api-client"
import { advanceClock, describeContract } from "../support/test-api"

const UNAUTHORIZED = { status: 401, code: "unauthorized" }

describeContract("request handling", (api) => {
  it("reports health without a session", async () => {
    const response = await sendRequest(api.url, "GET", "/health")

    expect(response).toMatchObject({ status: 200, body: { status: "ok" } })
  })

  it.each([
    ["GET", "/lyrics?q=a"],
    ["GET", "/lyrics/r1/file"],
    ["POST", "/lyrics"],
    ["DELETE", "/lyrics/r1"],
    ["POST", "/lyrics/r1/reports"],
    ["PUT", "/favorites/r1"],
    ["DELETE", "/favorites/r1"],
    ["GET", "/me/favorites"],
    ["GET", "/me/lyrics"],
    ["DELETE", "/me/data"],
  ])("requires a session for %s %s", async (method, path) => {
    expect(await sendRequest(api.url, method, path)).toMatchObject(UNAUTHORIZED)
  })

  it.each(["Bearer unknown", "Bearer", "Basic YTpi", "Bearer a b"])(
    "rejects the Authorization header %j",
    async (authorization) => {
      const response = await sendRequest(api.url, "GET", "/lyrics", { headers: { authorization } })

      expect(response).toMatchObject(UNAUTHORIZED)
    }
  )

  it("accepts a session until expiresAt", async () => {
    const client = await signInNewAccount(api.url)

    advanceClock(Date.parse(client.expiresAt) - Date.now() - 1000)
    expect((await client.sendRequest("GET", "/lyrics")).status).toBe(200)
    advanceClock(1000)
    expect(await client.sendRequest("GET", "/lyrics")).toMatchObject(UNAUTHORIZED)
  })

  it("answers an unknown route in the error format", async () => {
    const response = await sendRequest(api.url, "GET", "/unknown")

    expect(response).toMatchObject({ status: 404, code: "not_found" })
  })

  it("answers malformed percent-encoding in the error format", async () => {
    const response = await sendRequest(api.url, "GET", "/lyrics/%E0%A4%A/file")

    expect(response).toMatchObject({ status: 400, code: "invalid_request" })
  })

  it("answers malformed JSON in the error format", async () => {
    const response = await sendRequest(api.url, "POST", "/auth/session", { body: "{" })

    expect(response).toMatchObject({ status: 400, code: "invalid_request" })
  })

  it("answers an oversized body in the error format", async () => {
    const body = { provider: "google", idToken: "a".repeat(20_000) }

    const response = await sendRequest(api.url, "POST", "/auth/session", { body })

    expect(response).toMatchObject({ status: 413, code: "payload_too_large" })
  })

  it.each(["r999999", "r0", "1", "r1%00", "r1'", `r${"9".repeat(30)}`])(
    "returns 404 for the lyric id %s",
    async (id) => {
      const client = await signInNewAccount(api.url)

      const response = await client.sendRequest("GET", `/lyrics/${id}/file`)

      expect(response).toMatchObject({ status: 404, code: "not_found" })
    }
  )
})
