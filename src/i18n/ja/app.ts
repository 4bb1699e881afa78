export const app = {
  tabs: {
    library: "ライブラリ",
    nowPlaying: "再生中",
    search: "検索",
    settings: "設定",
  },
  errorTitle: "問題が発生しました",
  errorMessage: "音楽と保存済みの歌詞は端末に残っています。再起動して続けてください。",
  restart: "Utaoriを再起動",
  unreadableRecords_other: "{{count}}件の保存データを読み込めませんでした",
  unreadableRecordsKept: "データは削除していません。ほかの項目は通常どおり使えます。",
}
