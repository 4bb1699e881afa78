import { create } from "zustand"

import type { ImportProgress, ImportSummary } from "./import-files"

interface ImportState {
  /** Set from the opening of the picker to the end of the import. */
  abortController: AbortController | null
  progress: ImportProgress | null
  isCancelling: boolean
  /** A summary with failures. It waits for the Library, so that it interrupts no other screen. */
  unseenSummary: ImportSummary | null
}

export const useImportStore = create<ImportState>(() => ({
  abortController: null,
  progress: null,
  isCancelling: false,
  unseenSummary: null,
}))

export function useIsImporting(): boolean {
  return useImportStore((state) => state.progress !== null)
}
