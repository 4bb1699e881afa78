import Layers01Icon from "@hugeicons/core-free-icons/Layers01Icon"
import SubtitleIcon from "@hugeicons/core-free-icons/SubtitleIcon"
import TextAlignLeftIcon from "@hugeicons/core-free-icons/TextAlignLeftIcon"
import { getLyricTiming, type LyricDocument, type LyricTiming } from "@utaori/lyrics"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useServices } from "@/services/services"
import { MenuRow } from "@/ui/menu-row"
import { Sheet } from "@/ui/sheet"
import { reportFailure } from "@/ui/toast"

import { type ExportFormat, shareLyrics } from "../export-lyrics"

const FORMATS_BY_TIMING: Record<LyricTiming, ExportFormat[]> = {
  word: ["wordLrc", "lineLrc", "alrc"],
  line: ["lineLrc", "alrc"],
  none: ["untimedLrc", "alrc"],
}

const FORMAT_ICONS = {
  wordLrc: SubtitleIcon,
  lineLrc: TextAlignLeftIcon,
  untimedLrc: TextAlignLeftIcon,
  alrc: Layers01Icon,
}

/** The file is named after the `title` and `artist` of `document`. */
export function ExportSheet({ document }: { document: LyricDocument }): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  return (
    <Sheet title={t("lyricExport.title")}>
      <View className="gap-2">
        {FORMATS_BY_TIMING[getLyricTiming(document.lines)].map((format) => (
          <MenuRow
            key={format}
            icon={FORMAT_ICONS[format]}
            label={t(`lyricExport.${format}.label`)}
            description={t(`lyricExport.${format}.description`)}
            onPress={() =>
              reportFailure(shareLyrics(services, document, format), t("lyricExport.failed"))
            }
          />
        ))}
      </View>
    </Sheet>
  )
}
