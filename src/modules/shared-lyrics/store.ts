import type { SharedLyricRef } from "@utaori/api-contract"
import { create } from "zustand"

export interface FavoriteChange {
  lyric: SharedLyricRef
  isFavorite: boolean
}

export interface PreviewTarget {
  lyric: SharedLyricRef
  /** The track for which the user chose Find online. */
  trackId: string | null
}

export interface SharedLyricsState {
  /** What the server has confirmed, last favorited first. Null until a list is available. */
  cachedFavorites: readonly SharedLyricRef[] | null
  /** The latest unconfirmed change of each `remoteId`. Deleting one rolls it back. */
  pendingChanges: ReadonlyMap<string, FavoriteChange>
  /** `isFavorite` of each `remoteId` changed in this session. It overrides older responses. */
  confirmedStates: ReadonlyMap<string, boolean>
  hiddenHandles: readonly string[]
  previewTarget: PreviewTarget | null
}

/** Holds the data of the current session only. It is reset whenever the session changes. */
export const useSharedLyricsStore = create<SharedLyricsState>(() => ({
  cachedFavorites: null,
  pendingChanges: new Map(),
  confirmedStates: new Map(),
  hiddenHandles: [],
  previewTarget: null,
}))
