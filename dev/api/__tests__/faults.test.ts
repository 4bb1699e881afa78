import { beforeEach, expect, it } from "vitest"

import { sendRequest, signInNewAccount } from "../../../server/src/__tests__/support/api-client"
import { setUpApi } from "../../../server/src/__tests__/support/test-api"

const api = setUpApi("in-memory", { logLevel: "silent" })
let client

function setFault(fault) {
  return sendRequest(api.url, "PUT", "/dev/fault", { body: fault })
}

function deleteFault() {
  return sendRequest(api.url, "DELETE", "/dev/fault")
}

async function getStatus(path) {
  return (await client.sendRequest("GET", path)).status
}

beforeEach(async () => {
  client = await signInNewAccount(api.url)
  return deleteFault
})

it.each([
  ["unauthorized", 401],
  ["payload_too_large", 413],
  ["rate_limited", 429],
  ["internal_error", 500],
  ["unavailable", 503],
])("answers %s with %i until the fault is deleted", async (kind, status) => {
  await setFault({ kind })
  expect(await client.sendRequest("GET", "/lyrics")).toMatchObject({ status, code: kind })

  await deleteFault()
  expect(await getStatus("/lyrics")).toBe(200)
})

it("sends no response for a timeout", async () => {
  await setFault({ kind: "timeout" })

  const response = fetch(`${api.url}/health`, { signal: AbortSignal.timeout(300) })

  await expect(response).rejects.toMatchObject({ name: "TimeoutError" })
})

it("ends a fault after count requests", async () => {
  await setFault({ kind: "unavailable", count: 1 })

  expect([await getStatus("/lyrics"), await getStatus("/lyrics")]).toEqual([503, 200])
})

it("limits a fault to a method and a path prefix", async () => {
  await setFault({ kind: "unavailable", method: "GET", pathPrefix: "/lyrics" })

  expect(await getStatus("/lyrics/r1/file")).toBe(503)
  expect(await getStatus("/me/lyrics")).toBe(200)
  expect((await client.sendPublishRequest()).status).toBe(201)
})

it("rejects an unknown kind", async () => {
  expect((await setFault({ kind: "unknown" })).status).toBe(400)
})
