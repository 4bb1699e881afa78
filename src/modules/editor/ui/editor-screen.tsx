import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon"
import { useKeepAwake } from "expo-keep-awake"
import { Stack, useLocalSearchParams } from "expo-router"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { useAnalyzer } from "@/modules/dictionary/queries"
import { useActiveLyric } from "@/modules/lyrics/queries"
import type { Track } from "@/modules/tracks/schema"
import { useTrack } from "@/modules/tracks/store"
import { useServices } from "@/services/services"
import { ActionButton } from "@/ui/action-button"
import { DarkScreen } from "@/ui/dark-screen"
import { EmptyState } from "@/ui/empty-state"

import { DraftWriter } from "../draft/draft-writer"
import { useStoredDraft } from "../queries"
import type { EditorSource } from "../session"
import { useEditorPlayback } from "../use-editor-playback"
import { closeEditor } from "../use-leave-guard"
import { DraftPrompt } from "./draft-prompt"
import { EditorFrame, LoadingView } from "./editor-frame"
import { TimingView, type TimingViewProps } from "./timing-view"
import { TypeLyricsView } from "./type-lyrics-view"

/** Without the analyzer, Japanese is split into characters. */
function TimingViewLoader(props: Omit<TimingViewProps, "analyzer">): ReactElement {
  const { data: analyzer, isPending } = useAnalyzer(props.source.language)
  return isPending ? <LoadingView /> : <TimingView {...props} analyzer={analyzer} />
}

/** Chooses what to edit: a stored draft, the track's lyrics, or text that the user types. */
function TrackEditor({ track }: { track: Track }): ReactElement {
  const { storage } = useServices()
  const lyricQuery = useActiveLyric(track)
  const draftQuery = useStoredDraft(track.id)
  const [draftWriter] = useState(() => new DraftWriter(storage, track.id))
  const [draftChoice, setDraftChoice] = useState<"continue" | "discard" | null>(null)
  const [chosenSource, setChosenSource] = useState<EditorSource | null>(null)
  useEditorPlayback(track.id)
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })

  if (lyricQuery.isPending || draftQuery.isPending) return <LoadingView />
  const { data: lyric } = lyricQuery
  const { data: draft } = draftQuery
  const savedSource = lyric?.lines.length ? { ...lyric, origin: "saved" as const } : null
  const draftText = draft?.kind === "text" && draftChoice !== "discard" ? draft.text : ""
  // Editing saved lyrics replaces the draft, also one that was typed before the track had lyrics.
  const hasDraftToOffer =
    draft?.kind === "lines" || (savedSource !== null && draftText.trim() !== "")

  if ((hasDraftToOffer || draftQuery.isError) && !draftChoice && !chosenSource) {
    return (
      <DraftPrompt
        draft={draft ?? null}
        onContinue={(continuedDraft) => {
          setDraftChoice("continue")
          if (continuedDraft.kind === "text") return
          draftWriter.startPage(continuedDraft.pageCount)
          setChosenSource({ ...continuedDraft, origin: "draft" })
        }}
        onDiscard={() => {
          void draftWriter.discardDraft()
          setDraftChoice("discard")
        }}
      />
    )
  }

  const source = chosenSource ?? (draftChoice === "continue" ? null : savedSource)
  if (source) return <TimingViewLoader track={track} source={source} draftWriter={draftWriter} />
  return (
    <TypeLyricsView
      track={track}
      initialText={draftText}
      draftWriter={draftWriter}
      onSubmit={(document) => setChosenSource({ ...document, origin: "typed" })}
    />
  )
}

export function EditorScreen(): ReactElement {
  const { t } = useTranslation()
  const { trackId } = useLocalSearchParams<{ trackId?: string }>()
  const track = useTrack(trackId ?? null)

  return (
    <DarkScreen>
      {/* From iOS 26 a swipe anywhere goes back, which would compete with scrubbing. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      {track ? (
        <EditorFrame track={track}>
          <TrackEditor key={track.id} track={track} />
        </EditorFrame>
      ) : (
        <EmptyState
          icon={Alert02Icon}
          title={t("editor.missingTrack.title")}
          message={t("editor.missingTrack.message")}
        >
          <ActionButton label={t("common.close")} onPress={closeEditor} />
        </EmptyState>
      )}
    </DarkScreen>
  )
}
