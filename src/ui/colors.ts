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

const PLACEHOLDER_COLORS = [
  ["#60a5fa", "#4338ca"],
  ["#a78bfa", "#6d28d9"],
  ["#f472b6", "#9d174d"],
  ["#fb7185", "#86198f"],
  ["#2dd4bf", "#0e7490"],
  ["#38bdf8", "#1d4ed8"],
  ["#e879f9", "#5b21b6"],
  ["#34d399", "#115e59"],
  ["#94a3b8", "#334155"],
] as const

const MAX_BACKDROP_LUMINANCE = 0.05

export function setAlpha(color: string, alpha: number): string {
  return colord(color).alpha(alpha).toRgbString()
}

/** Returns the same two colors for every track with this `title`. */
export function getPlaceholderColors(title: string): ColorPair {
  let hash = 0
  for (const character of title) hash = (hash * 31 + character.charCodeAt(0)) % 65_521
  return PLACEHOLDER_COLORS[hash % PLACEHOLDER_COLORS.length] ?? PLACEHOLDER_COLORS[0]
}

/** Darkens `color` until white and the voice colors are legible on it. */
export function darkenForBackdrop(color: string): string {
  let darkenedColor = colord(color)
  while (darkenedColor.luminance() > MAX_BACKDROP_LUMINANCE)
    darkenedColor = darkenedColor.darken(0.01)
  return darkenedColor.toHex()
}
