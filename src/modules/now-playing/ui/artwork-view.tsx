import { type ReactElement, useState } from "react"
import { View } from "react-native"

import type { Track } from "@/modules/tracks/schema"
import { TrackArtwork } from "@/modules/tracks/ui/track-artwork"

/** Shows the cover at the largest size that fits. */
export function ArtworkView({ track }: { track: Track }): ReactElement {
  const [size, setSize] = useState(0)
  return (
    <View
      className="mx-6 my-4 flex-1 items-center justify-center"
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
    >
      <TrackArtwork track={track} size={size} className="absolute rounded-3xl shadow-2xl" />
    </View>
  )
}
