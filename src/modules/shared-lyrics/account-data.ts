import { onlineManager } from "@tanstack/react-query"

import { queryClient } from "@/lib/query-client"
import type { Session } from "@/modules/account/schema"
import { sendAuthorizedRequest, signOut } from "@/modules/account/session"
import { useAccountStore } from "@/modules/account/store"
import type { Services } from "@/services/services"

import { removeOtherFavoriteCaches } from "./favorite-cache"
import { loadCachedFavorites } from "./favorites"
import { loadHiddenAuthors, removeHiddenAuthors } from "./hidden-authors"
import { getFavoritesRefreshOptions } from "./queries"
import { sharedLyricKeys } from "./query-keys"
import { useSharedLyricsStore } from "./store"

function refreshInBackground(services: Services): void {
  const { session } = useAccountStore.getState()
  if (session && onlineManager.isOnline())
    void queryClient.prefetchQuery(getFavoritesRefreshOptions(services, session))
}

function switchAccountData(services: Services, session: Session | null): void {
  useSharedLyricsStore.setState(useSharedLyricsStore.getInitialState())
  queryClient.removeQueries({ queryKey: sharedLyricKeys.all })
  // A step that fails is repeated at the next launch.
  void Promise.allSettled([
    removeOtherFavoriteCaches(services.storage, session?.anonId),
    session && loadCachedFavorites(services, session),
    session && loadHiddenAuthors(services, session),
  ])
  refreshInBackground(services)
}

/** Keeps the store and the caches in step with the session. Returns a function that stops it. */
export function startAccountDataSync(services: Services): () => void {
  switchAccountData(services, useAccountStore.getState().session)
  const subscriptions = [
    useAccountStore.subscribe(({ session }, previousState) => {
      if (session !== previousState.session) switchAccountData(services, session)
    }),
    onlineManager.subscribe(() => refreshInBackground(services)),
  ]
  return () => subscriptions.forEach((unsubscribe) => unsubscribe())
}

/** Deletes the account on the server, then signs out. Local tracks and lyrics are not touched. */
export async function deleteOnlineData(services: Services, session: Session): Promise<void> {
  await sendAuthorizedRequest(services, session, { method: "DELETE", path: "/me/data" })
  // The deletion has succeeded, so a storage error must not be reported as its failure.
  await Promise.allSettled([signOut(services), removeHiddenAuthors(services, session)])
}
