import type { Analyzer } from "@utaori/japanese"
import { getStartTag, getTagTimeMs } from "@utaori/lyrics/edit"
import { useIsFocused } from "expo-router"
import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useStore } from "zustand"

import { usePlayer } from "@/modules/playback/player-context"
import { useDisplayTimeMs, usePlaybackPositionMs } from "@/modules/playback/use-playback-time"
import { useSettingsStore } from "@/modules/settings-store/store"
import type { Track } from "@/modules/tracks/schema"
import { useServices } from "@/services/services"
import { Banner } from "@/ui/banner"
import { showToast } from "@/ui/toast"

import { saveVersion } from "../actions/editing"
import type { DraftWriter } from "../draft/draft-writer"
import { getPlayheadOffsetMs, readPlayheadMs, seekBeforeUnit } from "../playhead"
import {
  createEditorStore,
  createTokenizer,
  type EditorSession,
  type EditorSource,
  hasUnsavedChanges,
} from "../session"
import { useLeaveGuard } from "../use-leave-guard"
import { ControlPanel } from "./control-panel"
import { DraftPreview } from "./draft-preview"
import { LineList } from "./line-list"
import { TimingHeader } from "./timing-header"

export interface TimingViewProps {
  track: Track
  /** Read only on mount. */
  source: EditorSource
  analyzer: Analyzer | null | undefined
  draftWriter: DraftWriter
}

function useEditorSession({
  track,
  source,
  analyzer,
  draftWriter,
}: TimingViewProps): EditorSession {
  const player = usePlayer()
  const [session] = useState(() => {
    const store = createEditorStore(source, createTokenizer(analyzer), readPlayheadMs(player))
    return { store, track, player, draftWriter }
  })
  const isResumed = source.origin === "draft"

  useEffect(() => {
    const { lines, context, hasUnsavedBase: isUnsaved } = session.store.getState()
    const { language, cursor, mode } = context
    if (!isResumed) {
      session.draftWriter.startDraft({ kind: "lines", language, lines: [...lines], isUnsaved })
    }
    if (cursor && (isResumed || getTagTimeMs(lines, getStartTag(cursor), mode) === null)) {
      seekBeforeUnit(session, cursor)
    }
    return () => {
      if (!hasUnsavedChanges(session.store.getState())) void session.draftWriter.discardDraft()
    }
  }, [session, isResumed])

  return session
}

export function TimingView(props: TimingViewProps): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  const session = useEditorSession(props)
  const isUnsaved = useStore(session.store, hasUnsavedChanges)
  const isPreviewing = useStore(session.store, (state) => state.isPreviewing)
  const isEditingText = useStore(session.store, (state) => state.textEdit !== null)
  const hasDraftFailed = useStore(session.draftWriter.statusStore, (status) => status.hasFailed)
  const [saveStatus, setSaveStatus] = useState<"idle" | "pending" | "failed">("idle")
  const closeWithoutAsking = useLeaveGuard(isUnsaved, session.draftWriter)
  const positionMs = usePlaybackPositionMs(useIsFocused())
  const playheadMs = useDisplayTimeMs(positionMs, useSettingsStore(getPlayheadOffsetMs))

  async function saveAndClose(): Promise<void> {
    setSaveStatus("pending")
    try {
      await saveVersion(services, session)
    } catch {
      setSaveStatus("failed")
      return
    }
    closeWithoutAsking()
    showToast(t("editor.saved"))
  }

  // An edit made during the save would be missing from the new version.
  return (
    <View className="flex-1" style={{ pointerEvents: saveStatus === "pending" ? "none" : "auto" }}>
      <TimingHeader
        session={session}
        canSave={isUnsaved && saveStatus !== "pending"}
        onSave={saveAndClose}
      />
      {(saveStatus === "failed" || hasDraftFailed) && (
        <View className="px-4 pb-2">
          <Banner
            message={t(saveStatus === "failed" ? "editor.saveFailed" : "editor.draft.writeFailed")}
          />
        </View>
      )}
      {isPreviewing ? (
        <DraftPreview session={session} playheadMs={playheadMs} />
      ) : (
        <LineList session={session} />
      )}
      {!isEditingText && <ControlPanel session={session} playheadMs={playheadMs} />}
    </View>
  )
}
