import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { cn } from "tailwind-variants"

import { Text } from "./text"

interface MediaSummaryProps {
  artwork: ReactNode
  title: string
  subtitle: string
  titleClassName?: string
  subtitleClassName?: string
}

/** Artwork beside a title and a subtitle. It fills the free width of a row. */
export function MediaSummary({
  artwork,
  title,
  subtitle,
  titleClassName,
  subtitleClassName,
}: MediaSummaryProps): ReactElement {
  return (
    <View className="flex-1 flex-row items-center gap-3">
      {artwork}
      <View className="flex-1 gap-0.5">
        <Text numberOfLines={1} className={cn("font-bold", titleClassName)}>
          {title}
        </Text>
        <Text numberOfLines={1} className={cn("text-xs text-muted", subtitleClassName)}>
          {subtitle}
        </Text>
      </View>
    </View>
  )
}
