import { describe, expect } from "vitest"

import { signOut } from "@/modules/account/session"
import { useAccountStore } from "@/modules/account/store"

import { seedTrack } from "../../../../dev/testing/seed"
import { publishSongs } from "../../../../dev/testing/test-api"
import { deleteOnlineData } from "../account-data"
import { hideAuthor } from "../hidden-authors"
import { useSharedLyricsStore } from "../store"
import { flushTasks, it, listFavoriteIds } from "./signed-in-test"

async function switchAccount({ services, api }, accountName) {
  await signOut(services)
  await api.signInAs(accountName)
  await flushTasks()
}

describe("sign-out", () => {
  it("clears the cached favorites and their files", async ({ app }) => {
    await app.setFavorite(true)

    await signOut(app.services)
    await flushTasks()

    expect(app.listStorageKeys()).toEqual([])
    expect(listFavoriteIds()).toEqual([])
  })

  it("does not cache a file that arrives afterwards", async ({ app }) => {
    const releaseResponses = app.api.delayResponses("GET /lyrics/r1/file")
    await app.setFavorite(true)
    await signOut(app.services)
    await flushTasks()

    releaseResponses()
    await flushTasks()

    expect(app.listStorageKeys()).toEqual([])
  })

  it("is completed at the next launch if it was interrupted", async ({ app }) => {
    await app.setFavorite(true)
    await app.services.storage.removeItem("account")

    await app.restartApp()

    expect(app.listStorageKeys()).toEqual([])
  })

  it("keeps the hidden authors for the next sign-in", async ({ app }) => {
    await hideAuthor(app.services, app.session, "mika")

    await switchAccount(app, "Aoi")

    expect(useSharedLyricsStore.getState().hiddenHandles).toEqual(["mika"])
  })
})

describe("the next account", () => {
  it("does not see the previous account's favorites or hidden authors", async ({ app }) => {
    await app.setFavorite(true)
    await hideAuthor(app.services, app.session, "ren")

    await switchAccount(app, "Ben")

    expect(listFavoriteIds()).toEqual([])
    expect(useSharedLyricsStore.getState().hiddenHandles).toEqual([])
  })

  it("does not receive a favorite whose confirmation arrives late", async ({ app }) => {
    const releaseResponses = app.api.delayResponses("PUT /favorites")
    const lateRequest = app.setFavorite(true)
    await flushTasks()
    await switchAccount(app, "Ben")

    releaseResponses()

    await lateRequest
    expect(listFavoriteIds()).toEqual([])
  })
})

describe("deleting online data", () => {
  it("removes the favorites and the published lyrics from the server", async ({ app }) => {
    publishSongs(app.api.createClient("Aoi"), 1)
    await app.setFavorite(true)

    await deleteOnlineData(app.services, app.session)

    const otherClient = app.api.createClient("Ben")
    expect(otherClient("GET", "/lyrics?q=Bulk").items).toEqual([])
    expect(otherClient("GET", "/lyrics?q=Sample").items[0].favoriteCount).toBe(3)
  })

  it("leaves only the local tracks and lyrics on the phone", async ({ app }) => {
    await seedTrack(app.services, "kite", { lyricText: "[00:01.00]red kite" })
    await app.setFavorite(true)
    await hideAuthor(app.services, app.session, "ren")

    await deleteOnlineData(app.services, app.session)
    await flushTasks()

    expect(app.listStorageKeys().sort()).toEqual(["track-data:kite:lyric:kitelyric", "track:kite"])
  })

  it("keeps the session when the server fails", async ({ app }) => {
    app.api.setFault({ kind: "internal_error" })

    await expect(deleteOnlineData(app.services, app.session)).rejects.toThrow("500")

    expect(useAccountStore.getState().session).toBe(app.session)
  })
})
