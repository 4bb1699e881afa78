/** npm's `prepare` script: writes `assets/generated/`, unless it is current. */
import { createHash } from "node:crypto"
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync,
} from "node:fs"
import { join } from "node:path"

import { ASSET_FILE_NAMES } from "../src/assets/byte-source"
import { ASSET_DIRECTORY, DATA_DIRECTORY } from "./paths"
import { IPADIC_PACKAGE_PATH } from "./sources/ipadic"

const INPUT_DIRECTORIES = [DATA_DIRECTORY, import.meta.dirname, join(import.meta.dirname, "../src")]
const STAMP_PATH = join(ASSET_DIRECTORY, ".japanese-stamp")

function listInputFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((path) => /\.(gz|tsv|ts)$/.test(path) && !path.includes("__tests__"))
    .sort()
    .map((path) => join(directory, path))
}

function hashInputs(): string {
  const hash = createHash("sha256")
  for (const path of [IPADIC_PACKAGE_PATH, ...INPUT_DIRECTORIES.flatMap(listInputFiles)]) {
    hash.update(readFileSync(path))
  }
  return hash.digest("hex")
}

/** Includes the asset sizes, so that a deleted or truncated asset is generated again. */
function createStamp(inputHash: string): string {
  const sizes = Object.values(ASSET_FILE_NAMES).map(
    (fileName) => statSync(join(ASSET_DIRECTORY, fileName), { throwIfNoEntry: false })?.size
  )
  return [inputHash, ...sizes].join(" ")
}

const inputHash = hashInputs()
if (!existsSync(STAMP_PATH) || readFileSync(STAMP_PATH, "utf8") !== createStamp(inputHash)) {
  console.log("Generating the Japanese dictionary and lexicon in assets/generated")
  const { encodeAssets } = await import("./assets/encode-assets")
  mkdirSync(ASSET_DIRECTORY, { recursive: true })
  for (const [fileName, contents] of Object.entries(encodeAssets())) {
    // A rename leaves the old file intact for a process that has it open.
    const path = join(ASSET_DIRECTORY, fileName)
    writeFileSync(`${path}.tmp`, contents)
    renameSync(`${path}.tmp`, path)
  }
  writeFileSync(STAMP_PATH, createStamp(inputHash))
}
