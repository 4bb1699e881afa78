import type { SharedLyricRef } from "@utaori/api-contract"

import type { FavoriteChange, SharedLyricsState } from "./store"

/** The count is right whether `lyric` was fetched before or after the change. */
function withFavorite(lyric: SharedLyricRef, isFavorite: boolean): SharedLyricRef {
  if (lyric.isFavorite === isFavorite) return lyric
  const favoriteCount = Math.max(0, lyric.favoriteCount + (isFavorite ? 1 : -1))
  return { ...lyric, isFavorite, favoriteCount }
}

export function applyFavoriteChange(
  favorites: readonly SharedLyricRef[],
  { lyric, isFavorite }: FavoriteChange
): readonly SharedLyricRef[] {
  const otherFavorites = favorites.filter(({ remoteId }) => remoteId !== lyric.remoteId)
  return isFavorite ? [withFavorite(lyric, true), ...otherFavorites] : otherFavorites
}

/** Returns `lyric` with the changes that the user has made since it was fetched. */
export function getDisplayedLyric(
  { pendingChanges, confirmedStates }: SharedLyricsState,
  lyric: SharedLyricRef
): SharedLyricRef {
  const { remoteId } = lyric
  const isFavorite = pendingChanges.get(remoteId)?.isFavorite ?? confirmedStates.get(remoteId)
  return withFavorite(lyric, isFavorite ?? lyric.isFavorite)
}

export function getDisplayedFavorites({
  cachedFavorites,
  pendingChanges,
}: Pick<SharedLyricsState, "cachedFavorites" | "pendingChanges">): readonly SharedLyricRef[] {
  return [...pendingChanges.values()].reduce(applyFavoriteChange, cachedFavorites ?? [])
}
