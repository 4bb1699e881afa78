import { AppState } from "react-native"

import { useSettingsStore } from "@/modules/settings-store/store"
import { useTracksStore } from "@/modules/tracks/store"
import type { Services } from "@/services/services"
import { reportFailure } from "@/ui/toast"

import { getClockPositionMs } from "./clock"
import type { Player } from "./player"
import { readSession, writePosition, writeQueue } from "./repository"
import { usePlaybackStore } from "./store"

function savePosition({ storage }: Services): void {
  const { currentTrackId, clockAnchor } = usePlaybackStore.getState()
  if (currentTrackId === null) return
  reportFailure(writePosition(storage, currentTrackId, getClockPositionMs(clockAnchor, Date.now())))
}

async function restoreSession(services: Services, player: Player): Promise<void> {
  const { trackId, queueTrackIds, positionMs } = await readSession(services.storage)
  if (trackId === undefined) return
  player.setQueue(queueTrackIds?.includes(trackId) ? queueTrackIds : [trackId], trackId)
  if (positionMs && usePlaybackStore.getState().currentTrackId === trackId)
    player.seekTo(positionMs)
}

/**
 * Restores the last track and position, paused, and connects `player` to the settings, the
 * library, storage and the app state. Resolves to the function that disconnects it.
 */
export async function startPlaybackSession(
  services: Services,
  player: Player
): Promise<() => void> {
  await services.audioEngine.setAudioMode({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "doNotMixPersistent",
  })
  await restoreSession(services, player)

  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") player.refreshStatus()
    else savePosition(services)
  })
  const unsubscribeFunctions = [
    () => appStateSubscription.remove(),
    useSettingsStore.subscribe((settings, previous) => player.applySettings(settings, previous)),
    useTracksStore.subscribe(({ tracksById }, previous) => {
      // An added track is not in the queue, so a large import does no work here.
      const isAddition = tracksById.size > previous.tracksById.size
      if (tracksById !== previous.tracksById && !isAddition) player.updatePlaylist()
    }),
    usePlaybackStore.subscribe((state, previous) => {
      if (state.queueTrackIds !== previous.queueTrackIds)
        reportFailure(writeQueue(services.storage, state.queueTrackIds))
      const hasMoved = state.clockAnchor.positionMs !== previous.clockAnchor.positionMs
      const hasNewPausedPosition = !state.isPlaying && (previous.isPlaying || hasMoved)
      if (hasNewPausedPosition || state.currentTrackId !== previous.currentTrackId)
        savePosition(services)
    }),
  ]
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe())
}
