import { router } from "expo-router"

import { type PreviewTarget, useSharedLyricsStore } from "./store"

/** The target is not in the URL, because the server has no endpoint for one lyric's metadata. */
export function openPreview(previewTarget: PreviewTarget): void {
  useSharedLyricsStore.setState({ previewTarget })
  router.navigate("/shared-lyric")
}

/** Does nothing if the preview has since been opened for another lyric. */
export function closePreview(remoteId: string): void {
  if (useSharedLyricsStore.getState().previewTarget?.lyric.remoteId === remoteId)
    useSharedLyricsStore.setState({ previewTarget: null })
}
