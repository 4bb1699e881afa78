import { create } from "zustand"

import type { MatchRow } from "./match-rows"

export interface MatchJob {
  kind: "reading" | "importing"
  totalCount: number
}

interface LyricMatchingState {
  rows: readonly MatchRow[]
  /** The running job. A job stops after its current file once this no longer refers to it. */
  job: MatchJob | null
  completedCount: number
  isStopRequested: boolean
}

export const useLyricMatchingStore = create<LyricMatchingState>(() => ({
  rows: [],
  job: null,
  completedCount: 0,
  isStopRequested: false,
}))

/** Stops the running job and releases the files' content. */
export function resetLyricMatching(): void {
  useLyricMatchingStore.setState(useLyricMatchingStore.getInitialState())
}
