import { create } from "zustand"

import type { Track } from "@/modules/tracks/schema"
import { useTrack } from "@/modules/tracks/store"

import { type ClockAnchor, createStoppedAnchor } from "./clock"

interface PlaybackState {
  /** In list order. The player derives the shuffled order from it. */
  queueTrackIds: readonly string[]
  currentTrackId: string | null
  /** Stays true while the audio loads or seeks. */
  isPlaying: boolean
  clockAnchor: ClockAnchor
}

export const usePlaybackStore = create<PlaybackState>(() => ({
  queueTrackIds: [],
  currentTrackId: null,
  isPlaying: false,
  clockAnchor: createStoppedAnchor(0),
}))

export function useCurrentTrack(): Track | undefined {
  return useTrack(usePlaybackStore((state) => state.currentTrackId))
}

export function useIsPlaying(): boolean {
  return usePlaybackStore((state) => state.isPlaying)
}
