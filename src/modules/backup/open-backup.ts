import { attempt } from "es-toolkit/util"
import type { z } from "zod"

import { parseRecord } from "@/lib/record-storage"
import { type UnverifiedLyric, unverifiedLyricSchema } from "@/modules/lyrics/schema"
import type { FileReader, FileStore } from "@/services/file-store"

import { readLines } from "./read-lines"
import {
  assertBackupSize,
  BACKUP_FORMAT_VERSION,
  BackupError,
  type BackupHeader,
  backupHeaderSchema,
  backupSignatureSchema,
  type BackupTrack,
  backupTrackSchema,
} from "./schema"

export interface Backup {
  header: BackupHeader
  /** Fewer than `header.trackCount` if the file is damaged. */
  tracks: BackupTrack[]
  reader: FileReader
}

function parseLine<Data>(line: string, schema: z.ZodType<Data>): Data | undefined {
  const [, value] = attempt((): unknown => JSON.parse(line))
  return schema.safeParse(value).data
}

function parseHeader(line: string): BackupHeader {
  const signature = parseLine(line, backupSignatureSchema)
  if (!signature) throw new BackupError("not_a_backup", "the first line is not a backup header")
  if (signature.formatVersion > BACKUP_FORMAT_VERSION) {
    const message = `formatVersion must be at most ${BACKUP_FORMAT_VERSION}, received ${signature.formatVersion}`
    throw new BackupError("newer_version", message)
  }
  const header = parseLine(line, backupHeaderSchema)
  if (!header) throw new BackupError("damaged", "the backup header has an invalid field")
  return header
}

async function readIndex(reader: FileReader): Promise<Backup> {
  assertBackupSize(reader.sizeBytes)
  const lines = readLines(reader)
  const header = parseHeader((await lines.next()).value ?? "")

  const tracksById = new Map<string, BackupTrack>()
  for (let trackIndex = 0; trackIndex < header.trackCount; trackIndex++) {
    const { value: line } = await lines.next()
    if (line === undefined) throw new BackupError("damaged", "the file ends within its tracks")
    const track = parseLine(line, backupTrackSchema)
    if (track) tracksById.set(track.id, track)
  }
  return { header, tracks: [...tracksById.values()], reader }
}

/** Reads the header and the tracks, but no lyrics. The caller must close `reader`. */
export async function openBackup(fileStore: FileStore, uri: string): Promise<Backup> {
  const reader = await fileStore.openReader(uri)
  try {
    return await readIndex(reader)
  } catch (error) {
    reader.close()
    throw error
  }
}

/** Yields each lyric whose fields other than `lines` are valid. */
export async function* readBackupLyrics({
  header,
  reader,
}: Backup): AsyncGenerator<UnverifiedLyric> {
  let lineCount = 0
  for await (const line of readLines(reader)) {
    lineCount += 1
    if (lineCount <= 1 + header.trackCount) continue
    const [, lyric] = attempt(() => parseRecord(line, unverifiedLyricSchema))
    if (lyric) yield lyric
  }
}
