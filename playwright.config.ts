import { defineConfig } from "@playwright/test"

import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from "./dev/chromium"

export default defineConfig({
  globalSetup: "./e2e/support/global-setup.ts",
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: process.env.PREVIEW_URL,
    actionTimeout: 30_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: "e2e", testDir: "e2e", testMatch: "*.spec.ts" },
    {
      name: "screenshots",
      testDir: "e2e/screenshots",
      testMatch: "*.screens.ts",
      use: { deviceScaleFactor: 2 },
    },
  ],
})
