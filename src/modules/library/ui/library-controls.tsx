import ArrowUpDownIcon from "@hugeicons/core-free-icons/ArrowUpDownIcon"
import FilterIcon from "@hugeicons/core-free-icons/FilterIcon"
import ShuffleIcon from "@hugeicons/core-free-icons/ShuffleIcon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { usePlayer } from "@/modules/playback/player-context"
import { settingsSchema } from "@/modules/settings-store/schema"
import { useSetting } from "@/modules/settings-store/use-setting"
import type { Track } from "@/modules/tracks/schema"
import { useTracksStore } from "@/modules/tracks/store"
import { useServices } from "@/services/services"
import { ActionButton } from "@/ui/action-button"
import { OptionSheet } from "@/ui/option-sheet"
import { Pill } from "@/ui/pill"
import { SearchInput } from "@/ui/search-input"
import { showSheet } from "@/ui/sheet-store"
import { Text } from "@/ui/text"

import { shuffleTracks } from "../actions"
import type { TrackFilter } from "../track-list"
import { AddMusicButton } from "./add-music-button"

const MAX_QUERY_LENGTH = 200
const TIMING_OPTIONS = ["all", "word", "line", "none"] as const

function SortPill(): ReactElement {
  const { t } = useTranslation()
  const [sort, setSort] = useSetting("librarySort")
  const title = t("library.sortBy")
  const label = t(`library.sorts.${sort}`)
  const options = settingsSchema.shape.librarySort.options.map((value) => ({
    value,
    label: t(`library.sorts.${value}`),
  }))
  return (
    <Pill
      icon={ArrowUpDownIcon}
      label={label}
      aria-label={`${title}: ${label}`}
      className="shrink"
      onPress={() =>
        showSheet(<OptionSheet title={title} options={options} value={sort} onChange={setSort} />)
      }
    />
  )
}

interface TimingPillProps {
  timing: TrackFilter["timing"]
  onChange: (timing: TrackFilter["timing"]) => void
}

function TimingPill({ timing, onChange }: TimingPillProps): ReactElement {
  const { t } = useTranslation()
  const title = t("library.filterByLyrics")
  const options = TIMING_OPTIONS.map((value) => ({ value, label: t(`library.timings.${value}`) }))
  return (
    <Pill
      icon={FilterIcon}
      label={timing === "all" ? t("library.lyrics") : t(`common.timing.${timing}`)}
      aria-label={`${title}: ${t(`library.timings.${timing}`)}`}
      isSelected={timing !== "all"}
      onPress={() =>
        showSheet(
          <OptionSheet title={title} options={options} value={timing} onChange={onChange} />
        )
      }
    />
  )
}

interface LibraryControlsProps {
  /** The tracks that pass `filter`. */
  tracks: readonly Track[]
  filter: TrackFilter
  isSelecting: boolean
  onFilterChange: (filter: TrackFilter) => void
}

export function LibraryControls({
  tracks,
  filter,
  isSelecting,
  onFilterChange,
}: LibraryControlsProps): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  const player = usePlayer()
  const hasAvailableTrack = useTracksStore(({ unavailableTrackIds }) =>
    tracks.some((track) => !unavailableTrackIds.has(track.id))
  )

  return (
    <View className="gap-1.5 px-4 pt-1 pb-2.5">
      <SearchInput
        placeholder={t("library.filterPlaceholder")}
        value={filter.query}
        maxLength={MAX_QUERY_LENGTH}
        onChange={(query) => onFilterChange({ ...filter, query })}
      />
      <View className="flex-row items-center gap-2">
        <Text aria-live="polite" className="shrink-0 grow text-sm font-medium text-muted">
          {t("library.songCount", { count: tracks.length })}
        </Text>
        <TimingPill
          timing={filter.timing}
          onChange={(timing) => onFilterChange({ ...filter, timing })}
        />
        <SortPill />
      </View>
      <View className="flex-row gap-3">
        <AddMusicButton
          variant="tertiary"
          className="h-14 flex-1 rounded-full px-2"
          isDisabled={isSelecting}
        />
        <ActionButton
          variant="tertiary"
          icon={ShuffleIcon}
          label={t("playback.shuffle")}
          className="h-14 flex-1 rounded-full px-2"
          isDisabled={isSelecting || !hasAvailableTrack}
          onPress={() => shuffleTracks(services, player, tracks)}
        />
      </View>
    </View>
  )
}
