import Copy01Icon from "@hugeicons/core-free-icons/Copy01Icon"
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon"
import { setStringAsync } from "expo-clipboard"
import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo } from "react-native"

import { Pill } from "@/ui/pill"
import { reportFailure } from "@/ui/toast"

const CONFIRMATION_DURATION_MS = 2000

interface CopyPillProps {
  text: string
  label: string
  /** When true, only screen readers get `label`. */
  isIconOnly?: boolean
}

/** Confirms in place, because a toast would cover part of the sheet. */
export function CopyPill({ text, label, isIconOnly }: CopyPillProps): ReactElement {
  const { t } = useTranslation()
  const [isCopied, setIsCopied] = useState(false)
  const currentLabel = isCopied ? t("dictionary.copied") : label

  useEffect(() => {
    if (!isCopied) return undefined
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS)
    return () => clearTimeout(timer)
  }, [isCopied])

  async function copyText(): Promise<void> {
    await setStringAsync(text)
    setIsCopied(true)
    AccessibilityInfo.announceForAccessibility(t("dictionary.copied"))
  }

  return (
    <Pill
      icon={isCopied ? Tick02Icon : Copy01Icon}
      label={isIconOnly ? undefined : currentLabel}
      aria-label={currentLabel}
      isSelected={isCopied}
      onPress={() => reportFailure(copyText(), t("dictionary.copyFailed"))}
    />
  )
}
