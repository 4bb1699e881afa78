import CloudUploadIcon from "@hugeicons/core-free-icons/CloudUploadIcon"
import FavouriteIcon from "@hugeicons/core-free-icons/FavouriteIcon"
import GlobalSearchIcon from "@hugeicons/core-free-icons/GlobalSearchIcon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"

import { SignInButtons } from "@/modules/account/ui/sign-in-buttons"
import { Icon } from "@/ui/icon"
import { Text } from "@/ui/text"

import { SignInHeader } from "./sign-in-header"

const BENEFITS = [
  { name: "search", icon: GlobalSearchIcon },
  { name: "favorites", icon: FavouriteIcon },
  { name: "publish", icon: CloudUploadIcon },
] as const

export function SignInCard(): ReactElement {
  const { t } = useTranslation()
  return (
    <ScrollView contentContainerClassName="grow gap-4 px-4 pt-1 pb-4" alwaysBounceVertical={false}>
      <View className="grow rounded-3xl bg-surface p-2 shadow-surface">
        <SignInHeader />
        <View className="gap-5 px-3 pt-5 pb-3">
          <View className="gap-3 px-1">
            {BENEFITS.map(({ name, icon }) => (
              <View key={name} className="flex-row items-center gap-3">
                <Icon icon={icon} size={20} color="accent" />
                <Text className="flex-1 text-sm font-medium">
                  {t(`online.signIn.benefits.${name}`)}
                </Text>
              </View>
            ))}
          </View>
          <SignInButtons />
        </View>
      </View>
      <Text className="text-center text-sm text-muted">{t("online.signIn.optional")}</Text>
    </ScrollView>
  )
}
