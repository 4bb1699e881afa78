import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"

import { formatSignedNumber } from "@/lib/format"
import { usePlayer } from "@/modules/playback/player-context"
import { useCurrentTrack, usePlaybackStore } from "@/modules/playback/store"
import { SYNC_OFFSET_RANGE_MS } from "@/modules/settings-store/schema"
import { useSetting } from "@/modules/settings-store/use-setting"
import { updateTrack } from "@/modules/tracks/actions"
import { SAMPLE_TRACK_ID, type Track } from "@/modules/tracks/schema"
import { useServices } from "@/services/services"
import { ActionButton } from "@/ui/action-button"
import { Screen } from "@/ui/screen"
import { SegmentedControl } from "@/ui/segmented-control"
import { StepperSlider } from "@/ui/stepper-slider"
import { Text } from "@/ui/text"
import { reportFailure } from "@/ui/toast"

import { SyncPreview } from "./sync-preview"

function getDirectionKey(offsetMs: number): "earlier" | "later" | "none" {
  if (offsetMs === 0) return "none"
  return offsetMs > 0 ? "earlier" : "later"
}

function OffsetEditor({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  const player = usePlayer()
  const [globalOffsetMs, setGlobalOffsetMs] = useSetting("globalOffsetMs")
  // A copy of the stored override, so that the slider does not wait for each write.
  const [trackOffsetMs, setTrackOffsetMs] = useState(track.syncOffsetMs)
  const [scope, setScope] = useState<"global" | "track">(
    trackOffsetMs === null ? "global" : "track"
  )
  const offsetMs = scope === "track" ? (trackOffsetMs ?? globalOffsetMs) : globalOffsetMs
  const offsetText = t("syncOffset.value", { value: formatSignedNumber(offsetMs) })

  function saveTrackOffset(syncOffsetMs: number | null): void {
    setTrackOffsetMs(syncOffsetMs)
    reportFailure(updateTrack(services, track.id, { syncOffsetMs }))
  }

  function changeOffset(newOffsetMs: number): void {
    if (scope === "track") saveTrackOffset(newOffsetMs)
    else setGlobalOffsetMs(newOffsetMs)
    if (track.lyricTiming !== "none" && !usePlaybackStore.getState().isPlaying) player.play()
  }

  return (
    <ScrollView
      contentContainerClassName="grow gap-4 px-4 pb-safe-offset-4"
      alwaysBounceVertical={false}
    >
      <SyncPreview track={track} offsetMs={offsetMs} />
      <SegmentedControl
        options={[
          { value: "global", label: t("syncOffset.allTracks") },
          { value: "track", label: t("syncOffset.thisTrack") },
        ]}
        value={scope}
        onChange={setScope}
      />
      <View className="items-center">
        <Text className="text-5xl leading-14 font-bold tabular-nums">{offsetText}</Text>
        <Text className="text-muted">{t(`syncOffset.direction.${getDirectionKey(offsetMs)}`)}</Text>
      </View>
      <StepperSlider
        label={t("syncOffset.offset")}
        decrementLabel={t("syncOffset.decrement")}
        incrementLabel={t("syncOffset.increment")}
        range={SYNC_OFFSET_RANGE_MS}
        origin={0}
        value={offsetMs}
        valueText={offsetText}
        onChange={changeOffset}
      />
      <Text className="min-h-10 px-2 text-center text-sm text-muted">
        {t(
          `syncOffset.hint.${scope}.${trackOffsetMs === null ? "withoutOverride" : "withOverride"}`
        )}
      </Text>
      <View className="flex-row gap-2">
        <ActionButton
          variant="tertiary"
          className="flex-auto"
          label={t("syncOffset.reset")}
          isDisabled={offsetMs === 0}
          onPress={() => changeOffset(0)}
        />
        {trackOffsetMs !== null && (
          <ActionButton
            variant="tertiary"
            className="flex-auto"
            label={t("syncOffset.clearOverride")}
            onPress={() => saveTrackOffset(null)}
          />
        )}
      </View>
    </ScrollView>
  )
}

export function SyncOffsetScreen(): ReactElement {
  const { t } = useTranslation()
  const player = usePlayer()
  const track = useCurrentTrack()

  useEffect(() => {
    if (usePlaybackStore.getState().currentTrackId === null)
      player.setQueue([SAMPLE_TRACK_ID], SAMPLE_TRACK_ID)
    // "This track" must not become another track in the middle of an adjustment.
    player.setAutoAdvanceEnabled(false)
    return () => player.setAutoAdvanceEnabled(true)
  }, [player])

  return (
    <Screen hasBackButton title={t("syncOffset.title")}>
      {track && <OffsetEditor key={track.id} track={track} />}
    </Screen>
  )
}
