import type { TimeInterval } from "@utaori/lyrics/timeline"
import { create } from "zustand"

import type { WordSelection } from "@/modules/lyrics/pane/pane-options"

import type { SourceLanguage } from "./translation-url"

/** The times are display times, as in the lyrics. */
export interface LineLoop extends TimeInterval {
  trackId: string
  lineIndex: number
}

interface DictionaryState {
  /** The word of the open dictionary sheet. */
  selectedWord: (WordSelection & { trackId: string }) | null
  lineLoop: LineLoop | null
  /** What Translate on web was last opened with. */
  translationSource: { text: string; language: SourceLanguage } | null
}

export const useDictionaryStore = create<DictionaryState>(() => ({
  selectedWord: null,
  lineLoop: null,
  translationSource: null,
}))

export function useSelectedWord(trackId: string): WordSelection | null {
  return useDictionaryStore(({ selectedWord }) =>
    selectedWord?.trackId === trackId ? selectedWord : null
  )
}
