import type { Page } from "@playwright/test"

const TAB_NAMES = ["library", "nowPlaying", "search", "settings"] as const

/** Inactive tabs stay in the DOM, so a locator by test id or text must be limited to what is shown. */
export function getVisibleByTestId(page: Page, testId: string) {
  return page
    .locator(`[data-testid="${testId}"]:not([aria-hidden="true"] *)`)
    .filter({ visible: true })
}

export async function openTab(page: Page, name: (typeof TAB_NAMES)[number]) {
  await page.getByTestId("tab-bar").getByRole("tab").nth(TAB_NAMES.indexOf(name)).click()
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole("button", { name, exact: true }).click()
}

/** The open sheet or dialog. A sheet's content is in the DOM twice, so scope locators to this. */
export function getDialog(page: Page) {
  return page.getByRole("dialog").last()
}

export async function closeSheet(page: Page) {
  await page.keyboard.press("Escape")
  await getDialog(page).waitFor({ state: "detached" })
}

/** Runs `openPicker`, and chooses `files` in the file picker that it opens. */
export async function pickFiles(
  page: Page,
  openPicker: () => Promise<void>,
  files: Parameters<Page["setInputFiles"]>[1]
) {
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), openPicker()])
  await fileChooser.setFiles(files)
}

/** Plays the Library row with `title`, or the first row, and waits until it is audible. */
export async function playTrack(page: Page, title?: string) {
  await openTab(page, "library")
  await page.getByTestId("track-row").filter({ hasText: title }).first().click()
  await page.waitForFunction(
    () => window.audioElement?.currentTime > 0 && !window.audioElement.paused
  )
}

/** Pauses the audio at an exact position, as a lock-screen seek and pause would. */
export async function pauseAt(page: Page, positionMs: number) {
  await page.evaluate((seconds) => {
    window.audioElement.pause()
    window.audioElement.currentTime = seconds
  }, positionMs / 1000)
  await page.waitForFunction(() => !window.audioElement.seeking)
}
