import PauseIcon from "@hugeicons/core-free-icons/PauseIcon"
import PlayIcon from "@hugeicons/core-free-icons/PlayIcon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { IconButton } from "@/ui/icon-button"

import { usePlayer } from "../player-context"
import { useIsPlaying } from "../store"

const VARIANT_PROPS = {
  plain: { size: 24 },
  smallDisc: { size: 20, color: "background", className: "size-12 bg-foreground" },
  disc: { size: 26, color: "background", className: "size-16 bg-foreground" },
} as const

export function PlayButton({ variant }: { variant: keyof typeof VARIANT_PROPS }): ReactElement {
  const { t } = useTranslation()
  const player = usePlayer()
  const isPlaying = useIsPlaying()
  return (
    <IconButton
      {...VARIANT_PROPS[variant]}
      isFilled
      icon={isPlaying ? PauseIcon : PlayIcon}
      label={t(isPlaying ? "playback.pause" : "playback.play")}
      onPress={() => (isPlaying ? player.pause() : player.play())}
    />
  )
}
