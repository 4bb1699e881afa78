import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon"
import { MAX_LYRIC_LINE_LENGTH } from "@utaori/lyrics"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { TextInput, View } from "react-native"
import { useStore } from "zustand"

import { IconButton } from "@/ui/icon-button"
import { MAX_FONT_SCALE } from "@/ui/text"

import { finishTextEdit } from "../actions/editing"
import type { SessionProps } from "../session"

export function LineTextInput({ session }: SessionProps): ReactElement {
  const { t } = useTranslation()
  const text = useStore(session.store, (state) => state.textEdit?.text ?? "")

  function changeText(newText: string): void {
    session.store.setState(({ textEdit }) => ({
      textEdit: textEdit && { ...textEdit, text: newText },
    }))
  }

  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <TextInput
        autoFocus
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        autoCorrect={false}
        keyboardAppearance="dark"
        aria-label={t("editor.line.text")}
        placeholder={t("editor.line.text")}
        placeholderTextColorClassName="accent-foreground/55"
        maxLength={MAX_LYRIC_LINE_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="max-h-32 min-h-11 flex-1 rounded-xl border-2 border-foreground bg-background/50 px-3 py-2.5 font-sans text-[17px] font-semibold text-foreground"
        value={text}
        onChangeText={changeText}
        onBlur={() => finishTextEdit(session)}
      />
      <IconButton
        icon={Tick02Icon}
        size={22}
        color="background"
        label={t("common.done")}
        className="bg-foreground"
        onPress={() => finishTextEdit(session)}
      />
    </View>
  )
}
