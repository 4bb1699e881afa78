import { router, useLocalSearchParams } from "expo-router"
import { useEffect, useState } from "react"

import type { Session } from "@/modules/account/schema"
import { getTrack } from "@/modules/tracks/store"

import { createTagQuery } from "./search-query"

export const SEARCH_FILTERS = ["all", "favorites", "mine"] as const

export interface SearchCriteria {
  query: string
  filter: (typeof SEARCH_FILTERS)[number]
  /** The track for which the user chose Find online. */
  trackId: string | null
}

interface SearchControls {
  criteria: SearchCriteria
  updateCriteria: (changes: Partial<SearchCriteria>) => void
}

export interface SearchViewProps extends SearchControls {
  session: Session
}

function getInitialCriteria(trackId: string | undefined): SearchCriteria {
  const track = trackId === undefined ? undefined : getTrack(trackId)
  if (!track) return { query: "", filter: "all", trackId: null }
  return { query: createTagQuery(track.title, track.artist), filter: "all", trackId: track.id }
}

/** Holds what the user searches for, and prefills it from the route's `trackId` parameter. */
export function useSearchCriteria(): SearchControls {
  const { trackId } = useLocalSearchParams<{ trackId?: string }>()
  const [previousTrackId, setPreviousTrackId] = useState(trackId)
  const [criteria, setCriteria] = useState(() => getInitialCriteria(trackId))

  if (trackId !== previousTrackId) {
    setPreviousTrackId(trackId)
    if (trackId !== undefined) setCriteria(getInitialCriteria(trackId))
  }

  // The parameter is removed once read, so that Find online for the same track prefills again.
  useEffect(() => {
    if (trackId !== undefined) router.setParams({ trackId: undefined })
  }, [trackId])

  return {
    criteria,
    updateCriteria: (changes) => setCriteria((current) => ({ ...current, ...changes })),
  }
}
