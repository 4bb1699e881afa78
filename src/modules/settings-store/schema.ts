import { z } from "zod"

import { BAND_FREQUENCIES_HZ, MAX_GAIN_DB } from "../../../modules/equalizer/bands"

export const SYNC_OFFSET_RANGE_MS = { min: -500, max: 500, step: 10 }
export const SPEED_RANGE = { min: 0.5, max: 2, step: 0.05 }

export const syncOffsetSchema = z.int().min(SYNC_OFFSET_RANGE_MS.min).max(SYNC_OFFSET_RANGE_MS.max)

export const settingsSchema = z.object({
  uiLanguage: z.enum(["system", "en", "ja"]),
  theme: z.enum(["system", "light", "dark"]),
  lyricSize: z.enum(["small", "medium", "large"]),
  showFurigana: z.boolean(),
  showRomaji: z.boolean(),
  showTranslation: z.boolean(),
  advancedEnabled: z.boolean(),
  hasSeenDictionaryHint: z.boolean(),
  globalOffsetMs: syncOffsetSchema,
  librarySort: z.enum(["addedAt", "title", "artist", "album"]),
  speed: z.number().min(SPEED_RANGE.min).max(SPEED_RANGE.max),
  repeatMode: z.enum(["off", "all", "one"]),
  isShuffleEnabled: z.boolean(),
  equalizerBandsDb: z
    .array(z.number().min(-MAX_GAIN_DB).max(MAX_GAIN_DB))
    .length(BAND_FREQUENCIES_HZ.length),
})

export type Settings = z.infer<typeof settingsSchema>

export const DEFAULT_SETTINGS: Settings = {
  uiLanguage: "system",
  theme: "system",
  lyricSize: "medium",
  showFurigana: true,
  showRomaji: true,
  showTranslation: true,
  advancedEnabled: false,
  hasSeenDictionaryHint: false,
  globalOffsetMs: 0,
  librarySort: "addedAt",
  speed: 1,
  repeatMode: "off",
  isShuffleEnabled: false,
  equalizerBandsDb: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0],
}
