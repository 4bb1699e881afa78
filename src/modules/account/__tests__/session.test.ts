import { beforeEach, describe, expect, it, vi } from "vitest"

import { connectTestApi } from "../../../../dev/testing/test-api"
import { createTestServices } from "../../../../dev/testing/test-services"
import { loadSession, sendAuthorizedRequest, signIn, signOut } from "../session"
import { useAccountStore } from "../store"

vi.setConfig({ hookTimeout: 120_000, testTimeout: 60_000 })

const REQUEST = { method: "GET", path: "/me/favorites" }

let services
let api

beforeEach(async () => {
  services = createTestServices()
  api = connectTestApi(services)
  await loadSession(services)
})

function getSession() {
  return useAccountStore.getState().session
}

function listStoredValues(store) {
  return [...store.valuesByKey.values()]
}

describe("sign-in", () => {
  it.each(["google", "apple"])(
    "creates a session that the server accepts, with %s",
    async (provider) => {
      const session = await api.signInAs("Aoi", provider)

      expect(session.provider).toBe(provider)
      expect(JSON.parse(await sendAuthorizedRequest(services, session, REQUEST)).items).toEqual([])
    }
  )

  it("keeps the token in the secure store only", async () => {
    const { token } = await api.signInAs("Aoi")

    expect(listStoredValues(services.secureStore)).toEqual([token])
    expect(listStoredValues(services.storage).join()).not.toContain(token)
  })

  it("changes nothing when the user cancels", async () => {
    services.requestAuthorization = async () => null

    expect(await signIn(services, "google")).toBeNull()
    expect(api.requestLines).toEqual([])
    expect(listStoredValues(services.storage)).toEqual([])
  })

  it("stays signed out when the server refuses the ID token", async () => {
    api.setFault({ kind: "unauthorized", pathPrefix: "/auth/session" })

    await expect(api.signInAs("Aoi")).rejects.toThrow("401")
    expect(useAccountStore.getState()).toEqual({ session: null, hasSessionExpired: false })
  })
})

describe("launch", () => {
  it("restores the session without a request", async () => {
    const session = await api.signInAs("Aoi")
    services.network.setOnline(false)

    await loadSession(services)

    expect(getSession()).toEqual(session)
  })

  it("deletes a token that outlived a reinstall", async () => {
    await api.signInAs("Aoi")
    services.storage.valuesByKey.clear()

    await loadSession(services)

    expect(getSession()).toBeNull()
    expect(listStoredValues(services.secureStore)).toEqual([])
  })

  it("keeps the stored session while the secure store is unreadable", async () => {
    const session = await api.signInAs("Aoi")
    vi.spyOn(services.secureStore, "getItem").mockRejectedValueOnce(new Error("keychain is locked"))

    await loadSession(services)
    expect(getSession()).toBeNull()
    await loadSession(services)

    expect(getSession()).toEqual(session)
  })
})

describe("the end of a session", () => {
  it("removes the account and the token on sign-out", async () => {
    await api.signInAs("Aoi")

    await signOut(services)

    expect([services.storage, services.secureStore].flatMap(listStoredValues)).toEqual([])
  })

  it("clears the session on a 401", async () => {
    const session = await api.signInAs("Aoi")
    api.setFault({ kind: "unauthorized" })

    await expect(sendAuthorizedRequest(services, session, REQUEST)).rejects.toThrow("401")

    expect(useAccountStore.getState()).toEqual({ session: null, hasSessionExpired: true })
    expect(listStoredValues(services.secureStore)).toEqual([])
  })

  it("keeps the new session when the previous account's 401 arrives late", async () => {
    const previousSession = await api.signInAs("Aoi")
    api.setFault({ kind: "unauthorized", count: 1 })
    const releaseResponses = api.delayResponses("GET /me")
    const lateRequest = sendAuthorizedRequest(services, previousSession, REQUEST)
    await signOut(services)
    const session = await api.signInAs("Ben")

    releaseResponses()

    await expect(lateRequest).rejects.toThrow("has ended")
    expect(getSession()).toBe(session)
  })

  it("discards a response that arrives after sign-out", async () => {
    const session = await api.signInAs("Aoi")
    const releaseResponses = api.delayResponses("GET /me")
    const lateRequest = sendAuthorizedRequest(services, session, REQUEST)
    await signOut(services)

    releaseResponses()

    await expect(lateRequest).rejects.toThrow("has ended")
  })
})
