export const skeleton = {
  label: "Loading",
} as const
