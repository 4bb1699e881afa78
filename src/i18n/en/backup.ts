export const backup = {
  title: "Backup",
  backUp: "Back up lyrics",
  backUpDescription:
    "One file with all lyrics, offsets and settings. Your phone’s own backup doesn’t hold them.",
  restore: "Restore",
  restoreDescription: "Add what’s missing from a backup file",
  opening: "Opening…",
  stop: "Stop",
  failed: "Backup not created",
  checkSpace: "Check your free space and try again.",
  tooLarge: "It would be over 1 GB, the most that can be restored. Delete some lyric versions.",
  unreadableTracks_one: "{{count}} unreadable track isn’t in the backup",
  unreadableTracks_other: "{{count}} unreadable tracks aren’t in the backup",
  openFailed: "Nothing was restored",
  errors: {
    not_a_backup: "This isn’t a Utaori backup. Look for a file named utaori-backup.",
    newer_version: "This backup is from a newer Utaori. Update the app and try again.",
    too_large: "The file is over 1 GB, the limit for a backup.",
    damaged: "The backup is damaged or cut off. Try copying it again.",
    read_failed: "The file couldn’t be opened. Check that it’s downloaded to this phone.",
  },
  dialog: {
    preview: {
      title: "Restore this backup?",
      message: "Made {{date}}. Nothing on this phone is overwritten.",
    },
    upToDate: {
      title: "Nothing to add",
      message: "The backup from {{date}} has nothing new for this phone.",
    },
    progress: {
      title: "Restoring…",
      message: "Keep Utaori open until this finishes.",
    },
    completed: {
      title: "Restore finished",
      message: "Everything you already had is still here.",
    },
    stopped: {
      title: "Restore stopped",
      message: "What was added is kept. Restore again to add the rest.",
    },
    failed: {
      title: "Restore didn’t finish",
      message: "Nothing was lost. Check your free space, then retry to add the rest.",
    },
  },
  toBeAdded: "Will be added",
  added: "Added",
  counts: {
    trackCount: "Tracks",
    lyricCount: "Lyric versions",
    offsetCount: "Track offsets",
    settingCount: "Settings",
  },
  notes: {
    newTrackCount_one: "{{count}} track is unavailable until you add its audio with Add music.",
    newTrackCount_other:
      "{{count}} tracks are unavailable until you add their audio with Add music.",
    keptTrackCount_one: "{{count}} track keeps its current lyrics. Switch in Lyric versions.",
    keptTrackCount_other: "{{count}} tracks keep their current lyrics. Switch in Lyric versions.",
  },
  damaged_one: "{{count}} item in the backup is damaged and can’t be restored.",
  damaged_other: "{{count}} items in the backup are damaged and can’t be restored.",
} as const
