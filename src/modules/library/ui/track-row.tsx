import MoreHorizontalIcon from "@hugeicons/core-free-icons/MoreHorizontalIcon"
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { cn } from "tailwind-variants"

import { formatDuration } from "@/lib/format"
import { usePlaybackStore } from "@/modules/playback/store"
import type { Track } from "@/modules/tracks/schema"
import { useTracksStore } from "@/modules/tracks/store"
import { TrackArtwork } from "@/modules/tracks/ui/track-artwork"
import { useServices } from "@/services/services"
import { Badge } from "@/ui/badge"
import { Icon } from "@/ui/icon"
import { IconButton } from "@/ui/icon-button"
import { Text } from "@/ui/text"
import { TimingChip } from "@/ui/timing-chip"

import { confirmAndDeleteTracks } from "../actions"
import { PlayingBars } from "./playing-bars"
import { SwipeToDelete } from "./swipe-to-delete"

export const TRACK_ROW_HEIGHT = 76

function TrackDetails({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation()
  const isCurrent = usePlaybackStore((state) => state.currentTrackId === track.id)
  const isUnavailable = useTracksStore((state) => state.unavailableTrackIds.has(track.id))
  return (
    <>
      <View className={cn(isUnavailable && "opacity-35")}>
        <TrackArtwork track={track} size={56} />
        {isCurrent && <PlayingBars track={track} />}
      </View>
      <View className="flex-1 gap-0.5">
        <Text
          numberOfLines={1}
          className={cn("font-bold", isCurrent && "text-accent", isUnavailable && "text-muted")}
        >
          {track.title}
        </Text>
        <View className="flex-row gap-1">
          <Text numberOfLines={1} className="shrink text-xs text-muted">
            {track.artist || t("common.unknownArtist")}
          </Text>
          <Text className="text-xs text-muted">·</Text>
          <Text className="text-xs text-muted tabular-nums">
            {formatDuration(track.durationMs)}
          </Text>
        </View>
      </View>
      {isUnavailable ? (
        <Badge label={t("library.unavailable")} color="warning" />
      ) : (
        <TimingChip timing={track.lyricTiming} />
      )}
    </>
  )
}

function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <View
      className={cn(
        "absolute right-4.5 size-6 items-center justify-center rounded-full",
        isSelected ? "bg-accent" : "border-[1.5px] border-muted"
      )}
    >
      {isSelected && <Icon icon={Tick02Icon} size={16} color="accent-foreground" />}
    </View>
  )
}

interface TrackRowProps {
  track: Track
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined
  onOpen: (track: Track) => void
  onOpenMenu: (track: Track) => void
  onToggle: (trackId: string) => void
}

export function TrackRow({
  track,
  isSelected,
  onOpen,
  onOpenMenu,
  onToggle,
}: TrackRowProps): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  const isSelecting = isSelected !== undefined
  const hasGestures = !isSelecting && !track.isSample
  const toggleTrack = (): void => onToggle(track.id)
  const deleteTrack = (): Promise<boolean> => confirmAndDeleteTracks(services, [track])
  const gestureActions = [
    { name: "select", label: t("library.select") },
    { name: "delete", label: t("common.delete") },
  ]

  return (
    <SwipeToDelete itemId={track.id} isEnabled={hasGestures} onDelete={deleteTrack}>
      <View className="justify-center bg-background">
        <Pressable
          testID="track-row"
          role={isSelecting ? "checkbox" : "button"}
          aria-checked={isSelected}
          // Android ignores a change to undefined, so a recycled row would keep its actions.
          accessibilityActions={hasGestures ? gestureActions : []}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === "delete" ? void deleteTrack() : toggleTrack()
          }
          disabled={isSelecting && track.isSample}
          style={{ height: TRACK_ROW_HEIGHT }}
          className={cn(
            "flex-row items-center gap-3 pr-14 pl-4 active:bg-default",
            isSelected && "bg-accent/8",
            isSelecting && track.isSample && "opacity-40"
          )}
          onPress={isSelecting ? toggleTrack : () => onOpen(track)}
          onLongPress={hasGestures ? toggleTrack : undefined}
        >
          <TrackDetails track={track} />
          {isSelecting && !track.isSample && <SelectionMark isSelected={isSelected} />}
        </Pressable>
        {!isSelecting && (
          <IconButton
            icon={MoreHorizontalIcon}
            color="muted"
            label={t("library.trackMenu", { title: track.title })}
            className="absolute right-2"
            onPress={() => onOpenMenu(track)}
          />
        )}
      </View>
    </SwipeToDelete>
  )
}
