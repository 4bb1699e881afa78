import type { IconSvgElement } from "@hugeicons/react-native"
import { Button } from "heroui-native/button"
import { useThemeColor } from "heroui-native/hooks"
import { Spinner } from "heroui-native/spinner"
import type { ReactElement } from "react"

import { Icon } from "./icon"

const CONTENT_COLORS = {
  primary: "accent-foreground",
  tertiary: "foreground",
  ghost: "foreground",
  danger: "danger-foreground",
} as const

interface ActionButtonProps {
  label: string
  onPress: () => void
  icon?: IconSvgElement
  variant?: keyof typeof CONTENT_COLORS
  size?: "md" | "lg"
  isDisabled?: boolean
  /** Shows a spinner and ignores presses. */
  isPending?: boolean
  className?: string
}

export function ActionButton({
  label,
  icon,
  variant = "primary",
  isDisabled,
  isPending,
  ...props
}: ActionButtonProps): ReactElement {
  const spinnerColor = useThemeColor(CONTENT_COLORS[variant])
  return (
    <Button variant={variant} aria-label={label} isDisabled={isDisabled || isPending} {...props}>
      {isPending && <Spinner size="sm" color={spinnerColor} />}
      {icon && !isPending && <Icon icon={icon} size={20} color={CONTENT_COLORS[variant]} />}
      <Button.Label numberOfLines={1} className="shrink font-semibold">
        {label}
      </Button.Label>
    </Button>
  )
}
