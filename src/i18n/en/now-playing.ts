export const nowPlaying = {
  emptyTitle: "Nothing playing",
  emptyMessage: "Pick a song from your library, or see synced lyrics at work in the sample.",
  playSample: "Play the sample song",
  openLibrary: "Open Library",
  menu: "Song menu",
  showCover: "Show cover",
  showLyrics: "Show lyrics",
  translation: "Translation",
  noLyrics: "This song has no lyrics yet",
  unreadableLyrics: "This song’s saved lyrics couldn’t be read",
  timeLyrics: "Time these lyrics",
} as const
