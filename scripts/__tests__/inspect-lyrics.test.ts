import { spawnSync } from "node:child_process"
import { describe, expect, it } from "vitest"

const SONG_PATH = "packages/lyrics/src/formats/__tests__/fixtures/song.lrc"

function runScript(...scriptArguments) {
  const nodeArguments = ["--import", "tsx", "scripts/inspect-lyrics.ts", ...scriptArguments]
  const env = { ...process.env, INIT_CWD: process.cwd() }
  return spawnSync(process.execPath, nodeArguments, { encoding: "utf8", env })
}

describe("inspect:lyrics", { timeout: 30_000 }, () => {
  it("prints a JSON line for each file, and exits with 1 when one fails", () => {
    const { status, stdout } = runScript("missing.lrc", SONG_PATH)

    expect(
      stdout
        .trim()
        .split("\n")
        .map((row) => JSON.parse(row))
    ).toMatchObject([
      { error: { code: "unreadable_file" } },
      { format: "lrc", timing: "word", language: "ja", title: "紙の凧", warnings: [] },
    ])
    expect(status).toBe(1)
  })

  it("prints the exported file with --export", () => {
    expect(runScript("--export", "lrc", SONG_PATH)).toMatchObject({
      status: 0,
      stdout: expect.stringMatching(/^\[ti:紙の凧\]\n/),
    })
  })
})
