import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon"
import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon"
import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon"
import File02Icon from "@hugeicons/core-free-icons/File02Icon"
import FileRemoveIcon from "@hugeicons/core-free-icons/FileRemoveIcon"
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon"
import { parseLyricFile } from "@utaori/lyrics/formats"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { cn } from "tailwind-variants"

import { ImportResultSheet } from "@/modules/lyrics/ui/import-result-sheet"
import type { Track } from "@/modules/tracks/schema"
import { useTrack } from "@/modules/tracks/store"
import { TrackArtwork } from "@/modules/tracks/ui/track-artwork"
import { TrackPickerSheet } from "@/modules/tracks/ui/track-picker-sheet"
import { Icon, type IconProps } from "@/ui/icon"
import { IconButton } from "@/ui/icon-button"
import { showSheet } from "@/ui/sheet-store"
import { Text } from "@/ui/text"
import { TimingChip } from "@/ui/timing-chip"

import { assignTrack } from "../actions"
import type { MatchRow, MatchStatus } from "../match-rows"
import { useLyricMatchingStore } from "../store"

export const MATCH_ROW_HEIGHT = 76

const STATUS_ICONS: Partial<Record<MatchStatus, IconProps>> = {
  unmatched: { icon: ArrowRight01Icon, color: "muted" },
  imported: { icon: Tick02Icon, color: "success-soft-foreground" },
  importedWithWarnings: { icon: Alert02Icon, color: "warning-soft-foreground" },
}

function RowArtwork({ row, track }: { row: MatchRow; track?: Track }): ReactElement {
  if (track) return <TrackArtwork track={track} size={56} />
  const isInvalid = row.status === "invalid"
  return (
    <View
      className={cn(
        "size-14 items-center justify-center rounded-lg",
        isInvalid ? "bg-danger-soft" : "bg-default"
      )}
    >
      <Icon
        icon={isInvalid ? FileRemoveIcon : File02Icon}
        color={isInvalid ? "danger-soft-foreground" : "muted"}
      />
    </View>
  )
}

function RowDetail({ row, track }: { row: MatchRow; track?: Track }): ReactElement {
  const { t } = useTranslation()
  if (row.errorCode) {
    return (
      <Text numberOfLines={2} className="text-xs text-danger-soft-foreground">
        {t(`lyricImport.errors.${row.errorCode}`)}
      </Text>
    )
  }
  if (!track) {
    return <Text className="text-sm font-medium text-accent">{t("trackPicker.title")}</Text>
  }
  return (
    <Text numberOfLines={1} className="text-sm text-muted">
      {track.title} · {track.artist || t("common.unknownArtist")}
    </Text>
  )
}

async function showRowSheet(
  { uri, fileName, status, content }: MatchRow,
  track: Track | undefined
): Promise<void> {
  if (!content) return
  if (status === "importedWithWarnings" && track) {
    const result = parseLyricFile(content.bytes, { durationMs: track.durationMs })
    if (!result.ok) return
    return showSheet(<ImportResultSheet trackId={track.id} fileName={fileName} result={result} />)
  }
  return showSheet(
    <TrackPickerSheet
      title={content.title ?? fileName}
      artist={content.artist ?? fileName}
      onSelect={({ id }) => assignTrack(uri, id)}
    />
  )
}

export function MatchRowView({ row }: { row: MatchRow }): ReactElement {
  const { t } = useTranslation()
  const track = useTrack(row.trackId)
  const isBusy = useLyricMatchingStore((state) => state.job !== null)
  const { fileName, status, content } = row
  const statusIcon = STATUS_ICONS[status]

  return (
    <View
      testID="match-row"
      style={{ height: MATCH_ROW_HEIGHT }}
      className="flex-row items-center pr-2 pl-4"
    >
      <Pressable
        role="button"
        accessibilityHint={
          status === "importedWithWarnings" ? t("lyricMatching.importedWithWarnings") : undefined
        }
        disabled={isBusy || status === "invalid" || status === "imported"}
        className="flex-1 flex-row items-center self-stretch active:opacity-60"
        onPress={() => showRowSheet(row, track)}
      >
        <RowArtwork row={row} track={track} />
        <View className="flex-1 px-3">
          <Text numberOfLines={1} ellipsizeMode="middle" className="font-bold">
            {fileName}
          </Text>
          <RowDetail row={row} track={track} />
        </View>
        {content && !row.errorCode && <TimingChip timing={content.timing} />}
        {statusIcon && (
          <View className="w-11 items-center">
            <Icon size={20} {...statusIcon} />
          </View>
        )}
      </Pressable>
      {(status === "matched" || status === "failed") && (
        <IconButton
          icon={Cancel01Icon}
          size={18}
          color="muted"
          disabled={isBusy}
          label={t("lyricMatching.skipFile", { fileName })}
          onPress={() => assignTrack(row.uri, null)}
        />
      )}
    </View>
  )
}
