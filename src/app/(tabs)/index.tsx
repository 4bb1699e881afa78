export { LibraryScreen as default } from "@/modules/library/ui/library-screen"
