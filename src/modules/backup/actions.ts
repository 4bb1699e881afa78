import { i18n } from "@/i18n/i18n"
import { pickTextFiles } from "@/modules/lyrics/pick-text-files"
import { isTrackBatchRunning } from "@/modules/tracks/actions"
import type { Services } from "@/services/services"
import { showErrorToast, showToast } from "@/ui/toast"

import { shareBackup } from "./create-backup"
import { type Backup, openBackup } from "./open-backup"
import { restoreBackup } from "./restore-backup"
import { countAdditions, planRestore } from "./restore-plan"
import { BackupError } from "./schema"
import { reportProgress, resetBackupState, useBackupStore } from "./store"

export async function backUpLyrics(services: Services): Promise<void> {
  if (useBackupStore.getState().activity) return
  useBackupStore.setState({ activity: "backingUp", percentage: 0 })
  try {
    const { unreadableTrackCount: count } = await shareBackup(services, {
      onProgress: reportProgress,
    })
    if (count > 0) showErrorToast(i18n.t("backup.unreadableTracks", { count }))
  } catch (error) {
    const cause = error instanceof BackupError ? "backup.tooLarge" : "backup.checkSpace"
    showErrorToast(i18n.t("backup.failed"), i18n.t(cause))
  }
  resetBackupState()
}

function showOpenError(error: unknown): void {
  const code = error instanceof BackupError ? error.code : "read_failed"
  showErrorToast(i18n.t("backup.openFailed"), i18n.t(`backup.errors.${code}`))
}

/** Opens the dialog with what `backup` would add. The dialog closes the file. */
export async function previewRestore({ storage }: Services, backup: Backup): Promise<void> {
  const { tracks, settings } = await planRestore(storage, backup)
  const counts = countAdditions(tracks, settings.length)
  useBackupStore.setState({ restoreStep: { name: "preview", backup, counts } })
}

export async function pickBackupToRestore(services: Services): Promise<void> {
  if (useBackupStore.getState().activity) return
  // An import and a restore each match against the library as it was at their start, so running
  // both would add a song twice: once with its audio, and once with its lyrics.
  if (isTrackBatchRunning()) return showToast(i18n.t("addMusic.busy"))
  const [file] = await pickTextFiles(services, { multiple: false })
  if (!file) return

  useBackupStore.setState({ activity: "opening" })
  let backup: Backup | undefined
  try {
    backup = await openBackup(services.fileStore, file.uri)
    await previewRestore(services, backup)
  } catch (error) {
    backup?.reader.close()
    showOpenError(error)
  }
  useBackupStore.setState({ activity: null })
}

export async function confirmRestore(services: Services): Promise<void> {
  const step = useBackupStore.getState().restoreStep
  if (step?.name !== "preview") return
  const controller = new AbortController()
  useBackupStore.setState({ restoreStep: { ...step, name: "progress", controller }, percentage: 0 })

  const { backup } = step
  const options = { onProgress: reportProgress, signal: controller.signal }
  const counts = await restoreBackup(services, backup, options)
  useBackupStore.setState({ restoreStep: { name: "summary", backup, counts } })
}
