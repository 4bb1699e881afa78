import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon"
import Tap01Icon from "@hugeicons/core-free-icons/Tap01Icon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/ui/icon"
import { IconButton } from "@/ui/icon-button"
import { Text } from "@/ui/text"

export function GestureHint({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center rounded-2xl bg-foreground py-1.5 pr-1 pl-3.5 shadow-lg">
      <Icon icon={Tap01Icon} size={24} color="background" />
      <View accessible className="flex-1 pl-3">
        <Text className="text-sm font-semibold text-background">{t("dictionary.hint.tap")}</Text>
        <Text className="text-[13px] leading-4.5 text-background/70">
          {t("dictionary.hint.doubleTap")}
        </Text>
      </View>
      <IconButton
        icon={Cancel01Icon}
        size={18}
        color="background"
        label={t("dictionary.hint.dismiss")}
        onPress={onDismiss}
      />
    </View>
  )
}
