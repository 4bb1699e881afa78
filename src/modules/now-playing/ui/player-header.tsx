import MoreHorizontalIcon from "@hugeicons/core-free-icons/MoreHorizontalIcon"
import QuoteDownIcon from "@hugeicons/core-free-icons/QuoteDownIcon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import type { Track } from "@/modules/tracks/schema"
import { TrackArtwork } from "@/modules/tracks/ui/track-artwork"
import { Icon } from "@/ui/icon"
import { IconButton } from "@/ui/icon-button"
import { MediaSummary } from "@/ui/media-summary"
import { showSheet } from "@/ui/sheet-store"

import { PlayerMenuSheet } from "./player-menu-sheet"

interface PlayerHeaderProps {
  track: Track
  isArtworkShown: boolean
  /** Absent when the track has no lyrics to switch to. */
  onToggleArtwork?: () => void
}

export function PlayerHeader({
  track,
  isArtworkShown,
  onToggleArtwork,
}: PlayerHeaderProps): ReactElement {
  const { t } = useTranslation()

  const toggleButton = onToggleArtwork && (
    <Pressable
      role="button"
      aria-label={t(isArtworkShown ? "nowPlaying.showLyrics" : "nowPlaying.showCover")}
      className="size-14 items-center justify-center rounded-xl bg-foreground/12 active:opacity-60"
      onPress={onToggleArtwork}
    >
      {isArtworkShown ? (
        <Icon icon={QuoteDownIcon} size={24} />
      ) : (
        <TrackArtwork track={track} size={56} className="rounded-xl" />
      )}
    </Pressable>
  )

  return (
    <View className="h-18 flex-row items-center gap-2 px-6 pt-3">
      <MediaSummary
        artwork={toggleButton}
        title={track.title}
        subtitle={track.artist || t("common.unknownArtist")}
        titleClassName="text-lg leading-6"
        subtitleClassName="text-sm text-foreground/70"
      />
      <IconButton
        icon={MoreHorizontalIcon}
        label={t("nowPlaying.menu")}
        className="bg-foreground/8"
        onPress={() => showSheet(<PlayerMenuSheet track={track} />)}
      />
    </View>
  )
}
