import type { LyricDocument } from "@utaori/lyrics"
import { exportAlrc, exportLrc, getExportFileName } from "@utaori/lyrics/formats"

import type { Services } from "@/services/services"

export type ExportFormat = "wordLrc" | "lineLrc" | "untimedLrc" | "alrc"

/** Opens the system share sheet with `document` as a UTF-8 file. */
export async function shareLyrics(
  { shareSheet }: Services,
  document: LyricDocument,
  format: ExportFormat
): Promise<void> {
  const fileName = getExportFileName(document, format === "alrc" ? "alrc" : "lrc")
  const text =
    format === "alrc"
      ? exportAlrc(document)
      : exportLrc(document, { timing: format === "wordLrc" ? "word" : "line" })
  await shareSheet.shareFile(fileName, [new TextEncoder().encode(text)])
}
