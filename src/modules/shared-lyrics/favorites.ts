import type { SharedLyricRef } from "@utaori/api-contract"
import { noop } from "es-toolkit/function"

import { createKeyedMutex } from "@/lib/keyed-mutex"
import type { Session } from "@/modules/account/schema"
import { isCurrentSession } from "@/modules/account/store"
import type { Services } from "@/services/services"

import { createLyricApi } from "./api"
import { openFavoriteCache } from "./favorite-cache"
import { syncFavoriteFiles } from "./favorite-files"
import { applyFavoriteChange } from "./favorite-state"
import { type FavoriteChange, useSharedLyricsStore } from "./store"

/** Requests run one at a time, so that a list is never older than a change confirmed before it. */
const runExclusive = createKeyedMutex()

function setPendingChange(remoteId: string, change: FavoriteChange | null): void {
  const pendingChanges = new Map(useSharedLyricsStore.getState().pendingChanges)
  pendingChanges.delete(remoteId)
  if (change) pendingChanges.set(remoteId, change)
  useSharedLyricsStore.setState({ pendingChanges })
}

function isLatestChange(change: FavoriteChange): boolean {
  return useSharedLyricsStore.getState().pendingChanges.get(change.lyric.remoteId) === change
}

async function saveFavorites(
  services: Services,
  session: Session,
  favorites: readonly SharedLyricRef[],
  changedIds: string[] = []
): Promise<void> {
  if (!isCurrentSession(session)) return
  const favoriteIds = new Set(favorites.map((lyric) => lyric.remoteId))
  const trackedIds = [...useSharedLyricsStore.getState().confirmedStates.keys(), ...changedIds]
  useSharedLyricsStore.setState({
    cachedFavorites: favorites,
    confirmedStates: new Map(trackedIds.map((remoteId) => [remoteId, favoriteIds.has(remoteId)])),
  })
  await openFavoriteCache(services.storage, session.anonId).writeList(favorites)
  // A file that fails to download is requested again after the next change or refresh.
  syncFavoriteFiles(services, session).catch(noop)
}

export function loadCachedFavorites(services: Services, session: Session): Promise<void> {
  return runExclusive(session.token, async () => {
    const cachedFavorites = await openFavoriteCache(services.storage, session.anonId).readList()
    if (isCurrentSession(session)) useSharedLyricsStore.setState({ cachedFavorites })
  })
}

/** Replaces the cache with the server's list. If any page fails, the cache stays as it is. */
export function refreshFavorites(services: Services, session: Session): Promise<void> {
  return runExclusive(session.token, async () =>
    saveFavorites(services, session, await createLyricApi(services, session).listFavorites())
  )
}

/**
 * Shows `change` at once, and rolls it back if the request fails. A change that is superseded
 * while it waits for an earlier request is not sent.
 */
export function changeFavorite(
  services: Services,
  session: Session,
  change: FavoriteChange
): Promise<void> {
  const { remoteId } = change.lyric
  if (isCurrentSession(session)) setPendingChange(remoteId, change)

  return runExclusive(session.token, async () => {
    if (!isLatestChange(change)) return
    try {
      await createLyricApi(services, session).setFavorite(remoteId, change.isFavorite)
      const favorites = useSharedLyricsStore.getState().cachedFavorites ?? []
      await saveFavorites(services, session, applyFavoriteChange(favorites, change), [remoteId])
    } catch (error) {
      if (isLatestChange(change)) throw error
    } finally {
      if (isLatestChange(change)) setPendingChange(remoteId, null)
    }
  })
}
