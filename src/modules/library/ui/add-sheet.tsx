import FileImportIcon from "@hugeicons/core-free-icons/FileImportIcon"
import MusicNote03Icon from "@hugeicons/core-free-icons/MusicNote03Icon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { useServices } from "@/services/services"
import { MenuRow } from "@/ui/menu-row"
import { Sheet } from "@/ui/sheet"

import { pickAndAddMusic } from "../add-music/actions"
import { pickLyricFilesToMatch } from "../lyric-matching/pick-lyric-files"

export function AddSheet(): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  return (
    <Sheet title={t("library.add")}>
      <MenuRow
        icon={MusicNote03Icon}
        label={t("addMusic.title")}
        description={t(`addMusic.formats.${services.platform}`)}
        onPress={() => pickAndAddMusic(services)}
      />
      <MenuRow
        icon={FileImportIcon}
        label={t("common.importLyrics")}
        description={t("library.importLyricsDescription")}
        onPress={() => pickLyricFilesToMatch(services)}
      />
    </Sheet>
  )
}
