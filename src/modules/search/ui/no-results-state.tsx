import FileImportIcon from "@hugeicons/core-free-icons/FileImportIcon"
import GlobalSearchIcon from "@hugeicons/core-free-icons/GlobalSearchIcon"
import KeyboardIcon from "@hugeicons/core-free-icons/KeyboardIcon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"

import { openEditor } from "@/lib/navigation"
import { pickAndImportLyrics } from "@/modules/lyrics/import-lyrics"
import type { Track } from "@/modules/tracks/schema"
import { useTrack } from "@/modules/tracks/store"
import { TrackPickerSheet } from "@/modules/tracks/ui/track-picker-sheet"
import { useServices } from "@/services/services"
import { ActionButton } from "@/ui/action-button"
import { EmptyState } from "@/ui/empty-state"
import { showSheet } from "@/ui/sheet-store"
import { reportFailure } from "@/ui/toast"

import { createTagQuery } from "../search-query"
import type { SearchViewProps } from "../use-search-criteria"

export function NoResultsState({ criteria, updateCriteria }: SearchViewProps): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  const targetTrack = useTrack(criteria.trackId)
  const titleQuery = targetTrack && createTagQuery(targetTrack.title)

  function runForTrack(action: (track: Track) => Promise<void>): void {
    Keyboard.dismiss()
    if (targetTrack) reportFailure(action(targetTrack))
    else void showSheet(<TrackPickerSheet title={criteria.query} artist="" onSelect={action} />)
  }

  return (
    <EmptyState
      icon={GlobalSearchIcon}
      title={t("online.search.noResults.title")}
      message={t("online.search.noResults.message")}
    >
      {titleQuery !== undefined && titleQuery !== criteria.query && (
        <ActionButton
          label={t("online.search.titleOnly")}
          onPress={() => updateCriteria({ query: titleQuery })}
        />
      )}
      <ActionButton
        variant="tertiary"
        className="min-w-56"
        icon={FileImportIcon}
        label={t("common.importLyrics")}
        onPress={() => runForTrack((track) => pickAndImportLyrics(services, track))}
      />
      <ActionButton
        variant="tertiary"
        icon={KeyboardIcon}
        label={t("common.typeLyrics")}
        onPress={() => runForTrack(async (track) => openEditor(track.id))}
      />
    </EmptyState>
  )
}
