import { type ChildProcess, spawn, type StdioOptions } from "node:child_process"

/** Runs the Expo CLI from the repository root, with everything that needs a network turned off. */
export function spawnExpo(
  cliArguments: string[],
  options: { stdio: StdioOptions; env?: Record<string, string> }
): ChildProcess {
  return spawn(process.execPath, ["node_modules/expo/bin/cli", ...cliArguments], {
    stdio: options.stdio,
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      ...options.env,
    },
  })
}
