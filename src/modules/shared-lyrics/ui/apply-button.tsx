import { router } from "expo-router"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { useCurrentTrack } from "@/modules/playback/store"
import type { Track } from "@/modules/tracks/schema"
import { useTrack } from "@/modules/tracks/store"
import { TrackPickerSheet } from "@/modules/tracks/ui/track-picker-sheet"
import { useServices } from "@/services/services"
import { ActionButton } from "@/ui/action-button"
import { showSheet } from "@/ui/sheet-store"
import { showToast } from "@/ui/toast"

import { applySharedFile, type SharedFile } from "../shared-file"
import type { PreviewTarget } from "../store"

interface ApplyButtonProps {
  target: PreviewTarget
  /** Undefined until the file has loaded. */
  file: SharedFile | undefined
}

export function ApplyButton({ target, file }: ApplyButtonProps): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  const currentTrackId = useCurrentTrack()?.id
  const { title, artist } = useTrack(target.trackId) ?? target.lyric

  async function applyToTrack(track: Track): Promise<void> {
    if (!file) return
    await applySharedFile(services, track.id, target.lyric.remoteId, file)
    router.dismissTo(track.id === currentTrackId ? "/now-playing" : "/search")
    showToast(
      t("online.preview.applied", { title: track.title }),
      track.activeLyricId === null ? undefined : t("online.preview.earlierKept")
    )
  }

  return (
    <ActionButton
      size="lg"
      label={t("online.preview.apply")}
      isDisabled={!file}
      onPress={() =>
        showSheet(<TrackPickerSheet title={title} artist={artist} onSelect={applyToTrack} />)
      }
    />
  )
}
