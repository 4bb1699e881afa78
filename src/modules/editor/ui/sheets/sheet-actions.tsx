import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ActionButton } from "@/ui/action-button"
import { dismissSheet } from "@/ui/sheet-store"

interface SheetActionsProps {
  label: string
  isDisabled?: boolean
  onConfirm: () => void
}

export function SheetActions({ label, isDisabled, onConfirm }: SheetActionsProps): ReactElement {
  const { t } = useTranslation()
  // The sheet stays pressable while it closes.
  const [isConfirmed, setIsConfirmed] = useState(false)

  async function confirmAction(): Promise<void> {
    setIsConfirmed(true)
    await dismissSheet()
    onConfirm()
  }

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
        isDisabled={isDisabled || isConfirmed}
        onPress={confirmAction}
      />
    </View>
  )
}
