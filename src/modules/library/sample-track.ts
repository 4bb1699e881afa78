import { parseLyricFile } from "@utaori/lyrics/formats"

import { writeLyric } from "@/modules/lyrics/repository"
import { createLyric } from "@/modules/lyrics/versions"
import { saveTrack } from "@/modules/tracks/actions"
import { AUDIO_DIRECTORY, COVER_DIRECTORY } from "@/modules/tracks/resources"
import { hasTrackRecord } from "@/modules/tracks/repository"
import { SAMPLE_TRACK_ID } from "@/modules/tracks/schema"
import type { BundledAssetName } from "@/services/bundled-assets"
import { readFileBytes } from "@/services/file-store"
import type { Services } from "@/services/services"

import sampleMetadata from "../../../assets/sample/metadata.json"

const SAMPLE_LYRIC_ID = "sample"
const AUDIO_PATH = `${AUDIO_DIRECTORY}/${SAMPLE_TRACK_ID}.mp3`
const COVER_PATH = `${COVER_DIRECTORY}/${SAMPLE_TRACK_ID}.jpg`

async function copyAsset(services: Services, name: BundledAssetName, path: string): Promise<void> {
  await services.fileStore.copyFile(await services.getAssetUri(name), path)
}

async function writeSampleRecords(services: Services): Promise<void> {
  const lyricUri = await services.getAssetUri("sample/lyrics.alrc")
  const result = parseLyricFile(await readFileBytes(services.fileStore, lyricUri))
  if (!result.ok) throw new Error(`sample/lyrics.alrc is invalid: ${result.error.message}`)

  const lyric = createLyric(SAMPLE_TRACK_ID, result.document, { source: "sample", format: "alrc" })
  await writeLyric(services.storage, { ...lyric, id: SAMPLE_LYRIC_ID })
  await saveTrack(services, {
    ...sampleMetadata,
    id: SAMPLE_TRACK_ID,
    trackNumber: null,
    fileUri: AUDIO_PATH,
    coverUri: COVER_PATH,
    originalFileName: `${sampleMetadata.title}.mp3`,
    sourceHash: SAMPLE_TRACK_ID,
    isSample: true,
    syncOffsetMs: null,
    activeLyricId: SAMPLE_LYRIC_ID,
    lyricTiming: lyric.timing,
    addedAt: new Date().toISOString(),
  })
}

/** Adds the sample on first launch, and restores its files if they are missing. */
export async function installSampleTrack(services: Services): Promise<void> {
  const isInstalled = await hasTrackRecord(services.storage, SAMPLE_TRACK_ID)
  if (isInstalled && services.fileStore.hasFile(AUDIO_PATH)) return

  await copyAsset(services, "sample/cover.jpg", COVER_PATH)
  await copyAsset(services, "sample/song.mp3", AUDIO_PATH)
  if (!isInstalled) await writeSampleRecords(services)
}
