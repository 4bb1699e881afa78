import GoBackward5SecIcon from "@hugeicons/core-free-icons/GoBackward5SecIcon"
import PencilEdit01Icon from "@hugeicons/core-free-icons/PencilEdit01Icon"
import ViewIcon from "@hugeicons/core-free-icons/ViewIcon"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useStore } from "zustand"

import { PlayButton } from "@/modules/playback/ui/play-button"
import { SpeedButton } from "@/modules/playback/ui/speed-sheet"
import { ActionButton } from "@/ui/action-button"
import { Banner } from "@/ui/banner"
import { IconButton } from "@/ui/icon-button"
import { Pill } from "@/ui/pill"

import { startTextEdit } from "../actions/editing"
import type { SessionProps } from "../session"
import { useHasAudio } from "../use-editor-playback"
import { StatusLine } from "./status-line"
import { TapButton } from "./tap-button"
import { ToolRow } from "./tool-row"
import { type PlayheadProps, WaveformStrip } from "./waveform/waveform-strip"

const REWIND_DURATION_MS = 5000

function TransportRow({ session }: SessionProps): ReactElement {
  const { t } = useTranslation()
  const { store, player } = session
  const isPreviewing = useStore(store, (state) => state.isPreviewing)

  function editSelectedLine(): void {
    startTextEdit(session, store.getState().context.selection?.lineIndex ?? 0, "replace")
  }

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 items-start">
        <SpeedButton />
      </View>
      <IconButton
        icon={GoBackward5SecIcon}
        size={26}
        label={t("editor.rewind")}
        onPress={() => player.seekTo(player.readPositionMs() - REWIND_DURATION_MS)}
      />
      <PlayButton variant="smallDisc" />
      <IconButton
        icon={PencilEdit01Icon}
        label={t("editor.line.editText")}
        onPress={editSelectedLine}
      />
      <View className="flex-1 items-end">
        <Pill
          role="switch"
          icon={ViewIcon}
          aria-label={t("editor.preview")}
          isSelected={isPreviewing}
          onPress={() => store.setState({ isPreviewing: !isPreviewing })}
        />
      </View>
    </View>
  )
}

export function ControlPanel({ session, playheadMs }: PlayheadProps): ReactElement {
  const { t } = useTranslation()
  const isPreviewing = useStore(session.store, (state) => state.isPreviewing)
  const hasAudio = useHasAudio(session.track.id)

  return (
    <View className="rounded-t-3xl bg-background/80 pb-safe-offset-3">
      {hasAudio && (
        <>
          <StatusLine session={session} />
          <WaveformStrip session={session} playheadMs={playheadMs} />
        </>
      )}
      <View className="gap-1.5 px-4 pt-1.5">
        <ToolRow session={session} />
        {hasAudio ? <TransportRow session={session} /> : <Banner message={t("editor.noAudio")} />}
        {hasAudio && !isPreviewing && <TapButton session={session} />}
        {isPreviewing && (
          <ActionButton
            variant="tertiary"
            label={t("editor.closePreview")}
            className="mt-1"
            onPress={() => session.store.setState({ isPreviewing: false })}
          />
        )}
      </View>
    </View>
  )
}
