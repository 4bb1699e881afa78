import { useIsFocused } from "expo-router"
import { useEffect, useState } from "react"
import { BackHandler, Platform } from "react-native"

import type { Track } from "@/modules/tracks/schema"

export interface TrackSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null
  /** Enters selection mode if necessary. */
  toggleTrack: (trackId: string) => void
  selectTracks: (tracks: readonly Track[]) => void
  endSelection: () => void
}

export function useTrackSelection(): TrackSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null)
  const isHandlingBack = useIsFocused() && selectedIds !== null && Platform.OS === "android"

  useEffect(() => {
    if (!isHandlingBack) return
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setSelectedIds(null)
      return true
    })
    return () => subscription.remove()
  }, [isHandlingBack])

  return {
    selectedIds,
    toggleTrack: (trackId) =>
      setSelectedIds((previousIds) => {
        const updatedIds = new Set(previousIds)
        if (updatedIds.has(trackId)) updatedIds.delete(trackId)
        else updatedIds.add(trackId)
        return updatedIds
      }),
    selectTracks: (tracks) => setSelectedIds(new Set(tracks.map((track) => track.id))),
    endSelection: () => setSelectedIds(null),
  }
}
