import type { Token } from "@utaori/japanese"
import type { LyricLine } from "@utaori/lyrics"
import type { ReactElement } from "react"
import { View } from "react-native"

import { createLineSegments } from "@/modules/lyrics/pane/line-segments"
import { VOICE_COLORS } from "@/ui/colors"
import { Text } from "@/ui/text"

/** The word as it is written in `line`, with its furigana in the line's voice color. */
export function WordHeading({ line, token }: { line: LyricLine; token: Token }): ReactElement {
  const cells = createLineSegments(line.text, [token]).flatMap((segment) => segment.cells)
  return (
    <View
      accessible
      role="heading"
      aria-label={token.surface}
      accessibilityLanguage="ja"
      className="flex-1 flex-row flex-wrap items-end"
    >
      {cells.map(({ text, furigana }, cellIndex) => (
        <View key={cellIndex} className="max-w-full items-center">
          {furigana && (
            <Text
              className="text-sm leading-4 font-semibold"
              style={{ color: VOICE_COLORS[line.voice] }}
            >
              {furigana.reading}
            </Text>
          )}
          <Text className="text-[32px] leading-10.5 font-bold">{text}</Text>
        </View>
      ))}
    </View>
  )
}
