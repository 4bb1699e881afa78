import type { ReactElement } from "react"

import { MenuRow } from "./menu-row"
import { Sheet } from "./sheet"

export interface SelectionProps<Value> {
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => unknown
}

/** A sheet that chooses one of a few values. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
}: SelectionProps<Value> & { title: string }): ReactElement {
  return (
    <Sheet title={title}>
      {options.map((option) => (
        <MenuRow
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Sheet>
  )
}
