import type { ReactElement } from "react"
import { View } from "react-native"
import { tv, type VariantProps } from "tailwind-variants"

import { Text } from "./text"

const getBadgeClasses = tv({
  slots: { container: "rounded-full px-2 py-0.5", text: "text-xs font-medium" },
  variants: {
    color: {
      default: { container: "bg-default", text: "text-muted" },
      accent: {
        container: "bg-accent-soft",
        text: "text-accent-soft-foreground dark:text-blue-300",
      },
      success: { container: "bg-success-soft", text: "text-green-800 dark:text-green-300" },
      warning: { container: "bg-warning-soft", text: "text-amber-800 dark:text-amber-300" },
    },
  },
  defaultVariants: { color: "default" },
})

/** A soft chip that is not pressable, so that it can sit inside a pressable row. */
export function Badge({
  label,
  color,
}: { label: string } & VariantProps<typeof getBadgeClasses>): ReactElement {
  const classes = getBadgeClasses({ color })
  return (
    <View className={classes.container()}>
      <Text className={classes.text()}>{label}</Text>
    </View>
  )
}
