import NextIcon from "@hugeicons/core-free-icons/NextIcon"
import PreviousIcon from "@hugeicons/core-free-icons/PreviousIcon"
import RepeatIcon from "@hugeicons/core-free-icons/RepeatIcon"
import RepeatOne01Icon from "@hugeicons/core-free-icons/RepeatOne01Icon"
import ShuffleIcon from "@hugeicons/core-free-icons/ShuffleIcon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useSetting } from "@/modules/settings-store/use-setting"
import { IconButton } from "@/ui/icon-button"

import { usePlayer } from "../player-context"
import { PlayButton } from "./play-button"

const NEXT_REPEAT_MODES = { off: "all", all: "one", one: "off" } as const
const ENABLED_MODE_PROPS = { size: 22, className: "bg-foreground/15" } as const
const DISABLED_MODE_PROPS = { size: 22, color: "muted" } as const

export function TransportControls(): ReactElement {
  const { t } = useTranslation()
  const player = usePlayer()
  const [isShuffleEnabled, setIsShuffleEnabled] = useSetting("isShuffleEnabled")
  const [repeatMode, setRepeatMode] = useSetting("repeatMode")

  return (
    <View className="flex-row items-center justify-between">
      <IconButton
        {...(isShuffleEnabled ? ENABLED_MODE_PROPS : DISABLED_MODE_PROPS)}
        role="switch"
        aria-checked={isShuffleEnabled}
        icon={ShuffleIcon}
        label={t("playback.shuffle")}
        onPress={() => setIsShuffleEnabled(!isShuffleEnabled)}
      />
      <IconButton
        isFilled
        size={28}
        icon={PreviousIcon}
        label={t("playback.previous")}
        onPress={() => player.skip(-1)}
      />
      <PlayButton variant="disc" />
      <IconButton
        isFilled
        size={28}
        icon={NextIcon}
        label={t("playback.next")}
        onPress={() => player.skip(1)}
      />
      <IconButton
        {...(repeatMode === "off" ? DISABLED_MODE_PROPS : ENABLED_MODE_PROPS)}
        icon={repeatMode === "one" ? RepeatOne01Icon : RepeatIcon}
        label={t(`playback.repeat.${repeatMode}`)}
        onPress={() => setRepeatMode(NEXT_REPEAT_MODES[repeatMode])}
      />
    </View>
  )
}
