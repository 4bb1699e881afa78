import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon"
import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon"
import FileImportIcon from "@hugeicons/core-free-icons/FileImportIcon"
import GlobalIcon from "@hugeicons/core-free-icons/GlobalIcon"
import MusicNote01Icon from "@hugeicons/core-free-icons/MusicNote01Icon"
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon"
import Timer02Icon from "@hugeicons/core-free-icons/Timer02Icon"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { formatDateTime } from "@/lib/format-date-time"
import { Icon } from "@/ui/icon"
import { IconButton } from "@/ui/icon-button"
import { Sheet } from "@/ui/sheet"
import { dismissSheetAndRun } from "@/ui/sheet-store"
import { Text } from "@/ui/text"
import { TimingChip } from "@/ui/timing-chip"
import { reportFailure } from "@/ui/toast"

import type { TrackLyrics } from "../repository"
import type { Lyric } from "../schema"

const SOURCE_ICONS = {
  imported: FileImportIcon,
  edited: Timer02Icon,
  online: GlobalIcon,
  sample: MusicNote01Icon,
}

function VersionRow({
  deleteLabel,
  onDelete,
  children,
}: {
  deleteLabel: string
  onDelete: () => Promise<void>
  children: ReactNode
}): ReactElement {
  return (
    <View className="min-h-16 flex-row items-center gap-1">
      {children}
      <IconButton
        icon={Delete02Icon}
        size={20}
        color="muted"
        label={deleteLabel}
        onPress={() => reportFailure(dismissSheetAndRun(onDelete))}
      />
    </View>
  )
}

interface VersionsSheetProps extends TrackLyrics {
  activeLyricId: string | null
  /** Runs after the sheet has closed, as does `onDelete`. */
  onRestore: (lyric: Lyric) => Promise<void>
  onDelete: (lyricId: string) => Promise<void>
}

export function VersionsSheet({
  lyrics,
  unreadableLyricIds,
  activeLyricId,
  onRestore,
  onDelete,
}: VersionsSheetProps): ReactElement {
  const { t, i18n } = useTranslation()

  function renderVersion(lyric: Lyric): ReactElement {
    const isActive = lyric.id === activeLyricId
    const source = t(`lyricVersions.sources.${lyric.source}`)
    const date = formatDateTime(lyric.updatedAt, i18n.language)
    return (
      <VersionRow
        key={lyric.id}
        deleteLabel={t("lyricVersions.deleteVersion", { source, date })}
        onDelete={() => onDelete(lyric.id)}
      >
        <Pressable
          role="radio"
          aria-checked={isActive}
          className="flex-1 flex-row items-center gap-4 py-2 active:opacity-60"
          onPress={() => reportFailure(dismissSheetAndRun(() => onRestore(lyric)))}
        >
          <Icon icon={SOURCE_ICONS[lyric.source]} color={isActive ? "accent" : "muted"} />
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text className="font-medium">{source}</Text>
              <TimingChip timing={lyric.timing} />
            </View>
            <View className="flex-row flex-wrap gap-x-3">
              <Text className="text-sm text-muted">{date}</Text>
              <Text className="text-sm text-muted">
                {t("lyricImport.lineCount", { count: lyric.lines.length })}
              </Text>
            </View>
          </View>
          {isActive && <Icon icon={Tick02Icon} color="accent" />}
        </Pressable>
      </VersionRow>
    )
  }

  function renderUnreadableVersion(lyricId: string): ReactElement {
    return (
      <VersionRow
        key={lyricId}
        deleteLabel={t("lyricVersions.deleteUnreadable")}
        onDelete={() => onDelete(lyricId)}
      >
        <View accessible className="flex-1 flex-row items-center gap-4 py-2">
          <Icon icon={Alert02Icon} color="warning-soft-foreground" />
          <View className="flex-1">
            <Text className="font-medium">{t("lyricVersions.unreadable")}</Text>
            <Text className="text-sm text-muted">{t("lyricVersions.unreadableDescription")}</Text>
          </View>
        </View>
      </VersionRow>
    )
  }

  return (
    <Sheet title={t("lyricVersions.title")}>
      <Text className="pb-2 text-sm text-muted">{t("lyricVersions.description")}</Text>
      {lyrics.map(renderVersion)}
      {unreadableLyricIds.map(renderUnreadableVersion)}
    </Sheet>
  )
}
