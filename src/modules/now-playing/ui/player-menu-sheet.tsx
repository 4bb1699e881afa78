import SlidersHorizontalIcon from "@hugeicons/core-free-icons/SlidersHorizontalIcon"
import { router } from "expo-router"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import {
  EditTimingRow,
  ExportLyricsRow,
  FindOnlineRow,
  ImportLyricsRow,
  LyricVersionsRow,
} from "@/modules/lyrics/ui/lyric-menu-rows"
import type { Track } from "@/modules/tracks/schema"
import { TrackSheetHeader } from "@/modules/tracks/ui/track-sheet-header"
import { MenuRow } from "@/ui/menu-row"
import { Sheet } from "@/ui/sheet"

export function PlayerMenuSheet({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation()
  return (
    <Sheet>
      <TrackSheetHeader track={track} />
      <EditTimingRow track={track} />
      <ImportLyricsRow track={track} />
      <ExportLyricsRow track={track} />
      <FindOnlineRow track={track} />
      <MenuRow
        icon={SlidersHorizontalIcon}
        label={t("syncOffset.title")}
        onPress={() => router.push("/sync-offset")}
      />
      <LyricVersionsRow track={track} />
    </Sheet>
  )
}
