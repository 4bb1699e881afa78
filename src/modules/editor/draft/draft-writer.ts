import { type LineSplice, mergeSplices } from "@utaori/lyrics/edit"
import { sumBy } from "es-toolkit/math"
import { createStore } from "zustand"

import type { KeyValueStorage } from "@/services/key-value-storage"

import { removeDraft, writeDraftBase, writeJournalPage } from "./repository"
import type { DraftBase, DraftProgress } from "./schema"

const MAX_PAGE_LINE_COUNT = 4

/**
 * Stores a draft after every edit. The song is written once, and each edit then rewrites only the
 * last page of a journal, so that a write stays small in a song of any length.
 */
export class DraftWriter {
  /** `hasFailed` is true from a failed write until a later edit has repeated it successfully. */
  readonly statusStore = createStore(() => ({ hasFailed: false }))
  private readonly storage: KeyValueStorage
  private readonly trackId: string
  /** In write order. A record that changes again while it waits is written only once. */
  private readonly pendingWrites = new Map<number | "base", () => Promise<void>>()
  private isFlushing = false
  private pageIndex = 0
  private pageSplices: LineSplice[] = []

  constructor(storage: KeyValueStorage, trackId: string) {
    this.storage = storage
    this.trackId = trackId
  }

  startDraft(base: DraftBase): void {
    this.startPage(0)
    this.enqueueWrite("base", () => writeDraftBase(this.storage, this.trackId, base))
  }

  /** To continue a stored draft, pass its page count. */
  startPage(pageIndex: number): void {
    this.pageIndex = pageIndex
    this.pageSplices = []
  }

  appendEdit(splice: LineSplice, progress: DraftProgress): void {
    const lineCount = sumBy(this.pageSplices, ({ lines }) => lines.length)
    if (lineCount > MAX_PAGE_LINE_COUNT) this.startPage(this.pageIndex + 1)

    const { pageIndex, pageSplices } = this
    const lastSplice = pageSplices.at(-1)
    const mergedSplice = lastSplice && mergeSplices(lastSplice, splice)
    const splices = mergedSplice
      ? [...pageSplices.slice(0, -1), mergedSplice]
      : [...pageSplices, splice]
    this.pageSplices = splices
    this.enqueueWrite(pageIndex, () =>
      writeJournalPage(this.storage, this.trackId, pageIndex, { splices, progress })
    )
  }

  /** Never rejects: a draft that cannot be removed is offered again, which loses nothing. */
  async discardDraft(): Promise<void> {
    this.pendingWrites.clear()
    await removeDraft(this.storage, this.trackId).catch(() => undefined)
  }

  private enqueueWrite(key: number | "base", write: () => Promise<void>): void {
    this.pendingWrites.set(key, write)
    if (!this.isFlushing) void this.flushWrites()
  }

  private async flushWrites(): Promise<void> {
    this.isFlushing = true
    try {
      for (;;) {
        const [entry] = this.pendingWrites
        if (!entry) break
        const [key, write] = entry
        await write()
        if (this.pendingWrites.get(key) === write) this.pendingWrites.delete(key)
      }
      this.statusStore.setState({ hasFailed: false })
    } catch {
      this.statusStore.setState({ hasFailed: true })
    } finally {
      this.isFlushing = false
    }
  }
}
