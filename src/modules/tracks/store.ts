import { create } from "zustand"

import type { Track } from "./schema"

interface TracksState {
  tracksById: ReadonlyMap<string, Track>
  /** Tracks whose audio file is missing. */
  unavailableTrackIds: ReadonlySet<string>
}

export const useTracksStore = create<TracksState>(() => ({
  tracksById: new Map(),
  unavailableTrackIds: new Set(),
}))

export function getTrack(trackId: string): Track | undefined {
  return useTracksStore.getState().tracksById.get(trackId)
}

export function useTrack(trackId: string | null): Track | undefined {
  return useTracksStore((state) => (trackId === null ? undefined : state.tracksById.get(trackId)))
}
