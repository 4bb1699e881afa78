import { useLayoutEffect } from "react"

import { usePlayer } from "@/modules/playback/player-context"
import { usePlaybackStore } from "@/modules/playback/store"
import { checkTrackAvailability } from "@/modules/tracks/actions"
import { getTrack } from "@/modules/tracks/store"
import { useServices } from "@/services/services"

/** Loads the track into the player, and keeps the next one from starting while mounted. */
export function useEditorPlayback(trackId: string): void {
  const services = useServices()
  const player = usePlayer()

  // A layout effect runs before the effects of child components, which seek in this track.
  useLayoutEffect(() => {
    const { currentTrackId, queueTrackIds } = usePlaybackStore.getState()
    const track = getTrack(trackId)
    player.pause()
    player.setAutoAdvanceEnabled(false)
    if (currentTrackId !== trackId && track && checkTrackAvailability(services, track)) {
      player.setQueue(queueTrackIds.includes(trackId) ? queueTrackIds : [trackId], trackId)
    }
    return () => player.setAutoAdvanceEnabled(true)
  }, [services, player, trackId])
}

/** False if the track's audio is missing or unplayable. */
export function useHasAudio(trackId: string): boolean {
  return usePlaybackStore((state) => state.currentTrackId === trackId)
}
