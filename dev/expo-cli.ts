import { type ChildProcess, spawn, type SpawnOptions } from "node:child_process"

/** Runs the Expo CLI from the repository root, with everything that needs a network turned off. */
export function spawnExpo(cliArguments: string[], options: SpawnOptions = {}): ChildProcess {
  return spawn(process.execPath, ["node_modules/expo/bin/cli", ...cliArguments], {
    stdio: "inherit",
    ...options,
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      ...options.env,
    },
  })
}
