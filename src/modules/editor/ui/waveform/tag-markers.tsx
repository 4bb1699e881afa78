import { hasTimedWords } from "@utaori/lyrics"
import { memo, type ReactElement } from "react"
import { View } from "react-native"
import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"

import { setAlpha, VOICE_COLORS } from "@/ui/colors"
import { Text } from "@/ui/text"

import type { SessionProps } from "../../session"
import { findLineIndexes, POINTS_PER_MS } from "../../waveform"

const MAX_LABEL_DURATION_MS = 2000

interface MarkerProps {
  text: string
  color: string
  startMs: number
  endMs: number | null
  /** The label is cut off here. */
  nextStartMs: number
}

const Marker = memo(function Marker({
  text,
  color,
  startMs,
  endMs,
  nextStartMs,
}: MarkerProps): ReactElement {
  const durationMs = (endMs ?? Math.min(nextStartMs, startMs + MAX_LABEL_DURATION_MS)) - startMs
  return (
    <View
      testID="tag-marker"
      style={{
        left: startMs * POINTS_PER_MS,
        width: Math.max(2, durationMs * POINTS_PER_MS),
        borderColor: color,
        backgroundColor: endMs === null ? undefined : setAlpha(color, 0.14),
      }}
      className="absolute inset-y-0 overflow-hidden border-l-[1.5px]"
    >
      <Text
        selectable={false}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ color }}
        className="pt-0.5 pl-1 text-[11px] leading-4 font-semibold"
      >
        {text}
      </Text>
    </View>
  )
})

const LineMarkers = memo(function LineMarkers({
  session,
  lineIndex,
}: SessionProps & { lineIndex: number }): ReactElement[] {
  const line = useStore(session.store, ({ lines }) => lines[lineIndex])
  const nextLineStartMs = useStore(session.store, ({ lines }) => lines[lineIndex + 1]?.startMs)
  const mode = useStore(session.store, (state) => state.context.mode)
  if (!line) return []

  const hasWordMarkers = mode === "word" && hasTimedWords(line)
  const units = hasWordMarkers ? line.words.filter((word) => word.startMs !== null) : [line]
  return units.map(({ text, startMs, endMs }, index) => {
    const nextStartMs = units[index + 1]?.startMs ?? nextLineStartMs ?? Infinity
    return (
      <Marker
        key={index}
        // The label of a background line would cover that of the lead.
        text={line.isBackground ? "" : text}
        color={VOICE_COLORS[line.voice]}
        startMs={startMs ?? 0}
        endMs={hasWordMarkers ? endMs : null}
        nextStartMs={nextStartMs < (startMs ?? 0) ? Infinity : nextStartMs}
      />
    )
  })
})

export function TagMarkers({
  session,
  startMs,
  endMs,
}: SessionProps & { startMs: number; endMs: number }): ReactElement[] {
  const lineIndexes = useStore(
    session.store,
    useShallow(({ lines }) => findLineIndexes(lines, startMs, endMs))
  )
  return lineIndexes.map((lineIndex) => (
    <LineMarkers key={lineIndex} session={session} lineIndex={lineIndex} />
  ))
}
