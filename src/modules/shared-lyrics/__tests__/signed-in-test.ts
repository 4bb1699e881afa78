import { setImmediate as flushTasks } from "node:timers/promises"
import { test, vi } from "vitest"

import { trackConnectivity } from "@/modules/account/connectivity"
import { loadSession } from "@/modules/account/session"

import { connectTestApi } from "../../../../dev/testing/test-api"
import { createTestServices } from "../../../../dev/testing/test-services"
import { startAccountDataSync } from "../account-data"
import { getDisplayedFavorites } from "../favorite-state"
import { changeFavorite } from "../favorites"
import { useSharedLyricsStore } from "../store"

vi.setConfig({ hookTimeout: 120_000, testTimeout: 120_000 })

export const SAMPLE_LYRIC = {
  remoteId: "r1",
  title: "Sample",
  artist: "A",
  timing: "word",
  authorHandle: "mika",
  favoriteCount: 3,
  isFavorite: false,
}

/** Requests and storage resolve in microtasks, so this lets all background work finish. */
export { flushTasks }

export function listFavoriteIds() {
  return getDisplayedFavorites(useSharedLyricsStore.getState()).map((lyric) => lyric.remoteId)
}

/** Provides `app`, a phone on which Aoi has just signed in. */
export const it = test.extend({
  // oxlint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from it
  app: async ({}, runTest) => {
    const services = createTestServices()
    const api = connectTestApi(services)
    let stopSync = () => {}

    async function restartApp() {
      stopSync()
      trackConnectivity(services)
      await loadSession(services)
      stopSync = startAccountDataSync(services)
      await flushTasks()
    }

    await restartApp()
    const session = await api.signInAs("Aoi")
    await flushTasks()

    async function setFavorite(isFavorite, lyric = SAMPLE_LYRIC) {
      await changeFavorite(services, session, { lyric, isFavorite })
      await flushTasks()
    }

    const listStorageKeys = () => [...services.storage.valuesByKey.keys()]
    await runTest({ services, api, session, restartApp, setFavorite, listStorageKeys })
    stopSync()
  },
})
