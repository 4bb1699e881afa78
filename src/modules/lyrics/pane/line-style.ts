import type { LineRow, RowPhase } from "@utaori/lyrics/timeline"
import { colord } from "colord"

import { setAlpha, VOICE_COLORS } from "@/ui/colors"

const UNSUNG_ALPHA = 0.5
const INACTIVE_ALPHA = 0.42

interface LineStyle {
  /** The color of the text beneath the word fill. */
  textColor: string
  /** The color of the translation. */
  captionColor: string
  opacity: number
  scale: number
}

export function getLineStyle({ line, spans }: LineRow, phase: RowPhase | "selected"): LineStyle {
  const voiceColor = VOICE_COLORS[line.voice]
  const tintedWhite = colord(voiceColor).lighten(0.13).toHex()
  const isWordTimed = spans.length > 0
  const textAlpha = isWordTimed ? UNSUNG_ALPHA : 1

  if (phase === "untimed" || phase === "selected")
    return { textColor: "#ffffff", captionColor: "#ffffffb3", opacity: 0.85, scale: 1 }
  if (phase === "active") {
    const textColor = isWordTimed ? setAlpha("#ffffff", textAlpha) : voiceColor
    return { textColor, captionColor: "#ffffffcc", opacity: 1, scale: 1 }
  }
  // The alpha of the text stays as it is while active, so that only the opacity has to animate.
  const textColor = setAlpha(tintedWhite, textAlpha)
  return { textColor, captionColor: textColor, opacity: INACTIVE_ALPHA / textAlpha, scale: 0.97 }
}
