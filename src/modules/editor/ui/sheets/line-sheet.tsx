import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon"
import Eraser01Icon from "@hugeicons/core-free-icons/Eraser01Icon"
import InsertRowDownIcon from "@hugeicons/core-free-icons/InsertRowDownIcon"
import InsertRowUpIcon from "@hugeicons/core-free-icons/InsertRowUpIcon"
import PencilEdit01Icon from "@hugeicons/core-free-icons/PencilEdit01Icon"
import TranslateIcon from "@hugeicons/core-free-icons/TranslateIcon"
import { type LyricLine, VOICES } from "@utaori/lyrics"
import { clearLineTiming } from "@utaori/lyrics/edit"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { useStore } from "zustand"

import { setAlpha, VOICE_COLORS } from "@/ui/colors"
import { MenuRow } from "@/ui/menu-row"
import { Pill } from "@/ui/pill"
import { Sheet } from "@/ui/sheet"
import { showSheet } from "@/ui/sheet-store"
import { Text } from "@/ui/text"

import { deleteLine, startTextEdit, updateLine, updateUnits } from "../../actions/editing"
import type { SessionProps } from "../../session"
import { SheetHeading } from "./sheet-heading"
import { TextSheet } from "./text-sheet"

interface VoicePickerProps {
  line: LyricLine
  onChange: (changes: Partial<LyricLine>) => void
}

function VoicePicker({ line, onChange }: VoicePickerProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View className="mb-1 gap-1 border-b border-border pb-4">
      <View className="flex-row items-center justify-between">
        <Text className="text-xs font-semibold text-muted uppercase">
          {t("editor.line.voices")}
        </Text>
        <Pill
          role="switch"
          label={t("editor.line.background")}
          isSelected={line.isBackground}
          onPress={() => onChange({ isBackground: line.isBackground ? undefined : true })}
        />
      </View>
      <View role="radiogroup" className="flex-row gap-2">
        {VOICES.map((voice) => {
          const isSelected = voice === line.voice
          const color = VOICE_COLORS[voice]
          return (
            <Pressable
              key={voice}
              role="radio"
              aria-label={t("editor.line.voice", { voice })}
              aria-checked={isSelected}
              style={{ backgroundColor: setAlpha(color, isSelected ? 1 : 0.14) }}
              className="h-11 flex-1 items-center justify-center rounded-full active:opacity-60"
              onPress={isSelected ? undefined : () => onChange({ voice })}
            >
              <Text
                style={isSelected ? undefined : { color }}
                className="font-bold text-background"
              >
                {voice}
              </Text>
            </Pressable>
          )
        })}
      </View>
    </View>
  )
}

export function LineSheet({
  session,
  lineIndex,
}: SessionProps & { lineIndex: number }): ReactElement | null {
  const { t } = useTranslation()
  const lines = useStore(session.store, (state) => state.lines)
  const line = lines[lineIndex]
  if (!line) return null

  function changeLine(changes: Partial<LyricLine>): void {
    updateLine(session, lineIndex, (oldLine) => ({ ...oldLine, ...changes }))
  }

  const translationSheet = (
    <TextSheet
      subject={line.text}
      label={t("editor.line.translation")}
      initialValue={line.translation ?? ""}
      onSubmit={(translation) => changeLine({ translation: translation || undefined })}
    />
  )

  return (
    <Sheet>
      <SheetHeading text={line.text} detail={line.translation} />
      <VoicePicker line={line} onChange={changeLine} />
      <MenuRow
        icon={PencilEdit01Icon}
        label={t("editor.line.editText")}
        onPress={() => startTextEdit(session, lineIndex, "replace")}
      />
      <MenuRow
        icon={TranslateIcon}
        label={t("editor.line.editTranslation")}
        onPress={() => showSheet(translationSheet)}
      />
      <MenuRow
        icon={InsertRowUpIcon}
        label={t("editor.line.addAbove")}
        onPress={() => startTextEdit(session, lineIndex, "before")}
      />
      <MenuRow
        icon={InsertRowDownIcon}
        label={t("editor.line.addBelow")}
        onPress={() => startTextEdit(session, lineIndex, "after")}
      />
      {line.startMs !== null && (
        <MenuRow
          icon={Eraser01Icon}
          label={t("editor.line.clearTiming")}
          onPress={() => updateUnits(session, { lineIndex, wordIndex: 0 }, clearLineTiming)}
        />
      )}
      {lines.length > 1 && (
        <MenuRow
          isDestructive
          icon={Delete02Icon}
          label={t("editor.line.delete")}
          onPress={() => deleteLine(session, lineIndex)}
        />
      )}
    </Sheet>
  )
}
