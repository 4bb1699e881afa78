import type { SharedLyricRef } from "@utaori/api-contract"
import type { ReactElement } from "react"
import { View } from "react-native"

import type { Session } from "@/modules/account/schema"
import { Artwork } from "@/ui/artwork"
import { Text } from "@/ui/text"

import { FavoriteButton } from "./favorite-button"
import { LyricAttribution } from "./lyric-attribution"

export function PreviewHeader({
  session,
  lyric,
}: {
  session: Session
  lyric: SharedLyricRef
}): ReactElement {
  return (
    <View className="mx-6 mb-3 flex-row items-center gap-4 border-b border-foreground/10 pt-2 pb-5">
      <Artwork title={lyric.title} size={80} className="rounded-xl" />
      <View className="flex-1 gap-0.5">
        <Text role="heading" numberOfLines={4} className="text-xl font-bold">
          {lyric.title}
        </Text>
        <Text numberOfLines={2} className="mb-1 text-sm text-foreground/80">
          {lyric.artist}
        </Text>
        <LyricAttribution lyric={lyric} />
      </View>
      <View className="-mx-4">
        <FavoriteButton session={session} lyric={lyric} />
      </View>
    </View>
  )
}
