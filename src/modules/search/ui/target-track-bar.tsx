import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import type { Track } from "@/modules/tracks/schema"
import { TrackArtwork } from "@/modules/tracks/ui/track-artwork"
import { IconButton } from "@/ui/icon-button"
import { Text } from "@/ui/text"

/** Names the track that Apply suggests, and that Import lyrics and Type lyrics act on. */
export function TargetTrackBar({
  track,
  onDismiss,
}: {
  track: Track
  onDismiss: () => void
}): ReactElement {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center gap-3 rounded-xl bg-accent-soft py-1 pl-2">
      <TrackArtwork track={track} size={36} />
      <View accessible className="flex-1">
        <Text className="text-xs text-accent-soft-foreground">{t("online.search.findingFor")}</Text>
        <Text numberOfLines={1} className="text-sm font-semibold">
          {track.title}
        </Text>
      </View>
      <IconButton
        icon={Cancel01Icon}
        size={18}
        color="muted"
        label={t("online.search.stopFinding")}
        onPress={onDismiss}
      />
    </View>
  )
}
