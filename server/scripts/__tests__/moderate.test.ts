import { execFile } from "node:child_process"
import { fileURLToPath } from "node:url"
import { promisify } from "node:util"
import { beforeEach, expect, it } from "vitest"

import { signInNewAccount } from "../../src/__tests__/support/api-client"
import { setUpApi } from "../../src/__tests__/support/test-api"
import { listReports } from "../../src/postgres/reports"

const SCRIPT_PATH = fileURLToPath(new URL("../moderate.ts", import.meta.url))

const api = setUpApi("postgres")
let client, lyric

async function runScript(...scriptArguments) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ["--import", "tsx", SCRIPT_PATH, ...scriptArguments],
    {
      env: { ...process.env, DATABASE_URL: api.databaseUrl },
    }
  )
  return stdout
}

function reportLyric(report) {
  return client.sendRequest("POST", `/lyrics/${lyric.remoteId}/reports`, report)
}

beforeEach(async () => {
  client = await signInNewAccount(api.url)
  lyric = await client.publishLyric({ content: "[00:01.00]red\x1b[2J\n[00:02.00]kite" })
  await reportLyric({ reason: "spam" })
  return () => client.sendRequest("DELETE", "/me/data")
})

it("lists only the latest report of an account on a lyric", async () => {
  await reportLyric({ reason: "copyright", comment: "Not theirs" })

  expect(JSON.parse(await runScript("reports"))).toEqual({
    remoteId: lyric.remoteId,
    title: lyric.title,
    artist: lyric.artist,
    authorHandle: client.handle,
    reason: "copyright",
    comment: "Not theirs",
    reportedAt: expect.any(String),
  })
})

it("shows a file without terminal control characters", async () => {
  expect(await runScript("show", lyric.remoteId)).toBe("[00:01.00]red[2J\n[00:02.00]kite\n")
})

it("removes a lyric with its reports", async () => {
  await runScript("remove", lyric.remoteId)

  expect(await client.fetchAllItems("/me/lyrics")).toEqual([])
  expect(await listReports(api.database)).toEqual([])
})

it("dismisses reports and keeps the lyric", async () => {
  await runScript("dismiss", lyric.remoteId)

  expect(await client.fetchAllItems("/me/lyrics")).toEqual([lyric])
  expect(await listReports(api.database)).toEqual([])
})

it.each([
  [["remove", "r999999"], "No lyric has the id r999999"],
  [["remove", "r1", "r2"], "Usage"],
])("fails for the arguments %j", async (scriptArguments, expectedMessage) => {
  await expect(runScript(...scriptArguments)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expectedMessage),
  })
})
