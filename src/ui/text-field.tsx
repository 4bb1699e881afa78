import { FieldError } from "heroui-native/field-error"
import { Input } from "heroui-native/input"
import { TextField as FieldContainer } from "heroui-native/text-field"
import type { ComponentProps, ReactElement } from "react"
import { useUniwind } from "uniwind"

import { useAnnouncement } from "./accessibility"
import { Text } from "./text"

type TextFieldProps = ComponentProps<typeof Input> & {
  label: string
  /** When set, the field is marked invalid and the message shows below the input. */
  errorMessage?: string
}

export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps): ReactElement {
  const { theme } = useUniwind()
  useAnnouncement(errorMessage)

  return (
    <FieldContainer isInvalid={errorMessage !== undefined}>
      <Text aria-hidden className="text-sm font-medium text-muted">
        {label}
      </Text>
      <Input variant="secondary" aria-label={label} keyboardAppearance={theme} {...inputProps} />
      <FieldError role="alert">{errorMessage}</FieldError>
    </FieldContainer>
  )
}
