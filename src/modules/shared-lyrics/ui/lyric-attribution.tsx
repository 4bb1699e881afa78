import type { SharedLyricRef } from "@utaori/api-contract"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Text } from "@/ui/text"
import { TimingChip } from "@/ui/timing-chip"

/** The kind of timing, and who made it. */
export function LyricAttribution({ lyric }: { lyric: SharedLyricRef }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <TimingChip timing={lyric.timing} />
      <Text numberOfLines={1} className="shrink text-xs text-muted">
        @{lyric.authorHandle}
      </Text>
    </View>
  )
}
