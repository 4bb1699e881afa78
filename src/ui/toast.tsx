import { type ToastShowConfig, useToast } from "heroui-native/toast"
import { useEffect, useEffectEvent } from "react"
import { AccessibilityInfo, Keyboard, Platform } from "react-native"
import { createStore } from "zustand"

import { i18n } from "@/i18n/i18n"

import { useIsSheetOpen } from "./sheet-store"

const lastToastStore = createStore<{ options: ToastShowConfig }>(() => ({ options: {} }))

function publishToast(options: ToastShowConfig): void {
  lastToastStore.setState({ options })
  // A toast is a live region, which only Android announces.
  if (Platform.OS === "ios") {
    const message = [options.label, options.description].filter(Boolean).join("\n")
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true })
  }
}

export function showToast(label: string, description?: string): void {
  publishToast({ label, description })
}

export function showErrorToast(
  label: string,
  description?: string,
  action?: { label: string; onPress: () => void }
): void {
  // The keyboard would cover the toast.
  Keyboard.dismiss()
  publishToast({
    label,
    description,
    variant: "danger",
    duration: 6000,
    actionLabel: action?.label,
    onActionPress({ hide }) {
      hide()
      action?.onPress()
    },
  })
}

/** Shows an error toast if `action` rejects. Event handlers pass their promises here. */
export function reportFailure(
  action: Promise<unknown>,
  label: string = i18n.t("common.saveFailed")
): void {
  action.catch(() => showErrorToast(label))
}

/** Forwards toasts to HeroUI Native, whose toast API is available only through a hook. */
export function ToastHost(): null {
  const { toast } = useToast()
  useEffect(() => lastToastStore.subscribe(({ options }) => toast.show(options)), [toast])

  // A confirmation would cover the rows of a sheet that opens after it. An error stays.
  const isSheetOpen = useIsSheetOpen()
  const hideConfirmation = useEffectEvent(() => {
    if (lastToastStore.getState().options.variant !== "danger") toast.hide()
  })
  useEffect(() => {
    if (isSheetOpen) hideConfirmation()
  }, [isSheetOpen])

  return null
}
