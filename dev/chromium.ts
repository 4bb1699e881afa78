import type { BrowserContextOptions, LaunchOptions } from "@playwright/test"
import which from "which"

const COMMAND_NAMES = ["chromium", "chromium-browser", "google-chrome"]

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: "en-US",
} satisfies BrowserContextOptions

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
  if (!executablePath)
    throw new Error(`none of ${COMMAND_NAMES.join(", ")} is on PATH, and CHROMIUM_PATH is unset`)
  return { executablePath, args: ["--autoplay-policy=no-user-gesture-required"] }
}
