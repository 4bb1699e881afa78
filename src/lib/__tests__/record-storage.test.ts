import { expect, it } from "vitest"
import { z } from "zod"

import { createInMemoryStorage } from "../../../dev/stand-ins/in-memory-storage"
import { readRecord, readRecords, RecordTooLargeError, writeRecord } from "../record-storage"

const schema = z.string()

it.each([
  ["invalid JSON", "{"],
  ["a value of another type", '{"formatVersion":1,"data":3}'],
  ["an unknown format version", '{"formatVersion":2,"data":"x"}'],
])("reports a record with %s and reads the others", async (_name, json) => {
  const storage = createInMemoryStorage()
  await storage.setItem("item:a", json)
  await writeRecord(storage, "item:b", schema, "kite")

  expect(await readRecords(storage, "item:", schema)).toEqual({
    records: ["kite"],
    unreadableKeys: ["item:a"],
  })
})

it("measures the size limit in UTF-8 bytes", async () => {
  const write = writeRecord(createInMemoryStorage(), "item", schema, "空".repeat(600_000))

  await expect(write).rejects.toThrow(RecordTooLargeError)
})

it("applies concurrent writes to one key in call order", async () => {
  const storage = createInMemoryStorage()
  const { setItem } = storage
  const delaysMs = [20, 0]
  storage.setItem = (key, value) =>
    new Promise((resolve) => setTimeout(resolve, delaysMs.shift())).then(() => setItem(key, value))

  await Promise.all(["first", "second"].map((value) => writeRecord(storage, "item", schema, value)))

  expect(await readRecord(storage, "item", schema)).toBe("second")
})

it("reads more records than one multiGet call takes", async () => {
  const storage = createInMemoryStorage()
  const values = Array.from({ length: 600 }, (_, index) => String(index))
  for (const value of values) await writeRecord(storage, `item:${value}`, schema, value)

  expect((await readRecords(storage, "item:", schema)).records).toEqual(values)
})
