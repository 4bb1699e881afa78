import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon"
import Globe02Icon from "@hugeicons/core-free-icons/Globe02Icon"
import SmartPhone01Icon from "@hugeicons/core-free-icons/SmartPhone01Icon"
import TranslateIcon from "@hugeicons/core-free-icons/TranslateIcon"
import UserShield01Icon from "@hugeicons/core-free-icons/UserShield01Icon"
import ViewOffSlashIcon from "@hugeicons/core-free-icons/ViewOffSlashIcon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"

import { Icon } from "@/ui/icon"
import { Screen } from "@/ui/screen"
import { Text } from "@/ui/text"

const SECTIONS = [
  { name: "device", icon: SmartPhone01Icon },
  { name: "tracking", icon: ViewOffSlashIcon },
  { name: "account", icon: UserShield01Icon },
  { name: "server", icon: Globe02Icon },
  { name: "translation", icon: TranslateIcon },
  { name: "deletion", icon: Delete02Icon },
] as const

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen hasBackButton title={t("about.privacy.title")}>
      <ScrollView contentContainerClassName="gap-6 px-4 pt-3 pb-safe-offset-8">
        {SECTIONS.map(({ name, icon }) => (
          <View key={name} className="flex-row gap-4">
            <View className="size-11 items-center justify-center rounded-xl bg-accent-soft">
              <Icon icon={icon} color="accent-soft-foreground" />
            </View>
            <View className="flex-1 gap-0.5">
              <Text role="heading" className="font-semibold">
                {t(`about.privacy.${name}.title`)}
              </Text>
              <Text className="text-sm leading-5.5 text-muted">
                {t(`about.privacy.${name}.body`)}
              </Text>
            </View>
          </View>
        ))}
      </ScrollView>
    </Screen>
  )
}
