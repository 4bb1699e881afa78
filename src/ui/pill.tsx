import type { IconSvgElement } from "@hugeicons/react-native"
import type { ReactElement } from "react"
import { Pressable, type PressableProps, View } from "react-native"
import { cn } from "tailwind-variants"

import { Icon } from "./icon"
import { Text } from "./text"

const PILL_STYLES = {
  plain: { fill: "bg-foreground/8", text: "text-foreground", iconColor: "foreground" },
  selected: { fill: "bg-foreground", text: "text-background", iconColor: "background" },
  // Switches are usually on, so they are quieter than a selection.
  on: { fill: "bg-foreground/22", text: "text-foreground", iconColor: "foreground" },
  off: { fill: "bg-foreground/5", text: "text-muted", iconColor: "muted" },
} as const

interface PillProps extends PressableProps {
  label?: string
  icon?: IconSvgElement
  isSelected?: boolean
  role?: "button" | "radio" | "switch"
}

/** A chip with a 44 point touch target. Its translucent fill also suits the player's gradient. */
export function Pill({
  label,
  icon,
  isSelected = false,
  role = "button",
  className,
  ...props
}: PillProps): ReactElement {
  const switchStyle = isSelected ? PILL_STYLES.on : PILL_STYLES.off
  const buttonStyle = isSelected ? PILL_STYLES.selected : PILL_STYLES.plain
  const { fill, text, iconColor } = role === "switch" ? switchStyle : buttonStyle

  return (
    <Pressable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      className={cn(
        "min-h-11 min-w-11 justify-center active:opacity-60",
        props.disabled && "opacity-35",
        className
      )}
      {...props}
    >
      <View
        className={cn(
          "min-h-8 flex-row items-center justify-center gap-1.5 rounded-full px-3",
          fill
        )}
      >
        {icon && <Icon icon={icon} size={18} color={iconColor} />}
        {label !== undefined && (
          <Text
            numberOfLines={1}
            className={cn("shrink text-[13px] font-semibold tabular-nums", text)}
          >
            {label}
          </Text>
        )}
      </View>
    </Pressable>
  )
}
