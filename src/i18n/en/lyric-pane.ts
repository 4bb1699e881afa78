export const lyricPane = {
  interlude: "Instrumental",
  playFromLine: "Play from this line",
  lookUp: "Look up {{word}}",
} as const
