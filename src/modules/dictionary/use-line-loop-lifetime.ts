import { isEqual } from "es-toolkit/predicate"
import { usePathname } from "expo-router"
import { useEffect } from "react"

import type { Lyric } from "@/modules/lyrics/schema"

import { createLineLoop, stopLineLoop } from "./line-loop"
import { useDictionaryStore } from "./store"

/**
 * Ends the line loop when the editor opens, when `lyric` no longer has the looped line, and when
 * the caller, which shows the button that ends it, unmounts.
 */
export function useLineLoopLifetime({ trackId, lines }: Lyric): void {
  const isEditorOpen = usePathname() === "/editor"

  useEffect(() => {
    const { lineLoop } = useDictionaryStore.getState()
    if (!lineLoop) return
    const hasSameLine = isEqual(lineLoop, createLineLoop(trackId, lines, lineLoop.lineIndex))
    if (isEditorOpen || !hasSameLine) stopLineLoop()
  }, [isEditorOpen, trackId, lines])

  useEffect(() => stopLineLoop, [])
}
