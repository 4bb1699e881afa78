import GlobalSearchIcon from "@hugeicons/core-free-icons/GlobalSearchIcon"
import SlidersHorizontalIcon from "@hugeicons/core-free-icons/SlidersHorizontalIcon"
import Timer02Icon from "@hugeicons/core-free-icons/Timer02Icon"
import { router } from "expo-router"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { openEditor, openOnlineSearch } from "@/lib/navigation"
import {
  ExportLyricsRow,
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
      <MenuRow
        icon={Timer02Icon}
        label={t("common.editTiming")}
        onPress={() => openEditor(track.id)}
      />
      <ImportLyricsRow track={track} />
      <ExportLyricsRow track={track} />
      <MenuRow
        icon={GlobalSearchIcon}
        label={t("common.findOnline")}
        onPress={() => openOnlineSearch(track.id)}
      />
      <MenuRow
        icon={SlidersHorizontalIcon}
        label={t("syncOffset.title")}
        onPress={() => router.push("/sync-offset")}
      />
      <LyricVersionsRow track={track} />
    </Sheet>
  )
}
