import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { getFailureMessageKey, isRetryable } from "@/modules/account/request-error"
import { ActionButton } from "@/ui/action-button"
import { Banner } from "@/ui/banner"
import { dismissSheet } from "@/ui/sheet-store"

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
      <View className="flex-row gap-2">
        <ActionButton variant="tertiary" label={t("common.cancel")} onPress={dismissSheet} />
        <ActionButton
          className="flex-1"
          label={request.error && isRetryable(request.error) ? t("common.retry") : label}
          isPending={request.isPending}
          isDisabled={isDisabled}
          onPress={onSubmit}
        />
      </View>
    </>
  )
}
