import { assertBandGains } from "../../modules/equalizer/bands"
import type { Equalizer } from "../../modules/equalizer/types"

export interface FakeEqualizer extends Equalizer {
  attachedPlaylist: object | null
  gainsDb: readonly number[]
  canAttach: boolean
  latencyMs: number
  emitFailure(): void
}

/** Records its calls and does not change the sound. */
export function createFakeEqualizer(): FakeEqualizer {
  const failureListeners = new Set<() => void>()
  return {
    attachedPlaylist: null,
    gainsDb: [],
    canAttach: true,
    latencyMs: 0,
    getLatencyMs() {
      return this.latencyMs
    },
    async attach(playlist) {
      if (!this.canAttach) throw new Error("canAttach is false")
      this.attachedPlaylist = playlist
    },
    async setBandGains(gainsDb) {
      assertBandGains(gainsDb)
      this.gainsDb = gainsDb
    },
    addFailureListener(listener) {
      failureListeners.add(listener)
      return () => failureListeners.delete(listener)
    },
    emitFailure: () => failureListeners.forEach((listener) => listener()),
  }
}
