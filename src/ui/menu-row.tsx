import type { IconSvgElement } from "@hugeicons/react-native"
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"
import { cn } from "tailwind-variants"

import { Icon } from "./icon"
import { dismissSheetAndRun } from "./sheet-store"
import { Text } from "./text"
import { reportFailure } from "./toast"

interface MenuRowProps {
  label: string
  description?: string
  icon?: IconSvgElement
  /** When set, the row is a radio button. */
  isSelected?: boolean
  isDestructive?: boolean
  /** Runs after the sheet has closed. A rejection is shown as an error toast. */
  onPress: () => unknown
}

/** A row of an action sheet. */
export function MenuRow({
  label,
  description,
  icon,
  isSelected,
  isDestructive,
  onPress,
}: MenuRowProps): ReactElement {
  return (
    <Pressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      className="min-h-13 flex-row items-center gap-4 py-2 active:opacity-60"
      onPress={() => reportFailure(dismissSheetAndRun(onPress))}
    >
      {icon && <Icon icon={icon} color={isDestructive ? "danger" : "muted"} />}
      <View className="flex-1">
        <Text className={cn("font-medium", isDestructive && "text-danger")}>{label}</Text>
        {description !== undefined && <Text className="text-sm text-muted">{description}</Text>}
      </View>
      {isSelected && <Icon icon={Tick02Icon} color="accent" />}
    </Pressable>
  )
}
