import type { Voice } from "@utaori/lyrics"
import type { TagPosition, TimingMode, UnitPosition } from "@utaori/lyrics/edit"
import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable } from "react-native"
import { cn } from "tailwind-variants"

import { setAlpha, VOICE_COLORS } from "@/ui/colors"
import { showSheet } from "@/ui/sheet-store"
import { Text } from "@/ui/text"

import { selectTag } from "../actions/selection"
import { formatTagTime } from "../format-tag-time"
import type { SessionProps } from "../session"
import { SelectionSheet } from "./sheets/selection-sheet"

export type ChipLayoutHandler = (position: UnitPosition, offsetY: number) => void

interface UnitChipProps extends SessionProps, TagPosition {
  text: string
  timeMs: number | null
  voice: Voice
  mode: TimingMode
  isNext: boolean
  isSelected: boolean
  onLayout: ChipLayoutHandler
}

/** A word, a word's end tag, or a whole line. Pressing it again opens its options. */
export const UnitChip = memo(function UnitChip({
  session,
  lineIndex,
  wordIndex,
  edge,
  text,
  timeMs,
  voice,
  mode,
  isNext,
  isSelected,
  onLayout,
}: UnitChipProps): ReactElement {
  const { t } = useTranslation()
  const tag = { lineIndex, wordIndex, edge }
  const isEnd = edge === "end"
  const isTimed = timeMs !== null
  const time = isTimed ? formatTagTime(timeMs) : t("editor.unit.untimed")
  const color = VOICE_COLORS[voice]
  const fillAlpha = isSelected ? 1 : isEnd ? 0 : 0.16
  const textStyle = isTimed && !isSelected ? { color } : undefined
  const textClassName = isTimed ? "text-background" : !isNext && "text-foreground/60"

  function openOptions(): void {
    selectTag(session, tag)
    void showSheet(<SelectionSheet session={session} tag={tag} />)
  }

  return (
    <Pressable
      role="button"
      aria-label={t(isEnd ? "editor.unit.endLabel" : "editor.unit.label", { text, time })}
      aria-selected={isSelected}
      style={[
        isTimed && { backgroundColor: setAlpha(color, fillAlpha) },
        isEnd && { borderColor: setAlpha(color, 0.16) },
      ]}
      className={cn(
        "min-h-11 max-w-full justify-center rounded-xl border-2 bg-foreground/6 active:opacity-60",
        mode === "line" ? "flex-1 px-2.5 py-1.5" : "min-w-12.5 items-center px-1.5",
        isNext ? "border-foreground" : "border-transparent"
      )}
      onPress={() => (isSelected && (isNext || isEnd) ? openOptions() : selectTag(session, tag))}
      onLongPress={openOptions}
      onLayout={isEnd ? undefined : ({ nativeEvent }) => onLayout(tag, nativeEvent.layout.y)}
    >
      <Text
        style={textStyle}
        className={cn(
          textClassName,
          isEnd ? "text-xs font-medium" : "font-semibold",
          "leading-5.5"
        )}
      >
        {isEnd ? t("editor.unit.end") : text}
      </Text>
      {mode === "word" && (
        <Text
          style={textStyle}
          className={cn(textClassName, "text-[11px] leading-3.5 font-medium tabular-nums")}
        >
          {/* The minutes are in the line's time, and a chip keeps its width when it is stamped. */}
          {isTimed ? time.slice(-"ss.xx".length) : "–"}
        </Text>
      )}
    </Pressable>
  )
})
