import { trackConnectivity } from "@/modules/account/connectivity"
import { loadSession } from "@/modules/account/session"
import { resetBackupState } from "@/modules/backup/store"
import { attachEqualizer, startEqualizer } from "@/modules/equalizer/actions"
import { resetImport } from "@/modules/library/add-music/actions"
import { resetLyricMatching } from "@/modules/library/lyric-matching/store"
import { openLibrary } from "@/modules/library/open-library"
import { Player } from "@/modules/playback/player"
import { startPlaybackSession } from "@/modules/playback/session"
import { loadSettings } from "@/modules/settings-store/actions"
import { startAccountDataSync } from "@/modules/shared-lyrics/account-data"
import type { Services } from "@/services/services"

export interface RunningApp {
  player: Player
  /** The number of stored records that failed validation. They are kept as they are. */
  unreadableRecordCount: number
  stop: () => void
}

/** Loads everything that the first screen needs, and starts the services that outlive screens. */
export async function startApp(services: Services): Promise<RunningApp> {
  trackConnectivity(services)
  const sessionLoad = loadSession(services)
  resetBackupState()
  resetLyricMatching()
  const unreadableKeys = await Promise.all([loadSettings(services), openLibrary(services)])

  const stopEqualizer = startEqualizer(services)
  const player = new Player(services, (playlist) => void attachEqualizer(services, playlist))
  const stopPlaybackSession = await startPlaybackSession(services, player)
  await sessionLoad
  const stopAccountDataSync = startAccountDataSync(services)

  return {
    player,
    unreadableRecordCount: unreadableKeys.flat().length,
    stop() {
      stopAccountDataSync()
      resetImport()
      stopEqualizer()
      stopPlaybackSession()
      player.dispose()
    },
  }
}
