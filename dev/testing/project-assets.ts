import { memoize } from "es-toolkit/function"
import { fstatSync, openSync, readSync } from "node:fs"

/** Each file is opened once, and stays open until the process exits. */
const getFileDescriptor = memoize((name: string) => openSync(`assets/${name}`, "r"))

export async function openProjectAsset(name: string) {
  const fileDescriptor = getFileDescriptor(name)
  return {
    sizeBytes: fstatSync(fileDescriptor).size,
    readBytes(offset: number, length: number): Uint8Array {
      const bytes = new Uint8Array(length)
      return bytes.subarray(0, readSync(fileDescriptor, bytes, 0, length, offset))
    },
  }
}
