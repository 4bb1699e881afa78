import TranslateIcon from "@hugeicons/core-free-icons/TranslateIcon"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { Platform, Pressable, TextInput, View } from "react-native"
import { cn } from "tailwind-variants"

import { setAlpha } from "@/ui/colors"
import { Pill } from "@/ui/pill"
import { MAX_FONT_SCALE, Text } from "@/ui/text"

import { openTranslation } from "../open-translation"
import { CopyPill } from "./copy-pill"

/**
 * Covers the text of a sense with a selectable copy. It is an input because a selectable `Text`
 * does not report its selection, and on iOS can be selected only as a whole.
 */
function SelectableText({
  text,
  onSelect,
}: {
  text: string
  onSelect: (selectedText: string) => void
}): ReactElement {
  const { t } = useTranslation()
  return (
    <TextInput
      multiline
      caretHidden
      // Android disables selection in a read-only input. There, the fixed `value` reverts an edit.
      readOnly={Platform.OS !== "android"}
      showSoftInputOnFocus={false}
      spellCheck={false}
      autoCorrect={false}
      textAlignVertical="top"
      textBreakStrategy="simple"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      aria-label={t("dictionary.selectedMeaning")}
      value={text}
      className="absolute inset-0 py-2.5 pr-3 pl-9 font-sans text-base text-foreground"
      onSelectionChange={({ nativeEvent: { selection } }) =>
        onSelect(text.slice(selection.start, selection.end).trim())
      }
    />
  )
}

/** The menu floats above the sense, so that nothing moves under the finger that opened it. */
function SenseSelection({ sense }: { sense: string }): ReactElement {
  const { t } = useTranslation()
  const [selectedText, setSelectedText] = useState(sense)
  return (
    <>
      <SelectableText text={sense} onSelect={(text) => setSelectedText(text || sense)} />
      <View className="absolute bottom-full -mb-1 max-w-full flex-row gap-1.5 self-center rounded-full border border-foreground/15 bg-default px-1.5 shadow-lg shadow-black/50">
        <CopyPill text={selectedText} label={t("dictionary.copy")} />
        <Pill
          icon={TranslateIcon}
          label={t("dictionary.translateOnWeb")}
          className="shrink"
          onPress={() => openTranslation(selectedText, "en")}
        />
      </View>
    </>
  )
}

interface SenseRowProps {
  sense: string
  senseNumber: number
  color: string
  isSelected: boolean
  onSelectedChange: (isSelected: boolean) => void
}

/** A long press selects the sense, and offers to copy or translate all or a part of it. */
export function SenseRow({
  sense,
  senseNumber,
  color,
  isSelected,
  onSelectedChange,
}: SenseRowProps): ReactElement {
  return (
    <View className="rounded-xl" style={isSelected && { backgroundColor: setAlpha(color, 0.14) }}>
      <Pressable
        role="button"
        aria-label={`${senseNumber}. ${sense}`}
        aria-expanded={isSelected}
        accessibilityActions={[{ name: "activate" }]}
        className="flex-row py-2.5 pr-3 active:opacity-60"
        onPress={() => onSelectedChange(false)}
        onLongPress={() => onSelectedChange(true)}
        onAccessibilityAction={() => onSelectedChange(!isSelected)}
        // iOS reports VoiceOver's activation through this callback, not as an action.
        onAccessibilityTap={() => onSelectedChange(!isSelected)}
      >
        <Text className="w-9 pl-3 text-sm leading-6 font-bold select-none" style={{ color }}>
          {senseNumber}
        </Text>
        <Text
          textBreakStrategy="simple"
          className={cn("flex-1 select-none", isSelected && "opacity-0")}
        >
          {sense}
        </Text>
      </Pressable>
      {isSelected && <SenseSelection sense={sense} />}
    </View>
  )
}
