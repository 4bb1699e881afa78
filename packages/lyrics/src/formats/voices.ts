import { type Voice, VOICES } from "../model"

/** Returns a function that gives singer ids voices in order of first use, cycling after the last. */
export function createVoiceAllocator(voices: readonly Voice[] = VOICES): (id: string) => Voice {
  const voiceById = new Map<string, Voice>()
  return (id) => {
    const voice = voiceById.get(id) ?? voices[voiceById.size % voices.length] ?? 1
    voiceById.set(id, voice)
    return voice
  }
}
