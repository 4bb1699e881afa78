import { spawnSync } from "node:child_process"
import { mkdtempSync, readdirSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { fileURLToPath } from "node:url"

const DSP_DIRECTORY = fileURLToPath(new URL("../../modules/equalizer/ios/dsp", import.meta.url))
const COMMON_FLAGS = ["-std=c++20", "-Wall", "-Wextra", "-Wpedantic", "-Werror"]

export interface CompiledProgram {
  executablePath: string
  deleteFiles(): void
}

/** Compiles the C++ file at `mainUrl` with the equalizer's filter, using `$CXX` or else `c++`. */
export function compileFilterProgram(mainUrl: URL, flags: readonly string[]): CompiledProgram {
  const compiler = process.env.CXX ?? "c++"
  const outputDirectory = mkdtempSync(join(tmpdir(), "utaori-filter-"))
  const program: CompiledProgram = {
    executablePath: join(outputDirectory, "program"),
    deleteFiles: () => rmSync(outputDirectory, { recursive: true }),
  }
  const filterPaths = readdirSync(DSP_DIRECTORY)
    .filter((name) => name.endsWith(".cpp"))
    .map((name) => join(DSP_DIRECTORY, name))
  const inputArguments = ["-I", DSP_DIRECTORY, fileURLToPath(mainUrl), ...filterPaths]

  const { error, status, stderr } = spawnSync(
    compiler,
    [...COMMON_FLAGS, ...flags, ...inputArguments, "-o", program.executablePath],
    { encoding: "utf8" }
  )
  if (status === 0) return program
  program.deleteFiles()
  throw new Error(
    error
      ? `Cannot run ${compiler} (${error.message}). Install a C++20 compiler or set CXX.`
      : `${compiler} exited with status ${status}:\n${stderr}`
  )
}
