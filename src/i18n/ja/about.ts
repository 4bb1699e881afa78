export const about = {
  title: "このアプリについて",
  version: "バージョン",
  contact: "お問い合わせ",
  linkFailed: "このリンクを開けるアプリがありません",
  privacy: {
    title: "プライバシー",
    device: {
      title: "音楽は端末の中だけに",
      body: "音声ファイルが端末の外に送られることはありません。歌詞とタイミングが外に出るのは、書き出し・バックアップ・公開をしたときだけです。辞書はオフラインで動作します。",
    },
    tracking: {
      title: "広告もトラッキングもなし",
      body: "Utaoriには広告も利用状況の解析もありません。再生した曲や調べた単語を送信することはありません。",
    },
    account: {
      title: "ログインは任意です",
      body: "GoogleまたはAppleのアカウントでログインすると、匿名のIDと自動生成のハンドル名を保存します。氏名やメールアドレスは取得しません。",
    },
    server: {
      title: "サーバーに保存されるもの",
      body: "お気に入り、報告、公開した歌詞を保存します。公開した歌詞はハンドル名とともに表示されます。検索内容は保存しません。不正利用を防ぐため、IDまたはIPアドレスを判別できない形に変換し、リクエスト数を1時間ほど記録します。",
    },
    translation: {
      title: "ウェブで翻訳",
      body: "選んだテキストだけをGoogle 翻訳に送信します。その先ではGoogleのプライバシーポリシーが適用されます。",
    },
    deletion: {
      title: "データの削除",
      body: "設定の「オンラインデータを削除」で、アカウント、お気に入り、報告、公開した歌詞を削除できます。Utaoriに追加した曲と歌詞は、アンインストールすると削除されます。",
    },
  },
  credits: {
    title: "クレジット",
    dictionaryTitle: "辞書",
    dictionary:
      "語義と漢字の読みには、EDICTとKANJIDICを使用しています。著作権はJames William Breen氏と電子辞書研究開発グループ（EDRDG）に帰属し、同グループのライセンス（クリエイティブ・コモンズ 表示-継承）に従って利用しています。形式の変換と索引の追加を行ったデータにも、同じライセンスが適用されます。",
    readingsTitle: "読み",
    ipadic:
      "歌詞の単語分割にはIPADIC（© 2000–2003 奈良先端科学技術大学院大学）を使用しています。収録語の多くはICOTフリーソフトウェアに由来します。",
    ipadicNotice: "IPADICの著作権表示",
    corpora:
      "読みの調整には、Tomoki Koriyama氏らによるJSUTラベル（CC BY-SA 4.0）を改変したもの、ROHAN4600（CC0）、ITAコーパス（パブリックドメイン）を使用しています。JSUTにはWikipedia（CC BY-SA 3.0）と田中コーパス（CC BY 2.0）の文が含まれます。",
    sampleTitle: "サンプル曲",
    sample:
      "歌詞、曲、ジャケットはUtaoriのために制作したもので、歌声は合成音声です。伴奏にはFrank Wen氏のサウンドフォントFluid R3（MITライセンス）、ジャケットにはNoto Serif CJK JP（SIL Open Font License 1.1）を使用しています。",
    links: {
      edict: "JMdict/EDICTプロジェクト",
      kanjidic: "KANJIDICプロジェクト",
      edrdgLicense: "EDRDGライセンス",
      creativeCommons: "CC BY-SA 3.0",
      jsut: "JSUTラベル",
    },
  },
  licenses: {
    title: "オープンソースライセンス",
    filter: "名前で絞り込む",
    source: "ソース",
    noText: "ライセンスの全文は、このパッケージのソースとともに公開されています。",
    noMatchTitle: "見つかりません",
    noMatchMessage: "名前の別の部分でお試しください。",
    failedTitle: "ライセンスを読み込めません",
    failedMessage: "空き容量を確保して、もう一度お試しください。",
  },
}
