import { parseLyricFile } from "@utaori/lyrics/formats"

import { queryClient } from "@/lib/query-client"
import { listKeys, removeRecord } from "@/lib/record-storage"
import { getLyricQueryKey } from "@/modules/lyrics/queries"
import { writeLyric } from "@/modules/lyrics/repository"
import { SAMPLE_LYRIC_ID } from "@/modules/lyrics/schema"
import { createLyric, getActiveLyricFields } from "@/modules/lyrics/versions"
import { saveTrack } from "@/modules/tracks/actions"
import { AUDIO_DIRECTORY, COVER_DIRECTORY } from "@/modules/tracks/resources"
import { getTrackDataKey, hasTrackRecord } from "@/modules/tracks/repository"
import { SAMPLE_TRACK_ID } from "@/modules/tracks/schema"
import { getTrack } from "@/modules/tracks/store"
import type { BundledAssetName } from "@/services/bundled-assets"
import { readFileBytes } from "@/services/file-store"
import type { Services } from "@/services/services"

import sampleMetadata from "../../../assets/sample/metadata.json"

const AUDIO_PATH = `${AUDIO_DIRECTORY}/${SAMPLE_TRACK_ID}.mp3`
const TEMPORARY_PATH = `${AUDIO_DIRECTORY}/source-${SAMPLE_TRACK_ID}`
const COVER_PATH = `${COVER_DIRECTORY}/${SAMPLE_TRACK_ID}.jpg`

/** Copies through a temporary file, so that a file at `path` is always complete. */
async function copyMissingAsset(
  services: Services,
  name: BundledAssetName,
  path: string
): Promise<void> {
  const { fileStore } = services
  if (fileStore.hasFile(path)) return
  await fileStore.copyFile(await services.getAssetUri(name), TEMPORARY_PATH)
  await fileStore.moveFile(fileStore.getUri(TEMPORARY_PATH), path)
}

async function copySampleFiles(services: Services): Promise<void> {
  await copyMissingAsset(services, "sample/cover.jpg", COVER_PATH)
  await copyMissingAsset(services, "sample/song.mp3", AUDIO_PATH)
}

async function writeSampleRecords(
  services: Services,
  addedAt: string = new Date().toISOString()
): Promise<void> {
  const lyricUri = await services.getAssetUri("sample/lyrics.alrc")
  const result = parseLyricFile(await readFileBytes(services.fileStore, lyricUri))
  if (!result.ok) throw new Error(`sample/lyrics.alrc is invalid: ${result.error.message}`)

  const origin = { source: "sample", format: "alrc" } as const
  const lyric = createLyric(SAMPLE_TRACK_ID, result.document, origin, SAMPLE_LYRIC_ID)
  await writeLyric(services.storage, lyric)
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
    ...getActiveLyricFields(lyric),
    addedAt,
  })
}

/** Adds the sample on first launch, and restores its files if they are missing. */
export async function installSampleTrack(services: Services): Promise<void> {
  await copySampleFiles(services)
  if (!(await hasTrackRecord(services.storage, SAMPLE_TRACK_ID))) await writeSampleRecords(services)
}

/** Restores the sample's tags, offset and lyrics, and deletes its other versions and its draft. */
export async function resetSampleTrack(services: Services): Promise<void> {
  await copySampleFiles(services)
  await writeSampleRecords(services, getTrack(SAMPLE_TRACK_ID)?.addedAt)
  for (const key of await listKeys(services.storage, getTrackDataKey(SAMPLE_TRACK_ID, ""))) {
    if (!key.endsWith(`:${SAMPLE_LYRIC_ID}`)) await removeRecord(services.storage, key)
  }
  await queryClient.invalidateQueries({
    queryKey: getLyricQueryKey(SAMPLE_TRACK_ID, SAMPLE_LYRIC_ID),
  })
}
