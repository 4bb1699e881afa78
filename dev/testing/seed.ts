import { getLyricTiming } from "@utaori/lyrics"
import { parseLyricText } from "@utaori/lyrics/formats"

import { writeLyric } from "@/modules/lyrics/repository"
import { writeTrack } from "@/modules/tracks/repository"
import type { Track } from "@/modules/tracks/schema"
import type { Services } from "@/services/services"

export function createTrack(id: string, overrides: Partial<Track> = {}): Track {
  return {
    id,
    title: `Title ${id}`,
    artist: `Artist ${id}`,
    album: null,
    trackNumber: null,
    durationMs: 90_000,
    fileUri: `audio/${id}.mp3`,
    coverUri: null,
    originalFileName: `${id}.mp3`,
    sourceHash: `hash-${id}`,
    isSample: false,
    syncOffsetMs: null,
    activeLyricId: null,
    lyricTiming: "none",
    addedAt: "2027-01-01T00:00:00.000Z",
    ...overrides,
  }
}

/** Stores a track with its audio file, as an earlier launch would have. Call it before start-up. */
export async function seedTrack(
  services: Services,
  id: string,
  { lyricText, ...overrides }: Partial<Track> & { lyricText?: string } = {}
) {
  const track = createTrack(id, overrides)
  if (lyricText !== undefined) {
    const result = parseLyricText(lyricText)
    if (!result.ok) throw new Error(`lyricText is invalid: ${result.error.message}`)
    const { language, lines } = result.document
    track.activeLyricId = `${id}lyric`
    track.lyricTiming = getLyricTiming(lines)
    await writeLyric(services.storage, {
      id: track.activeLyricId,
      trackId: id,
      format: "lrc",
      timing: track.lyricTiming,
      source: "imported",
      updatedAt: track.addedAt,
      language,
      lines,
    })
  }
  await services.fileStore.writeFile(track.fileUri, new Uint8Array(1))
  await writeTrack(services.storage, track)
  return track
}
