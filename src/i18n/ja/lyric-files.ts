export const lyricImport = {
  imported: "歌詞を読み込みました",
  failed: "歌詞を読み込めませんでした",
  lineCount_other: "{{count}}行",
  voiceCount_other: "{{count}}パート",
  lineNumbers_other: "{{ranges}}行目",
  lineNumbersAndMore: "{{ranges}}行目、ほか{{omittedLineCount}}行",
  timing: {
    none: "タイミングなし",
    line: "行ごとに同期",
    word: "単語ごとに同期",
  },
  warnings: {
    line_reordered: {
      title_other: "{{count}}行の順番が前後していました",
      outcome: "時間順に並べ替えました。",
    },
    word_time_clamped: {
      title_other: "{{count}}行で時間が逆戻りしていました",
      outcome: "単語の順番に合わせて調整しました。",
    },
    line_untimed: {
      title_other: "{{count}}行にタイミングがありません",
      outcome: "歌詞は残りますが、タイミングを付けるまでハイライトされません。",
    },
    time_past_end: {
      title_other: "{{count}}行が曲の長さを超えています",
      outcome: "長さの違う音源用のファイルかもしれません。",
    },
    heading_skipped: {
      title_other: "{{count}}行を見出しとして扱いました",
      outcome: "曲情報より上の文字は歌詞に表示されません。",
    },
  },
  errors: {
    empty_file: "ファイルが空です。",
    no_lyrics: "タグだけで、歌詞の本文がありません。",
    binary_file: "テキストファイルではありません。LRC、ALRC、TTML、テキストに対応しています。",
    damaged_file: "ファイルが壊れているか、途中で切れています。",
    unsupported_format: "歌詞ファイルではありません。LRC、ALRC、TTML、テキストに対応しています。",
    file_too_large: "歌詞ファイルの上限（2 MB）を超えています。",
    too_many_lines: "上限の10,000行を超えています。",
    line_too_long: "2,000文字を超える行があります。",
    read_failed: "ファイルを開けません。端末にダウンロード済みか確認してください。",
    record_too_large: "歌詞が長すぎて保存できません（上限1.5 MB）。",
    track_missing: "この曲はライブラリから削除されています。",
    write_failed: "保存できませんでした。空き容量を確認してください。",
  },
}

export const lyricExport = {
  title: "歌詞を書き出す",
  failed: "ファイルを共有できませんでした。空き容量を確認して、もう一度お試しください。",
  wordLrc: {
    label: "単語ごと（.lrc）",
    description: "カラオケ対応プレーヤー向け。パートと翻訳を含み、読みは含みません。",
  },
  lineLrc: {
    label: "行ごと（.lrc）",
    description: "多くのプレーヤーで使えます。単語のタイミングと読みは含みません。",
  },
  untimedLrc: {
    label: "テキストのみ（.lrc）",
    description: "どこでも開けます。読みと翻訳は含みません。",
  },
  alrc: {
    label: "すべて（.alrc）",
    description: "タイミング、パート、読み、翻訳を含みます。",
  },
}

export const lyricVersions = {
  title: "歌詞の履歴",
  description: "タップすると、そのときの歌詞に戻せます。",
  sources: {
    imported: "読み込み",
    edited: "編集",
    online: "オンライン",
    sample: "サンプル",
  },
  restored: "このバージョンに戻しました",
  loadFailed: "履歴を読み込めませんでした。もう一度お試しください。",
  unreadable: "読み込めないバージョン",
  unreadableDescription: "破損しているか、新しいUtaoriで保存されています",
  deleteVersion: "バージョンを削除：{{source}}、{{date}}",
  deleteUnreadable: "読み込めないバージョンを削除",
  deleteTitle: "このバージョンを削除しますか？",
  deleteMessages: {
    inactive: "現在の歌詞は変わりません。この操作は取り消せません。",
    active: "残りのうち最新のバージョンに切り替わります。この操作は取り消せません。",
    last: "この曲の歌詞がなくなります。この操作は取り消せません。",
  },
}

export const trackPicker = {
  title: "曲を選択",
  filter: "曲名やアーティストで絞り込む",
  likelyMatch: "候補",
  emptyTitle: "曲が見つかりません",
  emptyMessage: "入力を確認するか、先に曲をライブラリに追加してください。",
}

export const lyricMatching = {
  title: "歌詞ファイルの割り当て",
  reading: "確認中 {{completedCount}} / {{totalCount}}",
  importing: "読み込み中 {{completedCount}} / {{totalCount}}",
  filters: {
    all: "すべて {{fileCount}}",
    failed: "保存失敗 {{fileCount}}",
    importedWithWarnings: "要確認 {{fileCount}}",
    unmatched: "未割り当て {{fileCount}}",
    matched: "割り当て済み {{fileCount}}",
    invalid: "読み込み不可 {{fileCount}}",
    imported: "完了 {{fileCount}}",
  },
  hint: "すでにある歌詞は履歴に残ります。",
  skipFile: "{{fileName}}をスキップ",
  importedWithWarnings: "読み込み済み。タップして注意点を確認",
  import_other: "{{count}}件を読み込む",
  imported_other: "{{count}}件の歌詞を読み込みました",
  failed_other: "{{count}}件の歌詞を保存できませんでした",
  stop: "中止",
  emptyTitle: "ファイルが未選択です",
  emptyMessage: "歌詞ファイルを選ぶと、ライブラリの曲に自動で割り当てます。",
  chooseFiles: "ファイルを選択",
}
