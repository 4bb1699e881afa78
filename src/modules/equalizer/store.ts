import { create } from "zustand"

/** The band gains are a setting. This is only whether the effect is applied to the audio. */
export const useEqualizerStore = create(() => ({ isAvailable: true }))
