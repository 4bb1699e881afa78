export const settings = {
  appearance: "Appearance",
  uiLanguage: "Language",
  theme: "Theme",
  lyricSize: "Lyric size",
  options: {
    system: "System",
    en: "English",
    ja: "日本語",
    light: "Light",
    dark: "Dark",
    small: "Small",
    medium: "Medium",
    large: "Large",
  },
  readings: "Readings",
  showFurigana: {
    label: "Furigana",
    description: "Show kana above kanji",
  },
  showRomaji: {
    label: "Romaji",
    description: "Also lets you tap a word for its meaning",
  },
  showTranslation: {
    label: "Translation",
    description: "When the lyrics include one",
  },
  syncDescription: "Match lyrics to your audio delay",
  advanced: "Advanced",
  advancedEnabled: {
    label: "Advanced Settings",
    description: "Allow romaji and the dictionary while the app is in Japanese",
  },
} as const
