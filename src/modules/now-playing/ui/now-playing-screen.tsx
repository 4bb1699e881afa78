import MusicNote03Icon from "@hugeicons/core-free-icons/MusicNote03Icon"
import { router } from "expo-router"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { usePlayer } from "@/modules/playback/player-context"
import { useCurrentTrack } from "@/modules/playback/store"
import { SAMPLE_TRACK_ID } from "@/modules/tracks/schema"
import { ActionButton } from "@/ui/action-button"
import { DarkScreen } from "@/ui/dark-screen"
import { EmptyState } from "@/ui/empty-state"

import { PlayerView } from "./player-view"

function NoTrackState(): ReactElement {
  const { t } = useTranslation()
  const player = usePlayer()

  function playSample(): void {
    player.setQueue([SAMPLE_TRACK_ID], SAMPLE_TRACK_ID)
    player.play()
  }

  return (
    <EmptyState
      icon={MusicNote03Icon}
      title={t("nowPlaying.emptyTitle")}
      message={t("nowPlaying.emptyMessage")}
    >
      <ActionButton label={t("nowPlaying.playSample")} onPress={playSample} />
      <ActionButton
        variant="ghost"
        label={t("nowPlaying.openLibrary")}
        onPress={() => router.navigate("/")}
      />
    </EmptyState>
  )
}

export function NowPlayingScreen(): ReactElement {
  const track = useCurrentTrack()
  return <DarkScreen>{track ? <PlayerView track={track} /> : <NoTrackState />}</DarkScreen>
}
