import ArrowLeft01Icon from "@hugeicons/core-free-icons/ArrowLeft01Icon"
import { router } from "expo-router"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "./icon-button"
import { Text } from "./text"

interface ScreenProps {
  title: string
  hasBackButton?: boolean
  /** Shown at the right of the header. */
  actions?: ReactNode
  children: ReactNode
}

/** A header below the top safe area. Outside the tabs, `children` must pad the bottom inset. */
export function Screen({ title, hasBackButton, actions, children }: ScreenProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View className="flex-1 bg-background pt-safe">
      <View className="h-14 flex-row items-center px-2">
        {hasBackButton && (
          <IconButton
            icon={ArrowLeft01Icon}
            label={t("common.back")}
            onPress={() => router.back()}
          />
        )}
        <Text role="heading" numberOfLines={1} className="flex-1 px-2 text-xl font-semibold">
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  )
}
