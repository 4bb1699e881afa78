import { i18n } from "@/i18n/i18n"
import type { PickedFile } from "@/services/file-picker"
import type { Services } from "@/services/services"
import { showErrorToast } from "@/ui/toast"

/**
 * Offers every file, because the picker filters by MIME type and lyric files have none. Resolves
 * to no files if the user cancels, or after an error toast if the picker fails.
 */
export async function pickTextFiles(
  { filePicker }: Services,
  { multiple }: { multiple: boolean }
): Promise<PickedFile[]> {
  try {
    return await filePicker.pickFiles({ type: "*/*", multiple, copyToCacheDirectory: false })
  } catch {
    showErrorToast(i18n.t("common.pickerFailed"))
    return []
  }
}
