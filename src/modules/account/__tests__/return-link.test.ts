import { afterEach, beforeEach, expect, it, vi } from "vitest"

import { redirectSystemPath } from "../return-link"

beforeEach(() => {
  vi.stubEnv("EXPO_PUBLIC_API_URL", "https://api.utaori.test")
  vi.stubEnv("EXPO_PUBLIC_AUTH_RETURN_URL", "")
})
afterEach(() => void vi.unstubAllEnvs())

it("does not navigate on the default return link", () => {
  expect(redirectSystemPath({ path: "utaori://sign-in?code=c&state=s", initial: false })).toBeNull()
})

it("does not navigate on a configured https return link", () => {
  vi.stubEnv("EXPO_PUBLIC_AUTH_RETURN_URL", "https://utaori.test/return")

  const path = "https://utaori.test/return?error=access_denied#"

  expect(redirectSystemPath({ path, initial: false })).toBeNull()
})

it("opens Search when the return link launches the app", () => {
  expect(redirectSystemPath({ path: "utaori://sign-in?code=c", initial: true })).toBe("/search")
})

it("passes other links through", () => {
  expect(redirectSystemPath({ path: "utaori://settings", initial: false })).toBe(
    "utaori://settings"
  )
})
