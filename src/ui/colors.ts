import type { Voice } from "@utaori/lyrics"
import { colord, extend } from "colord"
import a11yPlugin from "colord/plugins/a11y"

extend([a11yPlugin])

export type ColorPair = readonly [string, string]

/** For dark backgrounds only. */
export const VOICE_COLORS: Record<Voice, string> = {
  1: "#8fd3ff",
  2: "#ffa3cf",
  3: "#ffd76e",
  4: "#8cf0b8",
}

const MAX_BACKDROP_LUMINANCE = 0.05

export function setAlpha(color: string, alpha: number): string {
  return colord(color).alpha(alpha).toRgbString()
}

/** Returns the same two colors for every track with this `title`. */
export function getPlaceholderColors(title: string): ColorPair {
  let hue = 0
  for (let index = 0; index < title.length; index++)
    hue = (hue * 31 + title.charCodeAt(index)) % 360
  return [colord({ h: hue, s: 62, l: 56 }).toHex(), colord({ h: hue + 40, s: 68, l: 36 }).toHex()]
}

/** Darkens `color` until white and the voice colors are legible on it. */
export function darkenForBackdrop(color: string): string {
  let darkenedColor = colord(color)
  while (darkenedColor.luminance() > MAX_BACKDROP_LUMINANCE)
    darkenedColor = darkenedColor.darken(0.01)
  return darkenedColor.toHex()
}
