import type { ReactElement } from "react"
import { StyleSheet, Text, type TextProps, View } from "react-native"

import { MAX_FONT_SCALE } from "@/ui/text"

import type { LineSegment } from "./line-segments"

const LINE_HEIGHT_RATIO = 36 / 28
const FURIGANA_SIZE_RATIO = 0.46
const ROMAJI_SIZE_RATIO = 0.46
const GLOW_RADIUS = 14
/** Keeps the height of an empty reading, so that all segments of a line share one baseline. */
const NO_BREAK_SPACE = "\u00a0"

export interface SegmentTypography {
  fontSize: number
  hasFurigana: boolean
  hasRomaji: boolean
  isRightToLeft: boolean
}

export interface SegmentTextProps {
  segment: LineSegment
  typography: SegmentTypography
  color: string
  hasGlow?: boolean
  /** Set for a copy that covers the segment, and so has only its width available. */
  isOverlay?: boolean
}

function GlyphRun({ fontSize, style, ...props }: TextProps & { fontSize: number }): ReactElement {
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO)
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, { fontSize, lineHeight }, style]}
      {...props}
    />
  )
}

/** One segment in one color: furigana above the text, and romaji below it. */
export function SegmentText({
  segment,
  typography,
  color,
  hasGlow,
  isOverlay,
}: SegmentTextProps): ReactElement {
  const { fontSize, hasFurigana, hasRomaji } = typography
  const cells = hasFurigana
    ? segment.cells
    : [{ text: segment.cells.map((cell) => cell.text).join("") }]
  const glowStyle = hasGlow && [
    styles.glow,
    {
      textShadowColor: color,
      textShadowRadius: GLOW_RADIUS,
      textShadowOffset: { width: 0, height: 0 },
    },
  ]

  return (
    <View style={[styles.column, isOverlay && styles.overlay]}>
      <View style={styles.cells}>
        {cells.map(({ text, furigana }: LineSegment["cells"][number], cellIndex) => (
          <View key={cellIndex} style={[styles.column, !furigana && styles.wrappingCell]}>
            {hasFurigana && (
              <GlyphRun
                fontSize={fontSize * FURIGANA_SIZE_RATIO}
                style={[styles.furigana, furigana?.isGenerated && styles.generated, { color }]}
              >
                {furigana?.reading ?? NO_BREAK_SPACE}
              </GlyphRun>
            )}
            <GlyphRun fontSize={fontSize} style={[{ color }, glowStyle]}>
              {text}
            </GlyphRun>
          </View>
        ))}
      </View>
      {hasRomaji && (
        <GlyphRun fontSize={fontSize * ROMAJI_SIZE_RATIO} style={[styles.romaji, { color }]}>
          {segment.romaji || NO_BREAK_SPACE}
        </GlyphRun>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  column: { alignItems: "center" },
  // Android floors the available width to pixels. Without this tolerance, a floating-point error
  // would wrap the last character of a text that fits exactly.
  overlay: { marginHorizontal: -0.02 },
  cells: { flexDirection: "row", maxWidth: "100%" },
  wrappingCell: { flexShrink: 1 },
  text: { fontFamily: "Inter", fontWeight: "700", userSelect: "none" },
  furigana: { fontWeight: "600", marginBottom: -3 },
  generated: { opacity: 0.7 },
  romaji: { fontWeight: "600", marginBottom: 3 },
  // A text shadow is clipped to the bounds of its view, so the padding gives it room.
  glow: {
    padding: GLOW_RADIUS,
    margin: -GLOW_RADIUS,
  },
})
