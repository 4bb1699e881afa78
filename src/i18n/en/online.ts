export const online = {
  notConfiguredTitle: "Online features aren’t set up",
  notConfiguredMessage: "This version of Utaori has no server. Everything else works as usual.",
} as const
