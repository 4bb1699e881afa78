import { getScript } from "../text/script"
import type { TextRange } from "./token"

const MAX_NEIGHBOR_LENGTH = 2

/**
 * Describes the text on each side of a range, by script and by up to two Japanese characters.
 * For 方 in あの方が: `<hiragana`, `<の`, `<あの`, `>hiragana` and `>が`.
 */
export function getNeighborKeys(text: string, { startOffset, endOffset }: TextRange): string[] {
  const keys = [`<${getScript(text, startOffset - 1)}`, `>${getScript(text, endOffset)}`]
  for (let length = 1; length <= MAX_NEIGHBOR_LENGTH; length++) {
    if (getScript(text, startOffset - length) === "other") break
    keys.push(`<${text.slice(startOffset - length, startOffset)}`)
  }
  for (let length = 1; length <= MAX_NEIGHBOR_LENGTH; length++) {
    if (getScript(text, endOffset + length - 1) === "other") break
    keys.push(`>${text.slice(endOffset, endOffset + length)}`)
  }
  return keys
}
