import { SearchField } from "heroui-native/search-field"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

interface SearchInputProps {
  /** Also the accessibility label. */
  placeholder: string
  value: string
  onChange: (value: string) => void
  maxLength?: number
}

export function SearchInput({
  placeholder,
  value,
  onChange,
  maxLength,
}: SearchInputProps): ReactElement {
  const { t } = useTranslation()
  return (
    <SearchField value={value} onChange={onChange}>
      <SearchField.Group>
        <SearchField.SearchIcon />
        <SearchField.Input
          variant="secondary"
          accessibilityLabel={placeholder}
          placeholder={placeholder}
          maxLength={maxLength}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <SearchField.ClearButton accessibilityLabel={t("common.clear")} />
      </SearchField.Group>
    </SearchField>
  )
}
