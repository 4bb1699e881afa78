import type { LineRow, RowPhase, TextRange } from "@utaori/lyrics/timeline"
import { memo, type ReactElement, useMemo } from "react"
import { useTranslation } from "react-i18next"
import { type AccessibilityActionEvent, Pressable, StyleSheet, View } from "react-native"
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  withSpring,
  withTiming,
} from "react-native-reanimated"

import { VOICE_COLORS } from "@/ui/colors"
import { Text } from "@/ui/text"

import { createLineSegments, isRightToLeft, type LineSegment } from "./line-segments"
import { getLineStyle } from "./line-style"
import type { LineAppearance, LineHandlers } from "./pane-options"
import { SegmentFill } from "./segment-fill"
import { SegmentText, type SegmentTypography } from "./segment-text"
import { useTapRecognizer } from "./use-tap-recognizer"

const BACKGROUND_LINE_SCALE = 0.7
const SPACE_WIDTH_RATIO = 0.27
const ROMAJI_GAP_RATIO = 0.18

function getGapWidth(
  precedingSegment: LineSegment | undefined,
  { fontSize, hasRomaji }: SegmentTypography
): number {
  return (
    fontSize *
    ((precedingSegment?.hasTrailingSpace ? SPACE_WIDTH_RATIO : 0) +
      (hasRomaji ? ROMAJI_GAP_RATIO : 0))
  )
}

interface LyricLineViewProps extends LineHandlers {
  row: LineRow
  phase: RowPhase
  hasFill: boolean
  displayTimeMs: DerivedValue<number>
  appearance: LineAppearance
  selectedRange?: TextRange | null
  isAutoScrolling: () => boolean
}

export const LyricLineView = memo(function LyricLineView({
  row,
  phase,
  hasFill,
  displayTimeMs,
  appearance,
  selectedRange,
  isAutoScrolling,
  onWordPress,
  onSeek,
}: LyricLineViewProps): ReactElement {
  const { t } = useTranslation()
  const { line, lineIndex, interval, spans } = row
  const { getTokens, showFurigana, showRomaji, showTranslation } = appearance
  const segments = useMemo(
    () => createLineSegments(line.text, getTokens?.(line)),
    [line, getTokens]
  )

  const typography: SegmentTypography = {
    fontSize: Math.round(appearance.fontSize * (line.isBackground ? BACKGROUND_LINE_SCALE : 1)),
    hasFurigana:
      !!showFurigana && segments.some(({ cells }) => cells.some((cell) => cell.furigana)),
    hasRomaji: !!showRomaji && segments.some((segment) => segment.romaji !== ""),
    isRightToLeft: isRightToLeft(line.text),
  }
  const isEndAligned = line.voice % 2 === 0
  const isRightAligned = typography.isRightToLeft !== isEndAligned
  const alignment = isRightAligned ? "right" : "left"
  const captions = [
    showRomaji && !typography.hasRomaji && line.romaji,
    showTranslation && line.translation,
  ].filter(Boolean)

  const { textColor, captionColor, opacity, scale } = getLineStyle(
    row,
    selectedRange ? "selected" : phase
  )
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(opacity, { duration: 200 }),
    transform: [{ scale: withSpring(scale) }],
  }))

  function seekToLine(): void {
    if (interval) onSeek?.(interval.startMs)
  }

  function pressWord({ startOffset, endOffset }: LineSegment): void {
    onWordPress?.({ lineIndex, startOffset, endOffset })
  }

  const { handleTouchStart, getTapProps } = useTapRecognizer(seekToLine, isAutoScrolling)
  const lookUpSegments = onWordPress ? segments.filter((segment) => segment.romaji !== "") : []

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const segment = lookUpSegments[Number(nativeEvent.actionName)]
    if (segment) pressWord(segment)
    else seekToLine()
  }

  function renderSegment(segment: LineSegment, index: number): ReactElement {
    const isSelected =
      selectedRange &&
      selectedRange.startOffset < segment.endOffset &&
      selectedRange.endOffset > segment.startOffset
    // The gap is on the side away from the alignment, so that wrapped rows stay flush.
    const gap = getGapWidth(segments[isEndAligned ? index - 1 : index], typography)
    return (
      <Pressable
        key={segment.startOffset}
        accessible={false}
        // TalkBack also stops at any focusable view.
        tabIndex={-1}
        style={[styles.segment, isRightAligned ? { marginLeft: gap } : { marginRight: gap }]}
        {...getTapProps(() => pressWord(segment))}
      >
        {isSelected && <View testID="selected-word" style={styles.selection} />}
        {hasFill && spans.length > 0 ? (
          <SegmentFill
            segment={segment}
            typography={typography}
            color={textColor}
            fillColor={VOICE_COLORS[line.voice]}
            spans={spans}
            displayTimeMs={displayTimeMs}
            isFaded={phase === "past"}
          />
        ) : (
          <SegmentText segment={segment} typography={typography} color={textColor} />
        )}
      </Pressable>
    )
  }

  return (
    <Pressable
      testID="lyric-line"
      role={interval && onSeek ? "button" : undefined}
      aria-label={[line.text, ...captions].join(", ")}
      aria-selected={phase === "active"}
      accessibilityActions={[
        { name: "activate", label: t("lyricPane.playFromLine") },
        ...lookUpSegments.map(({ startOffset, endOffset }, index) => ({
          name: String(index),
          label: t("lyricPane.lookUp", { word: line.text.slice(startOffset, endOffset) }),
        })),
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      // VoiceOver calls this instead of the "activate" action.
      onAccessibilityTap={seekToLine}
      onTouchStart={handleTouchStart}
      {...getTapProps()}
    >
      <Animated.View
        style={[
          styles.line,
          line.isBackground && styles.backgroundLine,
          { transformOrigin: alignment },
          animatedStyle,
        ]}
      >
        <View
          style={[
            styles.segments,
            typography.isRightToLeft && styles.reversed,
            isEndAligned && styles.endAligned,
          ]}
        >
          {segments.map(renderSegment)}
        </View>
        {captions.map((caption, index) => (
          <Text
            key={index}
            className="mt-1 text-[15px] leading-5 font-medium"
            style={{ color: captionColor, textAlign: alignment }}
          >
            {caption}
          </Text>
        ))}
      </Animated.View>
    </Pressable>
  )
})

const styles = StyleSheet.create({
  line: { paddingHorizontal: 24, paddingVertical: 12 },
  backgroundLine: { paddingTop: 0 },
  segments: { flexDirection: "row", flexWrap: "wrap" },
  reversed: { flexDirection: "row-reverse" },
  endAligned: { justifyContent: "flex-end" },
  segment: { maxWidth: "100%" },
  selection: {
    position: "absolute",
    top: -2,
    bottom: -2,
    left: -3,
    right: -3,
    borderRadius: 10,
    backgroundColor: "#ffffff33",
  },
})
