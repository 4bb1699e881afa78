import { useQuery, type UseQueryResult } from "@tanstack/react-query"

import type { Track } from "@/modules/tracks/schema"
import { useServices } from "@/services/services"

import { type Draft, readDraft } from "./draft/repository"
import { normalizePeaks, PEAKS_PER_SECOND } from "./waveform"

/** Reads the draft once each time that the editor opens. */
export function useStoredDraft(trackId: string): UseQueryResult<Draft | null> {
  const { storage } = useServices()
  return useQuery({
    queryKey: ["editor-draft", trackId],
    queryFn: () => readDraft(storage, trackId),
    staleTime: "static",
    gcTime: 0,
  })
}

export function useWaveformPeaks({ fileUri, sourceHash }: Track): UseQueryResult<Uint8Array> {
  const { fileStore, decodePeaks } = useServices()
  return useQuery({
    queryKey: ["waveform", fileUri, sourceHash],
    queryFn: async () =>
      normalizePeaks(await decodePeaks(fileStore.getUri(fileUri), PEAKS_PER_SECOND)),
    staleTime: Infinity,
  })
}
