import { MAX_LYRIC_LINE_LENGTH } from "@utaori/lyrics"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { Sheet } from "@/ui/sheet"
import { TextField } from "@/ui/text-field"

import { SheetActions } from "./sheet-actions"
import { SheetHeading } from "./sheet-heading"

interface TextSheetProps {
  /** The lyric text that the value belongs to. */
  subject: string
  label: string
  initialValue: string
  placeholder?: string
  /** Receives the trimmed value if it changed. */
  onSubmit: (value: string) => void
}

export function TextSheet({
  subject,
  initialValue,
  onSubmit,
  ...fieldProps
}: TextSheetProps): ReactElement {
  const { t } = useTranslation()
  const [text, setText] = useState(initialValue)
  const value = text.trim()
  const hasChanged = value !== initialValue

  return (
    <Sheet isDismissible={!hasChanged}>
      <SheetHeading text={subject} />
      <TextField
        {...fieldProps}
        autoFocus
        autoCorrect={false}
        maxLength={MAX_LYRIC_LINE_LENGTH}
        value={text}
        onChangeText={setText}
      />
      <SheetActions
        label={t("common.done")}
        isDisabled={!hasChanged}
        onConfirm={() => onSubmit(value)}
      />
    </Sheet>
  )
}
