export const nowPlaying = {
  emptyTitle: "再生中の曲はありません",
  emptyMessage: "ライブラリから曲を選ぶか、サンプル曲で同期歌詞を試してみましょう。",
  playSample: "サンプル曲を再生",
  openLibrary: "ライブラリを開く",
  menu: "曲のメニュー",
  showCover: "ジャケットを表示",
  showLyrics: "歌詞を表示",
  translation: "翻訳",
  noLyrics: "この曲にはまだ歌詞がありません",
  unreadableLyrics: "この曲の歌詞を読み込めませんでした",
  timeLyrics: "タイミングを付ける",
}
