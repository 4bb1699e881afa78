import ArrowHorizontalIcon from "@hugeicons/core-free-icons/ArrowHorizontalIcon"
import CloudUploadIcon from "@hugeicons/core-free-icons/CloudUploadIcon"
import Eraser01Icon from "@hugeicons/core-free-icons/Eraser01Icon"
import FileExportIcon from "@hugeicons/core-free-icons/FileExportIcon"
import Globe02Icon from "@hugeicons/core-free-icons/Globe02Icon"
import ScissorIcon from "@hugeicons/core-free-icons/ScissorIcon"
import { getLyricTiming } from "@utaori/lyrics"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { isJapanese } from "@/modules/dictionary/line-tokens"
import { ExportSheet } from "@/modules/lyrics/ui/export-sheet"
import { PublishSheet } from "@/modules/shared-lyrics/ui/publish-sheet"
import { TrackSheetHeader } from "@/modules/tracks/ui/track-sheet-header"
import { MenuRow } from "@/ui/menu-row"
import { Sheet } from "@/ui/sheet"
import { showSheet } from "@/ui/sheet-store"

import { clearAllTiming, splitSongIntoCharacters } from "../../actions/editing"
import { getDocument, type SessionProps } from "../../session"
import { LanguageSheet } from "./language-sheet"
import { ShiftSheet } from "./shift-sheet"

export function EditorMenuSheet({ session }: SessionProps): ReactElement {
  const { t } = useTranslation()
  const { lines, context } = session.store.getState()
  const hasTags = getLyricTiming(lines) !== "none"

  return (
    <Sheet>
      <TrackSheetHeader track={session.track} />
      <MenuRow
        icon={FileExportIcon}
        label={t("editor.menu.export")}
        onPress={() => showSheet(<ExportSheet document={getDocument(session)} />)}
      />
      <MenuRow
        icon={CloudUploadIcon}
        label={t("editor.menu.publish")}
        onPress={() => showSheet(<PublishSheet document={getDocument(session)} />)}
      />
      {hasTags && (
        <MenuRow
          icon={ArrowHorizontalIcon}
          label={t("editor.shift.title")}
          onPress={() => showSheet(<ShiftSheet session={session} />)}
        />
      )}
      {isJapanese(context.language) && (
        <MenuRow
          icon={ScissorIcon}
          label={t("editor.menu.splitCharacters")}
          onPress={() => splitSongIntoCharacters(session)}
        />
      )}
      <MenuRow
        icon={Globe02Icon}
        label={t("editor.language.title")}
        onPress={() => showSheet(<LanguageSheet session={session} />)}
      />
      {hasTags && (
        <MenuRow
          isDestructive
          icon={Eraser01Icon}
          label={t("editor.menu.clearTiming")}
          onPress={() => clearAllTiming(session)}
        />
      )}
    </Sheet>
  )
}
