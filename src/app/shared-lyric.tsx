export { PreviewScreen as default } from "@/modules/shared-lyrics/ui/preview-screen"
