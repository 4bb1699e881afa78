import { Dialog } from "heroui-native/dialog"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, View } from "react-native"
import { create } from "zustand"

import { i18n } from "@/i18n/i18n"

import { ActionButton } from "./action-button"

interface ConfirmationOptions {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

interface ConfirmationRequest extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void
}

const useConfirmationStore = create<{ request: ConfirmationRequest | null }>(() => ({
  request: null,
}))

export function closeConfirmation(isConfirmed = false): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed)
  useConfirmationStore.setState({ request: null })
}

/** Shows a dialog. Resolves to false if the user cancels or dismisses it. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  closeConfirmation()
  // The dialog does not avoid the keyboard, which would cover its buttons.
  Keyboard.dismiss()
  return new Promise((resolve) =>
    useConfirmationStore.setState({ request: { ...options, resolve } })
  )
}

export function confirmDiscardChanges(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t("common.discardChanges.title"),
    message: i18n.t("common.discardChanges.message"),
    confirmLabel: i18n.t("common.discardChanges.discard"),
    cancelLabel: i18n.t("common.discardChanges.keepEditing"),
    isDestructive: true,
  })
}

export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation()
  const request = useConfirmationStore((state) => state.request)
  if (!request) return null

  return (
    <Dialog isOpen onOpenChange={() => closeConfirmation()}>
      <Dialog.Portal unstable_accessibilityContainerViewIsModal>
        <Dialog.Overlay />
        <Dialog.Content isSwipeable={false} className="gap-2">
          <Dialog.Title numberOfLines={4} className="font-semibold">
            {request.title}
          </Dialog.Title>
          <Dialog.Description>{request.message}</Dialog.Description>
          <View className="mt-4 flex-row flex-wrap justify-end gap-2">
            <ActionButton
              variant="ghost"
              label={request.cancelLabel ?? t("common.cancel")}
              onPress={() => closeConfirmation()}
            />
            <ActionButton
              variant={request.isDestructive ? "danger" : "primary"}
              label={request.confirmLabel}
              onPress={() => closeConfirmation(true)}
            />
          </View>
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog>
  )
}
