import MusicNote03Icon from "@hugeicons/core-free-icons/MusicNote03Icon"
import { Image } from "expo-image"
import { LinearGradient } from "expo-linear-gradient"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { cn } from "tailwind-variants"

import { getPlaceholderColors } from "./colors"
import { Icon } from "./icon"

interface ArtworkProps {
  /** Selects the colors of the placeholder, which shows when `uri` is absent or unreadable. */
  title: string
  uri?: string
  size: number
  className?: string
}

export function Artwork({ title, uri, size, className }: ArtworkProps): ReactElement {
  return (
    <View
      aria-hidden
      style={{ width: size, height: size }}
      className={cn("items-center justify-center overflow-hidden rounded-lg", className)}
    >
      <LinearGradient
        colors={getPlaceholderColors(title)}
        start={[0, 0]}
        end={[1, 1]}
        style={StyleSheet.absoluteFill}
      />
      <View className="opacity-85">
        <Icon icon={MusicNote03Icon} size={size * 0.42} color="accent-foreground" />
      </View>
      {uri !== undefined && (
        <Image source={{ uri }} recyclingKey={uri} style={StyleSheet.absoluteFill} />
      )}
    </View>
  )
}
