import { Tabs } from "heroui-native/tabs"
import type { ReactElement } from "react"

import type { SelectionProps } from "./option-sheet"
import { MAX_FONT_SCALE } from "./text"

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  return (
    <Tabs value={value} onValueChange={(selectedValue) => onChange(selectedValue as Value)}>
      <Tabs.List className="self-stretch">
        <Tabs.Indicator />
        {options.map((option) => (
          <Tabs.Trigger
            key={option.value}
            value={option.value}
            hitSlop={3}
            className="min-h-9.5 flex-1"
          >
            <Tabs.Label
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="font-sans text-sm font-semibold"
            >
              {option.label}
            </Tabs.Label>
          </Tabs.Trigger>
        ))}
      </Tabs.List>
    </Tabs>
  )
}
