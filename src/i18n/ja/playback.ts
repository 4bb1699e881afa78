export const playback = {
  play: "再生",
  pause: "一時停止",
  next: "次の曲",
  previous: "前の曲",
  shuffle: "シャッフル",
  repeat: {
    off: "リピート：オフ",
    all: "リピート：全曲",
    one: "リピート：1曲",
  },
  position: "再生位置",
  speed: "再生速度",
  slower: "遅くする",
  faster: "速くする",
  openPlayer: "プレーヤーを開く：{{title}}",
  unplayable: "「{{title}}」を再生できませんでした",
}
