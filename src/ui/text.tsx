import type { ReactElement } from "react"
import { Text as NativeText, type TextProps } from "react-native"
import { cn } from "tailwind-variants"

/** The largest system text scale at which fixed-height rows and bars still fit their text. */
export const MAX_FONT_SCALE = 1.4

export function Text({ className, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={cn("font-sans text-base text-foreground", className)}
      {...props}
    />
  )
}
