import type { Services } from "@/services/services"

import { readSettings, writeSetting } from "./repository"
import { DEFAULT_SETTINGS, type Settings } from "./schema"
import { useSettingsStore } from "./store"

/** Resolves to the keys of the records that failed validation. */
export async function loadSettings({ storage }: Services): Promise<string[]> {
  const { settings, unreadableKeys } = await readSettings(storage)
  useSettingsStore.setState({ ...DEFAULT_SETTINGS, ...settings })
  return unreadableKeys
}

/** Applies `value` at once, so that a slider stays responsive, and then stores it. */
export function saveSetting<Name extends keyof Settings>(
  { storage }: Services,
  name: Name,
  value: Settings[Name]
): Promise<void> {
  useSettingsStore.setState({ [name]: value })
  return writeSetting(storage, name, value)
}
