export { EditorScreen as default } from "@/modules/editor/ui/editor-screen"
