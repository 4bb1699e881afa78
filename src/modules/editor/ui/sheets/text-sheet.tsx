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
  /** Returns an error message, or undefined for a valid value. */
  validateValue?: (value: string) => string | undefined
  /** Receives the trimmed value if it changed. */
  onSubmit: (value: string) => void
}

export function TextSheet({
  subject,
  initialValue,
  validateValue,
  onSubmit,
  ...fieldProps
}: TextSheetProps): ReactElement {
  const { t } = useTranslation()
  const [text, setText] = useState(initialValue)
  const value = text.trim()
  const hasChanged = value !== initialValue
  const errorMessage = hasChanged ? validateValue?.(value) : undefined

  return (
    <Sheet isDismissible={!hasChanged}>
      <SheetHeading text={subject} />
      <TextField
        {...fieldProps}
        autoFocus
        autoCorrect={false}
        maxLength={MAX_LYRIC_LINE_LENGTH}
        errorMessage={errorMessage}
        value={text}
        onChangeText={setText}
      />
      <SheetActions
        label={t("common.done")}
        isDisabled={!hasChanged || errorMessage !== undefined}
        onConfirm={() => onSubmit(value)}
      />
    </Sheet>
  )
}
