import type { ReactElement } from "react"
import { View } from "react-native"

import { Text } from "@/ui/text"

/** A sheet's title for lyric text, which can be of any length. */
export function SheetHeading({ text, detail }: { text: string; detail?: string }): ReactElement {
  return (
    <View className="gap-0.5 pb-3">
      <Text role="heading" numberOfLines={2} className="text-xl font-semibold">
        {text}
      </Text>
      {detail !== undefined && (
        <Text numberOfLines={2} className="text-sm text-muted tabular-nums">
          {detail}
        </Text>
      )}
    </View>
  )
}
