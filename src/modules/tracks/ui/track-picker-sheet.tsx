import Search01Icon from "@hugeicons/core-free-icons/Search01Icon"
import { LegendList, type LegendListRef } from "@legendapp/list/react-native"
import { splitSearchTerms } from "@utaori/japanese/search-text"
import { type ReactElement, useMemo, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, useWindowDimensions, View } from "react-native"

import { formatDuration } from "@/lib/format"
import { Badge } from "@/ui/badge"
import { EmptyState } from "@/ui/empty-state"
import { MediaSummary } from "@/ui/media-summary"
import { SearchInput } from "@/ui/search-input"
import { Sheet } from "@/ui/sheet"
import { dismissSheetAndRun } from "@/ui/sheet-store"
import { reportFailure } from "@/ui/toast"

import { rankTracks, type TrackCandidate } from "../rank-tracks"
import type { Track } from "../schema"
import { useTracksStore } from "../store"
import { TrackArtwork } from "./track-artwork"

const ROW_HEIGHT = 64
const LIST_HEIGHT_FRACTION = 0.6

interface TrackPickerSheetProps {
  /** The song's title. Tracks that resemble it and `artist` are listed first. */
  title: string
  artist: string
  /** Runs after the sheet has closed. A rejection is shown as an error toast. */
  onSelect: (track: Track) => unknown
}

function CandidateRow({
  candidate: { track, isLikelyMatch },
  onSelect,
}: { candidate: TrackCandidate } & Pick<TrackPickerSheetProps, "onSelect">): ReactElement {
  const { t } = useTranslation()
  return (
    <Pressable
      role="button"
      testID="track-picker-row"
      style={{ height: ROW_HEIGHT }}
      className="flex-row items-center gap-3 px-5 active:opacity-60"
      onPress={() => reportFailure(dismissSheetAndRun(() => onSelect(track)))}
    >
      <MediaSummary
        artwork={<TrackArtwork track={track} size={48} />}
        title={track.title}
        subtitle={`${track.artist || t("common.unknownArtist")} · ${formatDuration(track.durationMs)}`}
      />
      {isLikelyMatch && <Badge color="accent" label={t("trackPicker.likelyMatch")} />}
    </Pressable>
  )
}

export function TrackPickerSheet({ title, artist, onSelect }: TrackPickerSheetProps): ReactElement {
  const { t } = useTranslation()
  const listRef = useRef<LegendListRef>(null)
  const listHeight = useWindowDimensions().height * LIST_HEIGHT_FRACTION
  const tracksById = useTracksStore((state) => state.tracksById)
  const [query, setQuery] = useState("")

  const candidates = useMemo(
    () => rankTracks(tracksById.values(), title, artist),
    [tracksById, title, artist]
  )
  const terms = splitSearchTerms(query)
  const visibleCandidates = candidates.filter(({ searchText }) =>
    terms.every((term) => searchText.includes(term))
  )

  function changeQuery(newQuery: string): void {
    setQuery(newQuery)
    void listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }

  return (
    <Sheet title={t("trackPicker.title")} listRef={listRef}>
      <View className="px-5 pb-2">
        <SearchInput placeholder={t("trackPicker.filter")} value={query} onChange={changeQuery} />
      </View>
      <LegendList
        ref={listRef}
        testID="track-picker-list"
        style={{ height: listHeight, flexGrow: 0 }}
        data={visibleCandidates}
        keyExtractor={({ track }) => track.id}
        getFixedItemSize={() => ROW_HEIGHT}
        recycleItems
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => <CandidateRow candidate={item} onSelect={onSelect} />}
        ListEmptyComponent={
          <EmptyState
            icon={Search01Icon}
            title={t("trackPicker.emptyTitle")}
            message={t("trackPicker.emptyMessage")}
          />
        }
      />
    </Sheet>
  )
}
