import { test as baseTest, expect } from "@playwright/test"

import { trackAudioElement } from "./audio"

export { expect }

const EXPECTED_MESSAGES = [
  // Chromium logs each failed request, including those that a test causes on purpose.
  "Failed to load resource",
  // HeroUI Native's spinner and field error use an easing that Reanimated has only on phones.
  "Selected easing is not currently supported on web",
]

/** Opens a freshly installed app, and fails the test on any console error or warning. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems = []
    page.on("pageerror", (error) => problems.push(error.stack))
    page.on("console", (message) => {
      const isExpected = EXPECTED_MESSAGES.some((text) => message.text().includes(text))
      if (["error", "warning"].includes(message.type()) && !isExpected)
        problems.push(message.text())
    })
    await trackAudioElement(page)
    await page.goto("/")
    await runTest(page)
    expect(problems).toEqual([])
  },
})
