import { importAudioFiles } from "@/modules/library/add-music/import-files"
import { importLyricFile } from "@/modules/lyrics/lyric-file"
import { readLyric, readTrackLyrics } from "@/modules/lyrics/repository"
import { loadSettings } from "@/modules/settings-store/actions"
import { loadTracks } from "@/modules/tracks/actions"
import { getTrack, useTracksStore } from "@/modules/tracks/store"

import { seedTrack } from "../../../../dev/testing/seed"
import { createTestServices, readProjectFile } from "../../../../dev/testing/test-services"
import { shareBackup } from "../create-backup"
import { openBackup } from "../open-backup"
import { restoreBackup } from "../restore-backup"

/** `tracksById` holds the options of `seedTrack`. The stores then refer to this phone. */
export async function startPhone(tracksById = {}) {
  const services = createTestServices()
  for (const [id, options] of Object.entries(tracksById)) await seedTrack(services, id, options)
  await loadTracks(services)
  await loadSettings(services)
  return services
}

/** Adds an audio fixture as Add music does, and resolves to the id of the phone's first track. */
export async function addAudioFile(services, name) {
  const content = readProjectFile(`dev/testing/fixtures/audio/${name}`)
  services.filePicker.nextFiles = [{ name, content }]
  await importAudioFiles(services, await services.filePicker.pickFiles({}))
  return [...useTracksStore.getState().tracksById.keys()][0]
}

export function addVersion(services, trackId, lyricText) {
  return importLyricFile(services, trackId, new TextEncoder().encode(lyricText))
}

export async function createBackupText(services) {
  await shareBackup(services)
  return services.shareSheet.sharedFiles.at(-1).content
}

export async function openBackupContent(services, content) {
  services.filePicker.nextFiles = [{ name: "backup.jsonl", content }]
  const [{ uri }] = await services.filePicker.pickFiles({})
  return openBackup(services.fileStore, uri)
}

export async function restoreText(services, text, options) {
  return restoreBackup(services, await openBackupContent(services, text), options)
}

export async function readActiveText(services, trackId) {
  const lyric = await readLyric(services.storage, trackId, getTrack(trackId).activeLyricId)
  return lyric.lines[0].text
}

export async function readVersionTexts(services, trackId) {
  const { lyrics } = await readTrackLyrics(services.storage, trackId)
  return lyrics.map((lyric) => lyric.lines[0].text).sort()
}
