import { LinearGradient } from "expo-linear-gradient"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { cn } from "tailwind-variants"

import { setAlpha, VOICE_COLORS } from "@/ui/colors"
import { Text } from "@/ui/text"

const TOP_COLOR = "#1e3a8a"
const BOTTOM_COLOR = "#1e1b4b"
const TITLE_CLASS_NAME = "text-[28px] leading-9 font-bold"

const ILLUSTRATED_LINES = [
  { voice: 1, opacity: 0.2, wordWidths: [64, 36, 84] },
  { voice: 4, opacity: 0.3, wordWidths: [44, 92] },
  { voice: 1, opacity: 0.45, wordWidths: [88, 32, 52] },
  { voice: 3, opacity: 0.75, wordWidths: [40, 76] },
  { voice: 2, opacity: 0.9, wordWidths: [56, 28, 80] },
] as const

/** The title is drawn as the line being sung. Earlier lines fill any spare height above it. */
export function SignInHeader(): ReactElement {
  const { t } = useTranslation()
  return (
    <View className="grow overflow-hidden rounded-2xl">
      <LinearGradient colors={[TOP_COLOR, BOTTOM_COLOR]} style={StyleSheet.absoluteFill} />
      <View aria-hidden className="grow">
        <View className="absolute inset-x-4 bottom-0 gap-5">
          {ILLUSTRATED_LINES.map(({ voice, opacity, wordWidths }, lineIndex) => (
            <View
              key={lineIndex}
              style={{ opacity }}
              className={cn("flex-row gap-2", voice % 2 === 0 && "justify-end")}
            >
              {wordWidths.map((width) => (
                <View
                  key={width}
                  style={{ width, backgroundColor: VOICE_COLORS[voice] }}
                  className="h-4 rounded-full"
                />
              ))}
            </View>
          ))}
        </View>
      </View>
      <LinearGradient colors={[TOP_COLOR, setAlpha(TOP_COLOR, 0)]} style={styles.fade} />
      <Text role="heading" className={cn(TITLE_CLASS_NAME, "p-4 text-white")}>
        <Text style={{ color: VOICE_COLORS[1] }} className={TITLE_CLASS_NAME}>
          {t("online.signIn.titleStart")}
        </Text>
        {"\n"}
        {t("online.signIn.titleEnd")}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  fade: { position: "absolute", top: 0, left: 0, right: 0, height: 48 },
})
