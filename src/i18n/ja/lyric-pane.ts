export const lyricPane = {
  interlude: "間奏",
  playFromLine: "この行から再生",
  lookUp: "「{{word}}」を調べる",
}
