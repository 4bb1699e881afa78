import type { Token } from "@utaori/japanese"
import type { LyricLine } from "@utaori/lyrics"
import type { ReactElement } from "react"
import { View } from "react-native"
import { cn } from "tailwind-variants"

import { createLineSegments, type RubyCell } from "@/modules/lyrics/pane/line-segments"
import { VOICE_COLORS } from "@/ui/colors"
import { Text } from "@/ui/text"

const MAX_LARGE_WORD_LENGTH = 7

/** Lets a long ending wrap at any character. As one cell, it would leave its kanji alone on a row. */
function splitKanaCell(cell: RubyCell): RubyCell[] {
  return cell.furigana ? [cell] : Array.from(cell.text.normalize("NFKC"), (text) => ({ text }))
}

/** The word as it is written in `line`, with its furigana in the line's voice color. */
export function WordHeading({ line, token }: { line: LyricLine; token: Token }): ReactElement {
  const cells = createLineSegments(line.text, [token]).flatMap((segment) => segment.cells)
  const isLong = token.surface.length > MAX_LARGE_WORD_LENGTH
  return (
    <View
      accessible
      role="heading"
      aria-label={token.surface}
      accessibilityLanguage="ja"
      className="flex-1 flex-row flex-wrap items-end"
    >
      {(token.furigana.length > 0 ? cells.flatMap(splitKanaCell) : cells).map(
        ({ text, furigana }, cellIndex) => (
          <View key={cellIndex} className="max-w-full items-center">
            {furigana && (
              <Text
                className="text-sm leading-4 font-semibold"
                style={{ color: VOICE_COLORS[line.voice] }}
              >
                {furigana.reading}
              </Text>
            )}
            <Text
              className={cn(
                "font-bold",
                isLong ? "text-2xl leading-8" : "text-[32px] leading-10.5"
              )}
            >
              {text}
            </Text>
          </View>
        )
      )}
    </View>
  )
}
