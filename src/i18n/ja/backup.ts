export const backup = {
  title: "バックアップ",
  backUp: "歌詞をバックアップ",
  backUpDescription:
    "歌詞・同期のずれ・設定を1つのファイルに保存。端末のバックアップには含まれません。",
  restore: "復元",
  restoreDescription: "足りないものをバックアップから追加",
  opening: "確認中…",
  stop: "中止",
  failed: "バックアップを作成できませんでした",
  checkSpace: "空き容量を確認して、もう一度お試しください。",
  tooLarge: "復元できる上限（1 GB）を超えます。歌詞の履歴をいくつか削除してください。",
  unreadableTracks_other: "読み込めない{{count}}曲はバックアップに含まれていません",
  openFailed: "復元できませんでした",
  errors: {
    not_a_backup:
      "Utaoriのバックアップではありません。utaori-backupで始まるファイルを選んでください。",
    newer_version: "新しいUtaoriで作成されたバックアップです。アプリを更新してください。",
    too_large: "バックアップの上限（1 GB）を超えています。",
    damaged: "バックアップが壊れているか、途中で切れています。コピーし直してください。",
    read_failed: "ファイルを開けません。端末にダウンロード済みか確認してください。",
  },
  dialog: {
    preview: {
      title: "このバックアップを復元しますか？",
      message: "{{date}}に作成。今あるデータは上書きされません。",
    },
    upToDate: {
      title: "追加するものはありません",
      message: "{{date}}のバックアップに、この端末へ追加できる内容はありません。",
    },
    progress: {
      title: "復元中…",
      message: "完了するまでUtaoriを開いたままにしてください。",
    },
    completed: {
      title: "復元が完了しました",
      message: "元のデータはそのまま残っています。",
    },
    stopped: {
      title: "復元を中止しました",
      message: "追加済みの内容は残ります。もう一度復元すると残りを追加します。",
    },
    failed: {
      title: "復元を完了できませんでした",
      message: "データは失われていません。空き容量を確認して再試行すると、残りを追加します。",
    },
  },
  toBeAdded: "追加される内容",
  added: "追加した内容",
  counts: {
    trackCount: "曲",
    lyricCount: "歌詞のバージョン",
    offsetCount: "曲ごとの同期のずれ",
    settingCount: "設定",
  },
  notes: {
    newTrackCount_other: "{{count}}曲は、音声ファイルを追加するまで再生できません。",
    keptTrackCount_other: "{{count}}曲は現在の歌詞のままです。「歌詞の履歴」で切り替えられます。",
  },
  damaged_other: "バックアップ内の{{count}}件は破損しているため復元できません。",
}
