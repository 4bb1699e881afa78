import type { IFormat } from "music-metadata"

import type { Services } from "@/services/services"

interface AudioFormat {
  /** Matches music-metadata's names as "container:codec". */
  pattern: RegExp
  extension: string
  onlyPlatform?: Services["platform"]
}

const PLAYABLE_FORMATS: AudioFormat[] = [
  { pattern: /^FLAC:/, extension: "flac" },
  { pattern: /^WAVE:/, extension: "wav" },
  { pattern: /^ADTS/, extension: "aac" },
  { pattern: /^AIFF/, extension: "aiff", onlyPlatform: "ios" },
  { pattern: /^CAF:/, extension: "caf", onlyPlatform: "ios" },
  { pattern: /^Ogg:(Vorbis|Opus|FLAC)/, extension: "ogg", onlyPlatform: "android" },
  { pattern: /^EBML\/webm:/, extension: "webm", onlyPlatform: "android" },
  { pattern: /:MPEG-4\/AAC/, extension: "m4a" },
  { pattern: /^(?!EBML).*:ALAC/, extension: "m4a", onlyPlatform: "ios" },
]

/**
 * Returns the extension to store a file with, or undefined if `platform` cannot play it. iOS
 * chooses a decoder by extension, so it must follow the content and not the picked name.
 */
export function getPlayableExtension(
  { container, codec }: IFormat,
  platform: Services["platform"]
): string | undefined {
  return PLAYABLE_FORMATS.find(
    ({ pattern, onlyPlatform = platform }) =>
      onlyPlatform === platform && pattern.test(`${container}:${codec}`)
  )?.extension
}
