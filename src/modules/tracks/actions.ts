import { createKeyedMutex } from "@/lib/keyed-mutex"
import type { Services } from "@/services/services"

import { readTrack, readTracks, writeTrack } from "./repository"
import type { Track } from "./schema"
import { useTracksStore } from "./store"

export const AUDIO_DIRECTORY = "audio"
export const COVER_DIRECTORY = "covers"

const runExclusive = createKeyedMutex()

/** Resolves to the keys of the records that failed validation. */
export async function loadTracks({ storage, fileStore }: Services): Promise<string[]> {
  const { records: tracks, unreadableKeys } = await readTracks(storage)
  const audioPaths = new Set(fileStore.listFiles(AUDIO_DIRECTORY))
  const unavailableTracks = tracks.filter((track) => !audioPaths.has(track.fileUri))
  useTracksStore.setState({
    tracksById: new Map(tracks.map((track) => [track.id, track])),
    unavailableTrackIds: new Set(unavailableTracks.map((track) => track.id)),
  })
  return unreadableKeys
}

/** Returns whether the track's audio file exists, and records a change in the store. */
export function checkTrackAvailability({ fileStore }: Services, track: Track): boolean {
  const isAvailable = fileStore.hasFile(track.fileUri)
  const { unavailableTrackIds } = useTracksStore.getState()
  if (isAvailable === unavailableTrackIds.has(track.id)) {
    const updatedIds = new Set(unavailableTrackIds)
    if (isAvailable) updatedIds.delete(track.id)
    else updatedIds.add(track.id)
    useTracksStore.setState({ unavailableTrackIds: updatedIds })
  }
  return isAvailable
}

/** The track's files and active lyric must be written first. */
export async function saveTrack(services: Services, track: Track): Promise<void> {
  await writeTrack(services.storage, track)
  useTracksStore.setState(({ tracksById }) => ({
    tracksById: new Map(tracksById).set(track.id, track),
  }))
  checkTrackAvailability(services, track)
}

export function updateTrack(
  services: Services,
  trackId: string,
  changes: Partial<Omit<Track, "id">>
): Promise<void> {
  return runExclusive(trackId, async () => {
    const track = await readTrack(services.storage, trackId)
    if (!track) throw new Error(`no track has trackId ${trackId}`)
    await saveTrack(services, { ...track, ...changes })
  })
}
