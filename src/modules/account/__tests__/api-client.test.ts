import { afterEach, beforeEach, expect, it, vi } from "vitest"

import { createTestServices } from "../../../../dev/testing/test-services"
import { sendRequest } from "../api-client"

const REQUEST = { method: "GET", path: "/lyrics" }
const PENDING_PROMISE = new Promise(() => {})

function createServices(handleRequest) {
  const services = createTestServices()
  services.network.handleRequest = vi.fn(handleRequest)
  return services
}

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

it.each([
  ["headers", () => PENDING_PROMISE],
  ["body", async () => ({ status: 200, text: () => PENDING_PROMISE })],
])("aborts after 10 s when the response stalls before its %s", async (_part, handleRequest) => {
  const services = createServices(handleRequest)
  const onError = vi.fn()
  sendRequest(services, REQUEST).catch(onError)

  await vi.advanceTimersByTimeAsync(9999)
  expect(onError).not.toHaveBeenCalled()
  await vi.advanceTimersByTimeAsync(1)

  expect(onError.mock.calls[0][0].reason).toBe("timeout")
  expect(services.network.handleRequest.mock.calls[0][1].signal.aborted).toBe(true)
})

it("clears the timer once the body has arrived", async () => {
  const services = createServices(async () => new Response("text"))

  expect(await sendRequest(services, REQUEST)).toBe("text")
  expect(vi.getTimerCount()).toBe(0)
})

it("reports a connection that drops during the body as unreachable", async () => {
  const services = createServices(async () => ({
    status: 200,
    text: () => Promise.reject(new TypeError("terminated")),
  }))

  await expect(sendRequest(services, REQUEST)).rejects.toMatchObject({ reason: "unreachable" })
})

it.each([
  [400, "unexpected"],
  [401, "signedOut"],
  [404, "notFound"],
  [413, "tooLarge"],
  [422, "invalidLyrics"],
  [429, "rateLimited"],
  [502, "server"],
])("maps status %i with a proxy's HTML body to %s", async (status, reason) => {
  const services = createServices(async () => new Response("<html>", { status }))

  await expect(sendRequest(services, REQUEST)).rejects.toMatchObject({ reason })
})
