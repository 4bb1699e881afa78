export const addMusic = {
  title: "曲を追加",
  formats: {
    ios: "MP3、M4A、FLAC、WAV、AIFF",
    android: "MP3、M4A、FLAC、WAV、Ogg",
  },
  progress: "追加中 {{fileNumber, number}} / {{fileCount, number}}",
  cancelling: "中止しています…",
  busy: "曲の追加が終わるまでお待ちください",
  outcomes: {
    added_other: "{{count, number}}曲を追加しました",
    relinked_other: "{{count, number}}曲を再リンクしました",
    duplicate_other: "{{count, number}}曲は追加済みです",
    cancelled_other: "{{count, number}}件をスキップしました",
  },
  failed_other: "{{count, number}}件を追加できませんでした",
  errors: {
    empty_file: "ファイルが空です。",
    file_too_large: "ファイルが2 GBを超えています。",
    no_space: "端末の空き容量が足りません。",
    not_audio: "音声ファイルではありません。",
    damaged_file: "ファイルが壊れているか、不完全です。",
    unsupported_format: "この端末では再生できない形式です。MP3かFLACに変換してください。",
    read_failed:
      "ファイルを開けませんでした。クラウド上にある場合は、先にダウンロードしてください。",
    write_failed: "保存できませんでした。空き容量を確認して、もう一度お試しください。",
  },
}
