import { i18n } from "@/i18n/i18n"
import type { Track } from "@/modules/tracks/schema"
import type { Services } from "@/services/services"
import { showErrorToast, showToast } from "@/ui/toast"

import { importAudioFiles, type ImportSummary } from "./import-files"
import { useImportStore } from "./store"

/** Older Android versions report Ogg files as application/ogg. */
const AUDIO_MIME_TYPES = ["audio/*", "application/ogg"]
const OUTCOMES = ["added", "relinked", "duplicate", "cancelled"] as const

/** Returns a phrase such as "3 songs added" for each outcome that occurred. */
export function describeFileCounts({ fileCounts }: ImportSummary): string[] {
  return OUTCOMES.filter((outcome) => fileCounts[outcome] > 0).map((outcome) =>
    i18n.t(`addMusic.outcomes.${outcome}`, { count: fileCounts[outcome] })
  )
}

function reportSummary(summary: ImportSummary): void {
  if (summary.failures.length > 0) return useImportStore.setState({ unseenSummary: summary })
  const [label, ...details] = describeFileCounts(summary)
  if (label !== undefined) showToast(label, details.join(" · ") || undefined)
}

/** Adds the files that the user picks, or gives one to `relinkTarget`. It never rejects. */
export async function pickAndAddMusic(services: Services, relinkTarget?: Track): Promise<void> {
  const state = useImportStore.getState()
  if (state.progress) showToast(i18n.t("addMusic.busy"))
  if (state.abortController) return

  const abortController = new AbortController()
  useImportStore.setState({ abortController })
  try {
    const files = await services.filePicker.pickFiles({
      type: AUDIO_MIME_TYPES,
      multiple: !relinkTarget,
      // Otherwise the picker copies every file before it returns, and one failure rejects them all.
      copyToCacheDirectory: false,
    })
    if (files.length === 0) return
    const summary = await importAudioFiles(services, files, {
      relinkTarget,
      signal: abortController.signal,
      onProgress: (progress) => useImportStore.setState({ progress }),
    })
    reportSummary(summary)
  } catch {
    showErrorToast(i18n.t("common.pickerFailed"))
  } finally {
    useImportStore.setState({ abortController: null, progress: null, isCancelling: false })
  }
}

export function cancelImport(): void {
  const { abortController } = useImportStore.getState()
  abortController?.abort()
  useImportStore.setState({ isCancelling: abortController !== null })
}

/** Cancels a running import and resets its state when the app stops. */
export function resetImport(): void {
  cancelImport()
  useImportStore.setState(useImportStore.getInitialState())
}
