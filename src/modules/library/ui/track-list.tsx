import { LegendList } from "@legendapp/list/react-native"
import type { ReactElement } from "react"
import { useWindowDimensions } from "react-native"

import { usePlayer } from "@/modules/playback/player-context"
import { checkTrackAvailability } from "@/modules/tracks/actions"
import type { Track } from "@/modules/tracks/schema"
import { useServices } from "@/services/services"
import { showSheet } from "@/ui/sheet-store"

import { playTracks } from "../actions"
import type { TrackSelection } from "../use-track-selection"
import { TrackMenuSheet } from "./track-menu-sheet"
import { TRACK_ROW_HEIGHT, TrackRow } from "./track-row"

interface TrackListProps {
  tracks: Track[]
  selection: TrackSelection
  header: ReactElement | null
  footer: ReactElement
}

export function TrackList({ tracks, selection, header, footer }: TrackListProps): ReactElement {
  const services = useServices()
  const player = usePlayer()
  const { width, height } = useWindowDimensions()
  const { selectedIds, toggleTrack } = selection

  function openMenu(track: Track): void {
    const isAvailable = checkTrackAvailability(services, track)
    void showSheet(
      <TrackMenuSheet track={track} isAvailable={isAvailable} onSelect={toggleTrack} />
    )
  }

  function openTrack(track: Track): void {
    if (checkTrackAvailability(services, track)) playTracks(player, tracks, track.id)
    else openMenu(track)
  }

  function renderRow({ item: track }: { item: Track }): ReactElement {
    return (
      <TrackRow
        track={track}
        isSelected={selectedIds?.has(track.id)}
        onOpen={openTrack}
        onOpenMenu={openMenu}
        onToggle={toggleTrack}
      />
    )
  }

  return (
    <LegendList
      testID="track-list"
      data={tracks}
      renderItem={renderRow}
      // Legend List otherwise keeps an unchanged row, whose callbacks would hold the old queue.
      extraData={renderRow}
      keyExtractor={(track) => track.id}
      getFixedItemSize={() => TRACK_ROW_HEIGHT}
      estimatedItemSize={TRACK_ROW_HEIGHT}
      estimatedListSize={{ width, height }}
      recycleItems
      maintainVisibleContentPosition={false}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingBottom: 12 }}
    />
  )
}
