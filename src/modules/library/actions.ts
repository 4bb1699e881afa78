import { sample } from "es-toolkit/array"
import { router } from "expo-router"
import { Keyboard } from "react-native"

import { i18n } from "@/i18n/i18n"
import type { Player } from "@/modules/playback/player"
import { saveSetting } from "@/modules/settings-store/actions"
import { deleteTracks } from "@/modules/tracks/actions"
import type { Track } from "@/modules/tracks/schema"
import type { Services } from "@/services/services"
import { requestConfirmation } from "@/ui/confirmation"
import { reportFailure, showErrorToast, showToast } from "@/ui/toast"

import { resetSampleTrack } from "./sample-track"

/** Makes `tracks` the queue, plays `trackId` and opens Now Playing. */
export function playTracks(player: Player, tracks: readonly Track[], trackId: string): void {
  Keyboard.dismiss()
  player.setQueue(
    tracks.map((track) => track.id),
    trackId
  )
  player.play()
  router.navigate("/now-playing")
}

export function shuffleTracks(services: Services, player: Player, tracks: readonly Track[]): void {
  reportFailure(saveSetting(services, "isShuffleEnabled", true))
  playTracks(player, tracks, sample(tracks).id)
}

/** Resolves to whether the user confirmed and every track was deleted. */
export async function confirmAndDeleteTracks(
  services: Services,
  tracks: readonly Track[]
): Promise<boolean> {
  const count = tracks.length
  Keyboard.dismiss()
  const isConfirmed = await requestConfirmation({
    title:
      tracks[0] && count === 1
        ? i18n.t("library.delete.singleTitle", { title: tracks[0].title })
        : i18n.t("library.delete.multipleTitle", { count }),
    message: i18n.t("library.delete.message", { count }),
    confirmLabel: i18n.t("common.delete"),
    isDestructive: true,
  })
  if (!isConfirmed) return false

  const trackIds = tracks.map((track) => track.id)
  try {
    await deleteTracks(services, trackIds)
    return true
  } catch {
    showErrorToast(i18n.t("library.delete.failed"))
    return false
  }
}

export async function confirmAndResetSample(services: Services): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: i18n.t("library.reset.title"),
    message: i18n.t("library.reset.message"),
    confirmLabel: i18n.t("library.reset.confirm"),
    isDestructive: true,
  })
  if (!isConfirmed) return
  await resetSampleTrack(services)
  showToast(i18n.t("library.reset.done"))
}
