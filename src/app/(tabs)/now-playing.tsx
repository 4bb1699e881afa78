export { NowPlayingScreen as default } from "@/modules/now-playing/ui/now-playing-screen"
