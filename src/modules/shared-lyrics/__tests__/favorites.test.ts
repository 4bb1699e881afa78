import { describe, expect } from "vitest"

import { publishSongs } from "../../../../dev/testing/test-api"
import { loadLyricFile } from "../favorite-files"
import { getDisplayedLyric } from "../favorite-state"
import { refreshFavorites } from "../favorites"
import { useSharedLyricsStore } from "../store"
import { flushTasks, it, listFavoriteIds, SAMPLE_LYRIC } from "./signed-in-test"

const FAVORITED_SAMPLE = { ...SAMPLE_LYRIC, isFavorite: true, favoriteCount: 4 }

function getDisplayedSample(fetchedLyric = SAMPLE_LYRIC) {
  return getDisplayedLyric(useSharedLyricsStore.getState(), fetchedLyric)
}

describe("a change", () => {
  it("shows before the server answers", async ({ app }) => {
    const releaseResponses = app.api.delayResponses("PUT /favorites")

    const request = app.setFavorite(true)

    expect(getDisplayedSample()).toEqual(FAVORITED_SAMPLE)
    expect(listFavoriteIds()).toEqual(["r1"])
    releaseResponses()
    await request
  })

  it("is counted once in a response that already includes it", async ({ app }) => {
    await app.setFavorite(true)

    expect(getDisplayedSample(FAVORITED_SAMPLE)).toEqual(FAVORITED_SAMPLE)
  })

  it("is rolled back when the request fails", async ({ app }) => {
    app.api.setFault({ kind: "internal_error" })

    await expect(app.setFavorite(true)).rejects.toMatchObject({ reason: "server" })

    expect(getDisplayedSample()).toEqual(SAMPLE_LYRIC)
    expect(listFavoriteIds()).toEqual([])
  })

  it("is rolled back to the last confirmed state", async ({ app }) => {
    await app.setFavorite(true)
    app.services.network.setOnline(false)

    await expect(app.setFavorite(false)).rejects.toMatchObject({ reason: "unreachable" })

    expect(getDisplayedSample()).toEqual(FAVORITED_SAMPLE)
  })

  it("sends only the last of the toggles made during a request", async ({ app }) => {
    const releaseResponses = app.api.delayResponses("PUT /favorites")
    const firstRequest = app.setFavorite(true)
    await flushTasks()
    const laterRequests = [false, true, false].map((isFavorite) => app.setFavorite(isFavorite))

    releaseResponses()
    await Promise.all([firstRequest, ...laterRequests])

    expect(app.api.requestLines.filter((line) => line.includes(" /favorites/"))).toEqual([
      "PUT /favorites/r1",
      "DELETE /favorites/r1",
    ])
    expect(getDisplayedSample()).toEqual(SAMPLE_LYRIC)
  })

  it("never shows the state of a superseded toggle", async ({ app }) => {
    const releaseResponses = app.api.delayResponses("PUT /favorites")
    const firstRequest = app.setFavorite(true)
    await flushTasks()
    const secondRequest = app.setFavorite(false)
    const shownStates = new Set()
    const unsubscribe = useSharedLyricsStore.subscribe(() =>
      shownStates.add(getDisplayedSample().isFavorite)
    )

    releaseResponses()
    await Promise.all([firstRequest, secondRequest])
    unsubscribe()

    expect([...shownStates]).toEqual([false])
  })

  it("is not undone by a list that was requested before it", async ({ app }) => {
    const releaseResponses = app.api.delayResponses("GET /me/favorites")
    const refresh = refreshFavorites(app.services, app.session)
    const request = app.setFavorite(true)
    await flushTasks()

    releaseResponses()
    await Promise.all([refresh, request])

    expect(listFavoriteIds()).toEqual(["r1"])
  })

  it("yields to a later change on another phone", async ({ app }) => {
    await app.setFavorite(true)
    app.api.createClient("Aoi")("DELETE", "/favorites/r1")

    await refreshFavorites(app.services, app.session)

    expect(getDisplayedSample()).toEqual(SAMPLE_LYRIC)
  })
})

describe("the cache", () => {
  it("provides the list and the file after an offline restart", async ({ app }) => {
    await app.setFavorite(true)
    app.services.network.setOnline(false)

    await app.restartApp()

    expect(listFavoriteIds()).toEqual(["r1"])
    expect(await loadLyricFile(app.services, app.session, "r1")).toContain("[ti:Sample]")
  })

  it("is kept when a refresh fails", async ({ app }) => {
    await app.setFavorite(true)
    app.api.setFault({ kind: "unavailable" })

    await app.restartApp()

    expect(listFavoriteIds()).toEqual(["r1"])
  })

  it("drops the file of a removed favorite", async ({ app }) => {
    await app.setFavorite(true)

    await app.setFavorite(false)

    expect(app.listStorageKeys().filter((key) => key.includes(":file:"))).toEqual([])
  })

  it("downloads a missing file when the connection returns", async ({ app }) => {
    app.api.setFault({ kind: "internal_error", pathPrefix: "/lyrics/r1/file", count: 1 })
    await app.setFavorite(true)

    app.services.network.setOnline(false)
    app.services.network.setOnline(true)
    await flushTasks()

    expect(app.listStorageKeys()).toContain(`favorite-cache:${app.session.anonId}:file:r1`)
  })

  it("replaces a damaged file with the server's", async ({ app }) => {
    await app.setFavorite(true)
    await app.services.storage.setItem(`favorite-cache:${app.session.anonId}:file:r1`, "{")

    expect(await loadLyricFile(app.services, app.session, "r1")).toContain("[ti:Sample]")
  })

  it("holds every page of the list, with the files", async ({ app }) => {
    const client = app.api.createClient("Aoi")
    for (const { remoteId } of publishSongs(client, 101)) client("PUT", `/favorites/${remoteId}`)

    await app.restartApp()

    expect(listFavoriteIds()).toHaveLength(101)
    expect(app.listStorageKeys().filter((key) => key.includes(":file:"))).toHaveLength(101)
  })
})
