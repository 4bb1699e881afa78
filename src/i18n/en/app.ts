export const app = {
  tabs: {
    library: "Library",
    nowPlaying: "Now Playing",
    search: "Search",
    settings: "Settings",
  },
  errorTitle: "Something went wrong",
  errorMessage: "Your music and saved lyrics are still on this phone. Restart to continue.",
  restart: "Restart Utaori",
  unreadableRecords_one: "{{count}} saved item couldn’t be read",
  unreadableRecords_other: "{{count}} saved items couldn’t be read",
  unreadableRecordsKept: "Nothing was deleted, and everything else is ready.",
} as const
