import type { IconSvgElement } from "@hugeicons/react-native"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Icon } from "./icon"
import { Text } from "./text"

interface EmptyStateProps {
  icon: IconSvgElement
  title: string
  message: string
  /** The buttons that resolve the state. */
  children?: ReactNode
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center px-6 py-8">
      <View className="size-22 items-center justify-center rounded-3xl bg-default">
        <Icon icon={icon} size={48} color="muted" />
      </View>
      <Text role="heading" className="mt-5 text-center text-[22px] leading-7 font-semibold">
        {title}
      </Text>
      <Text className="mt-2 max-w-70 text-center text-sm leading-5.5 text-muted">{message}</Text>
      {children && <View className="mt-6 gap-2">{children}</View>}
    </View>
  )
}
