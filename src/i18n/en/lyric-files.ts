export const lyricImport = {
  imported: "Lyrics imported",
  failed: "Lyrics not imported",
  lineCount_one: "{{count}} line",
  lineCount_other: "{{count}} lines",
  voiceCount_one: "{{count}} voice",
  voiceCount_other: "{{count}} voices",
  lineNumbers_one: "Line {{ranges}}",
  lineNumbers_other: "Lines {{ranges}}",
  lineNumbersAndMore: "Lines {{ranges}} and {{omittedLineCount}} more",
  timing: {
    none: "Not timed yet",
    line: "Timed by line",
    word: "Timed by word",
  },
  warnings: {
    line_reordered: {
      title_one: "{{count}} line was out of order",
      title_other: "{{count}} lines were out of order",
      outcome: "The lyrics are now sorted by time.",
    },
    word_time_clamped: {
      title_one: "Times ran backwards in {{count}} line",
      title_other: "Times ran backwards in {{count}} lines",
      outcome: "They now follow the word order.",
    },
    line_untimed: {
      title_one: "{{count}} line has no time",
      title_other: "{{count}} lines have no time",
      outcome: "The text is kept, without highlighting.",
    },
    time_past_end: {
      title_one: "{{count}} line runs past the song’s end",
      title_other: "{{count}} lines run past the song’s end",
      outcome: "The file may be for a longer version.",
    },
    heading_skipped: {
      title_one: "{{count}} line is a heading",
      title_other: "{{count}} lines are a heading",
      outcome: "Text above the song details isn’t shown as lyrics.",
    },
  },
  errors: {
    empty_file: "The file is empty.",
    no_lyrics: "The file has tags, but no lyric text.",
    binary_file: "This isn’t a text file. Choose LRC, ALRC, TTML or plain text.",
    damaged_file: "The file is damaged or cut off. Try downloading it again.",
    unsupported_format: "This isn’t a lyric file. Choose LRC, ALRC, TTML or plain text.",
    file_too_large: "The file is over 2 MB, the limit for lyrics.",
    too_many_lines: "The file has more than 10,000 lines.",
    line_too_long: "A line in the file is longer than 2,000 characters.",
    read_failed: "The file couldn’t be opened. Check that it’s downloaded to this phone.",
    record_too_large: "These lyrics are too long to store. They would take over 1.5 MB.",
    track_missing: "The track is no longer in your library.",
    write_failed: "Couldn’t save. Check your free space and try again.",
  },
} as const

export const lyricExport = {
  title: "Export lyrics",
  failed: "Couldn’t share the file. Check your free space and try again.",
  wordLrc: {
    label: "Word timing (.lrc)",
    description: "For karaoke players. Keeps voices and translations, but not readings.",
  },
  lineLrc: {
    label: "Line timing (.lrc)",
    description: "Works in most players. Leaves out word times and readings.",
  },
  untimedLrc: {
    label: "Text only (.lrc)",
    description: "Opens anywhere. Leaves out readings and translations.",
  },
  alrc: {
    label: "Everything (.alrc)",
    description: "Keeps all times, voices, readings and translations.",
  },
} as const

export const lyricVersions = {
  title: "Lyric versions",
  description: "Every import and edit is kept. Tap one to restore it.",
  sources: {
    imported: "Imported",
    edited: "Edited",
    online: "Found online",
    sample: "Sample",
  },
  restored: "Version restored",
  loadFailed: "Couldn’t load the versions. Try again.",
  unreadable: "Unreadable version",
  unreadableDescription: "Damaged, or saved by a newer Utaori",
  deleteVersion: "Delete version: {{source}}, {{date}}",
  deleteUnreadable: "Delete unreadable version",
  deleteTitle: "Delete this version?",
  deleteMessages: {
    inactive: "Your current lyrics stay as they are. This can’t be undone.",
    active: "The newest of the other versions takes its place. This can’t be undone.",
    last: "The song will have no lyrics. This can’t be undone.",
  },
} as const

export const trackPicker = {
  title: "Choose track",
  filter: "Filter by title or artist",
  likelyMatch: "Likely match",
  emptyTitle: "No tracks found",
  emptyMessage: "Check the spelling, or add the song to your library first.",
} as const

export const lyricMatching = {
  title: "Match lyric files",
  reading: "Reading {{completedCount}} of {{totalCount}}",
  importing: "Importing {{completedCount}} of {{totalCount}}",
  filters: {
    all: "All {{fileCount}}",
    failed: "Not saved {{fileCount}}",
    importedWithWarnings: "To check {{fileCount}}",
    unmatched: "No track {{fileCount}}",
    matched: "Matched {{fileCount}}",
    invalid: "Unreadable {{fileCount}}",
    imported: "Imported {{fileCount}}",
  },
  hint: "A track’s current lyrics are kept as an earlier version.",
  skipFile: "Skip {{fileName}}",
  importedWithWarnings: "Imported. Tap to see what to check.",
  import_one: "Import {{count}} file",
  import_other: "Import {{count}} files",
  imported_one: "{{count}} lyric file imported",
  imported_other: "{{count}} lyric files imported",
  failed_one: "{{count}} lyric file couldn’t be saved",
  failed_other: "{{count}} lyric files couldn’t be saved",
  stop: "Stop",
  emptyTitle: "No files chosen",
  emptyMessage: "Choose lyric files, and each one is matched to a track in your library.",
  chooseFiles: "Choose files",
} as const
