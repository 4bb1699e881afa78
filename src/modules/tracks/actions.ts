import { createKeyedMutex } from "@/lib/keyed-mutex"
import type { Services } from "@/services/services"

import { readTrack, readTracks, removeTrack, writeTrack } from "./repository"
import { AUDIO_DIRECTORY, removeResources } from "./resources"
import { SAMPLE_TRACK_ID, type Track } from "./schema"
import { useTracksStore } from "./store"

/** A store update costs time in proportion to the library, so a batch waits for this share of it. */
const BATCH_PUBLISH_FRACTION = 0.05

type TrackChanges = Partial<Omit<Track, "id">>

export interface TrackWriter {
  saveTrack(track: Track): Promise<void>
  updateTrack(trackId: string, changes: TrackChanges): Promise<void>
}

const runExclusive = createKeyedMutex()
/** Tracks that a batch has written to storage and not yet to the store. */
const unpublishedTracksById = new Map<string, Track>()
let runningBatchCount = 0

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

/** Returns the store's own set if the availability of none of `tracks` has changed. */
function getUnavailableTrackIds({ fileStore }: Services, tracks: Track[]): ReadonlySet<string> {
  const { unavailableTrackIds } = useTracksStore.getState()
  const changedTracks = tracks.filter(
    (track) => fileStore.hasFile(track.fileUri) === unavailableTrackIds.has(track.id)
  )
  if (changedTracks.length === 0) return unavailableTrackIds

  const updatedIds = new Set(unavailableTrackIds)
  for (const { id } of changedTracks) {
    if (unavailableTrackIds.has(id)) updatedIds.delete(id)
    else updatedIds.add(id)
  }
  return updatedIds
}

/** Returns whether the track's audio file exists, and records a change in the store. */
export function checkTrackAvailability(services: Services, track: Track): boolean {
  const unavailableTrackIds = getUnavailableTrackIds(services, [track])
  if (unavailableTrackIds !== useTracksStore.getState().unavailableTrackIds) {
    useTracksStore.setState({ unavailableTrackIds })
  }
  return !unavailableTrackIds.has(track.id)
}

function publishTracks(services: Services, tracks: Track[]): void {
  if (tracks.length === 0) return
  const tracksById = new Map(useTracksStore.getState().tracksById)
  for (const track of tracks) {
    tracksById.set(track.id, track)
    unpublishedTracksById.delete(track.id)
  }
  const unavailableTrackIds = getUnavailableTrackIds(services, tracks)
  useTracksStore.setState({ tracksById, unavailableTrackIds })
}

/** `onWrite` runs inside the track's lock, so it never reports a track that was since deleted. */
function createTrackWriter({ storage }: Services, onWrite: (track: Track) => void): TrackWriter {
  async function commitTrack(track: Track): Promise<void> {
    await writeTrack(storage, track)
    onWrite(track)
  }

  return {
    saveTrack: (track) => runExclusive(track.id, () => commitTrack(track)),
    updateTrack: (trackId, changes) =>
      runExclusive(trackId, async () => {
        const track = await readTrack(storage, trackId)
        if (!track) throw new Error(`no track has trackId ${trackId}`)
        await commitTrack({ ...track, ...changes })
      }),
  }
}

function createImmediateWriter(services: Services): TrackWriter {
  return createTrackWriter(services, (track) => publishTracks(services, [track]))
}

/** The track's files and active lyric must be written first. */
export function saveTrack(services: Services, track: Track): Promise<void> {
  return createImmediateWriter(services).saveTrack(track)
}

/** Rejects if the track has been deleted. */
export function updateTrack(
  services: Services,
  trackId: string,
  changes: TrackChanges
): Promise<void> {
  return createImmediateWriter(services).updateTrack(trackId, changes)
}

/**
 * Runs a job that writes many tracks, at a cost linear in their number: a write reaches storage at
 * once, and the store by the end of the job. `removeOrphans` does nothing meanwhile, because the
 * job writes files and lyrics before their tracks.
 */
export async function runTrackBatch<Result>(
  services: Services,
  job: (batch: TrackWriter) => Promise<Result>
): Promise<Result> {
  const publishBatch = (): void => publishTracks(services, [...unpublishedTracksById.values()])
  const batch = createTrackWriter(services, (track) => {
    unpublishedTracksById.set(track.id, track)
    const trackCount = useTracksStore.getState().tracksById.size
    if (unpublishedTracksById.size >= trackCount * BATCH_PUBLISH_FRACTION) publishBatch()
  })

  runningBatchCount += 1
  try {
    return await job(batch)
  } finally {
    runningBatchCount -= 1
    publishBatch()
  }
}

export function isTrackBatchRunning(): boolean {
  return runningBatchCount > 0
}

/** Removes what an interrupted import or deletion left. An unreadable track keeps its resources. */
export async function removeOrphans(services: Services): Promise<void> {
  if (!isTrackBatchRunning()) await removeResources(services, () => !isTrackBatchRunning())
}

/** Deletes the tracks with their lyrics and files, and stops at the first that fails. The sample is kept. */
export async function deleteTracks(services: Services, trackIds: readonly string[]): Promise<void> {
  const deletedIds = new Set<string>()
  try {
    for (const trackId of trackIds) {
      if (trackId === SAMPLE_TRACK_ID) continue
      await runExclusive(trackId, () => removeTrack(services.storage, trackId))
      unpublishedTracksById.delete(trackId)
      deletedIds.add(trackId)
    }
  } finally {
    // The player leaves a deleted track on this update, before its file is removed.
    useTracksStore.setState(({ tracksById, unavailableTrackIds }) => ({
      tracksById: new Map([...tracksById].filter(([trackId]) => !deletedIds.has(trackId))),
      unavailableTrackIds: new Set([...unavailableTrackIds].filter((id) => !deletedIds.has(id))),
    }))
    await removeResources(services, (trackId) => deletedIds.has(trackId))
  }
}
