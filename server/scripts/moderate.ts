import { readDatabaseUrl } from "../src/config"
import { formatRemoteId, parseRemoteId } from "../src/lyrics/remote-id"
import { type Database, openDatabase } from "../src/postgres/database"
import { createLyricStore } from "../src/postgres/lyric-store"
import { deleteReports, listReports } from "../src/postgres/reports"

const USAGE = `Usage: npm run -s -w server moderate -- COMMAND
  reports      Print each open report as a line of JSON
  show ID      Print the file of a lyric, such as r42
  remove ID    Delete a lyric with its favorites and reports
  dismiss ID   Delete the reports of a lyric and keep the lyric`

// A published file could otherwise send escape sequences to the operator's terminal.
const TERMINAL_CONTROL_PATTERN = /[^\P{Cc}\n\t]/gu

class CommandError extends Error {}

async function runCommand(database: Database, commandArguments: string[]): Promise<void> {
  const [command, remoteId = "", ...extraArguments] = commandArguments
  if (command === "reports") {
    for (const { lyricId, ...report } of await listReports(database)) {
      console.log(JSON.stringify({ remoteId: formatRemoteId(lyricId), ...report }))
    }
    return
  }

  const lyricId = parseRemoteId(remoteId)
  if (lyricId === undefined || extraArguments.length > 0) throw new CommandError(USAGE)
  const lyricStore = createLyricStore(database)
  const content = await lyricStore.findLyricContent(lyricId)
  if (!content) throw new CommandError(`No lyric has the id ${remoteId}`)

  switch (command) {
    case "show":
      return console.log(content.toString().replace(TERMINAL_CONTROL_PATTERN, ""))
    case "remove":
      await lyricStore.deleteLyric(lyricId)
      return console.log(`Removed ${remoteId}`)
    case "dismiss":
      return console.log(`Reports dismissed: ${await deleteReports(database, lyricId)}`)
    default:
      throw new CommandError(USAGE)
  }
}

const database = openDatabase(readDatabaseUrl(process.env))
try {
  await runCommand(database, process.argv.slice(2))
} catch (error) {
  if (!(error instanceof CommandError)) throw error
  console.error(error.message)
  process.exitCode = 1
} finally {
  await database.$client.end()
}
