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

interface SenseSelection {
  senseIndex: number
  /** Empty while the whole sense is selected. */
  text: string
}

/** Numbered senses. A long press selects one, and offers to copy or translate the selection. */
export function SenseList({ senses, color }: { senses: string[]; color: string }): ReactElement {
  const { t } = useTranslation()
  const [selection, setSelection] = useState<SenseSelection | null>(null)

  function renderSense(sense: string, senseIndex: number): ReactElement {
    const isSelected = selection?.senseIndex === senseIndex
    const selectedText = selection?.text || sense
    const selectText = (text: string): void => setSelection({ senseIndex, text })

    return (
      <View
        key={senseIndex}
        className="rounded-xl"
        style={isSelected && { backgroundColor: setAlpha(color, 0.14) }}
      >
        <View>
          <Pressable
            role="button"
            aria-label={`${senseIndex + 1}. ${sense}`}
            aria-expanded={isSelected}
            accessibilityActions={[{ name: "activate" }]}
            className="flex-row py-2.5 pr-3 active:opacity-60"
            onPress={() => setSelection(null)}
            onLongPress={() => selectText("")}
            onAccessibilityAction={() => selectText("")}
          >
            <Text className="w-9 pl-3 text-sm leading-6 font-bold select-none" style={{ color }}>
              {senseIndex + 1}
            </Text>
            <Text
              textBreakStrategy="simple"
              className={cn("flex-1 select-none", isSelected && "opacity-0")}
            >
              {sense}
            </Text>
          </Pressable>
          {isSelected && <SelectableText text={sense} onSelect={selectText} />}
        </View>
        {isSelected && (
          <View className="flex-row flex-wrap gap-x-1.5 pb-1 pl-9">
            <CopyPill text={selectedText} label={t("dictionary.copy")} />
            <Pill
              icon={TranslateIcon}
              label={t("dictionary.translateOnWeb")}
              onPress={() => openTranslation(selectedText, "en")}
            />
          </View>
        )}
      </View>
    )
  }

  return <View>{senses.map(renderSense)}</View>
}
