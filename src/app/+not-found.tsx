export { NotFoundScreen as default } from "@/modules/bootstrap/ui/not-found-screen"
