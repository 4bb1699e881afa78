import { HugeiconsIcon, type IconSvgElement } from "@hugeicons/react-native"
import { type ThemeColor, useThemeColor } from "heroui-native/hooks"
import type { ReactElement } from "react"

export interface IconProps {
  icon: IconSvgElement
  size?: number
  color?: ThemeColor
  isFilled?: boolean
}

export function Icon({ icon, size = 22, color = "foreground", isFilled }: IconProps): ReactElement {
  const colorValue = useThemeColor(color)
  return (
    <HugeiconsIcon
      icon={icon}
      size={size}
      strokeWidth={2}
      color={colorValue}
      fill={isFilled ? colorValue : "none"}
    />
  )
}
