import Add01Icon from "@hugeicons/core-free-icons/Add01Icon"
import { type ReactElement, useDeferredValue, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"

import { useSettingsStore } from "@/modules/settings-store/store"
import { SAMPLE_TRACK_ID } from "@/modules/tracks/schema"
import { useTracksStore } from "@/modules/tracks/store"
import { IconButton } from "@/ui/icon-button"
import { Screen } from "@/ui/screen"
import { showSheet } from "@/ui/sheet-store"

import { EMPTY_FILTER, filterTracks, sortTracks } from "../track-list"
import { useTrackSelection } from "../use-track-selection"
import { AddSheet } from "./add-sheet"
import { ImportStatus } from "./import-status"
import { LibraryControls } from "./library-controls"
import { NoMatchesState, NoMusicState } from "./library-empty-states"
import { SelectionActions } from "./selection-actions"
import { TrackList } from "./track-list"

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation()
  const tracksById = useTracksStore((state) => state.tracksById)
  const sort = useSettingsStore((settings) => settings.librarySort)
  const selection = useTrackSelection()
  const [filter, setFilter] = useState(EMPTY_FILTER)

  const hasOwnMusic = tracksById.size > (tracksById.has(SAMPLE_TRACK_ID) ? 1 : 0)
  // The filter's controls are hidden with only the sample, so the filter must not outlive them.
  if (!hasOwnMusic && filter !== EMPTY_FILTER) setFilter(EMPTY_FILTER)
  const deferredFilter = useDeferredValue(filter)
  const sortedTracks = useMemo(() => sortTracks(tracksById.values(), sort), [tracksById, sort])
  const tracks = filterTracks(sortedTracks, deferredFilter)

  const { selectedIds } = selection
  const addButton = (
    <IconButton icon={Add01Icon} label={t("library.add")} onPress={() => showSheet(<AddSheet />)} />
  )

  return (
    <Screen
      title={
        selectedIds
          ? t("library.selectedCount", { count: selectedIds.size })
          : t("app.tabs.library")
      }
      actions={selectedIds ? <SelectionActions selection={selection} tracks={tracks} /> : addButton}
    >
      <ImportStatus />
      <TrackList
        tracks={tracks}
        selection={selection}
        header={
          hasOwnMusic ? (
            <LibraryControls
              tracks={tracks}
              filter={filter}
              isSelecting={selectedIds !== null}
              onFilterChange={setFilter}
            />
          ) : null
        }
        footer={
          <>
            {!hasOwnMusic && <NoMusicState />}
            {hasOwnMusic && tracks.length === 0 && (
              <NoMatchesState onClear={() => setFilter(EMPTY_FILTER)} />
            )}
          </>
        }
      />
    </Screen>
  )
}
