import { shuffle } from "es-toolkit/array"

import type { Track } from "@/modules/tracks/schema"

/** 1 is toward the next track and -1 toward the previous one. */
export type QueueDirection = 1 | -1

/** The order in which tracks play. It skips tracks that are deleted, missing or damaged. */
export class PlayQueue {
  private readonly getAvailableTrack: (trackId: string) => Track | undefined
  private readonly damagedTrackIds = new Set<string>()
  private trackIds: readonly string[] = []

  constructor(getAvailableTrack: (trackId: string) => Track | undefined) {
    this.getAvailableTrack = getAvailableTrack
  }

  /** A shuffled order starts with `currentTrackId`, so that every other track follows it. */
  reset(trackIds: readonly string[], currentTrackId: string, isShuffled: boolean): void {
    this.damagedTrackIds.clear()
    this.trackIds = isShuffled
      ? [currentTrackId, ...shuffle(trackIds.filter((trackId) => trackId !== currentTrackId))]
      : trackIds
  }

  markDamaged(trackId: string): void {
    this.damagedTrackIds.add(trackId)
  }

  getPlayableTrack(trackId: string): Track | undefined {
    return this.damagedTrackIds.has(trackId) ? undefined : this.getAvailableTrack(trackId)
  }

  /** Returns up to `count` playable tracks, nearest first. Wrapping can repeat them. */
  getAdjacentTracks(
    trackId: string,
    direction: QueueDirection,
    { count, isWrapping }: { count: number; isWrapping: boolean }
  ): Track[] {
    const { length } = this.trackIds
    const tracks: Track[] = []
    let index = this.trackIds.indexOf(trackId)
    let skippedCount = 0

    while (tracks.length < count && skippedCount < length) {
      index = isWrapping ? (index + direction + length) % length : index + direction
      const adjacentId = this.trackIds[index]
      if (adjacentId === undefined) break
      const track = this.getPlayableTrack(adjacentId)
      if (track) tracks.push(track)
      skippedCount = track ? 0 : skippedCount + 1
    }
    return tracks
  }

  /** Wraps around at either end. */
  getNearestTrack(trackId: string, direction: QueueDirection): Track | undefined {
    return this.getAdjacentTracks(trackId, direction, { count: 1, isWrapping: true })[0]
  }
}
