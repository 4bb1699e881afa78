import { type ChildProcess, spawn } from "node:child_process"
import { once } from "node:events"
import { createInterface } from "node:readline"
import { text as readText } from "node:stream/consumers"
import { fileURLToPath } from "node:url"
import type { ProviderConfigs } from "@utaori/server"

import { DEV_CONFIG } from "./dev-config"
import { TEST_RETURN_URL } from "./test-provider/test-sign-in"

const SERVER_ENTRY_URL = new URL("../../server/src/main.ts", import.meta.url)

export interface ServerProcess {
  url: string
  child: ChildProcess
  /** Sends SIGTERM and resolves to the exit code. */
  stop: () => Promise<number | null>
}

export function createServerEnvironment(
  databaseUrl: string,
  publicUrl: string,
  { google, apple }: ProviderConfigs
): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    HOST: "127.0.0.1",
    PORT: "0",
    LOG_LEVEL: "info",
    PUBLIC_URL: publicUrl,
    APP_RETURN_URLS: TEST_RETURN_URL,
    HASH_KEY: DEV_CONFIG.hashKey,
    GOOGLE_ISSUER: google.issuer,
    GOOGLE_CLIENT_ID: google.clientId,
    GOOGLE_CLIENT_SECRET: google.clientSecret,
    APPLE_ISSUER: apple.issuer,
    APPLE_CLIENT_ID: apple.clientId,
    APPLE_TEAM_ID: apple.teamId,
    APPLE_KEY_ID: apple.keyId,
    APPLE_PRIVATE_KEY: apple.privateKey.export({ format: "pem", type: "pkcs8" }).toString(),
  }
}

/** Runs the production entry point in a child process, and resolves once it listens. */
export async function startServerProcess(
  environment: Record<string, string>,
  entryUrl: URL = SERVER_ENTRY_URL
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ["--import", "tsx", fileURLToPath(entryUrl)], {
    env: { ...process.env, ...environment },
  })
  const errorOutput = readText(child.stderr)
  const closeEvent = once(child, "close")
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      const listeningUrl = line.match(/Server listening at ([^"]+)/)?.[1]
      if (listeningUrl) resolve(listeningUrl)
    })
    closeEvent.then(async () => {
      reject(new Error(`The server exited with code ${child.exitCode}: ${await errorOutput}`))
    }, reject)
  })
  return {
    url,
    child,
    async stop() {
      child.kill("SIGTERM")
      await closeEvent
      return child.exitCode
    },
  }
}
