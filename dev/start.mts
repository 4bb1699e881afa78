import { DEFAULT_AUTH_RETURN_URL } from "../src/services/server-config"
import { startDevApi } from "./api/start-dev-api"
import { spawnExpo } from "./expo-cli"

const API_PORT = 8080
const METRO_PORT = 8081
const PREVIEW_PORT = 8082

const host = process.env.DEV_HOST ?? "127.0.0.1"
const previewUrl = `http://localhost:${PREVIEW_PORT}`

const api = await startDevApi({
  host,
  port: API_PORT,
  databaseUrl: process.env.DATABASE_URL,
  appReturnUrls: [
    DEFAULT_AUTH_RETURN_URL,
    `${previewUrl}/sign-in`,
    `http://127.0.0.1:${PREVIEW_PORT}/sign-in`,
  ],
})
const env = { EXPO_PUBLIC_API_URL: api.url, EXPO_PUBLIC_AUTH_RETURN_URL: DEFAULT_AUTH_RETURN_URL }
const expoProcesses = [
  ["start", "--dev-client", "--port", String(METRO_PORT)],
  ["start", "--port", String(PREVIEW_PORT), "./dev"],
].map((cliArguments) => spawnExpo(cliArguments, { env, stdio: ["ignore", "pipe", "inherit"] }))

for (const expoProcess of expoProcesses) {
  // Through a pipe, neither process takes over the terminal with Expo's interactive screen.
  expoProcess.stdout?.pipe(process.stdout)
  expoProcess.on("exit", (exitCode) => process.exit(exitCode ?? 1))
}
process.on("exit", () => expoProcesses.forEach((expoProcess) => expoProcess.kill()))
process.on("SIGINT", () => process.exit())
process.on("SIGTERM", () => process.exit())

console.log(`
Utaori
  Browser preview     ${previewUrl}
  Metro, for a phone  http://${host}:${METRO_PORT}
  API                 ${api.url} (${api.kind === "postgres" ? "PostgreSQL" : "in memory; set DATABASE_URL for PostgreSQL"})
`)
