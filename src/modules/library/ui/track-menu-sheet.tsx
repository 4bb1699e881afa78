import CheckmarkCircle02Icon from "@hugeicons/core-free-icons/CheckmarkCircle02Icon"
import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon"
import Link01Icon from "@hugeicons/core-free-icons/Link01Icon"
import PencilEdit02Icon from "@hugeicons/core-free-icons/PencilEdit02Icon"
import ReloadIcon from "@hugeicons/core-free-icons/ReloadIcon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import {
  EditTimingRow,
  ExportLyricsRow,
  FindOnlineRow,
  ImportLyricsRow,
} from "@/modules/lyrics/ui/lyric-menu-rows"
import type { Track } from "@/modules/tracks/schema"
import { TrackSheetHeader } from "@/modules/tracks/ui/track-sheet-header"
import { useServices } from "@/services/services"
import { Banner } from "@/ui/banner"
import { MenuRow } from "@/ui/menu-row"
import { Sheet } from "@/ui/sheet"
import { showSheet } from "@/ui/sheet-store"

import { confirmAndDeleteTracks, confirmAndResetSample } from "../actions"
import { pickAndAddMusic } from "../add-music/actions"
import { EditTrackSheet } from "./edit-track-sheet"

function LyricRows({ track }: { track: Track }): ReactElement {
  return (
    <>
      <ImportLyricsRow track={track} />
      <EditTimingRow track={track} />
      <FindOnlineRow track={track} />
    </>
  )
}

/** An unavailable track cannot open Now Playing, so its lyrics are exported from here. */
function UnavailableRows({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  return (
    <>
      <View className="py-2">
        <Banner
          message={t(
            track.isSample ? "library.missingSampleMessage" : "library.missingFileMessage"
          )}
        />
      </View>
      {!track.isSample && (
        <MenuRow
          icon={Link01Icon}
          label={t("library.relink")}
          onPress={() => pickAndAddMusic(services, track)}
        />
      )}
      <ExportLyricsRow track={track} />
    </>
  )
}

interface TrackMenuSheetProps {
  track: Track
  isAvailable: boolean
  onSelect: (trackId: string) => void
}

export function TrackMenuSheet({
  track,
  isAvailable,
  onSelect,
}: TrackMenuSheetProps): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  return (
    <Sheet>
      <TrackSheetHeader track={track} />
      {isAvailable ? <LyricRows track={track} /> : <UnavailableRows track={track} />}
      <MenuRow
        icon={PencilEdit02Icon}
        label={t("library.edit.heading")}
        onPress={() => showSheet(<EditTrackSheet track={track} />)}
      />
      {track.isSample ? (
        <MenuRow
          icon={ReloadIcon}
          label={t("library.reset.action")}
          isDestructive
          onPress={() => confirmAndResetSample(services)}
        />
      ) : (
        <>
          <MenuRow
            icon={CheckmarkCircle02Icon}
            label={t("library.select")}
            onPress={() => onSelect(track.id)}
          />
          <MenuRow
            icon={Delete02Icon}
            label={t("common.delete")}
            isDestructive
            onPress={() => confirmAndDeleteTracks(services, [track])}
          />
        </>
      )}
    </Sheet>
  )
}
