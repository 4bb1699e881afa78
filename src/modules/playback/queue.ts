import { shuffle } from "es-toolkit/array"

/** 1 is toward the next track and -1 toward the previous one. */
export type QueueDirection = 1 | -1

interface AdjacentTracksQuery<Item> {
  currentTrackId: string
  direction: QueueDirection
  count: number
  isWrapping: boolean
  /** Returns undefined for a track that must be skipped. */
  getPlayableTrack: (trackId: string) => Item | undefined
}

/** Returns up to `count` playable tracks, nearest first. A wrapping queue can repeat them. */
export function getAdjacentTracks<Item>(
  trackIds: readonly string[],
  { currentTrackId, direction, count, isWrapping, getPlayableTrack }: AdjacentTracksQuery<Item>
): Item[] {
  const tracks: Item[] = []
  let index = trackIds.indexOf(currentTrackId)
  let skippedCount = 0

  while (tracks.length < count && skippedCount < trackIds.length) {
    index = isWrapping ? (index + direction + trackIds.length) % trackIds.length : index + direction
    const trackId = trackIds[index]
    if (trackId === undefined) break
    const track = getPlayableTrack(trackId)
    if (track) tracks.push(track)
    skippedCount = track ? 0 : skippedCount + 1
  }
  return tracks
}

export function shuffleQueue(trackIds: readonly string[], firstTrackId: string): string[] {
  return [firstTrackId, ...shuffle(trackIds.filter((trackId) => trackId !== firstTrackId))]
}
