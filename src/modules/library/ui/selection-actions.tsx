import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon"
import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import type { Track } from "@/modules/tracks/schema"
import { getTrack } from "@/modules/tracks/store"
import { useServices } from "@/services/services"
import { IconButton } from "@/ui/icon-button"
import { Pill } from "@/ui/pill"

import { confirmAndDeleteTracks } from "../actions"
import type { TrackSelection } from "../use-track-selection"

interface SelectionActionsProps {
  selection: TrackSelection
  /** The tracks in the list. */
  tracks: readonly Track[]
}

export function SelectionActions({ selection, tracks }: SelectionActionsProps): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  const { selectedIds, selectTracks, endSelection } = selection
  const deletableTracks = tracks.filter((track) => !track.isSample)
  const areAllSelected =
    deletableTracks.length > 0 && deletableTracks.every((track) => selectedIds?.has(track.id))

  async function deleteSelectedTracks(): Promise<void> {
    const selectedTracks = [...(selectedIds ?? [])].flatMap((trackId) => getTrack(trackId) ?? [])
    if (await confirmAndDeleteTracks(services, selectedTracks)) endSelection()
  }

  return (
    <>
      <Pill
        role="switch"
        label={t("library.all")}
        aria-label={t("library.selectAll")}
        isSelected={areAllSelected}
        className="mr-1"
        onPress={() => selectTracks(areAllSelected ? [] : deletableTracks)}
      />
      <IconButton
        icon={Delete02Icon}
        color="danger"
        label={t("library.deleteSelected")}
        disabled={!selectedIds?.size}
        onPress={() => void deleteSelectedTracks()}
      />
      <IconButton icon={Cancel01Icon} label={t("library.endSelection")} onPress={endSelection} />
    </>
  )
}
