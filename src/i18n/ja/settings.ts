export const settings = {
  appearance: "表示",
  uiLanguage: "言語",
  theme: "テーマ",
  lyricSize: "歌詞の大きさ",
  options: {
    system: "端末の設定",
    en: "English",
    ja: "日本語",
    light: "ライト",
    dark: "ダーク",
    small: "小",
    medium: "中",
    large: "大",
  },
  readings: "読みと翻訳",
  showFurigana: {
    label: "ふりがな",
    description: "漢字の上に読みを表示",
  },
  showRomaji: {
    label: "ローマ字",
    description: "単語をタップして辞書も引けます",
  },
  showTranslation: {
    label: "翻訳",
    description: "歌詞に翻訳があるときに表示",
  },
  syncDescription: "音の遅れに歌詞を合わせます",
  advanced: "詳細",
  advancedEnabled: {
    label: "詳細設定",
    description: "日本語表示でもローマ字と辞書を使えるようにします",
  },
}
