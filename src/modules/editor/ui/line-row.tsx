import type { LyricLine } from "@utaori/lyrics"
import type { TagPosition } from "@utaori/lyrics/edit"
import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { cn } from "tailwind-variants"
import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"

import { showSheet } from "@/ui/sheet-store"
import { Text } from "@/ui/text"

import { formatTagTime } from "../format-tag-time"
import type { SessionProps } from "../session"
import { LineTextInput } from "./line-text-input"
import { LineSheet } from "./sheets/line-sheet"
import { type ChipLayoutHandler, UnitChip } from "./unit-chip"
import { VoiceDot } from "./voice-dot"

interface LineRowProps extends SessionProps {
  lineIndex: number
  onChipLayout: ChipLayoutHandler
}

interface Chip extends Pick<TagPosition, "wordIndex" | "edge"> {
  text: string
  timeMs: number | null
}

function getWordChips({ words }: LyricLine): Chip[] {
  return words.flatMap(({ text, startMs, endMs }, wordIndex): Chip[] => {
    const chip: Chip = { wordIndex, edge: "start", text: text.trim(), timeMs: startMs }
    return endMs === null ? [chip] : [chip, { ...chip, edge: "end", timeMs: endMs }]
  })
}

function LineContent({ session, lineIndex, onChipLayout }: LineRowProps): ReactElement | null {
  const { t } = useTranslation()
  const { line, mode, cursor, selection } = useStore(
    session.store,
    useShallow(({ lines, context }) => ({
      line: lines[lineIndex],
      mode: context.mode,
      cursor: context.cursor?.lineIndex === lineIndex ? context.cursor : null,
      selection: context.selection?.lineIndex === lineIndex ? context.selection : null,
    }))
  )
  if (!line) return null

  const { text, startMs, voice, isBackground } = line
  const chips: Chip[] =
    mode === "word" ? getWordChips(line) : [{ wordIndex: 0, edge: "start", text, timeMs: startMs }]
  const lineNumber = lineIndex + 1

  return (
    <View
      testID="editor-line"
      className={cn(
        "mx-2 flex-row items-start rounded-[20px] py-2 pr-2",
        cursor && "bg-foreground/6"
      )}
    >
      <Pressable
        role="button"
        aria-label={t("editor.line.options", { lineNumber, voice })}
        className="min-h-11 min-w-14 items-center justify-center gap-1 px-1 active:opacity-60"
        onPress={() => showSheet(<LineSheet session={session} lineIndex={lineIndex} />)}
      >
        <VoiceDot voice={voice} isBackground={isBackground} />
        {startMs !== null && (
          <Text className="text-[11px] leading-3.5 font-medium text-foreground/65 tabular-nums">
            {formatTagTime(startMs)}
          </Text>
        )}
      </Pressable>
      <View className="flex-1 flex-row flex-wrap gap-1">
        {chips.map((chip) => (
          <UnitChip
            key={`${chip.wordIndex}${chip.edge}`}
            {...chip}
            session={session}
            lineIndex={lineIndex}
            voice={voice}
            mode={mode}
            isNext={cursor?.wordIndex === chip.wordIndex && chip.edge === "start"}
            isSelected={selection?.wordIndex === chip.wordIndex && selection.edge === chip.edge}
            onLayout={onChipLayout}
          />
        ))}
      </View>
    </View>
  )
}

/** While text is being edited, the other lines are dimmed and ignore touches. */
export const LineRow = memo(function LineRow(props: LineRowProps): ReactElement {
  const { session, lineIndex } = props
  const placement = useStore(
    session.store,
    ({ textEdit }) => textEdit && (textEdit.lineIndex === lineIndex ? textEdit.placement : "other")
  )
  const isDimmed = placement !== null

  return (
    <View>
      {(placement === "before" || placement === "replace") && <LineTextInput session={session} />}
      {placement !== "replace" && (
        <View
          aria-hidden={isDimmed}
          style={isDimmed ? { opacity: 0.4, pointerEvents: "none" } : undefined}
        >
          <LineContent {...props} />
        </View>
      )}
      {placement === "after" && <LineTextInput session={session} />}
    </View>
  )
})
