import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon"
import { LinearGradient } from "expo-linear-gradient"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { KeyboardAvoidingView, StyleSheet, View } from "react-native"

import type { Track } from "@/modules/tracks/schema"
import { useBackdropColors } from "@/modules/tracks/use-backdrop-colors"
import { setAlpha } from "@/ui/colors"
import { IconButton } from "@/ui/icon-button"
import { Text } from "@/ui/text"

import { closeEditor } from "../use-leave-guard"

const SKELETON_WIDTHS = ["68%", "52%", "74%", "44%", "60%"] as const

/** The player's gradient, dimmed so that small times stay legible. It shrinks for the keyboard. */
export function EditorFrame({
  track,
  children,
}: {
  track: Track
  children: ReactNode
}): ReactElement {
  const [topColor, bottomColor] = useBackdropColors(track)
  return (
    <>
      <LinearGradient
        colors={[setAlpha(topColor, 0.55), setAlpha(bottomColor, 0.35)]}
        locations={[0, 0.6]}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className="flex-1 pt-safe">{children}</View>
      </KeyboardAvoidingView>
    </>
  )
}

export function EditorHeader({
  title,
  children,
}: {
  title?: string
  children?: ReactNode
}): ReactElement {
  const { t } = useTranslation()
  return (
    <View className="h-14 flex-row items-center gap-1 pr-4 pl-2">
      <IconButton icon={Cancel01Icon} label={t("editor.close")} onPress={closeEditor} />
      {title !== undefined && (
        <Text role="heading" numberOfLines={1} className="flex-1 px-1 text-xl font-semibold">
          {title}
        </Text>
      )}
      {children}
    </View>
  )
}

export function LoadingView(): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <EditorHeader />
      <View accessible aria-busy aria-label={t("editor.loading")} className="gap-4 px-5 pt-4">
        {SKELETON_WIDTHS.map((width) => (
          <View key={width} className="flex-row items-center gap-5">
            <View className="size-6 rounded-full bg-foreground/8" />
            <View style={{ width }} className="h-11 rounded-xl bg-foreground/8" />
          </View>
        ))}
      </View>
    </>
  )
}
