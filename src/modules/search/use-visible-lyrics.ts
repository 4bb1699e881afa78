import type { SharedLyricRef } from "@utaori/api-contract"

import { getDisplayedFavorites } from "@/modules/shared-lyrics/favorite-state"
import { useSharedLyricsStore } from "@/modules/shared-lyrics/store"

/** Leaves out the lyrics of hidden authors. */
export function useVisibleLyrics(lyrics: readonly SharedLyricRef[] = []): SharedLyricRef[] {
  const hiddenHandles = useSharedLyricsStore((state) => state.hiddenHandles)
  return lyrics.filter(({ authorHandle }) => !hiddenHandles.includes(authorHandle))
}

export function useVisibleFavorites(): SharedLyricRef[] {
  const cachedFavorites = useSharedLyricsStore((state) => state.cachedFavorites)
  const pendingChanges = useSharedLyricsStore((state) => state.pendingChanges)
  return useVisibleLyrics(getDisplayedFavorites({ cachedFavorites, pendingChanges }))
}
