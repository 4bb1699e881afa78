export { redirectSystemPath } from "@/modules/account/return-link"
