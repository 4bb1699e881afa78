import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ActionButton } from "@/ui/action-button"
import { dismissSheet, dismissSheetAndRun } from "@/ui/sheet-store"

interface SheetActionsProps {
  label: string
  isDisabled?: boolean
  onConfirm: () => void
}

export function SheetActions({ label, isDisabled, onConfirm }: SheetActionsProps): ReactElement {
  const { t } = useTranslation()

  return (
    <View className="mt-6 flex-row gap-2">
      <ActionButton
        variant="tertiary"
        label={t("common.cancel")}
        className="flex-1"
        onPress={dismissSheet}
      />
      <ActionButton
        label={label}
        className="flex-1"
        isDisabled={isDisabled}
        onPress={() => dismissSheetAndRun(onConfirm)}
      />
    </View>
  )
}
