import { i18n } from "@/i18n/i18n"
import { getTrack } from "@/modules/tracks/store"
import type { Services } from "@/services/services"
import { requestConfirmation } from "@/ui/confirmation"
import { showSheet } from "@/ui/sheet-store"
import { showErrorToast, showToast } from "@/ui/toast"

import { readTrackLyrics } from "./repository"
import type { Lyric } from "./schema"
import { VersionsSheet } from "./ui/versions-sheet"
import { deleteLyricVersion, restoreLyricVersion } from "./versions"

function confirmDeletion(isActive: boolean, hasReplacement: boolean): Promise<boolean> {
  const activeKind = hasReplacement ? "active" : "last"
  return requestConfirmation({
    title: i18n.t("lyricVersions.deleteTitle"),
    message: i18n.t(`lyricVersions.deleteMessages.${isActive ? activeKind : "inactive"}`),
    confirmLabel: i18n.t("common.delete"),
    isDestructive: true,
  })
}

/** Reads the versions first, so that the sheet opens at its final height. */
export async function showLyricVersions(services: Services, trackId: string): Promise<void> {
  const versions = await readTrackLyrics(services.storage, trackId).catch(() => null)
  if (!versions) return showErrorToast(i18n.t("lyricVersions.loadFailed"))
  const { lyrics, unreadableLyricIds } = versions
  const activeLyricId = getTrack(trackId)?.activeLyricId ?? null

  async function restoreVersion(lyric: Lyric): Promise<void> {
    if (lyric.id === activeLyricId) return
    await restoreLyricVersion(services, lyric)
    showToast(i18n.t("lyricVersions.restored"))
  }

  async function deleteVersion(lyricId: string): Promise<void> {
    const hasReplacement = lyrics.some((lyric) => lyric.id !== lyricId)
    if (await confirmDeletion(lyricId === activeLyricId, hasReplacement)) {
      await deleteLyricVersion(services, trackId, lyricId)
      if (lyrics.length + unreadableLyricIds.length === 1) return
    }
    await showLyricVersions(services, trackId)
  }

  await showSheet(
    <VersionsSheet
      {...versions}
      activeLyricId={activeLyricId}
      onRestore={restoreVersion}
      onDelete={deleteVersion}
    />
  )
}
