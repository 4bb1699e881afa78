import type { SharedLyricRef } from "@utaori/api-contract"
import type { ReactElement } from "react"
import { Keyboard, Pressable, useWindowDimensions, View } from "react-native"

import type { Session } from "@/modules/account/schema"
import { openPreview } from "@/modules/shared-lyrics/preview-navigation"
import { FavoriteButton } from "@/modules/shared-lyrics/ui/favorite-button"
import { LyricAttribution } from "@/modules/shared-lyrics/ui/lyric-attribution"
import { Artwork } from "@/ui/artwork"
import { MAX_FONT_SCALE, Text } from "@/ui/text"

const TEXT_HEIGHT = 56
const SPACING_HEIGHT = 28

export function useResultRowHeight(): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE)
  return Math.ceil(TEXT_HEIGHT * fontScale) + SPACING_HEIGHT
}

interface ResultRowProps {
  session: Session
  lyric: SharedLyricRef
  trackId: string | null
}

export function ResultRow({ session, lyric, trackId }: ResultRowProps): ReactElement {
  const height = useResultRowHeight()

  function showPreview(): void {
    Keyboard.dismiss()
    openPreview({ lyric, trackId })
  }

  return (
    <View testID="result-row" style={{ height }} className="flex-row items-center pr-1">
      <Pressable
        role="button"
        className="flex-1 flex-row items-center gap-3 self-stretch pl-4 active:opacity-60"
        onPress={showPreview}
      >
        <Artwork title={lyric.title} size={60} />
        <View className="flex-1">
          <Text numberOfLines={1} className="font-bold">
            {lyric.title}
          </Text>
          <Text numberOfLines={1} className="mb-1 text-xs text-muted">
            {lyric.artist}
          </Text>
          <LyricAttribution lyric={lyric} />
        </View>
      </Pressable>
      <FavoriteButton session={session} lyric={lyric} />
    </View>
  )
}
