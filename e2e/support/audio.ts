import type { Page } from "@playwright/test"

declare global {
  interface Window {
    /** The media element that last started to play. */
    audioElement: HTMLMediaElement
  }
}

/** expo-audio keeps its media elements outside the DOM, so this exposes the playing one. */
export async function trackAudioElement(page: Page) {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype
    HTMLMediaElement.prototype.play = function () {
      window.audioElement = this
      return play.call(this)
    }
  })
}

export function getAudioPositionMs(page: Page) {
  return page.evaluate(() => (window.audioElement?.currentTime ?? 0) * 1000)
}

export async function waitForAudioPosition(page: Page, positionMs: number) {
  await page.waitForFunction(
    (seconds) => window.audioElement?.currentTime >= seconds,
    positionMs / 1000
  )
}
