// Each pair is a kanji that the dictionaries lack or list in few words, and the form that they use.
const VARIANT_PAIRS = [
  // Printing forms outside JIS X 0208.
  "剝剥 噓嘘 頰頬 塡填 瘦痩 搔掻 摑掴 繫繋 顚顛 蟬蝉 嚙噛 吞呑 焰焔 軀躯 鷗鴎 俠侠 啞唖 囊嚢",
  "禱祷 蠟蝋 繡繍 醬醤 瀆涜 潑溌 麵麺 萊莱 屛屏 姸妍 俱倶 簞箪",
  // Old forms, chosen for effect or typed on a Chinese keyboard.
  "戀恋 聲声 櫻桜 淚涙 步歩 歲歳 每毎 絕絶 說説 溫温 戾戻 黑黒 綠緑 狀状 擊撃 顏顔 虛虚 晚晩",
  "渴渇 搖揺 錄録 戶戸 內内 靜静 氣気 樂楽 眞真 傳伝 變変 殘残 壞壊 亂乱 獨独 歸帰 體体 會会",
  // Radicals that text copied from a PDF uses, and that NFKC leaves alone.
  "⻘青 ⻑長 ⻄西 ⻤鬼 ⻩黄 ⻭歯 ⻯竜 ⻲亀 ⺠民 ⻝食 ⻣骨 ⻨麦",
].flatMap((pairs) => pairs.split(" "))

export const KANJI_BY_VARIANT = new Map(
  VARIANT_PAIRS.map((pair) => [pair.charAt(0), pair.charAt(1)])
)
