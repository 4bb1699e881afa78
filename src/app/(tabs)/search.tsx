export { SearchScreen as default } from "@/modules/search/ui/search-screen"
