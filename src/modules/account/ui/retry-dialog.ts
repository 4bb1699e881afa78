import { i18n } from "@/i18n/i18n"
import { requestConfirmation } from "@/ui/confirmation"
import { showErrorToast } from "@/ui/toast"

import { getFailureMessageKey, isRetryable } from "../request-error"

/** Offers Retry after each failure of `sendRequest`. Resolves to whether it succeeded. */
export async function runWithRetryDialog(
  failureTitle: string,
  sendRequest: () => Promise<unknown>
): Promise<boolean> {
  try {
    await sendRequest()
    return true
  } catch (error) {
    const message = i18n.t(getFailureMessageKey(error))
    if (!isRetryable(error)) {
      showErrorToast(failureTitle, message)
      return false
    }
    const confirmLabel = i18n.t("common.retry")
    const shouldRetry = await requestConfirmation({ title: failureTitle, message, confirmLabel })
    return shouldRetry && runWithRetryDialog(failureTitle, sendRequest)
  }
}
