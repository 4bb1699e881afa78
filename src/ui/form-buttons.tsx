import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { cn } from "tailwind-variants"

import { ActionButton } from "./action-button"
import { dismissSheet } from "./sheet-store"

interface FormButtonsProps {
  submitLabel: string
  onSubmit: () => void
  /** Defaults to closing the sheet. */
  onCancel?: () => void
  isDisabled?: boolean
  isPending?: boolean
  className?: string
}

/** The Cancel and submit buttons of a form in a sheet. */
export function FormButtons({
  submitLabel,
  onSubmit,
  onCancel = dismissSheet,
  className,
  ...submitState
}: FormButtonsProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View className={cn("flex-row gap-2", className)}>
      <ActionButton
        variant="tertiary"
        label={t("common.cancel")}
        className="flex-1"
        onPress={onCancel}
      />
      <ActionButton label={submitLabel} className="flex-1" onPress={onSubmit} {...submitState} />
    </View>
  )
}
