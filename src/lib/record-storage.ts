import { chunk } from "es-toolkit/array"
import { z } from "zod"

import type { KeyValueStorage } from "@/services/key-value-storage"

import { createKeyedMutex } from "./keyed-mutex"

const FORMAT_VERSION = 1
/** Android's cursor window cannot read back a row of about 2 MB. */
const MAX_RECORD_BYTES = 1.5 * 1024 * 1024
/** On a phone, AsyncStorage's multiGet removes duplicate keys in quadratic time. */
const MAX_KEYS_PER_READ = 250

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), data: z.unknown() })
const runExclusive = createKeyedMutex()

export class RecordTooLargeError extends Error {}

export interface RecordList<Data> {
  records: Data[]
  /** Keys whose values failed validation. Their values stay in storage. */
  unreadableKeys: string[]
}

export function parseRecord<Data>(json: string, schema: z.ZodType<Data>): Data {
  return schema.parse(envelopeSchema.parse(JSON.parse(json)).data)
}

/** Resolves to null if `key` is absent, and rejects if its value fails validation. */
export async function readRecord<Data>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Data>
): Promise<Data | null> {
  const json = await storage.getItem(key)
  return json === null ? null : parseRecord(json, schema)
}

export async function listKeys(storage: KeyValueStorage, keyPrefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix))
}

/** Reads every record whose key starts with `keyPrefix`. An invalid record hides no other. */
export async function readRecords<Data>(
  storage: KeyValueStorage,
  keyPrefix: string,
  schema: z.ZodType<Data>
): Promise<RecordList<Data>> {
  const result: RecordList<Data> = { records: [], unreadableKeys: [] }
  for (const keys of chunk(await listKeys(storage, keyPrefix), MAX_KEYS_PER_READ)) {
    for (const [key, json] of await storage.multiGet(keys)) {
      try {
        if (json !== null) result.records.push(parseRecord(json, schema))
      } catch {
        result.unreadableKeys.push(key)
      }
    }
  }
  return result
}

/** Validates `data` first, so that a record is written only if it can be read back. */
export async function writeRecord<Data>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Data>,
  data: Data
): Promise<void> {
  const json = JSON.stringify({ formatVersion: FORMAT_VERSION, data: schema.parse(data) })
  const sizeBytes = new TextEncoder().encode(json).length
  if (sizeBytes > MAX_RECORD_BYTES) {
    throw new RecordTooLargeError(
      `record ${key} must be at most ${MAX_RECORD_BYTES} bytes, received ${sizeBytes}`
    )
  }
  await runExclusive(key, () => storage.setItem(key, json))
}

export function removeRecord(storage: KeyValueStorage, key: string): Promise<void> {
  return runExclusive(key, () => storage.removeItem(key))
}
