import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon"
import type { IconSvgElement } from "@hugeicons/react-native"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { useAnnouncement } from "./accessibility"
import { Icon } from "./icon"
import { Text } from "./text"

interface BannerProps {
  message: string
  icon?: IconSvgElement
  /** An action shown after the message. */
  children?: ReactNode
}

export function Banner({ message, icon = Alert02Icon, children }: BannerProps): ReactElement {
  useAnnouncement(message)

  return (
    <View
      role="alert"
      className="min-h-11 flex-row items-center gap-3 rounded-xl bg-warning-soft px-3"
    >
      <Icon icon={icon} size={20} color="warning-soft-foreground" />
      <Text className="flex-1 py-3 text-sm">{message}</Text>
      {children}
    </View>
  )
}
