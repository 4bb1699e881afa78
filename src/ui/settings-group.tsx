import { Children, Fragment, type ReactElement, type ReactNode } from "react"
import { View } from "react-native"

import { Text } from "./text"

/** A captioned card of rows, with a hairline between its direct children. */
export function SettingsGroup({
  title,
  children,
}: {
  title?: string
  children: ReactNode
}): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text role="heading" className="px-4 text-xs font-semibold text-muted uppercase">
          {title}
        </Text>
      )}
      <View className="rounded-3xl bg-surface shadow-surface">
        {Children.toArray(children).map((row, rowIndex) => (
          <Fragment key={rowIndex}>
            {rowIndex > 0 && <View className="mx-4 h-px bg-border" />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  )
}
