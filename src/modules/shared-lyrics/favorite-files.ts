import { difference } from "es-toolkit/array"

import { createKeyedMutex } from "@/lib/keyed-mutex"
import { queryClient } from "@/lib/query-client"
import { getFailureReason } from "@/modules/account/request-error"
import type { Session } from "@/modules/account/schema"
import { isCurrentSession } from "@/modules/account/store"
import type { Services } from "@/services/services"

import { createLyricApi } from "./api"
import { openFavoriteCache } from "./favorite-cache"
import { sharedLyricKeys } from "./query-keys"
import { useSharedLyricsStore } from "./store"

const runExclusive = createKeyedMutex()

/** The file of a `remoteId` never changes, so a cached copy needs no revalidation. */
export async function loadLyricFile(
  services: Services,
  session: Session,
  remoteId: string
): Promise<string> {
  return (
    queryClient.getQueryData<string>(sharedLyricKeys.file(session, remoteId)) ??
    (await openFavoriteCache(services.storage, session.anonId).readFile(remoteId)) ??
    (await createLyricApi(services, session).downloadFile(remoteId))
  )
}

/** Stores the missing files of the cached favorites, and removes all other files. */
export function syncFavoriteFiles(services: Services, session: Session): Promise<void> {
  const cache = openFavoriteCache(services.storage, session.anonId)

  return runExclusive(session.token, async () => {
    const fileIds = await cache.listFileIds()
    const { cachedFavorites } = useSharedLyricsStore.getState()
    if (!cachedFavorites || !isCurrentSession(session)) return
    const favoriteIds = cachedFavorites.map((lyric) => lyric.remoteId)

    await Promise.all(difference(fileIds, favoriteIds).map(cache.removeFile))
    for (const remoteId of difference(favoriteIds, fileIds)) {
      try {
        const content = await loadLyricFile(services, session, remoteId)
        if (isCurrentSession(session)) await cache.writeFile(remoteId, content)
      } catch (error) {
        if (getFailureReason(error) !== "notFound") throw error
      }
    }
  })
}
