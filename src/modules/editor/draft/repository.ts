import type { LyricLine } from "@utaori/lyrics"
import { applySplice } from "@utaori/lyrics/edit"
import { isEqual } from "es-toolkit/predicate"

import { createKeyedMutex } from "@/lib/keyed-mutex"
import { listKeys, readRecord, removeRecord, writeRecord } from "@/lib/record-storage"
import { getTrackDataKey } from "@/modules/tracks/repository"
import type { KeyValueStorage } from "@/services/key-value-storage"

import {
  type DraftBase,
  draftBaseSchema,
  type DraftProgress,
  type JournalPage,
  journalPageSchema,
} from "./schema"

export interface TimingDraft {
  kind: "lines"
  language: string
  lines: LyricLine[]
  /** Absent if the lyrics were typed but not yet edited. */
  progress?: DraftProgress
  pageCount: number
}

export type Draft = TimingDraft | Extract<DraftBase, { kind: "text" }>

/** A draft spans several keys, so each operation on it holds its track's lock. */
const runExclusive = createKeyedMutex()

function getBaseKey(trackId: string): string {
  return getTrackDataKey(trackId, "draft")
}

function getPageKeyPrefix(trackId: string): string {
  return `${getBaseKey(trackId)}:`
}

async function readPages(storage: KeyValueStorage, trackId: string): Promise<JournalPage[]> {
  const pages: JournalPage[] = []
  for (;;) {
    const key = `${getPageKeyPrefix(trackId)}${pages.length}`
    const page = await readRecord(storage, key, journalPageSchema)
    if (!page) return pages
    pages.push(page)
  }
}

async function removePages(storage: KeyValueStorage, trackId: string): Promise<void> {
  const keys = await listKeys(storage, getPageKeyPrefix(trackId))
  await Promise.all(keys.map((key) => removeRecord(storage, key)))
}

/** Resolves to null unless the track has unsaved work. Rejects if a record is unreadable. */
export function readDraft(storage: KeyValueStorage, trackId: string): Promise<Draft | null> {
  return runExclusive(trackId, async () => {
    const base = await readRecord(storage, getBaseKey(trackId), draftBaseSchema)
    if (base?.kind !== "lines") return base

    const pages = await readPages(storage, trackId)
    const lines = pages.flatMap((page) => page.splices).reduce(applySplice, base.lines)
    const progress = pages.at(-1)?.progress
    const language = progress?.language ?? base.language
    const isUnsaved = base.isUnsaved || language !== base.language || !isEqual(lines, base.lines)
    return isUnsaved ? { kind: "lines", language, lines, progress, pageCount: pages.length } : null
  })
}

/** Starts a new draft. Earlier pages are removed first, so that none can apply to the new base. */
export function writeDraftBase(
  storage: KeyValueStorage,
  trackId: string,
  base: DraftBase
): Promise<void> {
  return runExclusive(trackId, async () => {
    if (base.kind === "lines") await removePages(storage, trackId)
    await writeRecord(storage, getBaseKey(trackId), draftBaseSchema, base)
  })
}

export function writeJournalPage(
  storage: KeyValueStorage,
  trackId: string,
  pageIndex: number,
  page: JournalPage
): Promise<void> {
  const key = `${getPageKeyPrefix(trackId)}${pageIndex}`
  return runExclusive(trackId, () => writeRecord(storage, key, journalPageSchema, page))
}

export function removeDraft(storage: KeyValueStorage, trackId: string): Promise<void> {
  return runExclusive(trackId, async () => {
    await removeRecord(storage, getBaseKey(trackId))
    await removePages(storage, trackId)
  })
}
