import FileExportIcon from "@hugeicons/core-free-icons/FileExportIcon"
import FileImportIcon from "@hugeicons/core-free-icons/FileImportIcon"
import Clock04Icon from "@hugeicons/core-free-icons/Clock04Icon"
import GlobalSearchIcon from "@hugeicons/core-free-icons/GlobalSearchIcon"
import Timer02Icon from "@hugeicons/core-free-icons/Timer02Icon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { openEditor, openOnlineSearch } from "@/lib/navigation"
import type { Track } from "@/modules/tracks/schema"
import { useServices } from "@/services/services"
import { MenuRow } from "@/ui/menu-row"
import { showSheet } from "@/ui/sheet-store"
import { showErrorToast } from "@/ui/toast"

import { pickAndImportLyrics } from "../import-lyrics"
import { readLyric } from "../repository"
import { showLyricVersions } from "../version-actions"
import { ExportSheet } from "./export-sheet"

export function EditTimingRow({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation()
  return (
    <MenuRow
      icon={Timer02Icon}
      label={t("common.editTiming")}
      onPress={() => openEditor(track.id)}
    />
  )
}

export function FindOnlineRow({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation()
  return (
    <MenuRow
      icon={GlobalSearchIcon}
      label={t("common.findOnline")}
      onPress={() => openOnlineSearch(track.id)}
    />
  )
}

export function ImportLyricsRow({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  return (
    <MenuRow
      icon={FileImportIcon}
      label={t("common.importLyrics")}
      onPress={() => pickAndImportLyrics(services, track)}
    />
  )
}

/** Renders nothing for a track without lyrics. */
export function ExportLyricsRow({ track }: { track: Track }): ReactElement | null {
  const { t } = useTranslation()
  const { storage } = useServices()
  const { title, artist, album, activeLyricId } = track

  async function showExportSheet(lyricId: string): Promise<void> {
    const lyric = await readLyric(storage, track.id, lyricId).catch(() => null)
    if (!lyric) return showErrorToast(t("nowPlaying.unreadableLyrics"))
    const { language, lines } = lyric
    await showSheet(
      <ExportSheet document={{ title, artist, album: album ?? undefined, language, lines }} />
    )
  }

  if (activeLyricId === null) return null
  return (
    <MenuRow
      icon={FileExportIcon}
      label={t("lyricExport.title")}
      onPress={() => showExportSheet(activeLyricId)}
    />
  )
}

/** Renders nothing for a track without lyrics. */
export function LyricVersionsRow({ track }: { track: Track }): ReactElement | null {
  const { t } = useTranslation()
  const services = useServices()
  if (track.activeLyricId === null) return null
  return (
    <MenuRow
      icon={Clock04Icon}
      label={t("lyricVersions.title")}
      onPress={() => showLyricVersions(services, track.id)}
    />
  )
}
