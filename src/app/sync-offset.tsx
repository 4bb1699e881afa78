export { SyncOffsetScreen as default } from "@/modules/sync-offset/ui/sync-offset-screen"
