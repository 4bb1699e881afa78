export const syncOffset = {
  title: "同期の微調整",
  offset: "同期のずれ",
  value: "{{value}} ms",
  allTracks: "すべての曲",
  thisTrack: "この曲",
  decrement: "10ミリ秒遅く",
  increment: "10ミリ秒早く",
  direction: {
    earlier: "歌詞を早く表示",
    later: "歌詞を遅く表示",
    none: "調整なし",
  },
  hint: {
    global: {
      withoutOverride:
        "ワイヤレスイヤホンでは音が遅れます。歌声と色の動きが合うまで左に動かしてください。",
      withOverride: "ほかの曲に適用されます。この曲には専用の設定があります。",
    },
    track: {
      withoutOverride:
        "この曲は全体の設定を使っています。スライダーを動かすと、この曲専用になります。",
      withOverride: "この曲は全体の設定の代わりに、専用の設定を使います。",
    },
  },
  reset: "0に戻す",
  clearOverride: "この曲の設定を解除",
  noTimedLyrics: "この曲にはプレビューできる同期歌詞がありません。",
  useSample: "サンプル曲でプレビュー",
}
