import type { LyricLine } from "@utaori/lyrics"
import type { ReactElement } from "react"
import { View } from "react-native"

import { VOICE_COLORS } from "@/ui/colors"
import { Text } from "@/ui/text"

/** Filled for a lead line, and outlined for a background line. */
export function VoiceDot({
  voice,
  isBackground,
}: Pick<LyricLine, "voice" | "isBackground">): ReactElement {
  const color = VOICE_COLORS[voice]
  return (
    <View
      style={{ borderColor: color, backgroundColor: isBackground ? "transparent" : color }}
      className="size-5 items-center justify-center rounded-full border-[1.5px]"
    >
      <Text
        allowFontScaling={false}
        style={isBackground ? { color } : undefined}
        className="text-[11px] leading-3.5 font-bold text-background"
      >
        {voice}
      </Text>
    </View>
  )
}
