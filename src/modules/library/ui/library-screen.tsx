import { router } from "expo-router"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable } from "react-native"

import { usePlayer } from "@/modules/playback/player-context"
import { useTracksStore } from "@/modules/tracks/store"
import { TrackArtwork } from "@/modules/tracks/ui/track-artwork"
import { MediaSummary } from "@/ui/media-summary"
import { Screen } from "@/ui/screen"

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation()
  const player = usePlayer()
  const tracksById = useTracksStore((state) => state.tracksById)

  function playTrack(trackId: string): void {
    player.setQueue([...tracksById.keys()], trackId)
    player.play()
    router.navigate("/now-playing")
  }

  return (
    <Screen title={t("app.tabs.library")}>
      {[...tracksById.values()].map((track) => (
        <Pressable
          key={track.id}
          testID="track-row"
          role="button"
          className="h-19 flex-row px-4"
          onPress={() => playTrack(track.id)}
        >
          <MediaSummary
            artwork={<TrackArtwork track={track} size={56} />}
            title={track.title}
            subtitle={track.artist}
          />
        </Pressable>
      ))}
    </Screen>
  )
}
