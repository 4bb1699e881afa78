import { useServices } from "@/services/services"
import { reportFailure } from "@/ui/toast"

import { saveSetting } from "./actions"
import type { Settings } from "./schema"
import { useSettingsStore } from "./store"

/** Returns a setting and its setter, which shows an error toast if the value cannot be stored. */
export function useSetting<Name extends keyof Settings>(
  name: Name
): [Settings[Name], (value: Settings[Name]) => void] {
  const services = useServices()
  const value = useSettingsStore((settings) => settings[name])
  return [value, (newValue) => reportFailure(saveSetting(services, name, newValue))]
}
