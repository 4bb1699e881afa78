import CloudUploadIcon from "@hugeicons/core-free-icons/CloudUploadIcon"
import FavouriteIcon from "@hugeicons/core-free-icons/FavouriteIcon"
import GlobalSearchIcon from "@hugeicons/core-free-icons/GlobalSearchIcon"
import { LinearGradient } from "expo-linear-gradient"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet, View } from "react-native"

import { SignInButtons } from "@/modules/account/ui/sign-in-buttons"
import { VOICE_COLORS } from "@/ui/colors"
import { Icon } from "@/ui/icon"
import { Text } from "@/ui/text"

const HEADER_COLORS = ["#1e3a8a", "#2e1065"] as const

const BENEFITS = [
  { name: "search", icon: GlobalSearchIcon },
  { name: "favorites", icon: FavouriteIcon },
  { name: "publish", icon: CloudUploadIcon },
] as const

export function SignInCard(): ReactElement {
  const { t } = useTranslation()
  return (
    <ScrollView contentContainerClassName="gap-4 px-4 pt-2 pb-6" alwaysBounceVertical={false}>
      <View className="rounded-3xl bg-surface p-2 shadow-surface">
        {/* The title is drawn as a half-sung lyric line. */}
        <View className="overflow-hidden rounded-2xl px-4 pt-[14%] pb-4">
          <LinearGradient
            colors={HEADER_COLORS}
            start={[0, 0]}
            end={[1, 1]}
            style={StyleSheet.absoluteFill}
          />
          <Text role="heading" className="text-[28px] leading-9 font-bold text-white">
            <Text style={{ color: VOICE_COLORS[1] }} className="text-[28px] leading-9 font-bold">
              {t("online.signIn.titleStart")}
            </Text>
            {"\n"}
            {t("online.signIn.titleEnd")}
          </Text>
        </View>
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
