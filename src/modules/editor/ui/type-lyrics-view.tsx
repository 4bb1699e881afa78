import ClipboardPasteIcon from "@hugeicons/core-free-icons/ClipboardPasteIcon"
import type { LyricDocument } from "@utaori/lyrics"
import { type LyricErrorCode, parseLyricText } from "@utaori/lyrics/formats"
import { getStringAsync } from "expo-clipboard"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { TextInput, View } from "react-native"
import { useStore } from "zustand"

import { PlayButton } from "@/modules/playback/ui/play-button"
import type { Track } from "@/modules/tracks/schema"
import { ActionButton } from "@/ui/action-button"
import { Banner } from "@/ui/banner"
import { Pill } from "@/ui/pill"
import { MAX_FONT_SCALE, Text } from "@/ui/text"

import type { DraftWriter } from "../draft/draft-writer"
import { useHasAudio } from "../use-editor-playback"
import { useLeaveGuard } from "../use-leave-guard"
import { EditorHeader } from "./editor-frame"

type TextError = "emptyClipboard" | "notLyrics" | "tooLong" | "lineTooLong"

const LIMIT_ERRORS: Partial<Record<LyricErrorCode, TextError>> = {
  file_too_large: "tooLong",
  too_many_lines: "tooLong",
  line_too_long: "lineTooLong",
}

interface TypeLyricsViewProps {
  track: Track
  initialText: string
  draftWriter: DraftWriter
  onSubmit: (document: LyricDocument) => void
}

export function TypeLyricsView({
  track,
  initialText,
  draftWriter,
  onSubmit,
}: TypeLyricsViewProps): ReactElement {
  const { t } = useTranslation()
  const [text, setText] = useState(initialText)
  const [error, setError] = useState<TextError | null>(null)
  const hasDraftFailed = useStore(draftWriter.statusStore, (status) => status.hasFailed)
  const hasAudio = useHasAudio(track.id)
  const lineCount = text.split("\n").filter((row) => row.trim() !== "").length
  useLeaveGuard(lineCount > 0, draftWriter)

  function changeText(newText: string): void {
    setText(newText)
    setError(null)
    draftWriter.startDraft({ kind: "text", text: newText })
  }

  async function pasteText(): Promise<void> {
    const pastedText = await getStringAsync().catch(() => "")
    if (pastedText.trim() === "") setError("emptyClipboard")
    else changeText(lineCount === 0 ? pastedText : `${text.trimEnd()}\n${pastedText}`)
  }

  function submitText(): void {
    const result = parseLyricText(text)
    if (result.ok) onSubmit(result.document)
    else setError(LIMIT_ERRORS[result.error.code] ?? "notLyrics")
  }

  return (
    <>
      <EditorHeader title={t("common.typeLyrics")}>
        <Pill icon={ClipboardPasteIcon} label={t("editor.type.paste")} onPress={pasteText} />
      </EditorHeader>
      <View className="flex-1 gap-3 px-4 pb-safe-offset-3">
        <View className="flex-1 overflow-hidden rounded-3xl bg-foreground/8">
          <TextInput
            multiline
            aria-label={t("editor.type.label")}
            placeholder={t("editor.type.placeholder")}
            placeholderTextColorClassName="accent-foreground/55"
            autoCorrect={false}
            keyboardAppearance="dark"
            textAlignVertical="top"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="flex-1 px-5 py-4 font-sans text-lg text-foreground"
            value={text}
            onChangeText={changeText}
          />
          <View className="mx-5 flex-row gap-3 border-t border-foreground/10 py-2.5">
            <Text numberOfLines={1} className="flex-1 text-xs font-medium text-foreground/65">
              {track.title}
            </Text>
            <Text className="text-xs font-medium text-foreground/65 tabular-nums">
              {t("editor.type.lineCount", { count: lineCount })}
            </Text>
          </View>
        </View>
        {error && <Banner message={t(`editor.type.errors.${error}`)} />}
        {!error && hasDraftFailed && <Banner message={t("editor.draft.writeFailed")} />}
        <View className="flex-row gap-3">
          {hasAudio && <PlayButton variant="smallDisc" />}
          <ActionButton
            label={t("editor.type.start")}
            className="flex-1"
            isDisabled={lineCount === 0}
            onPress={submitText}
          />
        </View>
      </View>
    </>
  )
}
