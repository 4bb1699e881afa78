import FileImportIcon from "@hugeicons/core-free-icons/FileImportIcon"
import GlobalSearchIcon from "@hugeicons/core-free-icons/GlobalSearchIcon"
import KeyboardIcon from "@hugeicons/core-free-icons/KeyboardIcon"
import type { IconSvgElement } from "@hugeicons/react-native"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { openEditor, openOnlineSearch } from "@/lib/navigation"
import { pickAndImportLyrics } from "@/modules/lyrics/import-lyrics"
import type { Track } from "@/modules/tracks/schema"
import { useServices } from "@/services/services"
import { Icon } from "@/ui/icon"
import { Text } from "@/ui/text"

function ActionTile({
  icon,
  label,
  onPress,
}: {
  icon: IconSvgElement
  label: string
  onPress: () => void
}): ReactElement {
  return (
    <Pressable
      role="button"
      className="flex-1 items-center gap-1.5 rounded-2xl bg-foreground/10 px-1 py-3 active:opacity-60"
      onPress={onPress}
    >
      <Icon icon={icon} />
      <Text className="text-center text-xs font-semibold">{label}</Text>
    </Pressable>
  )
}

export function NoLyricsActions({
  track,
  isUnreadable,
}: {
  track: Track
  isUnreadable: boolean
}): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  return (
    <View className="gap-3 px-6 pb-2">
      <Text className="text-center text-sm text-foreground/70">
        {t(isUnreadable ? "nowPlaying.unreadableLyrics" : "nowPlaying.noLyrics")}
      </Text>
      <View className="flex-row gap-2">
        <ActionTile
          icon={FileImportIcon}
          label={t("common.importLyrics")}
          onPress={() => pickAndImportLyrics(services, track)}
        />
        <ActionTile
          icon={GlobalSearchIcon}
          label={t("common.findOnline")}
          onPress={() => openOnlineSearch(track.id)}
        />
        <ActionTile
          icon={KeyboardIcon}
          label={t("common.typeLyrics")}
          onPress={() => openEditor(track.id)}
        />
      </View>
    </View>
  )
}
