import { readRecords, writeRecord } from "@/lib/record-storage"
import type { KeyValueStorage } from "@/services/key-value-storage"

import { type Settings, settingsSchema } from "./schema"

// Each setting has its own record, so a default is never stored and never overwrites anything.
const KEY_PREFIX = "setting:"
const partialSettingsSchema = settingsSchema.partial()

/** Reads the settings that the user has chosen. */
export async function readSettings(
  storage: KeyValueStorage
): Promise<{ settings: Partial<Settings>; unreadableKeys: string[] }> {
  const { records, unreadableKeys } = await readRecords(storage, KEY_PREFIX, partialSettingsSchema)
  return { settings: Object.assign({}, ...records), unreadableKeys }
}

export function writeSetting<Name extends keyof Settings>(
  storage: KeyValueStorage,
  name: Name,
  value: Settings[Name]
): Promise<void> {
  return writeRecord(storage, KEY_PREFIX + name, partialSettingsSchema, { [name]: value })
}
