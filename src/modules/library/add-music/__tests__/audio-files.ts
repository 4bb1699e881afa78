import { useTracksStore } from "@/modules/tracks/store"
import { loadTracks } from "@/modules/tracks/actions"

import { createTestServices, readProjectFile } from "../../../../../dev/testing/test-services"
import { importAudioFiles } from "../import-files"

export function readFixture(name) {
  return { name, content: readProjectFile(`dev/testing/fixtures/audio/${name}`) }
}

export function readSeekTableFixture(name) {
  return {
    name,
    content: readProjectFile(`src/modules/tracks/seek-table/__tests__/fixtures/${name}`),
  }
}

/** Concatenates byte arrays and Latin-1 strings. */
export function joinBytes(...parts) {
  return new Uint8Array(Buffer.concat(parts.map((part) => Buffer.from(part, "latin1"))))
}

function encodeUint32(value, bitsPerByte) {
  return [3, 2, 1, 0].map((index) => (value >> (index * bitsPerByte)) & (2 ** bitsPerByte - 1))
}

/** Creates an MP3 whose ID3v2.3 tag has the given raw frame bodies. */
export function createTaggedMp3(bodiesByFrameId) {
  const frames = joinBytes(
    ...Object.entries(bodiesByFrameId).map(([frameId, body]) =>
      joinBytes(frameId, encodeUint32(body.length, 8), "\0\0", body)
    )
  )
  const tag = joinBytes("ID3\x03\0\0", encodeUint32(frames.length, 7), frames)
  return { name: "song.mp3", content: joinBytes(tag, readFixture("untagged.mp3").content) }
}

export async function createEmptyLibrary(platform = "ios") {
  const services = createTestServices(platform)
  await loadTracks(services)
  return services
}

export async function addFiles(services, files, options = {}) {
  services.filePicker.nextFiles = [...files]
  return importAudioFiles(services, await services.filePicker.pickFiles(), options)
}

export function listTracks() {
  return [...useTracksStore.getState().tracksById.values()]
}

/** Adds one file to an empty library. */
export async function addFile(file, platform = "ios") {
  const services = await createEmptyLibrary(platform)
  const summary = await addFiles(services, [file])
  return { services, summary, track: listTracks()[0] }
}

export function listStoredPaths({ fileStore }) {
  return [...fileStore.listFiles("audio"), ...fileStore.listFiles("covers")]
}

export function readStoredFile({ fileStore }, path) {
  return fileStore.bytesByUri.get(fileStore.getUri(path))
}
