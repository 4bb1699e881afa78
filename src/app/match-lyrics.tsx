export { MatchLyricsScreen as default } from "@/modules/library/lyric-matching/ui/match-lyrics-screen"
