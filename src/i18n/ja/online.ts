export const online = {
  notConfiguredTitle: "オンライン機能は未設定です",
  notConfiguredMessage:
    "このバージョンにはサーバーが設定されていません。ほかの機能は通常どおり使えます。",
}
