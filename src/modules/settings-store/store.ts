import { create } from "zustand"

import { DEFAULT_SETTINGS, type Settings } from "./schema"

export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS)
