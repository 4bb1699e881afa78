export const syncOffset = {
  title: "Fine-tune sync",
  offset: "Sync offset",
  value: "{{value}} ms",
  allTracks: "All tracks",
  thisTrack: "This track",
  decrement: "10 ms later",
  increment: "10 ms earlier",
  direction: {
    earlier: "Lyrics earlier",
    later: "Lyrics later",
    none: "No offset",
  },
  hint: {
    global: {
      withoutOverride:
        "Wireless headphones delay the sound. Slide left until each word lights up as you hear it.",
      withOverride: "This changes your other songs. This track has its own offset.",
    },
    track: {
      withoutOverride:
        "This track follows the offset for all tracks. Move the slider to give it its own.",
      withOverride: "This track uses its own offset in place of the one for all tracks.",
    },
  },
  reset: "Set to 0",
  clearOverride: "Clear track offset",
  noTimedLyrics: "This song has no timed lyrics to preview.",
  useSample: "Preview with the sample song",
} as const
