import { getLyricTiming } from "@utaori/lyrics"

import { i18n } from "@/i18n/i18n"
import type { Track } from "@/modules/tracks/schema"
import type { Services } from "@/services/services"
import { showSheet } from "@/ui/sheet-store"
import { showErrorToast, showToast } from "@/ui/toast"

import { importLyricFile, readLyricFile } from "./lyric-file"
import { pickTextFiles } from "./pick-text-files"
import { ImportResultSheet } from "./ui/import-result-sheet"

/** Lets the user pick a lyric file for `track`, and shows the result or the cause of a failure. */
export async function pickAndImportLyrics(services: Services, track: Track): Promise<void> {
  const [file] = await pickTextFiles(services, { multiple: false })
  if (!file) return

  const content = await readLyricFile(services, file.uri)
  const result = content.ok ? await importLyricFile(services, track.id, content.bytes) : content
  if (!result.ok) {
    showErrorToast(i18n.t("lyricImport.failed"), i18n.t(`lyricImport.errors.${result.error.code}`))
  } else if (result.warnings.length > 0) {
    await showSheet(<ImportResultSheet trackId={track.id} fileName={file.name} result={result} />)
  } else {
    const { lines } = result.document
    const timingLabel = i18n.t(`lyricImport.timing.${getLyricTiming(lines)}`)
    const lineCountLabel = i18n.t("lyricImport.lineCount", { count: lines.length })
    showToast(i18n.t("lyricImport.imported"), `${timingLabel} · ${lineCountLabel}`)
  }
}
