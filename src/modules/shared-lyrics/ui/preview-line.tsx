import type { LyricLine } from "@utaori/lyrics"
import type { ReactElement } from "react"
import { View } from "react-native"
import { cn } from "tailwind-variants"

import { formatDuration } from "@/lib/format"
import { VOICE_COLORS } from "@/ui/colors"
import { Text } from "@/ui/text"

/** As in the player, voices 2 and 4 align right, so that color is not the only cue. */
export function PreviewLine({ line }: { line: LyricLine }): ReactElement {
  const alignment = line.voice % 2 === 0 ? "text-right" : "text-left"
  return (
    <View accessible className="flex-row items-baseline gap-2 px-6 py-2.5">
      <Text className="min-w-9 text-xs text-muted tabular-nums">
        {line.startMs !== null && formatDuration(line.startMs)}
      </Text>
      <View className="flex-1 gap-0.5">
        <Text
          style={{ color: VOICE_COLORS[line.voice] }}
          className={cn("font-bold", line.isBackground ? "text-sm" : "text-xl", alignment)}
        >
          {line.text}
        </Text>
        {line.translation !== undefined && (
          <Text className={cn("text-sm text-muted", alignment)}>{line.translation}</Text>
        )}
      </View>
    </View>
  )
}
