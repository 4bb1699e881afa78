import { useSettingsStore } from "@/modules/settings-store/store"
import type { Playlist } from "@/services/audio-engine"
import type { Services } from "@/services/services"

import { useEqualizerStore } from "./store"

function markUnavailable(): void {
  useEqualizerStore.setState({ isAvailable: false })
}

/** A failure leaves playback alone, and is shown in the equalizer sheet. */
export async function attachEqualizer({ equalizer }: Services, playlist: Playlist): Promise<void> {
  useEqualizerStore.setState({ isAvailable: true })
  await equalizer.attach(playlist).catch(markUnavailable)
}

/** Applies the stored gains and each later change. Returns the function that stops this. */
export function startEqualizer({ equalizer }: Services): () => void {
  equalizer.setBandGains(useSettingsStore.getState().equalizerBandsDb).catch(markUnavailable)
  const removeFailureListener = equalizer.addFailureListener(markUnavailable)
  const unsubscribe = useSettingsStore.subscribe(({ equalizerBandsDb }, previous) => {
    if (equalizerBandsDb !== previous.equalizerBandsDb)
      equalizer.setBandGains(equalizerBandsDb).catch(markUnavailable)
  })
  return () => {
    removeFailureListener()
    unsubscribe()
  }
}
