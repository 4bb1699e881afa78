import { expect, it } from "vitest"

import {
  getSortedStatuses,
  runConcurrently,
  sendRequest,
  signInNewAccount,
} from "../support/api-client"
import { advanceClock, describeContract } from "../support/test-api"

const rateLimits = {
  requestsPerMinute: 3,
  signInRequestsPerMinute: 40,
  publishesPerHour: 2,
  reportsPerHour: 1,
}

/** Sends a request without a session for each X-Forwarded-For value, and returns the statuses. */
async function sendForwardedRequests(apiUrl, forwardedValues) {
  const responses = await Promise.all(
    forwardedValues.map((value) =>
      sendRequest(apiUrl, "GET", "/lyrics", { headers: { "x-forwarded-for": value } })
    )
  )
  return getSortedStatuses(responses)
}

describeContract(
  "rate limits",
  (api) => {
    async function exhaustLimit(client) {
      return getSortedStatuses(await runConcurrently(5, () => client.sendRequest("GET", "/lyrics")))
    }

    it("admits exactly the limit of concurrent requests", async () => {
      const client = await signInNewAccount(api.url)

      expect(await exhaustLimit(client)).toEqual([200, 200, 200, 429, 429])
    })

    it("admits requests again after Retry-After", async () => {
      const client = await signInNewAccount(api.url)
      await exhaustLimit(client)

      const response = await client.sendRequest("GET", "/me/favorites")
      advanceClock(Number(response.headers.get("retry-after")) * 1000)

      expect(response).toMatchObject({ status: 429, code: "rate_limited" })
      expect(await exhaustLimit(client)).toEqual([200, 200, 200, 429, 429])
    })

    it("counts accounts at one address separately", async () => {
      const [first, second] = await runConcurrently(2, () => signInNewAccount(api.url))
      await exhaustLimit(first)

      expect((await second.sendRequest("GET", "/lyrics")).status).toBe(200)
    })

    it("limits publishing by the hour, apart from other requests", async () => {
      const client = await signInNewAccount(api.url)
      await runConcurrently(2, () => client.publishLyric())
      advanceClock(59 * 60_000)

      expect((await client.sendPublishRequest()).status).toBe(429)
      expect((await client.sendRequest("GET", "/lyrics")).status).toBe(200)
    })

    it("limits reports", async () => {
      const client = await signInNewAccount(api.url)

      const responses = await runConcurrently(2, () =>
        client.sendRequest("POST", "/lyrics/r1/reports", { reason: "spam" })
      )

      expect(getSortedStatuses(responses)).toEqual([204, 429])
    })

    it("limits sign-in requests by address", async () => {
      const options = { body: {}, headers: { "x-forwarded-for": "192.0.2.1" } }

      const responses = await runConcurrently(41, () =>
        sendRequest(api.url, "POST", "/auth/session", options)
      )

      expect(getSortedStatuses(responses)).toEqual([...Array(40).fill(400), 429])
    })

    it("counts clients behind a trusted proxy separately", async () => {
      const addresses = [11, 12, 13, 14].map((host) => `192.0.2.${host}`)

      expect(await sendForwardedRequests(api.url, addresses)).toEqual([401, 401, 401, 401])
    })

    it("ignores addresses that a client puts before its own", async () => {
      const values = [21, 22, 23, 24].map((host) => `192.0.2.${host}, 192.0.2.20`)

      expect(await sendForwardedRequests(api.url, values)).toEqual([401, 401, 401, 429])
    })

    it("counts an IPv6 /64 network as one client", async () => {
      const addresses = [1, 2, 3, 4].map((host) => `2001:db8::${host}`)

      expect(await sendForwardedRequests(api.url, addresses)).toEqual([401, 401, 401, 429])
    })
  },
  { rateLimits }
)

describeContract(
  "rate limits for a peer that is not a trusted proxy",
  (api) => {
    it("ignores X-Forwarded-For", async () => {
      const addresses = [1, 2, 3, 4].map((host) => `192.0.2.${host}`)

      expect(await sendForwardedRequests(api.url, addresses)).toEqual([401, 401, 401, 429])
    })
  },
  { rateLimits, trustedProxies: ["198.51.100.1"] }
)
