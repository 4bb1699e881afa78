import type { IconSvgElement } from "@hugeicons/react-native"
import type { ReactElement } from "react"
import { Pressable, type PressableProps, View } from "react-native"
import { cn } from "tailwind-variants"

import { Icon } from "./icon"
import { Text } from "./text"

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
          isSelected ? "bg-foreground" : "bg-foreground/8"
        )}
      >
        {icon && <Icon icon={icon} size={18} color={isSelected ? "background" : "foreground"} />}
        {label !== undefined && (
          <Text
            numberOfLines={1}
            className={cn(
              "shrink text-[13px] font-semibold tabular-nums",
              isSelected && "text-background"
            )}
          >
            {label}
          </Text>
        )}
      </View>
    </Pressable>
  )
}
