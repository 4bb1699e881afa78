import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { getFailureMessageKey, isRetryable } from "@/modules/account/request-error"
import { FormButtons } from "@/ui/form-buttons"
import { Banner } from "@/ui/banner"

import type { SheetRequest } from "../use-sheet-request"

interface SubmitButtonsProps {
  label: string
  request: SheetRequest
  isDisabled?: boolean
  onSubmit: () => void
}

/** The end of a form in a sheet. After a failure it shows the cause and offers Retry. */
export function SubmitButtons({
  label,
  request,
  isDisabled,
  onSubmit,
}: SubmitButtonsProps): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      {request.error && <Banner message={t(getFailureMessageKey(request.error))} />}
      <FormButtons
        submitLabel={request.error && isRetryable(request.error) ? t("common.retry") : label}
        isPending={request.isPending}
        isDisabled={isDisabled}
        onSubmit={onSubmit}
      />
    </>
  )
}
