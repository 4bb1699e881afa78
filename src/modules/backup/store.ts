import { create } from "zustand"

import type { Backup } from "./open-backup"
import type { RestoreSummary } from "./restore-backup"
import type { RestoreCounts } from "./restore-plan"

export type RestoreStep = { backup: Backup } & (
  | { name: "preview"; counts: RestoreCounts }
  | { name: "progress"; counts: RestoreCounts; controller: AbortController }
  | { name: "summary"; counts: RestoreSummary }
)

interface BackupState {
  /** Work during which no dialog is open. */
  activity: "backingUp" | "opening" | null
  /** The content of the restore dialog. */
  restoreStep: RestoreStep | null
  /** An integer, so that a large backup causes at most 100 renders. */
  percentage: number
}

export const useBackupStore = create<BackupState>(() => ({
  activity: null,
  restoreStep: null,
  percentage: 0,
}))

export function reportProgress(fraction: number): void {
  useBackupStore.setState({ percentage: Math.floor(fraction * 100) })
}

/** Closes the restore dialog and its file. */
export function resetBackupState(): void {
  useBackupStore.getState().restoreStep?.backup.reader.close()
  useBackupStore.setState(useBackupStore.getInitialState())
}
