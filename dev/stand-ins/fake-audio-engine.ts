import type { AudioMode } from "expo-audio"

import type { AudioEngine } from "@/services/audio-engine"

import { FakePlaylist, type FakePlaylistOptions } from "./fake-playlist"

export interface FakeAudioEngine extends AudioEngine {
  /** The most recently created playlist. */
  playlist: FakePlaylist | null
  audioMode: Partial<AudioMode>
  /** The duration of every playable file. */
  durationMs: number
  damagedUris: Set<string>
}

export function createFakeAudioEngine(platform: FakePlaylistOptions["platform"]): FakeAudioEngine {
  return {
    playlist: null,
    audioMode: {},
    durationMs: 90_000,
    damagedUris: new Set(),
    async setAudioMode(audioMode) {
      this.audioMode = audioMode
    },
    createPlaylist({ updateInterval = 500 }) {
      this.playlist = new FakePlaylist({
        platform,
        updateIntervalMs: updateInterval,
        getDurationMs: (uri) => (this.damagedUris.has(uri) ? null : this.durationMs),
      })
      return this.playlist
    },
  }
}
