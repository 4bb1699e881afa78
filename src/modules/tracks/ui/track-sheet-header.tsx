import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { MediaSummary } from "@/ui/media-summary"

import type { Track } from "../schema"
import { TrackArtwork } from "./track-artwork"

export function TrackSheetHeader({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation()
  return (
    <View className="mb-2 flex-row border-b border-border pb-4">
      <MediaSummary
        artwork={<TrackArtwork track={track} size={72} className="rounded-xl" />}
        title={track.title}
        subtitle={track.artist || t("common.unknownArtist")}
        titleClassName="text-lg"
        subtitleClassName="text-sm"
      />
    </View>
  )
}
