export const equalizer = {
  title: "Equalizer",
  unavailable:
    "The equalizer couldn’t start on this phone, so music plays without it. Your settings are kept.",
  presets: {
    flat: "Flat",
    vocal: "Vocal",
    bass: "Bass",
    custom: "Custom",
  },
} as const
