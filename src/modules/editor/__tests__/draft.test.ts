import { applySplice, createLine, replaceLine, stampWord } from "@utaori/lyrics/edit"
import { setImmediate } from "node:timers/promises"
import { expect, it, vi } from "vitest"

import { createInMemoryStorage } from "../../../../dev/stand-ins/in-memory-storage"
import { DraftWriter } from "../draft/draft-writer"
import { readDraft } from "../draft/repository"

const PROGRESS = { language: "en", mode: "word", cursor: { lineIndex: 0, wordIndex: 1 } }

/** In-memory storage settles in microtasks, so each `setImmediate` waits for all writes. */
async function startDraft(lineCount, storage = createInMemoryStorage()) {
  const writer = new DraftWriter(storage, "kite")
  const draft = {
    storage,
    writer,
    lines: Array.from({ length: lineCount }, () => createLine("red kite", 1)),
    async applyEdit(splice) {
      draft.lines = applySplice(draft.lines, splice)
      draft.writer.appendEdit(splice, PROGRESS)
      await setImmediate()
    },
    async tapLines(startIndex, endIndex) {
      for (let index = startIndex * 2; index < endIndex * 2; index++) {
        const position = { lineIndex: Math.floor(index / 2), wordIndex: index % 2 }
        await draft.applyEdit(stampWord(draft.lines, position, index * 500).splice)
      }
    },
  }
  writer.startDraft({ kind: "lines", language: "en", lines: draft.lines, isUnsaved: false })
  await setImmediate()
  return draft
}

it("restores every edit and the cursor from a journal of several pages", async () => {
  const draft = await startDraft(30)

  await draft.tapLines(0, 20)
  await draft.applyEdit({ startIndex: 3, deleteCount: 1, lines: [] })

  const storedDraft = await readDraft(draft.storage, "kite")
  expect(storedDraft).toMatchObject({ lines: draft.lines, progress: PROGRESS })
  expect(storedDraft.pageCount).toBeGreaterThan(1)
})

it("continues a stored draft", async () => {
  const draft = await startDraft(30)
  await draft.tapLines(0, 8)

  draft.writer = new DraftWriter(draft.storage, "kite")
  draft.writer.startPage((await readDraft(draft.storage, "kite")).pageCount)
  await draft.tapLines(8, 16)

  expect((await readDraft(draft.storage, "kite")).lines).toEqual(draft.lines)
})

it("offers no draft after every edit was undone", async () => {
  const draft = await startDraft(1)
  const [originalLine] = draft.lines
  await draft.tapLines(0, 1)

  await draft.applyEdit(replaceLine(0, originalLine))

  expect(await readDraft(draft.storage, "kite")).toBeNull()
})

it("applies no page of an earlier draft to a new one", async () => {
  const { storage, tapLines } = await startDraft(30)
  await tapLines(0, 20)

  const draft = await startDraft(30, storage)
  await draft.tapLines(0, 1)

  expect((await readDraft(storage, "kite")).lines).toEqual(draft.lines)
})

it("writes the same for a tap in a 600-line song as in a 60-line song", async () => {
  async function recordWrites(lineCount) {
    const draft = await startDraft(lineCount)
    const setItem = vi.spyOn(draft.storage, "setItem")
    await draft.tapLines(0, 50)
    return setItem.mock.calls
  }

  const writes = await recordWrites(600)

  expect(writes).toEqual(await recordWrites(60))
  expect(Math.max(...writes.map(([, json]) => json.length))).toBeLessThan(2000)
})

it("reports failed writes, and repeats them with the next edit", async () => {
  const draft = await startDraft(30)
  const setItem = vi.spyOn(draft.storage, "setItem").mockRejectedValue(new Error("disk is full"))
  await draft.tapLines(0, 12)
  expect(draft.writer.statusStore.getState().hasFailed).toBe(true)

  setItem.mockRestore()
  await draft.tapLines(12, 13)

  expect(draft.writer.statusStore.getState().hasFailed).toBe(false)
  expect((await readDraft(draft.storage, "kite")).lines).toEqual(draft.lines)
})

it("leaves no key behind when discarded during a write", async () => {
  const draft = await startDraft(30)
  await draft.tapLines(0, 12)

  draft.writer.appendEdit(replaceLine(0, draft.lines[1]), PROGRESS)
  draft.writer.appendEdit(replaceLine(1, draft.lines[2]), PROGRESS)
  await draft.writer.discardDraft()
  await setImmediate()

  expect(await draft.storage.getAllKeys()).toEqual([])
})
