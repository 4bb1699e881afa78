import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon"
import { useThemeColor } from "heroui-native/hooks"
import { Switch } from "heroui-native/switch"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"
import { cn } from "tailwind-variants"

import { Icon } from "./icon"
import { Text } from "./text"

const ROW_CLASS_NAME = "min-h-14 flex-row items-center gap-2 px-4 py-3"

interface RowLabelProps {
  label: string
  description?: string
  isDestructive?: boolean
}

function RowLabel({ label, description, isDestructive }: RowLabelProps): ReactElement {
  return (
    <View className="flex-1">
      <Text className={cn("font-medium", isDestructive && "text-danger")}>{label}</Text>
      {description !== undefined && <Text className="text-sm text-muted">{description}</Text>}
    </View>
  )
}

export function SettingsRow({
  value,
  onPress,
  ...labelProps
}: RowLabelProps & { value?: string; onPress?: () => void }): ReactElement {
  const content = (
    <>
      <RowLabel {...labelProps} />
      {value !== undefined && (
        <Text numberOfLines={1} className="max-w-[55%] text-sm text-muted tabular-nums">
          {value}
        </Text>
      )}
    </>
  )
  if (!onPress)
    return (
      <View accessible className={ROW_CLASS_NAME}>
        {content}
      </View>
    )

  return (
    <Pressable role="button" className={cn(ROW_CLASS_NAME, "active:opacity-60")} onPress={onPress}>
      {content}
      {!labelProps.isDestructive && <Icon icon={ArrowRight01Icon} size={18} color="muted" />}
    </Pressable>
  )
}

export function SwitchRow({
  isChecked,
  onChange,
  ...labelProps
}: RowLabelProps & { isChecked: boolean; onChange: (isChecked: boolean) => void }): ReactElement {
  const [offColor, onColor] = useThemeColor(["separator", "accent"])
  return (
    <Pressable
      role="switch"
      aria-checked={isChecked}
      className={cn(ROW_CLASS_NAME, "active:opacity-60")}
      onPress={() => onChange(!isChecked)}
    >
      <RowLabel {...labelProps} />
      <View aria-hidden pointerEvents="none">
        <Switch
          isSelected={isChecked}
          animation={{ backgroundColor: { value: [offColor, onColor] } }}
        />
      </View>
    </Pressable>
  )
}
