import { test as baseTest, expect } from "@playwright/test"

import { trackAudioElement } from "./audio"

export { expect }

/** Opens a freshly installed app, and fails the test on any console error or warning. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems = []
    page.on("pageerror", (error) => problems.push(error.stack))
    page.on("console", (message) => {
      // Chromium logs each failed request, including those that a test causes on purpose.
      const isNetworkLog = message.text().startsWith("Failed to load resource")
      if (["error", "warning"].includes(message.type()) && !isNetworkLog)
        problems.push(message.text())
    })
    await trackAudioElement(page)
    await page.goto("/")
    await runTest(page)
    expect(problems).toEqual([])
  },
})
