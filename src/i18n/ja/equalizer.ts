export const equalizer = {
  title: "イコライザ",
  unavailable:
    "この端末でイコライザを開始できなかったため、効果なしで再生しています。設定は保存されています。",
  presets: {
    flat: "フラット",
    vocal: "ボーカル",
    bass: "低音",
    custom: "カスタム",
  },
}
