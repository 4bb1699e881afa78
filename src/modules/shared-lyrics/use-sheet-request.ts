import { useMutation } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"

import { getFailureMessageKey } from "@/modules/account/request-error"
import { dismissSheet, useSheetStore } from "@/ui/sheet-store"
import { showErrorToast, showToast } from "@/ui/toast"

export interface SheetRequest {
  isPending: boolean
  error: Error | null
  send: (sendRequest: () => Promise<unknown>) => void
}

/** Submits a sheet's form and closes the sheet. If it was closed meanwhile, a failure is a toast. */
export function useSheetRequest(successLabel: string, successDescription?: string): SheetRequest {
  const { t } = useTranslation()
  const { isPending, error, mutate } = useMutation({
    mutationFn: (sendRequest: () => Promise<unknown>) => sendRequest(),
    onMutate: () => useSheetStore.getState().sheet,
    async onSuccess(_result, _sendRequest, submittedSheet) {
      if (useSheetStore.getState().sheet === submittedSheet) await dismissSheet()
      showToast(successLabel, successDescription)
    },
    onError(requestError, _sendRequest, submittedSheet) {
      if (useSheetStore.getState().sheet !== submittedSheet)
        showErrorToast(t(getFailureMessageKey(requestError)))
    },
  })
  return { isPending, error, send: mutate }
}
