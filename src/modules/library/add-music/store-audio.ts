import { AUDIO_DIRECTORY, COVER_DIRECTORY } from "@/modules/tracks/resources"
import type { Track } from "@/modules/tracks/schema"
import type { PickedFile } from "@/services/file-picker"
import type { FileReader, FileStore } from "@/services/file-store"
import type { Services } from "@/services/services"

import { AudioImportError } from "./import-error"
import { type AudioInfo, readAudioInfo } from "./read-audio-info"

const MAX_AUDIO_SIZE_BYTES = 2 * 1024 ** 3
/** Left free for the cover, the records and the user's next edits. */
const RESERVED_SPACE_BYTES = 50 * 1024 ** 2
const CHUNK_SIZE_BYTES = 1024 ** 2
const STAGES = ["source", "tagged", "cover"] as const

export interface AudioSource extends PickedFile {
  sizeBytes: number
  hash: string
}

interface StoreAudioRequest {
  source: AudioSource
  trackId: string
  signal: AbortSignal
}

/** The fields of a track that describe its files. */
type TrackFileFields = Pick<
  Track,
  "fileUri" | "coverUri" | "durationMs" | "originalFileName" | "sourceHash"
>

/** The picker of iOS returns copies that the app owns. That of Android returns the user's files. */
export function arePickedFilesCopies({ platform }: Services): boolean {
  return platform === "ios"
}

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error("signal is aborted")
}

function assertSizeLimit(sizeBytes: number): void {
  if (sizeBytes <= MAX_AUDIO_SIZE_BYTES) return
  const message = `sizeBytes must be at most ${MAX_AUDIO_SIZE_BYTES}, received ${sizeBytes}`
  throw new AudioImportError("file_too_large", message)
}

async function assertFreeSpace(fileStore: FileStore, sizeBytes: number): Promise<void> {
  const freeSpaceBytes = await fileStore.getFreeSpaceBytes()
  if (freeSpaceBytes >= sizeBytes + RESERVED_SPACE_BYTES) return
  const message = `freeSpaceBytes ${freeSpaceBytes} is too small for sizeBytes ${sizeBytes}`
  throw new AudioImportError("no_space", message)
}

function throwReadFailure(error: unknown): never {
  throw new AudioImportError("read_failed", String(error))
}

/** Refuses a file above the size limit before reading it. */
export async function inspectSource(fileStore: FileStore, file: PickedFile): Promise<AudioSource> {
  const sizeBytes = await fileStore.getSizeBytes(file.uri).catch(throwReadFailure)
  assertSizeLimit(sizeBytes)
  const hash = await fileStore.computeDigest(file.uri).catch(throwReadFailure)
  return { ...file, sizeBytes, hash }
}

/** Reads reject once `signal` is aborted, which stops a scan or a chunked copy of a long file. */
async function openAbortableReader(
  fileStore: FileStore,
  path: string,
  signal: AbortSignal
): Promise<FileReader> {
  const reader = await fileStore.openReader(fileStore.getUri(path))
  return {
    ...reader,
    async readBytes(offset, length) {
      assertNotAborted(signal)
      return reader.readBytes(offset, length)
    },
  }
}

async function copyWithPrefix(
  fileStore: FileStore,
  prefix: Uint8Array,
  reader: FileReader,
  path: string
): Promise<void> {
  await assertFreeSpace(fileStore, prefix.length + reader.sizeBytes)
  await fileStore.writeFile(path, prefix)
  for (let offset = 0; offset < reader.sizeBytes; offset += CHUNK_SIZE_BYTES) {
    await fileStore.appendFile(path, await reader.readBytes(offset, CHUNK_SIZE_BYTES))
  }
}

/** The name starts with no track id, so start-up removes the file if the app is killed. */
function getTemporaryPath(trackId: string, stage: (typeof STAGES)[number]): string {
  return `${AUDIO_DIRECTORY}/${stage}-${trackId}`
}

/** Parses a local copy, because an Android document provider need not support random access. */
async function stageAudio(
  services: Services,
  { source, trackId, signal }: StoreAudioRequest
): Promise<{ info: AudioInfo; stagedPath: string }> {
  const { fileStore, platform } = services
  const sourcePath = getTemporaryPath(trackId, "source")
  const isMovable = arePickedFilesCopies(services)
  await assertFreeSpace(fileStore, isMovable ? 0 : source.sizeBytes)
  if (isMovable) await fileStore.moveFile(source.uri, sourcePath)
  else await fileStore.copyFile(source.uri, sourcePath)

  const reader = await openAbortableReader(fileStore, sourcePath, signal)
  try {
    // A document provider can report a size of 0 for a file of any size.
    assertSizeLimit(reader.sizeBytes)
    const info = await readAudioInfo(reader, source.name, platform)
    if (!info.seekTableTag) return { info, stagedPath: sourcePath }

    const taggedPath = getTemporaryPath(trackId, "tagged")
    await copyWithPrefix(fileStore, info.seekTableTag, reader, taggedPath)
    return { info, stagedPath: taggedPath }
  } finally {
    reader.close()
  }
}

/**
 * Stores the audio and the cover of `request.source` as a track's files, and then calls `commit` to
 * write its records. If any step fails, the files that were created are removed.
 */
export async function storeAudio(
  services: Services,
  request: StoreAudioRequest,
  commit: (fields: TrackFileFields, info: AudioInfo) => Promise<void>
): Promise<void> {
  const { fileStore } = services
  const { source, trackId, signal } = request
  const temporaryPaths = STAGES.map((stage) => getTemporaryPath(trackId, stage))
  let uncommittedPaths: string[] = []

  async function moveStagedFile(stagedPath: string, path: string): Promise<void> {
    if (!fileStore.hasFile(path)) uncommittedPaths.push(path)
    await fileStore.moveFile(fileStore.getUri(stagedPath), path)
  }

  try {
    assertNotAborted(signal)
    const { info, stagedPath } = await stageAudio(services, request)
    assertNotAborted(signal)

    // With the hash in its name, a file is never at a path that a record holds for other content.
    const fileStem = `${trackId}.${source.hash.slice(0, 8)}`
    const fileUri = `${AUDIO_DIRECTORY}/${fileStem}.${info.extension}`
    let coverUri: string | null = null
    if (info.cover) {
      coverUri = `${COVER_DIRECTORY}/${fileStem}.${info.cover.format === "image/png" ? "png" : "jpg"}`
      const stagedCoverPath = getTemporaryPath(trackId, "cover")
      await fileStore.writeFile(stagedCoverPath, info.cover.data)
      await moveStagedFile(stagedCoverPath, coverUri)
    }
    await moveStagedFile(stagedPath, fileUri)

    const { name: originalFileName, hash: sourceHash } = source
    await commit(
      { fileUri, coverUri, durationMs: info.durationMs, originalFileName, sourceHash },
      info
    )
    uncommittedPaths = []
  } finally {
    const paths = [...temporaryPaths, ...uncommittedPaths]
    await Promise.allSettled(paths.map((path) => fileStore.deleteFile(path)))
  }
}
