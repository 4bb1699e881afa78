import type { ReactElement } from "react"
import { Pressable, type PressableProps } from "react-native"
import { cn } from "tailwind-variants"

import { Icon, type IconProps } from "./icon"

interface IconButtonProps extends IconProps, PressableProps {
  /** Read by screen readers. */
  label: string
}

export function IconButton({
  icon,
  size = 24,
  color,
  isFilled,
  label,
  className,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={cn(
        "size-11 items-center justify-center rounded-full active:scale-95 active:opacity-60",
        props.disabled && "opacity-35",
        className
      )}
      {...props}
    >
      <Icon icon={icon} size={size} color={color} isFilled={isFilled} />
    </Pressable>
  )
}
