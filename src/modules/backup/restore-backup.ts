import { writeLyricIfValid } from "@/modules/lyrics/repository"
import { saveSetting } from "@/modules/settings-store/actions"
import { runTrackBatch, type TrackWriter } from "@/modules/tracks/actions"
import type { KeyValueStorage } from "@/services/key-value-storage"
import type { Services } from "@/services/services"

import { type Backup, readBackupLyrics } from "./open-backup"
import {
  countAdditions,
  planRestore,
  type RestoreCounts,
  type TrackAdditions,
  type TrackPlan,
} from "./restore-plan"
import { restoreTrack, type WrittenLyric } from "./restore-track"

export interface RestoreSummary extends RestoreCounts {
  outcome: "completed" | "stopped" | "failed"
  /** Tracks and versions that the backup lists, but that are invalid or absent in it. */
  damagedCount: number
}

interface RestoreOptions {
  /** Receives the completed part, in 0..1. */
  onProgress?: (fraction: number) => void
  /** Stops the restore after the current track. */
  signal?: AbortSignal
}

interface PendingTrack {
  plan: TrackPlan
  missingLyricIds: Set<string>
  writtenLyrics: WrittenLyric[]
}

/** Writes each track as soon as its lyrics are written, and yields what that added. */
async function* restoreTracks(
  storage: KeyValueStorage,
  batch: TrackWriter,
  backup: Backup,
  plans: readonly TrackPlan[]
): AsyncGenerator<TrackAdditions | null> {
  const pendingBySourceId = new Map<string, PendingTrack>()
  for (const plan of plans) {
    const missingLyricIds = new Set(plan.lyricIds)
    if (missingLyricIds.size === 0) yield await restoreTrack(storage, batch, plan, [])
    else pendingBySourceId.set(plan.source.id, { plan, missingLyricIds, writtenLyrics: [] })
  }

  for await (const lyric of readBackupLyrics(backup)) {
    if (pendingBySourceId.size === 0) return
    const pending = pendingBySourceId.get(lyric.trackId)
    if (!pending?.missingLyricIds.has(lyric.id)) continue

    const { plan, missingLyricIds, writtenLyrics } = pending
    if (!(await writeLyricIfValid(storage, { ...lyric, trackId: plan.trackId }))) continue
    writtenLyrics.push({ id: lyric.id, timing: lyric.timing })
    missingLyricIds.delete(lyric.id)
    if (missingLyricIds.size > 0) continue
    pendingBySourceId.delete(lyric.trackId)
    yield await restoreTrack(storage, batch, plan, writtenLyrics)
  }

  // Each of these has a damaged or absent version.
  for (const { plan, writtenLyrics } of pendingBySourceId.values()) {
    yield await restoreTrack(storage, batch, plan, writtenLyrics)
  }
}

/**
 * Adds what `backup` has and this phone lacks. A failed read or write ends it with the outcome
 * "failed". The library is consistent at every step, and another run adds the rest.
 */
export async function restoreBackup(
  services: Services,
  backup: Backup,
  { onProgress, signal }: RestoreOptions = {}
): Promise<RestoreSummary> {
  const { storage } = services
  const additions: TrackAdditions[] = []
  let settingCount = 0

  function createSummary(outcome: RestoreSummary["outcome"]): RestoreSummary {
    return { ...countAdditions(additions, settingCount), outcome, damagedCount: 0 }
  }

  async function restoreAll(batch: TrackWriter): Promise<RestoreSummary> {
    const plan = await planRestore(storage, backup)
    for await (const addition of restoreTracks(storage, batch, backup, plan.tracks)) {
      if (addition) additions.push(addition)
      onProgress?.(additions.length / plan.tracks.length)
      if (signal?.aborted) return createSummary("stopped")
    }
    for (const { name, value } of plan.settings) {
      await saveSetting(services, name, value)
      settingCount += 1
    }

    const summary = createSummary("completed")
    const damagedLyricCount = countAdditions(plan.tracks, 0).lyricCount - summary.lyricCount
    const damagedTrackCount = backup.header.trackCount - backup.tracks.length
    return { ...summary, damagedCount: damagedLyricCount + damagedTrackCount }
  }

  return runTrackBatch(services, restoreAll).catch(() => createSummary("failed"))
}
